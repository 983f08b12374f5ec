import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../calendar/index.js';
import {
  adding,
  answering,
  EAEU,
  on,
  paper,
  saving,
  SEEDED,
  VISA,
  worker,
} from '../../path/__tests__/workers.js';
import { examDayEdits } from '../../path/edits.js';
import { stepOf } from '../../path/index.js';
import { catchUp, catchUpSchema, needsCatchingUp } from '../catchingUp.js';

const NOW = '2027-01-06T09:00:00.000Z';
const HOLDER = { holdsPermit: true };
const installing = (profile, facts) =>
  worker({ entryDate: '2026-05-20', disclaimerAcceptedAt: NOW, ...profile }, facts);
const asked = ({ questions }) => questions.map(({ id }) => id);
const overdue = (situation) => situation.overdue.map(({ subject }) => subject);

test('whoever installs the app starts with nothing overdue and no overstay', () => {
  const startsCalm = (daysAgo, profile, holdsPermit) => {
    const situation = installing({ ...profile, holdsPermit, entryDate: addDays('2027-01-06', -daysAgo) });
    assert.deepEqual(situation.overdue, []);
    assert.notEqual(situation.stay.standing, 'over');
  };
  fc.assert(fc.property(fc.nat(1000), fc.constantFrom({}, VISA, EAEU), fc.boolean(), startsCalm), SEEDED);
});

test('a term that ended before the app is a question, and "not done" makes it overdue', () => {
  const situation = installing(HOLDER);
  assert.equal(stepOf(situation, 'registration').state, 'unknown');
  assert.deepEqual(overdue(answering(situation, 'stepDone-registration', false)), ['registration']);
  const { state, doneOn } = stepOf(answering(situation, 'stepDone-registration', true), 'registration');
  assert.deepEqual([state, doneOn], ['done', null]);
});

test('the stay is unknown until the worker says whether they have what extends it', () => {
  const situation = installing(EAEU);
  assert.deepEqual([situation.stay.lastPermittedDay, situation.stay.standing], [null, null]);
  assert.equal(answering(situation, 'stepDone-contract', false).stay.standing, 'over');
  assert.ok(asked(answering(situation, 'stepDone-contract', true)).includes('stayDates-contract'));
});

test('a holder who has just entered must still register', () => {
  const situation = installing({ ...HOLDER, entryDate: '2027-01-03' });
  assert.deepEqual(
    [situation.next.subject, overdue(on('2027-01-18', situation))],
    ['registration', ['registration']],
  );
});

test("one screen takes the patent's dates, the steps that they raise and the medical exam's day", () => {
  assert.equal(needsCatchingUp(installing({ entryDate: '2027-01-03' })), false);
  const situation = installing(HOLDER);
  const values = { issueDate: '2026-06-15', monthsPaid: '७', examDay: '2026-06-01', answers: {} };
  assert.deepEqual(asked(catchUp(situation, {}, NOW)), ['stepDone-registration']);
  assert.deepEqual(asked(catchUp(situation, values, NOW)), [
    'stepDone-registration',
    'stepDone-employmentNotice',
  ]);

  const answers = { 'stepDone-employmentNotice': true };
  const after = saving(situation, catchUp(situation, { ...values, answers }, NOW).edits);
  assert.deepEqual([after.next.subject, after.next.dueDate], ['patentPayment', '2027-01-14']);
  assert.deepEqual(
    [asked(after), stepOf(after, 'repeatMedical').dueDate],
    [['stepDone-registration'], '2027-06-30'],
  );
  assert.throws(() => catchUpSchema(situation).validateSync({ ...values, monthsPaid: '13' }), /months/);
  assert.throws(() => catchUpSchema(situation).validateSync({ ...values, issueDate: '' }), /required/);
});

test('the day of a tick that came months after the medical exam is not taken for its day', () => {
  const marks = [{ id: 'medical', state: 'done', doneOn: '2027-01-06', forEntry: '2026-05-20' }];
  const situation = installing(EAEU, { marks });
  assert.deepEqual([stepOf(situation, 'repeatMedical').dueDate, asked(situation).pop()], [null, 'examDay']);
  assert.equal(
    stepOf(saving(situation, examDayEdits(situation, '2026-06-01')), 'repeatMedical').dueDate,
    '2027-06-30',
  );
});

test('an old paper from the pile is a question, until the worker says that there is no newer one', () => {
  for (const type of ['registration', 'insurance']) {
    const situation = adding(installing(HOLDER), paper(type, { expiryDate: '2026-08-17' }));
    assert.deepEqual(overdue(situation), []);
    assert.deepEqual(overdue(answering(situation, `renewal-${type}-1`, false)), [type]);
  }
});

test('an application that was only marked as started is asked about once its day has passed', () => {
  const marks = [{ id: 'patent', state: 'inProgress', forEntry: '2027-01-03' }];
  const situation = worker({}, { marks, today: '2027-02-03' });
  assert.equal(stepOf(situation, 'patent').state, 'inProgress');
  assert.equal(stepOf(answering(situation, 'applied-patent', true), 'patent').application.state, 'waiting');
  assert.equal(stepOf(answering(situation, 'applied-patent', false), 'patent').state, 'overdue');
});
