const SOON_DAYS = 7;

export function urgencyTone(daysLeft) {
  if (daysLeft < 0) return 'danger';
  return daysLeft <= SOON_DAYS ? 'warning' : 'muted';
}

export const STATE_TONES = { todo: 'muted', inProgress: 'brand', done: 'brand', overdue: 'danger' };

const UNDATED_REASONS = {
  workPermit: 'noTerm',
  amina: 'noTerm',
  examCertificate: 'needsPermit',
  visaExtension: 'needsVisa',
  permitExtension: 'needsPermit',
  employmentNotice: 'needsPatent',
  patentReissue: 'needsPatent',
  patentAmendment: 'ifNewPassport',
  newContract: 'ifContractEnds',
};

/** Why a step has no date. Every term not listed above runs from the entry. */
export const undatedReason = ({ kind }) => UNDATED_REASONS[kind] ?? 'needsEntry';

/** A duty that waits for a document or an event is not yet something to do. */
export const isWaiting = (step) =>
  step.state === 'todo' && !step.fileBy && !['noTerm', 'needsEntry'].includes(undatedReason(step));
