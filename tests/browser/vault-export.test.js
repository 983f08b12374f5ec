import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { printedPdf } from './support/pdf.js';
import {
  addPhotos,
  bytesOfPage,
  goBack,
  openPassport,
  openSettings,
  openVault,
  photos,
  reaches,
} from './support/vault.js';

const NAMES = 'Ҷӯраев Өмүрбек Gʻulom';
const records = [
  sampleRecord('passport', { birthPlace: NAMES }),
  sampleRecord('insurance'),
  sampleRecord('visa'),
];

async function exportZip(page) {
  await openSettings(page);
  await page.getByTestId('settings-export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('export-start').click(),
  ]);
  await page.getByTestId('export-done').waitFor();
  await goBack(page);
  return readFileSync(await download.path());
}

async function choose(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('import-choose').click(),
  ]);
  await chooser.setFiles({ name: 'export.zip', mimeType: 'application/zip', buffer });
}

/** All that is in an export, but for whose it is. */
function vaultIn(zip) {
  const { 'data.json': data, ...images } = unzipSync(zip);
  const { Document, Page } = JSON.parse(strFromU8(data), (key, value) =>
    key === 'userId' ? undefined : value,
  ).entities;
  const byId = (list) => Object.fromEntries(list.map((entry) => [entry.id, entry]));
  return { images, documents: byId(Document), pages: byId(Page) };
}

test('a PDF and an export are made offline; export, wipe and import gives an equal vault', async (t) => {
  const { site, worker, openPhone } = await openVault(t, { records });
  const page = await openPhone();
  await openPassport(page);
  await page.route('**/api/**', (route) => route.abort());
  await addPhotos(page, await photos(500, 1200));
  await reaches(page, 2, 'savedOnPhone');
  const original = await bytesOfPage(page, 1, 500);

  await page.getByTestId('document-pdf').click();
  await page.getByTestId('pdf-insurance-1').click();
  const pdf = await printedPdf(page, 'documents', () => page.getByTestId('pdf-make').click());
  assert.equal(pdf.imageCount, 2);
  for (const text of ['FA0012345', NAMES, 'Медицинский полис', 'не заменяют оригиналы'])
    assert.ok(pdf.text.includes(text), text);
  assert.doesNotMatch(pdf.text, /Виза/);
  await goBack(page);
  await goBack(page);

  const zip = await exportZip(page);
  assert.deepEqual(Buffer.from(Object.values(vaultIn(zip).images)[0]), original);

  await page.unroute('**/api/**');
  await page.getByTestId('settings-delete').click();
  await page.getByTestId('deletion-password').fill(worker.password);
  await page.getByTestId('deletion-submit').click();
  const newAccount = await site.newWorker({ profile: { status: 'visa', citizenship: 'IND', region: '77' } });
  await site.signIn(page, newAccount);

  await openSettings(page);
  await page.getByTestId('settings-import').click();
  await choose(page, zip.subarray(0, -200));
  await page.getByTestId('import-failure').filter({ hasText: 'cut short' }).waitFor();
  await choose(page, zip);
  await page.getByTestId('import-foreign').filter({ hasText: worker.login }).waitFor();
  await page.getByTestId('import-run').click();
  await page.getByTestId('import-open').click();
  await page.getByTestId('document-passport').click();
  await reaches(page, 1, 'synced');
  await reaches(page, 2, 'synced');

  // What was imported has reached the server, so another phone exports the same vault.
  const otherPhone = await site.openPage();
  await site.signIn(otherPhone, newAccount);
  await openPassport(otherPhone);
  await reaches(otherPhone, 1, 'synced');
  await reaches(otherPhone, 2, 'synced');
  await goBack(otherPhone);
  assert.deepEqual(vaultIn(await exportZip(otherPhone)), vaultIn(zip));
  await otherPhone.getByTestId('settings-import').click();
  await choose(otherPhone, zip);
  await otherPhone.getByText('This file adds nothing new').waitFor();
});
