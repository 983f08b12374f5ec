import { addDays, daysBetween } from '../calendar/index.js';
import { DOCUMENT_TYPES, documentSummary, otherPapers } from '../documents/index.js';
import { PAY_EARLY_DAYS, patentCover } from '../patent/index.js';
import { dueUnder, visaFreeEnd } from '../path/dueDates.js';
import { buildPath } from '../path/index.js';
import { STAY_PAPER_OF_STATUS } from '../path/kinds.js';
import { paperOfStay } from '../path/papers.js';

// A lapsed step's day is its document's, which has a deadline of its own.
const stepDeadlines = (items) =>
  items
    .filter(({ state, fileBy, lapsed }) => state !== 'done' && fileBy && !lapsed)
    .map(({ kind, fileBy, isEstimate }) => ({
      source: 'step',
      refId: kind,
      subject: kind,
      dueDate: fileBy,
      isEstimate,
    }));

function expiryDeadline(document, dueDate) {
  return {
    source: 'document',
    refId: document.id,
    subject: document.type,
    documentType: document.type,
    dueDate,
  };
}

/** The next payment while months are left to pay, and then the patent's own end. */
function patentDeadlines(facts) {
  const document = paperOfStay('patent', facts)?.document;
  const cover = patentCover(document, facts.payments);
  if (!cover) return [];
  const dueDate = dueUnder('patentPayment', facts).day;
  if (cover.monthsLeft === 0 || !dueDate) return [expiryDeadline(document, cover.paidThrough)];
  const payBy = addDays(dueDate, -PAY_EARLY_DAYS);
  return [{ ...expiryDeadline(document, dueDate), source: 'patentPayment', subject: 'patentPayment', payBy }];
}

function documentDeadlines(type, facts) {
  const { document, expiryDate } = documentSummary(type, facts);
  return expiryDate ? [expiryDeadline(document, expiryDate)] : [];
}

const otherPaperDeadlines = ({ documents }) =>
  otherPapers(documents)
    .filter(({ expiryDate }) => expiryDate)
    .map((paper) => expiryDeadline(paper, paper.expiryDate));

/** Only while the visa-free days are what the worker stays on. */
function stayDeadlines(steps, facts) {
  const step = steps.find(({ kind }) => kind === STAY_PAPER_OF_STATUS[facts.profile.status]);
  if (!step || step.state === 'done' || step.lapsed) return [];
  const paper = paperOfStay(step.kind, facts);
  const isPaidFor = paper?.lastDay && paper.lastDay >= facts.today;
  const dueDate = isPaidFor ? null : visaFreeEnd(facts);
  return dueDate ? [{ source: 'stay', refId: 'entry', subject: 'lastPermittedDay', dueDate }] : [];
}

/** Every open deadline, soonest first. An id stays the same when its date moves. */
export function listDeadlines(facts) {
  const { steps, duties } = buildPath(facts);
  return [
    ...stepDeadlines([...steps, ...duties]),
    ...DOCUMENT_TYPES.flatMap((type) =>
      type === 'patent' ? patentDeadlines(facts) : documentDeadlines(type, facts),
    ),
    ...otherPaperDeadlines(facts),
    ...stayDeadlines(steps, facts),
  ]
    .map((deadline, order) => ({ deadline, order }))
    .sort((a, b) => daysBetween(b.deadline.dueDate, a.deadline.dueDate) || a.order - b.order)
    .map(({ deadline }) => ({
      id: `${deadline.source}:${deadline.subject}:${deadline.refId}`,
      ...deadline,
      daysLeft: daysBetween(facts.today, deadline.dueDate),
    }));
}
