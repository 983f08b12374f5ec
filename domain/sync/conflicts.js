import { daysKept, TRASH_KEYS } from '../documents/trash.js';
import { differingFields, fieldsOf, isBlank, isComputed, withFields } from './fields.js';
import { LOST_VERSION, lostVersionBody } from './lostVersions.js';
import { isGone } from './merge.js';

/**
 * @typedef {object} Conflict A lost version's record, beside the record that beat it.
 * @property {?object} record Null if it has been deleted for good.
 * @property {{field: string, lost: *, kept: *}[]} differences
 */

function conflictOf(version, stored) {
  const { recordKind: kind, body, lostFields } = version;
  const record = isGone({ kind, body: stored }) ? null : stored;
  const [lost, kept] = [fieldsOf(kind, body), fieldsOf(kind, record)];
  // Release 0.2.0 kept whole versions. Their gaps must not erase what the winner holds.
  const wasBeaten = (field) =>
    lostFields?.includes(field) ?? !(isBlank(lost.get(field)) || isComputed(kind, field));
  const differences = differingFields(kind, body, record)
    .filter(wasBeaten)
    .map((field) => ({ field, lost: lost.get(field), kept: kept.get(field) }));
  return { ...version, record, differences };
}

/**
 * The lost versions that still differ from their records, latest first. `get(kind, id)` gives a record.
 * @returns {Conflict[]}
 */
export function conflictsOf(lostVersions, get, now) {
  return lostVersions
    .filter(({ lostAt }) => daysKept(lostAt, now) > 0)
    .map((version) => conflictOf(version, get(version.recordKind, version.recordId)))
    .filter(({ differences }) => differences.length > 0)
    .sort((a, b) => Date.parse(b.lostAt) - Date.parse(a.lostAt));
}

/** The edit that ends a conflict's warning on every phone. Its values can still be restored. */
export const settleEdit = ({ id }, now) => ({ kind: LOST_VERSION, id, changes: { settledAt: now } });

/** The edits that bring the lost values back. Those that they replace take their place, so this can be undone. */
export function restoreEdits(conflict, now) {
  const { recordKind: kind, recordId: id, record, body: lostBody } = conflict;
  if (!record)
    return [{ kind, id, body: withFields(kind, lostBody, null, TRASH_KEYS) }, settleEdit(conflict, now)];
  const fields = conflict.differences.map(({ field }) => field);
  const body = withFields(kind, { ...record, id: undefined }, lostBody, fields);
  const swapped = lostVersionBody({ kind, id, body }, { body: record, fields }, now);
  return [
    { kind: LOST_VERSION, id: conflict.id, body: { ...swapped, settledAt: now } },
    { kind, id, body, base: record },
  ];
}
