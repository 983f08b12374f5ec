import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { OperatorError } from '../errors.js';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function parseKey(text, source) {
  if (!/^[0-9a-f]{64}$/i.test(text.trim()))
    throw new OperatorError(`${source} must hold 64 hexadecimal digits.`);
  return Buffer.from(text.trim(), 'hex');
}

/** The operator's key, else the one in `keyFile`, which is made only while nothing is sealed yet. */
export function loadKey({ imageKey, keyFile, isInUse }) {
  if (imageKey) return parseKey(imageKey, 'IMAGE_KEY');
  if (!keyFile) return randomBytes(KEY_BYTES);
  if (!existsSync(keyFile)) {
    if (isInUse)
      throw new OperatorError(`The stored images need their key. Set IMAGE_KEY or restore ${keyFile}.`);
    writeFileSync(`${keyFile}.new`, randomBytes(KEY_BYTES).toString('hex'), { mode: 0o600, flush: true });
    renameSync(`${keyFile}.new`, keyFile);
  }
  return parseKey(readFileSync(keyFile, 'utf8'), keyFile);
}

/** `place` is authenticated with the bytes, so a value moved to another row does not open. */
export function seal(key, bytes, place) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(place));
  return Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
}

export function unseal(key, sealed, place) {
  const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES))
    .setAAD(Buffer.from(place))
    .setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
}
