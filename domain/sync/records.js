import { array, boolean, mixed, number, object, string } from 'yup';
import { recordSchemas } from './kinds.js';
import {
  jsonBytes,
  MAX_HEARD,
  MAX_ID_LENGTH,
  MAX_RECORD_BYTES,
  MAX_RECORD_DEPTH,
  MAX_STAMPED_FIELDS,
  MAX_SYNC_CHANGES,
} from './limits.js';
import { findProblem } from './problems.js';
import { STAMP_PATTERN } from './stamps.js';

export const RECORD_ID_PATTERN = new RegExp(`^[\\w.:-]{1,${MAX_ID_LENGTH}}$`);

const isContainer = (value) => typeof value === 'object' && value !== null;

const areStamps = (stamps, most) =>
  Array.isArray(stamps) &&
  stamps.length <= most &&
  stamps.every((stamp) => typeof stamp === 'string' && STAMP_PATTERN.test(stamp));

const isLineage = ({ heard, fieldStamps }) =>
  areStamps(heard, MAX_HEARD) &&
  isContainer(fieldStamps) &&
  areStamps(Object.values(fieldStamps), MAX_STAMPED_FIELDS) &&
  jsonBytes(fieldStamps) <= 2 * MAX_RECORD_BYTES;

const envelopeSchema = object({
  kind: string().required().oneOf(Object.keys(recordSchemas), 'unknownKind'),
  id: string().required().matches(RECORD_ID_PATTERN),
  stamp: string().required().matches(STAMP_PATTERN),
  baseStamp: string().nullable().matches(STAMP_PATTERN),
  lineage: mixed()
    .nullable()
    .test('lineage', 'invalid', (lineage) => (lineage ?? null) === null || isLineage(lineage)),
  deleted: boolean(),
}).required();

/** The request as a whole. Its records are judged one by one, so that a bad one holds no other back. */
export const syncRequestSchema = object({
  cursor: number().nullable().integer().min(0).max(Number.MAX_SAFE_INTEGER),
  epoch: string().nullable().max(64, 'tooLong'),
  changes: array().required().max(MAX_SYNC_CHANGES, 'tooLong'),
}).required();

export const nestsDeeperThan = (value, depth) =>
  isContainer(value) &&
  (depth === 0 || Object.values(value).some((child) => nestsDeeperThan(child, depth - 1)));

/** Why the server would refuse this body for a known kind, as `{field, code}`; null when it would not. */
export function bodyProblem(kind, body) {
  if (!isContainer(body) || Array.isArray(body)) return { field: 'body', code: 'required' };
  if (nestsDeeperThan(body, MAX_RECORD_DEPTH) || jsonBytes(body) > MAX_RECORD_BYTES) {
    return { field: 'body', code: 'tooLarge' };
  }
  const problem = findProblem(recordSchemas[kind], body);
  return problem && { ...problem, field: problem.field ? `body.${problem.field}` : 'body' };
}

/** The same for a whole record as it travels: `{kind, id, body, stamp, baseStamp, lineage, deleted}`. */
export function recordProblem(record) {
  const problem = findProblem(envelopeSchema, record);
  if (problem) return { ...problem, field: problem.field || 'record' };
  return record.deleted ? null : bodyProblem(record.kind, record.body);
}
