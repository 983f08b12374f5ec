import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { pbkdf2Of } from '../../utils/hashes';
import { randomHex } from '../../utils/randomHex';

// Modest, since Hermes interprets every round. On a phone the keychain guards a check, and a browser adds rounds of its own.
const ROUNDS = 5000;

export const hashOf = async (secret, { salt, rounds }) =>
  bytesToHex(await pbkdf2Of(secret, utf8ToBytes(salt), rounds));

/** What to store so that a password or a PIN can be recognised, but not read. */
export async function newCheck(secret, rounds = ROUNDS) {
  const recipe = { salt: randomHex(16), rounds };
  return { ...recipe, hash: await hashOf(secret, recipe) };
}

export const passesCheck = async (secret, check) => (await hashOf(secret, check)) === check.hash;
