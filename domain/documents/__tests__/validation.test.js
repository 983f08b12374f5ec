import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { innProblem } from '../checksums.js';
import {
  DOCUMENT_SPECS,
  MAIN_TYPES,
  documentFromValues,
  editorSchema,
  fieldWarning,
  readValues,
} from '../index.js';
import { recordSchemas } from '../records.js';

const today = '2027-01-06';

function faults(type, typed) {
  try {
    editorSchema(type, today).validateSync(typed, { abortEarly: false });
    return {};
  } catch (error) {
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

test('values are read as people type and paste them', () => {
  const cases = [
    ['passport', 'number', ' fa 001-23-45 ', 'FA0012345'],
    ['passport', 'number', 'ав № 1234567', 'AB1234567'],
    ['passport', 'number', 'No. N 1234567', 'N1234567'],
    ['passport', 'number', '\u200eZ ००००० १७', 'Z0000017'],
    ['passport', 'givenNames', "g'ulom  o`g’li", 'GʻULOM OʻGʻLI'],
    ['passport', 'surname', 'sa‘dullayev', 'SAʼDULLAYEV'],
    ['passport', 'surname', 'Kаrimоv', 'KARIMOV'],
    ['passport', 'givenNames', 'Омар', 'ОМАР'],
    ['passport', 'surnameCyrillic', 'Ҷӯpaев', 'ҶӮРАЕВ'],
    ['passport', 'birthDate', '6.1.1990', '1990-01-06'],
    ['visa', 'expiryDate', '०६/०१/२०२७', '2027-01-06'],
    ['patent', 'blankNumber', 'pa – 1234567', 'РА1234567'],
    ['patent', 'monthsPaid', ' ३ ', 3],
    ['migrationCard', 'series', '46 26', '4626'],
    ['migrationCard', 'number', '№0123456', '0123456'],
    ['migrationCard', 'number', 'N 0123456', '0123456'],
    ['contract', 'employerInn', 'инн: 7707083893', '7707083893'],
    ['insurance', 'number', '№ дмс-12/345', 'ДМС-12/345'],
    ['contract', 'employerPhone', '+7 (900) 000-00-00', '+79000000000'],
    ['contract', 'employerName', " <b>O'zbek</b>\n№1 ", "<b>O'zbek</b> №1"],
  ];
  for (const [type, name, typed, stored] of cases) {
    assert.equal(editorSchema(type, today).validateSync({ [name]: typed })[name], stored);
  }
});

test('a malformed value blocks and names its cause', () => {
  const cases = [
    ['visa', { expiryDate: '30.02.2027' }, { expiryDate: 'impossibleDate' }],
    ['visa', { expiryDate: '01/25/2027' }, { expiryDate: 'impossibleDate' }],
    ['visa', { expiryDate: '6.1.20' }, { expiryDate: 'unreadableDate' }],
    ['visa', { validFrom: '2.1.2027', expiryDate: '1.1.2027' }, { expiryDate: 'before.validFrom' }],
    ['insurance', { issueDate: '2.1.2027', expiryDate: '31.12.2026' }, { expiryDate: 'before.issueDate' }],
    ['passport', { birthDate: '7.1.2027' }, { birthDate: 'inFuture' }],
    ['patent', { issueDate: '10.12.2027', monthsPaid: '1' }, { issueDate: 'inFuture' }],
    ['migrationCard', { entryDate: '7.1.2027' }, { entryDate: 'inFuture' }],
    ['passport', { citizenship: 'UZB', personalNumber: '3200590123456' }, { personalNumber: 'pinflLength' }],
    [
      'passport',
      { citizenship: 'UZB', personalNumber: '31210932040248' },
      { personalNumber: 'pinflChecksum' },
    ],
    ['contract', { employerInn: '7707083894' }, { employerInn: 'innChecksum' }],
    ['contract', { employerInn: '77070838' }, { employerInn: 'innLength' }],
    ['registration', { address: 'д'.repeat(301) }, { address: 'tooLong' }],
    ...['0', '13', '1.5', '-1', 'три'].map((monthsPaid) => [
      'patent',
      { monthsPaid },
      { monthsPaid: 'months' },
    ]),
  ];
  for (const [type, typed, expected] of cases) assert.deepEqual(faults(type, typed), expected);
});

test('sound check digits, equal dates and empty forms pass', () => {
  assert.deepEqual(['7707083893', '500100732259'].map(innProblem), [null, null]);
  assert.deepEqual(['500100732269', '500100732258'].map(innProblem), ['innChecksum', 'innChecksum']);
  assert.deepEqual(faults('passport', { citizenship: 'UZB', personalNumber: '3 121093 204 024 7' }), {});
  assert.deepEqual(faults('passport', { citizenship: 'KGZ', personalNumber: '31210932040248' }), {});
  assert.deepEqual(faults('insurance', { issueDate: '6.1.2027', expiryDate: '06012027' }), {});
  for (const type of MAIN_TYPES) assert.deepEqual(faults(type, readValues(type, {})), {});
});

test('an unusual value only warns', () => {
  const cases = [
    ['passport', { number: 'FA0012345', citizenship: 'UZB' }, null],
    ['passport', { number: 'FA0012345', citizenship: 'TJK' }, 'unusualFormat'],
    ['passport', { number: 'X1', citizenship: 'NPL' }, null],
    ['passport', { number: 'ID0000456', citizenship: 'KGZ', kind: 'idCard' }, null],
    ['passport', { number: 'AC0000456', citizenship: 'KGZ', kind: 'idCard' }, 'unusualFormat'],
    ['passport', { kind: 'idCard' }, 'needsPassport'],
    ['passport', { surname: 'Каримов' }, 'notLatin'],
    ['passport', { surnameCyrillic: 'Karimov' }, 'notCyrillic'],
    ['migrationCard', { series: 'рб' }, null],
    ['patent', { number: '26001234б6' }, 'notDigits'],
  ];
  for (const [type, typed, expected] of cases) {
    const field = DOCUMENT_SPECS[type].fields.find(({ name }) => name === Object.keys(typed)[0]);
    const facts = { profile: { status: 'patent' }, today };
    assert.equal(fieldWarning(field, readValues(type, typed), facts), expected, JSON.stringify(typed));
    assert.deepEqual(faults(type, typed), {});
  }
});

test('whatever the editor accepts, the backend stores, and reading it again changes nothing', () => {
  const keys = fc.constantFrom(..."0129०७ .-/№'ʻoOgGаАрPбz");
  const places = MAIN_TYPES.flatMap((type) => DOCUMENT_SPECS[type].fields.map(({ name }) => [type, name]));
  const holds = ([type, name], text) => {
    const values = readValues(type, { [name]: text });
    assert.deepEqual(readValues(type, values), values);
    if (faults(type, { [name]: text })[name]) return;
    recordSchemas.document.validateSync(documentFromValues(type, values), { strict: true });
  };
  fc.assert(fc.property(fc.constantFrom(...places), fc.string({ unit: keys }), holds), {
    seed: 9,
    numRuns: 1000,
  });
});
