import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { EXAM_LEVEL, TOPICS } from '../../domain/exam/blueprint.js';
import { ROOT } from './run.js';

const DATA = join(ROOT, 'app/data/exam');

export const readExamData = (file) => JSON.parse(readFileSync(join(DATA, file), 'utf8'));
export const readLanguageFile = (file) => JSON.parse(readFileSync(join(ROOT, 'languages', file), 'utf8'));

export const items = readdirSync(join(DATA, 'bank'))
  .sort()
  .flatMap((file) => readExamData(`bank/${file}`));
export const examLikeItems = items.filter(({ level }) => level === EXAM_LEVEL);
/** One language's translations and explanations, by item id. */
export const itemTexts = (language) =>
  Object.assign({}, ...TOPICS.map((topic) => readLanguageFile(`${language}/exam/${topic}.json`)));
export const clips = readExamData('clips.json');

/** What the alphabet and the drills say, as `{id, spoken}`. */
export function courseSounds() {
  const letters = readExamData('alphabet.json').flatMap((lesson) => lesson.letters);
  const phrases = readExamData('drills.json').flatMap(({ sets }) => sets.flat());
  return [
    ...letters.flatMap(({ sound, syllables }) => (sound ? { id: sound, spoken: syllables } : [])),
    ...letters.map(({ wordSound, word }) => ({ id: wordSound, spoken: word })),
    ...phrases.map(({ sound, russian }) => ({ id: sound, spoken: russian })),
  ];
}

/** The Russian that an item shows, apart from its options. */
export function shownPrompt({ passage, prompt, form }) {
  const formLines = form ? [form.title, ...form.rows.map((row) => row.filter(Boolean).join(': '))] : [];
  return [passage, prompt, ...formLines].filter(Boolean).join('\n');
}

/** The same, after what its clip says. */
export function wholePrompt(item) {
  const spoken = clips.find(({ id }) => id === item.clip)?.lines.map(({ text }) => text) ?? [];
  return [...spoken, shownPrompt(item)].join('\n');
}
