import assert from 'node:assert/strict';
import test from 'node:test';
import { lemmaFinder, russianWordsIn } from '../../domain/exam/glossary.js';
import { examLikeItems, itemTexts, readExamData, readLanguageFile } from '../../scripts/lib/examBank.js';
import { answer, finishRound, openExam, see, shownItem } from './support/exam.js';

const lemmaOf = lemmaFinder(readExamData('words/forms.json'));

/** Presses a button and waits for its sound to play to the end. */
async function listenTo(page, testId) {
  await page.evaluate(() => {
    window.heard = new Promise((resolve) => document.addEventListener('ended', () => resolve(), true));
  });
  await page.getByTestId(testId).click();
  await page.evaluate(() => window.heard);
}

test('a round ends with its mistakes, which fall due overnight, and a writing task fills its form', async (t) => {
  const { site, page } = await openExam(t, { language: 'hi' });
  const texts = itemTexts('hi');
  await page.getByTestId('level-1').click();
  await page.getByTestId('practice-law').click();
  await page.getByTestId('flag').click();
  await page.getByTestId('translate').click();
  await see(page, 'task-prompt-translation', texts[(await shownItem(page)).id].prompt);
  await finishRound(page, { mistakes: 4, onMarked: ({ level }) => assert.equal(level, 1) });
  await see(page, 'round-score', '10 में से 6');
  await page.getByTestId('round-mistake').nth(3).waitFor();
  await site.shot(page, 'exam-hi-mistakes');
  await page.getByTestId('practice-leave').click();
  await see(page, 'practice-mistakes', ': 4');
  await see(page, 'practice-flagged', ': 1');
  await see(page, 'practice-due', ': 0');
  await page.clock.fastForward('18:00:00');
  await see(page, 'practice-due', ': 4');

  await page.getByTestId('level-2').click();
  await page.getByTestId('by-task-type').click();
  await page.getByTestId('practice-writing').click();
  await page.getByTestId('typed-answer').fill('дoм');
  await page.getByText(/लैटिन अक्षर हैं: o/).waitFor();
  await page.getByTestId('show-keys').click();
  await page.getByTestId('key-а').click();
  await see(page, 'task-form', 'дoма');
  await page.getByTestId('practice-check').click();
  await see(page, 'task-form', texts[(await shownItem(page)).id].form.title);
  await site.shot(page, 'exam-hi-form');
});

test('on a small phone a tapped word gives its meaning and sound, and the answer leaves the question in view', async (t) => {
  const { site, page } = await openExam(t, { language: 'uz', viewport: { width: 320, height: 568 } });
  const meanings = readLanguageFile('uz/exam/words.json');
  const item = examLikeItems.find(({ slot, prompt }) => slot === 20 && prompt.includes(' гражданин '));
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.url()));
  await page.goto(`${site.url}/exam/practice?ids=${item.id}`);
  await page.getByTestId('task-prompt').getByText('гражданин', { exact: true }).click();
  await see(page, 'word-meanings', `граждани\u0301н${meanings.гражданин}`);
  await listenTo(page, 'word-sound');
  await site.shot(page, 'exam-uz-word');
  await page.getByTestId('words-of-a').click();
  await see(page, 'word-meanings', meanings[lemmaOf(russianWordsIn(item.options[0].text).at(-1))]);

  await answer(page, item, false);
  await see(page, 'verdict', 'Xato');
  const isInView = (testId) => {
    const element = document.querySelector(`[data-testid="${testId}"]`);
    const { left, top, bottom } = element.getBoundingClientRect();
    return [top + 2, bottom - 2].every((y) => element.contains(document.elementFromPoint(left + 2, y)));
  };
  await page.waitForFunction(isInView, 'task-prompt');
  await site.shot(page, 'exam-uz-marked');
  await page.getByTestId('practice-why').click();
  await page.waitForFunction(isInView, 'feedback');
  await site.shot(page, 'exam-uz-why');

  const sources = await Promise.all([...new Set(scripts)].map(async (url) => (await fetch(url)).text()));
  assert.equal(sources.filter((source) => source.includes('"s12-001":')).length, 1, 'one language is loaded');
});

test("someone who can't read Cyrillic starts with the letters, and the flag lesson has a flag", async (t) => {
  const { site, page } = await openExam(t, { language: 'hi' });
  await page.getByTestId('practice-today').click();
  await page.getByTestId('reads-no').click();
  await listenTo(page, 'letter-k');
  await site.shot(page, 'exam-hi-alphabet');
  await page.getByTestId('practise-familiar').click();
  await see(page, 'option-a', 'आ');
  await site.shot(page, 'exam-hi-letter');
  await finishRound(page);
  await page.getByTestId('practice-leave').click();
  await see(page, 'exam-alphabet', '1 / 5');
  await page.getByTestId('today-alphabet').click();
  await page.getByTestId('practise-deceptive').waitFor();

  await page.getByTestId('header-back').click();
  await page.getByTestId('exam-lessons').click();
  await page.getByTestId('lesson-symbols').click();
  await page.getByTestId('picture-in-lesson').locator('img').last().scrollIntoViewIfNeeded();
  await site.shot(page, 'exam-hi-lessons');
});

test('an EAEU worker is told that they need no exam, and an exam date in the past is questioned', async (t) => {
  const { site, page } = await openExam(t, { profile: { status: 'eaeu', citizenship: 'KGZ' } });
  await see(page, 'exam-not-needed', 'no exam');
  await page.getByTestId('exam-date').fill('01.03.2020');
  await see(page, 'exam-date-doubt', 'already passed');
  await page.getByTestId('study-reminder').click();
  await page.getByTestId('study-hour-7').click();
  await site.shot(page, 'exam-en-date');
  await page.reload();
  assert.equal(await page.getByTestId('exam-date').inputValue(), '');
});
