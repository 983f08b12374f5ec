import { CompiledQuery, PostgresDialect, PostgresDriver } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../errors.js';
import { rethrowAsUnavailable } from './faults.js';

const CONNECT_TIMEOUT_MS = 10_000;
// A server that hangs in a transaction must not hold an account's lock against the others for good.
// It is set for each transaction, since PgBouncer refuses it as a setting of the connection.
const LIMIT_IDLING = CompiledQuery.raw("set local idle_in_transaction_session_timeout = '5min'");

// Migrations call binary columns `blob`, as SQLite does. The lock is for two servers that start at once.
const DEFINE_BLOB = `do $$ begin
  perform pg_advisory_xact_lock(hashtext('blob'));
  if not exists (select from pg_type where typname = 'blob' and typnamespace = current_schema()::regnamespace)
    then create domain blob as bytea;
  end if;
end $$`;

// Counts and sums are 64-bit, which pg would hand over as text.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

// A lost connection fails the query that was using it, and the pool opens another. Unheard, it ends the process.
const reportedByItsQuery = () => {};

class Driver extends PostgresDriver {
  acquireConnection() {
    return super.acquireConnection().catch(rethrowAsUnavailable);
  }

  async beginTransaction(connection, settings) {
    await super.beginTransaction(connection, settings);
    await connection.executeQuery(LIMIT_IDLING);
  }
}

class Dialect extends PostgresDialect {
  constructor(config) {
    super(config);
    this.createDriver = () => new Driver(config);
  }
}

function openPool(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    types,
    application_name: 'work-permit-assistant',
    // An idle server keeps one connection, by which `isInUse` sees it.
    min: 1,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  return pool
    .on('error', reportedByItsQuery)
    .on('connect', (client) => client.on('error', reportedByItsQuery));
}

async function firstQuery(pool, query) {
  try {
    return await pool.query(query);
  } catch (error) {
    await pool.end();
    throw new OperatorError(`The database in DATABASE_URL cannot be used: ${error.message || error.code}`);
  }
}

export async function openDialect(connectionString) {
  const pool = openPool(connectionString);
  await firstQuery(pool, DEFINE_BLOB);
  return new Dialect({ pool });
}

async function findsRow(connectionString, query) {
  const pool = openPool(connectionString);
  const { rowCount } = await firstQuery(pool, query);
  await pool.end();
  return rowCount > 0;
}

export const exists = (connectionString) =>
  findsRow(connectionString, "select where to_regclass('kysely_migration') is not null");

export const isInUse = (connectionString) =>
  findsRow(
    connectionString,
    `select from pg_stat_activity where datname = current_database()
      and application_name = current_setting('application_name') and pid <> pg_backend_pid()`,
  );
