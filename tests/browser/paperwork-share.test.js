import assert from 'node:assert/strict';
import { test } from 'node:test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { openSite } from './support/index.js';

const MARKUP = '<img src=x onerror=alert(1)>';

async function decodeQr(screenshot) {
  const { data, info } = await sharp(screenshot).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

test('acceptance 9: a 1-day link opens the documents with no account, until it is revoked (case 13)', async (t) => {
  const site = await openSite(t);
  const passport = sampleRecord('passport');
  passport.body.fields.authority = MARKUP;
  const worker = await site.newWorker({
    profile: { status: 'patent', citizenship: 'UZB', region: '77' },
    records: [passport, sampleRecord('insurance')],
  });
  const page = await site.openPage({ colorScheme: 'dark' });
  await site.signIn(page, worker);
  await page.getByTestId('tab-Documents').click();
  await page.getByTestId('document-passport').click();

  await page.context().setOffline(true);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('pages-gallery').click(),
  ]);
  const buffer = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  await chooser.setFiles({ name: 'page.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByTestId('document-editor').locator('img').first().waitFor();
  await page.getByTestId('header-back').click();
  await page.getByTestId('tab-More').click();
  await page.getByTestId('row-Share').click();
  await page.getByTestId('share-passport-1').click();
  await page.getByTestId('share-create').click();
  await page.getByText('No connection to the server').waitFor();

  await page.context().setOffline(false);
  await page.getByTestId('share-create').click();
  await page.getByTestId('share-qr').waitFor();
  const url = await decodeQr(await page.screenshot());
  assert.equal(url, await page.getByTestId('share-url').textContent());

  const employer = await site.openPage({ language: null, javaScriptEnabled: false });
  await employer.goto(url);
  await employer.getByText(MARKUP).waitFor();
  assert.deepEqual(await employer.getByRole('heading', { level: 2 }).allTextContents(), ['Паспорт']);
  const imageUrl = new URL(await employer.getByRole('img').getAttribute('src'), url);
  assert.equal((await sharp(await (await fetch(imageUrl)).arrayBuffer()).metadata()).width, 900);

  await page.reload();
  await page.getByTestId('share-views').getByText('Views: 1').waitFor();
  await page.getByTestId('share-revoke').click();
  await page.getByTestId('confirm-yes').click();
  await page.getByTestId('share-active').waitFor({ state: 'detached' });
  await employer.reload();
  await employer.getByText('No longer available').waitFor();
  assert.equal((await fetch(imageUrl)).status, 404);
});
