import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../domain/calendar/index.js';
import { paidThrough } from '../../domain/patent/index.js';
import { russianDay } from '../../domain/russian/index.js';
import { shows, tap, visible } from './support/documents.js';
import { openSite } from './support/index.js';
import { openFromMore, patentHolder } from './support/patentHolder.js';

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
  const page = await site.openPage({ now: '2027-01-06T12:00:00+03:00', serviceWorkers: 'allow' });
  await site.signIn(page, worker);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.getByTestId('quick-assistant').click();
  await page.getByTestId('assistant-banner').waitFor();

  await page.context().setOffline(true);
  await ask(page, MARKUP);
  await page.getByText('You are offline. The assistant needs the internet.').waitFor();
  await tap(page, 'assistant-help', 'help-wages');
  await shows(page, 'help-article', /labour inspectorate.*8 800 707-88-41/);
  await tap(page, 'header-back', 'header-back');
  await page.context().setOffline(false);
  await page.getByTestId('assistant-send').click();
  assert.equal(await page.getByTestId('question').textContent(), MARKUP);
  assert.match(
    await page.getByTestId('answer').textContent(),
    /deadline (is|was) 01.02.2027.*Information only/,
  );

  await page.getByTestId('assistant-question').fill('a'.repeat(2001));
  await page.getByText('The question is over 2000 characters').waitFor();
  await page.getByTestId('chip-path').click();
  await page.waitForURL('**/path/medical');
});

test("answers open with the worker's own day, and end with the button or the number that does it", async (t) => {
  const site = await openSite(t);
  const holder = patentHolder();
  const payBy = russianDay(addDays(paidThrough(holder.issueDate, 2), -4));
  const page = await openFromMore(site, await site.newWorker(holder), 'Assistant', { language: 'ru' });
  const exchanges = [
    ['Патент заканчивается через 3 дня, что делать?', payBy],
    ['Я потерял чек за патент', 'копию в банке'],
    ['Начальник не отдаёт паспорт', '+7 925 045-47-44'],
    ['Patentni bir oyga qanday uzaytiraman?', payBy],
    ['I work as a driver, when do I pay for my patent?', payBy],
  ];
  for (const [index, [question, words]] of exchanges.entries()) {
    await ask(page, question);
    await page.getByTestId('answer').nth(index).filter({ hasText: words }).waitFor();
    await site.shot(page, `assistant-${index}`);
  }
  await page.getByTestId('chip-payment').last().click();
  await visible(page, 'payment-screen').waitFor();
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
  await tap(page, 'assistant-guide');
  await shows(page, 'answer', 'The work visa');
});
