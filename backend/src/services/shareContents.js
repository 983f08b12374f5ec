import { LRUCache } from 'lru-cache';
import { dayAt } from '../../../domain/calendar/index.js';
import { receiptImageIdsOf } from '../../../domain/payments/receipts.js';
import { isCutShort, isKept, isOnlyPictures, sharedPage } from '../../../domain/shares/index.js';
import { ownedImages } from '../db/ownedImages.js';
import { ownedRecords } from '../db/ownedRecords.js';

/** What a link shows now. The cost follows the size of the share, not that of its account. */
export function createShareContents({ db, key, serverRecords, readSituation, now }) {
  const cutShortIds = new LRUCache({ max: 10_000 });

  /** False once its document or payment is deleted. A paper that is only photographed has no record to delete. */
  async function stands(userId, { id, paymentKind, isOnlyPhotographed }) {
    const record = await serverRecords.read(userId).get(paymentKind ?? 'document', id);
    return record ? isKept(record) : Boolean(isOnlyPhotographed);
  }

  /** The page as it is now cropped and turned. Null once it is deleted, or moved to another document. */
  async function currentPage(userId, copy, shared) {
    const records = serverRecords.read(userId);
    if (copy.paymentKind) {
      const payment = await records.get(copy.paymentKind, copy.id);
      return payment && receiptImageIdsOf(payment).includes(shared.imageId) ? shared : null;
    }
    const page = await records.get('page', shared.id);
    return isKept(page) && page.documentId === copy.id ? sharedPage(page) : null;
  }

  /** The copies less what the worker has deleted since, and less pages whose new image is still on its way. */
  async function remainingCopies({ userId, copies }) {
    const remaining = [];
    for (const copy of copies) {
      if (!(await stands(userId, copy))) continue;
      const pages = [];
      for (const shared of copy.pages) {
        const page = await currentPage(userId, copy, shared);
        if (page && (await ownedImages(db, userId).sizeOf(page.imageId))) pages.push(page);
      }
      if (pages.length > 0 || !isOnlyPictures(copy)) remaining.push({ ...copy, pages });
    }
    return remaining;
  }

  async function hasImage({ userId, copies }, imageId) {
    const hadIt = ({ shared }) => Number(shared.imageId === imageId);
    const likeliestFirst = copies
      .flatMap((copy) => copy.pages.map((shared) => ({ copy, shared })))
      .sort((a, b) => hadIt(b) - hadIt(a));
    for (const { copy, shared } of likeliestFirst) {
      const page = await currentPage(userId, copy, shared);
      if (page?.imageId === imageId && (await stands(userId, copy))) return true;
    }
    return false;
  }

  /** This reads the whole account, so the answer is kept until a record other than a view count changes. */
  async function findCutShort({ userId, tokenHash, copies, utcOffsetMinutes }) {
    const sequence = await ownedRecords(db, userId, key).lastSequenceApartFrom('share');
    const state = `${tokenHash} ${sequence} ${dayAt(now(), utcOffsetMinutes)}`;
    if (cutShortIds.has(state)) return cutShortIds.get(state);
    const situation = await readSituation(userId, utcOffsetMinutes);
    const ids = copies.filter((copy) => isCutShort(copy, situation)).map((copy) => copy.id);
    cutShortIds.set(state, ids);
    return ids;
  }

  return {
    async copies(link) {
      const copies = await remainingCopies(link);
      const ids = await findCutShort({ ...link, copies });
      return copies.map((copy) => ({ ...copy, isCutShort: ids.includes(copy.id) }));
    },
    hasImage,
  };
}
