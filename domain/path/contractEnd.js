import { eventsOf } from '../events/index.js';
import { ruleFor, termEnd } from '../reference/terms.js';

/** A trip over the border does not stop the days for a new contract. */
function lastDayThatItBinds({ day, isEarly }, known) {
  const term = isEarly && ruleFor('newContract', known)?.term;
  return term ? termEnd(term, day, known.reference.calendar).day : day;
}

/**
 * How the last contract of this stay ended, or null while one runs or none has: `{day, isEarly}`.
 * `isEarly` is null until the worker says whether the day on the contract was the agreed one.
 */
export function contractEndOf(known) {
  const paper = known.inUse.contract;
  if (paper?.phase === 'valid') return null;
  const [cutShort] = eventsOf(known, 'contractCutShort');
  const paperEnd = paper?.phase === 'ended' ? paper.expiryDate : null;
  const ranOut = eventsOf(known, 'contractRanOut').some(({ day }) => day === paperEnd);
  const end =
    cutShort && !(paperEnd > cutShort.day)
      ? { day: cutShort.day, isEarly: true }
      : { day: paperEnd, isEarly: ranOut ? false : null };
  return end.day && !(lastDayThatItBinds(end, known) < known.entryDate) ? end : null;
}
