import { pagesOf } from '../pages/index.js';
import { currentDocument, nextDocumentId } from './editions.js';
import { MAIN_TYPES } from './specs.js';

/** One of the eight can be photographed before anything is typed, and then has pages but no record. */
function onlyPhotographed(type, { documents, pages }) {
  const id = nextDocumentId(documents, type);
  return pagesOf(pages, id).length > 0 ? { id, type, fields: {} } : [];
}

/** Those of the eight that the worker has typed or photographed. `vault` is the situation with `pages`. */
export const papersAtHand = (vault) =>
  MAIN_TYPES.flatMap((type) => currentDocument(vault, type) ?? onlyPhotographed(type, vault));

/**
 * The images that an official may ask for: the first page of each of the eight papers, then each second page,
 * then any page. The whole photos and PDFs behind them can wait.
 */
export function urgentImageIds(vault) {
  const editions = (type) =>
    vault.documents.filter((document) => document.type === type && !document.trashedAt);
  const papers = MAIN_TYPES.flatMap((type) =>
    [...editions(type).reverse(), onlyPhotographed(type, vault)].flat(),
  );
  const pageLists = papers.map(({ id }) => pagesOf(vault.pages, id));
  const leading = [0, 1].flatMap((place) => pageLists.flatMap((pages) => pages[place] ?? []));
  return [...leading, ...vault.pages.filter(({ trashedAt }) => !trashedAt)].map(({ imageId }) => imageId);
}
