import { SLOTS, topicOf } from '../blueprint.js';
import { finishedRecords, startMock } from '../mock.js';
import { progressAfter } from '../progress.js';
import { DAY_MS } from '../study.js';

export const now = Date.parse('2027-01-06T09:00:00Z');
export const MINUTE = 60_000;

const hasFacts = (slot) => topicOf(slot) !== 'language';

/** Each history and law slot has four facts, of which the first is asked most. */
const facts = SLOTS.filter(hasFacts).flatMap((slot) =>
  [5, 1, 1, 1].map((weight, n) => ({ id: `fact-${slot}-${n}`, slots: [slot], weight })),
);

/** Each slot has eight exam-like items, then four easier ones. The right option is `b`. */
export const items = SLOTS.flatMap((slot) =>
  Array.from({ length: 12 }, (_, n) => ({
    id: `${slot}-${n}`,
    slot,
    level: n < 8 ? 2 : 1,
    kind: 'choice',
    prompt: `вопрос ${slot}-${n}`,
    options: ['a', 'b', 'c'].map((id) => ({ id, text: `ответ ${id}` })),
    answer: 'b',
    fact: hasFacts(slot) ? `fact-${slot}-${n % 4}` : undefined,
    clip: slot <= 4 ? `clip-${Math.ceil(slot / 2)}-${n}` : undefined,
  })),
);

export const firstOfEachSlot = (count) => items.filter(({ id }) => Number(id.split('-')[1]) < count);

/** A Study that can be moved on: each method changes it and returns it. */
export function newStudy(changes) {
  const study = {
    items,
    facts,
    progress: new Map(),
    attempts: [],
    ...changes,
    onDay(number) {
      const today = new Date(now + number * DAY_MS).toISOString().slice(0, 10);
      return Object.assign(study, { now: now + number * DAY_MS, today, dayStart: Date.parse(today) });
    },
    answer(list, isRight, helped) {
      for (const item of list) {
        study.now += 1000;
        const outcome = { right: isRight(item), helped };
        study.progress.set(item.id, progressAfter(study.progress.get(item.id), outcome, study.now));
      }
      return study;
    },
    finish(topic) {
      study.attempts.unshift({ mode: 'practice', topic, finishedAt: new Date(study.now).toISOString() });
      return study;
    },
    sitMock(givenIn) {
      const mock = startMock(study);
      study.now += 20 * MINUTE;
      const tasks = mock.tasks.map(({ item }) => ({ item, given: givenIn(item.slot) }));
      const [attempt, ...records] = finishedRecords({ ...mock, tasks }, study.progress, study.now);
      study.attempts.unshift(attempt.body);
      for (const { id, body } of records) study.progress.set(id, body);
      return study;
    },
  };
  return study.onDay(0);
}
