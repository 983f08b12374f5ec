import { SLOTS } from '../../../domain/exam/blueprint.js';
import { items } from '../../../scripts/lib/examBank.js';
import { openSite } from './index.js';

/** A worker on the Exam tab at noon on 6 January 2027. `isOffline` stops the server once the app is kept. */
export async function openExam(t, { language = 'en', profile, records, isOffline, ...options } = {}) {
  const site = await openSite(t);
  const worker = await site.newWorker({
    profile: {
      language,
      status: 'patent',
      citizenship: 'TJK',
      region: '77',
      entryDate: '2027-01-03',
      ...profile,
    },
    records,
  });
  const page = await site.openPage({
    language,
    now: '2027-01-06T09:00:00Z',
    serviceWorkers: isOffline ? 'allow' : 'block',
    ...options,
  });
  await site.signIn(page, worker);
  if (isOffline) {
    await page.evaluate(() => navigator.serviceWorker.ready);
    await site.stop();
    await page.reload();
  }
  await page.getByTestId('tab-Exam').click();
  await page.getByTestId('mock-start').waitFor();
  return { site, worker, page };
}

export const see = (page, testId, text) =>
  page.getByTestId(testId).filter({ hasText: text, visible: true }).first().waitFor();

export async function shownItem(page, slot) {
  const prefix = slot ? `task-s${String(slot).padStart(2, '0')}-` : 'task-s';
  const testId = await page.locator(`[data-testid^="${prefix}"]`).getAttribute('data-testid');
  return items.find(({ id }) => testId === `task-${id}`);
}

export async function answer(page, item, right) {
  if (item.kind === 'typed')
    return page.getByTestId('typed-answer').fill(right ? ` ${item.accepted[0].toUpperCase()}. ` : 'нет');
  const { id } = item.options.find((option) => (option.id === item.answer) === right);
  await page.getByTestId(`option-${id}`).click();
}

export async function sitMock(page, wrongSlots, onTask) {
  for (const slot of SLOTS) {
    await answer(page, await shownItem(page, slot), !wrongSlots.includes(slot));
    await onTask?.(slot);
    await page.getByTestId('mock-next').click();
  }
  await page.getByTestId('mock-finish').click();
  await page.getByTestId('hand-in').click();
}

/** Answers the open round to its result, the first `mistakes` tasks wrongly. `onMarked` gets each item of the bank. */
export async function finishRound(page, { mistakes = 0, onMarked } = {}) {
  const position = page.getByTestId('practice-position');
  const total = Number((await position.innerText()).match(/\d+$/));
  for (let number = 1; number <= total; number += 1) {
    await see(page, 'practice-position', ` ${number} `);
    const right = number > mistakes;
    if (await page.getByTestId(/^card-/).count()) {
      await page.getByTestId(right ? 'option-a' : 'option-b').click();
    } else {
      const item = await shownItem(page);
      await answer(page, item, right);
      if (item.kind === 'typed') await page.getByTestId('practice-check').click();
      await onMarked?.(item);
    }
    await page.getByTestId('practice-next').click();
  }
  await page.getByTestId('round-score').waitFor();
}

/** Waits for the sound that is playing to end, at four times its speed, and gives its length in seconds. */
export const hearOut = (page) =>
  page.locator('audio').evaluate(
    (audio) =>
      new Promise((resolve) => {
        audio.addEventListener('timeupdate', () => (audio.playbackRate = 4));
        audio.addEventListener('ended', () => resolve(audio.currentTime));
      }),
  );

/** Pauses the sound once it has begun, as an incoming call does. */
export const interrupt = (page) =>
  page
    .locator('audio')
    .evaluate((audio) => audio.addEventListener('timeupdate', () => audio.pause(), { once: true }));
