import assert from 'node:assert/strict';
import { test } from 'node:test';
import { factsOf, PAPERS } from '../../forms/__tests__/worker.js';
import { buildCv, cvGaps, jobsOf, RUSSIAN_WORDING } from '../index.js';

const cvOf = (worker) => buildCv(factsOf(worker), RUSSIAN_WORDING);

test('an untouched CV is filled from the profile, the papers and the phone given to a form', () => {
  const { name, sections } = cvOf();
  assert.equal(name, 'ҶӮРАЕВ ФАРИД');
  assert.deepEqual(sections, [
    { heading: 'Гражданство', entries: [{ text: 'Таджикистан' }] },
    { heading: 'Телефон', entries: [{ text: '+79000000001' }] },
    { heading: 'Профессии', entries: [{ text: 'Плиточник' }] },
    { heading: 'Опыт работы', entries: [{ lead: 'Плиточник', text: 'ООО «Пример», 05.01.2027 – …' }] },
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

test('case 20: years typed on a Hindi keyboard print in ASCII digits', () => {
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
