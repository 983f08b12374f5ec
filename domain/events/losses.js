import { startOf } from '../documents/validity.js';
import { STEP_KINDS } from '../path/kinds.js';
import { markFor } from '../path/marks.js';
import { eventsOf } from './index.js';

const END_WITH_AN_EXIT = ['migrationCard', 'registration'];

function isReplaced({ subject, day, documentId }, known) {
  if (END_WITH_AN_EXIT.includes(subject) && (known.leftOn || day < known.entryDate)) return true;
  if (subject === 'passport' && eventsOf(known, 'newPassport')[0]?.day >= day) return true;
  return known.documents.some(
    (other) => other.type === subject && other.id !== documentId && !other.trashedAt && startOf(other) >= day,
  );
}

/** The losses that a kind of step deals with and that no new paper has made good, the latest first. */
export function lossesFor(kind, known) {
  const { type, subjects } = STEP_KINDS[kind].loss;
  return eventsOf(known, type).filter(
    (event) => subjects.includes(event.subject) && !isReplaced(event, known),
  );
}

/** The ids of the documents whose originals the worker does not have. */
export function lostDocumentIds(known) {
  const lost = Object.keys(STEP_KINDS)
    .filter((kind) => STEP_KINDS[kind].loss)
    .flatMap((kind) =>
      lossesFor(kind, known).filter(({ day }) => markFor(kind, { forDay: day }, known)?.state !== 'done'),
    )
    .flatMap(({ documentId }) => known.documents.filter(({ id }) => id === documentId));
  // One paper may have been entered twice.
  const isSame = (one, other) =>
    one.type === other.type && startOf(one) === startOf(other) && one.expiryDate === other.expiryDate;
  return known.documents
    .filter((document) => lost.some((each) => isSame(each, document)))
    .map(({ id }) => id);
}
