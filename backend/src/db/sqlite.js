import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';

const MAX_STATEMENTS = 500;

// SQLite can roll back schema changes, but Kysely's adapter says otherwise and would migrate unprotected.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

// A transaction that reads before it writes fails at once if another process wrote in between.
// One that begins as a writer waits its turn instead.
class WaitingDriver extends SqliteDriver {
  async beginTransaction(connection, { accessMode }) {
    await connection.executeQuery(
      CompiledQuery.raw(accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

class Dialect extends SqliteDialect {
  constructor(config) {
    super(config);
    this.config = config;
  }
  createAdapter = () => new TransactionalAdapter();
  createDriver = () => new WaitingDriver(this.config);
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
    if (error.code !== 'SQLITE_BUSY') throw error;
    return true;
  } finally {
    database.close();
  }
}
