import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readEdition } from '../editions.js';
import { defaultReference } from '../index.js';

function readAfter(edit) {
  const tables = { ...JSON.parse(JSON.stringify(defaultReference)), version: 1001 };
  tables.regions[0].monthlyKopecks[2027] = 900_000;
  edit(tables);
  return readEdition(tables, defaultReference);
}
const patentRule = ({ rules }) => rules.find(({ id }) => id === 'patent');
const newRate = ({ regions }) => regions[0].monthlyKopecks[2027];

const NOVELTIES = [
  ['column', (tables) => tables.rules.forEach((rule) => (rule.trades = ['cook']))],
  ['table', (tables) => (tables.quotas = [])],
  [
    'kind of rule',
    (tables) => tables.rules.unshift({ ...patentRule(tables), id: 'new', kind: 'biometrics' }),
  ],
  ['kind of limit', (tables) => tables.stayLimits.push({ ...tables.stayLimits[0], kind: 'halfYear' })],
  ['unit', (tables) => (patentRule(tables).term.unit = 'weeks')],
];

for (const [name, edit] of NOVELTIES) {
  test(`of tables with an unknown ${name}, the rest is taken and the app asks to be updated`, () => {
    const tables = readAfter(edit);
    assert.deepEqual([tables.needsNewerApp, tables.version, newRate(tables)], [true, 1001, 900_000]);
    assert.deepEqual(patentRule(tables), patentRule(defaultReference));
    assert.deepEqual(tables.stayLimits, defaultReference.stayLimits);
  });
}

test('tables that cannot be used leave those in hand, with the same notice', () => {
  const tables = readAfter((edited) => (edited.calendar = 'moved elsewhere'));
  assert.deepEqual([tables.needsNewerApp, tables.calendar], [true, defaultReference.calendar]);
});

test("an operator's edition from before fees and moves gains them, and keeps its own edits", () => {
  const tables = readAfter((edited) => {
    delete edited.fees;
    edited.rules = edited.rules.filter(({ kind }) => !['newAddress', 'amina'].includes(kind));
  });
  const has = (wanted) => tables.rules.some(({ kind }) => kind === wanted);
  assert.deepEqual(
    [tables.needsNewerApp, newRate(tables), has('newAddress'), has('amina')],
    [undefined, 900_000, true, false],
  );
  assert.deepEqual(tables.fees, defaultReference.fees);
});
