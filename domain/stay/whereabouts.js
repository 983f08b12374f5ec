import { compareDays, latestDay } from '../calendar/index.js';

/**
 * @typedef {object} Whereabouts
 * @property {{entryDate: string, exitDate: ?string}[]} stays Every trip, the earliest first.
 * @property {?string} entryDate The start of the open trip.
 * @property {?string} leftOn The last exit, while the worker is abroad. With no trip at all, both are null.
 * @property {boolean} inRussia
 */

// No limit looks further back than this many trips, even of one day each.
const MOST_TRIPS = 400;

/** @returns {Whereabouts} */
export function whereaboutsOf({ profile, trips, today }) {
  const begun = trips.filter(({ entryDate }) => entryDate <= today);
  const closed = begun.filter(({ exitDate }) => exitDate <= today);
  const isClosed = (day) => closed.some(({ entryDate, exitDate }) => entryDate === day && exitDate > day);
  const running = begun.filter((trip) => !closed.includes(trip)).map(({ entryDate }) => entryDate);
  const entryDate = latestDay(...running) ?? ((!isClosed(profile.entryDate) && profile.entryDate) || null);
  const earlier = closed
    .map(({ entryDate, exitDate }) => ({ entryDate, exitDate }))
    .sort((a, b) => compareDays(a.entryDate, b.entryDate) || compareDays(a.exitDate, b.exitDate))
    .slice(-MOST_TRIPS);
  return {
    stays: entryDate ? [...earlier, { entryDate, exitDate: null }] : earlier,
    entryDate,
    leftOn: entryDate ? null : latestDay(...closed.map(({ exitDate }) => exitDate)),
    inRussia: Boolean(entryDate) && entryDate <= today,
  };
}
