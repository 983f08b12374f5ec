import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, sql, SqliteAdapter, SqliteDialect } from 'kysely';
import { migrate } from './migrate.js';

// SQLite can roll back schema changes, but Kysely's adapter says otherwise and would migrate unprotected.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class TransactionalDialect extends SqliteDialect {
  createAdapter() {
    return new TransactionalAdapter();
  }
}

// SQLite gives its log files the permissions of the database file.
function createPrivately(file) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
}

/** The migrated database in `file`, or in memory when `file` is null. */
export async function openDatabase(file) {
  if (file) createPrivately(file);
  const database = new Sqlite(file ?? ':memory:');
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  const db = new Kysely({
    dialect: new TransactionalDialect({ database }),
    plugins: [new CamelCasePlugin()],
  });
  await migrate(db.withoutPlugins());
  return db;
}

/** Deleted rows are zeroed in the database, but linger in the write-ahead log until it is emptied. */
export const eraseDeletedRows = (db) => sql`pragma wal_checkpoint(truncate)`.execute(db);

/** The folder of the database's file, or null when it is in memory. */
export async function folderOf(db) {
  const [{ file }] = (await sql`pragma database_list`.execute(db)).rows;
  return file ? dirname(file) : null;
}
