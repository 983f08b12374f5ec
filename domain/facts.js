import { PROFILE_ID } from './accounts/records.js';
import { withChanges } from './sync/fields.js';

export const FACT_KINDS = ['user', 'document', 'step', 'trip', 'event', 'patentPayment', 'manualPayment'];

/**
 * @typedef {object} Facts All that is recorded about one worker, with the rules and the day to judge it on.
 * @property {object} profile
 * @property {object[]} documents Trashed ones too.
 * @property {object[]} marks The `step` records: what the worker said of each step.
 * @property {object[]} trips The closed ones. The open trip is the profile's `entryDate`.
 * @property {object[]} events See events/records.js.
 * @property {object[]} patentPayments
 * @property {object[]} manualPayments
 * @property {object} reference The rule tables.
 * @property {string} today
 */

/**
 * `list(kind)` gives that kind's records.
 * @returns {Facts}
 */
export function factsFromRecords(list, reference, today) {
  return {
    profile: list('user').find(({ id }) => id === PROFILE_ID) ?? {},
    documents: list('document'),
    marks: list('step'),
    trips: list('trip'),
    events: list('event'),
    patentPayments: list('patentPayment'),
    manualPayments: list('manualPayment'),
    reference,
    today,
  };
}

/** The facts as they would be once `edits` (`{kind, id}` with a `body` or `changes`) are saved. */
export function factsAfter(facts, edits) {
  const { profile, documents, marks, trips, events, patentPayments, manualPayments } = facts;
  const lists = [
    [{ ...profile, id: PROFILE_ID }],
    documents,
    marks,
    trips,
    events,
    patentPayments,
    manualPayments,
  ];
  function list(kind) {
    const records = new Map(lists[FACT_KINDS.indexOf(kind)].map((record) => [record.id, record]));
    for (const { id, body, changes } of edits.filter((edit) => edit.kind === kind)) {
      const edited = changes ? withChanges(records.get(id), changes) : body;
      records.set(id, edited && { ...edited, id });
    }
    return [...records.values()].filter(Boolean);
  }
  return factsFromRecords(list, facts.reference, facts.today);
}
