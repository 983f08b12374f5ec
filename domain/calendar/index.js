// A day is a `YYYY-MM-DD` string. It has no time zone, and days compare correctly as strings.

const DAY_MS = 86_400_000;
const [SUNDAY, SATURDAY] = [0, 6];

const midnightOf = (day) => new Date(`${day}T00:00:00Z`);

// Arithmetic stops at these, since a day beyond them has no four-digit year and would not compare.
const [FIRST_DAY, LAST_DAY] = ['0000-01-01', '9999-12-31'];
const [EARLIEST, LATEST] = [FIRST_DAY, LAST_DAY].map((day) => midnightOf(day).getTime());
const dayOf = (time) => new Date(Math.min(Math.max(time, EARLIEST), LATEST)).toISOString().slice(0, 10);

export function isDay(value) {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  const date = midnightOf(value);
  return !Number.isNaN(date.getTime()) && dayOf(date) === value;
}

export const yearOf = (day) => Number(day.slice(0, 4));

export const addDays = (day, count) => dayOf(midnightOf(day).getTime() + count * DAY_MS);

/** Clamps to the month's end: a month after 31 January is the last day of February. */
export function addMonths(day, count) {
  const start = midnightOf(day);
  const result = midnightOf(day);
  result.setUTCMonth(start.getUTCMonth() + count + 1, 0);
  result.setUTCDate(Math.min(start.getUTCDate(), result.getUTCDate()));
  return dayOf(result);
}

/** Negative when `to` is the earlier. */
export const daysBetween = (from, to) => (midnightOf(to) - midnightOf(from)) / DAY_MS;

/** Both skip empty values, and give null when there is no day at all. */
export const earliestDay = (...days) => days.filter(Boolean).sort()[0] ?? null;
export const latestDay = (...days) => days.filter(Boolean).sort().pop() ?? null;

const publishedYear = (calendar, year) => calendar.years.find((row) => row.year === year);

/** A year that the table lacks has only weekends and the fixed holidays off. */
export function isWorkingDay(day, calendar) {
  const isWeekend = [SATURDAY, SUNDAY].includes(midnightOf(day).getUTCDay());
  const published = publishedYear(calendar, yearOf(day));
  if (!published) return !isWeekend && !calendar.fixedHolidays.includes(day.slice(5));
  return isWeekend ? published.workingSaturdays.includes(day) : !published.nonWorkingWeekdays.includes(day);
}

/** The `count`th working day after `day`, or before it for a negative count. `day` itself never counts. */
export function addWorkingDays(day, count, calendar) {
  let result = day;
  let left = Math.abs(count);
  const end = count < 0 ? FIRST_DAY : LAST_DAY;
  while (left > 0 && result !== end) {
    result = addDays(result, Math.sign(count));
    if (isWorkingDay(result, calendar)) left -= 1;
  }
  return result;
}

/** False when a count of working days between two neighbouring days can only be an estimate. */
export const calendarCovers = (calendar, ...days) =>
  days.every((day) => publishedYear(calendar, yearOf(day)) !== undefined);

/** Whether a row of a dated table applies on `day`. */
export const appliesOn = ({ from, until }, day) => !(from > day) && !(until < day);

/** A sort order for days, in which an unknown day is the earliest. */
export const compareDays = (one, other) =>
  Number((one ?? '') > (other ?? '')) - Number((one ?? '') < (other ?? ''));

const SOON_DAYS = 7;

/** The one meaning of "soon". */
export const isSoon = (daysLeft) => daysLeft <= SOON_DAYS;

// Moscow keeps no summer time.
const MOSCOW_OFFSET_MINUTES = 180;

/**
 * The one rule for what day it is: the day on the worker's phone, which is `utcOffsetMinutes` ahead of UTC,
 * or Moscow's where no phone has said. `time` is in milliseconds or ISO text.
 */
export const dayAt = (time, utcOffsetMinutes) =>
  dayOf(new Date(time).getTime() + (utcOffsetMinutes ?? MOSCOW_OFFSET_MINUTES) * 60_000);

export const moscowDay = (time) => dayAt(time);
