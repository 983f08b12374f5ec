import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DRAFTS, PAPERS, renewal, TODAY } from '../../domain/forms/__tests__/worker.js';
import { openSite } from './support/index.js';
import { HOSTILE_NAME, openPaperwork } from './support/paperwork.js';

// Letters in boxes come out of a PDF with spaces between them.
const unspaced = (text) => text.replaceAll(' ', '');

function assertA4(pdf, pageCount, texts) {
  assert.deepEqual([pdf.widthMm, pdf.heightMm, pdf.pageCount], [210, 297, pageCount]);
  for (const text of texts) assert.ok(unspaced(pdf.text).includes(unspaced(text)), text);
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
  assertA4(pdf, 4, ['Профессия ПЛИТОЧНИК', HOSTILE_NAME.toUpperCase(), 'ИНН 7700000425']);
  assert.equal(pdf.imageCount, 0);
});

test('answers typed in Hindi print in ASCII digits, fill the next form and reach another phone', async (t) => {
  const site = await openSite(t);
  const drafts = { shared: { birthCountry: 'TJK' } };
  const { worker, shown, press, exportPdf } = await openPaperwork(site, { drafts, language: 'hi' });
  await press('tab-More', 'row-Forms', 'form-workPermit', 'gap-answers');
  await shown('field-homeAddress').fill(DRAFTS.shared.homeAddress);
  await shown('field-hiringPermitDate').fill('०६.०१.२०२७');
  await press('answers-done');
  assertA4(await exportPdf('form-workPermit'), 1, [
    'Не является официальным бланком',
    'Дата выдачи 06.01.2027',
  ]);

  await press('header-back', 'form-patent', 'gap-answers');
  assert.equal(await shown('field-homeAddress').inputValue(), DRAFTS.shared.homeAddress);
  await shown('field-phone').fill('+७ ९०० ०००-००-०१');
  await press('answers-done');
  assertA4(await exportPdf('form-patent-hindi'), 3, ['Контактный телефон: +79000000001']);

  const other = await site.openPage();
  await site.signIn(other, worker);
  await other.goto(`${site.url}/forms/arrival`);
  await other.getByTestId('row-phone').getByText('+79000000001').waitFor();
});

test('a worker answers what the blanks add, and prints both forms on them', async (t) => {
  const site = await openSite(t);
  const drafts = { shared: null, arrival: null, patent: null };
  const { page, shown, press, exportPdf } = await openPaperwork(site, { drafts });
  async function type(answers) {
    for (const [name, text] of Object.entries(answers)) await shown(`field-${name}`).fill(text);
  }

  await press('tab-More', 'row-Forms', 'form-arrival', 'gap-answers', 'field-birthCountry');
  await page.getByText('Tajikistan', { exact: true }).locator('visible=true').click();
  await press('field-placeKind-home', 'field-hostKind-someoneElse');
  // The employer's kind does not stay ticked for another host.
  await shown('field-hostType-organisation')
    .and(page.getByRole('radio', { checked: false }))
    .waitFor();
  await press('field-hostType-individual');
  await type({
    phone: '8 900 000-00-01',
    hostName: 'Иванова Анна Андреевна',
    hostAddress: 'Московская обл. Химки ул. Мира 5 кв. 12',
    hostPassport: '4510 123456',
  });
  await press('answers-done');
  assert.match(await shown('by-hand').innerText(), /Issue date of the signer.s passport/);
  const arrival = await exportPdf('form-arrival-landlord');
  assertA4(arrival, 4, [
    'УВЕДОМЛЕНИЕ О ПРИБЫТИИ',
    'Фамилия ҶӮРАЕВ Фамилия (латинскими буквами) JURAEV',
    'число 15 месяц 03 год 1990 Пол: мужской X женский Место рождения: ТАДЖИКИСТАН',
    'работа X частная',
    '+7 9000000001',
    'физическое лицо X Фамилия ИВАНОВА Имя АННА',
    'серия 4510 № 123456',
    'КВ. 12',
    'Линия отрыва Настоящим подтверждается, что Фамилия ҶӮРАЕВ',
  ]);
  assert.deepEqual([...new Set(arrival.fonts)].sort(), ['NotoSans-Regular', 'Tinos-Bold', 'Tinos-Regular']);

  await press('header-back', 'form-patent', 'gap-answers');
  await type({ office: DRAFTS.patent.office, homeAddress: DRAFTS.shared.homeAddress });
  await press(
    'field-filedThrough-centre',
    'field-purposeChanged-no',
    'field-employerKind-company',
    'answers-done',
  );
  assertA4(await exportPdf('form-patent'), 3, [
    'ГУ МВД РОССИИ ПО Г. МОСКВЕ',
    'Место рождения: ТАДЖИКИСТАН, ХУДЖАНД',
    'миграционной карты: 4627 0012345',
    'да X нет',
    'X юридического лица',
    'лично X через уполномоченную',
  ]);
});

test('a value too long for its boxes is named, and is left out only if the worker says so', async (t) => {
  const site = await openSite(t);
  const contract = { ...PAPERS.contract, trade: 'Монтажник стальных и железобетонных конструкций' };
  const { page, shown, press, exportPdf } = await openPaperwork(site, { papers: { contract } });
  await press('tab-More', 'row-Forms', 'form-arrival');
  assert.match(await shown('too-long-trade').innerText(), /Characters: 47. Room for: 27/);
  assert.ok(await shown('export-pdf').isDisabled());
  await site.shot(page, 'form-too-long');
  await press('too-long-leave');
  assertA4(await exportPdf('form-too-long'), 4, ['Профессия Дата въезда']);
});

test('an address typed before a move stops being ready when the new registration arrives', async (t) => {
  const site = await openSite(t);
  const { worker, page, shown, press } = await openPaperwork(site);
  await press('tab-More', 'row-Forms', 'form-arrival', 'row-stayAddress');
  await shown('field-stayAddress').fill(`${PAPERS.registration.address}, кв. 8`);
  await press('answers-done', 'header-back');
  await shown('form-arrival').getByText('Ready to print').waitFor();

  const address = 'Московская обл., Химки, ул. Мира, д. 5';
  await site.seed(worker, [renewal('registration', { address, issueDate: TODAY })]);
  await page.reload();
  await shown('form-arrival').getByText('Check before printing').click();
  await shown('contradicted-stayAddress').getByText(address).waitFor();
  assert.ok(await shown('export-pdf').isDisabled());
  await site.shot(page, 'form-contradicted');

  await press('contradicted-stayAddress-clear', 'outdated-keep');
  await shown('row-stayAddress').getByText(address).waitFor();
  await shown('row-previousAddress').getByText(PAPERS.registration.address).waitFor();
  await press('header-back');
  await shown('form-arrival').getByText('Ready to print').waitFor();
});
