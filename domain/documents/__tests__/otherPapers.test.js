import assert from 'node:assert/strict';
import { test } from 'node:test';
import { on, worker } from '../../path/__tests__/workers.js';
import { stepOf } from '../../path/index.js';
import { documentFromValues, editorSchema, nextEditionId, otherDocuments, paperSummary } from '../index.js';
import { begunRenewalId, editionToEdit, openingId } from '../opening.js';
import { COMPLETE_VALUES, paperWith, sampleBody } from './samples.js';

const today = '2027-01-06';
const profile = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2026-11-20' };
const factsWith = (...documents) => worker(profile, { documents });
const certificate = (id, expiryDate, more) =>
  paperWith('medicalCertificate', id, { issueDate: '2026-01-10', expiryDate }, more);
const ids = (papers) => papers.map(({ id }) => id);

function verdict(type, typed) {
  try {
    return editorSchema(type, today).validateSync(typed).number;
  } catch (error) {
    return error.message;
  }
}

test('a SNILS and the worker’s own INN are read as typed, and checked', () => {
  for (const number of ['112-233-445 95', '№ 11223344595', '११२ २३३ ४४५–९५']) {
    assert.equal(verdict('snils', { number }), '11223344595');
  }
  assert.equal(verdict('snils', { number: '112-233-445 96' }), 'snilsChecksum');
  assert.equal(verdict('snils', { number: '112-233-445' }), 'snilsLength');
  // These nine digits weigh exactly 100.
  assert.equal(verdict('snils', { number: '920-000-003 00' }), '92000000300');
  assert.equal(verdict('inn', { number: '5001 0073 2259' }), '500100732259');
  assert.equal(verdict('inn', { number: '500100732258' }), 'innChecksum');
  assert.equal(verdict('inn', { number: '7707083893' }), 'personalInnLength');
});

test('"no expiry" drops the date, and a passport may claim it only as an ID card', () => {
  const endless = { term: 'unlimited', expiryDate: '2020-01-01' };
  assert.equal(documentFromValues('contract', endless).expiryDate, null);
  const statusOf = (document) => paperSummary(document, worker({ status: 'eaeu' })).status;
  assert.equal(statusOf(sampleBody('passport', { ...endless, kind: 'idCard' })), 'complete');
  const passport = sampleBody('passport', { ...endless, kind: 'passport' });
  assert.deepEqual([statusOf(passport), passport.fields.term], ['expired', undefined]);
});

test('several of a kind are in use at once, each with its own renewals and deadline', () => {
  const documents = [certificate('a-1', '2027-01-10'), certificate('a-2', '2027-02-10')];
  assert.equal(nextEditionId(documents, documents[0]), 'a-1.2');
  documents.push(certificate('a-1.2', '2028-01-10'), certificate('c', '2027-01-07', { trashedAt: today }));
  const facts = factsWith(...documents);
  assert.deepEqual(ids(otherDocuments(facts)).sort(), ['a-1.2', 'a-2']);

  const deadlines = facts.deadlines.filter(({ source }) => source === 'document');
  assert.deepEqual(
    deadlines.map(({ refId, dueDate }) => [refId, dueDate]),
    [
      ['a-2', '2027-02-10'],
      ['a-1.2', '2028-01-10'],
    ],
  );
  assert.equal(facts.readiness.percent, 0);
});

test('a checklist ticks what is complete and valid in the vault, without starting the step', () => {
  const main = (type, changes) => paperWith(type, `${type}-1`, { ...COMPLETE_VALUES[type], ...changes });
  const patentStep = (...documents) => stepOf(on('2026-11-25', factsWith(...documents)), 'patent');
  const ticked = (step) => ids(step.checklist.filter(({ checked }) => checked));

  const step = patentStep(
    main('passport'),
    main('migrationCard'),
    certificate('a'),
    paperWith('translation', 'b', { holderName: 'А' }),
  );
  assert.deepEqual(ticked(step), ['passport', 'passportTranslation', 'migrationCard', 'medicalCertificates']);
  assert.equal(step.state, 'todo');

  const unfit = [
    main('passport', { number: null }),
    main('migrationCard', { entryDate: '2026-03-01' }),
    certificate('a', '2026-11-24'),
  ];
  assert.deepEqual(ticked(patentStep(...unfit)), []);
});

test('the editor opens the paper in use, a given one, or a further one', () => {
  const type = 'medicalCertificate';
  const documents = [certificate('a'), certificate('a.2'), certificate('t', null, { trashedAt: today })];
  function open(askedId, draftId) {
    const draftIds = draftId ? ['a', draftId] : [];
    const situation = factsWith(...documents);
    const opened = { type, ...openingId(situation, { type, askedId, draftIds, freshId: 'fresh' }) };
    return editionToEdit(situation, {
      ...opened,
      renewalId: begunRenewalId(situation, { pages: [], draftIds }, opened),
    });
  }
  assert.deepEqual([open().id, ids(open().earlier)], ['a.2', ['a']]);
  assert.equal(open('a').isEarlier, true);
  assert.deepEqual([open('a.2', 'a.3').id, open('a.2', 'a.3').replaced.id], ['a.3', 'a.2']);
  assert.deepEqual(
    [undefined, 'unsaved', 'a.2', 'a.3'].map((draftId) => open('new', draftId).id),
    ['fresh', 'unsaved', 'fresh', 'fresh'],
  );
  assert.deepEqual(
    [open('t'), open('unknown')],
    [
      { isGone: true, isInTrash: true },
      { isGone: true, isInTrash: false },
    ],
  );
});
