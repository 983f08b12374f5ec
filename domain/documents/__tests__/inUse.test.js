import assert from 'node:assert/strict';
import { test } from 'node:test';
import { adding, EAEU, on, paper, saving, worker } from '../../path/__tests__/workers.js';
import { choiceEdits } from '../inUse.js';

const idInUse = (situation, type) => situation.inUse[type].document.id;

// Each has a type, the values of the edition that is in use on 6 January 2027, and those of its rival.
const RIVALS = [
  ['an expired one', 'passport', { expiryDate: '2034-05-19' }, { expiryDate: '2024-05-19' }],
  ['an older valid one', 'passport', { expiryDate: '2036-05-19' }, { expiryDate: '2027-05-19' }],
  ['an ID card', 'passport', { expiryDate: '2030-01-01' }, { kind: 'idCard', expiryDate: '2036-01-01' }],
  ['one with no dates', 'registration', { expiryDate: '2027-03-01' }, {}],
  [
    'one that has not begun',
    'visa',
    { validFrom: '2026-06-01', expiryDate: '2027-02-28' },
    { validFrom: '2027-03-01', expiryDate: '2028-02-28' },
  ],
  [
    'an earlier one with a longer term',
    'registration',
    { issueDate: '2027-01-05', expiryDate: '2027-02-01' },
    { issueDate: '2027-01-04', expiryDate: '2027-12-01' },
  ],
  ['the card of an earlier entry', 'migrationCard', { entryDate: '2027-01-03' }, { entryDate: '2026-03-01' }],
  [
    'the open-ended job before it',
    'contract',
    { startDate: '2026-06-01', expiryDate: '2027-01-04' },
    { startDate: '2026-01-10' },
  ],
  [
    'a later, shorter policy',
    'insurance',
    { issueDate: '2026-03-01', expiryDate: '2027-02-28' },
    { issueDate: '2026-06-01', expiryDate: '2026-08-31' },
  ],
];

for (const [rival, type, values, rivalValues] of RIVALS) {
  test(`a ${type} is not displaced by ${rival}, whichever was entered first`, () => {
    for (const [own, other] of [
      [1, 2],
      [2, 1],
    ]) {
      const documents = [paper(type, values, own), paper(type, rivalValues, other)];
      assert.equal(idInUse(worker({}, { documents }), type), `${type}-${own}`);
    }
  });
}

test("the worker's choice holds until that paper ends or a newer one is saved", () => {
  const main = paper('contract', { startDate: '2027-01-04', expiryDate: '2027-06-30' });
  const both = worker(EAEU, { documents: [main, paper('contract', { startDate: '2027-01-05' }, 2)] });
  const chosen = saving(both, choiceEdits(both, main));
  const third = paper('contract', { startDate: '2027-01-06' }, 3);
  const takenBack = saving(chosen, choiceEdits(chosen, both.documents[1]));
  assert.deepEqual(
    [both, chosen, on('2027-07-01', chosen), adding(chosen, third), takenBack].map((each) =>
      idInUse(each, 'contract'),
    ),
    ['contract-2', 'contract-1', 'contract-2', 'contract-3', 'contract-2'],
  );
});
