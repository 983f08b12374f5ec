import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { formatDay } from '../../app/i18n/formats.js';
import { saveDocument, shows, tap, visible } from './support/documents.js';
import { faultsOn } from './support/faults.js';
import { openSite } from './support/index.js';

const noon = (day) => `${day}T12:00:00+03:00`;

function textsIn(language) {
  function text(key, parts = {}) {
    const [file, ...path] = key.split('.');
    const texts = JSON.parse(
      readFileSync(new URL(`../../languages/${language}/screens/${file}.json`, import.meta.url)),
    );
    return path.reduce((part, name) => part[name], texts).replace(/{{(\w+)}}/g, (_, name) => parts[name]);
  }
  return { text, day: (day) => formatDay(day, text) };
}

/** A worker who entered on 11 January 2027, and begins with the app three days later. */
async function beginYear(t, language, profile) {
  const site = await openSite(t);
  const now = noon('2027-01-14');
  const page = await site.openPage({ language, now });
  const about = { region: '77', entryDate: '2027-01-11', disclaimerAcceptedAt: now, ...profile };
  await site.signIn(page, await site.newWorker({ profile: about }));
  const { text, day } = textsIn(language);
  let scenes = 10;

  async function sees(testId, words) {
    await shows(page, testId, words);
    assert.deepEqual(await faultsOn(page, language), []);
    await site.shot(page, `year-${language}-${scenes++}`);
  }

  /** The stay, the next thing and its button, all with no scrolling. */
  async function homeSays(stay, next) {
    await shows(page, 'home-stay', stay);
    await sees('next-step', next);
    const { y, height } = await visible(page, 'next-step-open').boundingBox();
    assert.ok(
      y + height < (await visible(page, 'tab-Home').boundingBox()).y,
      'the button needs no scrolling',
    );
  }

  return {
    ...{ page, text, day, sees, homeSays },
    async turnTo(today) {
      await page.clock.setSystemTime(noon(today));
      await page.goto(site.url);
    },
    async doNext(kind, dueDate, button = 'step-done') {
      await shows(page, 'next-step', new RegExp(`${text(`path.subjects.step.${kind}`)}.*${day(dueDate)}`));
      await tap(page, 'next-step-open', button);
      await visible(page, 'step-undo').waitFor();
      await tap(page, 'header-back');
    },
    async enter(type, values) {
      await page.goto(`${site.url}/documents/${type}?renew=true`);
      await saveDocument(page, values);
    },
    async report(change, follows) {
      await tap(page, 'home-changes', `change-${change}`);
      await sees('change-follows', follows);
      await tap(page, 'change-save');
      await visible(page, 'home-stay').waitFor();
    },
  };
}

test('in Tajik: a builder waits for the patent, goes home, pays from there, and has it re-issued', async (t) => {
  const year = await beginYear(t, 'tg', { status: 'patent', citizenship: 'TJK' });
  const { page, text, day, sees, homeSays, turnTo, doNext, enter, report } = year;
  const patent = (issueDate, monthsPaid) => ({ series: '77', number: '2700000001', issueDate, monthsPaid });
  async function recordPayment(months, paidOn) {
    await tap(page, 'quick-pay', 'payment-elsewhere');
    if (paidOn) await visible(page, 'elsewhere-paidOn').fill(paidOn);
    await tap(page, ...Array(months - 1).fill('months-more'), 'elsewhere-typed-false', 'elsewhere-save');
  }

  await homeSays(day('2027-04-10'), day('2027-01-20'));
  await doNext('registration', '2027-01-20');
  for (const kind of ['medical', 'fingerprinting', 'exam']) await doNext(kind, '2027-02-09');
  await doNext('patent', '2027-02-09', 'step-applied');

  await turnTo('2027-02-12');
  await homeSays(day('2027-04-10'), text('home.stay.waiting.text'));
  await tap(page, 'next-step-open');
  await sees('step-summary', text('path.states.waiting'));
  await tap(page, 'step-received');
  await saveDocument(page, patent('10.02.2027', '5'));
  await tap(page, 'header-back');
  await doNext('employmentNotice', '2027-04-09');
  await enter('registration', { address: 'Москва', issueDate: '12.02.2027', expiryDate: '09.02.2028' });

  await turnTo('2027-07-01');
  await report('leaving', text('changes.follows.keepPaying'));
  await homeSays(text('stay.abroad.title', { day: day('2027-07-01') }), day('2027-07-05'));
  await recordPayment(2);
  await shows(page, 'payment-paid-through', day('2027-09-09'));

  await turnTo('2027-08-15');
  await report('back', day('2027-08-24'));
  await homeSays(day('2027-09-09'), day('2027-08-24'));
  await doNext('registration', '2027-08-24');

  await turnTo('2027-10-05');
  await recordPayment(1);
  await shows(page, 'payment-late', day('2027-10-05'));
  await tap(page, 'header-back');
  await homeSays(text('stay.inDoubt'), day('2027-09-09'));
  await recordPayment(4, '05.09.2027');
  await visible(page, 'payment-full').waitFor();

  await turnTo('2028-01-20');
  await doNext('patentReissue', '2028-01-26', 'step-applied');
  await tap(page, 'deadline-step-repeatMedical', 'step-done');
  await sees('step-last-exam', day('2028-01-20'));
  await turnTo('2028-02-10');
  await tap(page, 'next-step-open', 'step-add-new');
  await saveDocument(page, patent('10.02.2028', '1'));
  await tap(page, 'header-back');
  await homeSays(day('2028-03-09'), day('2028-03-05'));
});

test('in Hindi: a welder gets a permit, loses a card, goes home, and has the visa extended ahead', async (t) => {
  const year = await beginYear(t, 'hi', { status: 'visa', citizenship: 'IND', region: '23' });
  const { page, text, day, sees, homeSays, turnTo, doNext, enter, report } = year;

  await sees('home-stay', text('stay.unknown'));
  await tap(page, 'question-stayDates-visa-answer');
  await saveDocument(page, { number: '1234561', validFrom: '10.01.2027', expiryDate: '09.01.2028' });
  await doNext('registration', '2027-01-20');
  for (const kind of ['medical', 'fingerprinting']) await doNext(kind, '2027-02-09');
  await homeSays(day('2028-01-09'), text('path.subjects.step.workPermit'));
  await tap(page, 'next-step-open', 'step-applied', 'step-received');
  await saveDocument(page, {
    series: '23',
    number: '2700000001',
    issueDate: '14.01.2027',
    expiryDate: '09.01.2028',
  });
  await tap(page, 'header-back');
  await doNext('examCertificate', '2027-02-12');

  await turnTo('2027-05-04');
  await tap(page, 'home-changes', 'change-lostPaper', 'change-subject-migrationCard');
  await sees('change-follows', day('2027-05-06'));
  await tap(page, 'change-save', 'next-step-open');
  await shows(page, 'places', 'Краснодар');
  await sees('step-fee', text('path.free'));
  await tap(page, 'header-back');
  await doNext('lostMigrationCard', '2027-05-06');

  await turnTo('2027-09-20');
  await report('leaving', text('changes.follows.leaving'));
  await turnTo('2027-10-20');
  await homeSays(day('2028-01-09'), text('path.subjects.step.visaExtension'));
  await report('back', day('2027-10-29'));
  await doNext('permitExtension', '2027-10-11', 'step-applied');
  await doNext('registration', '2027-10-29');

  await turnTo('2027-12-20');
  await enter('visa', { number: '1234562', validFrom: '10.01.2028', expiryDate: '09.01.2029' });
  await homeSays(day('2028-01-09'), text('path.subjects.document.workPermit'));
  await tap(page, 'next-step-open');
  await saveDocument(page, {
    series: '23',
    number: '2700000002',
    issueDate: '20.12.2027',
    expiryDate: '09.01.2029',
  });
  await turnTo('2028-01-10');
  await homeSays(day('2029-01-09'), day('2028-01-18'));
});

test('in Russian: a courier moves, goes home, loses the job and finds another', async (t) => {
  const year = await beginYear(t, 'ru', { status: 'eaeu', citizenship: 'KGZ' });
  const { page, text, day, sees, homeSays, turnTo, doNext, enter, report } = year;
  const contract = (startDate) => ({ employerName: 'ООО «Доставка»', trade: 'Курьер', startDate });

  for (const kind of ['registration', 'medical', 'fingerprinting']) await doNext(kind, '2027-02-09');
  await doNext('contract', '2027-04-10');
  await sees('home-stay', text('stay.unknown'));
  await tap(page, 'question-stayDates-contract-answer');
  await saveDocument(page, contract('14.01.2027'));

  await turnTo('2027-06-01');
  await report('moved', day('2027-06-10'));
  await homeSays(text('stay.openEnded'), day('2027-06-10'));
  await enter('registration', { address: 'Москва', expiryDate: '01.05.2028' });
  await tap(page, 'question-registrationAge-registration-1-yes');
  await shows(page, 'next-step', day('2028-02-12'));

  await turnTo('2027-08-15');
  await tap(page, 'home-changes');
  await sees('changes-reported', day('2027-06-01'));
  await tap(page, 'change-back');
  await visible(page, 'change-exitDate').fill('01.08.2027');
  await sees('change-follows', day('2027-09-13'));
  await visible(page, 'change-save').dblclick();
  await doNext('registration', '2027-09-13');

  await turnTo('2027-09-30');
  await report('lostJob', day('2027-10-14'));
  await turnTo('2027-10-10');
  await homeSays(day('2027-10-14'), text('path.subjects.step.newContract'));
  await enter('contract', contract('10.10.2027'));
  await turnTo('2028-01-20');
  await homeSays(text('stay.openEnded'), day('2028-02-12'));
  await tap(page, 'tab-Path');
  await sees('path-steps', text('path.states.done'));
});
