// Ids are `<type>-1`, `<type>-2`..., so two offline phones that add the same paper edit one record.
const editionOf = ({ id }) => Number(/-(\d+)$/.exec(id)?.[1] ?? 0);

const newestFirst = (documents, type) =>
  documents.filter((document) => document.type === type).sort((a, b) => editionOf(b) - editionOf(a));

/** The document in use, then those that it replaced. */
export function documentEditions(documents, type) {
  return newestFirst(documents, type).filter(({ trashedAt }) => !trashedAt);
}

export function currentDocument(documents, type) {
  return documentEditions(documents, type)[0] ?? null;
}

export function nextDocumentId(documents, type) {
  const [newest] = newestFirst(documents, type);
  return `${type}-${newest ? editionOf(newest) + 1 : 1}`;
}
