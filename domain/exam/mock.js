import { EXAM_LEVEL, SHARES_CLIP_WITH, SLOTS } from './blueprint.js';
import { isRight, markExam } from './marking.js';
import { MOCK_SECONDS } from './mockClock.js';
import { best } from './numbers.js';
import { progressAfter } from './progress.js';
import { shuffled, withShuffledOptions } from './shuffle.js';

/** Half an exam, with every skill but typing, and reading before listening. */
const PLACEMENT_SLOTS = [5, 8, 10, 1, 2, 3, 12, 13, 14, 17, 20, 21];

/** One exam-like item for each slot, the least seen first, and no fact twice. */
function examLikeItems(slots, { items, progress }, random) {
  const chosen = new Map();
  for (const slot of slots) {
    const clip = chosen.get(SHARES_CLIP_WITH[slot])?.clip;
    const facts = [...chosen.values()].flatMap(({ fact }) => fact ?? []);
    const candidates = items.filter(
      (item) =>
        item.slot === slot &&
        item.level === EXAM_LEVEL &&
        (!clip || item.clip === clip) &&
        !facts.includes(item.fact),
    );
    chosen.set(
      slot,
      best(shuffled(candidates, random), ({ id }) => -(progress.get(id)?.seen ?? 0)),
    );
  }
  return [...chosen.values()].map((item) => withShuffledOptions(item, random));
}

export const placementRound = (study, random = Math.random) => examLikeItems(PLACEMENT_SLOTS, study, random);

/** A mock carries its items, so it can be finished and reviewed after the bank changes. */
export function startMock({ id, items, progress, now, random = Math.random }) {
  return {
    id,
    startedAt: new Date(now).toISOString(),
    endsAt: new Date(now + MOCK_SECONDS * 1000).toISOString(),
    tasks: examLikeItems(SLOTS, { items, progress }, random).map((item) => ({ item })),
    position: 0,
    plays: {},
  };
}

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
    ...mock.tasks.map(({ item, flagged }, position) => ({
      kind: 'examProgress',
      id: item.id,
      body: {
        ...progressAfter(progress.get(item.id), tasks[position], finished),
        ...(flagged && { flagged }),
      },
    })),
  ];
}

/** The bank's item for a saved one, unless it has since been dropped or rewritten. */
export function currentEdition(saved, items) {
  const isSame = (item) => item.prompt === saved.prompt && item.answer === saved.answer;
  return items.find((item) => item.id === saved.id && isSame(item));
}
