import { pbkdf2Async } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { normalizeLogin } from '../../../domain/accounts/index.js';
import { codedError } from '../../utils/codedError';
import { randomHex } from '../../utils/randomHex';

// Modest, since Hermes interprets every round. The keychain is what keeps a check from being copied.
const ROUNDS = 5000;
const FREE_GUESSES = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 3_600_000;

const waitAfter = (failures) =>
  failures < FREE_GUESSES ? 0 : Math.min(FIRST_WAIT_MS * 2 ** (failures - FREE_GUESSES), LONGEST_WAIT_MS);

// Keychain keys allow only ASCII letters, digits and a little punctuation.
const keyFor = (login) => `passwordCheck.${bytesToHex(sha256(normalizeLogin(login)))}`;

const derive = async (password, { salt, rounds }) =>
  bytesToHex(await pbkdf2Async(sha256, password, salt, { c: rounds, dkLen: 32 }));

/** Lets an account's owner open its data on this phone when the backend can't be reached. */
export function createPasswordChecks(secrets) {
  return {
    async remember(user, password) {
      const recipe = { salt: randomHex(16), rounds: ROUNDS };
      await secrets.write(keyFor(user.login), { ...recipe, user, hash: await derive(password, recipe) });
    },

    /** The user, or null if this login has never signed in here. A wrong password throws, and guesses slow down. */
    async verify({ login, password }) {
      const check = await secrets.read(keyFor(login));
      if (!check) return null;
      const { failures = 0, failedAt = 0, ...unspent } = check;
      // The distance, not the difference, so that a clock set back can't lock the owner out for good.
      if (Math.abs(Date.now() - failedAt) < waitAfter(failures)) throw codedError('tooManyAttempts');
      if ((await derive(password, check)) !== check.hash) {
        await secrets.write(keyFor(login), { ...unspent, failures: failures + 1, failedAt: Date.now() });
        throw codedError('wrongCredentials');
      }
      await secrets.write(keyFor(login), unspent);
      return check.user;
    },

    forget: (user) => secrets.remove(keyFor(user.login)),
  };
}
