import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { tap } from './support/documents.js';
import {
  addPhotos,
  bytesOfPage,
  fileOf,
  goBack,
  openPassport,
  openVault,
  photos,
  pinchOpen,
  reaches,
  sheet,
  shownBytes,
  touch,
} from './support/vault.js';

async function redCorner(bytes) {
  const green = await sharp(bytes).resize(8, 8, { fit: 'fill' }).extractChannel('green').raw().toBuffer();
  const corners = { topLeft: 0, topRight: 7, bottomLeft: 56, bottomRight: 63 };
  return Object.keys(corners).find((corner) => green[corners[corner]] < 80);
}

test('a sideways 48-megapixel photo comes out upright, small and without its location', async (t) => {
  const page = await (await openVault(t)).openPhone();
  const sideways = sheet(600, 800)
    .rotate(-90)
    .resize(8000, 6000, { kernel: 'nearest' })
    .jpeg()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 45/1 0/1' } });
  const [whole] = await photos(600);
  await openPassport(page);
  await addPhotos(page, [
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Not a photo') },
    { ...whole, name: 'cut.jpg', buffer: whole.buffer.subarray(0, whole.buffer.length / 2) },
    await fileOf(sideways),
    await fileOf(sheet(500, 700).png(), 'page.png'),
    await fileOf(sheet(600, 700).webp(), 'page.webp'),
  ]);
  await reaches(page, 3, 'synced');
  const failures = await page.getByTestId('pages-failure').allInnerTexts();
  assert.deepEqual(
    failures.map((text) => text.split(/\s+This file cannot be read/)[0]),
    ['notes.txt', 'cut.jpg'],
  );

  const bytes = await bytesOfPage(page, 1, 1500);
  const { height, exif } = await sharp(bytes).metadata();
  assert.deepEqual([height, exif, await redCorner(bytes)], [2000, undefined, 'topLeft']);
});

test('pages are swiped, pinched, rotated, cropped, moved and deleted', async (t) => {
  const page = await (await openVault(t)).openPhone({ hasTouch: true });
  const isAt = (text) => page.getByTestId('viewer-position').filter({ hasText: text }).waitFor();

  await openPassport(page);
  await addPhotos(page, await photos(500, 600));
  await reaches(page, 2, 'synced');
  await page.getByTestId('page-1').click();
  await shownBytes(page, 500);
  await touch(page, [[280, 250]], [[200, 250]], [[80, 250]]);
  await shownBytes(page, 600);
  await pinchOpen(page);

  await page.getByTestId('viewer-rotate').click();
  assert.equal(await redCorner(await shownBytes(page, 800)), 'topRight');

  await page.getByTestId('viewer-crop').click();
  for (const corner of ['corner-1', 'corner-2']) {
    const handle = await page.getByTestId(corner).boundingBox();
    const [x, y] = [handle.x + 24, handle.y + 24];
    // The picture is 312 px wide between its handles, so this keeps the left half.
    await touch(page, [[x, y]], [[x - 60, y]], [[x - 156, y]]);
  }
  await page.getByTestId('crop-save').click();
  const half = await shownBytes(page);
  const { width, height } = await sharp(half).metadata();
  assert.deepEqual([(width / height).toFixed(1), await redCorner(half)], ['0.7', undefined]);

  await page.getByTestId('viewer-earlier').click();
  await isAt('Page 1 of 2');
  await page.getByTestId('viewer-delete').click();
  await page.getByTestId('confirm-yes').click();
  await isAt('Page 1 of 1');
  await shownBytes(page, 500);

  await tap(page, 'header-back', 'header-back', 'documents-trash', /-restore$/);
  await tap(page, 'header-back', 'document-passport');
  await page.getByTestId('page-2').waitFor();
  await tap(page, 'page-1', 'viewer-crop', 'viewer-wholePhoto', 'crop-save');
  assert.equal(await redCorner(await shownBytes(page, 800)), 'topRight');
  await goBack(page);

  await page.getByTestId('document-delete').click();
  await page.getByTestId('confirm-yes').click();
  await page.getByTestId('document-editor').waitFor({ state: 'detached' });
  assert.equal(await page.getByTestId('thumbnails-passport-1').count(), 0);
});

test('the page screens fit a small phone in Russian, Tajik and Hindi', async (t) => {
  const { site, openPhone } = await openVault(t);
  for (const language of ['ru', 'tg', 'hi']) {
    const page = await openPhone({ language });
    await openPassport(page);
    if (language === 'ru') await addPhotos(page, await photos(600, 1100));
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
    await page.locator('img').filter({ visible: true }).first().waitFor();
    await site.shot(page, `pages-crop-${language}`);
    await goBack(page);
    await goBack(page);
    const thumbnail = await page.getByTestId('thumbnails-passport-1').locator('img').first().boundingBox();
    assert.equal(thumbnail.width, 78);
    await site.shot(page, `pages-list-${language}`);
  }
});
