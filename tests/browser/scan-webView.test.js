import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';
import { createPaperReader } from '../../app/services/recognition/paperReader.js';
import { createRecognizer } from '../../app/services/recognition/recognizer.js';
import { parseMrz } from '../../domain/passport/index.js';
import { withPrintedZone } from '../../domain/passport/printed/index.js';
import { addOnArchive, webViewHtml } from '../../modules/text-reader/host/bundle.cjs';
import { callWebView, scriptFor } from '../../modules/text-reader/host/webViewBridge.js';
import { generatePaper } from '../../modules/text-reader/test-pages/papers/index.js';
import { LOCKED_PDF, pdfOfPictures } from '../scan/pdfs.js';
import truth from './fixtures/passport-page.json' with { type: 'json' };
import { launchChromium } from './support/chromium.js';
import { pileOf } from './support/intake.js';

const TEST_PAGE = readFileSync(new URL('fixtures/passport-page.jpg', import.meta.url));
const today = '2027-01-06';

function imitateOldWebView() {
  window.ReactNativeWebView = { postMessage: (text) => window.toApp(text) };
  delete window.OffscreenCanvas;
  delete window.structuredClone;
  delete Object.hasOwn;
  for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
    for (const name of ['at', 'findLast', 'findLastIndex', 'toSorted', 'toReversed', 'with', 'replaceAll']) {
      delete prototype[name];
    }
  }
}

const base64Of = (bytes) => Buffer.from(bytes).toString('base64');
const photoOf = (bytes) => ({ uri: `data:image/jpeg;base64,${base64Of(bytes)}` });
const pictureIn = ({ uri }) => sharp(Buffer.from(uri.split(',')[1], 'base64')).metadata();

/** The phone's host, with an offline Chromium page as its web view. `create` makes the reader on it. */
async function openInWebView(t, create) {
  const browser = await launchChromium();
  const page = await browser.newPage({ offline: true });
  const requests = [];
  page.on('request', (request) => request.url().startsWith('data:') || requests.push(request.url()));
  let deliver;
  await page.exposeFunction('toApp', (text) => deliver(JSON.parse(text)));
  await page.evaluate(imitateOldWebView);
  assert.equal(await page.evaluate('origin'), 'null');

  const call = (link, method, { file, ...rest } = {}, limitMs) =>
    callWebView(link, method, { ...rest, file: file && base64Of(file) }, limitMs);
  const reader = create({
    start({ receive, onLost }) {
      deliver = receive;
      page.on('pageerror', onLost).setContent(webViewHtml());
      return { send: (message) => page.evaluate(scriptFor(message)).catch(onLost), stop() {} };
    },
    prepare: async ({ uri }) => uri.split(',')[1],
    call,
    rehearse: (link, step) => link.call('rehearse', { step }),
    loadAddOn: (link, name) => call(link, 'loadAddOn', { name, file: addOnArchive(name) }),
  });
  t.after(() => {
    reader.close();
    return browser.close();
  });
  reader.warmUp();
  return { reader, requests };
}

test('the HTML that phones load reads a passport, and asks for no address', async (t) => {
  const { reader, requests } = await openInWebView(t, createRecognizer);
  await assert.rejects(reader.read(photoOf('not a picture')), /unreadableImage/);
  const zone = await reader.read(photoOf(TEST_PAGE));
  assert.deepEqual([zone.lines, zone.problem], [truth.mrz, null]);
  assert.equal(zone.confidences[1].length, 44);

  const { uri, width, height, cells } = await zone.straightenPage();
  const picture = await pictureIn({ uri });
  assert.deepEqual([picture.format, picture.width, picture.height], ['jpeg', width, height]);
  assert.ok(Math.abs(cells[1][43].y - cells[1][0].y) < height / 100, 'the zone is level');

  const { fields } = withPrintedZone(parseMrz(zone.lines, { today }), await zone.readPrinted(), { today });
  assert.equal(fields.issueDate.value, truth.fields.issueDate);
  assert.deepEqual(requests, []);
});

test('the HTML that phones load reads photos, screenshots and PDFs, and asks for no address', async (t) => {
  const { reader, requests } = await openInWebView(t, createPaperReader);
  async function read({ mimeType, buffer }) {
    if (mimeType === 'application/pdf') return (await reader.openPdf(buffer)).readPage(0, { today });
    const { page, corners } = await reader.flatten(photoOf(buffer));
    return { page, corners, reading: await reader.read(page ?? photoOf(buffer), { today }) };
  }
  const files = await pileOf({ seed: 10_000, blur: 0.7 });

  await t.test("a worker's pile gives its kinds, numbers, days and sums", async () => {
    for (const file of files) {
      const { page, reading } = await read(file);
      assert.deepEqual([reading.type, reading.side], [file.truth.type, file.truth.side]);
      assert.equal(page === null, file.mimeType === 'image/png', 'only a screenshot is left as it is');
      for (const name of Object.keys(file.truth.fields).filter((each) =>
        /^(series|number|paidOn|amountMinor)$|Date$/.test(each),
      )) {
        assert.equal(reading.fields[name]?.value, file.truth.fields[name], `${name} of ${file.name}`);
      }
    }
  });

  await t.test('corners given in another order turn the page', async () => {
    const photo = photoOf(files[0].buffer);
    const { page, corners } = await reader.flatten(photo);
    const turned = await reader.flatten(photo, { corners: [corners[3], ...corners.slice(0, 3)] });
    const { width, height } = await pictureIn(turned.page);
    assert.deepEqual([width, height], [page.height, page.width]);
  });

  await t.test("a scanned PDF's pages are read as photos, a slip by its QR code", async () => {
    const slip = await generatePaper({ seed: 10_001, layout: 'paymentSlip' });
    const pdf = await reader.openPdf(await pdfOfPictures([files[1].buffer, slip.buffer]));
    await assert.rejects(reader.openPdf(LOCKED_PDF), { code: 'pdfLocked' });
    await assert.rejects(reader.openPdf(Buffer.from('%PDF-1.4 and no more')), { code: 'pdfDamaged' });
    const { reading } = await pdf.readPage(1, { today });
    assert.deepEqual(
      [pdf.pageCount, reading.type, reading.code.oktmo],
      [2, 'paymentSlip', slip.truth.fields.oktmo],
    );
  });
  assert.deepEqual(requests, []);
});
