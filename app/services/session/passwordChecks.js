import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { normalizeLogin } from '../../../domain/accounts/index.js';
import { codedError } from '../../utils/codedError';
import { newCheck, passesCheck, waitAfter } from './secretChecks';

// Keychain keys allow only ASCII letters, digits and a little punctuation.
const keyFor = (login) => `passwordCheck.${bytesToHex(sha256(normalizeLogin(login)))}`;

/** Lets an account's owner open its data on this phone when the backend can't be reached. */
export function createPasswordChecks(secrets) {
  return {
    async remember(user, password) {
      await secrets.write(keyFor(user.login), { ...(await newCheck(password)), user });
    },

    /** The user, or null if this login has never signed in here. A wrong password throws, and guesses slow down. */
    async verify({ login, password }) {
      const check = await secrets.read(keyFor(login));
      if (!check) return null;
      const { failures = 0, failedAt = 0, ...unspent } = check;
      // The distance, not the difference, so that a clock set back can't lock the owner out for good.
      if (Math.abs(Date.now() - failedAt) < waitAfter(failures)) throw codedError('tooManyAttempts');
      if (!(await passesCheck(password, check))) {
        await secrets.write(keyFor(login), { ...unspent, failures: failures + 1, failedAt: Date.now() });
        throw codedError('wrongCredentials');
      }
      await secrets.write(keyFor(login), unspent);
      return check.user;
    },

    forget: (user) => secrets.remove(keyFor(user.login)),
  };
}
