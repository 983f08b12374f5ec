import { array, boolean, number, object, string } from 'yup';
import { recordSchemas } from './kinds.js';
import { jsonBytes, MAX_RECORD_BYTES, MAX_RECORD_DEPTH, MAX_SYNC_CHANGES } from './limits.js';
import { findProblem } from './problems.js';
import { STAMP_PATTERN } from './stamps.js';

export const RECORD_ID_PATTERN = /^[\w.:-]{1,160}$/;

const envelopeSchema = object({
  kind: string().required().oneOf(Object.keys(recordSchemas), 'unknownKind'),
  id: string().required().matches(RECORD_ID_PATTERN),
  stamp: string().required().matches(STAMP_PATTERN),
  baseStamp: string().nullable().matches(STAMP_PATTERN),
  deleted: boolean(),
}).required();

/** The request as a whole. Its records are judged one by one, so that a bad one holds no other back. */
export const syncRequestSchema = object({
  cursor: number().nullable().integer().min(0).max(Number.MAX_SAFE_INTEGER),
  epoch: string().nullable().max(64, 'tooLong'),
  changes: array().required().max(MAX_SYNC_CHANGES, 'tooLong'),
}).required();

const isContainer = (value) => typeof value === 'object' && value !== null;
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

/** The same for a whole record as it travels: `{kind, id, body, stamp, baseStamp, deleted}`. */
export function recordProblem(record) {
  const problem = findProblem(envelopeSchema, record);
  if (problem) return { ...problem, field: problem.field || 'record' };
  return record.deleted ? null : bodyProblem(record.kind, record.body);
}
