import { listDeadlines } from '../deadlines/index.js';
import { buildPath } from '../path/index.js';
import { paperOfStay } from '../path/papers.js';
import { visaFreeStay } from './visaFree.js';

const PAPER_OF = { patent: 'patent', eaeu: 'contract', visa: 'visa' };
const EXTENSIONS = ['visaExtension', 'permitExtension', 'patentPayment', 'patentReissue'];

/** How a patent, contract or visa sets the stay, or null while the visa-free days do. */
export function stayOnPaper(facts) {
  const setBy = PAPER_OF[facts.profile.status];
  const paper = paperOfStay(setBy, facts);
  if (paper?.lastDay) {
    const standing = paper.lastDay < facts.today ? 'paperEnded' : 'within';
    return { setBy, lastPermittedDay: paper.lastDay, standing };
  }
  const isHeld =
    setBy === 'visa' || buildPath(facts).steps.some(({ kind, state }) => kind === setBy && state === 'done');
  if (!isHeld) return null;
  const standing = setBy === 'contract' && paper ? 'openEnded' : 'datesMissing';
  return { setBy, lastPermittedDay: null, standing };
}

/** The days counted, the last permitted day with what sets it, and the deadlines for extending papers. */
export function staySummary(facts) {
  const onPaper = stayOnPaper(facts);
  const extensions = listDeadlines(facts).filter(
    ({ source, subject }) =>
      EXTENSIONS.includes(subject) || (source === 'document' && subject === 'registration'),
  );
  return { ...visaFreeStay(facts), ...onPaper, isOnPaper: Boolean(onPaper), extensions };
}
