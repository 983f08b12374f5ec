import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHANGES, reportedChanges } from '../../events/changes.js';
import {
  adding,
  answering,
  doing,
  EAEU,
  on,
  paper,
  patent,
  reporting,
  saving,
  VISA,
  worker,
} from '../../path/__tests__/workers.js';
import { stepOf } from '../../path/index.js';

const registration = (issueDate, expiryDate, edition) =>
  paper('registration', { issueDate, expiryDate }, edition);
const PAPERS = [
  paper('migrationCard', { entryDate: '2027-01-03' }),
  registration('2027-01-11', '2027-12-20'),
  paper('medicalCertificate', { issueDate: '2027-01-14' }),
  paper('fingerprintCard', { issueDate: '2027-01-14' }),
];
const settled = (profile, ...more) =>
  worker(profile, { documents: [...PAPERS, ...more], today: '2027-02-01' });
const holder = doing(settled({}, patent('2027-01-31', 6)), 'employmentNotice');
const courier = (expiryDate) => settled(EAEU, paper('contract', { expiryDate }));

const subjects = (deadlines) => deadlines.map(({ subject }) => subject);
const next = (situation) => [situation.next.subject, situation.next.dueDate];
const stay = (situation) => [situation.stay.lastPermittedDay, situation.stay.standing];
const asked = ({ questions }) => questions.map(({ id }) => id);

test('an exit ends the card and the registration that day, and keeps the patent payments', () => {
  const abroad = reporting(holder, 'leaving', '2027-06-01');
  assert.deepEqual(
    [abroad.inUse.migrationCard.status, abroad.inUse.registration.status],
    ['expired', 'expired'],
  );
  assert.deepEqual(
    [abroad.inRussia, abroad.overdue, next(abroad)],
    [false, [], ['patentPayment', '2027-07-30']],
  );
  assert.deepEqual(subjects(on('2027-07-31', abroad).overdue), ['patentPayment']);
  assert.deepEqual(
    on('2028-06-01', abroad).overdue,
    [],
    'the repeat exam, and a patent that is past paying for',
  );
  assert.deepEqual(
    saving(abroad, reportedChanges(abroad)[0].undo).deadlines,
    on('2027-06-01', holder).deadlines,
  );
});

test('a planned exit changes nothing until the worker says that it took place', () => {
  const planned = saving(holder, CHANGES.leaving.edits(holder, { day: '2027-02-10' }));
  assert.deepEqual([planned.deadlines, asked(planned)], [holder.deadlines, []]);
  const outcome = (isYes) => answering(on('2027-02-12', planned), 'departure', isYes);
  assert.deepEqual([outcome(true).leftOn, outcome(false).inRussia], ['2027-02-10', true]);
  assert.deepEqual([asked(outcome(true)), asked(outcome(false))], [[], []]);
});

test('after a trip, a registration with no issue day counts only once the worker says that it is new', () => {
  const undated = adding(holder, registration(null, '2027-12-20'));
  const back = reporting(undated, 'back', '2027-06-15', { exitDate: '2027-06-01' });
  const standing = (situation) => [
    situation.inUse.registration.status,
    stepOf(situation, 'registration').state,
  ];
  assert.deepEqual(standing(back), ['partial', 'todo']);
  assert.deepEqual(standing(answering(back, 'registrationAge-registration-1', true)), ['complete', 'done']);
  assert.deepEqual(standing(answering(back, 'registrationAge-registration-1', false)), ['expired', 'todo']);
});

test('a move needs a new registration in 7 working days, or in 1 at a hotel', () => {
  const moved = reporting(courier(), 'moved', '2027-06-01');
  assert.deepEqual([next(moved), moved.overdue], [['newAddress', '2027-06-10'], []]);
  assert.deepEqual(next(reporting(holder, 'moved', '2027-06-01', { toHotel: true })), [
    'newAddress',
    '2027-06-02',
  ]);
  assert.deepEqual(subjects(on('2027-06-11', moved).overdue), ['newAddress']);
  const registered = adding(on('2027-06-11', moved), registration('2027-06-05', '2027-09-01', 2));
  assert.deepEqual(next(registered), ['registration', '2027-09-01']);
});

test('a contract that ends early leaves 15 days, and the next one sets the stay again', () => {
  const jobless = reporting(courier(), 'lostJob', '2027-09-30');
  assert.deepEqual(
    [next(jobless), stay(jobless)],
    [
      ['newContract', '2027-10-14'],
      ['2027-10-14', 'within'],
    ],
  );
  const late = on('2027-10-15', jobless);
  assert.deepEqual([subjects(late.overdue), late.stay.standing], [['newContract'], 'over']);
  for (const startDate of ['2027-09-30', '2027-10-10']) {
    const hired = adding(jobless, paper('contract', { startDate }, 2));
    assert.deepEqual([stay(hired), on('2027-10-20', hired).overdue], [[null, 'within'], []]);
  }
  assert.deepEqual(asked(doing(jobless, 'newContract')), ['stayDates-contract']);
});

test('after a trip home, those 15 days come before visa-free days that are in doubt', () => {
  const back = reporting(courier(), 'back', '2027-08-15', { exitDate: '2027-08-01' });
  const jobless = reporting(back, 'lostJob', '2027-09-30');
  assert.deepEqual([jobless.stay.setBy, jobless.stay.dueDate], ['newContract', '2027-10-14']);
  assert.deepEqual(stay(on('2027-10-15', jobless)), ['2027-10-14', 'caution']);
});

test('a contract that reached its agreed end leaves no such days', () => {
  const ended = on('2027-10-01', courier('2027-09-30'));
  assert.deepEqual(stay(ended), ['2027-10-14', 'caution']);
  assert.deepEqual(stay(answering(ended, 'contractEnd-contract-1', true)), ['2027-10-14', 'within']);
  assert.throws(() => reporting(ended, 'lostJob', '2027-10-01'), /afterContract/);
  const ranOut = answering(ended, 'contractEnd-contract-1', false);
  assert.deepEqual([stay(ranOut), subjects(ranOut.overdue)], [['2027-09-30', 'over'], ['contract']]);
});

test('a contract that ends within the visa-free days leaves those', () => {
  const jobless = on('2027-03-01', reporting(courier(), 'lostJob', '2027-02-05'));
  assert.deepEqual(
    [next(jobless), stay(jobless), jobless.overdue],
    [['contract', '2027-04-02'], ['2027-04-02', 'within'], []],
  );
});

test('a lost job leaves a patent in force, and puts a visa in doubt', () => {
  const patented = reporting(adding(holder, paper('contract', {})), 'lostJob', '2027-05-01');
  assert.deepEqual([stay(patented), patented.inUse.contract.status], [['2027-07-30', 'within'], 'expired']);
  assert.deepEqual(on('2027-05-20', patented).overdue, []);
  const invited = settled(VISA, paper('visa', { expiryDate: '2027-12-20' }));
  assert.equal(reporting(invited, 'lostJob', '2027-05-01').stay.standing, 'caution');
});

test('a lost paper is the next thing, and is missing until it is replaced', () => {
  const noCard = reporting(holder, 'lostPaper', '2027-05-04', { subject: 'migrationCard' });
  assert.deepEqual(
    [next(noCard), noCard.inUse.migrationCard.status],
    [['lostMigrationCard', '2027-05-06'], 'missing'],
  );
  assert.equal(doing(noCard, 'lostMigrationCard').readiness.percent, holder.readiness.percent);

  const noPatent = reporting(holder, 'lostPaper', '2027-05-04', { subject: 'patent' });
  assert.deepEqual([next(noPatent), stay(noPatent)], [['lostPatent', null], stay(holder)]);
  const held = reporting(holder, 'lostPaper', '2027-05-04', { subject: 'passport', isHeld: true });
  assert.equal(held.next.subject, 'heldPaper');
});

test('a new passport is reported and put in the patent, from the return if it was got at home', () => {
  const dueDates = (situation) =>
    ['passportNotice', 'patentAmendment'].map((kind) => stepOf(situation, kind)?.dueDate);
  assert.deepEqual(dueDates(reporting(holder, 'newPassport', '2027-06-01')), ['2027-06-04', '2027-06-10']);
  const atHome = reporting(reporting(holder, 'leaving', '2027-05-01'), 'newPassport', '2027-05-10');
  assert.deepEqual(dueDates(atHome), [undefined, null]);
  assert.deepEqual(dueDates(reporting(atHome, 'back', '2027-06-01')), [undefined, '2027-06-10']);
});

test("a patent worker's contract covers no days of an earlier trip", () => {
  const back = (profile) =>
    worker(
      { ...profile, entryDate: '2027-11-01' },
      {
        today: '2027-11-02',
        trips: [{ entryDate: '2027-01-11', exitDate: '2027-04-10' }],
        documents: [paper('contract', { expiryDate: '2027-04-10' })],
      },
    ).stay;
  assert.deepEqual([back().standing, back().dueDate], ['over', '2027-10-31']);
  assert.equal(back(EAEU).caution, 'coveredDays');
});

test('a saved renewal puts off the extension only if it leaves no gap', () => {
  const dueWith = (validFrom) => {
    const current = paper('visa', { validFrom: '2027-01-01', expiryDate: '2027-04-30' });
    const next = paper('visa', { validFrom, expiryDate: '2027-10-29' }, 2);
    return stepOf(settled(VISA, current, next), 'visaExtension').dueDate;
  };
  assert.deepEqual(['2027-05-01', '2027-05-02'].map(dueWith), ['2027-10-01', '2027-04-02']);
});

test('the days for a new contract run on through a trip over the border', () => {
  const jobless = reporting(courier(), 'lostJob', '2027-06-01');
  const back = reporting(jobless, 'back', '2027-06-08', { exitDate: '2027-06-03' });
  assert.deepEqual([back.next.subject, back.next.dueDate], ['newContract', '2027-06-15']);
  assert.equal(back.stay.lastPermittedDay, '2027-06-15');
  assert.equal(on('2027-06-16', back).stay.standing, 'caution');
});

test('a gap between two contracts is in doubt until the first is known to have ended early', () => {
  const between = on(
    '2027-07-02',
    adding(courier('2027-06-30'), paper('contract', { startDate: '2027-07-10' }, 2)),
  );
  const standingIf = (isEarly) => answering(between, 'contractEnd-contract-1', isEarly).stay.standing;
  assert.deepEqual(
    [between.stay.standing, standingIf(true), standingIf(false)],
    ['caution', 'within', 'over'],
  );
});
