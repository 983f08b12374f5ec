import { EXAM_BLUEPRINT, isInScope, slotsOf } from './blueprint.js';
import { sum } from './numbers.js';

const passMarkOf = (name) => EXAM_BLUEPRINT.parts.find((part) => part.name === name).passMark;
const PART_SLOTS = Object.fromEntries(EXAM_BLUEPRINT.parts.map(({ name }) => [name, slotsOf(name)]));
const WRITTEN_SLOTS = PART_SLOTS.language.filter((slot) => !isInScope(slot, 'listening'));

/** The chance of each score, from 0 up, on tasks with these chances. */
function scoreChances(chances) {
  return chances.reduce(
    (scores, chance) =>
      [...scores, 0].map((stay, score) => stay * (1 - chance) + (scores[score - 1] ?? 0) * chance),
    [1],
  );
}

const chanceOfAtLeast = (mark, scores) => sum(scores.slice(Math.max(0, mark)));

/** The chance of passing the exam, and each part alone, given `chanceAt(slot)`. */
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
  return { chance: language * chanceOf('history') * chanceOf('law'), parts };
}
