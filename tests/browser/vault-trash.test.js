import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paperWith, recordOf, sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { isSent, saveDocument, shows, tap, uploadedPage, visible } from './support/documents.js';
import { comeOnline, openVault, sheet } from './support/vault.js';

const daysAgo = (days) => new Date(Date.now() - days * 24 * 60 * 60 * 1000).toISOString();
const trashed = (type, days) =>
  recordOf(
    paperWith(type, `${type}-1`, { number: '555' }, { updatedAt: daysAgo(days), trashedAt: daysAgo(days) }),
  );

async function openVisaVault(t, records = []) {
  const vault = await openVault(t, { records: [sampleRecord('visa'), ...records] });
  async function openPhone() {
    const page = await vault.openPhone();
    await tap(page, 'tab-Documents');
    await isSent(page, 'visa');
    return page;
  }
  return { ...vault, openPhone };
}

/** Resolves to the body with which a phone next pushes the record `id`. */
async function nextPush(page, id) {
  const changeIn = (reply) =>
    reply.url().endsWith('/api/sync') &&
    reply
      .request()
      .postDataJSON()
      .changes.find((change) => change.id === id);
  return changeIn(await page.waitForResponse(changeIn)).body;
}

test('documents and pages rest in the trash, come back, or are deleted for good', async (t) => {
  const { site, worker, openPhone } = await openVisaVault(t);
  const jpeg = await sheet(300, 400).jpeg().toBuffer();
  const pages = await Promise.all(
    [1, 2].map((order) => uploadedPage(site, worker, { documentId: 'visa-1', order, jpeg })),
  );
  await site.seed(worker, pages);
  const page = await openPhone();

  await tap(page, 'document-visa', 'page-1', 'viewer-delete', 'confirm-yes');
  await shows(page, 'viewer-position', '1 of 1');
  await tap(page, 'header-back', 'document-delete', 'confirm-yes');
  await shows(page, 'document-visa', 'Not added');
  await tap(page, 'document-visa');
  await saveDocument(page, { number: '7654321', validFrom: '01.12.2026', expiryDate: '30.11.2027' });

  await tap(page, 'documents-trash');
  await shows(page, 'trash-visa-1', /1234567.*Erased in 30 days.*You have a newer one/);
  await tap(page, 'trash-visa-1-restore', `trash-${pages[0].id}-restore`);
  await visible(page, 'trash-empty').waitFor();
  await tap(page, 'header-back');
  await shows(page, 'document-visa', '7654321');
  await tap(page, 'document-visa', 'document-earlier');
  await shows(page, 'earlier-visa-1', 'pages: 2');

  await tap(page, 'document-delete', 'confirm-yes');
  await shows(page, 'document-visa', /1234567.*pages: 2/);
  await tap(page, 'document-visa', 'document-delete', 'confirm-yes', 'documents-trash', 'trash-eraseAll');
  const [removal] = await Promise.all([nextPush(page, pages[1].id), tap(page, 'confirm-yes')]);
  assert.equal(removal, null);
  await visible(page, 'trash-empty').waitFor();
});

test('the purge goes by the server’s clock, and an erased marker is not offered', async (t) => {
  const marker = recordOf({ id: 'contract-1', type: 'contract', fields: {}, trashedAt: daysAgo(2) });
  const { site, worker } = await openVisaVault(t, [trashed('insurance', 31), trashed('patent', 20), marker]);
  const page = await site.openPage({ now: daysAgo(-365) });
  const [purged] = await Promise.all([nextPush(page, 'insurance-1'), site.signIn(page, worker)]);
  assert.deepEqual([purged.fields, purged.updatedAt], [{}, undefined]);

  await tap(page, 'tab-Documents');
  await shows(page, 'documents-trash', '(1)');
  await tap(page, 'documents-trash');
  await shows(page, 'trash-patent-1', 'Erased in 10 days');
});

test('a version that lost a sync conflict is pointed out and restored', async (t) => {
  const { openPhone } = await openVisaVault(t);
  const [loser, winner] = [await openPhone(), await openPhone()];
  await loser.route('**/api/sync', (route) => route.abort());
  await tap(loser, 'document-visa');
  await saveDocument(loser, { number: '1111111' });
  await tap(winner, 'document-visa');
  await Promise.all([nextPush(winner, 'visa-1'), saveDocument(winner, { number: '2222222' })]);

  await loser.unroute('**/api/sync');
  await comeOnline(loser);
  await shows(loser, 'document-visa', /2222222.*Changed on two phones/);
  await tap(loser, 'document-visa');
  await shows(loser, 'lost-version', /Saved now.*2222222.*Other version.*1111111/);
  await Promise.all([nextPush(loser, 'visa-1'), tap(loser, 'lost-restore')]);
  await comeOnline(winner);
  await shows(winner, 'document-visa', '1111111');
  assert.doesNotMatch(await winner.getByTestId('document-visa').innerText(), /two phones/);
});

test('a full account is explained, the edit is kept, and it can be sent again', async (t) => {
  const { openPhone } = await openVisaVault(t);
  const page = await openPhone();
  // The backend's own tests fill a real account. Here its refusal is put in place of the push.
  await page.route('**/api/sync', async (route) => {
    const { changes, ...request } = route.request().postDataJSON();
    const reply = await route.fetch({ postData: { ...request, changes: [] } });
    const rejected = changes.map(({ kind, id }) => ({ kind, id, field: 'body', code: 'accountFull' }));
    await route.fulfill({ json: { ...(await reply.json()), rejected } });
  });
  await tap(page, 'document-visa');
  await saveDocument(page, { series: '24' });
  await shows(page, 'documents-accountFull', 'Your space on the server is full');
  await shows(page, 'document-visa', /24\s1234567.*Only on this phone/);

  await page.unrouteAll({ behavior: 'wait' });
  await tap(page, 'documents-accountFull-retry');
  await isSent(page, 'visa');
  assert.equal(await page.getByTestId('documents-accountFull').count(), 0);
});
