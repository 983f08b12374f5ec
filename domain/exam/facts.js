import { sum } from './numbers.js';

/** What a slot may ask, as `{slot, fact, share}`. A language slot has no facts, and is one entry. */
export function factSharesIn(slot, facts) {
  const asked = facts.filter(({ slots }) => slots.includes(slot));
  if (asked.length === 0) return [{ slot, share: 1 }];
  const weights = asked.map(({ weight, slots }) => weight / slots.length);
  const total = sum(weights);
  return asked.map(({ id }, index) => ({ slot, fact: id, share: weights[index] / total }));
}
