import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { hasPgBouncer, startPgBouncer } from './pgbouncer.js';
import { ON_POSTGRES, temporaryStorage } from './storage.js';
import { admin, openBackend, policy } from './support.js';

const skip = ON_POSTGRES.skip || (!hasPgBouncer && 'Debian’s pgbouncer is not installed');

for (const mode of ['session', 'transaction']) {
  test(`the server starts, syncs and backs up behind PgBouncer in ${mode} mode`, { skip }, async (t) => {
    const storage = await temporaryStorage(t);
    const env = { ...storage, DATABASE_URL: await startPgBouncer(t, storage.DATABASE_URL, mode) };
    const api = await openBackend(t, { env });
    const grant = await api.signUp();
    await api.sync(grant, { changes: [policy('insurance-1', 'A')] });
    assert.equal((await api.sync(grant)).changes.length, 1);
    assert.match((await admin(env, 'backup', 'backup.sqlite')).stdout, /Accounts: 1,/);
    // In the other mode an idle server holds no connection, so it cannot be seen.
    if (mode === 'session')
      assert.match((await admin(env, 'restore', 'backup.sqlite', '--replace')).stderr, /Stop it first/);

    const idleLimit = sql`select current_setting('idle_in_transaction_session_timeout') as value`;
    const { rows } = await api.db.transaction().execute((transaction) => idleLimit.execute(transaction));
    assert.deepEqual(rows, [{ value: '5min' }]);
  });
}
