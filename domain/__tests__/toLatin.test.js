import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toLatin } from '../toLatin.js';

test('a region can be read without Cyrillic', () => {
  assert.equal(toLatin('Челябинская область'), 'Chelyabinskaya oblast');
});
