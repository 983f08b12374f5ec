import { addDays, addMonths, earliestDay, latestDay } from '../calendar/index.js';
import { currentDocument } from '../documents/index.js';
import { patentCover } from '../patent/index.js';
import { ruleFor, termEnd } from '../reference/terms.js';
import { visaFreeStay } from '../stay/visaFree.js';
import { dayDone, earliestDayDone, markInForce, savedMark } from './marks.js';
import { paperOfStay } from './papers.js';

/** The day on which the worker began to use the app. What fell due before it happened out of our sight. */
export const firstDayInApp = ({ profile, today }) =>
  earliestDay(profile.disclaimerAcceptedAt?.slice(0, 10), today);

export const visaFreeEnd = (facts) => (facts.profile.entryDate ? visaFreeStay(facts).lastPermittedDay : null);

const issueOf = (type, facts) => paperOfStay(type, facts)?.document.issueDate;
const lastDayOf = (type, facts) => paperOfStay(type, facts)?.lastDay;

function patentLastDay(facts) {
  const patent = paperOfStay('patent', facts)?.document;
  return patentCover(patent, facts.payments)?.lastPossibleDay;
}

function newPassport(facts) {
  const passportIssue = currentDocument(facts.documents, 'passport')?.issueDate;
  const patentIssue = issueOf('patent', facts);
  return passportIssue && patentIssue && passportIssue > patentIssue ? passportIssue : null;
}

/** An end that is still ahead is the agreed one, and the 15 days are only for a contract that ended early. */
function contractEnd(facts) {
  const end = lastDayOf('contract', facts);
  return end && end <= facts.today ? end : null;
}

// A generous guess at how long before a patent's issue its holder entered, where no record says.
const ENTRY_TO_PATENT_DAYS = 60;

/** The first exam's day is not known, since a step may be ticked long after. It lies between these two. */
function firstMedicalSpan(facts) {
  const { profile, trips = [] } = facts;
  const { entryDate, holdsPermitForEntry } = profile;
  const patentIssue = profile.status === 'patent' ? issueOf('patent', facts) : null;
  if (!patentIssue || patentIssue >= entryDate || markInForce('medical', entryDate, facts)) {
    const term = ruleFor('medical', facts)?.term;
    return [entryDate, term ? termEnd(term, entryDate, facts.reference.calendar).day : entryDate];
  }
  const entries = [
    savedMark('medical', facts)?.forEntry,
    holdsPermitForEntry,
    ...trips.map((trip) => trip.entryDate),
  ];
  const entryForPatent = latestDay(...entries.filter((day) => day <= patentIssue));
  return [entryForPatent ?? addDays(patentIssue, -ENTRY_TO_PATENT_DAYS), patentIssue];
}

function medicalAnniversary(facts, term) {
  if (!facts.profile.entryDate) return null;
  const [earliest, latest] = firstMedicalSpan(facts);
  const repeat = savedMark('repeatMedical', facts);
  if (dayDone(repeat) && dayDone(repeat) >= earliest) return addMonths(earliestDayDone(repeat), 12);

  const isSurelyOver = (years) =>
    termEnd(term, addMonths(latest, 12 * years), facts.reference.calendar).day < firstDayInApp(facts);
  let years = 1;
  while (isSurelyOver(years)) years += 1;
  const yearBegun = repeat?.forEntry === facts.profile.entryDate && repeat.forDay;
  return latestDay(yearBegun, addMonths(earliest, 12 * years));
}

const START_OF = {
  entry: ({ profile }) => profile.entryDate,
  visaFreeEnd,
  visaExpiry: (facts) => lastDayOf('visa', facts),
  permitIssue: (facts) => issueOf('workPermit', facts),
  permitExpiry: (facts) => lastDayOf('workPermit', facts),
  patentIssue: (facts) => issueOf('patent', facts),
  patentPaidThrough: (facts) => lastDayOf('patent', facts),
  patentLastDay,
  newPassport,
  contractEnd,
  medicalAnniversary,
};

/** The worker's rule of a kind, the day that its term runs from and the day it ends; null where unknown. */
export function dueUnder(kind, facts) {
  const rule = ruleFor(kind, facts) ?? null;
  const start = (rule?.term && START_OF[rule.term.from](facts, rule.term)) || null;
  const end = start ? termEnd(rule.term, start, facts.reference.calendar) : { day: null, isEstimate: false };
  return { rule, start, ...end };
}
