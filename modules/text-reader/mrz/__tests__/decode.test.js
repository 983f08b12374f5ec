import assert from 'node:assert/strict';
import { test } from 'node:test';
import { printZone } from '../../../../domain/passport/__tests__/zones.js';
import { decode } from '../decode.js';
import { GRAMMARS } from '../grammar.js';
import { ALPHABET } from '../network.js';

const LINES = printZone('TD3');
const TD3 = GRAMMARS.find(({ format }) => format === 'TD3');

const cellOf = (chances) => ({
  isInside: true,
  chances: Float64Array.from(`${ALPHABET} `, (char) => chances[char] ?? 0),
});

/** The character and confidence that come of these chances in one cell of a clear zone. A space is no character. */
function decodeCell(line, column, chances) {
  const cells = LINES.map((text) => [...text].map((char) => cellOf({ [char]: 1 })));
  cells[line][column] = cellOf(chances);
  const { lines, confidences } = decode(TD3, cells);
  return [lines[line][column], Number(confidences[line][column].toFixed(2))];
}

test('a round shape is O in a name and 0 in a date', () => {
  assert.deepEqual(decodeCell(0, LINES[0].indexOf('O'), { 0: 0.9, O: 0.1 }), ['O', 0.99]);
  assert.deepEqual(decodeCell(1, 14, { O: 0.9, 0: 0.1 }), ['0', 1]);
});

test('a runner-up that satisfies a check digit is taken, and stays doubtful', () => {
  assert.deepEqual(decodeCell(1, 7, { 8: 0.7, [LINES[1][7]]: 0.3 }), [LINES[1][7], 0.3]);
  assert.deepEqual(decodeCell(1, 43, { [(Number(LINES[1][43]) + 1) % 10]: 0.8, [LINES[1][43]]: 0.2 }), [
    LINES[1][43],
    0.2,
  ]);
});

test('a passing check digit confirms a character, but not against a twin of the same weight', () => {
  assert.deepEqual(decodeCell(1, 2, { 0: 0.9, 8: 0.1 }), ['0', 1]);
  assert.deepEqual(decodeCell(1, 0, { F: 0.9, P: 0.1 }), ['F', 0.9]);
});

test('a character that the image rules out is not used for a repair', () => {
  assert.deepEqual(decodeCell(1, 7, { 8: 0.999, [LINES[1][7]]: 0.001 }), ['8', 1]);
});

test('a close call goes to the listed state, and to a filler in the padding', () => {
  assert.deepEqual(decodeCell(1, 12, { R: 0.7, B: 0.3 }), ['B', 0.3]);
  assert.deepEqual(decodeCell(0, 40, { K: 0.9, '<': 0.1 }), ['<', 0.1]);
});

test('an empty cell is a question mark', () => {
  assert.deepEqual(decodeCell(0, 7, { ' ': 1 }), ['?', 0]);
});
