import { CamelCasePlugin, Kysely, sql, SqliteAdapter } from 'kysely';
import { migrate } from './migrate.js';
import * as postgres from './postgres.js';
import * as sqlite from './sqlite.js';

export const isPostgresUrl = (location) => /^postgres(ql)?:\/\//.test(location);
export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

const engineOf = (location) => (isPostgresUrl(location) ? postgres : sqlite);

/** Whether a server has ever been started on it. */
export const databaseExists = async (location) => engineOf(location).exists(location);

/** Whether a server or another command has it open. */
export const isInUse = async (location) => engineOf(location).isInUse(location);

/** The migrated database at `location`: a PostgreSQL address, an SQLite file, or null for one in memory. */
export async function openDatabase(location) {
  const dialect = await engineOf(location).openDialect(location);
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

/** Throws if the database is an SQLite file that cannot be read, or has no room to grow. */
export async function assertFileIsUsable(db) {
  if (!isSqlite(db)) return;
  const [{ file }] = (await sql`select file from pragma_database_list`.execute(db)).rows;
  if (file) sqlite.assertUsable(file);
}
