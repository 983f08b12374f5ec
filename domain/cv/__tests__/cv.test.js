import assert from 'node:assert/strict';
import { test } from 'node:test';
import { factsOf, PAPERS, renewal } from '../../forms/__tests__/worker.js';
import { answerEdits } from '../../forms/index.js';
import { bodyProblem } from '../../sync/records.js';
import { buildCv, cvRows, jobChanges, jobsOf, RUSSIAN_WORDING } from '../index.js';

const cvOf = (worker) => buildCv(factsOf(worker), RUSSIAN_WORDING);
const cvGaps = (facts) => cvRows(facts).filter(({ gap }) => gap);
const { present } = RUSSIAN_WORDING;

const FIRST_CONTRACT = { ...PAPERS.contract, startDate: '2026-03-01', expiryDate: '2026-11-30' };
const NEXT_JOB = renewal('contract', { employerName: 'ООО «Кафе»', trade: 'Повар', startDate: '2026-12-01' });
const employed = (records, contract) =>
  factsOf({ papers: { contract: { ...FIRST_CONTRACT, ...contract } }, records });
const linesOf = (facts) => jobsOf(facts, present).map(({ trade, period }) => `${trade}, ${period}`);

function savedList(facts, edit) {
  const [record] = answerEdits(jobChanges(edit(jobsOf(facts, present)), facts, present), facts, null);
  assert.equal(bodyProblem('cv', record.body), null);
  return record;
}

test('an untouched CV is filled from the profile, the papers and the phone given to a form', () => {
  const { name, sections } = cvOf();
  assert.equal(name, 'ҶӮРАЕВ ФАРИД');
  assert.deepEqual(sections, [
    { heading: 'Гражданство', entries: [{ text: 'Таджикистан' }] },
    { heading: 'Телефон', entries: [{ text: '+79000000001' }] },
    { heading: 'Профессии', entries: [{ text: 'Плиточник' }] },
    {
      heading: 'Опыт работы',
      entries: [{ lead: 'Плиточник', text: 'ООО «Пример», 05.01.2027 – по настоящее время' }],
    },
  ]);
  assert.deepEqual(cvGaps(factsOf()), []);
});

test('a name that is only partly in Cyrillic is given whole in Latin', () => {
  const passport = { ...PAPERS.passport, givenNamesCyrillic: null };
  assert.equal(cvOf({ papers: { passport } }).name, 'JURAEV FARID');
});

test('a contract that starts tomorrow is not yet experience', () => {
  assert.deepEqual(
    jobsOf(factsOf({ papers: { contract: { ...PAPERS.contract, startDate: '2027-01-07' } } })),
    [],
  );
});

test('blank jobs are left out, and a job that was removed stays removed', () => {
  for (const experience of [[], [{ trade: ' ', employer: '', period: '' }]]) {
    assert.ok(cvOf({ cv: { experience } }).sections.every(({ heading }) => heading !== 'Опыт работы'));
  }
});

test('years typed on a Hindi keyboard print in ASCII digits', () => {
  const { sections } = cvOf({ cv: { experience: [{ period: '२०२१ – २०२४' }] } });
  assert.deepEqual(sections.at(-1).entries, [{ lead: '', text: '2021 – 2024' }]);
});

test('a CV needs a name, a phone and a trade', () => {
  const facts = factsOf({ papers: { passport: null, contract: null }, drafts: { shared: null } });
  assert.deepEqual(
    cvGaps(facts).map(({ id }) => id),
    ['name', 'phone', 'trades'],
  );
});

test('a new contract keeps the earlier job, which ends when it begins at the latest', () => {
  const lines = ['Повар, 01.12.2026 – по настоящее время', 'Плиточник, 01.03.2026 – 30.11.2026'];
  assert.deepEqual(linesOf(employed([NEXT_JOB])), lines);
  assert.deepEqual(linesOf(employed([NEXT_JOB], { expiryDate: null })), lines);
});

test('a renewal with the same employer and trade is one job', () => {
  const records = [renewal('contract', { startDate: '2026-12-01' })];
  assert.deepEqual(linesOf(employed(records)), ['Плиточник, 01.03.2026 – по настоящее время']);
});

test('a contract that was cut short ends on that day', () => {
  const records = [{ kind: 'event', id: 'end', body: { type: 'contractCutShort', day: '2026-10-15' } }];
  assert.deepEqual(linesOf(employed(records, { expiryDate: null })), ['Плиточник, 01.03.2026 – 15.10.2026']);
});

test('an edited list still gains the next job and ends the last one, and keeps what was retyped', () => {
  const list = savedList(employed([], { expiryDate: null }), ([job]) => [
    { ...job, trade: 'Бригадир' },
    { trade: 'Маляр', employer: '', period: '2021' },
  ]);
  assert.deepEqual(linesOf(employed([list, NEXT_JOB])), [
    'Повар, 01.12.2026 – по настоящее время',
    'Бригадир, 01.03.2026 – 30.11.2026',
    'Маляр, 2021',
  ]);
  const emptied = savedList(employed([]), () => []);
  assert.deepEqual(linesOf(employed([emptied, NEXT_JOB])), ['Повар, 01.12.2026 – по настоящее время']);
});

test('a job that 0.2.0 copied from a contract follows it again', () => {
  const experience = [{ trade: 'Плиточник', employer: 'ООО «Пример»', period: '01.03.2026 – …' }];
  const stored = {
    kind: 'cv',
    id: 'cv',
    body: { fields: { experience }, updatedAt: '2026-06-01T09:00:00.000Z' },
  };
  assert.deepEqual(linesOf(employed([stored, NEXT_JOB])), linesOf(employed([NEXT_JOB])));
});
