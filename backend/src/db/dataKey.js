import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../errors.js';
import { seal, unseal } from './sealing.js';
import { readSecret, settleSecret } from './secrets.js';

const KEY_BYTES = 32;
const CHECK_NAME = 'dataKeyCheck';

function parseKey(text, source) {
  if (!/^[0-9a-f]{64}$/i.test(text.trim()))
    throw new OperatorError(`${source} must hold 64 hexadecimal digits.`);
  return Buffer.from(text.trim(), 'hex');
}

/** The key in `folder`, which is made only while the database has never had one. */
function keyIn(folder, { isInUse }) {
  if (!folder) return randomBytes(KEY_BYTES);
  const file = join(folder, 'data.key');
  if (!existsSync(file)) {
    if (isInUse) throw new OperatorError(`The stored data needs its key. Set DATA_KEY or restore ${file}.`);
    writeFileSync(`${file}.new`, randomBytes(KEY_BYTES).toString('hex'), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  return parseKey(readFileSync(file, 'utf8'), file);
}

/** A random value from a database's first start, which its backups share and no other database does. */
export const installationOf = (db) => readSecret(db, CHECK_NAME);

/** The key that seals records and images. Any key but the database's first is refused. */
export function loadDataKey(db, { dataKey, dataDir }) {
  // The transaction keeps two processes from each making a key file.
  return db.transaction().execute(async (transaction) => {
    const isInUse = Boolean(await readSecret(transaction, CHECK_NAME));
    const key = dataKey ? parseKey(dataKey, 'DATA_KEY') : keyIn(dataDir, { isInUse });
    const ownCheck = seal(key, Buffer.from(CHECK_NAME), CHECK_NAME).toString('base64');
    const check = await settleSecret(transaction, CHECK_NAME, ownCheck);
    try {
      unseal(key, Buffer.from(check, 'base64'), CHECK_NAME);
      return key;
    } catch {
      throw new OperatorError('This key does not open the stored data. Use the key that it was saved under.');
    }
  });
}
