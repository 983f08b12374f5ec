import { addDays, compareDays, daysBetween } from '../calendar/index.js';
import { eventsOf } from '../events/index.js';
import { PAY_EARLY_DAYS } from '../patent/index.js';
import { stepOf } from '../path/index.js';
import { STEP_KINDS } from '../path/kinds.js';
import { paperOfStay, termOf } from '../path/starts.js';

/**
 * @typedef {object} Deadline
 * @property {string} id It stays the same when the date moves.
 * @property {'step'|'document'|'stay'|'patentPayment'} source
 * @property {string} subject A kind of step, a type of paper, `patentPayment` or `lastPermittedDay`.
 * @property {string} refId
 * @property {string} dueDate With `daysLeft`, which is negative once it is overdue.
 * @property {string} [documentType]
 * @property {string} [payBy]
 * @property {boolean} [isEstimate]
 * @property {boolean} [isRenewed] The next edition is saved, and follows with no gap.
 */

// A newer one of these makes the older ones history.
const CERTIFICATES = ['medicalCertificate', 'examCertificate'];
// The work permit, which has no date, ranks as if it were due in this many days.
const UNDATED_STEP_DAYS = 30;

const aboutStep = ({ kind, dueDate, isEstimate }) => ({
  source: 'step',
  refId: kind,
  subject: kind,
  dueDate,
  isEstimate,
});

function aboutPaper({ type, document, expiryDate }) {
  return { source: 'document', refId: document.id, subject: type, documentType: type, dueDate: expiryDate };
}

function stepDeadlines(known) {
  // A lapsed step's day is its paper's, and the days for a new contract stand for the contract's own.
  const isListedElsewhere = ({ kind, lapsedOn, dueDate }) =>
    kind === 'contract' ? Boolean(stepOf(known, 'newContract')?.dueDate) : lapsedOn === dueDate;
  return known.allSteps
    .filter((step) => step.isOpen && step.dueDate && !isListedElsewhere(step))
    .filter(({ state, daysLeft }) => daysLeft >= 0 || state === 'overdue')
    .map(aboutStep);
}

/** The next payment while months are left to pay, and then the patent's own end. */
function patentDeadlines(known) {
  const paper = paperOfStay('patent', known);
  if (!paper || (paper.phase === 'ended' && !stepOf(known, 'patent')?.lapsedOn)) return [];
  const dueDate = termOf('patentPayment', known)?.day;
  if (paper.cover.monthsLeft === 0 || !dueDate) return [aboutPaper(paper)];
  const payment = {
    source: 'patentPayment',
    subject: 'patentPayment',
    payBy: addDays(dueDate, -PAY_EARLY_DAYS),
  };
  return [{ ...aboutPaper(paper), ...payment, dueDate }];
}

/** The papers in use that have run out and call for a new one. A patent and a visa are told of apart. */
function callsForRenewal(paper, known) {
  const { type, endedBy } = paper;
  if (endedBy || (known.leftOn && type !== 'passport')) return false;
  if (type === 'visa') return Boolean(paperOfStay(type, known));
  const step = stepOf(known, type);
  return STEP_KINDS[type]?.paper === type && step ? step.lapsedOn === step.dueDate && step.dueDate : true;
}

const hasOwnDeadline = (paper, { inUse }) =>
  paper.isInUse &&
  paper.expiryDate &&
  paper.type !== 'patent' &&
  !(CERTIFICATES.includes(paper.type) && inUse[paper.type].startDate > (paper.startDate ?? ''));

/** It ended before the worker had the app, so they may well hold a newer one that is not saved yet. */
export function isRenewalUnknown(paper, known) {
  const { type, phase, expiryDate } = paper;
  if (!hasOwnDeadline(paper, known) || phase !== 'ended' || type === 'visa') return false;
  const step = STEP_KINDS[type]?.paper === type && stepOf(known, type);
  if (step) return Boolean(step.lapsedOn) && step.state === 'unknown';
  const isAnswered = eventsOf(known, 'notRenewed').some(
    ({ subject, day }) => subject === type && day === expiryDate,
  );
  return callsForRenewal(paper, known) && expiryDate < known.firstDayInApp && !isAnswered;
}

function paperDeadlines(known) {
  // Of the editions that have not begun, the first to begin stands first.
  const upcoming = known.papers.filter(({ phase }) => phase === 'upcoming').reverse();
  const nextStarts = new Map(upcoming.map(({ type, startDate }) => [type, startDate]));
  const isFollowed = ({ type, expiryDate }) => nextStarts.get(type) <= addDays(expiryDate, 1);
  // An EAEU worker's ended contract is a step.
  const isOverdue = (paper) =>
    callsForRenewal(paper, known) &&
    !isRenewalUnknown(paper, known) &&
    !(paper.type === 'contract' && stepOf(known, 'contract'));
  return known.papers
    .filter((paper) => hasOwnDeadline(paper, known) && (paper.phase !== 'ended' || isOverdue(paper)))
    .map((paper) => ({ ...aboutPaper(paper), isRenewed: isFollowed(paper) }));
}

/** Only while the visa-free days are what the worker stays on. */
const stayDeadlines = ({ stay: { standing, isOnPaper, dueDate } }) =>
  standing && !isOnPaper && dueDate
    ? [{ source: 'stay', refId: 'entry', subject: 'lastPermittedDay', dueDate }]
    : [];

const completed = (deadline, today) => ({
  id: `${deadline.source}:${deadline.subject}:${deadline.refId}`,
  ...deadline,
  daysLeft: deadline.dueDate && daysBetween(today, deadline.dueDate),
});

/** @returns {Deadline[]} Every open one, soonest first. Of two on one day, the earlier on the path leads. */
export function deadlinesOf(known) {
  return [stepDeadlines, patentDeadlines, paperDeadlines, stayDeadlines]
    .flatMap((list) => list(known))
    .map((deadline, order) => ({ deadline, order }))
    .sort((a, b) => compareDays(a.deadline.dueDate, b.deadline.dueDate) || a.order - b.order)
    .map(({ deadline }) => completed(deadline, known.today));
}

/** Without the right to work or to stay, nothing else helps. A lost paper can't wait either. */
function urgencyOf({ source, subject, documentType, daysLeft }) {
  if (daysLeft === null) return STEP_KINDS[subject].loss ? 0 : UNDATED_STEP_DAYS;
  const endsRights = source === 'stay' || ['patent', 'visa'].includes(documentType);
  return daysLeft < 0 && endsRights ? -Infinity : daysLeft;
}

/** The one thing to do next: a deadline, or in its shape a step that has no date. Null if there is none. */
export function nextOf({ deadlines, steps, duties, inRussia, today }) {
  const undated = [...(inRussia ? steps : []), ...duties.filter(({ kind }) => STEP_KINDS[kind].loss)]
    .filter(({ isOpen, dueDate }) => isOpen && !dueDate)
    .map((step) => completed(aboutStep(step), today));
  // Of two on one day, the payment leads, as its money takes days to arrive.
  const byUrgency = (a, b) => urgencyOf(a) - urgencyOf(b) || Boolean(b.payBy) - Boolean(a.payBy);
  return [...deadlines.filter(({ isRenewed }) => !isRenewed), ...undated].sort(byUrgency)[0] ?? null;
}
