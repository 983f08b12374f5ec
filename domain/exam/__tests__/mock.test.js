import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { bodyProblem } from '../../sync/records.js';
import { SLOTS } from '../blueprint.js';
import { isRight, latinLettersIn, markExam } from '../marking.js';
import { currentEdition, finishedRecords, startMock, withTask } from '../mock.js';
import { clockAt, ranOutOfTime, secondsLeft } from '../mockClock.js';
import { matchingItems } from '../practice.js';
import { DAY_MS } from '../study.js';
import { items, MINUTE, newStudy, now } from './learner.js';

const newMock = (progress = new Map()) => startMock({ id: 'mock', items, progress, now });
const markWithWrong = (slots) =>
  markExam(newMock().tasks.map(({ item }) => ({ item, given: slots.includes(item.slot) ? 'a' : 'b' })));

test('the minimum in every part passes with 11 points, and one fewer in any part fails', () => {
  const wrong = [1, 2, 5, 6, 7, 12, 13, 14, 17, 18, 19];
  assert.equal(markWithWrong(wrong).score, 11);
  assert.equal(markWithWrong(wrong).passed, true);
  for (const slot of [3, 8, 15, 20]) assert.equal(markWithWrong([...wrong, slot]).passed, false);
});

test('18 points with one listening answer fail on listening alone', () => {
  const { score, passed, parts } = markWithWrong([1, 2, 3, 12]);
  const missed = parts.filter((part) => part.score < part.passMark).map(({ name }) => name);
  assert.deepEqual([score, passed, missed], [18, false, ['listening']]);
});

test('a typed answer ignores case, ё, stress and what stands around it, but not Latin look-alikes', () => {
  const item = { kind: 'typed', accepted: ['шофёром'] };
  for (const given of [' ШОФЕРОМ ', 'Шофёром.', '«шофёром»!', 'шофе\u0301ром', 'шофёром\u200b, '])
    assert.equal(isRight(item, given), true, given);
  for (const given of ['шофёр', 'шoфёром', 'шо.фёром', '.', '', undefined])
    assert.equal(isRight(item, given), false);
  assert.deepEqual(latinLettersIn('шoфёpoм'), ['o', 'p']);
});

test('a mock has the slots in order, a clip for each pair, and unseen exam-like items first', () => {
  fc.assert(
    fc.property(fc.nat(7), (unseen) => {
      const seen = items.filter(({ id, level }) => level === 2 && !id.endsWith(`-${unseen}`));
      const chosen = newMock(newStudy().answer(seen, () => true).progress).tasks.map(({ item }) => item.id);
      assert.deepEqual(
        chosen,
        SLOTS.map((slot) => `${slot}-${unseen}`),
      );
      const [first, second, third, fourth] = newMock().tasks.map(({ item }) => item.clip);
      assert.deepEqual([first, third], [second, fourth]);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('time runs from the stored end, and a late finish keeps the answers', () => {
  const mock = withTask(newMock(), { given: 'b' });
  assert.equal(secondsLeft(mock, now + 10 * MINUTE), 70 * 60);
  assert.equal(secondsLeft(mock, now + DAY_MS), 0);
  const records = JSON.parse(JSON.stringify(finishedRecords(mock, new Map(), now + DAY_MS)));
  const [{ id, body: attempt }] = records;
  assert.deepEqual(
    [id, attempt.score, attempt.finishedAt, ranOutOfTime(attempt)],
    ['mock', 1, mock.endsAt, true],
  );
  for (const { kind, body } of records) assert.equal(bodyProblem(kind, body), null);
});

test('the time left stands when the clock is set back, and then runs on', () => {
  const before = clockAt(clockAt(null, now), now + 10 * MINUTE);
  const setBack = clockAt(before, now - DAY_MS);
  const later = clockAt(setBack, now - DAY_MS + 5 * MINUTE);
  assert.deepEqual(
    [setBack, later].map(({ time }) => secondsLeft(newMock(), time) / 60),
    [70, 65],
  );
});

test('tasks left blank reach Mistakes, and flagged ones reach Flagged', () => {
  const mock = withTask(newMock(), { given: 'b', flagged: true });
  const [, ...records] = finishedRecords(mock, new Map(), now + MINUTE);
  const study = newStudy({ progress: new Map(records.map(({ id, body }) => [id, body])) });
  assert.equal(matchingItems(study, { mode: 'mistakes' }).length, 21);
  assert.deepEqual(
    matchingItems(study, { mode: 'flagged' }).map(({ id }) => id),
    [mock.tasks[0].item.id],
  );
});

test('a rewritten item is not the one that an old attempt asked', () => {
  const { item } = newMock().tasks[0];
  assert.equal(currentEdition(item, items).id, item.id);
  assert.equal(
    currentEdition(
      item,
      items.map((other) => ({ ...other, answer: 'c' })),
    ),
    undefined,
  );
});
