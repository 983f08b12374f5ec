import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import {
  IMAGE_CALLS,
  addPhotos,
  bytesOfPage,
  comeOnline,
  fileOf,
  goBack,
  openPassport,
  openSettings,
  openVault,
  photos,
  reaches,
} from './support/vault.js';

async function signOutFromEditor(page) {
  await goBack(page);
  await openSettings(page);
  await page.getByTestId('settings-sign-out').click();
  const [question, form] = [page.getByTestId('confirm-yes'), page.getByTestId('auth-mode-signIn')];
  await question.or(form).waitFor();
  if (await question.isVisible()) await question.click();
}

test('a page opens after the cache is cleared, with no signal to renew an old token', async (t) => {
  const page = await (await openVault(t)).openPhone({ now: new Date() });
  await openPassport(page);
  await addPhotos(page, await photos(500));
  await reaches(page, 1, 'synced');
  const saved = await bytesOfPage(page, 1, 500);

  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.route('**/api/**', (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 400 * 24 * 60 * 60 * 1000);
  await page.reload();
  assert.deepEqual(await bytesOfPage(page, 1, 500), saved);
});

test('a number corrected on one phone and a page added offline on another both survive', async (t) => {
  const { openPhone } = await openVault(t);
  const [first, second] = [await openPhone(), await openPhone()];
  await openPassport(second);
  await second.context().setOffline(true);
  await addPhotos(second, await photos(500));
  await reaches(second, 1, 'savedOnPhone');

  await first.goto(new URL('/documents/passport?focus=number', first.url()).href);
  await first.getByTestId('field-number').fill('Z7654321');
  await Promise.all([
    first.waitForResponse((response) => response.request().postData()?.includes('Z7654321')),
    first.getByTestId('document-save').click(),
  ]);
  await second.context().setOffline(false);
  await reaches(second, 1, 'synced');

  for (const page of [first, second]) {
    await page.goto(new URL('/documents/passport?focus=number', page.url()).href);
    await reaches(page, 1, 'synced');
    await page.waitForFunction(
      () => document.querySelector('[data-testid="field-number"]').value === 'Z7654321',
    );
  }
});

test('the next worker on a phone sees and sends nothing of a queued photo', async (t) => {
  const { site, worker, newWorker, openPhone } = await openVault(t);
  const page = await openPhone();
  await openPassport(page);
  await page.route(IMAGE_CALLS, (route) => route.abort());
  await addPhotos(page, await photos(500));
  await reaches(page, 1, 'savedOnPhone');
  await signOutFromEditor(page);
  await site.signIn(page, await newWorker());

  const sentWidths = [];
  await page.unroute(IMAGE_CALLS);
  await page.route(IMAGE_CALLS, async (route) => {
    sentWidths.push((await sharp(route.request().postDataBuffer()).metadata()).width);
    await route.continue();
  });
  await comeOnline(page);
  await openPassport(page);
  await addPhotos(page, await photos(600));
  await reaches(page, 1, 'synced');
  assert.equal(await page.getByTestId('page-2').count(), 0);
  assert.deepEqual(sentWidths, [600]);

  await signOutFromEditor(page);
  await site.signIn(page, worker);
  await openPassport(page);
  await reaches(page, 1, 'synced');
  assert.deepEqual(sentWidths, [600, 500]);
});

test('a full disk is reported, and loses nothing that was saved', async (t) => {
  const { site, openPhone } = await openVault(t);
  const page = await openPhone();
  await page.route(IMAGE_CALLS, (route) => route.abort());
  await openPassport(page);
  await addPhotos(page, await photos(500));
  await reaches(page, 1, 'savedOnPhone');
  const saved = await bytesOfPage(page, 1, 500);

  const devTools = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: site.url, quotaSize });
  const raw = { width: 2000, height: 2000, channels: 3 };
  const noise = await fileOf(sharp(randomBytes(2000 * 2000 * 3), { raw }).jpeg());
  await setQuota(1);
  await addPhotos(page, [noise]);
  await page.getByTestId('pages-failure').filter({ hasText: 'the phone is full' }).waitFor();
  assert.deepEqual(await bytesOfPage(page, 1, 500), saved);

  await page.reload();
  assert.deepEqual(await bytesOfPage(page, 1, 500), saved);
  assert.equal(await page.getByTestId('page-2').count(), 0);
  await setQuota(undefined);
  await addPhotos(page, [noise]);
  await reaches(page, 2, 'savedOnPhone');
});

test('the web app can be installed, asks for lasting storage, and reloads with no network', async (t) => {
  const { site, worker } = await openVault(t);
  const page = await site.openPage({ serviceWorkers: 'allow' });
  await site.signIn(page, worker);
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  assert.deepEqual(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
    [],
  );
  const { errors, data } = await devTools.send('Page.getAppManifest');
  assert.deepEqual(errors, []);
  for (const { src, sizes } of JSON.parse(data).icons) {
    const { width, height } = await sharp(await (await fetch(site.url + src)).arrayBuffer()).metadata();
    assert.equal(`${width}x${height}`, sizes);
  }

  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await site.stop();
  await page.reload();
  await page.getByTestId('home-show').click();
  await page.getByTestId('shown-passport').waitFor();
  assert.equal(await page.evaluate(() => window.askedToPersist), true);
});
