import { addDays, earliestDay } from '../calendar/index.js';
import { assessStay, firstEntryDay } from './index.js';

const extendsStay = (type, { status }) => type === 'patent' || (type === 'contract' && status === 'eaeu');

/** The closed trips less the days that a patent or an EAEU contract covered, and the open trip whole. */
function uncoveredStays({ stays, papers, profile }) {
  const covers = papers.filter(
    ({ type, startDate, isDated }) => extendsStay(type, profile) && startDate && isDated,
  );
  const without = (trips, { startDate, expiryDate }) =>
    trips.flatMap((trip) => {
      const { entryDate, exitDate } = trip;
      if (!exitDate || startDate > exitDate || expiryDate < entryDate) return trip;
      const after = expiryDate ? [{ entryDate: addDays(expiryDate, 1), exitDate }] : [];
      return [{ entryDate, exitDate: addDays(startDate, -1) }, ...after].filter(
        (part) => part.entryDate <= part.exitDate,
      );
    });
  return covers.reduce(without, stays);
}

/** Why passing `limit` is not surely an overstay. */
function cautionOf(limit, { citizenship }) {
  if (limit.cautionOnly) return 'olderLimit';
  return limit.cautionFor?.includes(citizenship) ? 'citizenship' : null;
}

/**
 * The visa-free days, counted twice. `lastPermittedDay` is the earliest under every limit, with every day
 * counted. `leaveBy` leaves out what is unsettled in law, so the days between the two are a `caution`.
 */
export function visaFreeStay(known) {
  const { stays, entryDate, leftOn, inUse, profile, reference, today } = known;
  const all = { trips: stays, today, limits: reference.stayLimits };
  const settled = {
    trips: uncoveredStays(known),
    today,
    limits: all.limits.filter((limit) => !cautionOf(limit, profile)),
  };
  const counted = assessStay(all);
  const card = inUse.migrationCard?.document.fields;
  const cardEnd = (entryDate && card?.entryDate === entryDate && card.stayUntil) || null;
  const lastPermittedDay = earliestDay(counted.lastPermittedDay, cardEnd);
  const leaveBy = earliestDay(assessStay(settled).lastPermittedDay, cardEnd);
  const limit = lastPermittedDay === cardEnd ? null : counted.setBy;
  const isUnsettled = limit && lastPermittedDay !== leaveBy;
  return {
    lastPermittedDay,
    leaveBy,
    dueDate: lastPermittedDay < today ? leaveBy : lastPermittedDay,
    setBy: limit?.kind ?? (cardEnd && 'migrationCard'),
    limit,
    caution: isUnsettled ? (cautionOf(limit, profile) ?? 'coveredDays') : null,
    firstEntryDay: leftOn && lastPermittedDay < today ? firstEntryDay(all) : null,
    usage: counted.usage,
  };
}
