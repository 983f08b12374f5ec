import { LRUCache } from 'lru-cache';
import { dayAt } from '../../../domain/calendar/index.js';
import { isCutShort, isKept, sharedPage } from '../../../domain/shares/index.js';
import { ownedImages } from '../db/ownedImages.js';
import { ownedRecords } from '../db/ownedRecords.js';

const pagesIn = (copy) => copy.pages.map((page) => ({ ...page, documentId: copy.id }));

/** What a link shows now. The cost follows the size of the share, not that of its account. */
export function createShareContents({ db, key, serverRecords, readSituation, now }) {
  const cutShortIds = new LRUCache({ max: 10_000 });

  const hasDocument = async (userId, id) => isKept(await serverRecords.read(userId).get('document', id));

  /** The page as it is now cropped and turned. Null once it is deleted, or moved to another document. */
  async function currentPage(userId, { id, documentId }) {
    const page = await serverRecords.read(userId).get('page', id);
    return isKept(page) && page.documentId === documentId ? sharedPage(page) : null;
  }

  /** The copies less what the worker has deleted since, and less pages whose new image is still on its way. */
  async function remainingCopies({ userId, copies }) {
    const remaining = [];
    for (const copy of copies) {
      if (!(await hasDocument(userId, copy.id))) continue;
      const pages = [];
      for (const shared of pagesIn(copy)) {
        const page = await currentPage(userId, shared);
        if (page && (await ownedImages(db, userId).sizeOf(page.imageId))) pages.push(page);
      }
      remaining.push({ ...copy, pages });
    }
    return remaining;
  }

  async function hasImage({ userId, copies }, imageId) {
    const hadIt = (page) => Number(page.imageId === imageId);
    const likeliestFirst = copies.flatMap(pagesIn).sort((a, b) => hadIt(b) - hadIt(a));
    for (const shared of likeliestFirst) {
      const page = await currentPage(userId, shared);
      if (page?.imageId === imageId && (await hasDocument(userId, shared.documentId))) return true;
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
