import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tap } from './support/documents.js';
import { openSite } from './support/index.js';
import {
  changeInsurer,
  insurerOnAnotherPhone,
  newInsuredWorker,
  readInsurer,
  waitForSyncState,
} from './support/insuredWorker.js';

const NEW_PASSWORD = 'another horse 43';
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

// Only the API is cut off, so that the page can still be reloaded, as an installed app can be restarted.
const loseSignal = (page) => page.route('**/api/**', (route) => route.abort());
const regainSignal = (page) => page.unroute('**/api/**');

async function signOut(page) {
  await page.getByTestId('tab-More').click();
  await page.getByTestId('row-Settings').click();
  await page.getByTestId('settings-sign-out').click();
  await page.getByTestId('confirm-yes').click();
  await page.getByTestId('auth-submit').waitFor();
}

async function recover(page, { login, recoveryCode }) {
  await page.getByTestId('auth-mode-signIn').click();
  await page.getByTestId('auth-mode-recover').click();
  await page.getByTestId('auth-login').fill(login);
  await page.getByTestId('auth-recoveryCode').fill(recoveryCode);
  await page.getByTestId('auth-password').fill(NEW_PASSWORD);
  await page.getByTestId('auth-submit').click();
}

async function signedInPhone(t) {
  const site = await openSite(t);
  const worker = await newInsuredWorker(site, 'First insurer');
  const page = await site.openPage();
  await site.signIn(page, worker);
  return { site, worker, page };
}

test('case 11: with an expired token and no signal, documents open', async (t) => {
  const { page } = await signedInPhone(t);
  await loseSignal(page);
  await page.clock.install({ time: Date.now() + YEAR_MS });
  await page.reload();
  assert.equal(await readInsurer(page), 'First insurer');
});

test('case 11: after a refused token, the password opens the documents with no signal', async (t) => {
  const { site, worker, page } = await signedInPhone(t);
  // Recovery on another phone ends this phone's session.
  const other = await site.openPage();
  await recover(other, worker);
  await other.getByTestId('recovery-code').waitFor();
  await page.reload();
  await page.getByTestId('auth-refused').waitFor();

  await loseSignal(page);
  await page.getByTestId('auth-password').fill('not the password');
  await page.getByTestId('auth-submit').click();
  await page.getByText('The login or password is wrong.').waitFor();
  await site.signIn(page, worker);
  assert.equal(await readInsurer(page), 'First insurer');
});

test("case 12: a second worker on the phone sees and sends nothing of the first's, whose queue is kept", async (t) => {
  const { site, worker: first, page } = await signedInPhone(t);
  const second = await newInsuredWorker(site, 'Second insurer');
  await loseSignal(page);
  await changeInsurer(page, 'Queued edit');
  await signOut(page);

  await regainSignal(page);
  await site.signIn(page, second);
  await waitForSyncState(page, 'Synced');
  assert.equal(await readInsurer(page), 'Second insurer');
  assert.equal(await insurerOnAnotherPhone(site, second), 'Second insurer');
  assert.equal(await insurerOnAnotherPhone(site, first), 'First insurer');

  await signOut(page);
  await site.signIn(page, first);
  await waitForSyncState(page, 'Synced');
  assert.equal(await insurerOnAnotherPhone(site, first), 'Queued edit');
});

test('a recovery code sets a new password once, and is replaced by a new code', async (t) => {
  const site = await openSite(t);
  const worker = await newInsuredWorker(site, 'First insurer');
  const page = await site.openPage();

  await recover(page, { ...worker, recoveryCode: worker.recoveryCode.toLowerCase() });
  assert.notEqual(await page.getByTestId('recovery-code').innerText(), worker.recoveryCode);
  await page.getByTestId('recovery-kept').click();
  await page.getByTestId('recovery-continue').click();
  assert.equal(await readInsurer(page), 'First insurer');

  const other = await site.openPage();
  await recover(other, worker);
  await other.getByText('The login or recovery code is wrong.').waitFor();
  await site.signIn(other, { ...worker, password: NEW_PASSWORD });
});

test('a new phone signs a stolen one out, and stays signed in itself', async (t) => {
  const { site, worker, page: stolen } = await signedInPhone(t);
  const page = await site.openPage();
  await site.signIn(page, worker);
  await tap(page, 'tab-More', 'row-Settings', 'settings-other-phones');
  await page.getByTestId('other-phones-password').fill(worker.password);
  await tap(page, 'other-phones-submit');
  await page.getByText('Other phones can no longer reach your account.').waitFor();

  await stolen.reload();
  await stolen.getByTestId('auth-submit').waitFor();
  await tap(page, 'header-back');
  await changeInsurer(page, 'Second insurer');
  await waitForSyncState(page, 'Synced');
  assert.equal(await insurerOnAnotherPhone(site, worker), 'Second insurer');
});
