import assert from 'node:assert/strict';
import fc from 'fast-check';
import { addDays } from '../../calendar/index.js';
import { documentFromValues } from '../../documents/index.js';
import { CHANGES, changeSchema } from '../../events/changes.js';
import { factsFromRecords } from '../../facts.js';
import { defaultReference } from '../../reference/index.js';
import { answerEdits } from '../../situation/answers.js';
import { deriveSituation, situationAfter } from '../../situation/index.js';
import { bodyProblem, RECORD_ID_PATTERN } from '../../sync/records.js';
import { doneEdits } from '../edits.js';

export const SEEDED = { seed: 115, numRuns: 150 };
export const VISA = { status: 'visa', citizenship: 'IND' };
export const EAEU = { status: 'eaeu', citizenship: 'KGZ' };

export const anyDay = fc.integer({ min: 0, max: 1500 }).map((offset) => addDays('2025-01-01', offset));

/** The situation on 6 January 2027 of a worker of whom nothing is recorded but `facts`. */
export const situationWith = (facts) =>
  deriveSituation({ ...factsFromRecords(() => [], defaultReference, '2027-01-06'), ...facts });

/** An Uzbek patent worker in Moscow who entered three days ago, unless told otherwise. */
export const worker = (profile = {}, facts = {}) =>
  situationWith({
    profile: { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-01-03', ...profile },
    ...facts,
  });

export const on = (today, situation) => deriveSituation({ ...situation, today });

export function saving(situation, edits) {
  for (const { kind, id, body } of edits) {
    assert.match(id, RECORD_ID_PATTERN);
    if (body) assert.equal(bodyProblem(kind, body)?.field, undefined);
  }
  return situationAfter(situation, edits);
}

const nowOf = ({ today }) => `${today}T09:00:00.000Z`;

export const adding = (situation, ...documents) =>
  saving(
    situation,
    documents.map(({ id, ...body }) => ({ kind: 'document', id, body })),
  );

export const doing = (situation, ...kinds) =>
  kinds.reduce((each, kind) => saving(each, doneEdits(each, kind, nowOf(each))), situation);

/** Reports a change on its own day. */
export function reporting(situation, name, day, more) {
  const then = on(day > situation.today ? day : situation.today, situation);
  const values = changeSchema(name, then).validateSync({ day, region: then.profile.region, ...more });
  return saving(then, CHANGES[name].edits(then, values));
}

export function answering(situation, id, isYes) {
  const question = situation.questions.find((each) => each.id === id);
  assert.ok(question, `${id} is not asked`);
  return saving(situation, answerEdits(situation, question, isYes, nowOf(situation)));
}

const numbered = { series: '77', number: '2700000001', region: '77' };
const USUAL_VALUES = {
  patent: numbered,
  workPermit: numbered,
  visa: { number: '1234567' },
  migrationCard: { series: '4626', number: '0123456', purpose: 'work' },
  registration: { address: 'Москва, улица Примерная, 1' },
  insurance: { insurer: 'Пример', number: '1' },
  contract: { employerName: 'ООО «Пример»', trade: 'Маляр', startDate: '2027-01-04' },
};

export const paper = (type, values, edition = 1) => ({
  id: `${type}-${edition}`,
  ...documentFromValues(type, { ...USUAL_VALUES[type], ...values }),
});

export const patent = (issueDate, monthsPaid, edition) => paper('patent', { issueDate, monthsPaid }, edition);

export const payment = (months, state = 'paid') => ({ patentDocumentId: 'patent-1', months, state });
