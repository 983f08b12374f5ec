import { skillOf } from '../../domain/exam/blueprint.js';
import { rightAnswers } from '../../domain/exam/marking.js';
import { mean } from '../../domain/exam/numbers.js';
import { shownPrompt } from './examBank.js';

const wholeText = (item) => [shownPrompt(item), ...(item.options ?? []).map(({ text }) => text)].join(' ');
const wordCount = (item) => wholeText(item).match(/[а-яё\d]+(?:-[а-яё\d]+)*/gi).length;
const percent = (holds) => (item) => 100 * Number(holds(item));
const says = (pattern) => percent((item) => pattern.test(wholeText(item)));
const inSkills =
  (...skills) =>
  ({ slot }) =>
    skills.includes(skillOf(slot));
const isLongestRight = (item) =>
  item.options.every(({ text }) => text.length <= rightAnswers(item)[0].length);

/** `centre` is the figure for one test centre's bank (August 2026), and ours must lie in `allowed`. */
const MEASURES = [
  { name: 'Words in a law task', covers: inSkills('law'), of: wordCount, centre: 22, allowed: [19, 26] },
  {
    name: 'Law tasks that say «иностранный гражданин», %',
    covers: inSkills('law'),
    of: says(/иностранн\S+ граждан/i),
    centre: 81,
    allowed: [71, 95],
  },
  {
    name: 'Law tasks that say «Российская Федерация», %',
    covers: inSkills('law'),
    of: says(/Российск\S+ Федераци/i),
    centre: 71,
    allowed: [61, 85],
  },
  {
    name: 'History and listening prompts that are a sentence to complete, %',
    covers: inSkills('history', 'listening'),
    of: percent(({ prompt }) => !prompt.includes('?')),
    centre: 98,
    allowed: [90, 100],
  },
  {
    name: 'Words in a reading task',
    covers: inSkills('reading'),
    of: wordCount,
    centre: 29,
    allowed: [26, 38],
  },
  {
    name: 'Words in a writing task',
    covers: inSkills('writing'),
    of: wordCount,
    centre: 27,
    allowed: [24, 35],
  },
  {
    name: 'No option is longer than the right one, %',
    covers: ({ kind }) => kind === 'choice',
    of: percent(isLongestRight),
    centre: 44,
    allowed: [30, 50],
  },
];

/** How near these items' wording is to the test centre's. */
export const measureLikeness = (items) =>
  MEASURES.map(({ name, covers, of, centre, allowed }) => ({
    name,
    ours: Math.round(mean(items.filter(covers).map(of))),
    centre,
    allowed,
  }));
