import { eventsOf } from '../events/index.js';
import { holdsFor } from './marks.js';

/** The `applied` and `refused` events of the round that began on `start`. */
export const applicationEvents = (kind, start, facts) =>
  ['applied', 'refused'].map((type) =>
    eventsOf(facts, type).filter(
      ({ subject, forDay, day }) => subject === kind && holdsFor(start, forDay, day),
    ),
  );

/** How a step's application stands, as `{state: 'waiting' | 'refused', day}`, or null if none was filed. */
export function applicationOf(kind, start, mark, facts) {
  const [[applied], [refused]] = applicationEvents(kind, start, facts);
  if (refused && !(applied?.day > refused.day)) return { state: 'refused', day: refused.day };
  if (applied) return { state: 'waiting', day: applied.day ?? null };
  // Only a patent with its dates extends the stay, so a tick can mean no more than that it was applied for.
  return kind === 'patent' && mark?.state === 'done' ? { state: 'waiting', day: mark.doneOn ?? null } : null;
}
