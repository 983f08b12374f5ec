import { latestDay } from '../calendar/index.js';
import { STAY_PAPER_OF_STATUS } from '../path/kinds.js';
import { paperOfStay, termOf } from '../path/starts.js';
import { ruleFor } from '../reference/terms.js';

/**
 * @typedef {object} Stay
 * @property {?string} lastPermittedDay Null under an open-ended contract, or while a fact is missing.
 * @property {?('within'|'caution'|'over')} standing Null abroad, or while a fact is missing.
 * @property {?string} setBy A limit's kind, `migrationCard`, `patent`, `visa`, `contract` or `newContract`.
 * @property {boolean} isOnPaper A patent, visa or contract sets the stay in place of the visa-free days.
 * @property {boolean} isOpenEnded
 * @property {boolean} needsDates The worker has the paper that sets the stay, and we don't have its dates.
 * @property {?string} caution Why the standing is one.
 * @property {?string} dueDate The day to act by: in a caution, the day after which the overstay is sure.
 * @property {?string} firstEntryDay Abroad with no visa-free day left, the first day of return.
 * @property {?object} rule The row that the day follows from.
 * @property {object[]} usage Each limit in force, with `daysUsed` and `daysLeft`.
 */

const RULE_OF_PAPER = { patent: 'patentPayment', contract: 'contract', newContract: 'newContract' };

const UNKNOWN = {
  lastPermittedDay: null,
  standing: null,
  setBy: null,
  isOnPaper: false,
  isOpenEnded: false,
  needsDates: false,
  caution: null,
  dueDate: null,
  firstEntryDay: null,
  rule: null,
};

function onPaper(setBy, lastDay, known) {
  return {
    ...UNKNOWN,
    lastPermittedDay: lastDay,
    standing: lastDay && lastDay < known.today ? 'over' : 'within',
    setBy,
    isOnPaper: true,
    isOpenEnded: !lastDay,
    dueDate: lastDay,
    rule: ruleFor(RULE_OF_PAPER[setBy], known),
  };
}

/** `coveredUntil` is the end of a paper that the worker stayed on meanwhile. */
function onVisaFreeDays({ visaFree, today }, coveredUntil) {
  const { leaveBy, dueDate, setBy, limit, caution, firstEntryDay } = visaFree;
  const lastPermittedDay = visaFree.lastPermittedDay && latestDay(visaFree.lastPermittedDay, coveredUntil);
  const passedAs = leaveBy < today ? 'over' : 'caution';
  const standing = lastPermittedDay < today ? passedAs : 'within';
  return {
    ...UNKNOWN,
    ...{ standing, setBy, dueDate, firstEntryDay },
    lastPermittedDay: firstEntryDay ? null : lastPermittedDay,
    caution: standing === 'caution' ? caution : null,
    rule: limit,
  };
}

const withoutDates = (setBy) => ({ ...UNKNOWN, setBy, isOnPaper: true, needsDates: true });

const inDoubt = (stay, caution) =>
  stay.standing === 'within' ? { ...stay, standing: 'caution', caution } : stay;

function onVisa(known) {
  const visa = paperOfStay('visa', known);
  // Whoever is in Russia came on a visa that had begun.
  if (!visa || (known.inRussia && visa.phase === 'upcoming')) return withoutDates('visa');
  const stay = onPaper('visa', visa.expiryDate, known);
  return known.contractEnd?.isEarly && known.inRussia ? inDoubt(stay, 'lostJob') : stay;
}

/** After a patent or contract: the visa-free days that remain, or the days for finding another contract. */
function afterPaper(type, step, known) {
  const searchEnd = type === 'contract' ? termOf('newContract', known)?.day : null;
  const lastDay = searchEnd ?? step.lapsedOn;
  const { inRussia, visaFree, today } = known;
  // A sure day comes before a doubtful later one. Once all are over, a missed payment is the reason to give.
  const outlastsIt = visaFree.lastPermittedDay >= lastDay && type !== 'patent';
  const isAllThatIsLeft = lastDay < today && visaFree.leaveBy >= today;
  if (!inRussia || outlastsIt || isAllThatIsLeft) return onVisaFreeDays(known, lastDay);
  if (!searchEnd) return onPaper(type, lastDay, known);
  const stay = onPaper('newContract', lastDay, known);
  return known.contractEnd.isEarly ? stay : inDoubt(stay, 'contractEnd');
}

function stayOf(known) {
  const type = STAY_PAPER_OF_STATUS[known.profile.status];
  if (!type) return UNKNOWN;
  if (type === 'visa') return onVisa(known);
  const step = known.steps.find(({ kind }) => kind === type);
  if (step.state === 'done')
    return step.proof ? onPaper(type, step.proof.expiryDate, known) : withoutDates(type);
  const stay = step.lapsedOn ? afterPaper(type, step, known) : onVisaFreeDays(known);
  if (!(stay.dueDate < known.firstDayInApp)) return stay;
  // It ran out before we could know whether the worker got the paper that extends it.
  if (step.application?.state === 'waiting') return withoutDates(type);
  return step.state === 'unknown' ? UNKNOWN : stay;
}

/** @returns {Stay} */
export function permittedStay(known) {
  const stay = stayOf(known);
  return { ...stay, standing: known.inRussia ? stay.standing : null, usage: known.visaFree.usage };
}
