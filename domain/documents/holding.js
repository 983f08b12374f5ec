import { editionToEdit } from './opening.js';

/**
 * The edition that the worker `began` to type in (see `editionToEdit`), as it stands now. It never gives way to
 * another. `news` says what another phone has done to it since: `added`, `renewed` or `deleted`.
 */
export function heldEdition(situation, type, began) {
  const now = editionToEdit(situation, { type, id: began.id, isNew: true });
  if (now.isGone) return { ...began, news: 'deleted' };
  if (!now.document) return began;
  if (!began.document) return { ...now, news: 'added' };
  return now.isEarlier && !began.isEarlier ? { ...now, news: 'renewed' } : now;
}
