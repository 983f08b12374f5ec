import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { normalizeLogin } from '../../../domain/accounts/index.js';
import { codedError } from '../../utils/codedError';
import { createGuessLimit } from './guessLimit';
import { newCheck, passesCheck } from './secretChecks';

// Keychain keys allow only ASCII letters, digits and a little punctuation.
const keyFor = (login) => `passwordCheck.${bytesToHex(sha256(normalizeLogin(login)))}`;

/** Lets an account's owner open its data on this phone when the backend can't be reached. */
export function createPasswordChecks(secrets) {
  const launchedAt = performance.now();
  const limits = new Map();

  function limitOf(key, check) {
    const store = (spent) => secrets.write(key, { ...check, ...spent });
    if (!limits.has(key)) limits.set(key, createGuessLimit({ stored: check, store, launchedAt }));
    return limits.get(key);
  }

  return {
    async remember(user, password) {
      await secrets.write(keyFor(user.login), { ...(await newCheck(password)), user });
      limits.delete(keyFor(user.login));
    },

    /** The user, or null if this login has never signed in here. A wrong password throws, and guesses slow down. */
    async verify({ login, password }) {
      const key = keyFor(login);
      const check = await secrets.read(key);
      if (!check) return null;
      if (await limitOf(key, check).guess(() => passesCheck(password, check))) return check.user;
      throw codedError('wrongCredentials');
    },

    forget: (user) => secrets.remove(keyFor(user.login)),
  };
}
