import { isErased } from '../documents/trash.js';
import { imageIdsOf } from '../pages/index.js';
import { asPaidElsewhere } from '../payments/index.js';
import { recordSchemas } from '../sync/kinds.js';
import { bodyProblem, RECORD_ID_PATTERN } from '../sync/records.js';
import { STAMP_PATTERN, stampTime } from '../sync/stamps.js';
import { combinedBody, paymentsEnteredAgain, placeDocuments } from './anotherAccount.js';
import { rowsIn } from './format.js';

const CLOCK_SLACK_MS = 24 * 60 * 60 * 1000;

const keyOf = ({ kind, id }) => `${kind}/${id}`;
const isWritable = ({ kind }) => Object.hasOwn(recordSchemas, kind);

/** The name of the field for which the server would refuse this row, or null. */
function badFieldOf({ kind, id, body }) {
  if (typeof id !== 'string' || !RECORD_ID_PATTERN.test(id)) return 'id';
  return bodyProblem(kind, body)?.field.replace(/^body\./, '') ?? null;
}

/** Pages go with their document: left behind, they would turn up in the next one that takes its id. */
function splitByValidity(rows) {
  const bad = rows.filter(badFieldOf);
  const isPageOfBad = ({ kind, body }) => kind === 'page' && bad.some(({ id }) => id === body.documentId);
  const valid = rows.filter((row) => !bad.includes(row) && !isPageOfBad(row));
  const firstInvalid = bad[0] && `${String(bad[0].id).slice(0, 60)}, ${badFieldOf(bad[0])}`;
  return { valid, invalid: rows.length - valid.length, firstInvalid };
}

/** A stamp from the future would beat every later edit, so it counts as none: older than anything. */
const believedStamp = (stamp, now) =>
  typeof stamp === 'string' && STAMP_PATTERN.test(stamp) && stampTime(stamp) <= now + CLOCK_SLACK_MS
    ? stamp
    : '';

function sortKeys(_, value) {
  if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}
const isSameBody = (a, b) => JSON.stringify(a, sortKeys) === JSON.stringify(b, sortKeys);

/** A page is nothing without its image. Any other absent image costs only the link to it. */
function withImagesAtHand(row, hasImage) {
  const absent = imageIdsOf(row.body).filter((id) => !hasImage(id));
  if (absent.length === 0) return row;
  if (row.kind === 'page' && absent.includes(row.body.imageId)) return null;
  const kept = Object.entries(row.body).filter(([, value]) => !absent.includes(value));
  return { ...row, body: Object.fromEntries(kept) };
}

/** The file's rows that a device may write, and counts of the others. */
function usableRows(data, { own, isForeign, now }) {
  const paidHere = new Set(own.filter(({ kind }) => kind === 'patentPayment').map(({ id }) => id));
  const all = rowsIn(data).map((row) => {
    const paid = isForeign && row.kind === 'patentPayment' && asPaidElsewhere(row);
    return paid
      ? { ...paid, stamp: '', wasPaidInApp: true }
      : { ...row, stamp: believedStamp(row.stamp, now) };
  });
  const { valid, ...unreadable } = splitByValidity(all.filter(isWritable));
  const here = new Set(own.map(keyOf));
  // A payment that went to another account and comes back must not count twice.
  const rows = valid.filter(({ kind, id }) => kind !== 'manualPayment' || !paidHere.has(id));
  const placed = isForeign ? placeDocuments(rows, own, data.account.id) : rows;
  const twins = isForeign ? paymentsEnteredAgain(placed, own) : [];
  return {
    rows: placed.filter((row) => !twins.includes(row)),
    twinPayments: twins.length,
    ...unreadable,
    serverOnly: all.filter((row) => !isWritable(row) && !here.has(keyOf(row))).length,
  };
}

/** What becomes of one row: `write` (as `row`), `deleted` (and `row` would bring it back), `newer` or `same`. */
function verdictOn(their, our, combine) {
  if (!our) return { verdict: 'write', row: their };
  if (their.stamp === our.stamp || isSameBody(their.body, our.body)) return { verdict: 'same' };
  const isTheirsNewer = their.stamp > our.stamp;
  const asNewEdit = (body) => ({ ...their, body, stamp: '' });

  if (our.body && !our.body.trashedAt) {
    const body = combine(their, our);
    if (body && !isSameBody(body, our.body)) return { verdict: 'write', row: asNewEdit(body) };
    return isTheirsNewer && !body ? { verdict: 'write', row: their } : { verdict: 'newer' };
  }
  if (isTheirsNewer) return { verdict: 'write', row: their };
  if (their.body.trashedAt) return { verdict: 'same' };
  const isGone = !our.body || (our.kind === 'document' && isErased(our.body));
  return { verdict: 'deleted', row: asNewEdit(isGone ? their.body : { ...our.body, trashedAt: undefined }) };
}

/**
 * The edits that bring an export into an account, and what to tell the worker. `own` are the account's
 * rows, deletion markers included. A copied row keeps its stamp, so it can't beat a later edit that is
 * still on another phone.
 */
export function planImport(data, { own, userId, hasImage, bringBack, now }) {
  const isForeign = data.account.id !== userId;
  const { rows, ...leftOut } = usableRows(data, { own, isForeign, now });
  const ours = new Map(own.map((row) => [keyOf(row), row]));
  const theirs = [...new Map(rows.map((row) => [keyOf(row), row])).values()];
  const arriving = theirs.filter((row) => row.kind === 'manualPayment' && !ours.has(keyOf(row)));
  const combine = (their, our) => (isForeign ? combinedBody(their, our, arriving) : null);

  const verdicts = theirs.map((their) => verdictOn(their, ours.get(keyOf(their)), combine));
  const given = (...wanted) => verdicts.filter(({ verdict }) => wanted.includes(verdict));
  const wanted = given('write', bringBack && 'deleted').map(({ row }) => row);
  const edits = wanted.map((row) => withImagesAtHand(row, hasImage)).filter(Boolean);
  const live = edits.filter(({ body }) => !body.trashedAt);
  const count = (kind) => live.filter((row) => row.kind === kind).length;

  return {
    edits: edits.map(({ kind, id, body, stamp }) => ({ kind, id, body, stamp })),
    summary: {
      isForeign,
      documents: count('document'),
      pages: count('page'),
      others: edits.length - count('document') - count('page'),
      newerHere: given('newer').length,
      deletedHere: given('deleted').length,
      absentImages: wanted.flatMap(({ body }) => imageIdsOf(body)).filter((id) => !hasImage(id)).length,
      paidMonths: edits.filter((row) => row.wasPaidInApp).reduce((sum, { body }) => sum + body.months, 0),
      ...leftOut,
    },
  };
}
