import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { openDatabaseAsync } from 'expo-sqlite';
import { randomHex } from '../utils/randomHex';

const KEY_NAME = 'storeKey';

// A keychain that fails to answer must throw here: taking that for "no key" would hide the store.
async function loadKey(secrets) {
  const stored = await secrets.getItem(KEY_NAME);
  if (stored) return stored;
  const key = randomHex(32);
  await secrets.setItem(KEY_NAME, key);
  return key;
}

/** Opens the store under SQLCipher, with its key in the keychain. */
export async function openConnection(name, secrets) {
  const key = await loadKey(secrets);
  // A file restored to another phone comes without its key. Naming it after the key lets that phone start afresh.
  const connection = await openDatabaseAsync(`${bytesToHex(sha256(key)).slice(0, 8)}-${name}`);
  await connection.execAsync(`PRAGMA key = "x'${key}'"`);
  return connection;
}
