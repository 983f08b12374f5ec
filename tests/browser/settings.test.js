import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSite } from './support/index.js';

const EIGHT_IN_MOSCOW = '2027-01-06T08:00:00+03:00';
const INSURED_WORKER = {
  profile: { language: 'en', status: 'patent', citizenship: 'UZB', region: '77' },
  records: [
    {
      kind: 'document',
      id: 'insurance-1',
      body: { type: 'insurance', fields: { number: 'DMS-7700123' }, expiryDate: '2027-01-13' },
    },
  ],
};

// Headless Chromium has no notification centre, so this one keeps what it is given, across reloads too.
function installNotificationCentre() {
  window.Notification = class {
    static permission = 'granted';
    constructor(title, { body }) {
      sessionStorage.shown = JSON.stringify([
        ...JSON.parse(sessionStorage.shown ?? '[]'),
        `${title}. ${body}`,
      ]);
      window.lastNotification = this;
    }
    close() {}
  };
}

async function clickEach(page, ...testIDs) {
  for (const testID of testIDs) await page.getByTestId(testID).click();
}

async function openSignedIn(t, { notifications, ...options } = {}) {
  const site = await openSite(t);
  const worker = await site.newWorker(INSURED_WORKER);
  const page = await site.openPage({ now: EIGHT_IN_MOSCOW, ...options });
  if (notifications) {
    await page.addInitScript(installNotificationCentre);
    await page.reload();
  }
  await site.signIn(page, worker);
  return { site, worker, page };
}

const scheduled = (page, text) => page.getByTestId('scheduled-reminder').filter({ hasText: text });

test('acceptance 4: a deadline 7 days out is reminded that morning, and a new date replaces the reminder', async (t) => {
  const { page } = await openSignedIn(t, { notifications: true });
  await clickEach(page, 'tab-More', 'row-Settings', 'settings-scheduled');

  await scheduled(page, '6 January 2027, 9:00').click();
  await page.getByTestId('field-expiryDate').fill('20.01.2027');
  await page.getByTestId('document-save').click();

  await scheduled(page, '19 January 2027, 9:00').waitFor();
  const rows = await page.getByTestId('scheduled-reminder').allInnerTexts();
  assert.deepEqual(
    rows.map((row) => row.split('\n').at(-1)),
    ['13 January 2027, 9:00', '19 January 2027, 9:00'],
  );
});

test('an open page notifies at 09:00, once, and a click opens the document', async (t) => {
  const { page } = await openSignedIn(t, { notifications: true });
  const shown = () => page.evaluate(() => JSON.parse(sessionStorage.shown ?? '[]'));
  const reopenSchedule = async () => {
    await page.reload();
    await page.getByTestId('settings-scheduled').click();
    await scheduled(page, '12 January 2027, 9:00').waitFor();
  };
  await page.getByTestId('reminder-banner').getByText('Deadlines to watch: 1').waitFor();
  await clickEach(page, 'tab-More', 'row-Settings');
  await reopenSchedule();
  assert.deepEqual(await shown(), []);

  await page.clock.fastForward('01:01:00');
  await page.waitForFunction(() => window.lastNotification);
  await page.evaluate(() => window.lastNotification.onclick());
  await page.getByTestId('document-editor').waitFor();

  await page.goBack();
  await reopenSchedule();
  assert.deepEqual(await shown(), ['Insurance ends. Deadline: 13 January 2027 (in 7 days)']);
});

test('without permission the banner reminds and nothing is scheduled', async (t) => {
  const { page } = await openSignedIn(t);
  await page.getByTestId('reminder-banner').getByText('Deadlines to watch: 1').waitFor();
  await clickEach(page, 'tab-More', 'row-Settings', 'settings-scheduled');
  await page.getByText('Nothing is scheduled.').waitFor();
});

test('an account that is deleted on another phone is erased here, with its reminders', async (t) => {
  const { site, worker, page } = await openSignedIn(t, { notifications: true });
  const deletion = await fetch(`${site.url}/api/auth/delete-account`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${worker.accessToken}` },
    body: JSON.stringify({ password: worker.password }),
  });
  assert.equal(deletion.status, 200);
  await page.reload();
  await page.getByTestId('auth-deleted').waitFor();

  await page.clock.fastForward('02:00:00');
  await page.waitForFunction((login) => !JSON.stringify(localStorage).includes(login), worker.login);
  assert.equal(await page.evaluate(() => sessionStorage.shown), undefined);
});

test('deleting the account needs the password and ends it on the phone and the server', async (t) => {
  const { site, worker, page } = await openSignedIn(t);
  await clickEach(page, 'tab-More', 'row-Settings', 'settings-delete');
  await page.getByTestId('deletion-password').fill('a wrong guess');
  await page.getByTestId('deletion-submit').click();
  await page.getByText('The password is wrong.').waitFor();

  await page.getByTestId('deletion-password').fill(worker.password);
  await page.getByTestId('deletion-submit').click();
  await page.getByTestId('auth-login').waitFor();
  const me = await fetch(`${site.url}/api/me`, {
    headers: { Authorization: `Bearer ${worker.accessToken}` },
  });
  assert.equal(me.status, 401);

  // With no server, sign-in falls back on what the phone holds, and that is gone too.
  await site.stop();
  await page.getByTestId('auth-mode-signIn').click();
  await page.getByTestId('auth-login').fill(worker.login);
  await page.getByTestId('auth-password').fill(worker.password);
  await page.getByTestId('auth-submit').click();
  await page.getByText(/No connection/).waitFor();
});
