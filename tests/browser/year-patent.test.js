import assert from 'node:assert/strict';
import { test } from 'node:test';
import uzbek from '../../app/i18n/uz/payment.json' with { type: 'json' };
import { addMonths } from '../../domain/calendar/index.js';
import { saveDocument, shows, tap, visible } from './support/documents.js';
import { openSite } from './support/index.js';

const noon = (day) => `${day}T12:00:00+03:00`;

test("an Uzbek builder's year: each step, monthly payments, a missed one, and the re-issue", async (t) => {
  const site = await openSite(t);
  const now = noon('2027-01-14');
  const profile = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-01-11' };
  const page = await site.openPage({ language: 'uz', now });
  await site.signIn(page, await site.newWorker({ profile: { ...profile, disclaimerAcceptedAt: now } }));

  async function openOn(day) {
    await page.clock.setSystemTime(noon(day));
    await page.goto(site.url);
  }
  async function doNextStep(nameRu, due) {
    await shows(page, 'next-step', new RegExp(`${nameRu}.*${due}`));
    await tap(page, 'next-step-open', 'step-done');
    await visible(page, 'step-undo').waitFor();
    await tap(page, 'header-back');
  }
  async function payOn(day, paidThrough) {
    await openOn(day);
    await tap(page, 'quick-pay', 'payment-elsewhere', 'elsewhere-typed-false', 'elsewhere-save');
    await shows(page, 'payment-paid-through', paidThrough);
  }
  const enterPatent = (number, issueDate) =>
    saveDocument(page, { series: '77', number, issueDate, monthsPaid: '1' });

  await doNextStep('Миграционный учёт', '20-yanvar 2027');
  for (const nameRu of ['Медицинское', 'Дактилоскопическая', 'Экзамен', 'Патент на работу']) {
    await doNextStep(nameRu, '9-fevral 2027');
  }
  await openOn('2027-02-10');
  await tap(page, 'home-add-dates');
  await enterPatent('2700000001', '10.02.2027');
  await doNextStep('Уведомление', '9-aprel 2027');
  await payOn('2027-03-05', '9-aprel 2027');
  await payOn('2027-04-05', '9-may 2027');

  await openOn('2027-05-09');
  const { y, height } = await visible(page, 'home-deadlines').getByText(uzbek.payNow).boundingBox();
  assert.ok(
    y + height < (await visible(page, 'tab-Home').boundingBox()).y,
    'the last day to pay needs no scrolling',
  );
  await openOn('2027-05-10');
  await shows(page, 'next-step', /Патент на работу.*9-may 2027.*1 kun kechikdi/);
  await payOn('2027-05-11', '9-iyun 2027');
  await shows(page, 'payment-late', '11-may 2027');

  for (const [index, month] of [
    'iyul',
    'avgust',
    'sentabr',
    'oktabr',
    'noyabr',
    'dekabr',
    'yanvar',
  ].entries()) {
    await payOn(addMonths('2027-06-05', index), `9-${month}`);
  }
  await payOn('2028-01-05', '9-fevral 2028');
  await visible(page, 'payment-full').waitFor();

  await openOn('2028-01-20');
  await shows(page, 'payment-late', '11-may 2027');
  await doNextStep('Переоформление патента', '26-yanvar 2028');
  await doNextStep('Повторное медицинское', '9-fevral 2028');
  await openOn('2028-02-10');
  await tap(page, 'next-step-open', 'step-edit-document', 'document-renew');
  await enterPatent('2800000001', '10.02.2028');
  await tap(page, 'header-back');
  await shows(page, 'deadline-patentPayment-patentPayment', '9-mart 2028');
  await shows(page, 'next-step', /Уведомление.*9-aprel 2028/);
  assert.equal(await visible(page, 'payment-late').count(), 0);
});
