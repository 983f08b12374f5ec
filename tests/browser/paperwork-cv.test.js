import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSite } from './support/index.js';
import { HOSTILE_NAME, openPaperwork } from './support/paperwork.js';

const NAME = 'Ҷӯраев Өмүрбек Gʻulom किरण';

test('the first PDF of a fresh install, offline, shows a name in four scripts whole', async (t) => {
  const site = await openSite(t);
  const { page, shown, press, exportPdf } = await openPaperwork(site, { serviceWorkers: 'allow' });
  await press('tab-More', 'row-Cv');
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.context().setOffline(true);
  await page.reload();

  assert.equal(await shown('field-name').inputValue(), 'ҶӮРАЕВ ФАРИД');
  await shown('field-name').fill(NAME);
  await shown('field-languages').fill('русский, таджикский');
  await press('job-add');
  await shown('job-2-trade').fill('Сварщик');
  await shown('job-2-employer').fill(HOSTILE_NAME);
  await shown('job-2-period').fill('2021 – 2024');
  await press('cv-next');
  await shown('cv-paper').getByText(`${HOSTILE_NAME}, 2021 – 2024`).waitFor();
  await site.shot(page, 'cv-preview');

  const pdf = await exportPdf('cv');
  assert.deepEqual([pdf.widthMm, pdf.heightMm, pdf.pageCount, pdf.imageCount], [210, 297, 1, 0]);
  assert.deepEqual(pdf.fontStates, ['loaded', 'loaded']);
  // Any letter that the app's font lacked would bring a second font into the file.
  assert.deepEqual([...new Set(pdf.fonts)].sort(), ['NotoSans-Bold', 'NotoSans-Regular']);
  const texts = [NAME, 'Гражданство Таджикистан', 'Опыт работы Плиточник', HOSTILE_NAME, 'Языки русский'];
  for (const text of texts) assert.ok(pdf.text.includes(text), text);

  await press('cv-russian');
  assert.match((await exportPdf('cv-english')).text, /Citizenship Tajikistan .* Work experience/);

  await page.reload();
  await shown('cv-paper').getByText(NAME).waitFor();
});
