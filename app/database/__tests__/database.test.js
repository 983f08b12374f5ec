import { secrets } from '../../services/platform/secrets';
import { fileKeys } from '../../testing/sqliteOnNode';
import { createDatabase } from '../database';
import { OWNED_TABLES } from '../migrations';
import { openConnection } from '../openConnection';

const FIRST = 'CREATE TABLE notes (text TEXT)';

async function tableNames(connection) {
  const tables = await connection.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table'", []);
  return tables.map(({ name }) => name).sort();
}

test('the wipe routine knows every table', async () => {
  const connection = await openConnection('tables.db', secrets);
  await createDatabase(connection);
  expect(await tableNames(connection)).toEqual([...OWNED_TABLES].sort());
});

test('a failed migration leaves nothing behind, and the next launch goes on from the last good one', async () => {
  const connection = await openConnection('migrations.db', secrets);
  await expect(createDatabase(connection, [FIRST, 'CREATE TABLE half (a); NOT SQL'])).rejects.toBeDefined();
  expect(await tableNames(connection)).toEqual(['notes']);
  await createDatabase(connection, [FIRST, 'CREATE TABLE whole (a)']);
  expect(await tableNames(connection)).toEqual(['notes', 'whole']);
  await expect(createDatabase(connection, [FIRST])).rejects.toMatchObject({ code: 'storeTooNew' });
});

test('transactions that overlap take turns, and a failed one undoes only its own rows', async () => {
  const connection = await openConnection('queue.db', secrets);
  const database = await createDatabase(connection, [FIRST]);
  const write = (text) =>
    database.transaction(async (sql) => {
      await sql.runAsync('INSERT INTO notes VALUES (?)', [text]);
      if (text === 'bad') throw new Error('failed midway');
    });
  await Promise.allSettled(['one', 'bad', 'two'].map(write));
  expect(await connection.getAllAsync('SELECT text FROM notes', [])).toEqual([
    { text: 'one' },
    { text: 'two' },
  ]);
});

test('the store is keyed before it is first read, and a silent keychain never starts an empty one', async () => {
  await createDatabase(await openConnection('keyed.db', secrets), [FIRST]);
  expect(await secrets.getItem('storeKey')).toMatch(/^[0-9a-f]{64}$/);
  expect([...fileKeys.values()]).toEqual([`"x'${await secrets.getItem('storeKey')}'"`]);

  const failing = { ...secrets, getItem: () => Promise.reject(new Error('keychain is busy')) };
  await expect(openConnection('keyed.db', failing)).rejects.toThrow('keychain is busy');
  expect(await tableNames(await openConnection('keyed.db', secrets))).toEqual(['notes']);
});
