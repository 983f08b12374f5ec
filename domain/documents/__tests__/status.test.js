import assert from 'node:assert/strict';
import { test } from 'node:test';
import { situationWith } from '../../path/__tests__/workers.js';
import {
  currentDocument,
  MAIN_TYPES,
  paperInUse,
  nextDocumentId,
  requiredTypes,
  startingValues,
} from '../index.js';
import { recordSchemas } from '../records.js';
import { COMPLETE_VALUES, sampleBody } from './samples.js';

const paper = (type, changes, edition = 1) => ({ id: `${type}-${edition}`, ...sampleBody(type, changes) });
const factsOf = (documents, profile = { status: 'patent', citizenship: 'UZB' }) =>
  situationWith({ profile, documents });
const statusOf = (document, profile) => factsOf([document], profile).inUse[document.type].status;
const readiness = (situation) => situation.readiness;

test('each type is complete with its required fields, and partial without any one of them', () => {
  for (const type of MAIN_TYPES) {
    assert.equal(statusOf(paper(type)), 'complete', type);
    for (const name of Object.keys(COMPLETE_VALUES[type])) {
      const oneNameIsEnough = name === 'surname' || name === 'givenNames';
      assert.equal(
        statusOf(paper(type, { [name]: '' })),
        oneNameIsEnough ? 'complete' : 'partial',
        `${type}.${name}`,
      );
    }
  }
  assert.equal(statusOf(paper('passport', { surname: '', givenNames: '' })), 'partial');
  assert.equal(paperInUse('visa', factsOf([])).status, 'missing');
});

test('a document is valid through its last day, and expired outranks partial', () => {
  assert.equal(statusOf(paper('visa', { expiryDate: '2027-01-06' })), 'complete');
  assert.equal(statusOf(paper('visa', { expiryDate: '2027-01-05', number: '' })), 'expired');
});

test("a patent's expiry follows the months typed and the payments that went through", () => {
  const patent = paper('patent', { issueDate: '2026-12-01', monthsPaid: 1 });
  const expiryWith = (state) =>
    situationWith({
      documents: [patent],
      patentPayments: [{ state, months: 2, patentDocumentId: 'patent-1' }],
    }).inUse.patent.expiryDate;
  assert.equal(statusOf(patent), 'expired');
  assert.equal(expiryWith('pending'), '2026-12-31');
  assert.equal(expiryWith('paid'), '2027-02-28');
  assert.equal(statusOf(paper('patent', { monthsPaid: 0 })), 'partial');
});

test('each status has its own required papers, and Belarus needs no migration card', () => {
  const count = (status, citizenship) => requiredTypes({ status, citizenship }).length;
  assert.deepEqual([count('patent', 'UZB'), count('visa', 'IND'), count('eaeu', 'KGZ')], [6, 7, 5]);
  assert.deepEqual(requiredTypes({ status: 'eaeu', citizenship: 'BLR' }), [
    'passport',
    'registration',
    'insurance',
    'contract',
  ]);
  assert.equal(readiness(factsOf([], {})).percent, 0);
});

test('an ID card stands in for a passport only in the EAEU', () => {
  const card = paper('passport', { kind: 'idCard' });
  assert.equal(statusOf(card, { status: 'eaeu' }), 'complete');
  assert.equal(statusOf(card, { status: 'patent' }), 'partial');
});

test('readiness rounds down, ignores papers that are not required, and puts the expired first', () => {
  const documents = [
    paper('passport'),
    paper('visa'),
    paper('contract', { trade: '' }),
    paper('insurance', { expiryDate: '2027-01-01' }),
  ];
  const { percent, percentWithOneMore, missing } = readiness(factsOf(documents));
  assert.deepEqual([percent, percentWithOneMore], [16, 33]);
  assert.deepEqual(
    missing.map(({ type }) => type),
    ['insurance', 'contract', 'migrationCard', 'registration', 'patent'],
  );
  assert.equal(readiness(factsOf(MAIN_TYPES.map((type) => paper(type)))).percent, 100);
});

test('of editions with the same dates, the last that is not in the trash is in use', () => {
  const documents = [
    paper('visa', {}, 10),
    paper('visa', {}, 9),
    { ...paper('visa', {}, 11), trashedAt: '2027-01-01T00:00:00Z' },
  ];
  assert.equal(currentDocument(factsOf(documents), 'visa').id, 'visa-10');
  assert.equal(nextDocumentId(documents, 'visa'), 'visa-12');
  assert.equal(nextDocumentId(documents, 'patent'), 'patent-1');
});

test('a new passport keeps the holder, but not the old number or dates', () => {
  assert.deepEqual(startingValues('passport', { citizenship: 'UZB' }, paper('passport')), {
    kind: 'passport',
    citizenship: 'UZB',
    surname: 'NAMUNAEV',
    givenNames: 'BOTIR',
    birthDate: '1990-05-20',
    sex: 'M',
  });
});

test('the record schema takes every sample and names a field that the rules could not read', () => {
  const check = (body) => recordSchemas.document.validateSync(body, { strict: true });
  for (const type of MAIN_TYPES) assert.deepEqual(check(sampleBody(type)), sampleBody(type));
  const faults = {
    expiryDate: sampleBody('visa', { expiryDate: '2027-02-30' }),
    'fields.validFrom': sampleBody('visa', { validFrom: '२०२७-०१-०६' }),
    'fields.monthsPaid': sampleBody('patent', { monthsPaid: '3' }),
    'fields.address': sampleBody('registration', { address: { street: 1 } }),
    fields: { type: 'visa' },
    type: { type: 'constructor', fields: {} },
  };
  for (const [path, body] of Object.entries(faults)) assert.throws(() => check(body), { path });
});

test('a new migration card does not start with the old one’s entry date', () => {
  const renewing = (entryDate) => startingValues('migrationCard', { entryDate }, paper('migrationCard'));
  assert.deepEqual(renewing('2026-11-20'), {});
  assert.deepEqual(renewing('2027-01-03'), { entryDate: '2027-01-03' });
});
