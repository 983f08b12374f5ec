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
