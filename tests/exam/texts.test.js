import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import test from 'node:test';
import { RUSSIAN_INSTRUCTIONS } from '../../app/screens/exam/task/instructions.js';
import { asQuestion, drillCards, letterCards, wordCards } from '../../domain/exam/cards.js';
import { lemmaFinder, russianWordsIn } from '../../domain/exam/glossary.js';
import { withoutStress } from '../../domain/exam/marking.js';
import { RECORD_ID_PATTERN } from '../../domain/sync/records.js';
import {
  clips,
  items,
  itemTexts,
  readExamData,
  readLanguageFile,
  wholePrompt,
} from '../../scripts/lib/examBank.js';
import { ROOT } from '../../scripts/lib/run.js';
import { assertAll } from './assertAll.js';

const CYRILLIC = /[а-я]/i;
const SCRIPTS = {
  ru: CYRILLIC,
  uz: /[a-z]/i,
  tg: CYRILLIC,
  ky: CYRILLIC,
  hi: /\p{Script=Devanagari}/u,
  en: /[a-z]/i,
};

const [forms, deck, alphabet, drills, lessons] = [
  'words/forms',
  'words/deck',
  'alphabet',
  'drills',
  'lessons',
].map((name) => readExamData(`${name}.json`));
const letters = alphabet.flatMap((lesson) => lesson.letters);
const russianOf = (item) => [wholePrompt(item), ...(item.options ?? []).map(({ text }) => text)].join(' ');

test('every Russian word of the tasks, clips and instructions is in the glossary', () => {
  const text = [...items.map(russianOf), ...Object.values(RUSSIAN_INSTRUCTIONS)].join(' ');
  assertAll([...new Set(russianWordsIn(text))], lemmaFinder(forms));
});

test('the deck has about 600 words, each with its stress', () => {
  assert.ok(deck.length >= 550, `${deck.length} words`);
  assertAll(
    deck,
    ({ word, stressed }) =>
      withoutStress(stressed).toLowerCase() === word &&
      (/ё|\u0301/.test(stressed) ||
        stressed === stressed.toUpperCase() ||
        !/[аеиоуыэюя].*[аеиоуыэюя]/.test(word)),
  );
});

test('the course teaches all 33 letters, each in a word', () => {
  assert.equal(new Set(letters.map(({ letter }) => letter)).size, 33);
  assertAll(letters, ({ letter, word }) => word.includes(letter));
});

test('exam:bank prints each item with its answers and six explanations', () => {
  const rows = JSON.parse(
    execFileSync('node', ['scripts/print-exam-bank.js'], { cwd: ROOT, maxBuffer: 2 ** 24 }),
  );
  assert.equal(rows.length, items.length);
  assert.deepEqual(Object.keys(rows[0]), ['id', 'slot', 'prompt', 'options', 'answers', 'explanation']);
  assertAll(rows, ({ explanation }) => new Set(Object.values(explanation)).size === 6);
});

for (const [language, script] of Object.entries(SCRIPTS)) {
  const read = (name) => readLanguageFile(`${language}/exam/${name}.json`);
  const isWritten = (text) => script.test(text ?? '');
  const texts = itemTexts(language);
  const meanings = language === 'ru' ? {} : read('words');

  test(`${language}: every item is explained, and every card has three options and a record of its own`, () => {
    assertAll(items, ({ id }) => isWritten(texts[id]?.explanation));
    const cards = [
      ...wordCards(deck, meanings),
      ...alphabet.flatMap((lesson) => letterCards(lesson, language, read('course'))),
      ...drills.flatMap((drill) => drillCards(drill, read('course'))),
    ];
    assert.equal(new Set(cards.map(({ id }) => id)).size, cards.length);
    assertAll(cards, (card) => RECORD_ID_PATTERN.test(card.id) && asQuestion(card).options.length === 3);
  });

  test(`${language}: true and false are other words than right and wrong`, () => {
    const words = readLanguageFile(`${language}/screens/exam.json`);
    assert.equal(new Set([words.true, words.false, words.right, words.wrong]).size, 4);
  });
  if (language === 'ru') continue;

  test(`${language}: every task, passage, form and option is translated`, () => {
    assertAll(items, ({ id, kind, passage, form, options = [] }) => {
      const text = texts[id];
      return (
        isWritten(text.prompt) &&
        (!passage || isWritten(text.passage)) &&
        (!form || (isWritten(text.form?.title) && text.form.rows.length === form.rows.length)) &&
        (kind === 'trueFalse' || options.every((option) => text.options?.[option.id]))
      );
    });
  });

  test(`${language}: every clip, lesson and word is translated`, () => {
    const [ownClips, ownLessons, course] = ['clips', 'lessons', 'course'].map(read);
    assertAll(clips, ({ id, lines }) => ownClips[id]?.filter(isWritten).length === lines.length);
    assertAll(
      lessons,
      ({ id, points }) =>
        [ownLessons[id].title, ...ownLessons[id].points].filter(isWritten).length === points.length + 1,
    );
    assertAll([...Object.keys(forms), ...deck.map(({ word }) => word)], (lemma) => meanings[lemma]);
    assertAll(letters, ({ word }) => isWritten(course[withoutStress(word)]));
  });

  test(`${language}: «МВД» stays «МВД» in explanations`, () => {
    const russian = itemTexts('ru');
    assertAll(
      items,
      ({ id }) => !russian[id].explanation.includes('МВД') || texts[id].explanation.includes('МВД'),
    );
  });
}
