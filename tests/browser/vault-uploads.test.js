import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  IMAGE_CALLS,
  addPhotos,
  bytesOfPage,
  comeOnline,
  openPassport,
  openVault,
  photos,
  reaches,
} from './support/vault.js';

test('uploads outlast a killed server, lost replies and a restart, and a new phone gets the same bytes', async (t) => {
  const { site, worker, openPhone } = await openVault(t);
  const widths = [500, 600, 700];
  const page = await openPhone();
  await openPassport(page);
  await page.route(IMAGE_CALLS, (route) => route.abort());
  await addPhotos(page, await photos(...widths));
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
  await page.reload();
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
