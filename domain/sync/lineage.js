import { lookUp } from '../lookUp.js';
import { differingFields, fieldsOf } from './fields.js';
import { MAX_HEARD, MAX_STAMPED_FIELDS } from './limits.js';
import { stampDevice } from './stamps.js';

/**
 * @typedef {object} Version One state of a record.
 * @property {string} kind
 * @property {string} id
 * @property {?object} body Null once deleted.
 * @property {string} stamp
 * @property {?Lineage} [lineage] Missing where release 0.2.0 or an earlier one wrote the version.
 *
 * @typedef {object} Lineage Where a version comes from.
 * @property {string[]} heard For each device, its latest edit that the version builds on: a version vector.
 * @property {Object<string, string>} [fieldStamps] The edit that wrote each field, if not the version's own.
 */

export const heardBy = (version) => (version ? [...(version.lineage?.heard ?? []), version.stamp] : []);

/** Whether the edit with this stamp is in the version's past. */
export const hasHeard = (version, stamp) =>
  heardBy(version).some((known) => stampDevice(known) === stampDevice(stamp) && known >= stamp);

/** The stamp of the edit that wrote a field. */
export const fieldStamp = ({ stamp, lineage }, field) => lookUp(lineage?.fieldStamps, field) ?? stamp;

/** The version's fields as a Map to `{value, stamp}`. */
export const stampedFields = (version) =>
  new Map(
    [...fieldsOf(version.kind, version.body)].map(([field, value]) => [
      field,
      { value, stamp: fieldStamp(version, field) },
    ]),
  );

/** The lineage of the version `stamp`, which has these stamped fields and builds on the `heard` stamps. */
export function lineageOf(stamp, fields, heard) {
  const latest = new Map([...heard, stamp].sort().map((each) => [stampDevice(each), each]));
  const older = [...fields].filter(([, field]) => field.stamp !== stamp).slice(0, MAX_STAMPED_FIELDS);
  return {
    heard: [...latest.values()].sort().slice(-MAX_HEARD),
    fieldStamps: Object.fromEntries(older.map(([name, field]) => [name, field.stamp])),
  };
}

/** The version that an edit makes of `previous`. The fields that it leaves alone keep their stamps. */
export function editedVersion(previous, { kind, id, body, stamp }) {
  const kept = previous ? stampedFields(previous) : new Map();
  for (const field of differingFields(kind, previous?.body, body)) kept.delete(field);
  return { kind, id, body, stamp, lineage: lineageOf(stamp, kept, heardBy(previous)) };
}
