import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bankAppAddresses } from '../gatewayLinks.js';

const LINKS = [
  ['an app’s own address stays', 'bankapp://pay/1', ['bankapp://pay/1']],
  [
    'an intent gives the app, then its page',
    'intent://qr.example/A1?sum=100#Intent;scheme=bank1;package=example.bank;S.browser_fallback_url=https%3A%2F%2Fbank.example%2F%3Fa%3D1;end',
    ['bank1://qr.example/A1?sum=100', 'https://bank.example/?a=1'],
  ],
  [
    'an intent may hold the whole address',
    'intent:bank1://pay#Intent;package=example.bank;end',
    ['bank1://pay'],
  ],
  [
    'a damaged page address is dropped',
    'intent://pay#Intent;scheme=bank1;S.browser_fallback_url=%;end',
    ['bank1://pay'],
  ],
  ['a package alone opens nothing', 'intent:#Intent;package=example.bank;end', []],
  ['a file stays closed', 'file:///data/store.db', []],
  [
    'an intent opens no file or script',
    'intent:///data/store.db#Intent;scheme=file;S.browser_fallback_url=javascript%3A1;end',
    [],
  ],
];

for (const [name, link, addresses] of LINKS)
  test(name, () => assert.deepEqual(bankAppAddresses(link), addresses));
