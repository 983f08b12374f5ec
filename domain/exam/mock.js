import { EXAM_BLUEPRINT, SHARES_CLIP_WITH, SLOTS } from './blueprint.js';
import { isAnswered, isRight, markExam } from './marking.js';
import { progressAfter } from './progress.js';
import { shuffled, withShuffledOptions } from './shuffle.js';

export const MOCK_SECONDS = EXAM_BLUEPRINT.minutes * 60;

/** A mock carries the Russian of its items, so it can be finished and reviewed after the bank changes. */
const snapshotOf = ({ translations, explanation, ...russian }) => russian;

/** One item a slot, the least seen first. */
export function startMock({ id, items, progress, now, random = Math.random }) {
  const timesSeen = (item) => progress.get(item.id)?.seen ?? 0;
  const chosen = new Map();
  for (const slot of SLOTS) {
    const clip = chosen.get(SHARES_CLIP_WITH[slot])?.clip;
    const candidates = items.filter((item) => item.slot === slot && (!clip || item.clip === clip));
    chosen.set(slot, shuffled(candidates, random).sort((a, b) => timesSeen(a) - timesSeen(b))[0]);
  }
  return {
    id,
    startedAt: new Date(now).toISOString(),
    endsAt: new Date(now + MOCK_SECONDS * 1000).toISOString(),
    tasks: [...chosen.values()].map((item) => ({ item: snapshotOf(withShuffledOptions(item, random)) })),
    position: 0,
    plays: {},
  };
}

export const secondsLeft = (mock, now) =>
  Math.min(MOCK_SECONDS, Math.max(0, Math.ceil((Date.parse(mock.endsAt) - now) / 1000)));

export const withTask = (mock, patch) => ({
  ...mock,
  tasks: mock.tasks.map((task, position) => (position === mock.position ? { ...task, ...patch } : task)),
});

/** The attempt and the progress that a finished mock saves. The attempt takes the mock's id, so it exists once. */
export function finishedRecords(mock, progress, now) {
  const finished = Math.min(now, Date.parse(mock.endsAt));
  const tasks = mock.tasks.map(({ item, given }) => ({ item, given, right: isRight(item, given) }));
  const times = { startedAt: mock.startedAt, finishedAt: new Date(finished).toISOString() };
  return [
    { kind: 'examAttempt', id: mock.id, body: { mode: 'mock', ...times, ...markExam(tasks), tasks } },
    ...tasks
      .filter(({ given }) => isAnswered(given))
      .map(({ item, right }) => ({
        kind: 'examProgress',
        id: item.id,
        body: progressAfter(progress.get(item.id), right, finished),
      })),
  ];
}

/** The bank's item for a saved one, unless it has since been dropped or rewritten. */
export function currentEdition(saved, items) {
  const isSame = (item) => item.prompt === saved.prompt && item.answer === saved.answer;
  return items.find((item) => item.id === saved.id && isSame(item));
}
