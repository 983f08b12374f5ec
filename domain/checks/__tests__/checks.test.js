import assert from 'node:assert/strict';
import { test } from 'node:test';
import { situationWith } from '../../path/__tests__/workers.js';
import { documentFromValues } from '../../documents/index.js';
import { findProblem } from '../../sync/problems.js';
import { CHECK_KINDS, checkRequestSchema, missingValues, prepareCheck } from '../index.js';

const paper = (type, values) => ({ id: `${type}-1`, ...documentFromValues(type, values) });

test('a worker with one name can make every check, and the server accepts each query', () => {
  const documents = [
    paper('passport', {
      number: 'Z0000017',
      givenNamesCyrillic: 'КИРАН',
      birthDate: '1990-03-15',
      issueDate: '2023-03-15',
    }),
    paper('patent', { series: '77', number: '2600000001', blankNumber: 'АА0000001' }),
  ];
  for (const kind of CHECK_KINDS) {
    const { query, missing } = prepareCheck(kind, situationWith({ documents, profile: { region: '77' } }));
    assert.deepEqual([missing, findProblem(checkRequestSchema, { kind, query })], [[], null], kind);
  }
});

test('what is missing names its document and field', () => {
  const documents = [paper('patent', { series: '77', number: '2600000001' })];
  assert.deepEqual(prepareCheck('patentValidity', situationWith({ documents })).missing, [
    { name: 'patentBlank', type: 'patent', field: 'blankNumber' },
    { name: 'passportNumber', type: 'passport', field: 'number' },
  ]);
});

test('a value that several checks lack is asked for once', () => {
  const documents = [paper('passport', { number: 'FA0000001', issueDate: '2023-03-15' })];
  const missing = missingValues(['controlledPersons', 'inn', 'snils'], situationWith({ documents }));
  assert.deepEqual(
    missing.map(({ name }) => name),
    ['surname', 'givenNames', 'birthDate'],
  );
});
