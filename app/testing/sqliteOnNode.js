// expo-sqlite's async API on a real SQLite. A database outlives its connection, as a file would.
import Database from 'better-sqlite3';

const databases = new Map();

export function forgetDatabases() {
  databases.clear();
}

// On a phone a BLOB comes back as a plain Uint8Array, without a Buffer's methods.
const plain = (value) => (Buffer.isBuffer(value) ? new Uint8Array(value) : value);
const plainRow = (row) =>
  Object.fromEntries(Object.entries(row).map(([name, value]) => [name, plain(value)]));

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, new Database(':memory:'));
  const database = databases.get(name);
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, ...values) => database.prepare(sql).run(...values),
    getAllAsync: async (sql, ...values) =>
      database
        .prepare(sql)
        .all(...values)
        .map(plainRow),
    getFirstAsync: async (sql, ...values) => database.prepare(sql).get(...values) ?? null,
    closeAsync: async () => {},
  };
}
