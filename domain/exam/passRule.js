import { EXAM_BLUEPRINT, isInScope, slotsOf, TOPICS } from './blueprint.js';
import { sum } from './numbers.js';

const passMarkOf = (name) => EXAM_BLUEPRINT.parts.find((part) => part.name === name).passMark;
const PART_SLOTS = Object.fromEntries(EXAM_BLUEPRINT.parts.map(({ name }) => [name, slotsOf(name)]));
const WRITTEN_SLOTS = PART_SLOTS.language.filter((slot) => !isInScope(slot, 'listening'));

/** The chance of each score, from 0 up, on tasks with these chances. */
function scoreChances(chances) {
  const scores = [1, ...chances.map(() => 0)];
  for (const chance of chances)
    for (let score = chances.length; score >= 0; score -= 1)
      scores[score] = scores[score] * (1 - chance) + (score > 0 ? scores[score - 1] * chance : 0);
  return scores;
}

const chanceOfAtLeast = (mark, scores) => sum(scores.slice(Math.max(0, mark)));

/** The chance of passing the exam, each part alone, and each topic with its parts, given `chanceAt(slot)`. */
export function passChances(chanceAt) {
  const scoresOn = (slots) => scoreChances(slots.map(chanceAt));
  const parts = EXAM_BLUEPRINT.parts.map(({ name, passMark }) => ({
    name,
    chance: chanceOfAtLeast(passMark, scoresOn(PART_SLOTS[name])),
  }));
  const chanceOf = (name) => parts.find((part) => part.name === name).chance;
  // Listening counts towards language too, so the two are not independent.
  const written = scoresOn(WRITTEN_SLOTS);
  const language = sum(
    scoresOn(PART_SLOTS.listening).map((chance, heard) =>
      heard < passMarkOf('listening') ? 0 : chance * chanceOfAtLeast(passMarkOf('language') - heard, written),
    ),
  );
  const topics = TOPICS.map((name) => ({ name, chance: name === 'language' ? language : chanceOf(name) }));
  return { chance: topics.reduce((product, { chance }) => product * chance, 1), parts, topics };
}
