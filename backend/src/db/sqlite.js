import { closeSync, existsSync, mkdirSync, openSync, renameSync, statfsSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { storageFaultOf } from './faults.js';

const MAX_STATEMENTS = 500;
// The largest image, in the write-ahead log and then in the database.
const MIN_FREE_BYTES = 16 * 1024 * 1024;

// SQLite can roll back schema changes, but Kysely's adapter says otherwise and would migrate unprotected.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Driver extends SqliteDriver {
  constructor(config) {
    super(config);
    this.database = config.database;
  }

  // A transaction that reads before it writes fails at once if another process wrote in between.
  // One that begins as a writer waits its turn instead.
  async beginTransaction(connection, { accessMode }) {
    await connection.executeQuery(
      CompiledQuery.raw(accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }

  // On a full disk SQLite rolls back by itself, and a second rollback's error would hide the first.
  async rollbackTransaction(connection) {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }
}

class Dialect extends SqliteDialect {
  constructor(config) {
    super(config);
    this.config = config;
  }
  createAdapter = () => new TransactionalAdapter();
  createDriver = () => new Driver(this.config);
}

// Kysely prepares a statement anew for every query, which takes longer than running most of ours.
function reuseStatements(database) {
  const prepare = database.prepare.bind(database);
  const statements = new Map();
  database.prepare = (text) => {
    if (statements.size > MAX_STATEMENTS) statements.clear();
    if (!statements.has(text)) statements.set(text, prepare(text));
    return statements.get(text);
  };
}

// SQLite gives its log files the permissions of the database file.
function createPrivately(file) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
}

export function openDialect(file) {
  if (file && !existsSync(file)) createPrivately(file);
  const database = new Sqlite(file ?? ':memory:');
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  // 64 MB holds the users and sessions of 100,000 accounts, which every request reads.
  database.pragma('cache_size = -64000');
  reuseStatements(database);
  return new Dialect({ database });
}

export const exists = existsSync;

export function isInUse(file) {
  if (!exists(file)) return false;
  const database = new Sqlite(file, { timeout: 0 });
  try {
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return false;
  } catch (error) {
    if (storageFaultOf(error) === 'storageDamaged') return false;
    if (error.code !== 'SQLITE_BUSY') throw error;
    return true;
  } finally {
    database.close();
  }
}

function readAfresh(file, read) {
  const database = new Sqlite(file, { readonly: true, fileMustExist: true });
  try {
    return read(database);
  } finally {
    database.close();
  }
}

/** The server's own connection would go on answering from its cache, even if the file were gone. */
export function assertUsable(file) {
  readAfresh(file, (database) => database.prepare('select * from users limit 1').get());
  const { bavail, bsize } = statfsSync(file);
  if (bavail * bsize < MIN_FREE_BYTES) throw Object.assign(new Error('The disk is full'), { code: 'ENOSPC' });
}

function isDamaged(file) {
  try {
    return readAfresh(file, (database) => database.pragma('quick_check', { simple: true }) !== 'ok');
  } catch (error) {
    if (storageFaultOf(error) !== 'storageDamaged') throw error;
    return true;
  }
}

/** Renames a damaged file, with its logs, and returns the new name. Null if it is sound or missing. */
export function setAsideIfDamaged(file) {
  if (!exists(file) || !isDamaged(file)) return null;
  const aside = `${file}.damaged-${Date.now()}`;
  for (const ending of ['-wal', '-shm', ''])
    if (exists(file + ending)) renameSync(file + ending, aside + ending);
  return aside;
}
