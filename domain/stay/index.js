import { addDays, appliesOn, daysBetween, earliestDay, yearOf } from '../calendar/index.js';

// Two years and a little more: any limit that a worker can pass at all is passed by then.
const SEARCH_DAYS = 800;

/** Sorted spans that share no day, so that a day in two trips counts once. */
function merged(spans) {
  const result = [];
  for (const [first, last] of [...spans].sort(([a], [b]) => a - b)) {
    const previous = result[result.length - 1];
    if (previous && first <= previous[1]) previous[1] = Math.max(previous[1], last);
    else result.push([first, last]);
  }
  return result;
}

const daysWithin = (spans, from, to) =>
  spans.reduce((sum, [first, last]) => sum + Math.max(0, Math.min(last, to) - Math.max(first, from) + 1), 0);

/** Counts in days from `today`, since the search visits every span for every day. */
function createCounter(closedTrips, today) {
  const numberOf = (day) => daysBetween(today, day);
  const closed = closedTrips.map(({ entryDate, exitDate }) => [numberOf(entryDate), numberOf(exitDate)]);
  const newYears = (first) =>
    [3, 2, 1, 0].map((ahead) => numberOf(`${yearOf(addDays(today, first)) + ahead}-01-01`));

  /** For a stay that begins on day `entry` and goes on, the days that count against `limit` on a later day. */
  function usage(limit, entry) {
    const spans = merged([...closed.filter(([, last]) => last > entry - SEARCH_DAYS), [entry, Infinity]]);
    const years = limit.kind === 'calendarYear' ? newYears(entry) : [];
    const countedFrom = {
      rolling: (day) => day + 1 - limit.window,
      calendarYear: (day) => years.find((newYear) => newYear <= day),
      // Any exit starts this count again, even with a return on the same day.
      unbroken: () => entry,
    }[limit.kind];
    return (day) => daysWithin(spans, countedFrom(day), day);
  }

  /** Found day by day, because old days leave the window while the stay goes on. */
  function firstDayOver(limit, entry, length) {
    const used = usage(limit, entry);
    const first = Math.max(entry, limit.from ? numberOf(limit.from) : entry);
    const last = Math.min(entry + length - 1, limit.until ? numberOf(limit.until) : Infinity);
    for (let day = first; day <= last; day += 1) if (used(day) > limit.days) return day;
    return null;
  }

  function usedToday(limit, entry) {
    const spans = merged(entry === null ? closed : [...closed, [entry, 0]]);
    const from = { rolling: 1 - limit.window, calendarYear: newYears(0).pop(), unbroken: entry ?? 1 };
    return daysWithin(spans, from[limit.kind], 0);
  }

  return { numberOf, firstDayOver, usedToday };
}

const closedOf = (trips) => trips.filter(({ entryDate, exitDate }) => exitDate && exitDate >= entryDate);

/**
 * The visa-free days on `today`. The last permitted day is that of the open trip, or of an entry today when
 * no trip is open; it is the day before the entry when no day is left at all. `setBy` is the limit that sets it.
 */
export function assessStay({ trips, today, limits }) {
  const { numberOf, firstDayOver, usedToday } = createCounter(closedOf(trips), today);
  const openEntry = trips.find(({ exitDate }) => !exitDate)?.entryDate;
  const entry = openEntry ? numberOf(openEntry) : null;

  const assessed = limits.map((limit) => {
    const daysUsed = usedToday(limit, entry);
    const over = firstDayOver(limit, entry ?? 0, SEARCH_DAYS);
    const lastDay = over === null ? null : addDays(today, over - 1);
    return { ...limit, daysUsed, daysLeft: Math.max(0, limit.days - daysUsed), lastDay };
  });
  const lastPermittedDay = earliestDay(...assessed.map(({ lastDay }) => lastDay));
  const setting = assessed.filter(({ lastDay }) => lastDay && lastDay === lastPermittedDay);
  return {
    lastPermittedDay,
    setBy: setting.find(({ cautionOnly }) => !cautionOnly) ?? setting[0] ?? null,
    usage: assessed.filter((limit) => appliesOn(limit, today)),
  };
}

/** The first day from `today` on which an entry passes none of the `limits`. */
export function firstEntryDay({ trips, today, limits }) {
  const { firstDayOver } = createCounter(closedOf(trips), today);
  for (let day = 0; day < SEARCH_DAYS; day += 1) {
    if (limits.every((limit) => firstDayOver(limit, day, 1) === null)) return addDays(today, day);
  }
  return null;
}
