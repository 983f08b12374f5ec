// An export from another account. There `passport-1` may be another passport than it is here, and
// what the server wrote for that account can't be written for this one.
import { DOCUMENT_TYPES, documentValues } from '../documents/index.js';
import { isFilled } from '../documents/values.js';
import { likelyTwin } from '../payments/elsewhere.js';
import { allPayments } from '../payments/index.js';
import { countedPayments } from '../patent/index.js';

const recordOf = ({ id, body }) => ({ ...body, id });

/** By their numbers, or else by there being nothing on which they disagree. */
function isSamePaper(one, other) {
  const [these, those] = [documentValues(one), documentValues(other)];
  if (these.number && those.number) return these.number === those.number;
  return Object.keys(these).every(
    (name) => name === 'monthsPaid' || !(name in those) || these[name] === those[name],
  );
}

/** Maps the ids of one type's documents in the file to those that they get here. */
function placeEditions(theirs, ours, sourceId) {
  // An id with no edition number at its end ranks below all others: it joins the history.
  const asEarlier = (id) => `${id}.${sourceId.slice(0, 8)}`;
  const unmatched = new Set(ours);
  const places = new Map();

  function match(isTwin) {
    for (const their of [...theirs].reverse()) {
      const twin = !places.has(their.id) && [...unmatched].find((our) => isTwin(their, our));
      if (twin) places.set(their.id, twin.id);
      unmatched.delete(twin);
    }
  }
  match((their, our) => our.id === asEarlier(their.id));
  match((their, our) => our.id === their.id && our.stamp === their.stamp);
  const areAlike = (their, our) => !their.body.trashedAt && isSamePaper(their.body, our.body);
  match((their, our) => our.id === their.id && areAlike(their, our));
  match((their, our) => !our.body.trashedAt && areAlike(their, our));

  const keepsIds = unmatched.size === 0 && [...places].every(([from, to]) => from === to);
  return theirs.map(({ id }) => [id, places.get(id) ?? (keepsIds ? id : asEarlier(id))]);
}

/** The rows with their documents, and all that points at those, under the ids that they get here. */
export function placeDocuments(incoming, own, sourceId) {
  const ofType = (rows, type) => rows.filter(({ kind, body }) => kind === 'document' && body?.type === type);
  const places = new Map(
    DOCUMENT_TYPES.flatMap((type) => placeEditions(ofType(incoming, type), ofType(own, type), sourceId)),
  );
  return incoming.map((row) => {
    if (row.kind === 'document') return { ...row, id: places.get(row.id) ?? row.id };
    const link = ['documentId', 'patentDocumentId'].find((name) => places.has(row.body[name]));
    return link ? { ...row, body: { ...row.body, [link]: places.get(row.body[link]) } } : row;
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
    return patent && likelyTwin(recordOf(patent), enteredHere, body.paidOn);
  });
}

function withBlanksFilled(newer, older) {
  const fillers = Object.entries(older).filter(([name, value]) => !isFilled(newer[name]) && isFilled(value));
  return { ...newer, ...Object.fromEntries(fillers) };
}

/** A worker who typed the patent anew has already counted the payments that now arrive. */
function typedMonths(their, our, arrivingPayments) {
  const arriving = countedPayments(recordOf(their), allPayments([], arrivingPayments.map(recordOf)));
  if (arriving.length === 0) return {};
  const months = arriving.reduce((sum, payment) => sum + payment.months, 0);
  return {
    monthsPaid: Math.max(their.body.fields.monthsPaid ?? 0, (our.body.fields.monthsPaid ?? 0) - months),
  };
}

/** One body from a profile or a paper that was typed in both accounts. Null for other kinds. */
export function combinedBody(their, our, arrivingPayments) {
  if (their.kind === 'user') return withBlanksFilled(our.body, their.body);
  if (their.kind !== 'document' || their.body.trashedAt) return null;
  const [newer, older] = their.stamp > our.stamp ? [their.body, our.body] : [our.body, their.body];
  const months = newer.type === 'patent' ? typedMonths(their, our, arrivingPayments) : {};
  return {
    ...withBlanksFilled(newer, older),
    fields: { ...withBlanksFilled(newer.fields, older.fields), ...months },
  };
}
