import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addressProblem, splitAddress } from '../address.js';

const linesOf = (text) =>
  Object.values(splitAddress(text))
    .map((part) => [part].flat().join('+'))
    .join('|');

// Region|district|town|street|building|premises
const SPLITS = {
  'Москва, ул. Примерная, д. 1': 'Москва|||ул. Примерная|д. 1|',
  'г. Москва ул. Ленина д.5 кв.3': 'г. Москва|||ул. Ленина|д.5|кв.3',
  'Москва Ленинский пр-т 12к2, кв. 7, к. 1': 'Москва|||Ленинский пр-т|д. 12+к2|кв. 7+к. 1',
  'Москва, Тверская, 7А': 'Москва|||Тверская|д. 7А|',
  'Москва, ул. 8 Марта, д. 10/2, стр. 3, эт. 2, пом. I, ком. 5':
    'Москва|||ул. 8 Марта|д. 10/2+стр. 3|эт. 2+пом. I, ком. 5',
  'Москва, ул. 1905 года 7': 'Москва|||ул. 1905 года|д. 7|',
  'г. Москва, г. Зеленоград, корп. 1204, кв. 5': 'г. Москва||г. Зеленоград||корп. 1204|кв. 5',
  '141400, Россия, Московская обл., г.о. Химки, г. Химки, мкр. Сходня, ул. Мира, дом 5':
    'Московская обл.|г.о. Химки|г. Химки, мкр. Сходня|ул. Мира|дом 5|',
  'Московская область Химки ул. Мира 5': 'Московская область||Химки|ул. Мира|д. 5|',
  'Тверская обл., Калининский р-н, д. Ложки, д. 4': 'Тверская обл.|Калининский р-н|д. Ложки||д. 4|',
  'Респ. Татарстан, с. Шали, Новая, д. б/н': 'Респ. Татарстан||с. Шали|Новая|д. б/н|',
  'Санкт-Петербург, Литейный пр., д. 3, лит. А, пом. 2Н':
    'Санкт-Петербург|||Литейный пр.|д. 3+лит. А|пом. 2Н',
  'ул. Республики, д. 1, Тюмень, Тюменская обл.': 'Тюменская обл.||Тюмень|ул. Республики|д. 1|',
};

test('an address goes into the rows of the blank, with or without commas', () => {
  for (const [text, lines] of Object.entries(SPLITS)) {
    assert.deepEqual([linesOf(text), addressProblem(text)], [lines, null]);
  }
});

test('a missing region or house is asked for, and so is a number that could be a block or a flat', () => {
  assert.equal(addressProblem('Химки, ул. Мира, д. 5'), 'noRegion');
  assert.equal(addressProblem('Москва, ул. Мира'), 'noHouse');
  assert.equal(addressProblem('Москва, ул. Мира, 5, 12'), 'noHouse');
});

test('no letter or digit of an address is lost, however its words are ordered', () => {
  const words = Object.keys(SPLITS)
    .flatMap((text) => text.split(' '))
    .filter((word) => !/^(\d{6}|Россия)/.test(word));
  // A house with a bare number gains its «д.».
  const signsOf = (text) => text.match(/[^\P{L}д]|\d/gu)?.sort();
  const keepsAll = fc.property(fc.array(fc.constantFrom(...words), { maxLength: 14 }), (picked) =>
    assert.deepEqual(signsOf(linesOf(picked.join(' '))), signsOf(picked.join(' '))),
  );
  fc.assert(keepsAll, { seed: 1, numRuns: 500 });
});
