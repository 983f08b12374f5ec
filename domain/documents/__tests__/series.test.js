import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editorSchema } from '../index.js';

const CASES = [
  ['patent', { number: '77 № 1234567890' }, ['77', '1234567890']],
  ['patent', { series: '77 № 1234567890' }, ['77', '1234567890']],
  ['patent', { series: 'Серия 77 номер 1234567890' }, ['77', '1234567890']],
  ['patent', { number: '77 N 123456789' }, ['77', '123456789']],
  ['patent', { number: '771234567890' }, ['77', '1234567890']],
  ['patent', { series: '77', number: '77 1234567890' }, ['77', '1234567890']],
  ['patent', { series: '50', number: '77№1234567890' }, ['77', '1234567890']],
  ['patent', { series: '50', number: '771234567890' }, ['50', '771234567890']],
  ['patent', { number: '77123456789' }, ['', '77123456789']],
  ['patent', { series: '77', number: '№ 1234567890' }, ['77', '1234567890']],
  ['visa', { number: '२४ १२३४५६७' }, ['24', '1234567']],
  ['migrationCard', { series: '46 26 № 0123456' }, ['4626', '0123456']],
  ['migrationCard', { number: 'рб 0123456' }, ['РБ', '0123456']],
  ['insurance', { number: '77 № 1234567890' }, [undefined, '77 1234567890']],
];

test('a series and number in one field are split, unless that could be a long or mistyped number', () => {
  for (const [type, typed, expected] of CASES) {
    const blank = type === 'insurance' ? {} : { series: '', number: '' };
    const { series, number } = editorSchema(type, '2027-01-06').cast({ ...blank, ...typed });
    assert.deepEqual([series, number], expected, JSON.stringify(typed));
  }
});
