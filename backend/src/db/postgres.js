import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../errors.js';

const CONNECT_TIMEOUT_MS = 10_000;
// A server that hangs in a transaction must not hold an account's lock against the others for good.
const STUCK_TRANSACTION_MS = 5 * 60_000;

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

export async function postgresDialect(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STUCK_TRANSACTION_MS,
  });
  pool.on('error', reportedByItsQuery).on('connect', (client) => client.on('error', reportedByItsQuery));
  try {
    await pool.query(DEFINE_BLOB);
  } catch (error) {
    await pool.end();
    throw new OperatorError(`The database in DATABASE_URL cannot be used: ${error.message || error.code}`);
  }
  return new PostgresDialect({ pool });
}
