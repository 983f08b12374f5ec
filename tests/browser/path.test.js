import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSite } from './support/index.js';

const NEWCOMER = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-01-11' };

async function signedIn(t, pageOptions) {
  const site = await openSite(t);
  const page = await site.openPage(pageOptions);
  await site.signIn(page, await site.newWorker({ profile: NEWCOMER }));
  const see = (testID, text) => page.getByTestId(testID).getByText(text, { exact: true }).waitFor();
  return { page, see };
}

test('acceptance 1: three days after entry, registration is next and due in 7 working days', async (t) => {
  const { page, see } = await signedIn(t, { now: '2027-01-14T12:00:00+03:00' });
  await see('next-step', 'Registration');
  await page.getByTestId('tab-Path').click();
  await see('step-registration', 'Due 20 January 2027');
  assert.match(await page.getByTestId('step-registration').innerText(), /To do\s+in 6 days/);
});

test('a step marked done moves Home on, and can be undone after a reload', async (t) => {
  const { page, see } = await signedIn(t, { now: '2027-01-14T12:00:00+03:00' });
  await page.getByTestId('next-step-open').click();
  await page.getByTestId('step-done').click();
  await see('step-summary', 'Done');
  await page.goBack();
  await see('next-step', 'Medical exam');

  await page.reload();
  await page.getByTestId('tab-Path').click();
  await see('step-registration', 'Done');
  await page.getByTestId('step-registration').click();
  await page.getByTestId('step-undo').click();
  await see('step-summary', 'To do');
  await page.getByTestId('header-back').click();
  await page.getByTestId('tab-Home').click();
  await see('next-step', 'Registration');
});

test('a step turns overdue at local midnight while Home is open', async (t) => {
  const { page, see } = await signedIn(t, {
    now: '2027-01-20T23:45:00+05:00',
    timezoneId: 'Asia/Yekaterinburg',
  });
  await see('next-step', 'today');
  await page.clock.fastForward('15:00');
  await see('next-step', '1 day overdue');
  await see('home-readiness', 'Deal with what is overdue first.');
});
