import assert from 'node:assert/strict';
import { test } from 'node:test';
import { situationWith } from '../../path/__tests__/workers.js';
import { crossChecks as findingsIn } from '../crossChecks.js';
import { COMPLETE_VALUES, paperWith, sampleBody } from './samples.js';

const crossChecks = (facts) => findingsIn(situationWith(facts));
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
  const patentPayments = [{ state: 'paid', patentDocumentId: 'patent-1', months: 3 }];
  assert.deepEqual(found({}, { patentPayments }), ['registrationEndsFirst']);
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

const CYRILLIC = { surnameCyrillic: 'НАМУНАЕВ', givenNamesCyrillic: 'БОТИР' };

test('one name raises nothing in any order, as initials, or with a patronymic added', () => {
  for (const holderName of [
    'БОТИР НАМУНАЕВ',
    'НАМУНАЕВ Б.',
    'НАМУНАЁВ БОТИР АЛИ УГЛИ',
    'NAMUNAEV BOTIR',
    'NAMUNAEV/НАМУНАЕВ BOTIR',
  ]) {
    assert.deepEqual(found({ passport: CYRILLIC, patent: { holderName } }), [], holderName);
  }
});

test('one wrong letter in a name is found, and both spellings are given', () => {
  const documents = papers({ passport: CYRILLIC, patent: { holderName: 'НАМУНАЕВ БАТИР' } });
  const [{ rival, ...finding }] = crossChecks({ profile, documents, payments: [], today: '2027-01-06' });
  assert.equal(rival.id, 'passport-1');
  assert.deepEqual(finding, {
    kind: 'nameDiffers',
    type: 'patent',
    id: 'patent-1',
    field: 'holderName',
    value: 'НАМУНАЕВ БАТИР',
    expected: 'НАМУНАЕВ БОТИР',
  });
  assert.deepEqual(found({ insurance: { holderName: 'NAMUNAYEV BOTIR' } }), ['nameDiffers']);
});

test('with no Russian name in the passport, the translation decides which paper is at fault', () => {
  const documents = [
    ...papers({ migrationCard: { holderName: 'НАМУНАЕВ БАТИР' }, patent: { holderName: 'НАМУНАЕВ БОТИР' } }),
    paperWith('translation', 'a', { holderName: 'НАМУНАЕВ БОТИР' }),
  ];
  const findings = crossChecks({ profile, documents, payments: [], today: '2027-01-06' });
  assert.deepEqual(
    findings.map(({ id, rival }) => [id, rival.id]),
    [['migrationCard-1', 'a']],
  );
});

test('a passport number on another paper is the current one, an old one, or wrong', () => {
  assert.deepEqual(found({ patent: { passportNumber: 'FA0012345' } }), []);
  assert.deepEqual(found({ patent: { passportNumber: 'FA0012346' } }), ['passportNumberDiffers']);

  const old = { passportNumber: 'FA0012345' };
  const renewed = {
    id: 'passport-2',
    ...sampleBody('passport', { number: 'FB7654321', issueDate: '2027-01-05' }),
  };
  const documents = [...papers({ patent: old, migrationCard: old }), renewed];
  assert.deepEqual(found({}, { documents }), ['oldPassport']);
});

test('an expired or trashed paper is compared with nothing', () => {
  const wrong = { holderName: 'SOMEONE ELSE', passportNumber: 'X1' };
  const documents = [
    ...papers(),
    paperWith('medicalCertificate', 'a', { ...wrong, expiryDate: '2027-01-05' }),
    paperWith('fingerprintCard', 'b', wrong, { trashedAt: '2027-01-05T00:00:00Z' }),
  ];
  assert.deepEqual(found({}, { documents }), []);
});

test('a migration card must bear the entry day that the deadlines are counted from', () => {
  const entering = (entryDate) => found({}, { profile: { ...profile, entryDate } });
  assert.deepEqual(entering('2026-11-20'), []);
  assert.deepEqual(entering('2026-11-28'), ['otherEntryDate']);
});

test('a year that would silence every reminder is pointed out', () => {
  assert.deepEqual(found({ registration: { expiryDate: '2072-03-01' } }), ['unlikelyYear']);
  assert.deepEqual(found({ registration: { expiryDate: '2030-03-01' } }), []);
  assert.equal(found({ patent: { issueDate: '2027-12-10' } })[0], 'unlikelyYear');
});

test('a patent holder’s new passport needs its date of issue, unless the patent names it already', () => {
  const renewing = (passport, patent, facts) => {
    const renewed = { id: 'passport-2', ...sampleBody('passport', { number: 'FB7654321', ...passport }) };
    return found({}, { documents: [...papers({ patent }), renewed], ...facts });
  };
  assert.deepEqual(renewing(), ['passportIssueNeeded']);
  assert.deepEqual(renewing({ issueDate: '2027-01-05' }), []);
  assert.deepEqual(renewing({}, { passportNumber: 'FB7654321' }), []);
  assert.deepEqual(renewing({}, {}, { profile: { ...profile, status: 'eaeu' } }), []);
});
