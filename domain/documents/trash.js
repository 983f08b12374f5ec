import { OTHER_TYPES, DOCUMENT_TYPES } from './specs.js';
import { documentValues } from './values.js';

const KEPT_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

/** The keys that only a record in the trash has. */
export const TRASH_KEYS = ['trashedAt', 'trashedPageIds', 'wasRescued'];

/**
 * An erased document stays as an empty marker. That keeps its id taken, so the next document inherits no
 * late page or payment. One that is merely in the trash always has `updatedAt`, even with no values.
 */
export const isErased = (document) =>
  Boolean(document.trashedAt) && !document.updatedAt && Object.keys(documentValues(document)).length === 0;

/** The days for which something that was set aside at the instant `since` is still kept. */
export const daysKept = (since, now) =>
  Math.ceil(KEPT_DAYS - Math.max(0, Date.parse(now) - Date.parse(since)) / DAY_MS);

const pageRemoval = ({ id }) => ({ kind: 'page', id, body: null });
const allPagesOf = (pages, document) => pages.filter(({ documentId }) => documentId === document.id);

/** A paper or page that one phone worked on while another deleted it gets its full term in the trash, and a mark. */
export function rescued({ trashedPageIds, ...body }, now) {
  return { ...body, updatedAt: now, trashedAt: now, wasRescued: true };
}

// The functions below give edits for `saveAll`. A trashed document's pages are left as they are.
export function trashDocument(document, now, pages) {
  const trashedPageIds = allPagesOf(pages, document).map(({ id }) => id);
  const changes = { updatedAt: document.updatedAt ?? now, trashedAt: now, trashedPageIds };
  return [{ kind: 'document', id: document.id, changes }];
}
export const trashPage = ({ id }, now) => [{ kind: 'page', id, changes: { trashedAt: now } }];
export const restoreItem = ({ kind, record: { id } }) => [
  { kind, id, changes: Object.fromEntries(TRASH_KEYS.map((key) => [key, undefined])) },
];

export function eraseItem({ kind, record }, pages) {
  if (kind === 'page') return [pageRemoval(record)];
  const { id, type, trashedAt } = record;
  return [
    { kind: 'document', id, body: { type, fields: {}, trashedAt } },
    ...allPagesOf(pages, record).map(pageRemoval),
  ];
}

/** The papers that can be restored, last deleted first. */
export const trashedPapers = ({ documents }) =>
  documents
    .filter((document) => document.trashedAt && !isErased(document) && DOCUMENT_TYPES.includes(document.type))
    .sort((a, b) => Date.parse(b.trashedAt) - Date.parse(a.trashedAt));

/** The last deleted paper of each of `types`, unless it is one of the eight and a complete one has its place. */
export const missedFromTrash = (situation, types) =>
  types
    .filter((type) => OTHER_TYPES.includes(type) || situation.inUse[type]?.status !== 'complete')
    .flatMap((type) => trashedPapers(situation).find((document) => document.type === type) ?? []);

/**
 * What can be restored, last deleted first: `{kind, record, document, daysLeft}`.
 * A trashed page is listed only while its document is out of the trash, since it has nowhere else to go.
 */
export function trashItems({ documents, pages }, now) {
  const documentItems = documents
    .filter((document) => document.trashedAt && !isErased(document))
    .map((record) => ({ kind: 'document', record, document: record }));
  const pageItems = pages
    .filter(({ trashedAt }) => trashedAt)
    .map((record) => ({
      kind: 'page',
      record,
      document: documents.find(({ id }) => id === record.documentId),
    }))
    .filter(({ document }) => !document?.trashedAt);
  return [...documentItems, ...pageItems]
    .map((item) => ({ ...item, daysLeft: daysKept(item.record.trashedAt, now) }))
    .sort((a, b) => Date.parse(b.record.trashedAt) - Date.parse(a.record.trashedAt));
}

/** The edits that erase what has rested in the trash for its full term, and rescue papers that got a late page. */
export function purgeEdits({ documents, pages }, now) {
  const isDue = ({ trashedAt }) => trashedAt && daysKept(trashedAt, now) <= 0;
  const staying = pages.filter((page) => !isDue(page));

  function editsFor(record) {
    // An erased paper's own pages went with it. Release 0.2.0 did not note a trashed one's.
    const knownIds = isErased(record) ? [] : record.trashedPageIds;
    const hasLatePage = knownIds && allPagesOf(staying, record).some(({ id }) => !knownIds.includes(id));
    if (hasLatePage) return [{ kind: 'document', id: record.id, base: record, body: rescued(record, now) }];
    return isDue(record) && !isErased(record) ? eraseItem({ kind: 'document', record }, staying) : [];
  }
  return [
    ...documents.filter(({ trashedAt }) => trashedAt).flatMap(editsFor),
    ...pages.filter(isDue).map(pageRemoval),
  ];
}
