import { addMonths } from '../calendar/index.js';
import { firstDayInApp } from './dueDates.js';
import { BEFORE_PATENT, DOCUMENT_OF_KIND, STEPS_BY_STATUS } from './kinds.js';
import { dayDone, earliestDayDone } from './marks.js';
import { isHolder, paperOfStay } from './papers.js';

// The yearly exam opens again two months before it can be retaken, in time for every reminder.
const REPEAT_MEDICAL_REST_MONTHS = 10;

const PERMIT_OF_STATUS = { patent: 'patent', visa: 'workPermit' };

const precedesPatent = (kind, profile) => profile.status === 'patent' && BEFORE_PATENT.includes(kind);

export function isMarkedDone(kind, mark, today) {
  if (mark?.state !== 'done') return false;
  const doneOn = earliestDayDone(mark);
  return kind !== 'repeatMedical' || !doneOn || today < addMonths(doneOn, REPEAT_MEDICAL_REST_MONTHS);
}

/** A patent proves the steps before it even after it lapses, and fingerprints for good. */
function isProvedByPatent(kind, facts) {
  if (!precedesPatent(kind, facts.profile)) return false;
  if (kind === 'fingerprinting') {
    return facts.documents.some(
      ({ type, issueDate, trashedAt }) => type === 'patent' && issueDate && !trashedAt,
    );
  }
  return ['complete', 'expired'].includes(paperOfStay('patent', facts)?.status);
}

/** A holder's other steps are taken as done only if their terms were over before the app could warn of them. */
function isTakenAsDone(kind, fileBy, facts) {
  const { profile } = facts;
  if (!profile.holdsPermit || !STEPS_BY_STATUS[profile.status].includes(kind)) return false;
  if (!isHolder(profile)) return kind === 'fingerprinting' && precedesPatent(kind, profile);
  if (kind === PERMIT_OF_STATUS[profile.status] || precedesPatent(kind, profile)) return true;
  return !fileBy || fileBy < firstDayInApp(facts);
}

/** Who or what says that an item is done, and the last day of its document if that has run out. */
export function outcomeOf(kind, { mark, fileBy }, facts) {
  const paper = DOCUMENT_OF_KIND[kind] === kind ? paperOfStay(kind, facts) : null;
  if (paper?.status === 'expired') {
    // The worker may have renewed a paper without entering it. Only a recorded payment revives a patent.
    const isRenewed = kind !== 'patent' && dayDone(mark) && dayDone(mark) > paper.lastDay;
    return isRenewed ? { doneBy: 'worker' } : { doneBy: null, lapsedOn: paper.lastDay };
  }
  if (paper?.status === 'complete' || isProvedByPatent(kind, facts)) return { doneBy: 'document' };
  if (isMarkedDone(kind, mark, facts.today)) return { doneBy: 'worker' };
  return { doneBy: !mark?.state && isTakenAsDone(kind, fileBy, facts) ? 'holder' : null };
}
