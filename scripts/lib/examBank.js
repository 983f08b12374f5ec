import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TOPICS } from '../../domain/exam/blueprint.js';
import { ROOT } from './run.js';

const DATA = join(ROOT, 'app/data/exam');

export const readExamData = (file) => JSON.parse(readFileSync(join(DATA, file), 'utf8'));

export const items = readdirSync(join(DATA, 'bank'))
  .sort()
  .flatMap((file) => readExamData(`bank/${file}`));
/** One language's translations and explanations, by item id. */
export const itemTexts = (language) =>
  Object.assign({}, ...TOPICS.map((topic) => readExamData(`texts/${language}/${topic}.json`)));
export const clips = readExamData('clips.json');

/** All the Russian that an item speaks or shows, apart from its options. */
export function wholePrompt({ clip, passage, prompt, form }) {
  const spoken = clips.find(({ id }) => id === clip)?.lines.map(({ text }) => text) ?? [];
  const formLines = form ? [form.title, ...form.rows.map((row) => row.filter(Boolean).join(': '))] : [];
  return [...spoken, passage, prompt, ...formLines].filter(Boolean).join('\n');
}
