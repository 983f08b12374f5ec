import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_ACTIVE_SHARES } from '../../../domain/shares/index.js';
import { openDatabase } from '../db/database.js';
import { assertRefused, openBackend, policy, WORKER } from './support.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const MARKUP = '<img src=x onerror=alert(1)>';
const photo = await sharp({ create: { width: 60, height: 80, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

const pageOf = (documentId, imageId, time = 1, more = {}) => ({
  ...policy(`page-${imageId}`, '', time),
  kind: 'page',
  body: { documentId, imageId, order: 1, width: 60, height: 80, ...more },
});

async function openWithPolicy(t, options) {
  const backend = await openBackend(t, options);
  const grant = await backend.signUp();
  const push = (...changes) => backend.sync(grant, { changes });
  async function addPage(documentId) {
    const imageId = randomUUID();
    const headers = { Authorization: `Bearer ${grant.accessToken}` };
    await backend.app.request(`/api/images/${imageId}`, { method: 'PUT', body: photo, headers });
    await push(pageOf(documentId, imageId));
    return imageId;
  }
  await push(policy('insurance-1', MARKUP), policy('insurance-2', 'Not shared'));
  const imageId = await addPage('insurance-1');
  const share = (request) =>
    backend.succeed('/shares', { documentIds: ['insurance-1'], days: 1, ...request }, grant);
  async function open(path, init) {
    const response = await backend.app.request(`/s/${path}`, init);
    return { status: response.status, headers: [...response.headers], text: await response.text() };
  }
  const assertGone = async (path) => assert.deepEqual(await open(path), await open('x'.repeat(32)));
  return { ...backend, grant, push, addPage, imageId, share, open, assertGone };
}

test('a link shows the chosen document as text, with its own pages only, and is kept from caches', async (t) => {
  const { app, share, open, addPage, imageId, assertGone } = await openWithPolicy(t);
  const otherImageId = await addPage('insurance-2');
  const { token } = await share();
  assert.match(token, /^[A-Za-z0-9]{32}$/);

  const { status, text, headers } = await open(token);
  assert.equal(status, 200);
  assert.match(text, /&lt;img src=x onerror=alert\(1\)&gt;/);
  assert.match(text, /действует до 07\.01\.2027, 12:00/);
  assert.doesNotMatch(text, /Not shared|<script/);
  assert.doesNotMatch(text.split('</head>')[0], /onerror|полис/);
  const header = Object.fromEntries(headers);
  assert.equal(header['cache-control'], 'no-store');
  assert.equal(header['referrer-policy'], 'no-referrer');
  assert.match(header['x-robots-tag'], /noindex/);

  const image = await app.request(`/s/${token}/${imageId}`);
  assert.deepEqual(Buffer.from(await image.arrayBuffer()), photo);
  assert.equal(image.headers.get('cache-control'), 'no-store');
  await assertGone(`${token}/${otherImageId}`);
});

test('a link and its images end alike on expiry, revocation, deletion or a restored backup', async (t) => {
  const endings = {
    expiry: ({ clock }) => (clock.time += DAY_MS),
    revocation: ({ succeed, grant }, { id }) => succeed(`/shares/${id}/revoke`, {}, grant),
    trash({ push }) {
      const trashed = policy('insurance-1', MARKUP, 2);
      return push({ ...trashed, body: { ...trashed.body, trashedAt: '2027-01-06T09:00:00.000Z' } });
    },
    account: ({ succeed, grant }) => succeed('/auth/delete-account', WORKER, grant),
    restore: ({ services }) => services.shares.revokeAll(),
  };
  for (const end of Object.values(endings)) {
    const backend = await openWithPolicy(t);
    const share = await backend.share();
    const paths = [share.token, `${share.token}/${backend.imageId}`];
    for (const path of paths) assert.equal((await backend.open(path)).status, 200);
    await end(backend, share);
    for (const path of paths) await backend.assertGone(path);
    assert.match((await backend.open(share.token)).text, /No longer available/);
  }
});

test('the recipient gets what was there, less what is deleted since', async (t) => {
  const { share, open, push, addPage, imageId, assertGone } = await openWithPolicy(t);
  const { token } = await share({ documentIds: ['insurance-2', 'insurance-1'] });
  const laterImageId = await addPage('insurance-1');
  await push(policy('insurance-2', 'Edited later', 2), {
    ...pageOf('', imageId, 2),
    body: null,
    deleted: true,
  });

  const { text } = await open(token);
  assert.match(text, /Not shared/);
  assert.doesNotMatch(text, /Edited later|<img/);
  await assertGone(`${token}/${imageId}`);
  await assertGone(`${token}/${laterImageId}`);
});

test('a page that is cropped after sharing is no longer whole on the link', async (t) => {
  const { app, share, open, push, upload, grant, imageId, assertGone } = await openWithPolicy(t);
  const { token } = await share();
  const [croppedId, cropped] = [randomUUID(), await sharp(photo).resize(30, 40).toBuffer()];
  const wholeInTrash = {
    ...pageOf('insurance-1', imageId, 2, { trashedAt: '2027-01-06T09:00:00.000Z' }),
    id: 'whole',
  };
  await push(pageOf('insurance-1', imageId, 2, { imageId: croppedId, width: 30, height: 40 }), wholeInTrash);
  await assertGone(`${token}/${imageId}`);
  assert.doesNotMatch((await open(token)).text, /<img/);

  await upload(grant, croppedId, cropped);
  await assertGone(`${token}/${imageId}`);
  const [, address] = /<img src="(.+?)".* width="30"/.exec((await open(token)).text);
  assert.deepEqual(Buffer.from(await (await app.request(address)).arrayBuffer()), cropped);
});

test('reloading a link reads no more rows in a large account than in a small one', async (t) => {
  let rowsRead = 0;
  const counting = {
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) => ((rowsRead += result.rows.length), result),
  };
  const db = (await openDatabase(null)).withPlugin(counting);
  const { share, open, push, imageId } = await openWithPolicy(t, { db });
  const { token } = await share();
  async function rowsForReload() {
    await open(token);
    rowsRead = 0;
    for (const path of [token, `${token}/${imageId}`]) assert.equal((await open(path)).status, 200);
    return rowsRead;
  }

  const whenSmall = await rowsForReload();
  await push(...Array.from({ length: 100 }, (_, index) => policy(`other-${index}`, 'A')));
  assert.equal(await rowsForReload(), whenSmall);
});

test('page views are counted and reach the phone', async (t) => {
  const { share, open, sync, grant, imageId } = await openWithPolicy(t);
  const { token } = await share();
  await Promise.all([open(token), open(token), open(token, { method: 'HEAD' }), open(`${token}/${imageId}`)]);
  const { changes } = await sync(grant);
  assert.equal(changes.find(({ kind }) => kind === 'share').body.viewCount, 2);
});

test('the link starts with PUBLIC_URL whatever the headers say, and behind a proxy needs it', async (t) => {
  const request = { documentIds: ['insurance-1'], days: 7 };
  const headers = { Host: 'other.example', 'X-Forwarded-Host': 'other.example' };
  const named = await openWithPolicy(t, { env: { PUBLIC_URL: 'https://permits.example/' } });
  const { url, token } = await named.succeed('/shares', request, named.grant, headers);
  assert.equal(url, `https://permits.example/s/${token}`);

  const unnamed = await openWithPolicy(t, { env: { PROXY_COUNT: '1' } });
  assertRefused(await unnamed.post('/shares', request, unnamed.grant), 409, 'noPublicUrl');

  const local = await openWithPolicy(t, { env: { HOST: '::1' } });
  assert.match((await local.share()).url, /^http:\/\/\[::1\]:3000\/s\//);
});

test('a share is refused for odd days, unknown documents, missing pages, and past the limit', async (t) => {
  const { post, grant, push, share } = await openWithPolicy(t);
  const ask = (documentIds, days = 1) => post('/shares', { documentIds, days }, grant);
  assertRefused(await ask(['insurance-1'], 365), 400, 'invalidField', 'days');
  assertRefused(await ask([]), 400, 'invalidField', 'documentIds');
  assertRefused(await ask(['visa-1']), 404, 'notFound', 'documentIds');
  await push(pageOf('insurance-2', randomUUID()));
  assertRefused(await ask(['insurance-2']), 409, 'pagesNotUploaded');
  for (let count = 0; count < MAX_ACTIVE_SHARES; count += 1) await share();
  assertRefused(await ask(['insurance-1']), 409, 'tooManyShares');
});

test('the database holds neither the token nor the copies in the clear, and drops them after expiry', async (t) => {
  const { share, db, clock, services } = await openWithPolicy(t);
  const { token } = await share();
  const rowsOf = (table) => db.selectFrom(table).selectAll().execute();
  assert.doesNotMatch(
    JSON.stringify([await rowsOf('shares'), await rowsOf('records')]),
    new RegExp(`${token}|onerror`),
  );
  await services.shares.sweep();
  assert.equal((await rowsOf('shares')).length, 1);
  clock.time += DAY_MS;
  await services.shares.sweep();
  assert.deepEqual(await rowsOf('shares'), []);
});

test('an image that the store has lost gets the same page as any other refusal', async (t) => {
  const { share, db, imageId, assertGone } = await openWithPolicy(t);
  const { token } = await share();
  await db.deleteFrom('images').execute();
  await assertGone(`${token}/${imageId}`);
});

test('a paper that runs out while its link is open says so from the next day in Moscow', async (t) => {
  const { share, open, push, clock } = await openWithPolicy(t);
  const ending = policy('insurance-1', 'Sample', 2);
  await push({ ...ending, body: { ...ending.body, expiryDate: '2027-01-07' } });
  const { token } = await share({ days: 7 });
  clock.time = Date.parse('2027-01-07T23:59:59+03:00');
  assert.doesNotMatch((await open(token)).text, /истёк/);
  clock.time += 1000;
  assert.match((await open(token)).text, /истёк после создания ссылки/);
});

test('a patent stops passing as paid once the worker takes a month back', async (t) => {
  const { share, open, push } = await openWithPolicy(t);
  const paidFor = (monthsPaid, time) =>
    push({
      ...policy('patent-1', '', time),
      body: { type: 'patent', issueDate: '2026-12-10', fields: { monthsPaid } },
    });
  await paidFor(2, 1);
  const { token } = await share({ documentIds: ['patent-1'] });
  await paidFor(3, 2);
  assert.match((await open(token)).text, /09\.02\.2027/);
  assert.doesNotMatch((await open(token)).text, /исправил/);
  await paidFor(1, 3);
  assert.match((await open(token)).text, /срок этого документа стал короче/);
});

test('a paper that is only photographed is shared for as long as it has a page', async (t) => {
  const { share, open, push, addPage, assertGone } = await openWithPolicy(t);
  const imageId = await addPage('passport-1');
  const { token } = await share({ documentIds: ['passport-1'] });
  assert.match((await open(token)).text, /Паспорт, страница 1/);
  assert.equal((await open(`${token}/${imageId}`)).status, 200);

  await push({
    ...policy('passport-1', '', 2),
    body: { type: 'passport', fields: {}, expiryDate: '2030-01-01' },
  });
  assert.doesNotMatch((await open(token)).text, /стал короче/);
  await push(pageOf('passport-1', imageId, 3, { trashedAt: '2027-01-06T09:00:00.000Z' }));
  for (const path of [token, `${token}/${imageId}`]) await assertGone(path);
});

test('a patent receipt is shared without the photo that it was cut from, until it is replaced', async (t) => {
  const { share, open, push, post, upload, grant, assertGone } = await openWithPolicy(t);
  const [receiptImageId, receiptPhotoImageId] = [randomUUID(), randomUUID()];
  const patent = { patentDocumentId: 'patent-1', patentNumber: MARKUP, patentIssueDate: '2026-12-10' };
  const pushPayment = (receipt, time) =>
    push({
      ...policy('paid', '', time),
      kind: 'manualPayment',
      body: { ...patent, paidOn: '2027-01-05', months: 1, amongTypedMonths: false, ...receipt },
    });
  const request = { documentIds: [], paymentIds: ['paid'], days: 1 };
  assertRefused(await post('/shares', request, grant), 404, 'notFound', 'paymentIds');
  await pushPayment({ receiptImageId, receiptPhotoImageId }, 1);
  assertRefused(await post('/shares', request, grant), 409, 'pagesNotUploaded');
  for (const id of [receiptImageId, receiptPhotoImageId]) await upload(grant, id, photo);

  const { token } = await share(request);
  assert.match((await open(token)).text, /оплате патента от 05\.01\.2027[^]*&lt;img src=x[^]*внёс владелец/);
  assert.equal((await open(`${token}/${receiptImageId}`)).status, 200);
  await assertGone(`${token}/${receiptPhotoImageId}`);
  await pushPayment({ receiptImageId: receiptPhotoImageId }, 2);
  for (const path of [token, `${token}/${receiptImageId}`, `${token}/${receiptPhotoImageId}`])
    await assertGone(path);
});
