import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSite } from './support/index.js';

const profile = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2026-12-20' };

test('a second tab says that the store is in use, and opens it once the first has closed', async (t) => {
  const site = await openSite(t);
  const first = await site.openPage();
  await site.signIn(first, await site.newWorker({ profile }));
  await first.reload();
  await first.getByTestId('tab-Home').waitFor();

  const second = await first.context().newPage();
  await second.goto(site.url);
  assert.match(await second.getByTestId('failure').innerText(), /open in another tab/);

  await first.close();
  // Without the API, the profile can only come from the store that the first tab wrote.
  await second.route('**/api/**', (route) => route.abort());
  await second.getByText('Try again', { exact: true }).click();
  await second.getByTestId('tab-Home').waitFor();
});
