import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../db/database.js';
import { migrate, MIGRATIONS } from '../db/migrate.js';
import { temporaryDatabase, temporaryFolder } from './storage.js';

test('the database is private to its user and flushes every commit', async (t) => {
  const file = join(temporaryFolder(t), 'new', 'server.sqlite');
  const db = await openDatabase(file);
  t.after(() => db.destroy());
  const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db);
  assert.deepEqual(rows, [{ journalMode: 'wal', synchronous: 2 }]);
  assert.equal(statSync(file).mode & 0o077, 0);
});

test('a migration that fails halfway leaves nothing, and a newer database is refused', async (t) => {
  const db = (await openDatabase(await temporaryDatabase(t))).withoutPlugins();
  t.after(() => db.destroy());
  const addTable = ({ schema }) => schema.createTable('extra').addColumn('id', 'text').execute();
  const failing = (transaction) => addTable(transaction).then(() => Promise.reject(new Error('Halfway')));

  await assert.rejects(migrate(db, { ...MIGRATIONS, '999-extra': { up: failing } }), /Halfway/);
  await migrate(db, { ...MIGRATIONS, '999-extra': { up: addTable } });
  await assert.rejects(migrate(db), /newer release.*999-extra/);
});
