import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { HOLDER, fieldsIn, misread, parse, printZone } from '../../../../domain/passport/__tests__/zones.js';
import { distance, plus } from '../../image/vectors.js';
import { readZone } from '../index.js';
import { PITCH, SIDE, drawZone, placeOf } from './drawZone.js';

const PASSPORT = printZone('TD3');
const parseRead = ({ lines, confidences }) => (lines ? parse(lines, { confidences }) : { fields: {} });

function assertNothingWrongIsSure(zone, message) {
  const result = parseRead(zone);
  for (const name of fieldsIn('sure', result)) assert.equal(result.fields[name].value, HOLDER[name], message);
}

const patch =
  (colour, { x, y }, width, height) =>
  (context) => {
    context.fillStyle = colour;
    context.fillRect(x - width / 2, y - height / 2, width, height);
  };

test('every format is read, with the place of each character', () => {
  for (const format of ['TD1', 'TD2', 'TD3', 'MRV-A', 'MRV-B']) {
    const lines = printZone(format);
    const zone = readZone(drawZone(lines));
    assert.deepEqual([zone.lines, zone.geometry.format, zone.problem], [lines, format, null]);
    assert.ok(distance(zone.cells[1][20], plus(placeOf(lines, 1, 20), { x: SIDE / 2, y: SIDE / 2 })) < 2);
  }
});

test('a clear zone is sure at any angle', () => {
  for (const degrees of [0, 17, 45, 90, 133, 180, 222, 270, 341]) {
    const zone = readZone(drawZone(PASSPORT, { degrees }));
    assert.deepEqual(zone.lines, PASSPORT, `${degrees} degrees`);
    assert.deepEqual(fieldsIn('sure', parseRead(zone)), Object.keys(HOLDER), `${degrees} degrees`);
  }
});

test('a zone with hardly any fillers is read', () => {
  const lines = printZone('TD3', {
    givenNames: 'ABDURAHMON MUHAMMADYUSUF UGLI',
    personalNumber: '31503900000014',
  });
  assert.deepEqual(readZone(drawZone(lines, { degrees: 180 })).lines, lines);
});

test('a wrong check digit in clear print is read as printed, not repaired', () => {
  const lines = misread(PASSPORT, 1, 4, '7');
  const zone = readZone(drawZone(lines));
  assert.deepEqual(zone.lines, lines);
  assert.equal(parseRead(zone).fields.documentNumber.state, 'failed');
});

test('no blur makes a wrong value sure, and a heavy one is named', async () => {
  const { data, width, height } = drawZone(PASSPORT);
  for (let blur = 1; blur <= 6; blur += 0.5) {
    const blurred = sharp(data, { raw: { width, height, channels: 4 } }).blur({
      sigma: blur,
      minAmplitude: 0.02,
    });
    const zone = readZone({ width, height, data: await blurred.raw().toBuffer() });
    assertNothingWrongIsSure(zone, `blur ${blur}`);
    if (blur >= 4) assert.equal(zone.problem, 'blurred', `blur ${blur}`);
  }
});

test('glare that takes the foot of an E does not make a sure F', () => {
  const foot = plus(placeOf(PASSPORT, 0, PASSPORT[0].indexOf('E')), { x: 3, y: PITCH / 2 });
  const zone = readZone(drawZone(PASSPORT, { after: patch('#fff', foot, PITCH * 0.7, PITCH * 0.5) }));
  assert.equal(parseRead(zone).fields.surname.state, 'compare');
  assertNothingWrongIsSure(zone);
});

test('hidden given names are not surely blank', () => {
  const lines = printZone('TD3', { givenNames: 'ALI' });
  const after = patch('#fff', placeOf(lines, 0, lines[0].indexOf('ALI') + 1), 3 * PITCH, 1.4 * PITCH);
  const zone = readZone(drawZone(lines, { after }));
  assert.notEqual(parseRead(zone).fields.givenNames.state, 'sure');
  assert.equal(zone.problem, 'glare');
});

test('a photo that cannot be read says why', () => {
  const problemOf = (options) => readZone(drawZone(PASSPORT, options)).problem;
  assert.equal(problemOf({ paper: '#0a0a0a', ink: '#080808' }), 'dark');
  assert.equal(problemOf({ shift: 330 }), 'cutOff');
  assert.equal(problemOf({ shift: -330 }), 'cutOff');
  assert.equal(problemOf({ after: patch('#fff', { x: -120, y: 0 }, 14 * PITCH, 100) }), 'glare');
});

test('a passport cut to the width of a card is not read as one', () => {
  assert.equal(readZone(drawZone(PASSPORT.map((line) => line.slice(0, 36)))).lines, null);
});

test('a passport that runs off either side of the photo is named as cut off, and is never a card', () => {
  // From its third column on, the first line begins like a card's. The second then passes a card's check digits.
  const lines = ['P<INDYADAV<<VIVEK'.padEnd(44, '<'), 'T6891494<4IND9310173M28010501090265513912<00'];
  for (const hidden of [2, 5, 6, 7, 8, 9, 14]) {
    for (const side of [-1, 1]) {
      const zone = readZone(drawZone(lines, { shift: side * (SIDE / 2 + (hidden - 22) * PITCH) }));
      assert.equal(zone.problem, 'cutOff', `${side * hidden} columns`);
      assert.ok(!zone.lines || zone.lines[0].length === 44, `${side * hidden} columns`);
    }
  }
  assert.equal(readZone(drawZone(lines.map((line) => line.slice(0, 38)))).lines, null);
});

test('a card that ends at the edge of the photo is read', () => {
  const lines = printZone('TD2');
  assert.deepEqual(readZone(drawZone(lines, { shift: SIDE / 2 - 18.3 * PITCH })).lines, lines);
});

test('a photo of the zone without the page above it is read, and named as cut off', () => {
  const top = SIDE / 2 - 100;
  const zone = readZone({
    width: SIDE,
    height: SIDE - top,
    data: drawZone(PASSPORT).data.slice(top * SIDE * 4),
  });
  assert.deepEqual([zone.lines, zone.problem], [PASSPORT, 'cutOff']);
});

test('other rows of characters are no zone', () => {
  const rows = [
    ['PLEASE0KEEP0THIS0RECEIPT0FOR0YOUR0OWN0RECORD', '40817810099910004312345678901234567890123456'],
    ['<'.repeat(44), '<'.repeat(44)],
    ['0'.repeat(30), '0'.repeat(30), '0'.repeat(30)],
    [PASSPORT[1]],
    [''],
  ];
  for (const lines of rows) assert.deepEqual(readZone(drawZone(lines)), { lines: null, problem: 'noZone' });
});

test('the smallest and thinnest images are no zone', () => {
  for (const [width, height] of [
    [1, 1],
    [2000, 1],
    [1, 2000],
    [3, 3],
    [500, 6],
  ]) {
    const data = new Uint8Array(width * height * 4).fill(255);
    assert.deepEqual(readZone({ width, height, data }), { lines: null, problem: 'noZone' });
  }
});
