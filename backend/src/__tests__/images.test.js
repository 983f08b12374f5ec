import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_IMAGE_BYTES } from '../services/imageCheck.js';
import { openBackend, policy, temporaryFolder, WORKER } from './support.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const ID = randomUUID();
const noise = (side = 200) =>
  sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } });
const photo = await noise().jpeg().toBuffer();

async function openWithWorker(t, options) {
  const backend = await openBackend(t, options);
  const grant = await backend.signUp();
  const send = (method, id, body, { accessToken }) =>
    backend.app.request(`/api/images/${id}`, {
      method,
      body,
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'image/jpeg' },
    });
  return {
    ...backend,
    grant,
    download: (id, as = grant) => send('GET', id, undefined, as),
    upload: async (id, bytes, as = grant) =>
      (await (await send('PUT', id, bytes, as)).json()).error?.code ?? 'stored',
    storedIds: async () => (await backend.db.selectFrom('images').select('id').execute()).map(({ id }) => id),
  };
}

const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());

test('JPEG, PNG and WebP come back byte for byte, with the type that their bytes prove', async (t) => {
  const { upload, download } = await openWithWorker(t);
  for (const format of ['jpeg', 'png', 'webp']) {
    const [id, bytes] = [randomUUID(), await noise().toFormat(format).toBuffer()];
    assert.equal(await upload(id, bytes), 'stored');
    const response = await download(id);
    assert.equal(response.headers.get('Content-Type'), `image/${format}`);
    assert.equal(response.headers.get('Cache-Control'), 'no-store');
    assert.deepEqual(await bytesOf(response), bytes);
  }
});

test('a PDF comes back byte for byte, as a download', async (t) => {
  const { upload, download } = await openWithWorker(t);
  const pdf = Buffer.from('%PDF-1.7\n%%EOF\n');
  assert.equal(await upload(ID, pdf), 'stored');
  const response = await download(ID);
  assert.equal(response.headers.get('Content-Type'), 'application/pdf');
  assert.equal(response.headers.get('Content-Disposition'), 'attachment');
  assert.deepEqual(await bytesOf(response), pdf);
});

test('a repeated upload is stored once, and cannot change the image', async (t) => {
  const { upload, download, storedIds } = await openWithWorker(t);
  assert.deepEqual(await Promise.all([upload(ID, photo), upload(ID, photo)]), ['stored', 'stored']);
  assert.equal(await upload(ID, await noise().jpeg().toBuffer()), 'imageExists');
  assert.deepEqual(await storedIds(), [ID]);
  assert.deepEqual(await bytesOf(await download(ID)), photo);
});

test('anything but a whole image within the limits is refused', async (t) => {
  const { upload, storedIds } = await openWithWorker(t);
  const vast = sharp({ create: { width: 5000, height: 4000, channels: 3, background: 'white' } });
  const refusals = [
    ['unreadableImage', Buffer.alloc(0)],
    ['unreadableImage', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['unreadableImage', await noise().tiff().toBuffer()],
    ['unreadableImage', photo.subarray(0, photo.length / 2)],
    ['tooManyPixels', await vast.jpeg().toBuffer()],
    ['tooManyPixels', await noise().resize(20_001, 1, { fit: 'fill' }).png().toBuffer()],
    ['tooLarge', Buffer.concat([photo, Buffer.alloc(MAX_IMAGE_BYTES)])],
  ];
  for (const [code, bytes] of refusals) assert.equal(await upload(ID, bytes), code);
  assert.equal(await upload('photo.jpg', photo), 'invalidField');
  assert.deepEqual(await storedIds(), []);
});

test('each account has its own quota and sees only its own images', async (t) => {
  const { upload, download, signUp } = await openWithWorker(t, { env: { IMAGE_QUOTA_MB: '1' } });
  const large = await noise(500).png().toBuffer();
  assert.equal(await upload(ID, large), 'stored');
  assert.equal(await upload(randomUUID(), large), 'quotaExceeded');

  const other = await signUp({ ...WORKER, login: 'Another Worker' });
  assert.equal((await download(ID, other)).status, 404);
  assert.equal((await download(ID, { accessToken: 'none' })).status, 401);
  assert.equal(await upload(ID, photo, { accessToken: 'none' }), 'unauthorized');
  assert.equal(await upload(ID, photo, other), 'stored');
  assert.deepEqual(await bytesOf(await download(ID)), large);
});

test('an image that no record names gives its room back, up to twice the quota in all', async (t) => {
  const { upload, services } = await openWithWorker(t, { env: { IMAGE_QUOTA_MB: '1' } });
  const large = await noise(500).png().toBuffer();
  for (const outcome of ['stored', 'stored', 'quotaExceeded']) {
    assert.equal(await upload(randomUUID(), large), outcome);
    await services.images.sweep();
  }
});

test('images and records are sealed on disk, and the server starts only with their key', async (t) => {
  const DATA_DIR = temporaryFolder(t);
  const { upload, sync, grant } = await openWithWorker(t, { env: { DATA_DIR } });
  await upload(ID, photo);
  await sync(grant, { changes: [policy('insurance-1', 'Sample Insurer')] });
  for (const file of readdirSync(DATA_DIR)) {
    assert.ok(!readFileSync(join(DATA_DIR, file)).includes(photo.subarray(1000, 1032)), file);
    assert.ok(!readFileSync(join(DATA_DIR, file)).includes('Sample Insurer'), file);
  }

  const DATA_KEY = readFileSync(join(DATA_DIR, 'data.key'), 'utf8');
  rmSync(join(DATA_DIR, 'data.key'));
  const reopen = (env) => openBackend(t, { env: { DATA_DIR, ...env } });
  await assert.rejects(reopen(), /needs its key/);
  await assert.rejects(reopen({ DATA_KEY: 'short' }), /64 hexadecimal/);
  await assert.rejects(reopen({ DATA_KEY: '0'.repeat(64) }), /does not open/);
  const { services, sync: pull } = await reopen({ DATA_KEY });
  assert.equal((await pull(grant)).changes[0].body.fields.insurer, 'Sample Insurer');
  assert.deepEqual((await services.images.get(grant.user.id, ID)).bytes, photo);
});

test('an image that no record names goes after 30 days, and all go with the account', async (t) => {
  const { upload, storedIds, sync, grant, services, clock, post } = await openWithWorker(t);
  await upload(ID, photo);
  await upload(randomUUID(), photo);
  const body = { documentId: 'passport-1', imageId: ID, order: 1, width: 200, height: 200 };
  await sync(grant, { changes: [{ ...policy('page'), kind: 'page', body }] });

  const start = clock.time;
  for (const [days, left] of [
    [0, 2],
    [29, 2],
    [30, 1],
  ]) {
    clock.time = start + days * DAY_MS;
    await services.images.sweep();
    assert.equal((await storedIds()).length, left);
  }
  assert.deepEqual(await storedIds(), [ID]);

  clock.time = start;
  await post('/auth/delete-account', { password: WORKER.password }, grant);
  assert.deepEqual(await storedIds(), []);
});
