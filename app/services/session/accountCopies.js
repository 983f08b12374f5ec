import { loginKeys } from '../../../domain/accounts/index.js';
import { codedError } from '../../utils/codedError';
import { randomHex } from '../../utils/randomHex';
import { unlessStorageFull } from '../../utils/unlessStorageFull';
import { createGuessLimit } from './guessLimit';
import { hashOf, newCheck } from './secretChecks';

/**
 * @typedef {object} AccountCopy What the phone knows of an account whose data it holds, signed in or not.
 * @property {string} owner Marks its rows: the account's id, or the phone's own if it began with no signal.
 * @property {{id: string, login: string, isLocal?: boolean}} user `isLocal` until the backend has the account.
 * @property {string} [deviceId] New with each copy, since sync expects a device to remember its own edits.
 * @property {?{salt: string, rounds: number, wrappedKey: *}} [byPassword] Opens it with no signal.
 * @property {*} [byGrant] Its key, wrapped under a secret that the backend gives at each sign-in.
 * @property {string} [standingToken] Asks the backend whether that password, and the account, still stand.
 * @property {{failures: number, waitMs: number}} [guesses]
 *
 * @typedef {{owner: string, key: string}} Unlocked
 */

/** The accounts on this phone, and what opens each. */
export async function createAccountCopies({ repository, keys }) {
  const copies = new Map((await repository.load()).map((copy) => [copy.owner, copy]));
  const launchedAt = performance.now();
  const limits = new Map();
  const list = () => [...copies.values()];
  /** The closest spelling first, and then the newest. */
  const allWithLogin = (login) =>
    loginKeys(login).flatMap((key) =>
      list()
        .filter(({ user }) => loginKeys(user.login)[0] === key)
        .reverse(),
    );

  async function update(owner, patch) {
    // It may have been erased while a password was being checked.
    if (!copies.has(owner)) return;
    copies.set(owner, { ...copies.get(owner), ...patch });
    await repository.save(copies.get(owner));
  }

  // A full phone must still sign in.
  const note = (owner, patch) => update(owner, patch).catch(unlessStorageFull);

  async function wrapUnderCheck(key, { salt, rounds, hash }) {
    return { salt, rounds, wrappedKey: await keys.wrap(key, hash, { isGuessable: true }) };
  }

  /** @returns {Promise<Unlocked>} */
  async function add({ check, ...known }) {
    const key = keys.create();
    const copy = { owner: known.user.id, ...known, byPassword: check && (await wrapUnderCheck(key, check)) };
    await repository.add(copy, await keys.cipherOf(key));
    copies.set(copy.owner, copy);
    return { owner: copy.owner, key };
  }

  const begin = (user) => add({ user, deviceId: randomHex(8) });

  async function erase(owner) {
    await repository.wipe(owner);
    copies.delete(owner);
    limits.delete(owner);
  }

  /** A wrong password throws, and guesses slow down. */
  async function unlock({ owner, byPassword, guesses }, password) {
    const store = (spent) => update(owner, { guesses: spent });
    if (!limits.has(owner)) limits.set(owner, createGuessLimit({ stored: guesses, store, launchedAt }));
    let key;
    const isRight = async () =>
      (key = await keys.unwrap(byPassword.wrappedKey, await hashOf(password, byPassword)));
    if (!(await limits.get(owner).guess(isRight))) throw codedError('wrongCredentials');
    return { owner, key };
  }

  async function keyOf({ byGrant, byPassword }, { storeSecret }, password) {
    const granted = byGrant && (await keys.unwrap(byGrant, storeSecret));
    if (granted || !byPassword || !password) return granted;
    return keys.unwrap(byPassword.wrappedKey, await hashOf(password, byPassword));
  }

  /** Unlocks or begins the copy of an account that the backend has let in. One that nothing opens `wasLost`. */
  async function unlockGranted(grant, password) {
    const copy = list().find(({ user }) => user.id === grant.user.id);
    if (!copy) return begin(grant.user);
    const key = keys.sharedKey ?? (await keyOf(copy, grant, password));
    if (key) return { owner: copy.owner, key };
    await erase(copy.owner);
    return { ...(await begin(grant.user)), wasLost: true };
  }

  async function rememberPassword({ owner, key }, password, standingToken) {
    const byPassword = await wrapUnderCheck(key, await newCheck(password));
    limits.delete(owner);
    await note(owner, { byPassword, standingToken, guesses: undefined });
  }

  async function rememberGrant({ owner, key }, { user, storeSecret, standingToken }) {
    const copy = copies.get(owner);
    if (!copy || copy.byGrant) return;
    await note(owner, { user, standingToken, byGrant: storeSecret && (await keys.wrap(key, storeSecret)) });
  }

  return {
    list,
    get: (owner) => copies.get(owner),
    allWithLogin,
    /** A login that was begun locally can also be an account's. */
    withLogin: (login) => allWithLogin(login).find(({ user }) => user.isLocal) ?? allWithLogin(login)[0],
    add,
    begin,
    erase,
    unlock,
    unlockGranted,
    rememberPassword,
    rememberGrant,
    forgetPassword: (owner) => note(owner, { byPassword: null }),
  };
}
