import { array, number, object, string } from 'yup';
import { paperSummary } from '../documents/index.js';
import { pagesOf } from '../pages/index.js';
import { russianName, russianRows } from '../russian/index.js';

export const SHARE_DAYS = [1, 7, 30];
export const MAX_ACTIVE_SHARES = 30;
const MAX_SHARED_DOCUMENTS = 100;

export const shareRequestSchema = object({
  documentIds: array(string().required().max(160))
    .required()
    .min(1, 'required')
    .max(MAX_SHARED_DOCUMENTS, 'tooLong'),
  days: number().required().oneOf(SHARE_DAYS),
}).required();

/** `now` is in milliseconds. */
export const isActiveShare = ({ revokedAt, expiresAt }, now) => !revokedAt && now < Date.parse(expiresAt);

export const isKept = (record) => Boolean(record) && !record.trashedAt;

export const sharedPage = ({ id, imageId, width, height }) => ({ id, imageId, width, height });

/** A document as its recipient sees it, fixed when the share is made. */
export function sharedCopy(document, pages, facts) {
  const { expiryDate: lastDay, phase } = paperSummary(document, facts);
  return {
    id: document.id,
    name: russianName(document),
    lastDay,
    isExpired: phase === 'ended',
    rows: russianRows(document, facts),
    pages: pagesOf(pages, document.id).map(sharedPage),
  };
}

/** Whether the worker has since left Russia, withdrawn a payment or corrected a date, so that the copy promises too much. */
export function isCutShort({ id, lastDay }, situation) {
  const document = situation.documents.find((each) => each.id === id);
  const lastDayNow = document && paperSummary(document, situation).expiryDate;
  // A patent with no last day is unpaid, where another paper has no end.
  return lastDayNow ? !(lastDay <= lastDayNow) : Boolean(lastDay) && document?.type === 'patent';
}
