import { pbkdf2Async } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { randomHex } from '../../utils/randomHex';

// Modest, since Hermes interprets every round. On a phone the keychain guards a check, and a browser adds rounds of its own.
const ROUNDS = 5000;

export const hashOf = async (secret, { salt, rounds }) =>
  bytesToHex(await pbkdf2Async(sha256, secret, salt, { c: rounds, dkLen: 32 }));

/** What to store so that a password or a PIN can be recognised, but not read. */
export async function newCheck(secret, rounds = ROUNDS) {
  const recipe = { salt: randomHex(16), rounds };
  return { ...recipe, hash: await hashOf(secret, recipe) };
}

export const passesCheck = async (secret, check) => (await hashOf(secret, check)) === check.hash;
