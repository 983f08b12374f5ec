// Checks the calibration of "Am I ready?" on simulated learners, who do not learn while they answer.
import { SLOTS, topicOf, TOPICS } from '../domain/exam/blueprint.js';
import { markExam } from '../domain/exam/marking.js';
import { estimateReadiness } from '../domain/exam/readiness.js';

const LEARNERS = 4000;
const BANDS = 5;
const MODULUS = 2 ** 31 - 1;

let seed = 1;
const random = () => (seed = (seed * 48271) % MODULUS) / MODULUS;
const normal = (spread) => spread * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
const mean = (numbers) => numbers.reduce((sum, number) => sum + number, 0) / numbers.length;

function simulateLearner(answersPerSlot) {
  const general = 0.5 + normal(0.8);
  const topicSkill = new Map(TOPICS.map((topic) => [topic, general + normal(0.5)]));
  const slotSkill = new Map(SLOTS.map((slot) => [slot, topicSkill.get(topicOf(slot)) + normal(0.5)]));
  const answersRight = (slot) => random() < 1 / 3 + 2 / 3 / (1 + Math.exp(-slotSkill.get(slot)));

  const items = SLOTS.flatMap((slot) =>
    Array.from({ length: answersPerSlot }, (_, n) => ({ id: `${slot}-${n}`, slot })),
  );
  const progress = new Map(
    items.map(({ id, slot }) => [id, { firstAt: '2027-01-06', firstRight: answersRight(slot) }]),
  );
  const exam = SLOTS.map((slot) => ({ item: { slot, answer: 'a' }, given: answersRight(slot) ? 'a' : 'b' }));
  return { chance: estimateReadiness({ items, progress }).chance, passed: Number(markExam(exam).passed) };
}

for (const answersPerSlot of [2, 8]) {
  const learners = Array.from({ length: LEARNERS }, () => simulateLearner(answersPerSlot));
  console.log(`${answersPerSlot} answers a slot`);
  console.table(
    Array.from({ length: BANDS }, (_, band) =>
      learners.filter(({ chance }) => Math.min(BANDS - 1, Math.floor(chance * BANDS)) === band),
    ).map((group) => ({
      learners: group.length,
      estimated: Math.round(100 * mean(group.map(({ chance }) => chance))),
      passed: Math.round(100 * mean(group.map(({ passed }) => passed))),
    })),
  );
}
