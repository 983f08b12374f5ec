import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSite } from './support/index.js';
import {
  changeInsurer,
  insurerOnAnotherPhone,
  newInsuredWorker,
  readInsurer,
  waitForSyncState,
} from './support/insuredWorker.js';

test('acceptance 11: a document edited in airplane mode syncs on reconnect', async (t) => {
  const site = await openSite(t);
  const worker = await newInsuredWorker(site, 'Old insurer');
  const page = await site.openPage();
  await site.signIn(page, worker);

  await page.context().setOffline(true);
  await changeInsurer(page, 'New insurer');
  await waitForSyncState(page, 'Saved on this phone');
  assert.equal(await readInsurer(page), 'New insurer');
  assert.equal(await insurerOnAnotherPhone(site, worker), 'Old insurer');

  await page.context().setOffline(false);
  await waitForSyncState(page, 'Synced');
  assert.equal(await insurerOnAnotherPhone(site, worker), 'New insurer');
});
