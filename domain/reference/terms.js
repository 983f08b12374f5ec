import { addDays, addMonths, addWorkingDays, appliesOn, calendarCovers } from '../calendar/index.js';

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

/** The rows of a kind that fit the worker, whatever their dates. Narrow rows stand above general ones. */
export function rulesFor(kind, { profile, reference }) {
  return reference.rules.filter(
    (rule) =>
      rule.kind === kind &&
      rule.statuses.includes(profile.status) &&
      (rule.citizenships?.includes(profile.citizenship) ?? true) &&
      !rule.exceptCitizenships?.includes(profile.citizenship) &&
      (rule.regions?.includes(profile.region) ?? true),
  );
}

/** The first of them that applies today, or null. */
export const ruleFor = (kind, facts) =>
  rulesFor(kind, facts).find((rule) => appliesOn(rule, facts.today)) ?? null;
