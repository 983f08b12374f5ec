import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addPhotos,
  goBack,
  openPassport,
  openSettings,
  openVault,
  photos,
  pinchOpen,
  reaches,
  setPin,
  shownBytes,
  touch,
  typePin,
  unlock,
} from './support/vault.js';

const SECRET_NUMBER = 'Z7654321';

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

async function leaveAndReturn(page) {
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
}

/** Neither the eye, a screen reader nor the Tab key finds anything but the lock screen. */
async function assertOnlyLock(page) {
  const lockScreen = page.getByTestId('lock-screen');
  await lockScreen.waitFor();
  assert.equal((await page.locator('body').innerText()).trim(), (await lockScreen.innerText()).trim());
  assert.equal(await page.getByRole('button').count(), await lockScreen.getByRole('button').count());
  assert.equal(await page.getByRole('textbox').count(), 0);
  for (let press = 0; press < 16; press += 1) {
    await page.keyboard.press('Tab');
    assert.ok(await page.evaluate(() => document.activeElement.matches('body, [data-testid=lock-screen] *')));
  }
}

test('the PIN covers screens, dialogs, Back and typed addresses, offline, and loses no typing', async (t) => {
  const { site, worker, newWorker, openPhone } = await openVault(t);
  const page = await openPhone();
  await page.route('**/api/**', (route) => route.abort());
  await setVisibility(page, 'hidden');
  await page.getByTestId('privacy-cover').waitFor();
  await setVisibility(page, 'visible');
  await setPin(page);

  await openPassport(page);
  await page.getByTestId('field-number').fill(SECRET_NUMBER);
  await goBack(page);
  await page.getByTestId('confirm-no').waitFor();
  await leaveAndReturn(page);
  await assertOnlyLock(page);
  await page.evaluate(() => history.back());
  await assertOnlyLock(page);
  await page.keyboard.type('2580');
  await page.getByTestId('confirm-no').click();
  assert.equal(await page.getByTestId('field-number').inputValue(), SECRET_NUMBER);

  await page.goto(`${site.url}/show`);
  await assertOnlyLock(page);
  assert.doesNotMatch(await page.content(), /NAMUNAEV/);
  await unlock(page);
  await page.getByTestId('shown-passport').waitFor();

  // The PIN is this account's: another worker gets in without it, and its owner with the password.
  await page.unroute('**/api/**');
  await page.reload();
  await page.getByTestId('lock-sign-out').click();
  await page.getByTestId('confirm-yes').click();
  await site.signIn(page, await newWorker());
  await page.reload();
  await openSettings(page);
  await page.getByTestId('settings-sign-out').click();
  await page.getByTestId('confirm-yes').click();
  await site.signIn(page, worker);
  await page.reload();
  await page.getByTestId('lock-screen').waitFor();
});

test('wrong PINs bring a delay that outlasts a reload and a new date, and the password resets it offline', async (t) => {
  const { worker, openPhone } = await openVault(t);
  const page = await openPhone({ now: new Date() });
  await setPin(page);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  const problem = (hasText) => page.getByTestId('pin-problem').filter({ hasText }).waitFor();
  for (let guess = 1; guess <= 5; guess += 1) {
    await typePin(page, '0000');
    await problem(guess < 5 ? 'Wrong PIN' : 'Too many');
  }
  await page.clock.fastForward(31_000);
  await typePin(page, '0000');
  await problem(/Too many.* (1:00|0:[345]\d)/);

  await page.clock.setSystemTime(Date.now() + 86_400_000);
  await page.reload();
  await problem('Too many');
  assert.ok(await page.getByTestId('pin-2').isDisabled());

  await page.getByTestId('pin-forgot').click();
  await page.getByTestId('pin-reset-password').fill('not the password');
  await page.getByTestId('pin-reset-submit').click();
  await page.getByText('The password is wrong.').waitFor();
  await page.getByTestId('pin-reset-password').fill(worker.password);
  await page.getByTestId('pin-reset-submit').click();
  await page.getByText('The old PIN is removed').waitFor();
  await page.reload();
  await page.getByTestId('tab-Home').waitFor();
});

test('an official zooms into pages offline, and every way out of Show documents takes the PIN', async (t) => {
  const page = await (await openVault(t)).openPhone({ hasTouch: true });
  await setPin(page);
  await openPassport(page);
  // A phone's browser goes to the background for its picker, which must not cost a PIN.
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('pages-gallery').click(),
  ]);
  await leaveAndReturn(page);
  await chooser.setFiles(await photos(500));
  await reaches(page, 1, 'synced');
  await addPhotos(page, await photos(600));
  await reaches(page, 2, 'synced');
  await goBack(page);
  await page.route('**/api/**', (route) => route.abort());

  await page.getByTestId('documents-show').click();
  await page.getByTestId('shown-page').first().click();
  await shownBytes(page, 500);
  await touch(page, [[280, 250]], [[200, 250]], [[80, 250]]);
  await shownBytes(page, 600);
  await pinchOpen(page);
  await page.evaluate(() => history.back());
  await page.getByTestId('shown-viewer').waitFor({ state: 'detached' });
  await page.waitForURL('**/show');
  await page.getByTestId('shown-passport').waitFor();

  await page.reload();
  await unlock(page);
  await page.getByTestId('shown-passport').waitFor();
  await goBack(page);
  await assertOnlyLock(page);
  await unlock(page);
  await page.getByTestId('home-show').click();
  await page.waitForURL('**/show');
  await page.evaluate(() => history.back());
  await assertOnlyLock(page);
});
