import { useEffect } from 'react';
import { ownInnsOf, reviewReceipt } from '../../../domain/intake/receipts.js';
import { PAYMENT_FORM } from '../../../domain/intake/sheets.js';
import { receiptFromPictures, receiptOf } from '../../../domain/payments/receipts.js';
import { useSituation } from '../situation/useSituation';
import { useIntake } from './useIntake';
import { useSheets } from './useSheets';

function dropSheets(store, targetId) {
  const own = store?.list().filter(({ target }) => target?.id === targetId) ?? [];
  // Left behind by a full disk, they are offered again with the form.
  if (own.length > 0) store.remove(own.map(({ id }) => id)).catch(() => {});
}

/**
 * The receipt in the form for a new payment, or for the `entry` being corrected. `read` is its review. Its sheets
 * outlive a restart, and go when the form is left.
 */
export function useFormReceipt(entry) {
  const store = useIntake()?.sheets;
  const situation = useSituation();
  const targetId = `${PAYMENT_FORM}:${entry?.id ?? 'new'}`;
  const { sheets, storing, refusals } = useSheets(targetId);
  useEffect(() => () => dropSheets(store, targetId), [store, targetId]);

  const pictures = sheets.filter(({ imageId }) => imageId);
  const known = { ...situation, ownInns: ownInnsOf(situation.documents, []) };
  const read = pictures.length > 0 ? reviewReceipt({ sheets: pictures, answers: {} }, known) : null;
  const images = read ? receiptFromPictures(pictures) : receiptOf(entry);
  const agreesWith = ({ paidOn, months }) =>
    read?.payment.paidOn === paidOn && read.payment.months === months;
  return {
    ...{ sheets, storing, refusals, read, images },
    target: { type: PAYMENT_FORM, id: targetId },
    isSlip: pictures.some(({ reading }) => reading?.type === 'paymentSlip'),
    isOpening: Boolean(storing) || pictures.length < sheets.length,
    /** What the payment keeps. The sum and the number that were read go along once the form bears them out. */
    keptWith: (values) =>
      agreesWith(values) ? receiptOf(read.payment) : { oktmo: read?.payment.oktmo, ...images },
    drop: () => dropSheets(store, targetId),
  };
}
