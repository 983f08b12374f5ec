import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  loseNextReply,
  loseSignal,
  recover,
  regainSignal,
  signOut,
  storedText,
  submitAccount,
  writeCodeDown,
} from './support/accounts.js';
import { tap } from './support/documents.js';
import { openSite } from './support/index.js';
import {
  changeInsurer,
  insurerOnAnotherPhone,
  newInsuredWorker,
  readInsurer,
  waitForSyncState,
} from './support/insuredWorker.js';
import { addPhotos, bytesOfPage, goBack, openPassport, openVault, photos, reaches } from './support/vault.js';

const NEW_PASSWORD = 'another horse 43';
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function signedInPhone(t) {
  const site = await openSite(t);
  const worker = await newInsuredWorker(site, 'First insurer');
  const page = await site.openPage();
  await site.signIn(page, worker);
  return { site, worker, page };
}

test('with an expired token and no signal, documents open', async (t) => {
  const { page } = await signedInPhone(t);
  await loseSignal(page);
  await page.clock.install({ time: Date.now() + YEAR_MS });
  await page.reload();
  assert.equal(await readInsurer(page), 'First insurer');
});

test('a password changed elsewhere stops the old one offline, and the new one finds the unsent edit', async (t) => {
  const { site, worker, page } = await signedInPhone(t);
  await loseSignal(page);
  await changeInsurer(page, 'Queued edit');

  const other = await site.openPage();
  await site.signIn(other, worker);
  await tap(other, 'tab-More', 'row-Settings', 'settings-password');
  await other.getByTestId('change-password').fill(worker.password);
  await other.getByTestId('change-newPassword').fill(NEW_PASSWORD);
  await loseNextReply(other, '/auth/password');
  await tap(other, 'change-submit');
  await other.getByText('No connection to the server').waitFor();
  await tap(other, 'change-submit');
  await other.getByText('The password is changed.').first().waitFor();

  await regainSignal(page);
  await page.reload();
  await page.getByTestId('auth-password-changed').waitFor();
  await loseSignal(page);
  await page.reload();
  await submitAccount(page, worker);
  await page.getByTestId('auth-failure').waitFor();

  await regainSignal(page);
  await site.signIn(page, { ...worker, password: NEW_PASSWORD });
  assert.equal(await readInsurer(page), 'Queued edit');
});

test('a signed-out browser holds nothing readable, and erases it once the account is deleted', async (t) => {
  const { site, worker, openPhone } = await openVault(t);
  const page = await openPhone();
  await openPassport(page);
  await addPhotos(page, await photos(600));
  await reaches(page, 1, 'synced');
  const photo = await bytesOfPage(page, 1, 600);
  const { key } = await page.evaluate(() => JSON.parse(localStorage.session).unlocked);
  await goBack(page);
  await signOut(page);

  await loseSignal(page);
  await page.reload();
  await page.getByTestId('auth-submit').waitFor();
  const stored = await storedText(page);
  assert.deepEqual(
    ['passport-1', 'FA0012345', 'JFIF', key].filter((sign) => stored.includes(sign)),
    ['passport-1'],
  );
  await submitAccount(page, { ...worker, password: 'not the password' });
  await page.getByText('The login or password is wrong.').waitFor();
  await site.signIn(page, worker);
  await openPassport(page);
  assert.ok(photo.equals(await bytesOfPage(page, 1, 600)));
  await goBack(page);
  await signOut(page);

  const other = await openPhone();
  await tap(other, 'tab-More', 'row-Settings', 'settings-delete');
  await other.getByTestId('deletion-password').fill(worker.password);
  await tap(other, 'deletion-submit');
  await other.getByTestId('auth-submit').waitFor();
  await regainSignal(page);
  await page.reload();
  await page.getByTestId('auth-deleted').waitFor();
  const left = await storedText(page);
  assert.deepEqual(
    ['passport-1', worker.login].filter((sign) => left.includes(sign)),
    [],
  );
});

test("a second worker on the phone sees and sends nothing of the first's, whose queue is kept", async (t) => {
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

test('a recovery code sets a new password once, even if the reply is lost, and is replaced by a new code', async (t) => {
  const site = await openSite(t);
  const worker = await newInsuredWorker(site, 'First insurer');
  const page = await site.openPage();

  await loseNextReply(page, '/auth/recover');
  await recover(page, { ...worker, recoveryCode: worker.recoveryCode.toLowerCase() }, NEW_PASSWORD);
  await page.getByTestId('auth-failure').waitFor();
  await tap(page, 'auth-submit');
  assert.notEqual(await writeCodeDown(page), worker.recoveryCode);
  assert.equal(await readInsurer(page), 'First insurer');

  const other = await site.openPage();
  await recover(other, worker, NEW_PASSWORD);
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
  await stolen.getByTestId('auth-refused').waitFor();
  // Its owner may get it back.
  await loseSignal(stolen);
  await site.signIn(stolen, worker);
  assert.equal(await readInsurer(stolen), 'First insurer');
  await tap(page, 'header-back');
  await changeInsurer(page, 'Second insurer');
  await waitForSyncState(page, 'Synced');
  assert.equal(await insurerOnAnotherPhone(site, worker), 'Second insurer');
});
