import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findMarks } from '../marks.js';

test('strokes that meet lower down are one mark, and those that touch only at a corner are two', () => {
  const rows = ['1000100009', '1070100090', '1111110090', '0000001000'];
  const data = Uint8Array.from(rows.join(''), Number);
  assert.deepEqual(findMarks({ width: 10, height: 4, data }, { least: 2, most: 9 }), [
    { left: 0, right: 6, top: 0, bottom: 3, darkness: 7, area: 11 },
    { left: 8, right: 9, top: 1, bottom: 3, darkness: 9, area: 2 },
  ]);
});
