import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { jsonBytes, MAX_RECORD_BYTES } from '../limits.js';
import { recordProblem } from '../records.js';

const profile = (body, rest) => ({
  kind: 'user',
  id: 'profile',
  stamp: '000000000000001-0000-a',
  body,
  ...rest,
});

test('empty values, keys from a newer app and deletion markers are accepted', () => {
  assert.equal(recordProblem(profile({ status: 'patent', region: null, entryDate: null, newKey: 1 })), null);
  assert.equal(recordProblem(profile(null, { deleted: true })), null);
});

test('a problem has a field and a code', () => {
  const nested = JSON.parse(`${'['.repeat(20)}${']'.repeat(20)}`);
  const cases = [
    [profile({ entryDate: '२०२७-०१-०६' }), 'body.entryDate', 'invalidDate'],
    [profile({ region: 77 }), 'body.region', 'invalid'],
    [profile({ status: 'tourist' }), 'body.status', 'invalid'],
    [profile(null), 'body', 'required'],
    [profile({ nested }), 'body', 'tooLarge'],
    [profile({ note: 'x'.repeat(MAX_RECORD_BYTES) }), 'body', 'tooLarge'],
    [profile({}, { kind: 'constructor' }), 'kind', 'unknownKind'],
    [profile({}, { id: 'a/b' }), 'id', 'invalid'],
    [profile({}, { stamp: undefined }), 'stamp', 'required'],
  ];
  for (const [record, field, code] of cases) assert.deepEqual(recordProblem(record), { field, code });
});

test('any JSON gets a verdict, never an exception', () => {
  const keys = fc.constantFrom('type', 'fields', 'entryDate', 'expiryDate', 'checked', 'doneAt', 'toString');
  const value = fc.oneof(fc.jsonValue(), fc.constantFrom('patent', { toString: 1 }, [{ length: 1 }]));
  const kind = fc.constantFrom('user', 'document', 'step');
  const record = fc.tuple(fc.dictionary(keys, value), fc.record({ kind })).map((parts) => profile(...parts));
  fc.assert(
    fc.property(fc.oneof(record, value), (each) => {
      const problem = recordProblem(each);
      assert.ok(problem === null || (problem.field && /^\w+$/.test(problem.code)));
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('jsonBytes counts UTF-8', () => {
  const value = { text: 'aяकि😀\ud800"' };
  assert.equal(jsonBytes(value), Buffer.byteLength(JSON.stringify(value)));
});
