import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contactsFor } from '../../contacts.js';
import { EAEU, patent, VISA, worker } from '../../path/__tests__/workers.js';
import { answerQuestion } from '../answer.js';
import { suggestedTopics } from '../suggestions.js';
import { TOPIC_IDS } from '../topics.js';

const holding = (issueDate, monthsPaid) =>
  worker(
    { entryDate: '2026-01-05', disclaimerAcceptedAt: '2026-12-01T09:00:00Z' },
    { documents: [patent(issueDate, monthsPaid)] },
  );
const WORKERS = {
  paidThisWeek: holding('2026-06-13', 7),
  lapsed: holding('2026-06-01', 7),
  inLastMonth: holding('2026-02-01', 12),
  newcomer: worker(),
  kyrgyz: worker(EAEU),
  onVisa: worker({ ...VISA, region: '66' }),
  abroad: worker({ entryDate: null }, { trips: [{ entryDate: '2026-10-01', exitDate: '2026-12-29' }] }),
};

const CASES = [
  [
    'paidThisWeek',
    'ru',
    'Патент заканчивается через 3 дня, что делать?',
    'patentPayment',
    /оплачен по 12.01.2027.*до 08.01.2027/,
  ],
  [
    'paidThisWeek',
    'uz',
    'Patentni bir oyga qanday uzaytiraman?',
    'patentPayment',
    /08.01.2027 gacha toʻlang/,
  ],
  ['inLastMonth', 'en', 'How do I extend my patent?', 'patentReissue', /re-issue by 18.01.2027/],
  ['lapsed', 'en', 'Is my patent valid?', 'patentLapse', /ended on 31.12.2026. Get help before/],
  ['kyrgyz', 'ky', 'Мага патент керекпи?', 'eaeu', /^ЕАЭБ.*керек эмес/],
  ['onVisa', 'en', 'When do I pay for the patent?', 'workPermit', /work permit, not a patent/],
  [
    'paidThisWeek',
    'en',
    'I work as a driver, when do I pay for my patent?',
    'patentPayment',
    /by 08.01.2027/,
  ],
  [
    'newcomer',
    'en',
    'My wife and I arrived yesterday, when do we need to register?',
    'registration',
    /is 17.01.2027/,
  ],
  ['paidThisWeek', 'ru', 'Я потерял чек за патент', 'lostReceipt', /копию в банке/],
  ['onVisa', 'en', "My employer won't return my passport", 'heldPassport', /police.*consulate/],
  ['paidThisWeek', 'en', 'What should I do next?', 'patentPayment', /^Next for you: Paying/],
  ['abroad', 'en', 'How many days can I stay?', 'stay', /can't enter now.*30.03.2027/],
];

for (const [name, language, text, topic, words] of CASES) {
  test(`${name}: ${text}`, () => {
    const answer = answerQuestion({ text, language }, WORKERS[name]);
    assert.equal(answer.topic, topic);
    assert.match(`${answer.opening} ${answer.text}`, words);
  });
}

test('in doubt, the likeliest subjects are offered in place of an answer', () => {
  const { topic, offered } = answerQuestion(
    { text: 'Where can a plasterer pay?', language: 'en' },
    WORKERS.paidThisWeek,
  );
  assert.deepEqual([topic, offered.length, offered[0].topic], ['unsure', 3, 'patentPayment']);
});

test('every topic has a whole answer for every worker, and a number to call in each trouble', () => {
  for (const situation of Object.values(WORKERS)) {
    for (const topic of TOPIC_IDS) {
      const { opening, trouble } = answerQuestion({ topic, language: 'en' }, situation);
      assert.doesNotMatch(opening, /undefined|null|[{}]/);
      if (trouble) assert.ok(contactsFor(situation, trouble).some(({ phone }) => phone));
    }
  }
});

test('the suggested questions fit the situation', () => {
  const first = Object.values(WORKERS).map((situation) => suggestedTopics(situation)[0]);
  assert.deepEqual(first, [
    'patentPayment',
    'patentLapse',
    'patentPayment',
    'registration',
    'registration',
    'registration',
    'tripHome',
  ]);
});
