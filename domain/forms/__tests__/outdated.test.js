import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerEdits, answerOf, fillForm } from '../index.js';
import { factsOf, PAPERS, renewal, TODAY } from './worker.js';

const TYPED = 'г. Москва, ул. Примерная, д. 1, кв. 8';
const NEW_ADDRESS = 'Московская обл., Химки, ул. Мира, д. 5';
const newRegistration = (values) => renewal('registration', { issueDate: TODAY, ...values });
const MOVE = { kind: 'event', id: 'moved', body: { type: 'moved', day: TODAY } };

/** The facts after each of the `steps`: a record that is saved, or answers that are typed. */
function after(...steps) {
  const records = [];
  for (const step of steps) records.push(...(step.kind ? [step] : answerEdits(step, factsOf({ records }))));
  return factsOf({ records });
}
const doubtsOf = (facts) =>
  Object.fromEntries(fillForm('arrival', facts).outdated.map(({ id, outdated }) => [id, outdated.onPapers]));

test('an address typed before a move is pointed out once the new registration is saved', () => {
  assert.deepEqual(doubtsOf(after({ stayAddress: TYPED })), {});
  const steps = [{ stayAddress: TYPED }, newRegistration({ address: NEW_ADDRESS })];
  assert.deepEqual(doubtsOf(after(...steps)), { stayAddress: NEW_ADDRESS });
  assert.deepEqual(doubtsOf(after(...steps, { stayAddress: TYPED })), {});

  const followingPaper = after(...steps, { stayAddress: '' });
  assert.equal(answerOf('stayAddress', followingPaper), NEW_ADDRESS);
  assert.equal(answerOf('previousAddress', followingPaper), PAPERS.registration.address);
  assert.deepEqual(doubtsOf(followingPaper), { placeKind: '' });
});

test('a renewed registration that agrees with the answer, or with the last one, raises no doubt', () => {
  for (const address of [PAPERS.registration.address, 'Г. МОСКВА УЛ. ПРИМЕРНАЯ Д.1 КВ.8']) {
    const facts = after({ stayAddress: TYPED }, newRegistration({ address }));
    assert.deepEqual([doubtsOf(facts), answerOf('hasMoved', facts)], [{}, 'no']);
  }
});

test('after a move with no new registration yet, the old address is only the previous one', () => {
  const answers = ['stayAddress', 'hasMoved', 'previousAddress'].map((name) => answerOf(name, after(MOVE)));
  assert.deepEqual(answers, ['', 'yes', PAPERS.registration.address]);
  assert.deepEqual(doubtsOf(after({ stayAddress: TYPED }, MOVE)), { stayAddress: '' });
});

test('one landlord’s passport and phone are not printed unasked under the next one’s name', () => {
  const landlord = {
    hostKind: 'someoneElse',
    hostName: 'Иванова Анна',
    hostPassport: '4510123456',
    hostPhone: '+79000000002',
  };
  const steps = [landlord, newRegistration({ host: 'Петров Иван' })];
  assert.deepEqual(doubtsOf(after(...steps)), { hostName: 'Петров Иван' });
  assert.deepEqual(doubtsOf(after(...steps, { hostName: '' })), { hostPassport: '', hostPhone: '' });
});

test('a new contract’s trade contradicts a typed one', () => {
  const contract = renewal('contract', { trade: 'Повар', startDate: TODAY });
  assert.deepEqual(doubtsOf(after({ trade: 'Маляр' }, contract)), { trade: 'Повар' });
});

test('an answer that was stored with no ground stays in doubt until it is itself confirmed', () => {
  const stored = {
    kind: 'formDraft',
    id: 'arrival',
    body: { template: 'arrival', values: { stayAddress: NEW_ADDRESS } },
  };
  assert.deepEqual(doubtsOf(after(stored, { placeKind: 'home' })), {
    stayAddress: PAPERS.registration.address,
  });
  assert.deepEqual(doubtsOf(after(stored, { stayAddress: NEW_ADDRESS })), {});
});
