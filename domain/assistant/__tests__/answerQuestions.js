import { readFileSync } from 'node:fs';
import { findTopics } from '../findTopics.js';

export function sureTopic(question, language) {
  const { ids, isSure } = findTopics(question, language);
  return isSure ? ids[0] : 'unknown';
}

/** A file of questions, each with the topic `found` and an `outcome`: right, declined ("I don't know") or wrong. */
export function answerQuestions(name) {
  const file = readFileSync(new URL(`questions/${name}.txt`, import.meta.url), 'utf8');
  return [...file.matchAll(/^\[(\w+)\]\n([^[]+)/gm)].flatMap(([, language, lines]) =>
    lines
      .trim()
      .split('\n')
      .map((line) => {
        const [acceptable, question] = line.split('|');
        const found = sureTopic(question, language);
        const miss = found === 'unknown' ? 'declined' : 'wrong';
        const outcome = acceptable.split(',').includes(found) ? 'right' : miss;
        return { language, question, acceptable, found, outcome };
      }),
  );
}
