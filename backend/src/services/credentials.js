import { randomInt, randomUUID } from 'node:crypto';
import { Algorithm, hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

const ARGON2 = { algorithm: Algorithm.Argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 };
// Two of Node's four worker threads, so that a flood of guesses leaves some for tokens and images.
const inTurn = pLimit(2);

// Crockford's alphabet has no I, L, O or U to misread. Sixteen characters hold 80 bits.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

// Keyboards differ in how they compose letters such as й and ӯ.
const canonical = (secret) => secret.normalize('NFKC');

export const hashSecret = (secret) => inTurn(hash, canonical(secret), ARGON2);

let decoyHash;

/** With no hash, a decoy is checked, so that an unknown login takes as long as a wrong password. */
export async function matchesHash(secret, knownHash) {
  decoyHash ??= hashSecret(randomUUID());
  return inTurn(verify, knownHash ?? (await decoyHash), canonical(secret));
}

export function newRecoveryCode() {
  const group = () =>
    Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return Array.from({ length: 4 }, group).join('-');
}
