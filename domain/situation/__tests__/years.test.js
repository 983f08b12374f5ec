// Random years of a worker's life, played through the edits that the screens save.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../calendar/index.js';
import { changeSchema, changesOffered } from '../../events/changes.js';
import {
  adding,
  answering,
  doing,
  EAEU,
  on,
  paper,
  reporting,
  saving,
  VISA,
  worker,
} from '../../path/__tests__/workers.js';
import { stepOf } from '../../path/index.js';
import { manualPaymentBody, manualPaymentId } from '../../payments/elsewhere.js';
import { isYesOrNo } from '../answers.js';
import { deriveSituation } from '../index.js';
import { situationReport } from '../report.js';

const FIRST_DAY = '2027-01-06';
const pick = (list, number) => list[number % list.length];

function valuesOf(type, { today, entryDate }, number) {
  const term = { issueDate: today, expiryDate: addDays(today, 20 + (number % 340)) };
  const own = {
    patent: { issueDate: today, monthsPaid: 1 + (number % 4) },
    visa: { ...term, validFrom: addDays(today, number % 3) },
    migrationCard: { entryDate },
    contract: { startDate: today, expiryDate: number % 2 ? term.expiryDate : null },
    registration: number % 3 ? term : { expiryDate: term.expiryDate },
    medicalCertificate: { issueDate: today },
  };
  return own[type] ?? term;
}

const TYPES = ['passport', 'migrationCard', 'registration', 'insurance', 'contract', 'medicalCertificate'];
const OWN_TYPES = { patent: ['patent'], visa: ['visa', 'workPermit'], eaeu: [] };

const MOVES = {
  doStep(situation, number) {
    const step = pick(
      situation.allSteps.filter(({ isOpen, lapsedOn, dueDate }) => isOpen && dueDate && !lapsedOn),
      number,
    );
    if (!step) return situation;
    const after = doing(situation, step.kind);
    assert.notEqual(stepOf(after, step.kind)?.state, 'overdue', `${step.kind} was just done`);
    return after;
  },
  savePaper(situation, number) {
    const type = pick([...TYPES, ...OWN_TYPES[situation.profile.status]], number);
    return adding(
      situation,
      paper(type, valuesOf(type, situation, number >> 3), situation.documents.length + 1),
    );
  },
  pay(situation) {
    const { patent, payments, today } = situation;
    if (!patent) return situation;
    const body = manualPaymentBody(patent.document, { paidOn: today, months: 2, amongTypedMonths: false });
    return saving(situation, [
      { kind: 'manualPayment', id: manualPaymentId(patent.document, today, payments), body },
    ]);
  },
  report(situation, number) {
    const { today, profile } = situation;
    const name = pick(changesOffered(situation), number);
    const values = {
      exitDate: addDays(today, -1),
      subject: pick(['migrationCard', 'passport'], number >> 3),
    };
    const isValid = changeSchema(name, situation).isValidSync({
      ...values,
      day: today,
      region: profile.region,
    });
    return isValid ? reporting(situation, name, today, values) : situation;
  },
  sayYes(situation, number) {
    const question = pick(situation.questions.filter(isYesOrNo), number);
    return question ? answering(situation, question.id, true) : situation;
  },
};

const anyLife = fc.record({
  profile: fc.constantFrom({}, VISA, EAEU, { ...EAEU, citizenship: 'BLR' }),
  daysBeforeApp: fc.oneof(fc.nat(5), fc.nat(400)),
  holdsPermit: fc.boolean(),
  moves: fc.array(
    fc.tuple(fc.integer({ min: 2, max: 28 }), fc.constantFrom(...Object.keys(MOVES)), fc.nat(99_999)),
    {
      minLength: 24,
      maxLength: 30,
    },
  ),
});

/** The situation before and after each move. */
function play({ profile, daysBeforeApp, holdsPermit, moves }) {
  const entryDate = addDays(FIRST_DAY, -daysBeforeApp);
  const about = {
    entryDate,
    holdsPermit,
    holdsPermitForEntry: entryDate,
    disclaimerAcceptedAt: `${FIRST_DAY}T09:00:00Z`,
  };
  const situations = [worker({ ...profile, ...about })];
  for (const [days, name, number] of moves) {
    const last = situations.at(-1);
    const later = on(addDays(last.today, days), last);
    situations.push(later, MOVES[name](later, number));
  }
  return situations;
}

const SITUATIONS = fc.sample(anyLife, { seed: 12, numRuns: 60 }).flatMap(play);
const forEachSituation = (check) => () => SITUATIONS.forEach(check);
const story = ({ profile, today, marks, trips, events, documents }) =>
  JSON.stringify({ today, profile, marks, trips, events, documents });

function datesOf(situation) {
  const { inUse, readiness, ...dates } = situationReport(situation);
  return dates;
}

test(
  'the result does not depend on the order in which records were entered',
  forEachSituation((situation) => {
    const { documents, marks, trips, events, manualPayments } = situation;
    const renumbered = JSON.stringify({ documents, marks, trips, events, manualPayments }).replace(
      /"([a-zA-Z]+)-(\d+)"/g,
      (_, type, edition) => `"${type}-${100 - edition}"`,
    );
    const reversed = Object.entries(JSON.parse(renumbered)).map(([name, records]) => [
      name,
      records.reverse(),
    ]);
    const other = deriveSituation({ ...situation, ...Object.fromEntries(reversed) });
    assert.deepEqual(
      [datesOf(other), other.readiness.percent],
      [datesOf(situation), situation.readiness.percent],
      story(situation),
    );
  }),
);

test(
  'editing a field that is no date moves no date',
  forEachSituation((situation) => {
    const updatedAt = `${situation.today}T23:00:00Z`;
    const edits = { number: '9', series: null, address: null, employerName: 'Другая', passportNumber: '9' };
    const documents = situation.documents.map((each) => ({
      ...each,
      updatedAt,
      fields: { ...each.fields, ...edits },
    }));
    assert.deepEqual(
      datesOf(deriveSituation({ ...situation, documents })),
      datesOf(situation),
      story(situation),
    );
  }),
);

test(
  'a worker in Russia has a last permitted day, an open-ended contract, or a question that leads to one',
  forEachSituation((situation) => {
    const { inRussia, stay, questions } = situation;
    const isAsked = questions.some(({ subject }) => ['patent', 'visa', 'contract'].includes(subject));
    assert.ok(!inRussia || stay.lastPermittedDay || stay.isOpenEnded || isAsked, story(situation));
  }),
);

test(
  'nothing is overdue that is done, that fell due before the app, or that cannot be done from abroad',
  forEachSituation((situation) => {
    for (const { source, subject, dueDate } of situation.overdue) {
      assert.ok(dueDate >= FIRST_DAY, story(situation));
      if (source === 'step') assert.equal(stepOf(situation, subject).state, 'overdue', story(situation));
      if (situation.leftOn) assert.match(subject, /^(patentPayment|passport)$/, story(situation));
    }
  }),
);

test(
  'Home leads with what is overdue, names it once, and tells of every overdue step and overstay',
  forEachSituation((situation) => {
    const { overdue, next, allSteps, stay } = situation;
    const hasTrouble = stay.standing === 'over' || allSteps.some(({ state }) => state === 'overdue');
    if (hasTrouble || overdue.length > 0) assert.ok(next?.daysLeft < 0, story(situation));
    assert.equal(new Set(overdue.map(({ subject }) => subject)).size, overdue.length, story(situation));
  }),
);
