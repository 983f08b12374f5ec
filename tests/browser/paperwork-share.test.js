import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import sharp from 'sharp';
import { sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { shows, tap, uploadedPage } from './support/documents.js';
import { openSite } from './support/index.js';
import { HOSTILE_NAME, openPaperwork } from './support/paperwork.js';
import { openFromMore } from './support/patentHolder.js';
import { decodeQr } from './support/qrCode.js';
import { addPhotos, photos, sheet } from './support/vault.js';

test('acceptance 9: a 1-day link opens the documents with no account, until it is revoked', async (t) => {
  const site = await openSite(t);
  const passport = sampleRecord('passport');
  passport.body.fields.authority = HOSTILE_NAME;
  const worker = await site.newWorker({
    profile: { status: 'patent', citizenship: 'UZB', region: '77' },
    records: [passport, sampleRecord('insurance')],
  });
  const page = await site.openPage({ colorScheme: 'dark' });
  await site.signIn(page, worker);
  await page.getByTestId('tab-Documents').click();
  await page.getByTestId('document-passport').click();

  await page.context().setOffline(true);
  await addPhotos(page, await photos(900));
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
  const { data: url } = await decodeQr(await page.screenshot());
  assert.equal(url, await page.getByTestId('share-url').textContent());

  const employer = await site.openPage({ language: null, javaScriptEnabled: false });
  await employer.goto(url);
  await employer.getByText(HOSTILE_NAME).waitFor();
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

test('printed, each document takes one sheet with its fields, its photo and the caution', async (t) => {
  const site = await openSite(t);
  const { worker, page, shown, press } = await openPaperwork(site);
  const photographed = async (documentId, ...size) =>
    uploadedPage(site, worker, {
      documentId,
      order: 1,
      jpeg: await sheet(...size)
        .jpeg()
        .toBuffer(),
    });
  await site.seed(worker, [
    await photographed('passport-1', 2000, 1500),
    await photographed('contract-1', 1414, 2000),
  ]);
  await press('tab-More', 'row-Share', 'share-passport-1', 'share-contract-1', 'share-create');
  await page.goto(await shown('share-url').textContent());

  const input = await page.pdf({ format: 'A4', margin: { top: '10mm', bottom: '10mm' } });
  const sheets = String(execFileSync('pdftotext', ['-', '-'], { input }))
    .trim()
    .split('\f');
  assert.equal(sheets.length, 2);
  assert.match(sheets[0], /добавил сам работник[^]*400000123[^]*Паспорт, страница 1/);
  assert.match(sheets[1], /добавил сам работник[^]*7700000425[^]*договор, страница 1/);
});

test('a passport that is only photographed can be shared', async (t) => {
  const site = await openSite(t);
  const worker = await site.newWorker({ profile: { status: 'patent', citizenship: 'UZB', region: '77' } });
  const jpeg = await sheet(900, 600).jpeg().toBuffer();
  await site.seed(worker, [await uploadedPage(site, worker, { documentId: 'passport-1', order: 1, jpeg })]);
  const page = await openFromMore(site, worker, 'Share');
  await tap(page, 'share-passport-1', 'share-create');
  await shows(page, 'share-active', 'Passport');
  await page.goto(await page.getByTestId('share-url').textContent());
  await page.getByRole('img', { name: 'Копия: Паспорт, страница 1' }).waitFor();
});
