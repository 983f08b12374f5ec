import { isOtherDocument, nextDocumentId } from '../documents/editions.js';
import { documentFromValues, documentValues, startingValues } from '../documents/values.js';
import { nextOrder, pagesOf } from '../pages/index.js';
import { pictureOf } from '../pages/pictures.js';
import { fieldsOf } from './fields.js';
import { compareValues } from './likeness.js';
import { reviewFields } from './rows.js';
import { suggestionsOf } from './sheets.js';

const holdsFile = (pages, { fileKey }) => Boolean(fileKey) && pages.some((page) => page.fileKey === fileKey);

/** The saved paper that this one may be, and whether that `isCertain`. Null if it is clearly a further one. */
function savedTwin({ type, sheets }, values, { documents, pages, inUse }) {
  const isInUse = ({ id }) => Number(id === inUse[type]?.document.id);
  const candidates = documents
    .filter((document) => document.type === type && !document.trashedAt)
    .sort((a, b) => isInUse(b) - isInUse(a))
    .map((document) => ({ document, ...compareValues(values, documentValues(document)) }));
  const hasPage = ({ document }) => sheets.some((sheet) => holdsFile(pagesOf(pages, document.id), sheet));
  // A clinic issues several certificates on one day, so only a number tells those apart.
  const agrees = ({ agree }) => (isOtherDocument({ type }) ? agree.includes('number') : agree.length > 0);
  const same =
    candidates.find(hasPage) ?? candidates.find((each) => agrees(each) && each.differ.length === 0);
  if (same) return { document: same.document, isCertain: true };
  // One value alone can be a misreading.
  const mayBeSame = (each) => agrees(each) || (!isOtherDocument({ type }) && each.differ.length < 2);
  const doubtful = candidates.find(agrees) ?? candidates.find(mayBeSame);
  return doubtful ? { document: doubtful.document, isCertain: false } : null;
}

/**
 * A group of sheets as a paper of the vault: its `rows`, the `document` to save, and the saved `twin` that it
 * may be. Where that is in doubt, its `question` is `isSame`.
 */
export function reviewPaper(group, known) {
  const { type, sheets, answers } = group;
  const { documents, profile, today } = known;
  // A passport's fields come from its own scan. These are its other pages.
  const fields = type === 'passport' ? [] : fieldsOf(type);
  const given = {
    suggestions: suggestionsOf(sheets, type),
    typed: answers.typed,
    likely: startingValues(type, profile),
    today,
  };
  const alone = reviewFields(fields, given);
  const twin = savedTwin(group, alone.values, known);
  const saved = twin && (twin.isCertain || answers.isSame) ? twin.document : null;
  const { rows, values } = saved ? reviewFields(fields, { ...given, saved: documentValues(saved) }) : alone;
  const id = saved?.id ?? (isOtherDocument(group) ? group.id : nextDocumentId(documents, type));
  return {
    ...group,
    rows,
    twin: twin?.document,
    isSaved: Boolean(saved),
    question: twin && !twin.isCertain ? 'isSame' : null,
    document: { ...saved, ...documentFromValues(type, values), id },
  };
}

/** The edits that put sheets after a document's `pages`, but for those that it has already. */
export function pageEdits(sheets, documentId, pages) {
  const held = pagesOf(pages, documentId);
  return sheets
    .filter((sheet, index) => !holdsFile([...held, ...sheets.slice(0, index)], sheet))
    .map((sheet, index) => ({
      kind: 'page',
      id: sheet.id,
      body: { documentId, order: nextOrder(held) + index, ...pictureOf(sheet) },
    }));
}
