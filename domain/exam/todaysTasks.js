import { isInScope, SKILLS, skillOf, SLOTS, slotsOf, topicOf, TOPICS } from './blueprint.js';
import { suitedLevel } from './levels.js';
import { best, sum } from './numbers.js';
import { passChances } from './passRule.js';
import { dueTest, isAnsweredToday } from './repeats.js';
import { shuffled, withShuffledOptions } from './shuffle.js';

export const TASKS_A_DAY = 20;
/** How much of what is still unknown one task teaches: much of one fact, but little of a language. */
const TEACHES = { fact: 0.85, language: 0.008 };
/** By how often a fact has been met. The second meeting makes it last; after a few, it is the Russian that fails. */
const MEETING_WORTH = [1, 1.5, 1, 0.4, 0.15, 0.1];
const REPEAT_WORTH = 0.4;
/** Reading and writing earn few points for the effort, but nobody should first meet a form at the exam. */
const FEWEST_TASKS_OF_A_SKILL = 3;
const NUDGE = 0.01;

/** The slots in which a task on this subject helps. What one grammar task teaches serves the others too. */
const slotsTaught = ({ fact, slot }) => (fact ? [slot] : slotsOf(skillOf(slot)));

/** By how much its next task is expected to raise the chance of a right answer in each of those slots. */
function gainOf({ fact, share, chance, knows, meeting, items }, progress) {
  if (fact)
    return (
      TEACHES.fact *
      share *
      knows *
      (1 - chance) *
      (MEETING_WORTH[meeting?.times ?? 0] ?? MEETING_WORTH.at(-1))
    );
  return TEACHES.language * (1 - chance) * REPEAT_WORTH ** (progress.get(items[0].id)?.seen ?? 0);
}

const isAlike = (a, b) => a === b || (a.fact && a.fact === b.fact) || (a.clip && a.clip === b.clip);

/** For each skill, how much a gain in one of its slots raises the chance of passing. */
function leverages(slotChances) {
  const chanceWith = (skill) =>
    passChances((slot) => slotChances.get(slot) - (skillOf(slot) === skill ? NUDGE : 0)).chance;
  const chance = chanceWith(null);
  return new Map(SKILLS.map((skill) => [skill, (chance - chanceWith(skill)) / slotsOf(skill).length]));
}

/** Each subject with the items that could teach it today, the most useful first. */
function withItems(study, forecast, random) {
  const isDue = dueTest(study);
  const levels = new Map(TOPICS.map((topic) => [topic, suitedLevel(study, forecast, topic)]));
  // The least seen first, so that a fact comes back in other words; then a due mistake; then the suited level.
  function rankOf({ id, slot, level }) {
    const record = study.progress.get(id);
    const isDueMistake = isDue(record) && !record.lastRight;
    return 4 * (record?.seen ?? 0) - 2 * Number(isDueMistake) - Number(level === levels.get(topicOf(slot)));
  }
  const bySlot = new Map(SLOTS.map((slot) => [slot, []]));
  shuffled(study.items, random)
    .filter(({ id }) => !isAnsweredToday(study.progress.get(id), study))
    .map((item) => ({ item, rank: rankOf(item) }))
    .sort((a, b) => a.rank - b.rank)
    .forEach(({ item }) => bySlot.get(item.slot).push(item));
  return forecast.subjects
    .filter(({ meeting }) => !(meeting?.at >= study.dayStart))
    .map((subject) => ({
      ...subject,
      items: bySlot.get(subject.slot).filter(({ fact }) => fact === subject.fact),
    }));
}

/** By scope: the answers that the forecast still needs, and one task of each skill that is hardly tried. */
function tasksOwed({ items, progress }, { lacking }) {
  const tried = items.filter(({ id }) => progress.get(id)?.seen);
  const owed = { ...lacking };
  for (const skill of SKILLS)
    if (tried.filter(({ slot }) => skillOf(slot) === skill).length < FEWEST_TASKS_OF_A_SKILL)
      owed[skill] ||= 1;
  return owed;
}

/**
 * One by one, the task that raises the chance of passing most. So the weakest pass mark comes first, and in
 * it the facts that the exam asks most. Before that come the tasks that are owed.
 */
export function todaysTasks(study, forecast, random = Math.random) {
  const chanceIn = (slot) =>
    sum(forecast.subjects.map((subject) => (subject.slot === slot ? subject.share * subject.chance : 0)));
  const slotChances = new Map(SLOTS.map((slot) => [slot, chanceIn(slot)]));
  const owed = tasksOwed(study, forecast);
  const chosen = [];
  const countIn = (scope) => chosen.filter(({ slot }) => isInScope(slot, scope)).length;
  const worthOf = (subject, leverage) =>
    leverage.get(skillOf(subject.slot)) * slotsTaught(subject).length * gainOf(subject, study.progress);

  let subjects = withItems(study, forecast, random);
  while (chosen.length < TASKS_A_DAY) {
    subjects = subjects.filter(({ items }) => items.length > 0);
    if (subjects.length === 0) break;
    const leverage = leverages(slotChances);
    const lacking = Object.keys(owed).filter((scope) => countIn(scope) < owed[scope]);
    const subject = best(
      subjects,
      (each) => lacking.filter((scope) => isInScope(each.slot, scope)).length + worthOf(each, leverage),
    );
    const [item] = subject.items;
    chosen.push(item);
    const gain = gainOf(subject, study.progress);
    for (const slot of slotsTaught(subject)) slotChances.set(slot, slotChances.get(slot) + gain);
    subject.chance += gain;
    for (const other of subjects)
      if (other.fact === item.fact) other.items = other.items.filter((each) => !isAlike(each, item));
  }
  return chosen.map((item) => withShuffledOptions(item, random));
}
