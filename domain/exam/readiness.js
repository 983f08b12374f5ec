import { EXAM_BLUEPRINT, SLOTS, slotsOf, TOPICS, topicOf } from './blueprint.js';
import { sum } from './numbers.js';
import { passChances } from './passRule.js';

const RECENT_PER_SLOT = 8;
const ANSWERS_NEEDED_PER_PART = 8;
// A slot has few answers, so it leans on its topic's rate as if on this many more.
const TOPIC_WEIGHT = 4;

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
