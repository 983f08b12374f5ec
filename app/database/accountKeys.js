import { NO_CIPHER } from './noCipher.js';

const NO_KEY = 'none';

/** On a phone SQLCipher encrypts the whole file, so an account needs no key, and a secret is only recognised. */
export const accountKeys = {
  sharedKey: NO_KEY,
  create: () => NO_KEY,
  cipherOf: async () => NO_CIPHER,
  wrap: async (_key, secret) => secret,
  unwrap: async (wrapped, secret) => (wrapped === secret ? NO_KEY : null),
};
