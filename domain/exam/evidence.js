// What each answer tells about a learner. An `ease` is by how much something was easier than an unseen
// exam task, in log-odds: a right answer then says less, and a wrong one more.
import { EXAM_LEVEL, skillOf, SLOTS } from './blueprint.js';
import { halved } from './numbers.js';
import { answersOf } from './repeats.js';
import { DAY_MS } from './study.js';

const RECENT_MOCKS = 8;
const GAP_MS = DAY_MS / 3;
const FIRST_LEVEL_EASE = 0.8;
const REPEAT = { ease: 1.5, halfLifeDays: 5 };
/** By how many times in a row a fact has been answered right. Its explanation teaches even after a mistake. */
const MET_FACT = [
  { ease: 0.5, halfLifeDays: 7 },
  { ease: 1.7, halfLifeDays: 30 },
  { ease: 2.4, halfLifeDays: 90 },
];

const faded = ({ ease, halfLifeDays }, elapsed) => ease * halved(elapsed / DAY_MS, halfLifeDays);

/** `meeting` is `{at, run, times}`: when a fact was last met, its run of right answers, and how often it was met. */
export const factEase = (meeting, now) => (meeting ? faded(MET_FACT[meeting.run], now - meeting.at) : 0);

function answersInOrder({ items, progress }, mocks) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const inMocks = mocks.flatMap(({ tasks, at }) =>
    tasks.map(({ item, right }) => ({
      item: itemsById.get(item.id) ?? item,
      at,
      right,
      isInMock: true,
    })),
  );
  // A mock's answers are in the progress records too.
  const mockTimes = new Set(mocks.map(({ at }) => at));
  const inPractice = [];
  for (const item of items)
    for (const answer of answersOf(progress.get(item.id))) {
      const at = Date.parse(answer.at);
      if (!mockTimes.has(at)) inPractice.push({ item, at, right: answer.right, helped: answer.helped });
    }
  return [...inPractice, ...inMocks].sort((a, b) => a.at - b.at);
}

/**
 * `answers` (`{slot, at, right, ease, turn}`) and `mocks` come latest first, and `meetings` is by fact.
 * Left out are answers given with a translation, and repeats in practice with no gap. They still teach, so
 * `turn` counts them among the answers in a skill, and they make the earlier ones older.
 */
export function gatherEvidence(study) {
  const mocks = study.attempts
    .filter(({ mode }) => mode === 'mock')
    .slice(0, RECENT_MOCKS)
    .map(({ passed, parts, tasks, finishedAt }) => ({
      passed,
      failedParts: parts.filter(({ score, passMark }) => score < passMark).map(({ name }) => name),
      tasks: tasks.filter(({ item }) => SLOTS.includes(item.slot)),
      at: Date.parse(finishedAt),
    }));
  const answers = [];
  const meetings = new Map();
  const turns = new Map();
  const seenAt = new Map();
  for (const { item, at, right, helped, isInMock } of answersInOrder(study, mocks)) {
    const gap = at - (seenAt.get(item.id) ?? -Infinity);
    const meeting = meetings.get(item.fact);
    const tells = !helped && (isInMock || gap >= GAP_MS);
    const ease =
      factEase(meeting, at) + faded(REPEAT, gap) + (item.level === EXAM_LEVEL ? 0 : FIRST_LEVEL_EASE);
    const turn = (turns.get(skillOf(item.slot)) ?? 0) + 1;
    turns.set(skillOf(item.slot), turn);
    if (tells) answers.push({ slot: item.slot, at, right, ease, turn });
    const run = right ? Math.min((meeting?.run ?? 0) + Number(tells), MET_FACT.length - 1) : 0;
    if (item.fact) meetings.set(item.fact, { at, run, times: (meeting?.times ?? 0) + 1 });
    seenAt.set(item.id, at);
  }
  return { answers: answers.reverse(), meetings, mocks };
}
