import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSite } from './support/index.js';

const MARKUP = '<img src=x onerror=alert(1)> medical exam';

async function ask(page, text) {
  await page.getByTestId('assistant-question').fill(text);
  await page.getByTestId('assistant-send').click();
}

test('acceptance 11: the assistant answers from the guide, and offline says that it needs a network', async (t) => {
  const site = await openSite(t);
  const worker = await site.newWorker({
    profile: { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-01-03' },
  });
  const page = await site.openPage({ now: '2027-01-06T12:00:00+03:00' });
  await site.signIn(page, worker);
  await page.getByTestId('quick-assistant').click();
  await page.getByTestId('assistant-banner').waitFor();

  await page.context().setOffline(true);
  await ask(page, MARKUP);
  await page.getByText('You are offline. The assistant needs the internet.').waitFor();
  await page.context().setOffline(false);
  await page.getByTestId('assistant-send').click();
  assert.equal(await page.getByTestId('question').textContent(), MARKUP);
  assert.match(
    await page.getByTestId('answer').textContent(),
    /Medical exam: 1 February 2027.*Information only/,
  );

  await page.getByTestId('assistant-question').fill('a'.repeat(2001));
  await page.getByText('The question is over 2000 characters').waitFor();
  await page.getByTestId('chip-path').click();
  await page.waitForURL('**/path');
});

test('when the stand-in times out, the assistant is unavailable and the question is kept', async (t) => {
  const site = await openSite(t, { demo: true });
  const page = await site.openPage();
  await page.getByTestId('auth-demo').click();
  await page.getByTestId('quick-assistant').click();
  await page.getByTestId('stand-in-assistant-timeout').click();
  await page.locator('[data-testid="stand-in-assistant-timeout"][aria-checked="true"]').waitFor();
  await ask(page, 'visa');
  await page.getByText('The assistant is unavailable').waitFor();
  assert.equal(await page.getByTestId('assistant-question').inputValue(), 'visa');
  assert.equal(await page.getByTestId('answer').count(), 0);
});
