import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contactsFor } from '../../contacts.js';
import { doing, EAEU, paper, patent, reporting, VISA, worker } from '../../path/__tests__/workers.js';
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

const ask = (text, situation) => answerQuestion({ text, language: 'en' }, situation);

test('a move before the first registration gives no later day for it', () => {
  const moved = reporting(worker(), 'moved', '2027-01-15');
  for (const text of ['When must I register?', 'I moved'])
    assert.match(ask(text, moved).opening, /is 17.01.2027/);
});

test('the day for the first registration is not given as the day to extend it', () => {
  assert.match(ask('How do I extend my registration?', doing(worker(), 'registration')).opening, /^Add this/);
});

test('the days for a new contract are not promised while it may have reached its agreed end', () => {
  const ended = worker(EAEU, {
    today: '2027-07-02',
    documents: [paper('contract', { expiryDate: '2027-06-30' })],
  });
  assert.match(ask('My contract has ended', ended).opening, /in doubt/);
});

test('a worker abroad is not told to act today on what needs them in Russia', () => {
  const away = reporting(WORKERS.paidThisWeek, 'newPassport', '2026-12-10');
  const { opening } = ask('I have a new passport', reporting(away, 'leaving', '2026-12-11'));
  assert.match(opening, /as soon as you are back/);
});

test('a greeting is answered, and swapped letters are put right', () => {
  const topics = ['thanks bro', 'hi, when is my next paymnet'].map(
    (text) => ask(text, WORKERS.paidThisWeek).topic,
  );
  assert.deepEqual(topics, ['greeting', 'patentPayment']);
});

test('the costs name the monthly advance only to those who pay it', () => {
  const rateOf = (situation) => answerQuestion({ topic: 'costs', language: 'en' }, situation).rate;
  assert.equal(rateOf(WORKERS.newcomer).region, '77');
  assert.equal(rateOf(WORKERS.kyrgyz), null);
});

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
