import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { createAccountRepository } from '../../app/database/accountRepository.js';
import { createDatabase } from '../../app/database/database.js';
import { openAccount } from '../../app/services/account.js';
import { temporaryFolder } from '../../backend/src/__tests__/support.js';
import { connectionTo } from '../sync/device.js';

const KB = 1024;
const PHOTO_BYTES = 600 * KB;
const renderPicture = async () => ({ bytes: randomBytes(8 * KB) });

/** A store in a file, with photographed pages. Its journal is kept, and so shows the room that a write needed. */
async function phoneWithPhotos(t, count) {
  const file = join(temporaryFolder(t), 'store.db');
  const sqlite = new Sqlite(file);
  sqlite.exec('PRAGMA journal_mode = PERSIST; PRAGMA synchronous = OFF');
  const connection = connectionTo(sqlite);
  const database = await createDatabase(connection);
  const uploads = [];
  const client = { putBytes: async (url) => uploads.push(url) };
  const account = await openAccount({
    database,
    user: { id: 'botir' },
    client,
    deviceId: 'a',
    renderPicture,
  });
  const photos = Array.from({ length: count }, () => randomBytes(PHOTO_BYTES));
  for (const [order, bytes] of photos.entries()) {
    const imageId = randomUUID();
    await account.images.addAsIs(imageId, bytes);
    await account.records.save('page', `page-${order}`, {
      documentId: 'passport-1',
      imageId,
      order,
      width: 3,
      height: 4,
    });
  }
  truncateSync(`${file}-journal`);
  const sizeOf = (ending = '') => statSync(file + ending).size;
  return { ...account, file, connection, database, uploads, photos, sizeOf };
}

test('a phone that can write nothing uploads each photo once', async (t) => {
  const { images, connection, uploads } = await phoneWithPhotos(t, 2);
  connection.runAsync = () => Promise.reject(new Error('database or disk is full'));
  for (let pass = 0; pass < 3; pass += 1) await images.syncNow();
  assert.equal(uploads.length, 2);
  assert.deepEqual([...images.get().states.values()], ['synced', 'synced']);
});

test('marking a photo as sent does not rewrite it', async (t) => {
  const { images, sizeOf } = await phoneWithPhotos(t, 1);
  const before = sizeOf();
  await images.syncNow();
  assert.equal(sizeOf(), before);
  assert.ok(sizeOf('-journal') < 16 * KB);
});

test('deleting a photo gives its space back to the phone', async (t) => {
  const { records, images, sizeOf } = await phoneWithPhotos(t, 3);
  const before = sizeOf();
  await records.remove('page', 'page-0');
  await images.syncNow();
  assert.ok(sizeOf() <= before - PHOTO_BYTES);
});

test("wiping an account needs little room, and leaves none of its bytes and all of another's", async (t) => {
  const { database, connection, file, photos, sizeOf } = await phoneWithPhotos(t, 20);
  const other = createAccountRepository(database, 'farid').images;
  const kept = randomBytes(20 * PHOTO_BYTES);
  await other.save({ id: 'kept', sentEpoch: null, thumbnail: kept.subarray(0, 9), bytes: kept });
  truncateSync(`${file}-journal`);

  const before = sizeOf();
  let roomNeeded = 0;
  const { execAsync } = connection;
  connection.execAsync = async (statement) => {
    const size = sizeOf();
    await execAsync(statement);
    roomNeeded = Math.max(roomNeeded, size + sizeOf('-journal') - before);
  };
  await createAccountRepository(database, 'botir').wipe();

  assert.ok(roomNeeded < 64 * KB, `${roomNeeded} bytes`);
  assert.ok(sizeOf() <= before - photos.length * PHOTO_BYTES);
  const left = readFileSync(file);
  for (const photo of photos)
    for (const at of [0, 300 * KB, PHOTO_BYTES - 32]) assert.ok(!left.includes(photo.subarray(at, at + 32)));
  assert.ok(kept.equals(await other.bytes('kept')));
});
