import { number, object, string } from 'yup';
import { yearOf } from '../calendar/index.js';
import { MAX_PATENT_MONTHS, monthlyRate, paidThrough, patentNumberOf } from '../patent/index.js';

/** This year's monthly rate, or else the last known one with `isCurrent: false`. Null with neither. */
export function knownRate(reference, region, today) {
  const years = Object.keys(reference.regions.find(({ code }) => code === region)?.monthlyKopecks ?? {});
  const year = Math.max(...years.map(Number).filter((known) => known <= yearOf(today)));
  const monthlyKopecks = monthlyRate(reference, region, year);
  return monthlyKopecks && { year, monthlyKopecks, isCurrent: year === yearOf(today) };
}

function obstacleTo(patent, cover, today) {
  if (!cover || !patent.fields.number || !patent.fields.region) return 'patentIncomplete';
  if (cover.lastPossibleDay < today) return 'patentEnded';
  // The money would be taken, and would extend nothing.
  if (cover.standing !== 'paid') return 'patentLapsed';
  return cover.monthsLeft === 0 ? 'patentFullyPaid' : null;
}

/** The patent in use and its cover. `obstacle` is why no payment can be made for it, or null. */
export function payablePatent({ inUse, patent: cover, today }) {
  const patent = inUse.patent?.document ?? null;
  return { patent, cover, obstacle: obstacleTo(patent, cover, today) };
}

/**
 * What can be paid today, with `choices` up to the patent's twelfth month, or `{obstacle}`. Real money is
 * never charged at another year's rate, so only the demo passes `allowOldRate`.
 */
export function paymentOffer(situation, { allowOldRate = false } = {}) {
  const { patent, cover, obstacle } = payablePatent(situation);
  if (obstacle) return { obstacle };
  const { region } = patent.fields;
  const rate = knownRate(situation.reference, region, situation.today);
  if (!rate || !(rate.isCurrent || allowOldRate)) return { obstacle: 'noRate' };
  return {
    patentDocumentId: patent.id,
    patentNumber: patentNumberOf(patent),
    patentIssueDate: patent.issueDate,
    region,
    rate,
    choices: Array.from({ length: cover.monthsLeft }, (_, index) => ({
      months: index + 1,
      amountMinor: rate.monthlyKopecks * (index + 1),
      coversUntil: paidThrough(patent.issueDate, cover.monthsPaid + index + 1),
    })),
  };
}

/** A confirm repeats what the worker saw, so that nothing else can be charged. */
export const confirmSchema = object({
  patentNumber: string().required().max(700),
  region: string().required().max(10),
  months: number().required().integer().min(1).max(MAX_PATENT_MONTHS),
  amountMinor: number().required().integer().positive(),
  coversUntil: string().required().max(10),
}).required();

export const haveSameTerms = (one, other) =>
  Object.keys(confirmSchema.fields).every((name) => one[name] === other[name]);
