import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { conflictsOf } from '../conflicts.js';
import { bodyOf, fieldsOf } from '../fields.js';

test('any body comes back from its fields, whatever its keys', () => {
  const key = fc.constantFrom(
    'fields',
    'values',
    'fields.a',
    'image',
    'imageId',
    'width',
    '?',
    '',
    '__proto__',
    'a',
  );
  const body = fc.dictionary(key, fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.dictionary(key, fc.integer())));
  fc.assert(
    fc.property(body, (drawn) => {
      const given = JSON.parse(JSON.stringify(drawn));
      assert.deepEqual(bodyOf('page', fieldsOf('page', given)), given);
    }),
    { seed: 13, numRuns: 300 },
  );
});

test('a whole version that release 0.2.0 kept offers its values for 30 days, and never its gaps', () => {
  const visa = (fields) => ({ type: 'visa', fields });
  const version = {
    recordKind: 'document',
    recordId: 'visa-1',
    body: visa({ series: '24' }),
    lostAt: '2027-01-01T00:00:00Z',
  };
  const offered = (now) =>
    conflictsOf([version], () => visa({ number: '1' }), now).flatMap(({ differences }) => differences);
  assert.deepEqual(offered('2027-01-30T00:00:00Z'), [
    { field: 'fields.series', lost: '24', kept: undefined },
  ]);
  assert.deepEqual(offered('2027-01-31T00:00:00Z'), []);
});
