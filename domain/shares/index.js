import { array, number, object, string } from 'yup';
import { papersAtHand } from '../documents/atHand.js';
import { paperSummary } from '../documents/index.js';
import { pagesOf } from '../pages/index.js';
import { recordKindOf } from '../payments/index.js';
import { receiptImageIdsOf } from '../payments/receipts.js';
import { COPY_WORDS } from '../russian/copies.js';
import { russianName, russianRows } from '../russian/index.js';

export const SHARE_DAYS = [1, 7, 30];
export const MAX_ACTIVE_SHARES = 30;
const MAX_SHARED_DOCUMENTS = 100;

const ids = array(string().required().max(160)).max(MAX_SHARED_DOCUMENTS, 'tooLong');

/** `paymentIds` name the payments whose receipts are shared. */
export const shareRequestSchema = object({
  documentIds: ids
    .required()
    .when('paymentIds', ([paymentIds], schema) =>
      paymentIds?.length > 0 ? schema : schema.min(1, 'required'),
    ),
  paymentIds: ids,
  days: number().required().oneOf(SHARE_DAYS),
}).required();

/** `now` is in milliseconds. */
export const isActiveShare = ({ revokedAt, expiresAt }, now) => !revokedAt && now < Date.parse(expiresAt);

export const isKept = (record) => Boolean(record) && !record.trashedAt;

export const sharedPage = ({ id, imageId, width, height }) => ({ id, imageId, width, height });

/** The papers that a link can show, by id: typed or only photographed. `vault` is the situation with `pages`. */
export const papersToShare = (vault) =>
  new Map([...vault.documents.filter(isKept), ...papersAtHand(vault)].map((paper) => [paper.id, paper]));

/** A document as its recipient sees it, fixed when the share is made. */
export function sharedCopy(document, pages, situation) {
  const { expiryDate: lastDay, phase } = paperSummary(document, situation);
  return {
    id: document.id,
    isOnlyPhotographed: !situation.documents.includes(document),
    name: russianName(document),
    lastDay,
    isExpired: phase === 'ended',
    rows: russianRows(document, situation),
    pages: pagesOf(pages, document.id).map(sharedPage),
  };
}

/** A payment's receipt in the same shape. It states no months, which the worker may yet correct. */
export function sharedReceipt(payment) {
  const source = payment.enteredByWorker ? COPY_WORDS.enteredByWorker : 'Оплачено в приложении';
  return {
    id: payment.id,
    paymentKind: recordKindOf(payment),
    name: COPY_WORDS.patentReceipt(payment.paidOn),
    rows: [
      { label: 'Патент', value: payment.patentNumber },
      { label: 'Платёж', value: source },
    ].filter(({ value }) => value),
    pages: receiptImageIdsOf(payment).map((imageId) => ({ imageId })),
  };
}

/** Such a copy states no term, and is nothing without its pages. */
export const isOnlyPictures = ({ isOnlyPhotographed, paymentKind }) =>
  Boolean(isOnlyPhotographed || paymentKind);

/** Whether the worker has since left Russia, withdrawn a payment or corrected a date, so that the copy promises too much. */
export function isCutShort(copy, situation) {
  if (isOnlyPictures(copy)) return false;
  const { id, lastDay } = copy;
  const document = situation.documents.find((each) => each.id === id);
  const lastDayNow = document && paperSummary(document, situation).expiryDate;
  // A patent with no last day is unpaid, where another paper has no end.
  return lastDayNow ? !(lastDay <= lastDayNow) : Boolean(lastDay) && document?.type === 'patent';
}
