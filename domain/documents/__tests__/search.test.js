import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesSearch, searchableValues } from '../search.js';
import { sampleBody } from './samples.js';

const finds = (query, type, changes) =>
  matchesSearch(query, ['Патент', ...searchableValues(sampleBody(type, changes))]);

test('a number is found whatever its spacing, case, signs or alphabet', () => {
  for (const query of ['fa 001 2345', '№ FА-0012345', 'faoo12', '००१२३४५'])
    assert.ok(finds(query, 'passport'), query);
  assert.ok(finds('77 № 2600 123', 'patent'));
  assert.ok(finds('ав123', 'passport', { number: 'AB1234567' }));
});

test('names are found in any order, and without their special letters', () => {
  assert.ok(finds('botir namun', 'passport'));
  assert.ok(finds("g'ulom", 'passport', { givenNames: 'GʻULOM' }));
  assert.ok(finds('чураев', 'patent', { holderName: 'ҶӮРАЕВ' }));
  assert.ok(finds('ооо пример', 'contract'));
  assert.ok(finds('патент 2600', 'patent'));
});

test('scattered digits, dates and stored codes find nothing', () => {
  assert.equal(finds('456 77', 'patent'), false);
  assert.equal(finds('2034', 'passport'), false);
  assert.equal(finds('work', 'migrationCard'), false);
  assert.equal(finds('патент 999', 'patent'), false);
});
