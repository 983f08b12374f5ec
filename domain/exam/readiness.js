import { EXAM_BLUEPRINT, isInScope, SLOTS, TOPICS, topicOf } from './blueprint.js';

const RECENT_PER_SLOT = 8;
const ANSWERS_NEEDED_PER_PART = 8;
// A slot has few answers, so it leans on its topic's rate as if on this many more.
const TOPIC_WEIGHT = 4;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const passMarkOf = (name) => EXAM_BLUEPRINT.parts.find((part) => part.name === name).passMark;
const slotsOf = (scope) => SLOTS.filter((slot) => isInScope(slot, scope));

/** The chance of each score, from 0 up, on tasks with these chances. */
function scoreChances(chances) {
  return chances.reduce(
    (scores, chance) =>
      [...scores, 0].map((stay, score) => stay * (1 - chance) + (scores[score - 1] ?? 0) * chance),
    [1],
  );
}

const chanceOfAtLeast = (mark, chances) => sum(scoreChances(chances).slice(Math.max(0, mark)));

/** The chance of passing the exam, and each part alone, given `chanceAt(slot)`. */
export function passChances(chanceAt) {
  const parts = EXAM_BLUEPRINT.parts.map(({ name, passMark }) => ({
    name,
    chance: chanceOfAtLeast(passMark, slotsOf(name).map(chanceAt)),
  }));
  const chanceOf = (name) => parts.find((part) => part.name === name).chance;
  // Listening counts towards language too, so the two are not independent.
  const written = slotsOf('language')
    .filter((slot) => !isInScope(slot, 'listening'))
    .map(chanceAt);
  const language = sum(
    scoreChances(slotsOf('listening').map(chanceAt)).map((chance, heard) =>
      heard < passMarkOf('listening') ? 0 : chance * chanceOfAtLeast(passMarkOf('language') - heard, written),
    ),
  );
  return { chance: language * chanceOf('history') * chanceOf('law'), parts };
}

/** Only first answers count, since a repeat measures memory of our item and the exam has other items. */
function recentFirstAnswers({ items, progress }, slot) {
  return items
    .filter((item) => item.slot === slot && progress.get(item.id)?.firstAt)
    .map(({ id }) => progress.get(id))
    .sort((a, b) => Date.parse(b.firstAt) - Date.parse(a.firstAt))
    .slice(0, RECENT_PER_SLOT)
    .map(({ firstRight }) => Number(firstRight));
}

/** `{chance, weakest}`. While it is too early to tell, `chance` is null and `weakest` needs more answers. */
export function estimateReadiness(study) {
  const answers = new Map(SLOTS.map((slot) => [slot, recentFirstAnswers(study, slot)]));
  const answersIn = (scope) => slotsOf(scope).flatMap((slot) => answers.get(slot));
  const untried = EXAM_BLUEPRINT.parts.find(({ name }) => answersIn(name).length < ANSWERS_NEEDED_PER_PART);
  if (untried) return { chance: null, weakest: untried.name };

  const rates = new Map(
    TOPICS.map((topic) => [topic, (sum(answersIn(topic)) + 1) / (answersIn(topic).length + 2)]),
  );
  const { chance, parts } = passChances(
    (slot) =>
      (sum(answers.get(slot)) + TOPIC_WEIGHT * rates.get(topicOf(slot))) /
      (answers.get(slot).length + TOPIC_WEIGHT),
  );
  return { chance, weakest: parts.sort((a, b) => a.chance - b.chance)[0].name };
}
