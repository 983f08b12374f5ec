// What the records show about a step, apart from the worker's own mark on it. Only dates count as evidence.
import { latestDay } from '../calendar/index.js';
import { applicationOf } from './applications.js';
import { STEP_KINDS } from './kinds.js';
import { markFor } from './marks.js';
import { countsForEntry, paperOfStay, startDay, termOf } from './starts.js';

const provedBy = (paper) => ({ doneBy: 'document', doneOn: paper.startDate, proof: paper });
const isMarkedDone = (kind, forDay, known) =>
  Boolean(forDay) && markFor(kind, { forDay }, known)?.state === 'done';

function byOwnPaper(type, known) {
  const paper = paperOfStay(type, known);
  if (!paper) return known.isHolder ? { doneBy: 'holder' } : {};
  return paper.phase === 'ended' ? { lapsedOn: paper.expiryDate } : provedBy(paper);
}

function byCertificate(type, { papers }) {
  const certificate = papers.find((paper) => paper.type === type && paper.phase !== 'ended');
  return certificate && provedBy(certificate);
}

/** The office takes no patent application without these steps. Fingerprints stand for good. */
function byPatent(kind, known) {
  const { profile, inUse, entryDate, isHolder } = known;
  const { precedesPatent, isOnce } = STEP_KINDS[kind];
  if (!precedesPatent || profile.status !== 'patent') return null;
  if (isOnce ? inUse.patent?.startDate : paperOfStay('patent', known)) return { doneBy: 'document' };
  if (isOnce ? profile.holdsPermit : isHolder) return { doneBy: 'holder' };
  const forEntry = isOnce ? null : entryDate;
  return (
    applicationOf('patent', forEntry, markFor('patent', { forEntry }, known), known) && {
      doneBy: 'application',
    }
  );
}

/** The last day for a contract: the visa-free days, or after one has ended, whatever runs longest. */
const contractDue = (known) =>
  latestDay(termOf('contract', known)?.day, known.contractEnd?.day, termOf('newContract', known)?.day);

/** The contract that runs today, or one that is signed and begins in time. */
function contractInForce(known) {
  const current = known.inUse.contract;
  if (current?.phase === 'valid') return current;
  // Until the worker says that the last one ended early, the days for a new one may not be theirs.
  const { day, isEarly } = known.contractEnd ?? {};
  const due = isEarly ? contractDue(known) : latestDay(termOf('contract', known)?.day, day);
  return known.papers.find(
    (paper) => paper.type === 'contract' && paper.phase === 'upcoming' && !(paper.startDate > due),
  );
}

const EVIDENCE = {
  registration(known) {
    const paper = paperOfStay('registration', known);
    const movedOn = startDay('anyMove', null, known);
    if (!paper || paper.inDoubtSince)
      return isMarkedDone('newAddress', movedOn, known) ? { doneBy: 'later' } : {};
    // After a move, the registration at the new address is a step of its own.
    return paper.phase === 'ended' && paper.endedBy !== 'move'
      ? { lapsedOn: paper.expiryDate }
      : provedBy(paper);
  },
  newAddress(known) {
    const paper = paperOfStay('registration', known);
    const isNewer =
      paper && !paper.inDoubtSince && !paper.endedBy && paper.expiryDate >= startDay('anyMove', null, known);
    return isNewer ? provedBy(paper) : {};
  },
  medical(known) {
    const { day, notBefore, provesEntry, by, kind } = known.lastExam ?? {};
    const since = latestDay(day, notBefore, provesEntry);
    if (by && (!since || countsForEntry(since, known))) {
      return { doneBy: kind === 'repeatMedical' ? 'later' : by, doneOn: day };
    }
    const proof = byPatent('medical', known);
    return day && proof?.doneBy !== 'application' ? {} : proof;
  },
  repeatMedical: (known) => ({
    isInQuestion: Boolean(EVIDENCE.medical(known)?.doneBy) && !startDay('medicalAnniversary', null, known),
  }),
  patent(known) {
    const evidence = byOwnPaper('patent', known);
    // Whoever left after a patent had ended starts again at their next entry.
    const isHistory = known.leftOn && (evidence.lapsedOn < known.leftOn || !known.patent?.mayBePaid);
    if (evidence.lapsedOn) return isHistory ? {} : evidence;
    const { phase, startDate } = known.inUse.patent ?? {};
    return phase === 'undated' && !(startDate < known.entryDate) ? { doneBy: 'holder' } : evidence;
  },
  workPermit: (known) => byOwnPaper('workPermit', known),
  contract(known) {
    const paper = contractInForce(known);
    const { day } = known.contractEnd ?? {};
    if (paper) return provedBy(paper);
    if (isMarkedDone('newContract', day, known)) return { doneBy: 'later' };
    return day && known.entryDate ? { lapsedOn: day, dueDate: contractDue(known) } : {};
  },
  newContract(known) {
    const { day } = termOf('newContract', known);
    const paper = day && contractInForce(known);
    if (paper) return provedBy(paper);
    if (day && markFor('contract', { lapsedOn: known.contractEnd.day }, known)?.state === 'done')
      return { doneBy: 'later' };
    // Once these days are over, the contract's own step tells of any visa-free ones that remain.
    const isMoot = day < known.today && (day < contractDue(known) || day < known.firstDayInApp);
    return isMoot ? { dueDate: null } : {};
  },
};

/**
 * `{doneBy, doneOn, proof}` for a step that the records show to be done, or `{lapsedOn}` for one whose paper
 * has run out. `dueDate` overrules the term's. `isInQuestion`: its date needs a fact that we lack.
 */
export function evidenceOf(kind, known) {
  const found = EVIDENCE[kind]
    ? EVIDENCE[kind](known)
    : (byCertificate(STEP_KINDS[kind].certificate, known) ?? byPatent(kind, known));
  return found ?? {};
}
