import { asQuestion, cardRound, drillCards, letterCards, wordCards } from '../../../../domain/exam/cards.js';
import { forecastExam } from '../../../../domain/exam/forecast.js';
import { placementRound } from '../../../../domain/exam/mock.js';
import { buildRound } from '../../../../domain/exam/practice.js';
import { shuffled } from '../../../../domain/exam/shuffle.js';
import { todaysTasks } from '../../../../domain/exam/todaysTasks.js';
import { ALPHABET, DECK, DRILLS } from '../../../data/exam';

const named = (units, unit) => units.filter(({ id }) => !unit || id === unit);

const STEPS = new Map(
  Object.entries({
    placement: ({ study }) => placementRound(study),
    tasks: ({ study }) => todaysTasks(study, forecastExam(study)),
    words: ({ study, texts }) => cardRound(study, wordCards(DECK, texts.words)),
    drills({ study, texts, unit }) {
      const cards = named(DRILLS, unit).flatMap((drill) => drillCards(drill, texts.course));
      return cardRound(study, shuffled(cards, Math.random));
    },
    alphabet: ({ texts, language, unit }) =>
      named(ALPHABET, unit)
        .flatMap((lesson) => letterCards(lesson, language, texts.course))
        .map((card) => asQuestion(card)),
  }),
);

/**
 * The `{topic, items}` that a practice address asks for: a `step` of the plan, with a `unit` of the alphabet
 * or the drills; or from the bank a `mode`, a `scope`, a `level` or `ids` joined by commas.
 */
export function roundFor({ step, unit, mode, scope, level, ids }, learner) {
  if (STEPS.has(step)) return { topic: step, items: STEPS.get(step)({ ...learner, unit }) };
  return {
    topic: scope,
    items: buildRound(learner.study, { mode, scope, level: Number(level), ids: ids?.split(',') }),
  };
}
