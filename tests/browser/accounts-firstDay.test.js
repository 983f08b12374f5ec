import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  loseNextReply,
  loseSignal,
  recover,
  regainSignal,
  submitAccount,
  writeCodeDown,
} from './support/accounts.js';
import { tap } from './support/documents.js';
import { openSite } from './support/index.js';
import { addPhotos, openPassport, photos, reaches } from './support/vault.js';

const WORKER = { login: 'botir', password: 'correct horse 42' };

async function answerProfile(page) {
  await tap(page, 'profile-status-patent');
  for (const [field, value] of Object.entries({ citizenship: 'UZB', region: '77' })) {
    await tap(page, `profile-${field}`);
    await page.getByTestId('select-search').fill(value);
    await tap(page, `option-${value}`);
  }
  await tap(page, 'profile-submit');
}

test('a worker with no signal starts at once, and later makes an account under a free login with all kept', async (t) => {
  const site = await openSite(t);
  const { login: takenLogin } = await site.newWorker({ profile: {} });
  const page = await site.openPage();
  await loseSignal(page);
  await submitAccount(page, { ...WORKER, login: takenLogin });
  await tap(page, 'auth-start-locally');
  await answerProfile(page);
  await openPassport(page);
  await addPhotos(page, await photos(600));
  await reaches(page, 1, 'savedOnPhone');

  await regainSignal(page);
  await page.goto(site.url);
  await tap(page, 'account-prompt-connect');
  await page.getByTestId('connect-password').fill(WORKER.password);
  await tap(page, 'connect-submit');
  await page.getByText('This login is taken').waitFor();
  await page.getByTestId('connect-login').fill(WORKER.login);
  // The button moves as the error goes.
  await page.getByText('This login is taken').waitFor({ state: 'detached' });
  await tap(page, 'connect-submit');
  await writeCodeDown(page);
  await openPassport(page);
  await reaches(page, 1, 'synced');

  const second = await site.openPage();
  await site.signIn(second, WORKER);
  await openPassport(second);
  await reaches(second, 1, 'synced');
});

test('after a lost reply to sign-up and a restart on the code, the worker still gets a code that works', async (t) => {
  const site = await openSite(t);
  const page = await site.openPage();
  await loseNextReply(page, '/auth/sign-up');
  await submitAccount(page, WORKER);
  await page.getByTestId('auth-failure').waitFor();
  await tap(page, 'auth-submit');
  // A double tap ticks the box, and does not untick it.
  await page.getByTestId('recovery-kept').dblclick();
  assert.ok(await page.getByTestId('recovery-kept').isChecked());
  await page.reload();
  const recoveryCode = await writeCodeDown(page);

  const other = await site.openPage();
  await recover(other, { ...WORKER, recoveryCode }, 'another horse 43');
  await other.getByTestId('recovery-code').waitFor();
});
