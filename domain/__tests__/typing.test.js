import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDay } from '../typing.js';

test('a date reads the same however it is typed', () => {
  const spellings = [
    '6.1.2027',
    '06/01/2027',
    '06-01-2027',
    ' 6 1 2027 ',
    '06012027',
    '2027-01-06',
    '०६.०१.२०२७',
    '06.01.2027 г.',
    '6,01,2027',
    '«06» января 2027 года',
    '06 JAN 2027',
    '06 ЯНВ/JAN 2027',
    '06.01.2027 Г.',
    '06\u201101\u20112027',
    '6-yanvar 2027',
    '६ जनवरी २०२७',
  ];
  for (const text of spellings) assert.equal(readDay(text), '2027-01-06', text);
});

test('an impossible, unfinished or ambiguous date is not guessed', () => {
  for (const text of [
    '31.02.2027',
    '06.01.27',
    '06.01.202',
    '01/13/2027',
    '6012027',
    '06 ЯНВ/FEB 2027',
    '',
    'soon',
  ]) {
    assert.equal(readDay(text), null, text);
  }
});
