// An invented learner who learns, forgets, guesses and skips. Its numbers are assumptions, not measurements,
// and the forecast and the plan see nothing of it but its answers.
import {
  EXAM_LEVEL,
  guessChance,
  SKILLS,
  skillOf,
  SLOTS,
  slotsOf,
  topicOf,
} from '../../domain/exam/blueprint.js';
import { halved, logistic } from '../../domain/exam/numbers.js';

const SKIPPING_LEARNERS = 0.3;
const TASK_SPREAD = 0.6;
const FIRST_LEVEL_EASIER_BY = 1;
const LANGUAGE_HALF_LIFE_DAYS = 90;
const ANSWER_MEMORY = { chance: 0.6, halfLifeDays: 3 };
/** A fact lasts this many times longer after each meeting on a later day. */
const SPACING_GAIN = 2.5;

/** Times are days, with fractions. */
export function createLearner(facts, { next: random, between }) {
  const normal = (spread) =>
    spread * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());

  const russian = normal(1) - 0.8;
  const talents = new Map(SKILLS.map((skill) => [skill, russian + normal(0.5)]));
  const starts = new Map(SLOTS.map((slot) => [slot, talents.get(skillOf(slot)) + normal(0.3)]));
  const languageStep = 0.03 * Math.exp(normal(0.3));
  const factStep = between(0.3, 0.7);
  const firstHalfLife = between(3, 10);
  const skips = random() < SKIPPING_LEARNERS ? between(0.3, 0.9) : 0;
  const practice = new Map(SLOTS.map((slot) => [slot, { gain: 0, at: 0 }]));
  const [memories, difficulties, seenAt] = [new Map(), new Map(), new Map()];

  function memoryOf({ id, fact = id, slot }) {
    if (!memories.has(fact)) {
      const isKnown = random() < logistic(starts.get(slot) - 0.5);
      memories.set(fact, { strength: Number(isKnown), halfLife: isKnown ? Infinity : firstHalfLife, at: 0 });
    }
    return memories.get(fact);
  }
  for (const { id, slots } of facts) memoryOf({ id, slot: slots[0] });

  const recall = ({ strength, at, halfLife }, day) => strength * halved(day - at, halfLife);
  const gainIn = (slot, day) =>
    practice.get(slot).gain * halved(day - practice.get(slot).at, LANGUAGE_HALF_LIFE_DAYS);

  /** A history or law task takes both the fact and enough Russian to follow its wording. */
  function knowsChance(item, day, difficulty) {
    const skill = starts.get(item.slot) + gainIn(item.slot, day) - difficulty;
    const edge = item.level === EXAM_LEVEL ? skill : skill + FIRST_LEVEL_EASIER_BY;
    return topicOf(item.slot) === 'language'
      ? logistic(edge)
      : recall(memoryOf(item), day) * logistic(edge + 1.5);
  }

  return {
    skips,

    /** True, false, or null for a task left blank, which only an exam or a mock allows. */
    answer(item, day, maySkip) {
      if (!difficulties.has(item.id)) difficulties.set(item.id, normal(TASK_SPREAD));
      const since = day - (seenAt.get(item.id) ?? -Infinity);
      if (random() < ANSWER_MEMORY.chance * halved(since, ANSWER_MEMORY.halfLifeDays)) return true;
      if (random() < knowsChance(item, day, difficulties.get(item.id))) return true;
      return maySkip && random() < skips ? null : random() < guessChance(item.slot);
    },

    /** A task teaches its slot, and half as much the rest of its skill. A repeat teaches half as much Russian. */
    learn(item, day) {
      const step = languageStep * (seenAt.has(item.id) ? 0.5 : 1);
      for (const slot of slotsOf(skillOf(item.slot)))
        practice.set(slot, { gain: gainIn(slot, day) + (slot === item.slot ? step : step / 2), at: day });
      seenAt.set(item.id, day);
      if (topicOf(item.slot) === 'language') return;
      const memory = memoryOf(item);
      const kept = recall(memory, day);
      if (memory.strength > 0 && day - memory.at > 0.5) memory.halfLife *= SPACING_GAIN;
      Object.assign(memory, { strength: kept + (1 - kept) * factStep, at: day });
    },

    /** The true chance of getting right an exam task that it has never seen. */
    rightChance(item, day) {
      const knows = [-1.22, 0, 1.22].reduce(
        (total, z) => total + knowsChance(item, day, z * TASK_SPREAD) / 3,
        0,
      );
      return knows + (1 - knows) * (1 - skips) * guessChance(item.slot);
    },
  };
}
