import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defaultReference } from '../../reference/index.js';
import {
  applicationEdits,
  applicationUndoEdits,
  checklistEdits,
  dayEdits,
  examDayEdits,
  repeatUndoEdits,
  stateEdits,
} from '../edits.js';
import { statusFitsCitizenship, stepOf } from '../index.js';
import { feeFor, placesFor } from '../places.js';
import {
  adding,
  doing,
  EAEU,
  on,
  paper,
  patent,
  payment,
  reporting,
  saving,
  VISA,
  worker,
} from './workers.js';

const kinds = (steps) => steps.map(({ kind }) => kind).join(' ');
const states = ({ steps }) => steps.map(({ state }) => state).join(' ');
const stateAndDay = (situation, kind) => [stepOf(situation, kind).state, stepOf(situation, kind).dueDate];
const edited = (situation, editsOf, ...more) => saving(situation, editsOf(situation, ...more));
const backOn = (day, exitDate, situation) => reporting(situation, 'back', day, { exitDate });
const withRules = (change) => ({
  reference: { ...defaultReference, rules: defaultReference.rules.flatMap(change) },
});

test('acceptance 1: three days after entry, registration is next, due in 7 working days', () => {
  const { generalDate, treatyDate, dueDate, daysLeft, rule } = stepOf(worker(), worker().next.subject);
  assert.deepEqual(
    [generalDate, treatyDate, dueDate, daysLeft],
    ['2027-01-19', '2027-01-17', '2027-01-17', 11],
  );
  assert.match(rule.legalBasis, /109-ФЗ/);
});

test('a step is overdue from the day after the earlier of its two dates', () => {
  assert.equal(stepOf(on('2027-01-17', worker()), 'registration').state, 'todo');
  assert.equal(stepOf(on('2027-01-18', worker()), 'registration').state, 'overdue');
  assert.equal(stepOf(on('2027-01-18', worker({ citizenship: 'MDA' })), 'registration').state, 'todo');
  assert.equal(stepOf(worker({ entryDate: '2027-02-11' }), 'registration').dueDate, '2027-02-20');
});

test('each status has its steps and further duties', () => {
  const lists = (profile) => [worker(profile).steps, worker(profile).duties].map(kinds);
  assert.deepEqual(lists({}), [
    'registration medical fingerprinting exam patent',
    'employmentNotice patentReissue repeatMedical patentAmendment amina income',
  ]);
  assert.deepEqual(lists(VISA), [
    'registration medical fingerprinting workPermit',
    'examCertificate visaExtension permitExtension repeatMedical',
  ]);
  assert.deepEqual(lists({ ...EAEU, region: '78' }), [
    'registration contract',
    'medical fingerprinting repeatMedical newContract',
  ]);
  assert.deepEqual(lists({ ...EAEU, citizenship: 'BLR' }), ['registration contract', 'newContract']);
  assert.deepEqual(lists({ status: undefined }), ['', '']);
});

const permit = paper('workPermit', { issueDate: '2027-01-04', expiryDate: '2028-01-03' });
const newPassport = paper('passport', { issueDate: '2027-02-11' });
const DUE_DATES = [
  ['registration', EAEU, [], '2027-02-01'],
  ['registration', { ...EAEU, citizenship: 'BLR' }, [], '2027-04-02'],
  ['registration', { ...EAEU, citizenship: 'IND' }, [], '2027-01-19'],
  ['registration', VISA, [], '2027-01-19'],
  ['medical', {}, [], '2027-02-01'],
  ['fingerprinting', EAEU, [], '2027-02-01'],
  ['exam', {}, [], '2027-02-01'],
  ['patent', {}, [], '2027-02-01'],
  ['contract', EAEU, [], '2027-04-02'],
  ['workPermit', VISA, [], null],
  ['examCertificate', VISA, [permit], '2027-02-02'],
  ['permitExtension', VISA, [permit], '2027-10-05'],
  ['visaExtension', VISA, [paper('visa', { expiryDate: '2027-10-29' })], '2027-10-01'],
  ['employmentNotice', {}, [patent('2027-02-10', 3)], '2027-04-09'],
  ['patentReissue', { entryDate: '2026-10-01' }, [patent('2026-10-20', 6)], '2027-10-05'],
  ['repeatMedical', {}, [], null],
  ['repeatMedical', {}, [paper('medicalCertificate', { issueDate: '2027-01-14' })], '2028-02-12'],
  ['patentAmendment', {}, [patent('2027-02-10', 3), newPassport], '2027-02-20'],
  ['patentAmendment', {}, [patent('2027-02-12', 3), newPassport], null],
  ['passportNotice', EAEU, [newPassport], '2027-02-16'],
  ['newContract', EAEU, [paper('contract', { expiryDate: '2027-02-20' })], '2027-03-06'],
  ['newContract', EAEU, [paper('contract', { expiryDate: '2027-12-20' })], null],
  ['amina', {}, [], null],
];

for (const [kind, profile, documents, dueDate] of DUE_DATES) {
  test(`${kind} for ${profile.citizenship ?? 'UZB'} is due on ${dueDate ?? 'no day'}`, () => {
    assert.equal(stepOf(worker(profile, { documents, today: '2027-03-01' }), kind).dueDate, dueDate);
  });
}

test('working days past the published calendar are an estimate', () => {
  assert.equal(stepOf(worker(), 'registration').isEstimate, false);
  assert.equal(stepOf(worker({ ...VISA, entryDate: '2027-12-28' }), 'registration').isEstimate, true);
  assert.equal(stepOf(worker({ entryDate: '2027-12-28' }), 'medical').isEstimate, false);
});

test('an edited table moves the application, and what must come before it', () => {
  const tables = withRules((rule) =>
    rule.id === 'patent' ? { ...rule, term: { ...rule.term, count: 20 } } : rule,
  );
  assert.equal(stepOf(worker({}, tables), 'patent').dueDate, '2027-01-22');
  assert.equal(stepOf(worker({}, tables), 'medical').dueDate, '2027-01-22');
});

test('a change in the law holds for terms that begin from its day, and leaves earlier ones alone', () => {
  const shortened = (rule) => [
    { ...rule, until: '2027-01-04' },
    { ...rule, id: 'shorter', from: '2027-01-05', term: { ...rule.term, count: 10 } },
  ];
  const tables = withRules((rule) => (rule.id === 'patent' ? shortened(rule) : rule));
  const dueFor = (entryDate) => stepOf(worker({ entryDate }, tables), 'patent').dueDate;
  assert.deepEqual(['2027-01-04', '2027-01-05'].map(dueFor), ['2027-02-02', '2027-01-14']);
  assert.equal(stepOf(worker({ entryDate: '2026-12-01' }, { today: '2026-12-31' }), 'income'), null);
});

test('no entry date gives no dates, and a question', () => {
  for (const profile of [{}, VISA, EAEU]) {
    const { deadlines, next, questions } = worker({ ...profile, entryDate: null });
    assert.deepEqual([deadlines, next, questions[0].kind], [[], null, 'entryDate']);
  }
});

test('a step is done today unless the worker gives another day, and an undo keeps its checklist', () => {
  const started = edited(worker(), checklistEdits, 'registration', ['passport']);
  assert.equal(stepOf(started, 'registration').state, 'inProgress');
  const done = doing(started, 'registration');
  assert.deepEqual([stepOf(done, 'registration').doneOn, done.next.subject], ['2027-01-06', 'medical']);
  assert.equal(
    stepOf(edited(done, dayEdits, 'registration', '2027-01-04'), 'registration').doneOn,
    '2027-01-04',
  );
  const { state, checklist } = stepOf(edited(done, stateEdits, 'registration', 'todo'), 'registration');
  assert.deepEqual([state, checklist], ['inProgress', stepOf(started, 'registration').checklist]);
});

test('a checklist asks only for papers that the worker is given, and a receipt ticks it', () => {
  const ids = (profile) => stepOf(worker(profile), 'registration').checklist.map(({ id }) => id);
  assert.deepEqual(ids(VISA), ['passport', 'migrationCard', 'visa', 'hostPapers']);
  assert.deepEqual(ids({ ...EAEU, citizenship: 'BLR' }), ['passport', 'hostPapers']);

  function hasReceipt(receiptImageId) {
    const manualPayments = [{ ...payment(1), paidOn: '2027-01-06', receiptImageId }];
    const { checklist } = stepOf(
      worker({}, { documents: [patent('2027-01-05', 1)], manualPayments }),
      'patentReissue',
    );
    return checklist.find(({ id }) => id === 'advanceReceipt').checked;
  }
  assert.deepEqual([null, 'image'].map(hasReceipt), [false, true]);
});

test('only a dated, unexpired document in use completes its step', () => {
  const withPapers = (...documents) => stepOf(worker({}, { documents }), 'registration');
  const valid = paper('registration', { expiryDate: '2027-01-06' });
  const expired = paper('registration', { expiryDate: '2027-01-05' }, 2);
  assert.equal(withPapers(valid).doneBy, 'document');
  assert.equal(withPapers(paper('registration', {})).state, 'todo');
  assert.equal(withPapers({ ...valid, trashedAt: '2027-01-05T09:00:00Z' }).state, 'todo');
  assert.equal(withPapers(expired).state, 'overdue');
  assert.equal(withPapers(valid, expired).state, 'done');
});

test('a lapse of payment makes the patent step overdue until a payment is paid', () => {
  const paying = (...patentPayments) =>
    worker({}, { documents: [patent('2027-01-31', 1)], patentPayments, today: '2027-02-28' });
  assert.deepEqual(stateAndDay(paying(), 'patent'), ['overdue', '2027-02-27']);
  assert.equal(stepOf(paying(), 'medical').state, 'done');
  assert.equal(paying().next.subject, 'patentPayment', 'it leads, though registration is overdue for longer');
  assert.equal(stepOf(on('2027-02-27', paying()), 'patent').state, 'done');
  assert.equal(stepOf(doing(paying(payment(1, 'pending')), 'patent'), 'patent').state, 'overdue');
  assert.equal(stepOf(paying(payment(1)), 'patent').state, 'done');
});

test('a filed application waits, proves what went in with it, and leaves the visa-free days running', () => {
  const waiting = on('2027-02-03', doing(worker(), 'registration', 'patent'));
  assert.equal(states(waiting), 'done done done done inProgress');
  assert.deepEqual(
    [waiting.overdue, waiting.next.subject, waiting.next.dueDate],
    [[], 'lastPermittedDay', '2027-04-02'],
  );

  const refused = edited(waiting, applicationEdits, 'patent', 'refused', '2027-02-03');
  const standing = (situation) => stepOf(situation, 'patent').application?.state;
  assert.deepEqual([standing(refused), refused.overdue], ['refused', []]);
  assert.equal(standing(doing(refused, 'patent')), 'waiting');
  assert.equal(standing(edited(refused, applicationUndoEdits, 'patent')), 'waiting');
  assert.equal(stepOf(edited(waiting, applicationUndoEdits, 'patent'), 'patent').state, 'overdue');
});

test('a new entry restarts all but fingerprints, a recent medical exam and a paid patent', () => {
  const all = doing(worker(), 'registration', 'medical', 'fingerprinting', 'exam', 'patent');
  assert.equal(states(backOn('2027-06-01', '2027-03-01', all)), 'todo done done todo todo');
  assert.equal(states(backOn('2028-01-07', '2027-03-01', all)), 'todo todo done todo todo');

  const registration = paper('registration', { issueDate: '2027-01-05', expiryDate: '2027-12-01' });
  const paidFor = (months) =>
    backOn('2027-06-01', '2027-03-01', adding(all, registration, patent('2027-01-31', months)));
  assert.equal(states(paidFor(6)), 'todo done done done done');
  assert.equal(stepOf(paidFor(6), 'repeatMedical').dueDate, '2028-02-04');
  assert.equal(states(paidFor(2)), 'todo done done todo todo');
});

test('an entry date corrected to an earlier day restarts nothing', () => {
  const { marks } = doing(worker(), 'registration');
  assert.equal(stepOf(worker({ entryDate: '2027-01-02' }, { marks }), 'registration').state, 'done');
});

test('a renewed patent needs its own notice of employment, and a new entry does not', () => {
  const notified = doing(
    worker({}, { documents: [patent('2027-01-31', 12)], today: '2027-02-10' }),
    'employmentNotice',
  );
  assert.equal(stepOf(backOn('2027-06-01', '2027-05-01', notified), 'employmentNotice').state, 'done');
  const renewed = adding(on('2028-01-26', notified), patent('2028-01-25', 1, 2));
  assert.equal(stepOf(renewed, 'employmentNotice').state, 'todo');
});

test('an extension that was filed is no longer overdue, and comes back with the next permit', () => {
  const late = worker(VISA, { documents: [permit], today: '2027-11-01' });
  const filed = doing(late, 'permitExtension');
  const renewed = adding(filed, paper('workPermit', { expiryDate: '2029-01-03' }, 2));
  assert.deepEqual(
    [late, filed, renewed].map((situation) => stepOf(situation, 'permitExtension').state),
    ['overdue', 'inProgress', 'todo'],
  );
});

test('the repeat medical exam counts from the last one, year after year', () => {
  const second = doing(on('2028-01-20', doing(worker(), 'medical')), 'repeatMedical');
  assert.deepEqual(stateAndDay(second, 'repeatMedical'), ['todo', '2029-02-18']);
  assert.deepEqual(stateAndDay(edited(second, repeatUndoEdits), 'repeatMedical'), ['todo', '2028-02-04']);
  assert.equal(stepOf(edited(second, examDayEdits, '2028-01-10'), 'repeatMedical').dueDate, '2029-02-08');

  const preparing = edited(on('2029-01-25', second), checklistEdits, 'repeatMedical', ['passport']);
  assert.deepEqual(stateAndDay(preparing, 'repeatMedical'), ['inProgress', '2029-02-18']);
  const third = doing(preparing, 'repeatMedical');
  assert.equal(stepOf(third, 'repeatMedical').dueDate, '2030-02-23');
  assert.equal(stepOf(edited(third, repeatUndoEdits), 'repeatMedical').dueDate, '2029-02-18');
});

test('the work permit, which has no date, comes before a duty that is a year away', () => {
  assert.equal(doing(worker(VISA), 'registration', 'medical', 'fingerprinting').next.subject, 'workPermit');
});

test('each citizenship fits one status', () => {
  const fitting = (code) =>
    ['patent', 'eaeu', 'visa'].filter((status) => statusFitsCitizenship(status, code, defaultReference));
  assert.deepEqual(['TJK', 'BLR', 'IND'].map(fitting), [['patent'], ['eaeu'], ['visa']]);
});

test("a step has its region's places and its fee", () => {
  const cities = (kind, region) => placesFor(kind, worker({ region })).map(({ city }) => city);
  assert.deepEqual(cities('medical', '50'), ['Одинцово', 'Подольск']);
  assert.deepEqual(
    [cities('patent', '23'), cities('medical', '23'), cities('patent', '01')],
    [['Краснодар'], [], []],
  );
  const fee = (kind, region) => feeFor(kind, worker({ region }))?.amountKopecks;
  assert.deepEqual(
    [fee('patent', '77'), fee('registration', '66'), fee('registration', '77')],
    [420_000, 50_000, undefined],
  );
});
