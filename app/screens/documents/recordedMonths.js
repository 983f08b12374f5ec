import { documentFromValues } from '../../../domain/documents/index.js';
import { paidMonths, patentCover } from '../../../domain/patent/index.js';

/**
 * The months typed on a patent are added to its recorded payments, so a month entered both ways would give
 * too late a day. This spells the sum out for the read `values`. Null while no payment is recorded.
 */
export function recordedMonthsText({ t, format }, document, values, payments) {
  if (document?.type !== 'patent') return null;
  const edited = { id: document.id, ...documentFromValues('patent', values) };
  const { typed, total } = paidMonths(edited, payments);
  const cover = patentCover(edited, payments);
  if (total === typed || !cover) return null;
  return t('documents.months.sum', {
    typed,
    recorded: total - typed,
    total,
    day: format.day(cover.paidThrough),
  });
}
