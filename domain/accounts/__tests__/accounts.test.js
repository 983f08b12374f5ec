import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findProblem } from '../../sync/problems.js';
import { normalizeLogin, normalizeRecoveryCode, signInSchema, signUpSchema } from '../index.js';

test('spellings of one login are equal', () => {
  const spellings = {
    79001234567: [
      '+7 (900) 123-45-67',
      '8 900 123 45 67',
      '9001234567',
      '+7\ufe0d 900 123-45-67',
      '\u202a+7 900 123‑45‑67\u202c',
      '७९००१२३४५६७',
    ],
    'jasur@mail.example': [' Jasur@Mail.Example\n'],
    ҷӯраевали: ['ҶӮРАЕВ\u00a0Али', 'ҷу\u0304раев али'],
    "g'ulom": ['Gʻulom', 'G’ulom'],
  };
  for (const [key, logins] of Object.entries(spellings)) {
    for (const login of logins) assert.equal(normalizeLogin(login), key);
  }
});

test('punctuation still tells emails and names apart', () => {
  assert.notEqual(normalizeLogin('a.b@mail.example'), normalizeLogin('ab@mail.example'));
  assert.notEqual(normalizeLogin('ali-1'), normalizeLogin('ali1'));
});

test('a recovery code may be typed with look-alikes, on a Cyrillic keyboard too', () => {
  assert.equal(normalizeRecoveryCode('ab1o-Il0З кмт'), 'AB101103KMT');
});

test('a new account needs a visible login and a long enough password', () => {
  const valid = { login: 'ali', password: '12345678' };
  const cases = [
    ['login', ' \u200b ', 'required'],
    ['login', '+()-', 'required'],
    ['login', 'al\u0000i', 'required'],
    ['login', 'a b', 'tooShort'],
    ['login', 'a'.repeat(255), 'tooLong'],
    ['password', '', 'required'],
    ['password', '1234567', 'tooShort'],
  ];
  assert.equal(findProblem(signUpSchema, valid), null);
  for (const [field, value, code] of cases) {
    assert.deepEqual(findProblem(signUpSchema, { ...valid, [field]: value }), { field, code });
  }
  assert.equal(findProblem(signInSchema, { login: 'a', password: 'b' }), null);
});
