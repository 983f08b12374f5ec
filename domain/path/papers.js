import { currentDocument, documentExpiry, documentStatus } from '../documents/index.js';

/** The worker said that they had their patent or permit, and has not left Russia since. */
export function isHolder({ status, holdsPermit, holdsPermitForEntry, entryDate }) {
  if (!holdsPermit || status === 'eaeu') return false;
  return !holdsPermitForEntry || (Boolean(entryDate) && holdsPermitForEntry >= entryDate);
}

function predatesEntry(document, lastDay, profile) {
  if (!profile.entryDate) return false;
  // A registration ends on leaving Russia, whatever date it bears.
  const knownOn = document.issueDate ?? document.updatedAt?.slice(0, 10);
  if (document.type === 'registration' && knownOn && knownOn < profile.entryDate) return true;
  // A holder's patent that seems to have ended before the entry has payments missing instead.
  if (document.type === 'patent' && isHolder(profile)) return false;
  return Boolean(lastDay) && lastDay < profile.entryDate;
}

/** The current document of a type with its last day and status, unless it belongs to an earlier stay. */
export function paperOfStay(type, facts) {
  const document = currentDocument(facts.documents, type);
  if (!document) return null;
  const lastDay = documentExpiry(document, facts.payments);
  if (predatesEntry(document, lastDay, facts.profile)) return null;
  return { document, lastDay, status: documentStatus(document, facts) };
}
