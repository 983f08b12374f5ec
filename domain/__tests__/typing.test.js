import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readValue } from '../documents/index.js';
import { readDay, readText } from '../typing.js';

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
    '\u200E06.01.2027',
    '06.01.27',
    'January 6th, 2027',
    '2027-yil 6-yanvar',
    '2027 йил 6 январь',
    '06.01.2027 y.',
    '6-уми январи соли 2027',
    '06.01.2027 с.',
    '06.01.2027-ж.',
    '2027-жылдын 6-январы',
  ];
  for (const text of spellings) assert.equal(readDay(text), '2027-01-06', text);
});

test('an impossible, unfinished or ambiguous date is not guessed', () => {
  for (const text of [
    '31.02.2027',
    '06.01.20',
    '06.01.2027 or so',
    '6 7 January 2027',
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

test('a year of two digits lies between 1950 and 2049', () => {
  assert.deepEqual(['20.05.66', '01.03.49', '01.03.05'].map(readDay), [
    '1966-05-20',
    '2049-03-01',
    '2005-03-01',
  ]);
});

test('invisible signs are dropped from every kind of field, but Devanagari keeps its joiners', () => {
  const clean = {
    digits: '500100732259',
    phone: '+79000001122',
    latinCode: 'FA0012345',
    months: '12',
    text: 'Ленина',
  };
  for (const [input, text] of Object.entries(clean)) {
    for (const sign of '\u200B\u200C\u200D\u200E\u2060\uFE0D\uFE0F\uFEFF')
      assert.equal(String(readValue({ input }, [...text].join(sign))), text);
  }
  assert.equal(readValue({ input: 'phone' }, '+7\uFE0D 900 000-11-22'), '+79000001122');
  assert.equal(readText('क्\u200Dष ५\u200D०'), 'क्\u200Dष 50');
});

test('a Cyrillic name reads the same with any apostrophe', () => {
  for (const mark of "'’ʼ`") assert.equal(readValue({ input: 'cyrillicName' }, `Д${mark}Суза`), "Д'СУЗА");
});
