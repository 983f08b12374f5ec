import { CamelCasePlugin, Kysely, sql, SqliteAdapter } from 'kysely';
import { migrate } from './migrate.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

export const isPostgresUrl = (location) => /^postgres(ql)?:\/\//.test(location);
export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

/** The migrated database at `location`: a PostgreSQL address, an SQLite file, or null for one in memory. */
export async function openDatabase(location) {
  const dialect = isPostgresUrl(location) ? await postgresDialect(location) : sqliteDialect(location);
  const db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
  try {
    await migrate(db.withoutPlugins());
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** Opens the database for the length of `work`. */
export async function withDatabase(location, work) {
  const db = await openDatabase(location);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** SQLite zeroes deleted rows, but they linger in its write-ahead log until that is emptied. */
export async function eraseDeletedRows(db) {
  if (isSqlite(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
