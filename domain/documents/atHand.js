import { pagesOf } from '../pages/index.js';
import { currentDocument, nextDocumentId } from './editions.js';
import { DOCUMENT_TYPES } from './specs.js';

/** One of the eight can be photographed before anything is typed, and then has pages but no record. */
function onlyPhotographed(type, { documents, pages }) {
  const id = nextDocumentId(documents, type);
  return pagesOf(pages, id).length > 0 ? { id, type, fields: {} } : [];
}

/** Those of the eight that the worker has typed or photographed. */
export const papersAtHand = (vault) =>
  DOCUMENT_TYPES.flatMap((type) => currentDocument(vault.documents, type) ?? onlyPhotographed(type, vault));

/** The images that an official asks for: the first page of each paper at hand, and then each second page. */
export function urgentImageIds(vault) {
  const pageLists = papersAtHand(vault).map(({ id }) => pagesOf(vault.pages, id));
  return [0, 1].flatMap((place) => pageLists.flatMap((pages) => pages[place]?.imageId ?? []));
}
