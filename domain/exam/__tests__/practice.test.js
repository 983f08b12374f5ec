import assert from 'node:assert/strict';
import test from 'node:test';
import { asQuestion, cardRound, wordCards } from '../cards.js';
import { lemmaFinder, splitAtWords } from '../glossary.js';
import { buildRound, matchingItems } from '../practice.js';
import { progressAfter } from '../progress.js';
import { answersOf } from '../repeats.js';
import { DAY_MS } from '../study.js';
import { items, newStudy, now } from './learner.js';

const dueCount = (study) => matchingItems(study, { mode: 'due' }).length;

test('a round has ten items, due ones first, and each mode and level keeps to its own', () => {
  const study = newStudy()
    .answer(items.slice(0, 4), ({ id }) => id !== '1-0')
    .onDay(1);
  study.progress.set('9-0', { flagged: true });
  const idsOf = (filters) => buildRound(study, filters).map(({ id }) => id);
  assert.equal(idsOf({}).length, 10);
  assert.equal(idsOf({})[0], '1-0');
  assert.deepEqual(idsOf({ mode: 'mistakes' }), ['1-0']);
  assert.deepEqual(idsOf({ mode: 'flagged' }), ['9-0']);
  assert.deepEqual(idsOf({ mode: 'new', scope: 'writing', level: 1 }).sort(), ['7-10', '7-11', '7-8', '7-9']);
});

test('a repeat is due from the start of its day', () => {
  const study = newStudy().answer(items.slice(0, 4), () => false);
  assert.equal(dueCount(study), 0);
  assert.equal(dueCount({ ...study.onDay(1), now: study.dayStart }), 4);
});

test('a well-known item comes back on the eve of the exam, once', () => {
  const study = newStudy();
  for (const day of [-20, -10, 0]) study.onDay(day).answer([items[0]], () => true);
  assert.equal(dueCount(study.onDay(3)), 0);
  study.examDate = '2027-01-10';
  assert.deepEqual([dueCount(study.onDay(2)), dueCount(study.onDay(3))], [0, 1]);
  assert.deepEqual([dueCount(study.answer([items[0]], () => true)), dueCount(study.onDay(4))], [0, 0]);
});

test('an answer from a phone whose clock is behind is still recorded', () => {
  assert.equal(
    progressAfter(progressAfter(null, { right: true }, now), { right: false }, now - 5 * DAY_MS).seen,
    2,
  );
});

test('a record of 0.2.0 keeps its first and last answers when it gets another', () => {
  const { answers, ...old } = progressAfter(
    progressAfter(null, { right: false }, now),
    { right: true },
    now + DAY_MS,
  );
  assert.deepEqual(answersOf(old), answers);
  assert.deepEqual(progressAfter(old, { right: true }, now + 2 * DAY_MS).answers.slice(0, 2), answers);
});

const MEANINGS = { брат: 'brother', брать: 'to take', взять: 'to get, to take', закон: 'law', штраф: 'fine' };
const cards = wordCards(
  Object.keys(MEANINGS).map((word) => ({ word, stressed: word })),
  MEANINGS,
);

test('the deck goes in its order, and a missed word comes back first on the next day', () => {
  const study = newStudy()
    .answer(cards.slice(0, 2), ({ russian }) => russian === 'брат')
    .onDay(1);
  assert.deepEqual(
    cardRound(study, cards).map(({ russian }) => russian),
    ['брать', 'взять', 'закон', 'штраф', 'брат'],
  );
});

test('a synonym is never a wrong option', () => {
  const { options } = asQuestion(cards[1], () => 0);
  assert.deepEqual(
    options.map(({ text }) => text),
    ['to take', 'brother', 'law'],
  );
});

test('a text is split at its Russian words, whose forms lead to the dictionary', () => {
  assert.deepEqual(splitAtWords('«Кто-то» ждёт 5'), ['«', 'Кто-то', '» ', 'ждёт', ' 5']);
  assert.deepEqual(['Ждёт', 'constructor'].map(lemmaFinder({ ждать: 'жду ждёт' })), ['ждать', undefined]);
});
