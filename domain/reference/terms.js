import { addDays, addMonths, addWorkingDays, calendarCovers } from '../calendar/index.js';

/** The days that a rule's term can run from. */
export const TERM_STARTS = [
  'entry',
  'visaFreeEnd',
  'visaExpiry',
  'permitIssue',
  'permitExpiry',
  'patentIssue',
  'patentPaidThrough',
  'patentLastDay',
  'newPassport',
  'contractEnd',
  'medicalAnniversary',
];

// In days and months the first day counts as day 1: the earlier of the two readings, and so the safe one.
const LAST_DAY = {
  days: (start, count) => addDays(start, count - 1),
  months: (start, count) => addDays(addMonths(start, count), -1),
  workingDays: addWorkingDays,
  daysBefore: (start, count) => addDays(start, -count),
  workingDaysBefore: (start, count, calendar) => addWorkingDays(start, -count, calendar),
};

export const TERM_UNITS = Object.keys(LAST_DAY);

/** The last day of a term that runs from `start`. */
export function termEnd({ count, unit }, start, calendar) {
  const day = LAST_DAY[unit](start, count, calendar);
  return { day, isEstimate: unit.startsWith('working') && !calendarCovers(calendar, start, day) };
}

/** The first row of a kind that fits the worker, so narrow rows stand above general ones. */
export function ruleFor(kind, { profile, reference }) {
  return reference.rules.find(
    (rule) =>
      rule.kind === kind &&
      rule.statuses.includes(profile.status) &&
      (rule.citizenships?.includes(profile.citizenship) ?? true) &&
      !rule.exceptCitizenships?.includes(profile.citizenship) &&
      (rule.regions?.includes(profile.region) ?? true),
  );
}
