import { OTHER_TYPES } from './specs.js';

// A paper and its renewals share the stem of their ids: `visa-1`, `visa-2`, or `<uuid>`, `<uuid>.2` for
// other papers. So two offline phones that add or renew the same paper edit one record.
export const isOtherPaper = ({ type }) => OTHER_TYPES.includes(type);

function placeOf({ type, id = '' }) {
  if (!isOtherPaper({ type })) return { stem: `${type}-`, edition: Number(/-(\d+)$/.exec(id)?.[1] ?? 0) };
  const [, first, edition = 1] = /^(.*?)(?:\.(\d+))?$/.exec(id);
  return { stem: `${first}.`, edition: Number(edition) };
}

const isLive = ({ trashedAt }) => !trashedAt;

function newestFirst(documents, paper) {
  const { stem } = placeOf(paper);
  return documents
    .filter((document) => document.type === paper.type && placeOf(document).stem === stem)
    .sort((a, b) => placeOf(b).edition - placeOf(a).edition);
}

export const isRenewal = (paper) => placeOf(paper).edition > 1;

/** The edition of `paper` (`{type, id}`) that is in use, then those that it replaced. */
export const editionsOf = (documents, paper) => newestFirst(documents, paper).filter(isLive);

/** A later edition that is not in the trash has taken this one's place. */
export const isReplaced = (documents, paper) =>
  editionsOf(documents, paper).some((other) => placeOf(other).edition > placeOf(paper).edition);

/** The id that a renewal of `paper` gets. Trashed and erased editions keep theirs taken. */
export function nextEditionId(documents, paper) {
  const [newest] = newestFirst(documents, paper);
  return `${placeOf(paper).stem}${newest ? placeOf(newest).edition + 1 : 1}`;
}

const dayOf = ({ issueDate, updatedAt }) => issueDate ?? updatedAt ?? '';

function withoutReplaced(papers) {
  const places = papers.map(placeOf);
  const latest = new Map();
  for (const { stem, edition } of places) latest.set(stem, Math.max(edition, latest.get(stem) ?? 0));
  return papers.filter((_, index) => places[index].edition === latest.get(places[index].stem));
}

/** The other papers in use, of one type or of all: by type, and the latest first within it. */
export function otherPapers(documents, type) {
  return (type ? [type] : OTHER_TYPES).flatMap((wanted) => {
    const ofType = documents.filter((document) => document.type === wanted && isLive(document));
    return withoutReplaced(ofType).sort((a, b) => Number(dayOf(a) < dayOf(b)) - Number(dayOf(a) > dayOf(b)));
  });
}

/** For one of the eight types: the document in use, then those that it replaced. */
export const documentEditions = (documents, type) => editionsOf(documents, { type });

export const nextDocumentId = (documents, type) => nextEditionId(documents, { type });

/** The document in use. Of several other papers of one type, the latest. */
export function currentDocument(documents, type) {
  return (isOtherPaper({ type }) ? otherPapers : documentEditions)(documents, type)[0] ?? null;
}
