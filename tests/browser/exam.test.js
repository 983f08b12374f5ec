import assert from 'node:assert/strict';
import test from 'node:test';
import { SLOTS } from '../../domain/exam/blueprint.js';
import { items } from '../../scripts/lib/examBank.js';
import { openSite } from './support/index.js';

async function openExam(t, { language = 'en', records, isOffline } = {}) {
  const site = await openSite(t);
  const profile = { language, status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-01-03' };
  const worker = await site.newWorker({ profile, records });
  const page = await site.openPage({
    language,
    now: '2027-01-06T09:00:00Z',
    serviceWorkers: isOffline ? 'allow' : 'block',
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

const see = (page, testId, text) =>
  page.getByTestId(testId).filter({ hasText: text, visible: true }).first().waitFor();

async function shownItem(page, slot) {
  const prefix = slot ? `task-s${String(slot).padStart(2, '0')}-` : 'task-s';
  const testId = await page.locator(`[data-testid^="${prefix}"]`).getAttribute('data-testid');
  return items.find(({ id }) => testId === `task-${id}`);
}

async function answer(page, item, right) {
  if (item.kind === 'typed')
    return page.getByTestId('typed-answer').fill(right ? ` ${item.accepted[0].toUpperCase()} ` : 'нет');
  const { id } = item.options.find((option) => (option.id === item.answer) === right);
  await page.getByTestId(`option-${id}`).click();
}

async function sitMock(page, wrongSlots, onTask) {
  await page.getByTestId('mock-start').click();
  for (const slot of SLOTS) {
    await answer(page, await shownItem(page, slot), !wrongSlots.includes(slot));
    await onTask?.(slot);
    await page.getByTestId('mock-next').click();
  }
  await page.getByTestId('mock-finish').click();
}

async function openHistory(page) {
  await page.getByTestId('exam-history').click();
  await page.getByTestId('attempt-mock').first().waitFor();
}

test('acceptance 12: a mock passed without the server is saved with its breakdown, then syncs', async (t) => {
  const { site, worker, page } = await openExam(t, { language: 'ru', isOffline: true });
  await site.shot(page, 'exam-ru-home');
  await sitMock(page, [], (slot) => [1, 7, 16].includes(slot) && site.shot(page, `exam-ru-task-${slot}`));
  await see(page, 'mock-result', /Сдано.*22 из 22/);
  await page.getByTestId('header-back').click();
  await site.restart();
  await page.reload();

  const other = await site.openPage({ language: 'ru' });
  await site.signIn(other, worker);
  await other.getByTestId('tab-Exam').click();
  await openHistory(other);
  await site.shot(other, 'exam-ru-history');
  await other.getByTestId('attempt-mock').click();
  for (const [part, score] of Object.entries({
    language: '11/11',
    listening: '4/4',
    history: '5/5',
    law: '6/6',
  })) {
    await see(other, `part-${part}`, score);
  }

  // A passed mock leaves the real exam to do, and that step leads back here.
  await page.getByTestId('exam-step').click();
  await page.getByTestId('step-done').waitFor();
  await page.getByTestId('step-prepare').click();
  await page.getByTestId('mock-start').waitFor();
});

test('18 points with one listening answer fail, and the mistakes can be reviewed and practised', async (t) => {
  const { site, page } = await openExam(t, { language: 'tg' });
  await sitMock(page, [1, 2, 3, 12]);
  await see(page, 'mock-result', /Насупоридед.*18 аз 22/);
  await see(page, 'part-listening', '1/4');
  await site.shot(page, 'exam-tg-result');
  await page.getByTestId('cell-12').click();
  await see(page, 'feedback', (await shownItem(page, 12)).explanation.tg);
  await site.shot(page, 'exam-tg-review');
  await page.getByRole('dialog').getByRole('button').first().click();
  await page.getByTestId('practise-mistakes').click();
  await page.getByText('Супориши 1 аз 4').waitFor();
});

test('case 17: a locked screen uses up time, and a mock reopened after its end is finished once', async (t) => {
  const { site, page } = await openExam(t);
  await page.getByTestId('mock-start').click();
  await answer(page, await shownItem(page, 1), true);
  await page.getByTestId('mock-grid').click();
  await see(page, 'unanswered', '21');
  await site.shot(page, 'exam-en-grid');
  await page.getByTestId('cell-12').click();
  await see(page, 'mock-position', '12');
  await page.clock.fastForward('10:00');
  await see(page, 'time-left', /^(70:00|6[7-9]:)/);
  await see(page, 'mock-position', '12');

  await page.goto(`${site.url}/api/health`);
  await page.clock.setSystemTime(new Date('2027-01-06T12:00:00Z'));
  await page.goto(`${site.url}/exam`);
  await page.getByTestId('mock-start').waitFor();
  await page.reload();
  await openHistory(page);
  assert.equal(await page.getByTestId('attempt-mock').count(), 1);
  await see(page, 'attempt-mock', '1 of 22');
});

test('a clip plays to its end offline, and a mock limits its plays', async (t) => {
  const { page } = await openExam(t, { isOffline: true });
  await page.getByTestId('mock-start').click();
  for (const playsLeft of ['1', '0']) {
    await page.getByTestId('clip-play').click();
    const ended = page.locator('audio').evaluate((audio) => {
      audio.playbackRate = 4;
      return new Promise((resolve) => audio.addEventListener('ended', () => resolve(audio.currentTime)));
    });
    assert.ok((await ended) > 2);
    await see(page, 'plays-left', playsLeft);
  }
  assert.equal(await page.getByTestId('clip-play').isDisabled(), true);
});

test('a practice round translates, explains, and keeps mistakes and flags', async (t) => {
  const { site, page } = await openExam(t, { language: 'hi' });
  await page.getByTestId('practice-law').click();
  await page.getByTestId('flag').click();
  await page.getByTestId('translate').click();
  await see(page, 'task-translation', (await shownItem(page)).translations.hi.prompt);
  for (let turn = 0; turn < 10; turn += 1) {
    await page.getByText(`प्रश्न ${turn + 1} / 10`).waitFor();
    const item = await shownItem(page);
    await answer(page, item, turn >= 2);
    await see(page, 'feedback', item.explanation.hi);
    if (turn === 0) await site.shot(page, 'exam-hi-practice');
    await page.getByTestId('practice-next').click();
  }
  await see(page, 'round-score', '10 में से 8');
  await page.getByTestId('practice-leave').click();
  await see(page, 'practice-mistakes', ': 2');
  await see(page, 'practice-flagged', ': 1');

  await page.getByTestId('by-task-type').click();
  await page.getByTestId('practice-writing').click();
  await page.getByTestId('typed-answer').fill('дoм');
  await page.getByText(/लैटिन अक्षर हैं: o/).waitFor();
  await page.getByTestId('show-keys').click();
  await page.getByTestId('key-а').click();
  assert.equal(await page.getByTestId('typed-answer').inputValue(), 'дoма');
  await site.shot(page, 'exam-hi-keys');
  await page.getByTestId('header-back').click();
  await page.getByTestId('exam-lessons').click();
  await page.locator('[data-testid^="lesson-"]').first().click();
  await site.shot(page, 'exam-hi-lessons');
});

test('an attempt still opens after its item has left the bank', async (t) => {
  const item = {
    id: 's12-old',
    slot: 12,
    kind: 'choice',
    prompt: 'Старый вопрос',
    options: [{ id: 'a', text: 'Старый ответ' }],
    answer: 'a',
  };
  const at = '2026-12-01T09:00:00.000Z';
  const body = {
    mode: 'mock',
    score: 0,
    total: 1,
    passed: false,
    parts: [],
    tasks: [{ item, right: false }],
    startedAt: at,
    finishedAt: at,
  };
  const { page } = await openExam(t, { records: [{ kind: 'examAttempt', id: 'old', body }] });
  await openHistory(page);
  await page.getByTestId('attempt-mock').click();
  await page.getByTestId('cell-1').click();
  await see(page, 'feedback', /Старый ответ.*changed or removed/);
});
