// An export from another account. There `passport-1` may be another passport than it is here, and
// what the server wrote for that account can't be written for this one.
import { MAIN_TYPES, documentValues } from '../documents/index.js';
import { isErased } from '../documents/trash.js';
import { possibleDuplicate } from '../payments/elsewhere.js';
import { allPayments } from '../payments/index.js';
import { countedPayments } from '../patent/index.js';
import { differingFields, fieldsOf, isBlank, isComputed, withFields } from '../sync/fields.js';
import { stampedFields } from '../sync/lineage.js';

/** Whether `our` row began as an import of `their` row. */
export const isCopyOf = (our, their) =>
  [...stampedFields(our).values()].some(({ stamp }) => stamp === their.stamp);

const recordOf = ({ id, body }) => ({ ...body, id });

const LINKS_TO_DOCUMENTS = ['documentId', 'patentDocumentId', 'insteadOf', 'recordId'];

/** By their numbers, unless both dates tell of a renewal. Lacking numbers, by agreeing in all that both have. */
function isSamePaper(one, other) {
  const [these, those] = [documentValues(one), documentValues(other)];
  const disagreeOn = (name) => name in these && name in those && these[name] !== those[name];
  if (these.number && those.number)
    return !disagreeOn('number') && !['issueDate', 'expiryDate'].every(disagreeOn);
  const shared = Object.keys(these).filter((name) => name in those && name !== 'monthsPaid');
  return shared.length > 0 && !shared.some(disagreeOn);
}

/** Maps the ids of one type's documents in the file to those that they get here. */
function placeEditions(theirs, ours, { sourceId, isTaken, wasImported }) {
  // With no edition number at its end, such an id is never one that a later paper would get.
  const aside = (id) => `${id}.${sourceId.slice(0, 8)}`;
  const unmatched = new Set(ours);
  const places = new Map();

  function match(isTwin) {
    for (const their of [...theirs].reverse()) {
      const twin = !places.has(their.id) && [...unmatched].find((our) => isTwin(their, our));
      if (twin) places.set(their.id, twin.id);
      unmatched.delete(twin);
    }
  }
  match((their, our) => our.id === aside(their.id));
  match(
    (their, our) =>
      our.id === their.id && (isCopyOf(our, their) || (isErased(our.body) && wasImported(their))),
  );
  const areAlike = (their, our) =>
    !their.body.trashedAt && !our.body.trashedAt && isSamePaper(their.body, our.body);
  match((their, our) => our.id === their.id && areAlike(their, our));
  match(areAlike);

  const keepsIds = unmatched.size === 0 && [...places].every(([from, to]) => from === to);
  return theirs.map(({ id }) => [id, places.get(id) ?? (keepsIds && !isTaken(id) ? id : aside(id))]);
}

/** The rows with their documents, and all that points at those, under the ids that they get here. */
export function placeDocuments(incoming, own, sourceId) {
  const ofType = (rows, type) => rows.filter(({ kind, body }) => kind === 'document' && body?.type === type);
  // Pages can be photographed before their paper is saved.
  const takenIds = new Set(
    own.flatMap(({ kind, id, body }) => (kind === 'page' ? [id, body?.documentId] : id)),
  );
  const context = {
    sourceId,
    isTaken: (id) => takenIds.has(id),
    wasImported: (their) =>
      incoming.some(
        ({ kind, id, body }) => kind === 'page' && body.documentId === their.id && takenIds.has(id),
      ),
  };
  const places = new Map(
    MAIN_TYPES.flatMap((type) => placeEditions(ofType(incoming, type), ofType(own, type), context)),
  );
  return incoming.map((row) => {
    if (row.kind === 'document') return { ...row, id: places.get(row.id) ?? row.id };
    const { id, body } = row;
    const links = LINKS_TO_DOCUMENTS.filter((name) => places.has(body[name])).map((name) => [
      name,
      places.get(body[name]),
    ]);
    // An event about a document has that one's id within its own.
    const ownId = places.has(body.documentId) ? id.replace(body.documentId, places.get(body.documentId)) : id;
    return { ...row, id: row.kind === 'event' ? ownId : id, body: { ...body, ...Object.fromEntries(links) } };
  });
}

/** The file's payments that the worker seems to have entered here again. Counting both would overstate. */
export function paymentsEnteredAgain(incoming, own) {
  const paymentsIn = (rows) => rows.filter(({ kind, body }) => kind === 'manualPayment' && body);
  const onlyIn = (rows, others) =>
    paymentsIn(rows).filter(({ id }) => !others.some((other) => other.id === id));
  const enteredHere = allPayments([], onlyIn(own, incoming).map(recordOf));
  return onlyIn(incoming, own).filter(({ body }) => {
    const patent = own.find(({ kind, id }) => kind === 'document' && id === body.patentDocumentId);
    return patent && possibleDuplicate(recordOf(patent), enteredHere, body.paidOn);
  });
}

/** A worker who typed the patent anew has already counted the payments that now arrive. */
function typedMonths(their, our, arrivingPayments) {
  const arriving = countedPayments(recordOf(their), allPayments([], arrivingPayments.map(recordOf)));
  if (arriving.length === 0) return null;
  const months = arriving.reduce((sum, payment) => sum + payment.months, 0);
  return {
    monthsPaid: Math.max(their.body.fields.monthsPaid ?? 0, (our.body.fields.monthsPaid ?? 0) - months),
  };
}

/**
 * One `body` from a record that was filled in in both accounts. The newer one leads, or in the profile this
 * account's, and the other fills its blanks. The other is also the `loser` of the fields on which they disagree.
 */
export function combined(their, our, arrivingPayments) {
  const { kind } = their;
  const [leading, other] =
    kind !== 'user' && their.stamp > our.stamp ? [their.body, our.body] : [our.body, their.body];
  const [led, others] = [fieldsOf(kind, leading), fieldsOf(kind, other)];
  const differing = differingFields(kind, leading, other).filter((field) => !isBlank(others.get(field)));
  const body = withFields(
    kind,
    leading,
    other,
    differing.filter((field) => isBlank(led.get(field))),
  );
  const months = body.type === 'patent' && typedMonths(their, our, arrivingPayments);
  const fields = differing.filter(
    (field) =>
      !isBlank(led.get(field)) && !isComputed(kind, field) && !(months && field === 'fields.monthsPaid'),
  );
  return {
    body: months ? { ...body, fields: { ...body.fields, ...months } } : body,
    loser: { body: other, fields },
  };
}
