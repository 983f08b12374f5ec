// A patent's receipt is part of its payment.
import { addMonths } from '../calendar/index.js';
import { isPaymentFor } from '../patent/index.js';
import { latestReceipts } from './index.js';
import { RECEIPT_KEYS } from './records.js';

/** What a payment holds of its receipt: see records.js. */
export const receiptOf = (payment) =>
  Object.fromEntries(
    RECEIPT_KEYS.filter((key) => payment?.[key] !== undefined).map((key) => [key, payment[key]]),
  );

/** The same for a receipt's Pictures. */
export const receiptFromPictures = ([first, ...further]) => ({
  receiptImageId: first.imageId,
  imageIds: further.length > 0 ? further.map(({ imageId }) => imageId) : undefined,
  receiptPhotoImageId: first.photoImageId,
  receiptPdfImageId: first.pdfImageId,
  receiptFileKey: first.fileKey,
});

/** The pages of a payment's receipt. */
export const receiptImageIdsOf = ({ receiptImageId, imageIds = [] }) =>
  receiptImageId ? [receiptImageId, ...imageIds] : [];

/** A receipt that release 0.2.0 kept as a paper names no patent, so its day decides. */
function isFromTermOf(patent, day, others) {
  if (!patent?.startDate || !day) return others.length === 0;
  if (day >= patent.startDate)
    return !others.some(({ startDate }) => startDate > patent.startDate && day >= startDate);
  // The first month is paid shortly before a patent is handed over, and after the old one's last payment.
  return (
    day >= addMonths(patent.startDate, -1) &&
    !others.some(({ expiryDate }) => expiryDate && day <= addMonths(expiryDate, -1))
  );
}

/** The receipts of the patent in use and of no other, newest first: `{day, payment}`, or `{day, document}`. */
export function currentReceipts({ inUse: { patent }, papers, payments }) {
  const paid = latestReceipts({ payments })
    .filter((payment) => patent && isPaymentFor(patent.document, payment))
    .map((payment) => ({ payment, day: payment.paidOn }));
  const others = papers.filter((paper) => paper.type === 'patent' && paper !== patent);
  const keptAsPapers = papers
    .filter(
      ({ document, startDate }) =>
        document.fields.paidFor === 'patent' && isFromTermOf(patent, startDate, others),
    )
    .map(({ document, startDate }) => ({ document, day: startDate ?? '' }));
  return [...paid, ...keptAsPapers].sort((a, b) => b.day.localeCompare(a.day));
}

/** The edit that takes the receipt, and all that was read from it, off a payment that the worker entered. */
export const receiptRemoval = ({ id }) => ({
  kind: 'manualPayment',
  id,
  changes: Object.fromEntries(RECEIPT_KEYS.map((key) => [key, undefined])),
});
