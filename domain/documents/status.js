import { DOCUMENT_SPECS, MAIN_TYPES, fieldSpec } from './specs.js';
import { validityOf } from './validity.js';
import { documentValues, missingFields } from './values.js';

export const requiredTypes = (profile) =>
  MAIN_TYPES.filter((type) => {
    const { appliesTo, isWaivedFor } = DOCUMENT_SPECS[type];
    return appliesTo.includes(profile.status) && !isWaivedFor?.(profile);
  });

/** A national ID card stands in for a passport only for EAEU workers. */
export const needsPassportInstead = (values, profile) =>
  values.kind === 'idCard' && profile?.status !== 'eaeu';

/**
 * @typedef {object} Paper A document as it stands today.
 * @property {string} type
 * @property {object} document The record.
 * @property {'missing'|'expired'|'partial'|'complete'} status The first that applies. A lost one is missing.
 * @property {'valid'|'undated'|'ended'|'upcoming'} phase What its dates alone say.
 * @property {?string} startDate
 * @property {?string} expiryDate Its last valid day. A patent's follows from what was paid.
 * @property {boolean} isDated It has the dates that its type needs.
 * @property {?('exit'|'move'|'earlyEnd')} endedBy What ended it before the day that it bears.
 * @property {?string} inDoubtSince The entry or move that an undated registration may be older than.
 * @property {object[]} emptyFields The specs of the fields that keep it partial.
 */

const TERM_FIELDS = ['expiryDate', 'monthsPaid'];

function phaseOf({ startDate, expiryDate, endedBy }, isDated, today) {
  if (endedBy || expiryDate < today) return 'ended';
  if (startDate > today) return 'upcoming';
  return isDated ? 'valid' : 'undated';
}

/** @returns {Paper} */
export function describePaper(document, known) {
  const { type, id } = document;
  const values = documentValues(document);
  const validity = validityOf(document, known);
  const emptyFields = missingFields(type, values);
  const runsWhilePaid = DOCUMENT_SPECS[type].endsBy === 'payments';
  const lacksTerm = runsWhilePaid || emptyFields.some(({ name }) => TERM_FIELDS.includes(name));
  const isDated = Boolean(validity.expiryDate || values.term || (validity.startDate && !lacksTerm));
  const phase = phaseOf(validity, isDated, known.today);
  if (validity.inDoubtSince) emptyFields.push(fieldSpec(type, 'issueDate'));

  function status() {
    if (known.lostIds.includes(id)) return 'missing';
    if (phase === 'ended') return 'expired';
    const isUnpaid = runsWhilePaid && !isDated;
    return emptyFields.length > 0 || isUnpaid || needsPassportInstead(values, known.profile)
      ? 'partial'
      : 'complete';
  }
  return { type, document, status: status(), phase, ...validity, isDated, emptyFields };
}

/** The paper of one type that is in use, or a stand-in that says that it is missing. */
export const paperInUse = (type, { inUse }) =>
  inUse[type] ?? {
    type,
    document: null,
    status: 'missing',
    expiryDate: null,
    emptyFields: missingFields(type, {}),
  };

/** The same for a given document, which may be in the trash or not saved yet. */
export const paperSummary = (document, situation) =>
  situation.papers.find((paper) => paper.document === document) ?? describePaper(document, situation);

const BY_URGENCY = ['expired', 'partial', 'missing'];

/**
 * The share of required documents that are complete, rounded down. `missing` has the summaries of
 * the rest: expired ones first, then those that are nearest to done.
 */
export function readinessOf(known) {
  const summaries = requiredTypes(known.profile).map((type) => paperInUse(type, known));
  const missing = BY_URGENCY.flatMap((wanted) => summaries.filter(({ status }) => status === wanted));
  const total = summaries.length;
  const complete = total - missing.length;
  const percentOf = (count) => (total ? Math.floor((Math.min(count, total) * 100) / total) : 0);
  return {
    percent: percentOf(complete),
    percentWithOneMore: percentOf(complete + 1),
    complete,
    total,
    missing,
  };
}
