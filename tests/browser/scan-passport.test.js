import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';
import { generateNonPassport, generatePage } from '../../modules/text-reader/test-pages/index.js';
import truth from './fixtures/passport-page.json' with { type: 'json' };
import { cameraShowing } from './support/camera.js';
import { openSite } from './support/index.js';

const TEST_PAGE = readFileSync(new URL('fixtures/passport-page.jpg', import.meta.url));
const profile = { status: 'patent', citizenship: 'UZB', region: '77' };
const now = '2027-01-06T12:00:00+03:00';

const textOf = (page, testId) => page.getByTestId(testId).innerText();
const hasAddOn = async () => (await (await caches.open('printed-zone')).keys()).length > 0;

async function openHome(site, options) {
  const page = await site.openPage({ now, ...options });
  await site.signIn(page, await site.newWorker({ profile }));
  return page;
}

/** On a first visit, with no reload in between: only the app's own caches can serve what follows. */
async function openHomeThenLoseNetwork(site) {
  const page = await openHome(site, { serviceWorkers: 'allow' });
  while (!(await page.evaluate(hasAddOn))) await page.waitForTimeout(200);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await site.stop();
  await page.context().setOffline(true);
  return page;
}

async function choose(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('capture-gallery').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function confirmTestPage(page) {
  await page.getByTestId('scan-print-read').waitFor();
  const shown = { number: 'AB9526865', surname: 'NAMUNAEV', givenNames: 'OTABEK', citizenship: 'Uzbekistan' };
  const dates = { birthDate: '01.03.1993', expiryDate: '20.12.2035', issueDate: '20.12.2025' };
  for (const [name, value] of Object.entries({ ...shown, ...dates })) {
    assert.equal(await textOf(page, `scan-value-${name}`), value);
    assert.ok(await page.getByTestId(`scan-strip-${name}`).isVisible(), name);
  }
  assert.equal(await textOf(page, 'scan-state-number'), 'Read clearly');
  assert.equal(await textOf(page, 'scan-state-issueDate'), 'Compare');
  await page.getByTestId('scan-confirm').click();
  await page.getByTestId('scan-review').waitFor({ state: 'detached' });
}

async function assertPassportComplete(page) {
  await page.getByTestId('tab-Documents').click();
  assert.match(await textOf(page, 'document-passport'), /Complete/);
  assert.equal(await textOf(page, 'documents-ring'), '16%');
}

test('acceptance 2: the camera fills the passport with the network off, and confirming raises readiness', async (t) => {
  const site = await openSite(t, { browserArgs: cameraShowing(t, TEST_PAGE) });
  const page = await openHomeThenLoseNetwork(site);
  const cameraTrack = async () => {
    await page.getByTestId('capture-shutter').click({ trial: true });
    return page.evaluateHandle(() => document.querySelector('video').srcObject.getVideoTracks()[0]);
  };

  await page.getByTestId('quick-scan').click();
  const track = await cameraTrack();
  await page.getByTestId('capture-shutter').click();
  await page.getByTestId('scan-page').waitFor();
  assert.equal(await track.evaluate(({ readyState }) => readyState), 'ended');
  await page.getByTestId('header-back').click();
  assert.match(await textOf(page, 'home-readiness'), /\b0%/, 'cancelling saves nothing');

  await page.getByTestId('quick-scan').click();
  await page.getByTestId('capture-shutter').click();
  await confirmTestPage(page);
  await assertPassportComplete(page);
  await page.getByTestId('document-passport').click();
  await page.getByTestId('page-1').waitFor();
  assert.equal(await page.getByTestId('page-2').count(), 0);
});

test('acceptance 2: a sideways gallery photo does the same from the editor, with no camera and no network', async (t) => {
  const site = await openSite(t);
  const page = await openHomeThenLoseNetwork(site);
  await page.reload();
  await page.getByTestId('tab-Documents').click();
  await page.getByTestId('document-passport').click();
  await page.getByTestId('field-number').fill('ZZ1');
  await page.getByTestId('document-scan').click();
  await page.getByTestId('capture-denied').waitFor();

  await choose(page, await sharp(TEST_PAGE).rotate(90).jpeg({ quality: 90 }).toBuffer());
  await confirmTestPage(page);
  assert.equal(await page.getByTestId('field-number').inputValue(), truth.fields.documentNumber);
  await page.getByTestId('page-1').waitFor();
  await page.getByTestId('header-back').click();
  await assertPassportComplete(page);
});

test('poor photos get their hints, and in the demo the sample is a button beside the real reader', async (t) => {
  const site = await openSite(t, { demo: true });
  const page = await openHome(site);
  await page.getByTestId('quick-scan').click();
  const assertAccessible = async (testId) => {
    const { violations } = await new AxeBuilder({ page }).include(`[data-testid="${testId}"]`).analyze();
    assert.deepEqual(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      [],
    );
  };

  await choose(page, Buffer.from('not a picture'));
  await page.getByTestId('scan-problem-unreadableImage').waitFor();
  await choose(page, (await generateNonPassport({ seed: 20_005, quality: 'flat' })).jpeg);
  await page.getByTestId('scan-problem-noZone').waitFor();
  await choose(page, await sharp(TEST_PAGE).blur(12).toBuffer());
  await page.getByTestId('scan-problem-blurred').waitFor();
  await assertAccessible('scan-camera');

  await page.getByTestId('scan-sample').click();
  await confirmTestPage(page);

  const holder = { issueDate: '2016-05-20', expiryDate: '2026-05-19' };
  const other = await generatePage({ seed: 20_002, country: 'TJK', quality: 'flat', holder });
  await page.getByTestId('quick-scan').click();
  await choose(page, other.jpeg);
  assert.match(
    await textOf(page, 'scan-difference-number'),
    new RegExp(`AB9526865[^]*${other.truth.fields.documentNumber}`),
  );
  assert.match(await textOf(page, 'scan-caution-expired'), /19 May 2026/);
  assert.match(await textOf(page, 'scan-caution-otherCitizenship'), /Tajikistan.*Uzbekistan/);
  await page.getByTestId('scan-page').waitFor();
  await assertAccessible('scan-review');
});
