import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { PDFDocument } from '@napi-rs/canvas';
import { documentFromValues } from '../../domain/documents/index.js';
import { cameraShowing } from './support/camera.js';
import { saveDocument, shows, tap, visible } from './support/documents.js';
import { openSite } from './support/index.js';
import { chooseFiles, openPhoneOf, paperOf, untilRead } from './support/intake.js';
import { inWords } from './support/patentHolder.js';
import { bytesOfPage, fileOf, reaches, sheet, shownBytes } from './support/vault.js';

const PASSPORT = readFileSync(new URL('fixtures/passport-page.jpg', import.meta.url));
const PATENT = { series: '77', number: '2600000001', region: '77', issueDate: '2026-06-15', monthsPaid: 7 };
const patentRecord = { kind: 'document', id: 'patent-1', body: documentFromValues('patent', PATENT) };
const named = (name, buffer) => ({ name, mimeType: 'application/octet-stream', buffer });

function pdfOf(pageCount) {
  const pdf = new PDFDocument();
  for (let count = 0; count < pageCount; count += 1) {
    pdf.beginPage(200, 280).fillRect(20, 20, 100, 4);
    pdf.endPage();
  }
  return pdf.close();
}

test('a paper takes PDFs, long screenshots and turned WebPs, and names the files that it cannot', async (t) => {
  const { page } = await openPhoneOf(await openSite(t));
  await tap(page, 'tab-Documents', 'document-passport');
  await chooseFiles(page, 'pages-files', [
    await fileOf(sheet(500, 700).rotate(-90).webp().withMetadata({ orientation: 6 }), 'turned.webp'),
    named('photo.heic', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')),
    named('vast.pdf', Buffer.concat([pdfOf(1), Buffer.alloc(9 * 1024 * 1024)])),
    await fileOf(sheet(1080, 6000).png(), 'long.png'),
    named('cut.pdf', pdfOf(1).subarray(0, 60)),
    named('book.pdf', pdfOf(41)),
    named('DOC-0001', pdfOf(2)),
  ]);
  await reaches(page, 7, 'synced');
  const failures = await page.getByTestId('pages-failure').allInnerTexts();
  assert.match(
    failures.join(),
    /^photo.heic.*Use JPEG.*vast.pdf.*over 8 MB.*cut.pdf.*damaged.*book.pdf.*over 40 pages/s,
  );
  await bytesOfPage(page, 1, 500);
  await bytesOfPage(page, 5, 1080);
});

test('a bank’s PDF fills in the payment form, and reaches the server byte for byte', async (t) => {
  const { page } = await openPhoneOf(await openSite(t), { records: [patentRecord] });
  const pdf = await paperOf('receiptPdf', {
    payment: { paidOn: '2026-12-18', amountMinor: 2_000_000, feeMinor: 15_000 },
  });
  await tap(page, 'tab-More', 'row-Payment', 'payment-elsewhere');
  await chooseFiles(page, 'receipt-files', [pdf]);
  await tap(page, 'receipt-take', 'elsewhere-typed-false');
  const upload = page.waitForResponse((reply) =>
    Boolean(reply.request().postDataBuffer()?.equals(pdf.buffer)),
  );
  await tap(page, 'elsewhere-save');
  await shows(page, 'payment-paid-through', inWords('2027-03-14'));
  assert.ok((await upload).ok());
});

test('the camera takes pages in a row for an editor, which offers what they say and can have the photo back', async (t) => {
  const { buffer, truth } = await paperOf('patentFront');
  const site = await openSite(t, { browserArgs: cameraShowing(t, buffer) });
  const { page } = await openPhoneOf(site);
  await tap(page, 'tab-Documents', 'document-patent', 'pages-camera', 'capture-shutter', 'capture-shutter');
  await shows(page, 'camera-done', '(2)');
  const photoWidth = await page.locator('video').evaluate((video) => video.videoWidth);
  await tap(page, 'camera-done');
  await visible(page, 'strip-number').locator('img').waitFor();
  assert.equal(await visible(page, 'field-number').inputValue(), '');
  await tap(page, 'suggestions-take');
  await saveDocument(page);
  await shows(page, 'document-patent', truth.fields.number);

  await tap(page, 'document-patent', 'page-1');
  const flattened = await shownBytes(page);
  await tap(page, 'viewer-crop', 'viewer-wholePhoto', 'crop-save');
  assert.ok(!flattened.equals(await shownBytes(page, photoWidth)));
});

test('a blurred shot is warned of at the camera, and can be taken again', async (t) => {
  const { buffer } = await paperOf('patentFront', { blur: 7 });
  const { page } = await openPhoneOf(await openSite(t, { browserArgs: cameraShowing(t, buffer) }));
  await tap(
    page,
    'tab-Documents',
    'documents-addPapers',
    'intake-camera',
    'capture-shutter',
    'camera-retake',
  );
  await page.getByTestId('camera-shot').waitFor({ state: 'detached' });
});

test('a batch outlives a reload, keeps an unknown picture, and hands a passport to its scan', async (t) => {
  const { page } = await openPhoneOf(await openSite(t));
  const uploads = [];
  page.on('request', (request) => request.method() === 'PUT' && uploads.push(request.url()));
  const policy = await paperOf('insurance');
  await tap(page, 'tab-Documents', 'documents-addPapers');
  await chooseFiles(page, 'intake-gallery', [
    await fileOf(sheet(600, 800).jpeg()),
    named('passport.jpg', PASSPORT),
    policy,
  ]);
  await page.getByTestId('sheet-page').nth(2).waitFor();
  await page.reload();

  await untilRead(page);
  assert.deepEqual(uploads, []);
  await tap(page, 'intake-confirm');
  await page.getByTestId('item-unknown').waitFor({ state: 'detached' });
  await tap(page, 'item-scan', 'scan-edition-new', 'scan-confirm');
  await visible(page, 'intake-start').waitFor();
  await tap(page, 'header-back', 'tab-Documents');
  await shows(page, 'document-insurance', policy.truth.fields.number);
  await shows(page, 'documents-papers', 'Another paper');
});
