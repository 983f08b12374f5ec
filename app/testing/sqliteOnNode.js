// expo-sqlite's async API on a real SQLite. A database outlives its connection, as a file would.
import Database from 'better-sqlite3';
import { Directory, File } from 'expo-file-system';

export const defaultDatabaseDirectory = '/mock/document/SQLite';
const folder = () => new Directory(`file://${defaultDatabaseDirectory}`);

const databases = new Map();
/** The key that each file was made with. As under SQLCipher, one made with none is plain. */
export const fileKeys = new Map();

export function forgetDatabases() {
  databases.clear();
  fileKeys.clear();
  if (folder().exists) folder().delete();
}

// On a phone a BLOB comes back as a plain Uint8Array, without a Buffer's methods.
const plain = (value) => (Buffer.isBuffer(value) ? new Uint8Array(value) : value);
const plainRow = (row) =>
  Object.fromEntries(Object.entries(row).map(([name, value]) => [name, plain(value)]));

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) {
    databases.set(name, new Database(':memory:'));
    folder().create({ idempotent: true });
    new File(folder(), name).create();
  }
  let key = null;

  // SQLCipher takes the key that was sent before the file is first read.
  function keyed() {
    if (!fileKeys.has(name)) fileKeys.set(name, key);
    if (fileKeys.get(name) !== key) throw new Error('file is not a database');
    return databases.get(name);
  }

  return {
    async execAsync(sql) {
      if (sql.startsWith('PRAGMA key = ')) key = sql.slice('PRAGMA key = '.length);
      else keyed().exec(sql);
    },
    runAsync: async (sql, ...values) =>
      keyed()
        .prepare(sql)
        .run(...values),
    getAllAsync: async (sql, ...values) =>
      keyed()
        .prepare(sql)
        .all(...values)
        .map(plainRow),
  };
}
