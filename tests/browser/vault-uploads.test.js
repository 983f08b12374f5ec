import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { shows, tap, uploadedPage } from './support/documents.js';
import {
  IMAGE_CALLS,
  addPhotos,
  bytesOfPage,
  comeOnline,
  openPassport,
  openVault,
  photos,
  reaches,
  sheet,
} from './support/vault.js';

test('uploads outlast a killed server, lost replies and a restart, and a new phone gets the same bytes', async (t) => {
  const { site, worker, openPhone } = await openVault(t);
  const widths = [500, 600, 700];
  const page = await openPhone();
  await openPassport(page);
  await page.route(IMAGE_CALLS, (route) => route.abort());
  await addPhotos(page, await photos(...widths));
  await reaches(page, 3, 'savedOnPhone');

  // The screen's code must arrive before the server is killed.
  await page.reload();
  await reaches(page, 3, 'savedOnPhone');

  // Each image meets a server that is killed under its request, and then loses the reply to its retry.
  const attempts = new Map();
  await page.route(IMAGE_CALLS, async (route) => {
    const url = route.request().url();
    const attempt = (attempts.get(url) ?? 0) + 1;
    attempts.set(url, attempt);
    if (attempt > 2) return route.continue();
    await Promise.all([route.fetch().catch(() => {}), attempt === 1 && site.restart()]);
    await route.abort();
    await comeOnline(page).catch(() => {});
  });
  await comeOnline(page);
  for (const number of [1, 2, 3]) await reaches(page, number, 'synced');
  assert.equal(attempts.size, 3);

  const newPhone = await site.openPage();
  let allow;
  const allowed = new Promise((resolve) => (allow = resolve));
  await newPhone.route(IMAGE_CALLS, (route) => allowed.then(() => route.continue()));
  await site.signIn(newPhone, worker);
  await newPhone.getByTestId('tab-Documents').click();
  await newPhone.getByTestId('pages-restoring').filter({ hasText: '0 of 3' }).waitFor();
  allow();
  await newPhone.getByTestId('pages-restoring').waitFor({ state: 'detached' });
  await newPhone.getByTestId('document-passport').click();
  for (const [index, width] of widths.entries()) {
    assert.deepEqual(
      await bytesOfPage(newPhone, index + 1, width),
      await bytesOfPage(page, index + 1, width),
    );
  }
  assert.equal(await newPhone.getByTestId('page-4').count(), 0);
});

test('a new phone gets each paper’s first page first, and is told of a photo that the lost one never sent', async (t) => {
  const { site, worker } = await openVault(t);
  const jpeg = await sheet(300, 400).jpeg().toBuffer();
  const pageOf = (documentId, order) => uploadedPage(site, worker, { documentId, order, jpeg });
  const contract = await Promise.all([1, 2, 3].map((order) => pageOf('contract-1', order)));
  const wanted = [await pageOf('passport-1', 1), await pageOf('visa-1', 1), ...contract];
  const neverSent = {
    kind: 'page',
    id: 'never-sent',
    body: { ...contract[0].body, order: 4, imageId: randomUUID() },
  };
  await site.seed(worker, [...wanted.toReversed(), neverSent]);

  const page = await site.openPage();
  const asked = new Set();
  page.on(
    'request',
    (request) => request.url().includes('/api/images/') && asked.add(request.url().split('/').pop()),
  );
  await site.signIn(page, worker);
  await tap(page, 'tab-Documents');
  await shows(page, 'pages-notOnServer', 'has not sent: 1');
  assert.equal(await page.getByTestId('pages-restoring').count(), 0);
  assert.deepEqual(
    [...asked],
    [...wanted, neverSent].map(({ body }) => body.imageId),
  );
});
