import { dequal } from 'dequal/lite';
import { TRASH_KEYS } from '../documents/trash.js';
import { imageIdsOf, IMAGE_ID as UUID } from '../pages/index.js';
import { asPaidElsewhere } from '../payments/index.js';
import { withFields } from '../sync/fields.js';
import { recordSchemas } from '../sync/kinds.js';
import { LOST_VERSION, lostVersionBody, lostVersionId } from '../sync/lostVersions.js';
import { isGone } from '../sync/merge.js';
import { bodyProblem, RECORD_ID_PATTERN } from '../sync/records.js';
import { STAMP_PATTERN, stampTime } from '../sync/stamps.js';
import { combined, isCopyOf, paymentsEnteredAgain, placeDocuments } from './anotherAccount.js';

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
  const bad = rows.filter(({ badField }) => badField);
  const isPageOfBad = ({ kind, body }) => kind === 'page' && bad.some(({ id }) => id === body.documentId);
  const valid = rows.filter((row) => !row.badField && !isPageOfBad(row));
  const firstInvalid = bad[0] && `${String(bad[0].id).slice(0, 60)}, ${bad[0].badField}`;
  return { valid, invalid: rows.length - valid.length, firstInvalid };
}

/** A stamp from the future would beat every later edit, so it counts as none: older than anything. */
const believedStamp = (stamp, now) =>
  typeof stamp === 'string' && STAMP_PATTERN.test(stamp) && stampTime(stamp) <= now + CLOCK_SLACK_MS
    ? stamp
    : '';

/** A record loses the link to an image that is not at hand. Null if it is nothing without that, as a page is. */
function withImagesAtHand(row, hasImage) {
  const absent = imageIdsOf(row.body).filter((id) => !hasImage(id));
  if (absent.length === 0) return row;
  const body = Object.fromEntries(Object.entries(row.body).filter(([, value]) => !absent.includes(value)));
  return row.kind === LOST_VERSION || bodyProblem(row.kind, body) ? null : { ...row, body };
}

/** A file's row as this account would store it, with its `badField`. This is the slow part of a plan. */
export function checkedRow(inFile, { isForeign }, now) {
  const paid = isForeign && inFile.kind === 'patentPayment' && asPaidElsewhere(inFile);
  const row = paid
    ? { ...paid, stamp: '', wasPaidInApp: true }
    : { ...inFile, stamp: believedStamp(inFile.stamp, now) };
  return { ...row, badField: isWritable(row) ? badFieldOf(row) : null };
}

/** The file's rows that a device may write, and counts of the others. */
function usableRows(all, { id: sourceId, isForeign }, own) {
  const paidHere = new Set(own.filter(({ kind }) => kind === 'patentPayment').map(({ id }) => id));
  const { valid, ...unreadable } = splitByValidity(all.filter(isWritable));
  const here = new Set(own.map(keyOf));
  // A payment that went to another account and comes back must not count twice.
  const rows = valid.filter(({ kind, id }) => kind !== 'manualPayment' || !paidHere.has(id));
  const placed = isForeign ? placeDocuments(rows, own, sourceId) : rows;
  const twins = isForeign ? paymentsEnteredAgain(placed, own) : [];
  const serverOnly = all.filter((row) => !isWritable(row) && !here.has(keyOf(row)));
  return {
    rows: placed.filter((row) => !twins.includes(row)),
    twinPayments: twins.length,
    ...unreadable,
    serverOnly: serverOnly.length,
    serverOnlyKinds: [...new Set(serverOnly.map(({ kind }) => kind))],
  };
}

const asNewEdit = (row, body) => ({ ...row, body, stamp: '' });

/** For a record that both accounts have filled in: its combined row, and one that keeps what was beaten. */
function combinedVerdicts(their, our, { arriving, ours, now }) {
  const { body, loser } = combined(their, our, arriving);
  const lost = {
    kind: LOST_VERSION,
    // The same at each repeat of this import.
    id: lostVersionId(their),
    body: lostVersionBody({ ...their, body }, loser, new Date(now).toISOString()),
  };
  return [
    dequal(body, our.body) ? { verdict: 'same' } : { verdict: 'write', row: asNewEdit(their, body) },
    ...(loser.fields.length > 0 && !ours.has(keyOf(lost)) ? [{ verdict: 'write', row: lost }] : []),
  ];
}

/** What becomes of one row: `write` (as `row`), `deleted` (and `row` would bring it back), `newer` or `same`. */
function verdictsOn(their, context) {
  const our = context.ours.get(keyOf(their));
  if (!our) return { verdict: 'write', row: their };
  if (their.kind === LOST_VERSION || their.stamp === our.stamp || dequal(their.body, our.body))
    return { verdict: 'same' };
  const isTheirsNewer = their.stamp > our.stamp;
  // Only a predictable id can stand for another record in another account.
  const isAnother = context.isForeign && !UUID.test(their.id) && !isCopyOf(our, their);

  if (our.body && !our.body.trashedAt) {
    if (isAnother && !their.body.trashedAt) return combinedVerdicts(their, our, context);
    if (!isTheirsNewer) return { verdict: 'newer' };
    // The file can't have seen an edit that has not left this phone.
    return { verdict: 'write', row: our.state === 'synced' ? their : { ...their, base: null } };
  }
  if (their.body.trashedAt) return { verdict: 'same' };
  if (isTheirsNewer) return { verdict: 'write', row: their };
  const row = asNewEdit(their, isGone(our) ? their.body : withFields(our.kind, our.body, null, TRASH_KEYS));
  // Documents have been given ids of their own, so one that is still deleted here is the file's.
  return { verdict: isAnother && their.kind !== 'document' ? 'write' : 'deleted', row };
}

/**
 * The edits that bring an export into an account, and what to tell the worker. `own` are the account's
 * rows, deletion markers included. A copied row keeps its stamp, so it can't beat a later edit that is
 * still on another phone.
 * @param {object[]} fileRows Each from `checkedRow`.
 * @param {{id: string, isForeign: boolean}} source The account that made the export.
 */
export function planImport(fileRows, source, { own, hasImage, bringBack, now }) {
  const { isForeign } = source;
  const { rows, ...leftOut } = usableRows(fileRows, source, own);
  const ours = new Map(own.map((row) => [keyOf(row), row]));
  const theirs = [...new Map(rows.map((row) => [keyOf(row), row])).values()];
  const arriving = theirs.filter((row) => row.kind === 'manualPayment' && !ours.has(keyOf(row)));

  const verdicts = theirs.flatMap((their) => verdictsOn(their, { isForeign, ours, arriving, now }));
  const given = (...wanted) => verdicts.filter(({ verdict }) => wanted.includes(verdict));
  const wanted = given('write', bringBack && 'deleted').map(({ row }) => row);
  const edits = wanted.map((row) => withImagesAtHand(row, hasImage)).filter(Boolean);
  const live = edits.filter(({ body }) => !body.trashedAt);
  const count = (kind) => live.filter((row) => row.kind === kind).length;
  const conflicts = edits.filter(({ kind, body }) => kind === LOST_VERSION && !body.settledAt).length;

  return {
    edits: edits.map(({ kind, id, body, base, stamp }) => ({ kind, id, body, base, stamp })),
    summary: {
      isForeign,
      documents: count('document'),
      pages: count('page'),
      others: live.length - count('document') - count('page') - conflicts,
      inTrash: edits.length - live.length,
      conflicts,
      newerHere: given('newer').length,
      deletedHere: given('deleted').length,
      absentImages: wanted.flatMap(({ body }) => imageIdsOf(body)).filter((id) => !hasImage(id)).length,
      paidMonths: edits.filter((row) => row.wasPaidInApp).reduce((sum, { body }) => sum + body.months, 0),
      ...leftOut,
    },
  };
}
