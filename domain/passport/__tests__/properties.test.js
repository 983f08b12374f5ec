import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parse as parseWithOracle } from 'mrz';
import { addDays } from '../../calendar/index.js';
import { parseMrz } from '../index.js';
import { TODAY, confident, fieldsIn, misread, parse, printZone, valuesOf } from './zones.js';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 9303, numRuns: 400 });

const dayWithin = (min, max) => fc.integer({ min, max }).map((days) => addDays(TODAY, days));
const name = fc.stringMatching(/^[A-Z]{2,6}( [A-Z]{2,5})?$/);
const holders = fc.record({
  documentNumber: fc.stringMatching(/^[A-Z0-9]{6,9}$/),
  surname: name,
  givenNames: name,
  citizenship: fc.constantFrom('UZB', 'TJK', 'KGZ', 'IND', 'FRA', 'VNM'),
  birthDate: dayWithin(-36000, -5000),
  sex: fc.constantFrom('M', 'F'),
  expiryDate: dayWithin(-3650, 3650),
  personalNumber: fc.stringMatching(/^[0-9]{0,7}$/),
});
const travelFormats = fc.constantFrom('TD1', 'TD2', 'TD3');
const formats = fc.constantFrom('TD1', 'TD2', 'TD3', 'MRV-A', 'MRV-B');
const edits = (characters, maxLength) =>
  fc.array(fc.tuple(fc.nat(), fc.nat(), characters), { minLength: 1, maxLength });
const zoneCharacters = fc.constantFrom(...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789<');

/** Applies the edits, and gives each edited character a low confidence. */
function damage(zone, changes) {
  const confidences = confident(zone);
  const lines = changes.reduce((damaged, [anyLine, anyColumn, text]) => {
    const [line, column] = [anyLine % zone.length, anyColumn % zone[0].length];
    confidences[line][column] = 0.5;
    return misread(damaged, line, column, text);
  }, zone);
  return { lines, confidences };
}

function assertSureIsRight(result, holder, names) {
  for (const field of result ? fieldsIn('sure', result).filter((sure) => names.includes(sure)) : []) {
    assert.equal(result.fields[field].value, holder[field], field);
  }
}

test('generated zones of every format round-trip', () => {
  holds(formats, holders, (format, holder) => {
    const result = parse(printZone(format, holder));
    const withheld = format.startsWith('MRV') && { surname: null, givenNames: null, personalNumber: null };
    assert.equal(result.format, format);
    assert.deepEqual(valuesOf(result), { ...holder, ...withheld });
    assert.deepEqual(fieldsIn('failed', result), []);
    assert.equal(result.fields.expiryDate.state, 'sure');
  });
});

test('values agree with npm mrz', () => {
  holds(travelFormats, holders, (format, holder) => {
    const lines = printZone(format, holder);
    const { fields: theirs, valid } = parseWithOracle(lines);
    const ours = valuesOf(parse(lines));
    const short = (day) => day.slice(2).replaceAll('-', '');
    assert.ok(valid);
    assert.deepEqual(
      [ours.documentNumber, ours.surname, ours.givenNames, ours.citizenship, ours.sex],
      [
        theirs.documentNumber,
        theirs.lastName,
        theirs.firstName,
        theirs.nationality,
        theirs.sex[0].toUpperCase(),
      ],
    );
    assert.deepEqual(
      [short(ours.birthDate), short(ours.expiryDate)],
      [theirs.birthDate, theirs.expirationDate],
    );
  });
});

test('nothing is sure where npm mrz finds a wrong check digit', () => {
  holds(holders, fc.nat(43), fc.nat(9), (holder, column, digit) => {
    const lines = misread(printZone('TD3', holder), 1, column, String(digit));
    const failed = parseWithOracle(lines).details.some(
      ({ field, valid }) => /CheckDigit$/.test(field) && !valid,
    );
    const result = parse(lines);
    const reasons = Object.values(result.fields).flatMap((field) => field.reasons);
    assert.equal(reasons.includes('checkDigit') || reasons.includes('composite'), failed);
    if (failed) assert.deepEqual(fieldsIn('sure', result), []);
  });
});

test('a wrong value is never sure when the reader doubted what it misread', () => {
  holds(formats, holders, edits(zoneCharacters, 4), (format, holder, changes) => {
    const { lines, confidences } = damage(printZone(format, holder), changes);
    assertSureIsRight(parse(lines, { confidences }), holder, Object.keys(holder));
  });
});

test('one confident misreading never gives a wrong sure date', () => {
  holds(formats, holders, edits(zoneCharacters, 1), (format, holder, changes) => {
    const { lines } = damage(printZone(format, holder), changes);
    assertSureIsRight(parse(lines), holder, ['birthDate', 'expiryDate']);
  });
});

test('it never throws, and a sure field has a value and no doubts', () => {
  const damaged = fc
    .tuple(formats, holders, edits(fc.oneof(zoneCharacters, fc.string({ unit: 'binary', maxLength: 3 })), 20))
    .map(([format, holder, changes]) => damage(printZone(format, holder), changes).lines);
  holds(fc.oneof({ arbitrary: damaged, weight: 4 }, fc.anything()), fc.anything(), (lines, confidences) => {
    for (const options of [{}, { confidences }]) {
      const fields = Object.values(parseMrz(lines, { today: TODAY, ...options })?.fields ?? {});
      for (const { value, reasons, doubtful, repair } of fields.filter(({ state }) => state === 'sure')) {
        assert.deepEqual([typeof value, reasons, doubtful, repair], ['string', [], [], null]);
      }
    }
  });
});
