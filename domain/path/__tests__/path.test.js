import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../calendar/index.js';
import { defaultReference } from '../../reference/index.js';
import { buildPath, clinicsFor, nextStep, statusFitsCitizenship, stepRecord } from '../index.js';
import { recordSchemas } from '../records.js';
import { anyDay, paper, patent, payment, SEEDED, worker } from './workers.js';

const itemsOf = (facts) => Object.values(buildPath(facts)).flat();
const item = (facts, wanted) => itemsOf(facts).find(({ kind }) => kind === wanted);
const kinds = (items) => items.map(({ kind }) => kind).join(' ');
const states = (facts) =>
  buildPath(facts)
    .steps.map(({ state }) => state)
    .join(' ');
const on = (today, facts) => ({ ...facts, today });
const entering = (entryDate, facts) => ({
  ...facts,
  profile: { ...facts.profile, entryDate },
  today: entryDate,
});

function mark(facts, kind, change = { state: 'done' }) {
  const body = stepRecord(facts, kind, change, `${facts.today}T09:00:00.000Z`);
  recordSchemas.step.validateSync(body, { strict: true });
  return { ...facts, steps: [...facts.steps.filter(({ id }) => id !== kind), { id: kind, ...body }] };
}

const holder = (entryDate, profile, rest) =>
  worker(
    {
      entryDate,
      holdsPermit: true,
      holdsPermitForEntry: entryDate,
      disclaimerAcceptedAt: '2027-01-06T09:00:00Z',
      ...profile,
    },
    rest,
  );
const VISA = { status: 'visa', citizenship: 'IND' };
const EAEU = { status: 'eaeu', citizenship: 'KGZ' };

test('acceptance 1: three days after entry, registration is next, due in 7 working days', () => {
  const { kind, dueDate, treatyDate, fileBy, daysLeft, legalBasis } = nextStep(worker());
  assert.deepEqual(
    [kind, dueDate, treatyDate, fileBy, daysLeft],
    ['registration', '2027-01-19', '2027-01-17', '2027-01-17', 11],
  );
  assert.match(legalBasis, /109-ФЗ/);
});

test('a step is overdue from the day after the earlier of its two dates', () => {
  assert.equal(item(on('2027-01-17', worker()), 'registration').state, 'todo');
  assert.equal(item(on('2027-01-18', worker()), 'registration').state, 'overdue');
  assert.equal(item(on('2027-01-18', worker({ citizenship: 'MDA' })), 'registration').state, 'todo');
  assert.equal(item(worker({ entryDate: '2027-02-11' }), 'registration').fileBy, '2027-02-20');
});

test('each status has its steps and further duties', () => {
  const lists = (profile) => Object.values(buildPath(worker(profile))).map(kinds);
  assert.deepEqual(lists({}), [
    'registration medical fingerprinting exam patent',
    'employmentNotice patentReissue repeatMedical patentAmendment amina',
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
  ['employmentNotice', {}, [patent('2027-02-10', 3)], '2027-04-09'],
  ['patentReissue', { entryDate: '2026-10-01' }, [patent('2026-10-20', 6)], '2027-10-05'],
  ['repeatMedical', {}, [], '2028-02-01'],
  ['patentAmendment', {}, [patent('2027-02-10', 3), newPassport], '2027-02-20'],
  ['patentAmendment', {}, [patent('2027-02-12', 3), newPassport], null],
  ['newContract', EAEU, [paper('contract', { expiryDate: '2027-02-20' })], '2027-03-06'],
  ['newContract', EAEU, [paper('contract', { expiryDate: '2027-12-20' })], null],
  ['amina', {}, [], null],
];

for (const [kind, profile, documents, dueDate] of DUE_DATES) {
  test(`${kind} for ${profile.citizenship ?? 'UZB'} is due on ${dueDate ?? 'no day'}`, () => {
    assert.equal(item(worker(profile, { documents, today: '2027-03-01' }), kind).dueDate, dueDate);
  });
}

test('working days past the published calendar are an estimate', () => {
  assert.equal(item(worker(), 'registration').isEstimate, false);
  assert.equal(item(worker({ entryDate: '2027-12-28' }), 'registration').estimateReason, 'calendar');
  assert.equal(item(worker({ entryDate: '2027-12-28' }), 'medical').isEstimate, false);
});

test('an edited table moves the application, and what must come before it', () => {
  const rules = defaultReference.rules.map((rule) =>
    rule.id === 'patent' ? { ...rule, term: { ...rule.term, count: 20 } } : rule,
  );
  const facts = worker({}, { reference: { ...defaultReference, rules } });
  assert.equal(item(facts, 'patent').dueDate, '2027-01-22');
  assert.equal(item(facts, 'medical').dueDate, '2027-01-22');
});

test('no entry date gives no dates', () => {
  for (const profile of [{}, VISA, EAEU]) {
    assert.deepEqual(
      itemsOf(worker({ ...profile, entryDate: null })).filter(({ fileBy }) => fileBy),
      [],
    );
  }
});

test('marking done can be undone, and keeps the checklist', () => {
  const started = mark(worker(), 'registration', { checked: ['passport'] });
  assert.equal(item(started, 'registration').state, 'inProgress');
  const done = mark(started, 'registration');
  assert.equal(item(done, 'registration').doneBy, 'worker');
  assert.equal(nextStep(done).kind, 'medical');
  assert.deepEqual(buildPath(mark(done, 'registration', { state: 'todo' })), buildPath(started));
});

test('a checklist asks only for papers that the worker is given', () => {
  const ids = (profile) => item(worker(profile), 'registration').checklist.map(({ id }) => id);
  assert.deepEqual(ids(VISA), ['passport', 'migrationCard', 'visa', 'hostPapers']);
  assert.deepEqual(ids({ ...EAEU, citizenship: 'BLR' }), ['passport', 'hostPapers']);
});

test('only a complete, unexpired, current document completes its step', () => {
  const withPapers = (...documents) => item(worker({}, { documents }), 'registration');
  const valid = paper('registration', { expiryDate: '2027-01-06' });
  const expired = paper('registration', { expiryDate: '2027-01-05' });
  assert.equal(withPapers(valid).doneBy, 'document');
  assert.equal(withPapers(paper('registration', {})).state, 'todo');
  assert.equal(withPapers({ ...valid, trashedAt: '2027-01-05T09:00:00Z' }).state, 'todo');
  assert.equal(withPapers(expired).state, 'overdue');
  assert.equal(withPapers(expired, { ...valid, id: 'registration-2' }).state, 'done');
});

test('a lapse of payment makes the patent step overdue until a payment is paid', () => {
  const facts = mark(worker({}, { documents: [patent('2027-01-31', 1)], today: '2027-02-28' }), 'patent');
  const { state, lapsed, fileBy } = item(facts, 'patent');
  assert.deepEqual([state, lapsed, fileBy], ['overdue', true, '2027-02-27']);
  assert.equal(item(facts, 'medical').state, 'done');
  assert.equal(nextStep(facts).kind, 'patent', 'it leads, though registration has been overdue for longer');
  assert.equal(item(on('2027-02-27', facts), 'patent').state, 'done');
  assert.equal(item({ ...facts, payments: [payment(1, 'pending')] }, 'patent').state, 'overdue');
  assert.equal(item({ ...facts, payments: [payment(1)] }, 'patent').state, 'done');
});

test('a contract that ends early leaves the visa-free days, and no more', () => {
  const ended = (expiryDate, today) =>
    item(worker(EAEU, { documents: [paper('contract', { expiryDate })], today }), 'contract');
  assert.equal(ended('2027-02-01', '2027-02-10').fileBy, '2027-04-02');
  assert.equal(ended('2027-06-01', '2027-06-02').state, 'overdue');
});

test('a holder starts with nothing overdue, whenever they entered', () => {
  const startsClean = (daysAgo, profile) => {
    const facts = holder(addDays('2027-01-06', -daysAgo), profile);
    assert.equal(kinds(itemsOf(facts).filter(({ state }) => state === 'overdue')), '');
  };
  fc.assert(fc.property(fc.nat(1500), fc.constantFrom({}, VISA), startsClean), SEEDED);
});

test('a holder who has just entered must still register', () => {
  assert.equal(states(holder('2027-01-03')), 'todo done done done done');
  assert.equal(states(on('2027-01-18', holder('2027-01-03'))), 'overdue done done done done');
  assert.equal(states(holder('2027-01-03', VISA)), 'todo todo todo done');
});

test("a holder's step stays done when its list is ticked, and can be reopened", () => {
  const facts = holder('2026-06-01');
  assert.equal(item(mark(facts, 'exam', { checked: ['passport'] }), 'exam').doneBy, 'holder');
  assert.equal(item(mark(facts, 'exam', { state: 'todo' }), 'exam').state, 'overdue');
});

test('a new entry restarts all but fingerprints and a valid patent', () => {
  const all = buildPath(worker()).steps.reduce((facts, { kind }) => mark(facts, kind), worker());
  assert.equal(states(entering('2027-06-01', all)), 'todo todo done todo todo');
  assert.equal(states(entering('2027-06-01', holder('2026-06-01'))), 'todo todo done todo todo');

  const registration = paper('registration', { issueDate: '2027-01-05', expiryDate: '2027-12-01' });
  const paidFor = (months) =>
    entering('2027-06-01', { ...all, documents: [registration, patent('2027-01-31', months)] });
  assert.equal(states(paidFor(6)), 'todo done done done done');
  assert.equal(item(paidFor(6), 'repeatMedical').dueDate, '2028-02-01');
  assert.equal(states(paidFor(2)), 'todo todo done todo todo');
});

test('an entry date corrected to an earlier day restarts nothing', () => {
  assert.equal(item(entering('2027-01-02', mark(worker(), 'medical')), 'medical').state, 'done');
});

test('a renewed patent needs its own notice of employment, and a new entry does not', () => {
  const facts = mark(
    worker({}, { documents: [patent('2027-01-31', 12)], today: '2027-02-10' }),
    'employmentNotice',
  );
  assert.equal(item(entering('2027-06-01', facts), 'employmentNotice').state, 'done');
  const renewed = {
    ...facts,
    documents: [...facts.documents, patent('2028-01-25', 1, 2)],
    today: '2028-01-26',
  };
  assert.equal(item(renewed, 'employmentNotice').state, 'todo');
});

test('an extension that was filed is no longer overdue, and comes back with the next permit', () => {
  const late = worker(VISA, { documents: [permit], today: '2027-11-01' });
  const filed = mark(late, 'permitExtension');
  const renewed = { ...filed, documents: [permit, paper('workPermit', { expiryDate: '2029-01-03' }, 2)] };
  assert.deepEqual(
    [late, filed, renewed].map((facts) => item(facts, 'permitExtension').state),
    ['overdue', 'done', 'todo'],
  );
});

test('the repeat medical exam comes round each year', () => {
  const done = mark(
    on('2028-01-20', worker({ disclaimerAcceptedAt: '2027-01-06T09:00:00Z' })),
    'repeatMedical',
  );
  const stateAndDay = (facts) => [item(facts, 'repeatMedical').state, item(facts, 'repeatMedical').dueDate];
  assert.deepEqual(stateAndDay(done), ['done', '2029-02-01']);
  assert.deepEqual(stateAndDay(mark(done, 'repeatMedical', { state: 'todo' })), ['todo', '2028-02-01']);
  const nextYear = on('2029-01-01', done);
  assert.deepEqual(stateAndDay(nextYear), ['todo', '2029-02-01']);
  assert.deepEqual(stateAndDay(mark(nextYear, 'repeatMedical', { checked: ['passport'] })), [
    'inProgress',
    '2029-02-01',
  ]);
});

test('a repeat medical exam that is ticked months late does not put off the next', () => {
  const done = mark(on('2028-07-01', holder('2027-01-03')), 'repeatMedical');
  const { state, dueDate, isEstimate } = item(on('2028-12-01', done), 'repeatMedical');
  assert.deepEqual([state, dueDate, isEstimate], ['todo', '2029-02-01', true]);
});

test('a holder who has been home since took the first medical exam before the patent was issued', () => {
  const documents = [patent('2026-06-01', 8)];
  const dueWith = (trips) => item(holder('2026-12-01', {}, { documents, trips }), 'repeatMedical').dueDate;
  assert.equal(dueWith([{ entryDate: '2026-05-01', exitDate: '2026-11-10' }]), '2027-05-30');
  assert.equal(dueWith([]), '2027-05-01');
});

test("a newcomer to the app is spared this year's medical exam only if its term is surely over", () => {
  assert.equal(item(holder('2025-11-20'), 'repeatMedical').dueDate, '2027-01-06');
  assert.equal(item(holder('2025-11-01'), 'repeatMedical').dueDate, '2027-11-30');
});

test('the work permit, which has no date, comes before a duty that is a year away', () => {
  const facts = ['registration', 'medical', 'fingerprinting'].reduce(
    (each, kind) => mark(each, kind),
    worker(VISA),
  );
  assert.equal(nextStep(facts).kind, 'workPermit');
});

test('no open item is due before the next step', () => {
  const profiles = fc.constantFrom({}, EAEU, { citizenship: 'AZE' });
  const marked = fc.subarray(['registration', 'medical', 'fingerprinting', 'exam', 'patent', 'contract']);
  const isMostUrgent = (profile, entryDate, elapsed, done) => {
    const start = worker({ ...profile, entryDate }, { today: addDays(entryDate, elapsed) });
    const facts = done.reduce((each, kind) => mark(each, kind), start);
    const open = itemsOf(facts).filter(({ state, fileBy }) => state !== 'done' && fileBy);
    assert.equal(nextStep(facts).daysLeft, Math.min(...open.map(({ daysLeft }) => daysLeft)));
    for (const { state, fileBy } of open) assert.equal(state === 'overdue', fileBy < facts.today);
  };
  fc.assert(fc.property(profiles, anyDay, fc.nat(120), marked, isMostUrgent), SEEDED);
});

test('each citizenship fits one status', () => {
  const fitting = (code) =>
    ['patent', 'eaeu', 'visa'].filter((status) => statusFitsCitizenship(status, code, defaultReference));
  assert.deepEqual(['TJK', 'BLR', 'IND'].map(fitting), [['patent'], ['eaeu'], ['visa']]);
});

test("clinics are the region's places that give the medical exam", () => {
  assert.deepEqual(
    clinicsFor(defaultReference, '50').map(({ city }) => city),
    ['Одинцово', 'Подольск'],
  );
  assert.deepEqual(clinicsFor(defaultReference, '01'), []);
});
