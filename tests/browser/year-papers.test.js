import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { saveDocument, shows, tap, visible } from './support/documents.js';
import { faultsOn } from './support/faults.js';
import { openSite } from './support/index.js';
import { addPhotos } from './support/vault.js';

const buffer = readFileSync(new URL('./fixtures/passport-page.jpg', import.meta.url));
const noonOf = (day) => `${day}T12:00:00+03:00`;

/** A worker with an empty vault, on 7 January 2027. */
async function beginYear(t, language, profile) {
  const site = await openSite(t);
  const page = await site.openPage({ language, now: noonOf('2027-01-07') });
  await site.signIn(page, await site.newWorker({ profile: { region: '77', ...profile } }));
  await tap(page, 'tab-Documents');
  let scenes = 10;
  return {
    page,
    async sees(testId, text) {
      await shows(page, testId, text);
      await visible(page, testId).scrollIntoViewIfNeeded();
      assert.deepEqual(await faultsOn(page, language), []);
      await site.shot(page, `year-papers-${language}-${scenes++}`);
    },
    async turnTo(day) {
      await page.clock.setSystemTime(noonOf(day));
      await page.goto(`${site.url}/documents`);
    },
    async photograph() {
      await addPhotos(page, [{ name: 'page.jpg', mimeType: 'image/jpeg', buffer }]);
      await visible(page, 'page-1').waitFor();
    },
    async enter(taps, values) {
      await tap(page, ...taps.split(' '));
      await saveDocument(page, values);
    },
  };
}

test('in Tajik: a patent holder replaces a passport, and then the patent', async (t) => {
  const profile = { status: 'patent', citizenship: 'TJK', entryDate: '2026-10-10', holdsPermit: true };
  const { page, sees, turnTo, photograph, enter } = await beginYear(t, 'tg', profile);
  await sees('documents-ring', '0%');
  await tap(page, 'document-passport');
  await photograph();
  const holder = { surname: 'namunov', givenNames: 'farid', birthDate: '4.3.1988' };
  await enter('field-sex-M', { ...holder, number: '№ 400 000 123', expiryDate: '20/05/2027' });
  await tap(page, 'document-patent');
  await visible(page, 'field-issueDate').fill('05.11.2027');
  await tap(page, 'document-save');
  await sees('document-refusal', 'Санаи додан');
  await saveDocument(page, { number: '77 № 2600123456', issueDate: '05.11.2026', monthsPaid: '6' });
  await enter('document-migrationCard field-purpose-work', { series: '4626 0123456' });
  await enter('document-registration', { address: 'Москва, ул. Примерная, 1', expiryDate: '4.2.2027' });
  await enter('document-insurance', { insurer: 'Пример', number: 'дмс-1', expiryDate: '4.11.2027' });
  await enter('document-contract', {
    employerName: 'ООО «Пример»',
    trade: 'Маляр',
    startDate: '«9» ноября 2026 г.',
  });
  await sees('documents-ring', '100%');
  await sees('document-patent', /77\s2600123456.*4 майи 2027/);
  await tap(page, 'check-passportEndsSoon');
  await sees('finding-passportEndsSoon', '20 майи 2027');

  await turnTo('2027-02-05');
  await sees('documents-readiness', /83%.*Бақайдгирӣ/);
  await enter('documents-readiness document-renew', { expiryDate: '4.11.2027' });
  await shows(page, 'documents-ring', '100%');

  await turnTo('2027-04-13');
  await tap(page, 'document-passport', 'document-renew');
  await sees('document-edition', 'Ҳуҷҷати навро ворид кунед');
  await photograph();
  await saveDocument(page, { number: '400000999', expiryDate: '11.04.2037' });
  await tap(page, 'check-passportIssueNeeded');
  await sees('finding-passportIssueNeeded', 'ба патент');
  await enter('finding-passportIssueNeeded-field', { issueDate: '12.04.2027' });
  await tap(page, 'tab-Home');
  await sees('deadline-step-patentAmendment', '21 апрели 2027');
  await tap(page, 'home-show');
  await sees('shown-passport', /NAMUNOV.*400000999/);
  await tap(page, 'header-back', 'tab-Documents', 'document-passport', 'document-earlier');
  await sees('earlier-passport-1', /400000123.*Иваз шуд/);

  await turnTo('2027-05-05');
  await tap(page, 'document-patent');
  await sees('document-edition', /Муҳлаташ гузашт.*4 майи 2027.*Пардохти патент/);
  await saveDocument(page, { monthsPaid: '12' });

  await turnTo('2027-11-06');
  await enter('document-patent document-renew', {
    series: '77',
    number: '2700000001',
    issueDate: '05.11.2027',
    monthsPaid: '3',
  });
  await turnTo('2028-01-07');
  await sees('document-patent', /2700000001.*4 феврали 2028/);
  await sees('documents-ring', '66%');
});

test('in Kyrgyz: a courier works on an ID card, and enters Russia again', async (t) => {
  const profile = { status: 'eaeu', citizenship: 'KGZ', entryDate: '2027-01-03' };
  const { page, sees, turnTo, photograph, enter } = await beginYear(t, 'ky', profile);
  await sees('document-passport', 'Паспорт же ID-карта');
  await tap(page, 'document-passport');
  await sees('document-edition', 'Паспорт');
  await photograph();
  const holder = { surname: 'ulguev', givenNames: 'aibek', birthDate: '04071999' };
  await enter('field-kind-idCard field-sex-M', { ...holder, number: 'id 0000456', expiryDate: '3.3.2028' });
  await enter('document-migrationCard field-purpose-private', { series: '4627', number: '0000001' });
  await tap(page, 'check-purposeNotWork');
  await sees('finding-purposeNotWork', 'МВД');
  await enter('finding-purposeNotWork-field field-purpose-work');
  await enter('document-contract field-kind-civil field-term', {
    employerName: 'ООО «Доставка»',
    trade: 'Курьер',
    startDate: '7.1.2027',
  });
  await enter('documents-add add-inn', { number: '5001 0073 2259' });
  await enter('documents-add add-receipt', { title: 'Дарыкана', issueDate: '6.1.2027' });
  await sees('documents-papers', /500100732259.*Дарыкана/);
  await shows(page, 'documents-ring', '60%');
  await tap(page, 'documents-show');
  await sees('shown-passport', /^ID-карта.*ID0000456/);
  await tap(page, 'show-contract');
  await sees('shown-contract', /^Гражданско-правовой договор.*Бессрочно/);
  assert.equal(await page.getByTestId('show-receipts').count(), 0);

  await turnTo('2027-08-20');
  await tap(page, 'document-migrationCard', 'document-renew');
  assert.equal(await visible(page, 'field-entryDate').inputValue(), '');
  await enter('field-purpose-work', { series: '4627', number: '0000002', entryDate: '19.08.2027' });
  await tap(page, 'check-otherEntryDate');
  await sees('finding-otherEntryDate', /19.август/);
  await tap(page, 'finding-otherEntryDate-profile');
  assert.equal(await visible(page, 'profile-entryDate').inputValue(), '03.01.2027');

  await turnTo('2028-01-07');
  await sees('check-passportEndsSoon', /^ID-картаАлты айдан аз калды$/);
});
