import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crossChecks } from '../crossChecks.js';
import { COMPLETE_VALUES, sampleBody } from './samples.js';

const profile = { status: 'patent', citizenship: 'UZB', region: '77' };
const papers = (changes = {}) =>
  Object.keys(COMPLETE_VALUES).map((type) => ({ id: `${type}-1`, ...sampleBody(type, changes[type]) }));
const found = (changes, facts) =>
  crossChecks({ profile, documents: papers(changes), payments: [], today: '2027-01-06', ...facts }).map(
    ({ kind }) => kind,
  );

test('papers that agree, empty fields and an empty vault raise nothing', () => {
  assert.deepEqual(found(), []);
  assert.deepEqual(found({ patent: { region: null }, registration: { expiryDate: null } }), []);
  assert.deepEqual(found({}, { documents: [] }), []);
});

test('a registration or insurance must last to the patent’s last paid day', () => {
  for (const type of ['registration', 'insurance']) {
    assert.deepEqual(found({ [type]: { expiryDate: '2027-03-08' } }), [`${type}EndsFirst`]);
    assert.deepEqual(found({ [type]: { expiryDate: '2027-03-09' } }), []);
  }
});

test('a payment can carry the patent past the registration', () => {
  const payments = [{ state: 'paid', patentDocumentId: 'patent-1', months: 3 }];
  assert.deepEqual(found({}, { payments }), ['registrationEndsFirst']);
});

test('a passport is flagged in its last six months, until it expires', () => {
  const ending = (expiryDate) => found({ passport: { expiryDate } });
  assert.deepEqual(ending('2027-07-06'), []);
  assert.deepEqual(ending('2027-07-05'), ['passportEndsSoon']);
  assert.deepEqual(ending('2027-01-06'), ['passportEndsSoon']);
  assert.deepEqual(ending('2027-01-05'), []);
});

test('region, purpose and citizenship must fit the worker', () => {
  assert.deepEqual(
    found({
      patent: { region: '50' },
      migrationCard: { purpose: 'private' },
      passport: { citizenship: 'TJK' },
    }),
    ['otherRegion', 'purposeNotWork', 'otherCitizenship'],
  );
});

test('replaced papers and papers that the status does not need are ignored', () => {
  const wrong = { patent: { region: '50' } };
  const renewed = [...papers(wrong), { id: 'patent-2', ...sampleBody('patent') }];
  assert.deepEqual(found({}, { documents: renewed }), []);
  assert.deepEqual(found(wrong, { profile: { ...profile, status: 'eaeu' } }), []);
});
