import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defaultReference } from '../index.js';
import { referenceSchema } from '../schema.js';

function validateAfter(edit) {
  const tables = JSON.parse(JSON.stringify(defaultReference));
  edit(tables);
  return referenceSchema.validateSync(tables);
}

test("the bundled tables are valid, and take a new year's rate", () => {
  const { regions } = validateAfter((tables) => (tables.regions[0].monthlyKopecks[2027] = 900_000));
  assert.equal(regions[0].monthlyKopecks[2027], 900_000);
});

const MISTAKES = [
  ['a misspelt key', (tables) => (tables.rules[0].citizenship = ['BLR']), /rules\[0\].*citizenship/],
  ['a number as text', (tables) => (tables.rules[2].term.count = '7'), /rules\[2\]\.term\.count/],
  ['an unknown unit', (tables) => (tables.rules[2].term.unit = 'weeks'), /term\.unit/],
  ['a rule with no basis', (tables) => (tables.rules[2].legalBasis = ''), /legalBasis/],
  ['an impossible day', (tables) => (tables.rules[2].checkedOn = '2027-02-30'), /checkedOn/],
  ['a step left without a rule', (tables) => tables.rules.splice(2, 1), /general "registration"/],
  ['an empty row', (tables) => tables.rules.push(null), /rules\[\d+\]/],
  ['a lost holiday', (tables) => tables.calendar.years[2].nonWorkingWeekdays.pop(), /do not add up/],
  ['a rate in roubles', (tables) => (tables.regions[0].monthlyKopecks[2027] = 9000), /monthlyKopecks/],
  ['a mistyped year', (tables) => (tables.regions[0].monthlyKopecks[227] = 900_000), /unknown keys: 227/],
  ['a repeated region', (tables) => tables.regions.push(tables.regions[0]), /repeats/],
  ['a clinic in no region', (tables) => (tables.clinics[0].region = '00'), /clinics\[0\]\.region/],
  ['a window shorter than its limit', (tables) => (tables.stayLimits[2].window = 60), /window/],
  ['a short account number', (tables) => (tables.treasury[0].details.PersonalAcc = '0310'), /20 digits/],
  ['a bar in the payee', (tables) => (tables.treasury[0].details.Name = 'ФНС|Sum=1'), /details\.Name/],
  ['a missing table', (tables) => delete tables.calendar, /calendar/],
];

for (const [name, edit, message] of MISTAKES) {
  test(`refuses ${name}`, () =>
    assert.throws(() => validateAfter(edit), { name: 'ValidationError', message }));
}
