import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GUIDE } from '../guides.js';
import { answerQuestions, sureTopic as topicOf } from './answerQuestions.js';

const LEAST_RIGHT = 0.94;
const answers = answerQuestions('tuning');

for (const language of Object.keys(GUIDE)) {
  test(`questions in ${language} get the right article, and never a wrong one`, (t) => {
    const asked = answers.filter((answer) => answer.language === language);
    const [right, declined, wrong] = ['right', 'declined', 'wrong'].map((kind) =>
      asked.filter(({ outcome }) => outcome === kind),
    );
    t.diagnostic(`${right.length} right, ${declined.length} declined, ${wrong.length} wrong`);
    const misses = [...wrong, ...declined].map(({ question, found }) => `${question} → ${found}`).join('\n');
    assert.ok(right.length / asked.length >= LEAST_RIGHT, misses);
    assert.equal(wrong.length, 0, misses);
  });
}

test('a question need not be in the language of the app', () => {
  assert.equal(topicOf('Патентро кай пардохт кунам?', 'en'), 'patentPayment');
  assert.equal(topicOf('pasportimni yoqotib qoydim', 'ru'), 'lostDocuments');
});

test('everyday words choose an article only when the rest of the question is understood', () => {
  assert.equal(topicOf('что делать', 'ru'), 'nextStep');
  assert.equal(topicOf('у меня болит зуб что делать', 'ru'), 'unknown');
  assert.equal(topicOf('I am fine', 'en'), 'unknown');
  assert.equal(topicOf('constructor __proto__ 😀', 'en'), 'unknown');
});

test('the subject is found at the end of a very long question', () => {
  assert.equal(topicOf(`${'бла '.repeat(490)}где сдать отпечатки`, 'ru'), 'fingerprinting');
});
