import { listDeadlines } from '../deadlines/index.js';
import { buildPath } from '../path/index.js';
import { STAY_PAPER_OF_STATUS } from '../path/kinds.js';
import { paperOfStay } from '../path/papers.js';
import { ruleFor } from '../reference/terms.js';
import { visaFreeStay } from './visaFree.js';

const RULE_OF_PAPER = { patent: 'patentPayment', contract: 'contract' };
const EXTENSIONS = ['visaExtension', 'permitExtension', 'patentPayment', 'patentReissue', 'newContract'];

/** How a patent, contract or visa sets the stay, or null while the visa-free days do. */
export function stayOnPaper(facts) {
  const setBy = STAY_PAPER_OF_STATUS[facts.profile.status];
  const paper = paperOfStay(setBy, facts);
  const lastPermittedDay = paper?.lastDay ?? null;
  const standingAs = (standing) => ({ setBy, lastPermittedDay, standing });
  if (lastPermittedDay && lastPermittedDay >= facts.today) return standingAs('within');

  // A contract that ends while visa-free days remain does not lapse its step.
  const step = buildPath(facts).steps.find(({ kind }) => kind === setBy);
  if (setBy !== 'visa' && step?.state !== 'done' && !step?.lapsed) return null;
  if (lastPermittedDay) return standingAs('paperEnded');
  return standingAs(setBy === 'contract' && paper?.status === 'complete' ? 'openEnded' : 'datesMissing');
}

/** The days counted, the last permitted day with what sets it and its `rule`, and the deadlines for extending. */
export function staySummary(facts) {
  const visaFree = visaFreeStay(facts);
  const onPaper = stayOnPaper(facts);
  const rule = onPaper
    ? ruleFor(RULE_OF_PAPER[onPaper.setBy], facts)
    : visaFree.usage.find(({ kind }) => kind === visaFree.setBy);
  const extensions = listDeadlines(facts).filter(
    ({ source, subject }) =>
      EXTENSIONS.includes(subject) || (source === 'document' && subject === 'registration'),
  );
  return { ...visaFree, ...onPaper, isOnPaper: Boolean(onPaper), rule, extensions };
}
