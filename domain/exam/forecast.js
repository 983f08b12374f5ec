import { estimateAbilities, rightChance } from './ability.js';
import { isInScope, skillOf, SLOTS } from './blueprint.js';
import { factEase, gatherEvidence } from './evidence.js';
import { factSharesIn } from './facts.js';
import { isAnswered } from './marking.js';
import { best, halved, logistic, mean, sum } from './numbers.js';
import { passChances } from './passRule.js';

/** Listening is a part of language, so these come to 30 answers. */
const ANSWERS_NEEDED = { language: 14, listening: 6, history: 8, law: 8 };
const SAFE_PART = 0.95;
/** Three equally likely abilities, in spreads from the centre, stand for all that the answers allow. */
const DOUBTS = [-1.22, 0, 1.22];
/** The estimate from single answers weighs as much as this many fresh mocks' verdicts. */
const WORTH_IN_MOCKS = 5;
const VERDICT_HALF_LIFE_ANSWERS = 60;
const BLANKS_HALF_LIFE_MOCKS = 2;

function answersNeeded(answers) {
  function lacking(part) {
    let count = ANSWERS_NEEDED[part];
    for (let at = 0; at < answers.length && count > 0; at += 1)
      if (isInScope(answers[at].slot, part)) count -= 1;
    return count;
  }
  return Object.fromEntries(Object.keys(ANSWERS_NEEDED).map((part) => [part, lacking(part)]));
}

/** Of the mock tasks that the learner did not know, the share left blank. A third of guesses came out right. */
function blankShareOf(mocks) {
  const count = (holds) =>
    sum(mocks.map(({ tasks }, later) => halved(later, BLANKS_HALF_LIFE_MOCKS) * tasks.filter(holds).length));
  const blanks = count(({ given }) => !isAnswered(given));
  return blanks / (blanks + 1.5 * count(({ given, right }) => isAnswered(given) && !right) + 1);
}

/** `answers` come latest first. */
function answersSince(time, answers) {
  const firstEarlier = answers.findIndex(({ at }) => at <= time);
  return firstEarlier < 0 ? answers.length : firstEarlier;
}

/** Whole mocks show what single answers cannot, such as tasks that are always skipped. */
function verdictWeigher({ mocks, answers }) {
  const weights = mocks.map(({ at }) => halved(answersSince(at, answers), VERDICT_HALF_LIFE_ANSWERS));
  return (chance, hasPassed) => {
    const passes = sum(weights.filter((_, index) => hasPassed(mocks[index])));
    return (WORTH_IN_MOCKS * chance + passes) / (WORTH_IN_MOCKS + sum(weights));
  };
}

const subjectsOf = (slot, { facts, now }, meetings) =>
  factSharesIn(slot, facts).map(({ fact, share }) => {
    const meeting = meetings.get(fact);
    return { slot, fact, share, ease: factEase(meeting, now), meeting };
  });

/**
 * @typedef {object} Forecast
 * @property {number | null} chance Of passing today; null while more answers are needed.
 * @property {number} answersNeeded
 * @property {Record<string, number>} lacking The same for each part.
 * @property {{name: string, chance: number}[]} parts
 * @property {string | null} weakest The part most likely to fail; null once all are safe.
 * @property {{slot: number, fact?: string, share: number, chance: number, knows: number, meeting?: object}[]} subjects
 *
 * @param {import('./study.js').Study} study
 * @returns {Forecast}
 */
export function forecastExam(study) {
  const evidence = gatherEvidence(study);
  const abilities = estimateAbilities(evidence.answers, study.now);
  const blankShare = blankShareOf(evidence.mocks);
  const subjects = new Map(SLOTS.map((slot) => [slot, subjectsOf(slot, study, evidence.meetings)]));
  function chanceOn({ slot, ease }, doubt) {
    const { centre, spread } = abilities[skillOf(slot)];
    return rightChance(slot, centre + doubt * spread + ease, blankShare);
  }

  const outcomes = DOUBTS.map((doubt) =>
    passChances((slot) => sum(subjects.get(slot).map((subject) => subject.share * chanceOn(subject, doubt)))),
  );
  const averaged = (list) =>
    outcomes[0][list].map(({ name }, index) => ({
      name,
      chance: mean(outcomes.map((outcome) => outcome[list][index].chance)),
    }));
  const withVerdicts = verdictWeigher(evidence);
  const parts = averaged('parts').map(({ name, chance }) => ({
    name,
    chance: withVerdicts(chance, ({ failedParts }) => !failedParts.includes(name)),
  }));
  const fromAnswers = averaged('topics').reduce((product, { chance }) => product * chance, 1);
  const weakest = best(parts, ({ chance }) => -chance);
  const lacking = answersNeeded(evidence.answers);
  const needed = Math.max(lacking.language, lacking.listening) + lacking.history + lacking.law;
  return {
    chance: needed > 0 ? null : withVerdicts(fromAnswers, ({ passed }) => passed),
    answersNeeded: needed,
    lacking,
    parts,
    weakest: weakest.chance < SAFE_PART ? weakest.name : null,
    subjects: [...subjects.values()].flat().map((subject) => ({
      ...subject,
      chance: chanceOn(subject, 0),
      knows: logistic(abilities[skillOf(subject.slot)].centre + subject.ease),
    })),
  };
}
