/** The exam's format, from one test centre's software. The official specification was not available. */
export const EXAM_BLUEPRINT = {
  asOf: '2026-08',
  minutes: 80,
  tasks: 22,
  // Listening is counted inside language as well as on its own.
  parts: [
    { name: 'language', tasks: 11, passMark: 6 },
    { name: 'listening', tasks: 4, passMark: 2 },
    { name: 'history', tasks: 5, passMark: 2 },
    { name: 'law', tasks: 6, passMark: 3 },
  ],
};

export const TOPICS = ['language', 'history', 'law'];

/** An item's `level`: in easier Russian, or worded as the exam words it. */
export const FIRST_LEVEL = 1;
export const EXAM_LEVEL = 2;

const SLOT_GROUPS = [
  { skill: 'listening', topic: 'language', slots: [1, 2, 3, 4] },
  { skill: 'reading', topic: 'language', slots: [5, 6] },
  { skill: 'writing', topic: 'language', slots: [7] },
  { skill: 'grammar', topic: 'language', slots: [8, 9, 10, 11] },
  { skill: 'history', topic: 'history', slots: [12, 13, 14, 15, 16] },
  { skill: 'law', topic: 'law', slots: [17, 18, 19, 20, 21, 22] },
];

export const SKILLS = SLOT_GROUPS.map(({ skill }) => skill);
export const SLOTS = SLOT_GROUPS.flatMap(({ slots }) => slots);

/** The second task of each pair asks about the clip of the first. */
export const SHARES_CLIP_WITH = { 2: 1, 4: 3 };

const GROUPS = new Map(SLOT_GROUPS.flatMap((group) => group.slots.map((slot) => [slot, group])));
export const skillOf = (slot) => GROUPS.get(slot).skill;
export const topicOf = (slot) => GROUPS.get(slot).topic;

/** Task 7 is typed, task 22 is true or false, and the others have three options. */
const GUESS_CHANCES = { 7: 0, 22: 1 / 2 };
export const guessChance = (slot) => GUESS_CHANCES[slot] ?? 1 / 3;

/** A scope is a topic or a skill. */
export const isInScope = (slot, scope) => topicOf(slot) === scope || skillOf(slot) === scope;

const SCOPE_SLOTS = new Map(
  [...TOPICS, ...SKILLS].map((scope) => [scope, SLOTS.filter((slot) => isInScope(slot, scope))]),
);
export const slotsOf = (scope) => SCOPE_SLOTS.get(scope) ?? [];
