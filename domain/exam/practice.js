import { isInScope } from './blueprint.js';
import { dueTest } from './repeats.js';
import { shuffled, withShuffledOptions } from './shuffle.js';

export const ROUND_LENGTH = 10;

/** Each gives a test of progress records. */
const MODE_TESTS = {
  due: dueTest,
  new: () => (record) => !record?.seen,
  mistakes: () => (record) => record?.lastRight === false,
  flagged: () => (record) => Boolean(record?.flagged),
};
export const PRACTICE_MODES = Object.keys(MODE_TESTS);

/** Every filter that is given must hold. */
export function matchingItems(study, { mode, scope, level, ids }) {
  const isInMode = PRACTICE_MODES.includes(mode) ? MODE_TESTS[mode](study) : () => true;
  return study.items.filter(
    (item) =>
      (!scope || isInScope(item.slot, scope)) &&
      (!level || item.level === level) &&
      (!ids || ids.includes(item.id)) &&
      isInMode(study.progress.get(item.id)),
  );
}

/** Due ones first, then the least seen, and otherwise in the order given. */
export function inStudyOrder(study, list) {
  const isDue = dueTest(study);
  const rankOf = (record) => (isDue(record) ? -1 : (record?.seen ?? 0));
  return list
    .map((entry) => ({ entry, rank: rankOf(study.progress.get(entry.id)) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ entry }) => entry);
}

/** A list of ids is practised whole. */
export const buildRound = (study, filters, random = Math.random) =>
  inStudyOrder(study, shuffled(matchingItems(study, filters), random))
    .slice(0, filters.ids?.length ?? ROUND_LENGTH)
    .map((item) => withShuffledOptions(item, random));

/** How many of these items or cards were last answered right. */
export const scoreOn = ({ progress }, list) => ({
  score: list.filter(({ id }) => progress.get(id)?.lastRight).length,
  total: list.length,
});
