import { concatBytes } from '@noble/hashes/utils.js';
import { mapSlices } from './slices.js';

// Spreading the bytes would walk them with an iterator, which `apply` does not.
const encode = (bytes) => btoa(String.fromCharCode.apply(null, bytes));

function decode(base64) {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at += 1) bytes[at] = text.charCodeAt(at);
  return bytes;
}

export const encodeBase64 = async (bytes) => (await mapSlices(bytes, encode)).join('');
export const decodeBase64 = async (base64) => concatBytes(...(await mapSlices(base64, decode)));
