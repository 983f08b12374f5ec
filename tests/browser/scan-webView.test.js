import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';
import { parseMrz } from '../../domain/passport/index.js';
import { withPrintedZone } from '../../domain/passport/printed/index.js';
import { addOnArchive, webViewHtml } from '../../modules/text-reader/host/bundle.cjs';
import { openLink } from '../../modules/text-reader/host/protocol.js';
import { callWithFile, scriptFor } from '../../modules/text-reader/host/webViewBridge.js';
import truth from './fixtures/passport-page.json' with { type: 'json' };
import { launchChromium } from './support/chromium.js';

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

test('the HTML that phones load reads a passport through its message protocol, and asks for no address', async (t) => {
  const browser = await launchChromium();
  t.after(() => browser.close());
  const page = await browser.newPage({ offline: true });
  const requests = [];
  page.on('request', (request) => request.url().startsWith('data:') || requests.push(request.url()));

  let deliver;
  await page.exposeFunction('toApp', (text) => deliver(JSON.parse(text)));
  await page.evaluate(imitateOldWebView);
  const link = openLink(({ receive, onLost }) => {
    deliver = receive;
    page.on('pageerror', onLost);
    return { send: (message) => page.evaluate(scriptFor(message)).catch(onLost), stop() {} };
  }, 60_000);
  await page.setContent(webViewHtml());
  assert.equal(await page.evaluate('origin'), 'null');

  await link.call('rehearse');
  await assert.rejects(callWithFile(link, 'readZone', btoa('not a picture')), /Not a picture/);
  const zone = await callWithFile(link, 'readZone', TEST_PAGE.toString('base64'));
  assert.deepEqual([zone.lines, zone.problem], [truth.mrz, null]);
  assert.equal(zone.confidences[1].length, 44);

  const { uri, width, height, cells } = await link.call('straightenPage');
  const picture = await sharp(Buffer.from(uri.split(',')[1], 'base64')).metadata();
  assert.deepEqual([picture.format, picture.width, picture.height], ['jpeg', width, height]);
  assert.ok(Math.abs(cells[1][43].y - cells[1][0].y) < height / 100, 'the zone is level');

  await callWithFile(link, 'loadAddOn', Buffer.from(addOnArchive()).toString('base64'));
  const { fields } = withPrintedZone(parseMrz(zone.lines, { today }), await link.call('readPrinted'), {
    today,
  });
  assert.equal(fields.issueDate.value, truth.fields.issueDate);
  assert.deepEqual(requests, []);
});
