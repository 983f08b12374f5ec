import assert from 'node:assert/strict';
import test from 'node:test';
import { itemTexts } from '../../scripts/lib/examBank.js';
import { answer, hearOut, interrupt, openExam, see, shownItem, sitMock } from './support/exam.js';

async function openHistory(page) {
  await page.getByTestId('exam-history').click();
  await page.getByTestId('attempt-mock').first().waitFor();
}

test('acceptance 12: a mock passed without the server is saved with its breakdown, then syncs', async (t) => {
  const { site, worker, page } = await openExam(t, { language: 'ru', isOffline: true });
  await site.shot(page, 'exam-ru-home');
  await page.getByTestId('mock-start').click();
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
  await page.getByTestId('mock-start').click();
  await sitMock(page, [1, 2, 3, 12]);
  await see(page, 'mock-result', /Нагузаштед.*18 аз 22/);
  await see(page, 'part-listening', '1/4');
  await site.shot(page, 'exam-tg-result');
  await page.getByTestId('cell-12').click();
  const { explanation, prompt } = itemTexts('tg')[(await shownItem(page, 12)).id];
  await see(page, 'feedback', explanation);
  await see(page, 'task-prompt-translation', prompt);
  await site.shot(page, 'exam-tg-review');
  await page.getByRole('dialog').getByRole('button').first().click();
  await page.getByTestId('practise-mistakes').click();
  await page.getByText('Супориши 1 аз 4').waitFor();
});

test('a locked screen uses up time, a clock set back gives none, and a mock that runs out says so once', async (t) => {
  const { site, page } = await openExam(t);
  await page.getByTestId('mock-start').click();
  await answer(page, await shownItem(page, 1), true);
  await page.getByTestId('flag').click();
  await page.clock.fastForward('10:00');
  await see(page, 'time-left', /^(70:00|6[7-9]:)/);
  await page.clock.setSystemTime(new Date('2027-01-06T07:00:00Z'));
  await page.clock.runFor(1000);
  await page.clock.fastForward('20:00');
  await see(page, 'time-left', /^(50:0|4[7-9]:)/);

  // A record shows only once it is stored, and so after all that the mock has stored.
  await page.getByTestId('header-back').click();
  await page.getByTestId('study-reminder').click();
  await page.getByTestId('study-hour').waitFor();
  await page.goto(`${site.url}/api/health`);
  await page.clock.setSystemTime(new Date('2027-01-06T12:00:00Z'));
  await page.goto(`${site.url}/exam`);
  await see(page, 'mock-timed-out', 'Time ran out');
  await page.getByTestId('see-result').click();
  await see(page, 'mock-result', /1 of 22.*Time ran out/);
  await page.getByTestId('header-back').click();
  await page.getByTestId('mock-timed-out').waitFor({ state: 'detached' });
  await see(page, 'practice-mistakes', 'Tasks: 21');
  await see(page, 'practice-flagged', 'Tasks: 1');
  await page.reload();
  await openHistory(page);
  assert.equal(await page.getByTestId('attempt-mock').count(), 1);
});

test('a clip plays once unless it is cut off, and no double tap hands the mock in', async (t) => {
  const { site, page } = await openExam(t);
  await page.getByTestId('mock-start').click();
  await page.getByTestId('clip-play').click();
  await interrupt(page);
  await page.getByTestId('clip-interrupted').waitFor();
  await page.getByTestId('clip-play').click();
  assert.ok((await hearOut(page)) > 2);
  await see(page, 'clip-rule', 'Already heard');
  assert.equal(await page.getByTestId('clip-play').isDisabled(), true);

  await page.getByTestId('mock-grid').dblclick();
  await site.shot(page, 'exam-en-grid');
  await page.getByTestId('cell-22').click();
  await page.getByTestId('mock-next').dblclick();
  await page.getByTestId('mock-finish').dblclick();
  await see(page, 'unanswered', '22');
  await site.shot(page, 'exam-en-hand-in');
  await page.getByTestId('hand-in-cancel').click();
  await page.getByTestId('cell-2').click();
  await see(page, 'clip-rule', 'Already heard');

  await page.getByTestId('header-back').click();
  await page.getByTestId('tab-Home').click();
  await page.clock.fastForward('01:20:00');
  await page.getByText(/Time ran out.*See the result ›/).click();
  await see(page, 'mock-result', '0 of 22');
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
