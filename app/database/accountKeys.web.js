import { bytesToHex, concatBytes, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { pbkdf2Of } from '../utils/hashes.web.js';

const IV_BYTES = 12;
// Anyone who can read the browser's files can guess at the password with no limit but this.
const PASSWORD_ROUNDS = 600_000;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** @returns {Promise<import('./noCipher.js').Cipher>} AES-256-GCM, with a random IV before each value. */
async function cipherFrom(keyBytes) {
  const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['encrypt', 'decrypt']);

  async function encryptBytes(bytes) {
    const iv = randomBytes(IV_BYTES);
    return concatBytes(iv, new Uint8Array(await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, bytes)));
  }

  async function decryptBytes(bytes) {
    const iv = bytes.subarray(0, IV_BYTES);
    return new Uint8Array(
      await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, bytes.subarray(IV_BYTES)),
    );
  }

  const decryptText = async (text) => text && decoder.decode(await decryptBytes(toByteArray(text)));
  return {
    encryptBytes,
    decryptBytes,
    encryptText: async (text) => fromByteArray(await encryptBytes(encoder.encode(text))),
    decryptTexts: (texts) => Promise.all(texts.map(decryptText)),
  };
}

const cipherFromSecret = async (secret, { salt, rounds }) =>
  cipherFrom(await pbkdf2Of(secret, hexToBytes(salt), rounds));

/** A browser's SQLite has no cipher, so each account's values are encrypted under a key of its own. */
export const accountKeys = {
  sharedKey: null,
  create: () => bytesToHex(randomBytes(32)),
  cipherOf: (key) => cipherFrom(hexToBytes(key)),

  async wrap(key, secret, { isGuessable } = {}) {
    const recipe = { salt: bytesToHex(randomBytes(16)), rounds: isGuessable ? PASSWORD_ROUNDS : 1 };
    return { ...recipe, key: await (await cipherFromSecret(secret, recipe)).encryptText(key) };
  },

  /** The key, or null for a wrong secret. */
  async unwrap(wrapped, secret) {
    const cipher = await cipherFromSecret(secret, wrapped);
    const [key] = await cipher.decryptTexts([wrapped.key]).catch(() => [null]);
    return key;
  },
};
