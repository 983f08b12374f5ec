/**
 * @typedef {object} Cipher What an account's values pass through on their way to and from the store.
 * @property {(text: string) => Promise<string>} encryptText
 * @property {(texts: Array<?string>) => Promise<Array<?string>>} decryptTexts
 * @property {(bytes: Uint8Array) => Promise<Uint8Array>} encryptBytes
 * @property {(bytes: Uint8Array) => Promise<Uint8Array>} decryptBytes
 */

const asIs = async (value) => value;

/** @type {Cipher} */
export const NO_CIPHER = { encryptText: asIs, decryptTexts: asIs, encryptBytes: asIs, decryptBytes: asIs };
