import { matchesHash } from './credentials.js';

const HASH_COLUMNS = ['passwordHash', 'recoveryHash'];
const subjectOf = (loginKey, hashColumn) => `${hashColumn} ${loginKey}`;

/**
 * Checks passwords and recovery codes under limits. Strangers, phones that have signed in before and live
 * sessions are counted apart, so that a stranger's guesses never lock the owner out.
 *
 * @typedef {{address?: string, standingToken?: string, sessionId?: string}} Guesser
 */
export function createGuesses({ tokens, throttle }) {
  async function limitsFor(login, user, { address, standingToken, sessionId }) {
    if (sessionId) return { loginInSession: [login, sessionId] };
    const phone = standingToken && (await tokens.read('standing', standingToken));
    return user && phone?.userId === user.id
      ? { loginOnPhone: [login, phone.sessionId], loginOnKnownPhones: login }
      : { loginAtAddress: [login, address], login, address };
  }

  /**
   * Whether `secret` matches `user[hashColumn]`; `user` is missing for an unknown login. The attempt is spent
   * before the slow check, so that parallel guesses can't slip under the limit.
   */
  async function isRight({ user, loginKey = user.loginKey, hashColumn, secret }, guesser) {
    const giveBack = await throttle.spend(await limitsFor(subjectOf(loginKey, hashColumn), user, guesser));
    if (!(await matchesHash(secret, user?.[hashColumn]))) return false;
    await giveBack();
    return true;
  }

  const forget = ({ id, loginKey }) =>
    throttle.forget([id, ...HASH_COLUMNS.map((hashColumn) => subjectOf(loginKey, hashColumn))]);

  return { isRight, forget };
}
