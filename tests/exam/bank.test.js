import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { SHARES_CLIP_WITH, skillOf, SLOTS, topicOf } from '../../domain/exam/blueprint.js';
import { isRight, normalizeTyped, rightAnswers } from '../../domain/exam/marking.js';
import { withShuffledOptions } from '../../domain/exam/shuffle.js';
import {
  clips,
  items as russianItems,
  itemTexts,
  readExamData,
  wholePrompt,
} from '../../scripts/lib/examBank.js';
import { ROOT } from '../../scripts/lib/run.js';

const PICTURE_SLOT = 16;
const CYRILLIC = /[а-я]/i;
const SCRIPTS = {
  ru: CYRILLIC,
  uz: /[a-z]/i,
  tg: CYRILLIC,
  ky: CYRILLIC,
  hi: /\p{Script=Devanagari}/u,
  en: /[a-z]/i,
};
const TRANSLATED = Object.keys(SCRIPTS).filter((language) => language !== 'ru');

const texts = Object.fromEntries(Object.keys(SCRIPTS).map((language) => [language, itemTexts(language)]));
const inEach = (languages, pick) => Object.fromEntries(languages.map((code) => [code, pick(texts[code])]));
const items = russianItems.map((item) => ({
  ...item,
  translations: inEach(TRANSLATED, (byId) => byId[item.id]),
  explanation: inEach(Object.keys(SCRIPTS), (byId) => byId[item.id]?.explanation),
}));

const inSlot = (slot) => items.filter((item) => item.slot === slot);
const assertAll = (list, holds) =>
  assert.deepEqual(
    list.filter((entry) => !holds(entry)).map(({ id }) => id),
    [],
  );
const inSixLanguages = (texts) =>
  Object.entries(SCRIPTS).every(([language, script]) => script.test(texts[language] ?? '0'));

test('the bank has 440 items with unique ids: 20 or more a slot, and 8 with pictures', () => {
  assert.ok(items.length >= 440, `${items.length} items`);
  assert.equal(new Set(items.map(({ id }) => id)).size, items.length);
  assert.deepEqual(
    SLOTS.filter((slot) => inSlot(slot).length < (slot === PICTURE_SLOT ? 8 : 20)),
    [],
  );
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

test('explanations and lessons are in six languages, each in its script', () => {
  assertAll(
    items,
    ({ explanation }) => inSixLanguages(explanation) && new Set(Object.values(explanation)).size === 6,
  );
  const lessons = ['history', 'law', 'instructions'].flatMap((name) => readExamData(`lessons/${name}.json`));
  assertAll(lessons, ({ title, points }) => [title, ...points].every(inSixLanguages));
});

test('history and law are translated whole, and law names its article', () => {
  const isTranslated = ({ kind, options, translations }, language) =>
    SCRIPTS[language].test(translations[language].prompt) &&
    (kind !== 'choice' || options.every(({ id }) => translations[language].options[id]));
  assertAll(
    items.filter(({ slot }) => topicOf(slot) !== 'language'),
    (item) => TRANSLATED.every((language) => isTranslated(item, language)),
  );
  assertAll(
    items.filter(({ slot }) => topicOf(slot) === 'law'),
    ({ article }) => article,
  );
});

test('no two items are near-duplicates', () => {
  const wordsOf = (item) =>
    new Set(normalizeTyped(`${wholePrompt(item)} ${rightAnswers(item)}`).match(/[а-я\d]+/g));
  const worded = items.map((item) => ({ ...item, words: wordsOf(item) }));
  const overlap = (a, b) => [...a].filter((word) => b.has(word)).length / new Set([...a, ...b]).size;
  const isPair = (a, b) => a.clip && a.clip === b.clip && a.slot !== b.slot;
  assertAll(worded, (a) => worded.every((b) => a === b || isPair(a, b) || overlap(a.words, b.words) < 0.8));
});

test('the right option is the longest in fewer than 40% of the items', () => {
  const choices = items.filter(({ kind }) => kind === 'choice');
  const longest = choices.filter((item) =>
    item.options.every(({ id, text }) => id === item.answer || text.length < rightAnswers(item)[0].length),
  );
  assert.ok(longest.length < 0.4 * choices.length, `${longest.length} of ${choices.length}`);
});

test('every listening item has a bundled clip and a partner, and every picture is there', () => {
  const bundled = readFileSync(join(ROOT, 'app/data/exam/audio.js'), 'utf8');
  assert.ok(clips.length >= 40);
  assertAll(
    clips,
    ({ id }) =>
      bundled.includes(`${id}.mp3`) && statSync(join(ROOT, `assets/exam/audio/${id}.mp3`)).size > 5000,
  );
  assertAll(
    items.filter(({ slot }) => skillOf(slot) === 'listening'),
    ({ clip }) => clips.some(({ id }) => id === clip),
  );
  for (const [second, first] of Object.entries(SHARES_CLIP_WITH)) {
    assertAll(inSlot(first), ({ clip }) => inSlot(Number(second)).some((item) => item.clip === clip));
  }
  const pictures = readExamData('pictures.json');
  assertAll(inSlot(PICTURE_SLOT), ({ options }) => options.every(({ picture }) => pictures[picture]));
});

test('case 18: the right text earns the mark under every order of options, in every language', () => {
  const orders = ['012', '021', '102', '120', '201', '210'];
  const textIn = (item, option, language) =>
    item.translations?.[language]?.options?.[option.id] ?? option.text;
  assertAll(
    items.filter(({ options }) => options),
    (item) =>
      orders.every((order) => {
        const draws = [...order].map(Number);
        const shown = withShuffledOptions(item, () => draws.shift());
        return Object.keys(SCRIPTS).every((language) => {
          const wanted = textIn(
            item,
            item.options.find(({ id }) => id === item.answer),
            language,
          );
          return isRight(
            shown,
            shown.options.find((option) => textIn(shown, option, language) === wanted).id,
          );
        });
      }),
  );
});
