import { utf8ToBytes } from '@noble/hashes/utils.js';

export const sha256Of = async (text) =>
  new Uint8Array(await crypto.subtle.digest('SHA-256', utf8ToBytes(text)));

export async function pbkdf2Of(secret, salt, iterations) {
  const material = await crypto.subtle.importKey('raw', utf8ToBytes(secret), 'PBKDF2', false, ['deriveBits']);
  const recipe = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations };
  return new Uint8Array(await crypto.subtle.deriveBits(recipe, material, 256));
}
