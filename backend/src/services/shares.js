import { randomInt } from 'node:crypto';
import { dayAt } from '../../../domain/calendar/index.js';
import { latestReceipts } from '../../../domain/payments/index.js';
import {
  isActiveShare,
  MAX_ACTIVE_SHARES,
  papersToShare,
  sharedCopy,
  sharedReceipt,
} from '../../../domain/shares/index.js';
import { unlessStorageFault } from '../db/faults.js';
import { ownedImages } from '../db/ownedImages.js';
import { shareLinks } from '../db/shareLinks.js';
import { ApiError } from '../errors.js';
import { createShareContents } from './shareContents.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const KEPT_ENDED_SHARES = 30;
const TOKEN_LENGTH = 32;
// No punctuation: messengers cut it off the end of a link.
const TOKEN_CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

const newToken = () =>
  Array.from({ length: TOKEN_LENGTH }, () => TOKEN_CHARACTERS[randomInt(TOKEN_CHARACTERS.length)]).join('');

export function createShares({ db, key, serverRecords, images, readSituation, pacing, now }) {
  const shown = createShareContents({ db, key, serverRecords, readSituation, now });
  const instant = (time = now()) => new Date(time).toISOString();

  async function copiesOf(userId, { documentIds, paymentIds }, utcOffsetMinutes) {
    const situation = await readSituation(userId, utcOffsetMinutes);
    const pages = await serverRecords.read(userId).list('page');
    const papers = papersToShare({ ...situation, pages });
    const documents = documentIds.map((id) => papers.get(id));
    if (!documents.every(Boolean)) throw new ApiError(404, 'notFound', { field: 'documentIds' });
    const withReceipt = latestReceipts(situation);
    const payments = paymentIds.map((id) => withReceipt.find((payment) => payment.id === id));
    if (!payments.every(Boolean)) throw new ApiError(404, 'notFound', { field: 'paymentIds' });

    const copies = [
      ...documents.map((document) => sharedCopy(document, pages, situation)),
      ...payments.map(sharedReceipt),
    ];
    const stored = new Set((await ownedImages(db, userId).list()).map(({ id }) => id));
    const isWhole = copies.every((copy) => copy.pages.every(({ imageId }) => stored.has(imageId)));
    if (!isWhole) throw new ApiError(409, 'pagesNotUploaded');
    return copies;
  }

  async function create(userId, request, origin) {
    const documentIds = [...new Set(request.documentIds)];
    const paymentIds = [...new Set(request.paymentIds)];
    const { utcOffsetMinutes } = request;
    const copies = await copiesOf(userId, { documentIds, paymentIds }, utcOffsetMinutes);
    const token = newToken();
    const expiresAt = instant(now() + request.days * DAY_MS);
    const share = {
      token,
      url: `${origin}/s/${token}`,
      documentIds,
      paymentIds,
      createdAt: instant(),
      expiresAt,
      utcOffsetMinutes,
      revokedAt: null,
      viewCount: 0,
    };

    return serverRecords.change(userId, async ({ list, add, remove }, transaction) => {
      const links = shareLinks(transaction, key);
      const newestFirst = (await list('share')).sort((a, b) => b.createdAt.localeCompare(a.createdAt));
      const ended = newestFirst.filter((other) => !isActiveShare(other, now()));
      if (newestFirst.length - ended.length >= MAX_ACTIVE_SHARES) throw new ApiError(409, 'tooManyShares');
      for (const { id } of ended.slice(KEPT_ENDED_SHARES)) {
        await links.remove(userId, id);
        await remove('share', id);
      }
      const added = await add('share', share);
      await links.insert({ userId, id: added.id, token, expiresAt, copies });
      return added;
    });
  }

  const amend = (userId, shareId, changesTo) =>
    serverRecords.change(userId, async ({ get, save }, transaction) => {
      const stored = await get('share', shareId);
      if (!stored) throw new ApiError(404, 'notFound');
      const { id, ...share } = { ...stored, ...(await changesTo(stored, transaction)) };
      await save('share', id, share);
      return { id, ...share };
    });

  const revoke = (userId, id) =>
    amend(userId, id, async ({ revokedAt }, transaction) => {
      await shareLinks(transaction, key).remove(userId, id);
      return { revokedAt: revokedAt ?? instant() };
    });

  /** What `work(link)` gives, in its account's turn. Null for an unknown, expired or revoked link alike. */
  async function withLiveLink(token, work) {
    const links = shareLinks(db, key);
    const userId = await links.ownerOf(token);
    if (!userId) return null;
    return pacing.run(`share ${userId}`, async () => {
      const link = await links.findLive(token, instant());
      return link && work(link);
    });
  }

  const view = (token, { isCounted }) =>
    withLiveLink(token, async (link) => {
      const { userId, id } = link;
      const share = await serverRecords.read(userId).get('share', id);
      const copies = await shown.copies({ ...link, utcOffsetMinutes: share?.utcOffsetMinutes });
      if (!share || copies.length === 0) return null;
      if (isCounted)
        await amend(userId, id, ({ viewCount }) => ({ viewCount: viewCount + 1 })).catch(unlessStorageFault);
      return {
        token,
        createdAt: share.createdAt,
        expiresAt: share.expiresAt,
        copies,
        today: dayAt(now(), share.utcOffsetMinutes),
      };
    });

  const image = (token, imageId) =>
    withLiveLink(token, async (link) => {
      const found = (await shown.hasImage(link, imageId)) && (await images.find(link.userId, imageId));
      // A stored PDF was never checked, so no stranger is given one.
      return found?.contentType?.startsWith('image/') ? found : null;
    });

  /** A backup knows nothing of the links that were revoked after it was made. */
  async function revokeAll() {
    for (const { userId, id } of await shareLinks(db, key).all()) await revoke(userId, id);
  }

  const sweep = () => shareLinks(db, key).removeExpired(instant());

  return { create, revoke, revokeAll, view, image, sweep };
}
