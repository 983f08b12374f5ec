import assert from 'node:assert/strict';
import { test } from 'node:test';
import { transliterate } from '../transliterate.js';

test('a region can be read without Cyrillic', () => {
  assert.equal(transliterate('Челябинская область'), 'Chelyabinskaya oblast');
});
