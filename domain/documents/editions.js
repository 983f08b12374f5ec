import { OTHER_TYPES } from './specs.js';

// A paper and its renewals share the stem of their ids: `visa-1`, `visa-2`, or `<uuid>`, `<uuid>.2` for
// other papers. So two offline phones that add or renew the same paper edit one record.
export const isOtherDocument = ({ type }) => OTHER_TYPES.includes(type);

export function placeOf({ type, id = '' }) {
  if (!isOtherDocument({ type })) return { stem: `${type}-`, edition: Number(/-(\d+)$/.exec(id)?.[1] ?? 0) };
  const [, first, edition = 1] = /^(.*?)(?:\.(\d+))?$/.exec(id);
  return { stem: `${first}.`, edition: Number(edition) };
}

const areEditions = (one, other) => one.type === other.type && placeOf(one).stem === placeOf(other).stem;

export const isRenewal = (paper) => placeOf(paper).edition > 1;

/** The id that another edition of `paper` (`{type, id}`) gets. Trashed and erased ones keep theirs taken. */
export function nextEditionId(documents, paper) {
  const taken = documents
    .filter((document) => areEditions(document, paper))
    .map((each) => placeOf(each).edition);
  return `${placeOf(paper).stem}${Math.max(0, ...taken) + 1}`;
}

export const nextDocumentId = (documents, type) => nextEditionId(documents, { type });

// The rest read the situation, where inUse.js has put the editions in order.
const documentOf = ({ document }) => document;

/** The edition of `paper` that is in use, then the others. */
export const editionsOf = ({ papers }, paper) =>
  papers.map(documentOf).filter((document) => areEditions(document, paper));

/** Another edition is in use. */
export const isReplaced = ({ papers }, { id }) =>
  papers.some(({ document, isInUse }) => document.id === id && !isInUse);

/** The other papers in use, of one type or of all: by type, and the latest first within it. */
export const otherDocuments = ({ papers }, type) =>
  papers
    .filter((paper) => paper.isInUse && (type ? paper.type === type : isOtherDocument(paper)))
    .map(documentOf);

/** The document in use. Of several other papers of one type, the latest. */
export const currentDocument = ({ inUse }, type) => inUse[type]?.document ?? null;
