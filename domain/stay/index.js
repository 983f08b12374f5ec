import { addDays, daysBetween, earliestDay, latestDay, yearOf } from '../calendar/index.js';

/** Trips as sorted spans that neither touch nor overlap, so a day in two trips counts once. */
function mergeSpans(spans) {
  const merged = [];
  for (const span of [...spans].sort((a, b) => daysBetween(b.first, a.first))) {
    const previous = merged[merged.length - 1];
    if (previous && span.first <= addDays(previous.last, 1))
      previous.last = latestDay(previous.last, span.last);
    else merged.push({ ...span });
  }
  return merged;
}

const spanHolding = (spans, day) => spans.find(({ first, last }) => first <= day && day <= last);

const COUNTED_FROM = {
  rolling: (day, limit) => addDays(day, 1 - limit.window),
  calendarYear: (day) => `${yearOf(day)}-01-01`,
  unbroken: (day, limit, spans) => spanHolding(spans, day)?.first ?? day,
};

/** Days in Russia that count against `limit` on `day`. Entry and exit days both count. */
function daysUsed(limit, spans, day) {
  const from = COUNTED_FROM[limit.kind](day, limit, spans);
  return spans.reduce((sum, { first, last }) => {
    return sum + Math.max(0, daysBetween(latestDay(first, from), earliestDay(last, day)) + 1);
  }, 0);
}

// Two years and a little more: any limit that a worker can pass at all is passed by then.
const SEARCH_DAYS = 800;

/** Found day by day, because old days leave the window while the stay goes on. */
function lastDayWithin(limit, spans, start) {
  for (let offset = 0; offset < SEARCH_DAYS; offset += 1) {
    const day = addDays(start, offset);
    if (daysUsed(limit, spans, day) > limit.days) return addDays(day, -1);
  }
  return null;
}

/**
 * The visa-free stay on `today`. The last permitted day is that of the open trip, or of an entry today
 * when no trip is open; it is the day before the entry when no day is left at all.
 * `standing` is `caution` when only limits marked `cautionOnly` are passed.
 */
export function assessStay({ trips, today, limits }) {
  const possible = trips.filter(({ entryDate, exitDate }) => !exitDate || exitDate >= entryDate);
  const spansUntil = (openEnd) =>
    possible
      .map(({ entryDate, exitDate }) => ({ first: entryDate, last: exitDate || openEnd }))
      .filter(({ first, last }) => first <= last);

  const soFar = mergeSpans(spansUntil(today));
  const ongoing = possible.filter(
    ({ entryDate, exitDate }) => !exitDate || (entryDate <= today && today < exitDate),
  );
  const start = earliestDay(...ongoing.map(({ entryDate }) => entryDate)) ?? today;
  const [since, until] = [addDays(start, -SEARCH_DAYS), addDays(start, SEARCH_DAYS)];
  // No limit looks back that far, and the search visits every span for every day.
  const inReach = soFar.filter(({ first, last }) => last >= since && first <= until);
  const stayingOn = mergeSpans([...inReach, { first: start, last: until }]);

  const usage = limits.map((limit) => {
    const used = daysUsed(limit, soFar, today);
    const lastDay = lastDayWithin(limit, stayingOn, start);
    return { ...limit, daysUsed: used, daysLeft: Math.max(0, limit.days - used), lastDay };
  });
  const lastPermittedDay = earliestDay(...usage.map(({ lastDay }) => lastDay));
  const setting = usage.filter(({ lastDay }) => lastDay && lastDay === lastPermittedDay);

  const isInRussia = ongoing.length > 0 && start <= today;
  const passed = usage.filter(({ lastDay }) => isInRussia && lastDay && lastDay < today);
  const passedAs = passed.every(({ cautionOnly }) => cautionOnly) ? 'caution' : 'overstay';
  return {
    lastPermittedDay,
    setBy: (setting.find(({ cautionOnly }) => !cautionOnly) ?? setting[0])?.kind ?? null,
    standing: passed.length > 0 ? passedAs : 'within',
    usage,
  };
}
