/* global TextDecoder -- this runs in the reader's host, never on Hermes */
// GOST R 56042-2014: ST0001, a digit for the character set, the separator, then KEY=VALUE pairs.
const HEADER = 'ST0001';
const CHARACTER_SETS = { 1: 'windows-1251', 2: 'utf-8', 3: 'koi8-r' };

/** The pairs in the bytes of a payment slip's QR code, under lower-case keys; null for any other code. */
export function parsePaymentCode(bytes) {
  const start = String.fromCharCode(...bytes.slice(0, HEADER.length + 2));
  const characterSet = CHARACTER_SETS[start[HEADER.length]];
  if (!start.startsWith(HEADER) || !characterSet) return null;
  const parts = new TextDecoder(characterSet).decode(bytes).split(start[HEADER.length + 1]);
  const pairs = parts.map((part) => /^(\w+)=([^]*)$/.exec(part.trim())).filter(Boolean);
  return Object.fromEntries(pairs.map(([, key, value]) => [key.toLowerCase(), value]));
}

/** What the payment screen takes from a code, where it is well formed. */
export function valuesOfCode({ sum, cbc, payerinn, oktmo, lastname, firstname, middlename }) {
  const formed = (pattern, text) => pattern.exec(text)?.[0];
  return {
    amountMinor: Number(formed(/^\d{1,10}$/, sum)),
    kbk: formed(/^\d{20}$/, cbc),
    payerInn: formed(/^\d{12}$/, payerinn),
    oktmo: formed(/^\d{8}(\d{3})?$/, oktmo),
    holderName: [lastname, firstname, middlename].filter(Boolean).join(' ').toUpperCase(),
  };
}
