import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSite } from './support/index.js';

const profile = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-01-03' };
const now = '2027-01-06T12:00:00+03:00';

test('the web app reloads with no network, signed in and on the same screen', async (t) => {
  const site = await openSite(t);
  const page = await site.openPage({ now, serviceWorkers: 'allow' });
  await site.signIn(page, await site.newWorker({ profile }));
  await page.getByTestId('tab-Documents').click();
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));

  await site.stop();
  await page.reload();
  assert.match(await page.getByTestId('document-passport').innerText(), /Passport/);
});

test("the browser's Back closes a screen, and the next account starts on Home", async (t) => {
  const site = await openSite(t);
  const page = await site.openPage({ now, viewport: { width: 1280, height: 800 } });
  await site.signIn(page, await site.newWorker({ profile }));
  await page.getByTestId('tab-More').click();
  await page.getByTestId('row-Settings').click();
  const { width } = await page.getByTestId('settings-sign-out').boundingBox();
  assert.ok(width < 480, 'a wide screen keeps the phone-wide column');
  await page.goBack();
  await page.getByTestId('settings-sign-out').waitFor({ state: 'detached' });

  await page.getByTestId('row-Settings').click();
  await page.getByTestId('settings-sign-out').click();
  await page.getByTestId('confirm-yes').click();
  await site.signIn(page, await site.newWorker({ profile }));
  assert.equal(new URL(page.url()).pathname, '/');
});

test('Settings shows a new recovery code after the password', async (t) => {
  const site = await openSite(t);
  const page = await site.openPage({ now });
  const worker = await site.newWorker({ profile });
  await site.signIn(page, worker);
  await page.getByTestId('tab-More').click();
  await page.getByTestId('row-Settings').click();
  await page.getByTestId('settings-recovery').click();
  await page.getByTestId('new-code-password').fill(worker.password);
  await page.getByTestId('new-code-submit').click();
  const code = await page.getByTestId('recovery-code').innerText();
  assert.equal(code.length, worker.recoveryCode.length);
  assert.notEqual(code, worker.recoveryCode);
});
