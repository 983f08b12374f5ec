import { pagesOf } from '../pages/index.js';
import { currentDocument, editionsOf, isOtherDocument, isRenewal, nextEditionId } from './editions.js';
import { isErased } from './trash.js';
import { documentFromValues } from './values.js';

export const NEW_PAPER = 'new';

/**
 * The paper that an editor opens on, as `{id, isNew}`. One of the eight that was not asked for by id gets
 * none, and follows whichever edition is in use. A new other paper takes up the id of an unsaved draft.
 */
export function openingId(situation, { type, askedId, draftIds, freshId }) {
  const { documents } = situation;
  if (askedId && askedId !== NEW_PAPER) return { id: askedId };
  if (!isOtherDocument({ type })) return {};
  const current = !askedId && currentDocument(situation, type);
  if (current) return { id: current.id };
  const isUnsaved = (id) => !isRenewal({ type, id }) && !documents.some((document) => document.id === id);
  return { id: draftIds.find(isUnsaved) ?? freshId, isNew: true };
}

/**
 * What the editor works on: the record `id`, its `document` once saved, the paper that it has `replaced`
 * while a renewal is typed, and its `earlier` editions. `isEarlier` marks one that is history itself.
 */
export function editionToEdit(situation, { type, id, isNew, renewalId }) {
  const { documents } = situation;
  const paper = { type, id };
  const editions = editionsOf(situation, paper);
  const document = id ? editions.find((edition) => edition.id === id) : editions[0];
  const nextId = nextEditionId(documents, paper);

  if (!document) {
    const trashed = id && documents.find((each) => each.id === id && each.type === type);
    if (trashed || (id && !isNew)) return { isGone: true, isInTrash: Boolean(trashed) && !isErased(trashed) };
    return { id: id ?? nextId, earlier: [] };
  }
  const isEarlier = document !== editions[0];
  if (!isEarlier && renewalId === nextId) return { id: nextId, replaced: document, earlier: [] };
  return { id: document.id, document, nextId, isEarlier, earlier: isEarlier ? [] : editions.slice(1) };
}

/** A new other paper has no row in the list until it is saved, so its first page saves it. */
export function editsForFirstPage(documents, paper, now) {
  const { type, id } = paper;
  if (!isOtherDocument(paper) || isRenewal(paper) || documents.some((document) => document.id === id))
    return [];
  return [{ kind: 'document', id, body: { ...documentFromValues(type, {}), updatedAt: now } }];
}

/** The id of a renewal of the `opened` paper that `isAskedFor`, or was typed or photographed but never saved. */
export function begunRenewalId(situation, { pages, draftIds, isAskedFor }, opened) {
  const { nextId } = editionToEdit(situation, opened);
  return isAskedFor || draftIds.includes(nextId) || pagesOf(pages, nextId).length > 0 ? nextId : undefined;
}
