import assert from 'node:assert/strict';
import test from 'node:test';
import { itemTexts, readLanguageFile } from '../../scripts/lib/examBank.js';
import { finishRound, hearOut, openExam, see, sitMock } from './support/exam.js';

test('a Tajik beginner goes from placement through three days to a mock, offline', async (t) => {
  const { site, page } = await openExam(t, { language: 'tg', isOffline: true });
  const texts = itemTexts('tg');
  const clips = readLanguageFile('tg/exam/clips.json');

  async function isReadInTajik({ id, clip, slot }) {
    await see(page, 'feedback', texts[id].explanation);
    await see(page, 'task-prompt-translation', texts[id].prompt);
    if (clip) await see(page, 'transcript', clips[clip][0]);
    if ([1, 5, 20].includes(slot)) await site.shot(page, `exam-tg-marked-${slot}`);
  }
  async function doStep(name, options) {
    await finishRound(page, options);
    await site.shot(page, `exam-tg-${name}-result`);
    await page.getByTestId('practice-leave').click();
    await see(page, `today-${name}`, 'Тайёр');
  }
  async function nextStep(name, options) {
    await page.getByTestId('practice-today').click();
    await doStep(name, options);
  }
  async function nextDay() {
    await page.getByTestId('today-done').waitFor();
    await page.clock.fastForward('24:00:00');
    await page.getByTestId('practice-today').waitFor();
  }

  await see(page, 'exam-target', 'Муҳлати имтиҳон');
  await see(page, 'exam-readiness', 'Боз 30 ҷавоб');
  await site.shot(page, 'exam-tg-first-day');
  await page.getByTestId('practice-today').click();
  await page.getByTestId('reads-yes').click();
  await doStep('placement', { mistakes: 10, onMarked: isReadInTajik });
  await see(page, 'exam-readiness', 'Боз 18 ҷавоб');
  await nextStep('tasks', { mistakes: 16 });
  const firstChance = Number(await page.getByTestId('pass-chance').getAttribute('aria-valuenow'));
  assert.ok(firstChance <= 15, `${firstChance}%`);
  await see(page, 'streak', '1');

  await nextDay();
  await page.reload();
  await see(page, 'today-drills', 'Машқи шунидан');
  await site.shot(page, 'exam-tg-second-day');
  await nextStep('drills', { mistakes: 2 });
  await nextStep('tasks');
  await nextStep('words', { mistakes: 1 });
  await see(page, 'streak', '2');
  await page.getByTestId('exam-date').fill('11.01.2027');
  await see(page, 'exam-target', /^Имтиҳон: 11/);

  await nextDay();
  await page.getByTestId('today-mock').click();
  await page.getByTestId('clip-play').click();
  assert.ok((await hearOut(page)) > 2);
  await sitMock(page, [3, 9, 14, 21]);
  await see(page, 'mock-result', /Гузаштед.*18 аз 22/);
  await page.getByTestId('header-back').click();
  await see(page, 'streak', '3');
  assert.ok(Number(await page.getByTestId('pass-chance').getAttribute('aria-valuenow')) > firstChance);
});
