import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSite } from './support/index.js';

const NOW = '2027-01-06T12:00:00+03:00';
const WORKER = { login: '+7 900 123-45-67', password: 'correct horse 42' };

async function choose(page, field, value) {
  await page.getByTestId(`profile-${field}`).click();
  await page.getByTestId('select-search').fill(value);
  await page.getByTestId(`option-${value}`).click();
}

async function onboard(site, { status, citizenship, entryDate, holdsPermit }) {
  const page = await site.openPage({ language: null, now: NOW });
  await page.getByTestId('language-en').click();
  await page.getByTestId('disclaimer-accept').click();
  await page.getByTestId('auth-login').fill(WORKER.login);
  await page.getByTestId('auth-password').fill(WORKER.password);
  await page.getByTestId('auth-submit').click();
  await page.getByTestId('recovery-kept').click();
  await page.getByTestId('recovery-continue').click();

  await page.getByTestId(`profile-status-${status}`).click();
  await choose(page, 'citizenship', citizenship);
  await choose(page, 'region', '77');
  await page.getByTestId('profile-entryDate').fill(entryDate);
  if (holdsPermit) await page.getByTestId('profile-holdsPermit').click();
  await page.getByTestId('profile-submit').click();
  return page;
}

// Registration after an entry on 3 January 2027. Seven working days end on 19 January, Uzbekistan's
// treaty term on 17 January, and Kyrgyzstan's 30 days on 1 February.
const NEWCOMERS = [
  { status: 'patent', citizenship: 'UZB', days: [/19 Jan/, /17 Jan/], lastStep: 'patent' },
  { status: 'visa', citizenship: 'IND', days: [/19 Jan/], lastStep: 'workPermit' },
  { status: 'eaeu', citizenship: 'KGZ', days: [/\b1 Feb/], lastStep: 'contract' },
];

for (const { days, lastStep, ...answers } of NEWCOMERS) {
  test(`a new ${answers.status} worker gets from the language picker to their next step, on two phones`, async (t) => {
    const site = await openSite(t);
    const first = await onboard(site, { ...answers, entryDate: '03.01.2027' });
    await first.getByTestId('sync-badge').getByText('Synced').waitFor();
    const nextStep = await first.getByTestId('next-step').innerText();
    for (const expected of [/Registration/, ...days]) assert.match(nextStep, expected);

    const second = await site.openPage({ now: NOW });
    await site.signIn(second, { ...WORKER, login: '+79001234567' });
    assert.equal(await second.getByTestId('next-step').innerText(), nextStep);
    await second.getByTestId('tab-Path').click();
    await second.getByTestId('path-steps').getByTestId(`step-${lastStep}`).waitFor();
  });
}

test('a holder in month seven catches up on one screen, and Home leads with the payment', async (t) => {
  const site = await openSite(t);
  const answers = { status: 'patent', citizenship: 'TJK', entryDate: '20.05.1994', holdsPermit: true };
  const page = await onboard(site, answers);
  await page.getByText('Is 20 May 1994 right?').waitFor();
  await page.getByTestId('confirm-no').click();
  await page.getByTestId('profile-entryDate').fill('20.05.2026');
  await page.getByTestId('profile-submit').click();

  await page.getByTestId('catch-up-issueDate').fill('12.06.2026');
  await page.getByTestId('catch-up-monthsPaid').fill('7');
  await site.shot(page, 'catch-up');
  await page.getByTestId('catch-up-registration-true').click();
  await page.getByTestId('catch-up-submit').click();
  await page.getByTestId('home-stay').getByText('Until 11 January 2027').waitFor();
  await page.getByTestId('next-step').getByText('Patent payment').waitFor();
  await page.getByTestId('question-stepDone-employmentNotice').waitFor();
  assert.doesNotMatch(await page.getByTestId('home').innerText(), /overdue/i);
});

test('the demo opens its sample worker in one tap', async (t) => {
  const site = await openSite(t, { demo: true });
  const page = await site.openPage();
  await page.getByTestId('auth-demo').click();
  await page.getByTestId('home-deadlines').waitFor();
  assert.ok(await page.getByTestId('demo-banner').isVisible());
});
