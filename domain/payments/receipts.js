// A patent's receipt is part of its payment.
import { RECEIPT_KEYS } from './records.js';

/** The budget code of the fixed advance, by the Treasury's published details as of 2026-09-28. */
export const PATENT_KBK = '18210102040011000110';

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
