import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findByName } from '../nameSearch.js';
import { defaultReference } from '../reference/index.js';
import { searchableRegions } from '../regions/index.js';

const options = searchableRegions(defaultReference.regions).map(({ code, nameRu, keywords }) => ({
  value: code,
  label: nameRu,
  keywords,
}));
const found = (query) => findByName(options, query).map(({ value }) => value);

test('the two capitals and their oblasts come first', () => {
  assert.deepEqual(found('').slice(0, 4), ['77', '50', '78', '47']);
});

const SPELLINGS = {
  77: ['Moscow', 'Маскав', 'Moskva', 'москва', 'मॉस्को', 'Moskva shahri', 'Масква'],
  50: ['Подмосковье', 'Himki', 'Балашиха', 'Moskva viloyati'],
  78: ['Питер', 'Piter', 'St. Petersburg', 'Sankt-Peterburg', 'सेंट पीटर्सबर्ग'],
  16: ['Kazan', 'Qozon', 'Қазон', 'कज़ान', 'Tatariston', 'Тотористон'],
  66: ['Екатеринбург', 'Yekaterinburg', 'येकातेरिनबर्ग', 'Sverdlovsk viloyati'],
  54: ['Novosibirsk', 'नोवोसिबिर्स्क'],
  74: ['Chelyabinsk', 'चेल्याबिंस्क'],
};

test('a region is found by its cities, and by its name in each script', () => {
  for (const [code, queries] of Object.entries(SPELLINGS))
    for (const query of queries)
      assert.ok(found(query).slice(0, 2).includes(code), `${query}: ${found(query)}`);
  assert.deepEqual(found('Лондон'), []);
});
