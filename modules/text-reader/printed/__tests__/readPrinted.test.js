import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, parse } from '../../../../domain/passport/__tests__/zones.js';
import { withPrintedZone } from '../../../../domain/passport/printed/index.js';
import { decodePhoto } from '../../../../scripts/lib/photo.js';
import { readZone, straightenPage } from '../../index.js';
import { generatePage } from '../../test-pages/index.js';
import { loadOcrAssets } from '../assets.js';
import { createOcr, readPrinted } from '../index.js';

const ocr = await createOcr(loadOcrAssets());

/** The zone only places the page here: its fields come from the true lines, all sure. */
async function scanPage(options) {
  const { jpeg, truth } = await generatePage({ blur: 0.7, ...options });
  const pixels = await decodePhoto(jpeg);
  const lines = readPrinted(straightenPage(pixels, readZone(pixels)).pixels, ocr, truth.mrz);
  return { lines, printed: truth.fields, ...withPrintedZone(parse(truth.mrz), lines, { today: TODAY }) };
}

test('a Kyrgyz passport gives every suggestion, and the print contradicts nothing', async () => {
  const { lines, printed, fields } = await scanPage({
    seed: 10_007,
    country: 'KGZ',
    kind: 'passport',
    holder: { surname: 'SYDYKOVA', surnameCyrillic: 'СЫДЫКОВА' },
  });
  const suggested = Object.keys(fields).filter((name) => fields[name].reasons.includes('printed'));
  assert.equal(suggested.length, 7);
  for (const [name, value] of Object.entries(printed)) assert.equal(fields[name].value, value, name);
  assert.deepEqual(
    Object.values(fields).filter((field) => field.printed),
    [],
  );
  const surnameLine = lines.find(({ words }) => words.some(({ text }) => text === 'SYDYKOVA'));
  assert.deepEqual(surnameLine.secondWords, [], 'what repeats the zone is not read again');
});

test('the back of an ID card gives its issue date', async () => {
  const { printed, fields } = await scanPage({ seed: 10_001, kind: 'idCard', rotation: 95 });
  assert.equal(fields.issueDate.value, printed.issueDate);
});

test('a print that differs from the zone lowers the field, which the zone cannot confirm by itself', async () => {
  const { fields } = await scanPage({
    seed: 10_002,
    country: 'UZB',
    holder: { documentNumber: 'FA3712395' },
    misprint: { documentNumber: 'FA3712695' },
  });
  const { value, state, printed } = fields.documentNumber;
  assert.deepEqual([value, state, printed.value], ['FA3712395', 'compare', 'FA3712695']);
});

test('a blank or black page has no lines', () => {
  for (const shade of [0, 255]) {
    const page = { width: 600, height: 400, data: new Uint8ClampedArray(600 * 400 * 4).fill(shade) };
    assert.deepEqual(readPrinted(page, ocr), []);
  }
});
