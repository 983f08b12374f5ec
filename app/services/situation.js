import { memoizeOne } from 'memoize-one';
import { FACT_KINDS, factsFromRecords } from '../../domain/facts.js';
import { deriveSituation } from '../../domain/situation/index.js';

const NONE = [];
// Screens outlive their account for a moment at sign-out.
const NO_RECORDS = { list: () => NONE };

// Kept by account, so that a closed one leaves nothing behind.
const derivations = new WeakMap();

const derive = (reference, today, ...lists) =>
  deriveSituation(factsFromRecords((kind) => lists[FACT_KINDS.indexOf(kind)], reference, today));

/** Derived once for each change, however many ask. */
export function situationOf(records = NO_RECORDS, reference, today) {
  if (!derivations.has(records)) derivations.set(records, memoizeOne(derive));
  return derivations.get(records)(reference, today, ...FACT_KINDS.map((kind) => records.list(kind)));
}
