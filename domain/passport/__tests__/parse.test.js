import assert from 'node:assert/strict';
import { test } from 'node:test';
import { missingFields } from '../../documents/index.js';
import { parseMrz } from '../index.js';
import { HOLDER, TODAY, confident, fieldsIn, misread, parse, printZone, valuesOf } from './zones.js';

const INDIAN = [
  'P<IND<<TESTRAJ<<<<<<<<<<<<<<<<<<<<<<<<<<<<<<',
  'Z0000017<3IND9003152M3303148<<<<<<<<<<<<<<<6',
];
const UZBEK = [
  'P<UZBNAMUNAEV<<BOTIR<ALI<UGLI<<<<<<<<<<<<<<<',
  'FA00123458UZB6605201M3405190<<<<<<<<<<<<<<08',
];
const TAJIK = [
  'P<TJKNAMUNOV<<FARID<<<<<<<<<<<<<<<<<<<<<<<<<',
  '4000001234TJK8813415M3201015<<<<<<<<<<<<<<02',
];
const KYRGYZ = [
  'IDKGZID00004564<<<<<<<<<<<<<<<',
  '9907043M3107036KGZ<<<<<<<<<<<8',
  'ULGUEV<<AIBEK<<<<<<<<<<<<<<<<<',
];
const ALL_FIELDS = Object.keys(HOLDER);

const passport = (holder) => parse(printZone('TD3', holder)).fields;

function assertField(field, value, state, reason) {
  assert.deepEqual([field.value, field.state], [value, state]);
  if (reason) assert.ok(field.reasons.includes(reason), `${reason} is not among ${field.reasons}`);
}

test('a passport with no surname passes every check and is complete', () => {
  const result = parse(INDIAN);
  assert.deepEqual(fieldsIn('sure', result), ALL_FIELDS);
  const { documentNumber, ...values } = valuesOf(result);
  assert.deepEqual([documentNumber, values.surname, values.givenNames], ['Z0000017', '', 'TESTRAJ']);
  assert.deepEqual(missingFields('passport', { ...values, number: documentNumber }), []);
});

test('a number that fails its check digit is kept as read, and the repair is only offered', () => {
  const { documentNumber } = parse(misread(UZBEK, 1, 2, 'O')).fields;
  assertField(documentNumber, 'FAO012345', 'failed', 'checkDigit');
  assert.equal(documentNumber.repair, 'FA0012345');
  assert.deepEqual(documentNumber.doubtful, [{ line: 1, column: 2, index: 2 }]);
});

test("a filler read as K passes the check digits but not the country's format", () => {
  const { documentNumber } = parse(misread(INDIAN, 1, 8, 'K')).fields;
  assertField(documentNumber, 'Z0000017K', 'compare');
  assert.deepEqual([documentNumber.reasons, documentNumber.repair], [['unusual'], 'Z0000017']);
});

test('a birth date is in the past and an expiry may be in the future', () => {
  const { birthDate, expiryDate } = parse(UZBEK).fields;
  assertField(birthDate, '1966-05-20', 'sure');
  assertField(expiryDate, '2034-05-19', 'sure');
});

test('an impossible birth date is flagged and empty, and the rest is kept', () => {
  const result = parse(TAJIK);
  assertField(result.fields.birthDate, null, 'failed', 'impossibleDate');
  assert.deepEqual(valuesOf(result), {
    documentNumber: '400000123',
    surname: 'NAMUNOV',
    givenNames: 'FARID',
    citizenship: 'TJK',
    birthDate: null,
    sex: 'M',
    expiryDate: '2032-01-01',
    personalNumber: '',
  });
});

test('a Kyrgyz ID card', () => {
  const { format, kind, fields } = parse(KYRGYZ);
  assert.deepEqual([format, kind], ['TD1', 'idCard']);
  assertField(fields.documentNumber, 'ID0000456', 'sure');
  assertField(fields.expiryDate, '2031-07-03', 'sure');
});

test('the PPTJK header is a two-letter document code', () => {
  const result = parse(printZone('TD3', { code: 'PP', citizenship: 'TJK', documentNumber: '400000123' }));
  assert.deepEqual([result.kind, result.issuer], ['passport', 'TJK']);
  assert.deepEqual(fieldsIn('sure', result), ALL_FIELDS);
});

test('a filler is a check digit only for blank optional data', () => {
  const lines = misread(printZone('TD3', { personalNumber: 'AB12' }), 1, 42, '<');
  assertField(parse(lines).fields.personalNumber, 'AB12', 'failed');
});

test('a long number runs on in the optional data, before the personal number', () => {
  const holder = { citizenship: 'BEL', documentNumber: '592123456789', personalNumber: '77' };
  for (const format of ['TD1', 'TD2']) {
    const lines = printZone(format, holder);
    assertField(parse(lines).fields.documentNumber, '592123456789', 'sure');
    assert.equal(parse(lines).fields.personalNumber.value, '77');
  }
  assertField(
    parse(misread(printZone('TD1', holder), 0, 15, '2')).fields.documentNumber,
    '592123456289',
    'failed',
  );
});

test("a long number's check digit may count the filler", () => {
  const lines = printZone('TD1', { citizenship: 'BEL', documentNumber: '592123456<781' });
  const { documentNumber } = parse(misread(lines, 0, 15, `${lines[0].slice(16, 20)}<`)).fields;
  assertField(documentNumber, '592123456781', 'compare');
});

test('dates: unknown parts, the calendar and the turn of the century', () => {
  for (const birthDate of ['1990-<<-<<', '1990-03-<<', '1990-XX-XX', '19<<-<<-<<']) {
    assertField(passport({ birthDate }).birthDate, null, 'unread', 'notStated');
  }
  assertField(passport({ birthDate: '1990-02-31' }).birthDate, null, 'failed', 'impossibleDate');
  assertField(passport({ birthDate: '2000-02-29' }).birthDate, '2000-02-29', 'sure');
  assert.equal(passport({ birthDate: TODAY }).birthDate.value, TODAY);
  assert.equal(passport({ birthDate: '2027-01-07' }).birthDate.value, '1927-01-07');
  assertField(passport({ expiryDate: '1998-01-04' }).expiryDate, '1998-01-04', 'sure');
  assertField(passport({ expiryDate: '2054-05-19' }).expiryDate, '2054-05-19', 'compare', 'unusual');
  assertField(passport({ expiryDate: '1989-01-01' }).birthDate, '1990-03-15', 'compare', 'conflict');
});

test('a lookalike where only a digit or a letter can stand is replaced and marked', () => {
  const { birthDate } = parse(misread(UZBEK, 1, 15, 'O')).fields;
  assertField(birthDate, '1966-05-20', 'compare', 'replaced');
  assert.deepEqual(birthDate.doubtful, [{ line: 1, column: 15, index: 5 }]);
  assertField(parse(misread(UZBEK, 0, 16, '0')).fields.givenNames, 'BOTIR ALI UGLI', 'compare', 'replaced');
  assertField(parse(misread(UZBEK, 0, 6, 'Ж')).fields.surname, null, 'unread', 'unreadable');
});

test('a name that fills its field may be truncated', () => {
  const longGiven = passport({ givenNames: 'ABDURAHMON MUHAMMADYUSUF ALISHER UGLI' });
  assertField(longGiven.surname, 'NAMUNAEV', 'sure');
  assertField(longGiven.givenNames, 'ABDURAHMON MUHAMMADYUSUF ALIS', 'compare', 'truncated');
  const longSurname = passport({ surname: 'A'.repeat(45) });
  assertField(longSurname.surname, 'A'.repeat(39), 'compare', 'truncated');
  assertField(longSurname.givenNames, '', 'compare', 'truncated');
  assertField(passport({ surname: 'A'.repeat(38) }).givenNames, '', 'compare', 'truncated');
});

test('fillers read as K make a name doubtful', () => {
  const { givenNames } = parse(misread(UZBEK, 0, 35, 'K')).fields;
  assertField(givenNames, 'BOTIR ALI UGLI K', 'compare', 'unusual');
  assert.equal(givenNames.repair, 'BOTIR ALI UGLI');
  const joined = parse(misread(UZBEK, 0, 13, 'K')).fields;
  assertField(joined.surname, 'NAMUNAEVK BOTIR ALI UGLI', 'compare');
  assertField(joined.givenNames, '', 'compare');
});

test('a weak letter in place of the separator does not make the given names surely blank', () => {
  const confidences = confident(UZBEK);
  confidences[0][13] = 0.5;
  assertField(parse(misread(UZBEK, 0, 13, 'C'), { confidences }).fields.givenNames, '', 'compare', 'weak');
});

test('a visa gives no name, even one spelt with digits and without RUS', () => {
  for (const format of ['MRV-A', 'MRV-B']) {
    const result = parse(misread(printZone(format), 0, 0, 'V<3ERN94EV<<8RIQ<<<<<<<<<<<<<'));
    assert.deepEqual([result.format, result.kind, result.issuer], [format, 'visa', null]);
    assert.deepEqual(fieldsIn('unread', result), ['surname', 'givenNames', 'personalNumber']);
    assertField(result.fields.documentNumber, 'FA0012345', 'sure');
  }
});

test('each field says where it stands in the zone', () => {
  const { surname, givenNames, documentNumber, birthDate } = parse(UZBEK).fields;
  const written = ({ span: { line, from, to } }) => UZBEK[line].slice(from, to);
  assert.deepEqual([surname, givenNames, documentNumber, birthDate].map(written), [
    'NAMUNAEV',
    'BOTIR<ALI<UGLI',
    'FA0012345',
    '660520',
  ]);
  assert.deepEqual(parse(INDIAN).fields.surname.span, { line: 0, from: 5, to: 7 });
  assert.equal(parse(printZone('MRV-A')).fields.surname.span, null);
});

test('sex and citizenship', () => {
  assertField(passport({ sex: 'X' }).sex, 'X', 'sure');
  assertField(passport({ sex: '<' }).sex, 'X', 'compare');
  assertField(passport({ sex: 'H' }).sex, null, 'unread');
  assert.equal(passport({ sex: 'H' }).sex.repair, 'M');
  assertField(passport({ citizenship: 'D' }).citizenship, 'DEU', 'sure');
  assertField(passport({ citizenship: 'UTO' }).citizenship, 'UTO', 'compare', 'unusual');
  assertField(passport({ citizenship: 'IRN', issuer: 'IRQ' }).citizenship, 'IRN', 'compare', 'conflict');
});

test('a personal number is held against its check digit, the birth date and the sex', () => {
  const personalNumber = '31503900000014';
  assert.deepEqual(fieldsIn('sure', parse(printZone('TD3', { personalNumber }))), ALL_FIELDS);
  assertField(
    passport({ personalNumber: '31503900000019' }).personalNumber,
    '31503900000019',
    'compare',
    'unusual',
  );
  assertField(passport({ personalNumber, sex: 'F' }).sex, 'F', 'compare', 'conflict');
  assertField(
    passport({ personalNumber, birthDate: '1990-03-16' }).birthDate,
    '1990-03-16',
    'compare',
    'conflict',
  );
  assertField(
    passport({ citizenship: 'KGZ', personalNumber: '21503199000123' }).birthDate,
    '1990-03-15',
    'sure',
  );
  assertField(
    passport({ citizenship: 'KGZ', personalNumber: '21503199100123' }).birthDate,
    '1990-03-15',
    'compare',
  );
});

test('one weak character marks its field, and a blurred zone marks all', () => {
  const confidences = confident(UZBEK);
  confidences[0][7] = 0.6;
  const result = parse(UZBEK, { confidences });
  assert.deepEqual(fieldsIn('compare', result), ['surname']);
  assert.deepEqual(result.fields.surname.doubtful, [{ line: 0, column: 7, index: 2 }]);
  assert.deepEqual(fieldsIn('compare', parse(UZBEK, { confidences, minConfidence: 0.5 })), []);
  confidences[0].fill(0.6, 5);
  assert.deepEqual(fieldsIn('sure', parse(UZBEK, { confidences })), []);
  assert.deepEqual(fieldsIn('sure', parse(UZBEK, { confidences: [] })), []);
});

test('without confidences, only what the check digits pin down is sure', () => {
  const sure = (lines) => fieldsIn('sure', parseMrz(lines, { today: TODAY }));
  assert.deepEqual(sure(INDIAN), ['documentNumber', 'birthDate', 'expiryDate', 'personalNumber']);
  assert.ok(
    !sure(printZone('TD3', { citizenship: 'FRA', documentNumber: '08CD5G338' })).includes('documentNumber'),
  );
});

test('nothing is sure when the composite fails or a line has the wrong width', () => {
  assert.deepEqual(fieldsIn('compare', parse(misread(UZBEK, 1, 43, '1'))), ALL_FIELDS);
  assert.deepEqual(fieldsIn('sure', parse([UZBEK[0].slice(0, -2), UZBEK[1]])), []);
});

test('spaces, blank lines and lower case are ignored', () => {
  assert.deepEqual(
    parse(['', ` ${UZBEK[0].toLowerCase()}\r`, UZBEK[1].replace('UZB', ' UZB ')]),
    parse(UZBEK),
  );
});

test('other text is no zone, and today is required', () => {
  for (const lines of [null, [], [UZBEK[1]], [UZBEK[0], UZBEK[0]], [UZBEK[0], 7], KYRGYZ.slice(0, 2)]) {
    assert.equal(parseMrz(lines, { today: TODAY }), null);
  }
  assert.throws(() => parseMrz(UZBEK), /today/);
});
