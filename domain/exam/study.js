import { addMonths, daysBetween } from '../calendar/index.js';

/**
 * @typedef {object} Item
 * @property {string} id
 * @property {number} slot Its place in the exam, 1 to 22.
 * @property {1 | 2} level
 * @property {'choice' | 'typed' | 'picture' | 'trueFalse'} kind
 * @property {string} prompt
 * @property {string} [fact] What a history or law item asks about.
 *
 * @typedef {object} Study What the exam's rules know about one learner.
 * @property {Item[]} items
 * @property {{id: string, slots: number[], weight: number}[]} facts Where and how often the exam asks each.
 * @property {Map<string, object>} progress Progress records by item id.
 * @property {object[]} attempts Finished rounds and mocks, the latest first.
 * @property {number} now
 * @property {string} today
 * @property {number} dayStart The instant at which today began on this phone.
 * @property {string} [examDate] The day to be ready by, never in the past.
 * @property {boolean} [readsCyrillic]
 */

export const DAY_MS = 86_400_000;

export const daysToExam = ({ today, examDate }) => (examDate ? daysBetween(today, examDate) : Infinity);

/** Why a date is unlikely to be the exam's, or null. */
export function examDateDoubt(day, today) {
  if (day < today) return 'past';
  return day > addMonths(today, 12) ? 'far' : null;
}

export const latestFirst = (attempts) =>
  attempts
    .map((attempt) => [Date.parse(attempt.finishedAt), attempt])
    .sort(([a], [b]) => b - a)
    .map(([, attempt]) => attempt);
