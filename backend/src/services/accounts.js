import { randomUUID } from 'node:crypto';
import { normalizeLogin, normalizeRecoveryCode } from '../../../domain/accounts/index.js';
import { eraseDeletedRows } from '../db/database.js';
import { ApiError } from '../errors.js';
import { hashSecret, matchesHash, newRecoveryCode } from './credentials.js';

const wrongCredentials = () => new ApiError(401, 'wrongCredentials');
const guessesAt = (loginKey, hashColumn) => `${hashColumn} ${loginKey}`;

async function newCredentials(password) {
  const recoveryCode = newRecoveryCode();
  const [passwordHash, recoveryHash] = await Promise.all(
    [password, normalizeRecoveryCode(recoveryCode)].map(hashSecret),
  );
  return { recoveryCode, hashes: { passwordHash, recoveryHash } };
}

export function createAccounts({ db, sessions, images, throttle, now }) {
  /** The attempt is spent before the slow check, so that parallel guesses can't slip under the limit. */
  async function findProven({ loginKey, hashColumn, secret, address }) {
    const login = guessesAt(loginKey, hashColumn);
    const giveBack = await throttle.spend({ loginAtAddress: [login, address], login, address });
    const user = await db.selectFrom('users').selectAll().where('loginKey', '=', loginKey).executeTakeFirst();
    if (!(await matchesHash(secret, user?.[hashColumn]))) return null;
    await giveBack();
    return user;
  }

  /** Fails if a recovery or a deletion got in while the secret was being checked. */
  const updateProven = (transaction, user, hashes) =>
    transaction
      .updateTable('users')
      .set(hashes)
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .returning('id')
      .executeTakeFirstOrThrow(wrongCredentials);

  async function signUp({ login, password }, address) {
    await throttle.spend({ signUp: address });
    const { recoveryCode, hashes } = await newCredentials(password);
    const createdAt = new Date(now()).toISOString();
    const user = await db
      .insertInto('users')
      .values({
        id: randomUUID(),
        login: login.trim(),
        loginKey: normalizeLogin(login),
        ...hashes,
        syncEpoch: randomUUID(),
        createdAt,
      })
      .onConflict((conflict) => conflict.column('loginKey').doNothing())
      .returning(['id', 'login'])
      .executeTakeFirstOrThrow(() => new ApiError(409, 'loginTaken', { field: 'login' }));
    return { ...(await sessions.start(user)), recoveryCode };
  }

  async function signIn({ login, password }, address) {
    const loginKey = normalizeLogin(login);
    const user = await findProven({ loginKey, hashColumn: 'passwordHash', secret: password, address });
    if (!user) throw wrongCredentials();
    return sessions.start(user, (transaction) =>
      updateProven(transaction, user, { passwordHash: user.passwordHash }),
    );
  }

  /** Sets a new password and a new code, and signs every other device out. */
  async function recover({ login, recoveryCode: typedCode, password }, address) {
    const secret = normalizeRecoveryCode(typedCode);
    const user = await findProven({
      loginKey: normalizeLogin(login),
      hashColumn: 'recoveryHash',
      secret,
      address,
    });
    if (!user) throw wrongCredentials();
    const { recoveryCode, hashes } = await newCredentials(password);
    const grant = await sessions.start(user, async (transaction) => {
      await updateProven(transaction, user, hashes);
      await sessions.endAll(user.id, transaction);
    });
    return { ...grant, recoveryCode };
  }

  async function provePassword(user, password, address) {
    const loginKey = normalizeLogin(user.login);
    const proven = await findProven({ loginKey, hashColumn: 'passwordHash', secret: password, address });
    // Not 401, which tells the app that its token was refused.
    if (proven?.id !== user.id) throw new ApiError(403, 'wrongCredentials', { field: 'password' });
    return proven;
  }

  /** For a worker who lost the code, or never saw it because the sign-up's reply was lost. */
  async function replaceRecoveryCode(user, { password }, address) {
    const proven = await provePassword(user, password, address);
    const { recoveryCode, hashes } = await newCredentials(password);
    await updateProven(db, proven, { recoveryHash: hashes.recoveryHash });
    return { recoveryCode };
  }

  /** It takes the password, so that whoever holds a stolen phone cannot do the same to its owner. */
  async function signOutOthers({ user, sessionId }, { password }, address) {
    await provePassword(user, password, address);
    await sessions.endOthers(user.id, sessionId);
  }

  /** Every table that names the account loses its rows with the user's. */
  async function remove(user, { password }, address) {
    const { loginKey } = await provePassword(user, password, address);
    await images.removeAll(user.id, (transaction) =>
      transaction.deleteFrom('users').where('id', '=', user.id).execute(),
    );
    await throttle.forget([
      user.id,
      guessesAt(loginKey, 'passwordHash'),
      guessesAt(loginKey, 'recoveryHash'),
    ]);
    await eraseDeletedRows(db);
  }

  return { signUp, signIn, recover, replaceRecoveryCode, signOutOthers, remove };
}
