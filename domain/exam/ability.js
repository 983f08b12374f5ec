// An ability is the log-odds of knowing the answer to an unseen exam task.
import { guessChance, SKILLS, skillOf } from './blueprint.js';
import { halved, logistic, mean, sum } from './numbers.js';
import { DAY_MS } from './study.js';

const ABILITIES = Array.from({ length: 21 }, (_, index) => index / 2 - 5);
const ANY_LEARNER = { centre: -0.7, spread: 1.5 };
const SPREAD_BETWEEN_SKILLS = 1.3;
const HALF_LIFE = { answers: 25, days: 45 };
const ANSWERS_WEIGHED = 3 * HALF_LIFE.answers;

/** Someone who doesn't know guesses, unless they leave the task blank. */
export function rightChance(slot, ability, blankShare = 0) {
  const knows = logistic(ability);
  return knows + (1 - knows) * (1 - blankShare) * guessChance(slot);
}

/** How well each ability explains these answers, as a log-likelihood in which the latest weigh most. */
function fitsOf(answers, now) {
  const fits = ABILITIES.map(() => 0);
  answers.slice(0, ANSWERS_WEIGHED).forEach(({ slot, at, right, ease, turn }) => {
    const later = answers[0].turn - turn;
    const weight = halved(later, HALF_LIFE.answers) * halved((now - at) / DAY_MS, HALF_LIFE.days);
    ABILITIES.forEach((ability, index) => {
      const chance = rightChance(slot, ability + ease);
      fits[index] += weight * Math.log(right ? chance : 1 - chance);
    });
  });
  return fits;
}

/** The prior has long tails (Student's t), since someone good at Russian may know no law at all. */
function beliefAfter(prior, fits) {
  const weights = ABILITIES.map(
    (ability, index) => Math.exp(fits[index]) / (1 + ((ability - prior.centre) / prior.spread) ** 2 / 5) ** 3,
  );
  const average = (valueOf) =>
    sum(ABILITIES.map((ability, index) => weights[index] * valueOf(ability))) / sum(weights);
  const centre = average((ability) => ability);
  return { centre, spread: Math.sqrt(average((ability) => (ability - centre) ** 2)) };
}

/** Each skill's `{centre, spread}`. A skill with few answers leans on the others. */
export function estimateAbilities(answers, now) {
  const bySkill = new Map(SKILLS.map((skill) => [skill, []]));
  answers.forEach((answer) => bySkill.get(skillOf(answer.slot)).push(answer));
  const fits = SKILLS.map((skill) => fitsOf(bySkill.get(skill), now));
  const centre = mean(fits.map((fit) => beliefAfter(ANY_LEARNER, fit).centre));
  return Object.fromEntries(
    SKILLS.map((skill, index) => [
      skill,
      beliefAfter({ centre, spread: SPREAD_BETWEEN_SKILLS }, fits[index]),
    ]),
  );
}
