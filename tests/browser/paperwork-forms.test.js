import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DRAFTS, PAPERS } from '../../domain/forms/__tests__/worker.js';
import { openSite } from './support/index.js';
import { HOSTILE_NAME, openPaperwork } from './support/paperwork.js';

function assertA4(pdf, pageCount, texts) {
  assert.deepEqual([pdf.widthMm, pdf.heightMm, pdf.pageCount], [210, 297, pageCount]);
  for (const text of [...texts, 'Не является официальным бланком']) assert.ok(pdf.text.includes(text), text);
}

test('acceptance 8: missing employer data blocks the arrival notification, and is listed', async (t) => {
  const site = await openSite(t);
  const { page, shown, press, exportPdf } = await openPaperwork(site, { papers: { contract: null } });
  await press('tab-Path', 'step-registration', 'step-form');
  assert.match(await shown('gap-contract').innerText(), /name, Employer.s INN, Employer.s address, .*phone/);
  assert.match(await shown('row-contract.employerName').innerText(), /Not filled in/);
  assert.ok(await shown('export-pdf').isDisabled());
  await site.shot(page, 'form-blocked');

  await press('gap-contract');
  const typed = { ...PAPERS.contract, employerName: HOSTILE_NAME };
  for (const name of ['employerName', 'employerInn', 'employerAddress', 'employerPhone', 'trade']) {
    await shown(`field-${name}`).fill(typed[name]);
  }
  await press('document-save');
  await shown('row-contract.employerName').getByText(HOSTILE_NAME).waitFor();
  assert.equal(await shown('gaps').count(), 0);

  const pdf = await exportPdf('form-arrival');
  const values = ['ҶӮРАЕВ', 'JURAEV', '15.03.1990', 'Плиточник', HOSTILE_NAME, '7700000425'];
  assertA4(pdf, 1, ['Уведомление о прибытии', 'Подаёт принимающая сторона', '№ 856', ...values]);
  assert.equal(pdf.imageCount, 0);
});

test('case 20: answers typed in Hindi print in ASCII digits, fill the next form and reach another phone', async (t) => {
  const site = await openSite(t);
  const drafts = { shared: null };
  const { worker, shown, press, exportPdf } = await openPaperwork(site, { drafts, language: 'hi' });
  await press('tab-More', 'row-Forms', 'form-workPermit', 'gap-answers');
  await shown('field-homeAddress').fill(DRAFTS.shared.homeAddress);
  await shown('field-hiringPermitDate').fill('०६.०१.२०२७');
  await press('answers-done');
  assertA4(await exportPdf('form-workPermit'), 1, ['Подаёт работодатель', '№ 533', 'Дата выдачи 06.01.2027']);

  await press('header-back', 'form-patent', 'gap-answers');
  assert.equal(await shown('field-homeAddress').inputValue(), DRAFTS.shared.homeAddress);
  await shown('field-phone').fill('+७ ९०० ०००-००-०१');
  await press('answers-done');
  const texts = [
    'Подаёт сам иностранный гражданин',
    '№ 635',
    'Фото 30 × 40 мм',
    '+79000000001',
    'Даю согласие',
  ];
  assertA4(await exportPdf('form-patent'), 1, texts);

  const other = await site.openPage();
  await site.signIn(other, worker);
  await other.goto(`${site.url}/forms/arrival`);
  await other.getByTestId('row-phone').getByText('+79000000001').waitFor();
});

test('long values wrap and run on to a second page, with nothing cut off', async (t) => {
  const site = await openSite(t);
  const long = (word) => `${`${word} `.repeat(25)}конец-${word}`;
  const shared = { ...DRAFTS.shared, homeAddress: long('кишлак'), trade: 'Ж'.repeat(300) };
  const patent = { ...DRAFTS.patent, office: long('управление'), earlierNames: long('Ҷӯраев') };
  const { press, exportPdf } = await openPaperwork(site, { drafts: { shared, patent } });
  await press('tab-Path', 'step-patent', 'step-form');
  const pdf = await exportPdf('form-long');
  assertA4(pdf, 2, ['Подпись заявителя']);
  const unspaced = (text) => text.replaceAll(' ', '');
  for (const value of [shared.homeAddress, shared.trade, patent.office, patent.earlierNames]) {
    assert.ok(unspaced(pdf.text).includes(unspaced(value)), value);
  }
});
