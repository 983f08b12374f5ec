import { readFileSync } from 'node:fs';
import { findTopics } from '../findTopics.js';
import { UNKNOWN } from '../topics.js';

/** A file of questions, each with the topic `found` and an `outcome`: right, declined ("I don't know") or wrong. */
export function answerQuestions(name) {
  const file = readFileSync(new URL(`questions/${name}.txt`, import.meta.url), 'utf8');
  return [...file.matchAll(/^\[(\w+)\]\n([^[]+)/gm)].flatMap(([, language, lines]) =>
    lines
      .trim()
      .split('\n')
      .map((line) => {
        const [acceptable, question] = line.split('|');
        const [found = UNKNOWN] = findTopics(question, language);
        const miss = found === UNKNOWN ? 'declined' : 'wrong';
        const outcome = acceptable.split(',').includes(found.id) ? 'right' : miss;
        return { language, question, acceptable, found: found.id, outcome };
      }),
  );
}
