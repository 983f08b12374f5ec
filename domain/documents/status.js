import { patentCover } from '../patent/index.js';
import { currentDocument } from './editions.js';
import { documentValues, missingFields } from './values.js';

const REQUIRED_TYPES = {
  patent: ['passport', 'migrationCard', 'registration', 'patent', 'insurance', 'contract'],
  visa: ['passport', 'visa', 'migrationCard', 'registration', 'workPermit', 'insurance', 'contract'],
  eaeu: ['passport', 'migrationCard', 'registration', 'insurance', 'contract'],
};

export function requiredTypes({ status, citizenship }) {
  const types = REQUIRED_TYPES[status] ?? [];
  const entersWithoutCard = status === 'eaeu' && citizenship === 'BLR';
  return entersWithoutCard ? types.filter((type) => type !== 'migrationCard') : types;
}

/** The last day on which the document is valid, or null. A patent's follows from what was paid. */
export function documentExpiry(document, payments = []) {
  if (document?.type === 'patent') return patentCover(document, payments)?.paidThrough ?? null;
  return document?.expiryDate ?? null;
}

/** A national ID card stands in for a passport only for EAEU workers. */
export const needsPassportInstead = (values, profile) =>
  values.kind === 'idCard' && profile?.status !== 'eaeu';

/** missing, expired, partial or complete: the first that applies. */
export function documentStatus(document, { profile, payments, today }) {
  if (!document) return 'missing';
  const expiry = documentExpiry(document, payments);
  if (expiry && expiry < today) return 'expired';
  const values = documentValues(document);
  const hasGaps = missingFields(document.type, values).length > 0;
  const isUnpaidPatent = document.type === 'patent' && !expiry;
  return hasGaps || isUnpaidPatent || needsPassportInstead(values, profile) ? 'partial' : 'complete';
}

function summaryOf(type, document, facts) {
  return {
    type,
    document,
    status: documentStatus(document, facts),
    expiryDate: documentExpiry(document, facts.payments),
    emptyFields: missingFields(type, documentValues(document)),
  };
}

/** All that a list needs to know about the current document of one type. */
export const documentSummary = (type, facts) =>
  summaryOf(type, currentDocument(facts.documents, type), facts);

/** The same for a given document. */
export const paperSummary = (document, facts) => summaryOf(document.type, document, facts);

const BY_URGENCY = ['expired', 'partial', 'missing'];

/**
 * The share of required documents that are complete, rounded down. `missing` has the summaries of
 * the rest: expired ones first, then those that are nearest to done.
 */
export function readiness(facts) {
  const summaries = requiredTypes(facts.profile).map((type) => documentSummary(type, facts));
  const missing = BY_URGENCY.flatMap((wanted) => summaries.filter(({ status }) => status === wanted));
  const total = summaries.length;
  const complete = total - missing.length;
  const percentOf = (count) => (total ? Math.floor((Math.min(count, total) * 100) / total) : 0);
  return {
    percent: percentOf(complete),
    percentWithOneMore: percentOf(complete + 1),
    complete,
    total,
    missing,
  };
}
