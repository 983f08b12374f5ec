import assert from 'node:assert/strict';
import test from 'node:test';
import {
  EXAM_LEVEL,
  FIRST_LEVEL,
  SHARES_CLIP_WITH,
  skillOf,
  SLOTS,
  topicOf,
} from '../../domain/exam/blueprint.js';
import { isRight, normalizeTyped, rightAnswers } from '../../domain/exam/marking.js';
import { withShuffledOptions } from '../../domain/exam/shuffle.js';
import { clips, examLikeItems, items, readExamData, wholePrompt } from '../../scripts/lib/examBank.js';
import { measureLikeness } from '../../scripts/lib/examLikeness.js';
import { measureTricks } from '../../scripts/lib/examTricks.js';
import { assertAll } from './assertAll.js';

const PICTURE_SLOT = 16;
const facts = readExamData('facts.json');
const inSlot = (list, slot) => list.filter((item) => item.slot === slot);

test('the bank has 704 items with unique ids, and exam-like ones for ten mocks without a repeat', () => {
  assert.ok(items.length >= 704, `${items.length} items`);
  assert.equal(new Set(items.map(({ id }) => id)).size, items.length);
  assertAll(items, ({ level }) => [FIRST_LEVEL, EXAM_LEVEL].includes(level));
  assertAll(SLOTS, (slot) => inSlot(examLikeItems, slot).length >= 10);
});

test('each item has distinct options and one answer, or words to type', () => {
  assertAll(items, ({ kind, options, answer, accepted }) => {
    if (kind === 'typed') return accepted.length > 0 && accepted.every((word) => /^[а-яё-]+$/i.test(word));
    const count = kind === 'trueFalse' ? 2 : 3;
    return (
      new Set(options.map(({ text }) => text)).size === count &&
      options.filter(({ id }) => id === answer).length === 1
    );
  });
});

test('each of the 102 facts is asked in its own slots by two exam-like items, and by more if the exam asks it often', () => {
  assert.equal(facts.length, 102);
  assertAll(facts, ({ id, slots, weight }) => {
    const asking = examLikeItems.filter(({ fact, slot }) => fact === id && slots.includes(slot));
    return asking.length >= (weight > 2 ? 3 : 2) && slots.every((slot) => inSlot(asking, slot).length > 0);
  });
  assertAll(items, ({ fact }) => !fact || facts.some(({ id }) => id === fact));
});

test("exam-like items are worded as the test centre's are, and their writing tasks have a form", () => {
  assertAll(measureLikeness(examLikeItems), ({ ours, allowed: [low, high] }) => ours >= low && ours <= high);
  assertAll(
    examLikeItems.filter(({ slot }) => skillOf(slot) === 'writing'),
    ({ form }) => form.rows.filter(([, value]) => value.includes('___')).length === 1,
  );
});

test('no trick beats guessing by more than 10 points in any part', () => {
  for (const list of [examLikeItems, items])
    assertAll(Object.entries(measureTricks(list)), ([, gains]) => Math.max(...Object.values(gains)) <= 10);
});

test('a law item names its article', () => {
  assertAll(items, ({ slot, article }) => topicOf(slot) !== 'law' || article);
});

test('no two items are near-duplicates', () => {
  const wordsOf = (item) =>
    new Set(normalizeTyped(`${wholePrompt(item)} ${rightAnswers(item)}`).match(/[а-я\d]+/g));
  const worded = items.map((item) => ({ ...item, words: wordsOf(item) }));
  function overlap(a, b) {
    const common = [...a].filter((word) => b.has(word)).length;
    return common / (a.size + b.size - common);
  }
  const isPair = (a, b) => a.clip && a.clip === b.clip;
  assertAll(worded, (a, index) =>
    worded.slice(0, index).every((b) => isPair(a, b) || overlap(a.words, b.words) < 0.8),
  );
});

test('every listening item has a clip and a partner of its level, and every picture is there', () => {
  assertAll(items, ({ slot, clip }) => skillOf(slot) !== 'listening' || clips.some(({ id }) => id === clip));
  for (const [second, first] of Object.entries(SHARES_CLIP_WITH)) {
    const partners = inSlot(items, Number(second));
    assertAll(inSlot(items, first), ({ clip, level }) =>
      partners.some((item) => item.clip === clip && item.level === level),
    );
  }
  const pictures = readExamData('pictures.json');
  assertAll(inSlot(items, PICTURE_SLOT), ({ options }) => options.every(({ picture }) => pictures[picture]));
  const symbols = readExamData('lessons.json').find(({ id }) => id === 'symbols');
  assertAll(symbols.points, (point) => point.pictures.every((name) => pictures[name]));
});

test('the right text earns the mark under every order of options', () => {
  const orders = ['012', '021', '102', '120', '201', '210'];
  assertAll(
    items.filter(({ options }) => options),
    (item) =>
      orders.every((order) => {
        const draws = [...order].map(Number);
        const shown = withShuffledOptions(item, () => draws.shift());
        return isRight(shown, shown.options.find(({ text }) => text === rightAnswers(item)[0]).id);
      }),
  );
});
