import { bytesToHex } from '@noble/hashes/utils.js';
import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { sha256Of } from '../utils/hashes';
import { randomHex } from '../utils/randomHex';

const KEY_NAME = 'storeKey';
const KEPT_JOURNAL_BYTES = 512 * 1024;

/**
 * After a Keystore fault expo-secure-store deletes the entry and answers null, as on a new phone. Only the files
 * tell the two apart. Nothing can open them again, so they make way for the copy from the server.
 */
async function newKey(name, secrets, onKeyLost) {
  const folder = new Directory(`file://${defaultDatabaseDirectory}`);
  const unreadable = folder.exists ? folder.list().filter((file) => file.name.includes(name)) : [];
  if (unreadable.length > 0) await onKeyLost();
  unreadable.forEach((file) => file.delete());
  const key = randomHex(32);
  await secrets.setItem(KEY_NAME, key);
  return key;
}

/** Opens the store under SQLCipher, with its key in the keychain. A keychain that fails to answer throws. */
export async function openConnection(name, secrets, onKeyLost) {
  const key = (await secrets.getItem(KEY_NAME)) ?? (await newKey(name, secrets, onKeyLost));
  // The file is named after its key, so that no other key is ever tried on it.
  const connection = await openDatabaseAsync(`${bytesToHex(await sha256Of(key)).slice(0, 8)}-${name}`);
  await connection.execAsync(`PRAGMA key = "x'${key}'"`);
  // Deleting needs a journal too, and a full phone has no room for a new one.
  await connection.execAsync(
    `PRAGMA journal_mode = PERSIST; PRAGMA journal_size_limit = ${KEPT_JOURNAL_BYTES}`,
  );
  return connection;
}
