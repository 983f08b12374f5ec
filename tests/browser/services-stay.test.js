import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSite } from './support/index.js';

test('acceptance 5: trips of 85 days in the window leave 5 days, with the last permitted day', async (t) => {
  const site = await openSite(t);
  const worker = await site.newWorker({
    profile: { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-01-01' },
  });
  const page = await site.openPage({ now: '2027-04-25T12:00:00+03:00' });
  await site.signIn(page, worker);
  await page.getByTestId('tab-More').click();
  await page.getByTestId('row-Stay').click();
  await page.getByTestId('trip-leaving').waitFor();
  await page.context().setOffline(true);

  for (const [change, day] of [
    ['leaving', '1.3.2027'],
    ['back', '01/04/2027'],
  ]) {
    await page.getByTestId(`trip-${change}`).click();
    await page.getByTestId('change-day').fill(day);
    await page.getByTestId('change-save').click();
    await page.getByTestId('home-stay').click();
  }

  await page.getByText('5 of 90 left in this window').waitFor();
  assert.match(await page.getByTestId('stay-last-day').textContent(), /Until 30 April 2027/);
});
