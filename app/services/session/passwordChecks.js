import { pbkdf2Async } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { normalizeLogin } from '../../../domain/accounts/index.js';
import { codedError } from '../../utils/codedError';
import { randomHex } from '../platform/randomHex';

// Modest, since Hermes interprets every round. The keychain is what keeps a check from being copied.
const ROUNDS = 5000;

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

    /** The user, or null if this login has never signed in here. A wrong password throws. */
    async verify({ login, password }) {
      const check = await secrets.read(keyFor(login));
      if (!check) return null;
      if ((await derive(password, check)) !== check.hash) throw codedError('wrongCredentials');
      return check.user;
    },

    forget: (user) => secrets.remove(keyFor(user.login)),
  };
}
