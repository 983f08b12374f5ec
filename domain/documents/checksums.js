const weightedSum = (digits, weights) =>
  weights.reduce((sum, weight, place) => sum + weight * Number(digits[place]), 0);

// Each INN check digit uses the tail of this row that is as long as the digits before it.
const INN_WEIGHTS = [3, 7, 2, 4, 10, 3, 5, 9, 4, 6, 8];
const PINFL_WEIGHTS = [7, 3, 1, 7, 3, 1, 7, 3, 1, 7, 3, 1, 7];
const SNILS_WEIGHTS = [9, 8, 7, 6, 5, 4, 3, 2, 1];

/** A company's INN has 10 digits and one check digit; a person's has 12 and two. */
export function innProblem(inn) {
  if (!/^(\d{10}|\d{12})$/.test(inn)) return 'innLength';
  const holds = (place) => (weightedSum(inn, INN_WEIGHTS.slice(-place)) % 11) % 10 === Number(inn[place]);
  return (inn.length === 10 ? [9] : [10, 11]).every(holds) ? null : 'innChecksum';
}

/** Uzbekistan's personal number: 13 digits and a check digit. */
export function pinflProblem(pinfl) {
  if (!/^\d{14}$/.test(pinfl)) return 'pinflLength';
  return weightedSum(pinfl, PINFL_WEIGHTS) % 10 === Number(pinfl[13]) ? null : 'pinflChecksum';
}

/** The worker's own INN. Ten digits would be their employer's. */
export const personalInnProblem = (inn) => (/^\d{12}$/.test(inn) ? innProblem(inn) : 'personalInnLength');

/** The pension insurance number: 9 digits and two check digits, where a remainder of 100 is written 00. */
export function snilsProblem(snils) {
  if (!/^\d{11}$/.test(snils)) return 'snilsLength';
  return (weightedSum(snils, SNILS_WEIGHTS) % 101) % 100 === Number(snils.slice(9)) ? null : 'snilsChecksum';
}
