import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../calendar/index.js';
import { SEEDED } from '../../path/__tests__/workers.js';
import { defaultReference } from '../../reference/index.js';
import { assessStay } from '../index.js';

const limits = defaultReference.stayLimits;
const rolling = limits.filter(({ kind }) => kind === 'rolling');
const legal = limits.filter(({ cautionOnly }) => !cautionOnly);

const tripsOf = (text) =>
  text.split(' ').map((trip) => {
    const [entryDate, exitDate = null] = trip.split('/');
    return { entryDate, exitDate };
  });
const assess = (text, today, under = limits) => assessStay({ trips: tripsOf(text), today, limits: under });
const usageOf = (result, wanted) => result.usage.find(({ kind }) => kind === wanted);

// The first two are from the European Commission's short-stay calculator manual, at second hand.
// The rest are model-labelled, from 260-FZ.
const WORKED = [
  ['2024-01-01/2024-01-01 2024-06-01', '2024-06-14', rolling, '2024-08-29'],
  [
    '2024-01-01/2024-01-10 2024-03-01/2024-03-30 2024-05-01/2024-06-09 2024-06-19',
    '2024-06-19',
    rolling,
    '2024-07-08',
  ],
  ['2027-02-01/2027-04-01 2027-10-01', '2027-10-01', legal, '2027-10-30'],
  ['2027-01-10', '2027-04-04', legal, '2027-04-09'],
  ['2026-11-15', '2027-01-06', legal, '2027-02-12'],
];

for (const [trips, today, under, lastPermittedDay] of WORKED) {
  test(`trips ${trips} may last until ${lastPermittedDay}`, () => {
    assert.equal(assess(trips, today, under).lastPermittedDay, lastPermittedDay);
  });
}

test('85 days used leave 5, with overlapping trips counted once', () => {
  const result = assess('2027-01-10 2027-02-01/2027-02-20', '2027-04-04');
  assert.equal(usageOf(result, 'rolling').daysUsed, 85);
  assert.equal(usageOf(result, 'rolling').daysLeft, 5);
  assert.equal(result.setBy.kind, 'calendarYear');
});

test('a limit binds only on the days on which it applies', () => {
  assert.equal(assess('2024-01-10/2024-03-31 2024-10-20', '2024-11-01').lastPermittedDay, '2025-01-17');
  assert.equal(assess('2025-01-10/2025-03-31 2025-10-20', '2025-11-01').lastPermittedDay, '2025-10-28');
});

test('with no open trip, the day is for an entry today', () => {
  const result = assess('2027-02-01/2027-04-01', '2027-10-01');
  assert.equal(result.lastPermittedDay, '2027-10-30');
});

/** Marks each day in Russia in an array, and counts the marks. */
function lastDayByCounting(closed, openEntry, days) {
  const here = days.map(
    (_, at) => at >= openEntry || closed.some(([from, span]) => at >= from && at <= from + span),
  );
  const count = (from, to) => here.slice(Math.max(0, from), to + 1).filter(Boolean).length;
  for (let at = openEntry; ; at += 1) {
    const newYear = days.findIndex((day) => day.startsWith(days[at].slice(0, 4)));
    if (count(at - 179, at) > 90 || count(newYear, at) > 90 || at - openEntry >= 90) return days[at - 1];
  }
}

test('the last permitted day agrees with a day-by-day count', () => {
  const days = Array.from({ length: 700 }, (_, offset) => addDays('2026-06-01', offset));
  const closedTrips = fc.array(fc.tuple(fc.nat(300), fc.nat(60)), { maxLength: 5 });
  const agrees = (closed, openEntry) => {
    const trips = closed.map(([from, span]) => ({ entryDate: days[from], exitDate: days[from + span] }));
    const result = assessStay({
      trips: [...trips, { entryDate: days[openEntry] }],
      today: days[400],
      limits,
    });
    assert.equal(result.lastPermittedDay, lastDayByCounting(closed, openEntry, days));
  };
  fc.assert(fc.property(closedTrips, fc.integer({ min: 200, max: 400 }), agrees), SEEDED);
});
