import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { openSite } from './support/index.js';

const profile = { status: 'visa', citizenship: 'IND', region: '77', entryDate: '2026-11-20' };
const IMAGE_CALLS = '**/api/images/*';

/** A ruled sheet with a red top left corner, by which its turn can be told. */
function sheet(width, height) {
  const rules = [40, 50, 60, 70, 80].map((y) => `<rect x="10" y="${y}" width="80" height="2" fill="#345"/>`);
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100"
    preserveAspectRatio="none"><rect width="100" height="100" fill="#eed"/><rect width="25" height="25" fill="red"/>${rules.join('')}</svg>`;
  return sharp(Buffer.from(drawing));
}

const fileOf = async (image, name = 'page.jpg') => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await image.toBuffer(),
});
const photos = (...widths) => Promise.all(widths.map((width) => fileOf(sheet(width, 800).jpeg())));

async function redCorner(bytes) {
  const green = await sharp(bytes).resize(8, 8, { fit: 'fill' }).extractChannel('green').raw().toBuffer();
  const corners = { topLeft: 0, topRight: 7, bottomLeft: 56, bottomRight: 63 };
  return Object.keys(corners).find((corner) => green[corners[corner]] < 80);
}

async function openVault(t) {
  const site = await openSite(t);
  const newWorker = () => site.newWorker({ profile, records: [sampleRecord('passport')] });
  const worker = await newWorker();
  async function openPhone(options) {
    const page = await site.openPage(options);
    await site.signIn(page, worker);
    return page;
  }
  return { site, worker, newWorker, openPhone };
}

async function openPassport(page) {
  await page.getByTestId('tab-Documents').click();
  await page.getByTestId('document-passport').click();
}

async function add(page, files, source = 'gallery') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId(`pages-${source}`).click(),
  ]);
  await chooser.setFiles(files);
}

/** The bytes on the viewer's screen, once they are an image of this width. */
async function shownBytes(page, width) {
  const source = await page.waitForFunction(
    (wanted) =>
      [...document.querySelectorAll('[data-testid="viewer-image"] img')].find(
        (image) => image.naturalWidth === wanted,
      )?.src,
    width,
  );
  return Buffer.from((await source.jsonValue()).split(',')[1], 'base64');
}

async function bytesOfPage(page, number, width) {
  await page.getByTestId(`page-${number}`).click();
  const bytes = await shownBytes(page, width);
  await goBack(page);
  return bytes;
}

const goBack = (page) => page.getByTestId('header-back').filter({ visible: true }).click();
const reaches = (page, number, state) => page.getByTestId(`page-${number}-${state}`).waitFor();
const comeOnline = (page) => page.evaluate(() => window.dispatchEvent(new Event('online')));

async function signOutFromEditor(page) {
  await goBack(page);
  await page.getByTestId('tab-More').click();
  await page.getByTestId('row-Settings').click();
  await page.getByTestId('settings-sign-out').click();
  const [question, form] = [page.getByTestId('confirm-yes'), page.getByTestId('auth-mode-signIn')];
  await question.or(form).waitFor();
  if (await question.isVisible()) await question.click();
}

test('a sideways 48-megapixel photo comes out upright, small and without its location', async (t) => {
  const page = await (await openVault(t)).openPhone();
  const sideways = sheet(800, 600)
    .resize(8000, 6000, { kernel: 'nearest' })
    .jpeg()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 45/1 0/1' } });
  await openPassport(page);
  await add(page, [
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Not a photo') },
    await fileOf(sideways),
    await fileOf(sheet(500, 700).png(), 'page.png'),
    await fileOf(sheet(600, 700).webp(), 'page.webp'),
  ]);
  await reaches(page, 3, 'synced');
  assert.match(await page.getByTestId('pages-failure').innerText(), /notes\.txt\s+This file cannot be read/);

  const bytes = await bytesOfPage(page, 1, 1500);
  const { height, exif } = await sharp(bytes).metadata();
  assert.deepEqual([height, exif, await redCorner(bytes)], [2000, undefined, 'topRight']);
});

test('pages are swiped, pinched, rotated, cropped, moved and deleted', async (t) => {
  const page = await (await openVault(t)).openPhone({ hasTouch: true });
  const devTools = await page.context().newCDPSession(page);
  /** Each step lists where the fingers are. */
  async function touch(...steps) {
    for (const [index, fingers] of steps.entries()) {
      const touchPoints = fingers.map(([x, y], id) => ({ x, y, id }));
      await devTools.send('Input.dispatchTouchEvent', {
        type: index ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  const isAt = (text) => page.getByTestId('viewer-position').filter({ hasText: text }).waitFor();

  await openPassport(page);
  await add(page, await photos(500, 600));
  await reaches(page, 2, 'synced');
  await page.getByTestId('page-1').click();
  await shownBytes(page, 500);
  await touch([[280, 250]], [[200, 250]], [[80, 250]]);
  await shownBytes(page, 600);
  await touch(
    ...[20, 50, 90, 150].map((reach) => [
      [180 - reach, 250],
      [180 + reach, 250],
    ]),
  );
  await page.waitForFunction(
    () => document.querySelector('[data-testid="viewer-image"]').getBoundingClientRect().width > 500,
  );

  await page.getByTestId('viewer-rotate').click();
  assert.equal(await redCorner(await shownBytes(page, 800)), 'topRight');

  await page.getByTestId('viewer-crop').click();
  const handle = await page.getByTestId('crop-right-top').boundingBox();
  const [x, y] = [handle.x + 24, handle.y + 24];
  // The picture is 312 px wide between its handles, so this keeps the left half.
  await touch([[x, y]], [[x - 60, y]], [[x - 156, y]]);
  await page.getByTestId('crop-save').click();
  assert.equal(await redCorner(await shownBytes(page, 400)), undefined);

  await page.getByTestId('viewer-earlier').click();
  await isAt('Page 1 of 2');
  await page.getByTestId('viewer-delete').click();
  await page.getByTestId('confirm-yes').click();
  await isAt('Page 1 of 1');
  await shownBytes(page, 500);

  await goBack(page);
  await page.getByTestId('document-delete').click();
  await page.getByTestId('confirm-yes').click();
  await page.getByTestId('document-editor').waitFor({ state: 'detached' });
  assert.equal(await page.getByTestId('thumbnails-passport-1').count(), 0);
});

test('cases 8 and 11: a page opens after the cache is cleared, with no signal to renew an old token', async (t) => {
  const page = await (await openVault(t)).openPhone({ now: new Date() });
  await openPassport(page);
  await add(page, await photos(500), 'camera');
  await reaches(page, 1, 'synced');
  const saved = await bytesOfPage(page, 1, 500);

  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.route('**/api/**', (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 400 * 24 * 60 * 60 * 1000);
  await page.reload();
  assert.deepEqual(await bytesOfPage(page, 1, 500), saved);
});

test('case 10: a number corrected on one phone and a page added offline on another both survive', async (t) => {
  const { openPhone } = await openVault(t);
  const [first, second] = [await openPhone(), await openPhone()];
  await openPassport(second);
  await second.context().setOffline(true);
  await add(second, await photos(500));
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

test('case 12: the next worker on a phone sees and sends nothing of a queued photo', async (t) => {
  const { site, worker, newWorker, openPhone } = await openVault(t);
  const page = await openPhone();
  await openPassport(page);
  await page.route(IMAGE_CALLS, (route) => route.abort());
  await add(page, await photos(500));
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
  await add(page, await photos(600));
  await reaches(page, 1, 'synced');
  assert.equal(await page.getByTestId('page-2').count(), 0);
  assert.deepEqual(sentWidths, [600]);

  await signOutFromEditor(page);
  await site.signIn(page, worker);
  await openPassport(page);
  await reaches(page, 1, 'synced');
  assert.deepEqual(sentWidths, [600, 500]);
});

test('uploads outlast a killed server, lost replies and a restart, and a new phone gets the same bytes', async (t) => {
  const { site, worker, openPhone } = await openVault(t);
  const widths = [500, 600, 700];
  const page = await openPhone();
  await openPassport(page);
  await page.route(IMAGE_CALLS, (route) => route.abort());
  await add(page, await photos(...widths));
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

test('the page screens fit a small phone in Russian, Tajik and Hindi', async (t) => {
  const { site, openPhone } = await openVault(t);
  for (const language of ['ru', 'tg', 'hi']) {
    const page = await openPhone({ language });
    await openPassport(page);
    if (language === 'ru') await add(page, await photos(600, 1100));
    await reaches(page, 1, 'synced');
    await reaches(page, 2, 'synced');
    await page.getByTestId('page-2').locator('img').waitFor();
    await site.shot(page, `pages-editor-${language}`);
    await page.getByTestId('page-1').click();
    await shownBytes(page, 600);
    await site.shot(page, `pages-viewer-${language}`);
    const { x, y, width, height } = await page.getByTestId('viewer-delete').boundingBox();
    assert.ok(x + width <= 360 && y + height <= 640);
    await page.getByTestId('viewer-crop').click();
    await page.locator('img').filter({ visible: true }).waitFor();
    await site.shot(page, `pages-crop-${language}`);
    await goBack(page);
    await goBack(page);
    const thumbnail = await page.getByTestId('thumbnails-passport-1').locator('img').first().boundingBox();
    assert.equal(thumbnail.width, 40);
    await site.shot(page, `pages-list-${language}`);
  }
});
