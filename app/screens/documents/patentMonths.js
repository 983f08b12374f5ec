import { documentFromValues } from '../../../domain/documents/index.js';
import { paidMonths, patentCover } from '../../../domain/patent/index.js';

/** What the read `values` of a patent come to with its recorded payments. Null while that is unknown. */
function sumOf(format, document, values, payments) {
  const edited = { id: document?.id, ...documentFromValues('patent', values) };
  const cover = patentCover(edited, payments);
  const { typed, total } = paidMonths(edited, payments);
  return cover && { typed, total, recorded: total - typed, day: format.day(cover.paidThrough) };
}

/** Typed months are added to recorded payments, so one entered both ways would give too late a day. */
export function monthsHint({ t, format }, document, values, payments) {
  const sum = sumOf(format, document, values, payments);
  if (!sum) return null;
  if (sum.recorded > 0) return t('documents.months.sum', sum);
  return `${t('documents.hints.monthsPaid')}\n${t('documents.expiry.paidThrough', sum)}`;
}

/** What to ask before an edit makes a saved patent look paid for longer than it may be, or null. */
export function monthsQuestion({ t, format }, document, values, payments) {
  const sum = document?.type === 'patent' && sumOf(format, document, values, payments);
  if (!sum) return null;
  if (document.issueDate && values.issueDate > document.issueDate) {
    return {
      title: t('documents.months.movedTitle', sum),
      message: t('documents.months.movedText', { renew: t('documents.edit.renew') }),
    };
  }
  const mayCountTwice = sum.recorded > 0 && sum.typed > paidMonths(document).typed;
  return mayCountTwice
    ? { title: t('documents.months.confirm'), message: t('documents.months.sum', sum) }
    : null;
}
