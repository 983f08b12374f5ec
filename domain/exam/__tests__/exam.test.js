import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { bodyProblem } from '../../sync/records.js';
import { SLOTS } from '../blueprint.js';
import { isRight, latinLettersIn, markExam } from '../marking.js';
import { currentEdition, finishedRecords, secondsLeft, startMock, withTask } from '../mock.js';
import { buildRound } from '../practice.js';
import { isDue, progressAfter } from '../progress.js';
import { passChances } from '../passRule.js';
import { estimateReadiness } from '../readiness.js';

const now = Date.parse('2027-01-06T09:00:00Z');
const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const options = ['a', 'b', 'c'].map((id) => ({ id, text: `ответ ${id}` }));
const items = SLOTS.flatMap((slot) =>
  [0, 1, 2, 3].map((n) => ({
    id: `${slot}-${n}`,
    slot,
    kind: 'choice',
    prompt: `вопрос ${slot}-${n}`,
    options,
    answer: 'b',
    explanation: { ru: 'потому' },
    clip: slot <= 4 ? `clip-${Math.ceil(slot / 2)}-${n}` : undefined,
  })),
);
const newMock = (progress = new Map()) => startMock({ id: 'mock', items, progress, now });
const answered = (list, right) =>
  new Map(list.map((item) => [item.id, progressAfter(null, right(item), now)]));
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

test('a typed answer ignores case, outer spaces and ё, but not Latin look-alikes', () => {
  const item = { kind: 'typed', accepted: ['шофёром'] };
  assert.equal(isRight(item, ' ШОФЕРОМ '), true);
  for (const given of ['шофёр', 'шoфёром', '', undefined]) assert.equal(isRight(item, given), false);
  assert.deepEqual(latinLettersIn('шoфёpoм'), ['o', 'p']);
});

test('a mock has the slots in order, a clip for each pair, and unseen items first', () => {
  fc.assert(
    fc.property(fc.nat(3), (unseen) => {
      const seen = items.filter(({ id }) => !id.endsWith(`-${unseen}`));
      const chosen = newMock(answered(seen, () => true)).tasks.map(({ item }) => item.id);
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

test('case 17: time runs from the stored end, and a late finish keeps the answers', () => {
  const mock = withTask(newMock(), { given: 'b' });
  assert.equal(secondsLeft(mock, now + 10 * MINUTE), 70 * 60);
  assert.equal(secondsLeft(mock, now + DAY), 0);
  const records = JSON.parse(JSON.stringify(finishedRecords(mock, new Map(), now + DAY)));
  assert.deepEqual(
    records.map(({ kind }) => kind),
    ['examAttempt', 'examProgress'],
  );
  assert.deepEqual(
    [records[0].id, records[0].body.score, records[0].body.finishedAt],
    ['mock', 1, mock.endsAt],
  );
  for (const { kind, body } of records) assert.equal(bodyProblem(kind, body), null);
  assert.equal(bodyProblem('examProgress', { flagged: true }), null);
});

test('a rewritten item lends no explanation to an old attempt', () => {
  const { item } = newMock().tasks[0];
  assert.equal(currentEdition(item, items).explanation.ru, 'потому');
  assert.equal(
    currentEdition(
      item,
      items.map((other) => ({ ...other, answer: 'c' })),
    ),
    undefined,
  );
});

test('a round has ten items, due ones first, and each mode keeps to its own', () => {
  const progress = answered(items.slice(0, 4), ({ id }) => id !== '1-0');
  progress.set('9-0', { flagged: true });
  const idsOf = (filters) =>
    buildRound({ items, progress, now: now + 1.5 * DAY }, filters).map(({ id }) => id);
  assert.equal(idsOf({}).length, 10);
  assert.equal(idsOf({})[0], '1-0');
  assert.deepEqual(idsOf({ mode: 'mistakes' }), ['1-0']);
  assert.deepEqual(idsOf({ mode: 'flagged' }), ['9-0']);
  assert.deepEqual(idsOf({ mode: 'new', scope: 'writing' }).sort(), ['7-0', '7-1', '7-2', '7-3']);
});

test('a well-known item comes back on the eve of the exam, once', () => {
  const known = [20, 10, 0].reduce(
    (record, daysAgo) => progressAfter(record, true, now - daysAgo * DAY),
    null,
  );
  const eve = { now: now + 3 * DAY, examDate: '2027-01-10' };
  assert.equal(isDue(known, { now: eve.now }), false);
  assert.equal(isDue(known, eve), true);
  assert.equal(isDue(progressAfter(known, true, eve.now), eve), false);
});

test('an answer from a phone whose clock is behind is still recorded', () => {
  assert.equal(progressAfter(progressAfter(null, true, now), false, now - 5 * DAY).seen, 2);
});

test('readiness waits for answers, then follows the pass rule and names the weakest part', () => {
  assert.equal(estimateReadiness({ items, progress: new Map() }).chance, null);
  assert.ok(estimateReadiness({ items, progress: answered(items, () => true) }).chance > 0.95);
  const weak = estimateReadiness({ items, progress: answered(items, ({ slot }) => slot < 17) });
  assert.equal(weak.weakest, 'law');
  assert.ok(weak.chance < 0.05);
  assert.equal(passChances((slot) => (slot <= 4 ? 0.5 : 1)).chance, 11 / 16);
});
