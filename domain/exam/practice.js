import { isInScope } from './blueprint.js';
import { isDue } from './progress.js';
import { shuffled, withShuffledOptions } from './shuffle.js';

const ROUND_LENGTH = 10;

const MODE_FILTERS = {
  due: isDue,
  new: (record) => !record?.seen,
  mistakes: (record) => record?.lastRight === false,
  flagged: (record) => Boolean(record?.flagged),
};
export const PRACTICE_MODES = Object.keys(MODE_FILTERS);

/** `study` is `{items, progress, now, examDate}`. Every filter that is given must hold. */
export function matchingItems(study, { mode, scope, ids }) {
  return study.items.filter(
    ({ id, slot }) =>
      (!scope || isInScope(slot, scope)) &&
      (!ids || ids.includes(id)) &&
      (!PRACTICE_MODES.includes(mode) || MODE_FILTERS[mode](study.progress.get(id), study)),
  );
}

/** Due items come first, then the least seen. A list of ids is practised whole. */
export function buildRound(study, filters, random = Math.random) {
  const rank = ({ id }) => (isDue(study.progress.get(id), study) ? -1 : (study.progress.get(id)?.seen ?? 0));
  return shuffled(matchingItems(study, filters), random)
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, filters.ids?.length ?? ROUND_LENGTH)
    .map((item) => withShuffledOptions(item, random));
}

/** How many of a scope's items were last answered right. */
export function scopeScore(study, scope) {
  const items = matchingItems(study, { scope });
  return { score: items.filter(({ id }) => study.progress.get(id)?.lastRight).length, total: items.length };
}
