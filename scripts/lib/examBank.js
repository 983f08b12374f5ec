import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

const DATA = join(ROOT, 'app/data/exam');

export const readExamData = (file) => JSON.parse(readFileSync(join(DATA, file), 'utf8'));

export const items = readdirSync(join(DATA, 'bank'))
  .sort()
  .flatMap((file) => readExamData(`bank/${file}`));
export const clips = readExamData('clips.json');

/** All the Russian that an item speaks or shows, apart from its options. */
export function wholePrompt({ clip, passage, prompt }) {
  const spoken = clips.find(({ id }) => id === clip)?.lines.map(({ text }) => text) ?? [];
  return [...spoken, passage, prompt].filter(Boolean).join('\n');
}
