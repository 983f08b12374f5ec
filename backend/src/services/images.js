import { imageIdsOf } from '../../../domain/pages/index.js';
import { ownedImages } from '../db/ownedImages.js';
import { ownedRecords } from '../db/ownedRecords.js';
import { seal, unseal } from '../db/sealing.js';
import { ApiError } from '../errors.js';
import { provenContentType } from './imageCheck.js';

// A phone that was offline can still bring back a record that names an image which others dropped.
const KEEP_UNUSED_MS = 30 * 24 * 60 * 60 * 1000;
// Tiny images count as this much, which bounds their number too.
const SMALLEST_CHARGE = 32 * 1024;

const placeOf = (userId, id) => `image ${userId} ${id}`;
const chargeFor = (bytes) => Math.max(bytes, SMALLEST_CHARGE);

export function createImages({ db, key, config, now }) {
  /** An id holds one image for good: the same bytes again are accepted, and others are not. */
  async function put(userId, id, bytes) {
    const contentType = await provenContentType(bytes);
    await db.transaction().execute(async (transaction) => {
      await ownedRecords(transaction, userId, key).lockPosition();
      const images = ownedImages(transaction, userId);
      const stored = await images.find(id);
      if (stored) {
        if (unseal(key, stored.sealed, placeOf(userId, id)).equals(bytes)) return;
        throw new ApiError(409, 'imageExists');
      }
      const used = (await images.list()).reduce((sum, image) => sum + chargeFor(image.bytes), 0);
      if (used + chargeFor(bytes.length) > config.imageQuotaBytes) throw new ApiError(413, 'quotaExceeded');
      await images.insert({
        id,
        contentType,
        bytes: bytes.length,
        sealed: seal(key, bytes, placeOf(userId, id)),
      });
    });
  }

  async function get(userId, id) {
    const stored = await ownedImages(db, userId).find(id);
    if (!stored) throw new ApiError(404, 'notFound');
    return { contentType: stored.contentType, bytes: unseal(key, stored.sealed, placeOf(userId, id)) };
  }

  async function sweepAccount(transaction, userId) {
    const images = ownedImages(transaction, userId);
    const bodies = await ownedRecords(transaction, userId, key).bodies();
    const named = new Set(bodies.flatMap(imageIdsOf));
    for (const { id, unusedSince } of await images.list()) {
      if (named.has(id)) {
        if (unusedSince) await images.setUnusedSince(id, null);
      } else if (!unusedSince) await images.setUnusedSince(id, new Date(now()).toISOString());
      else if (now() - Date.parse(unusedSince) >= KEEP_UNUSED_MS) await images.remove(id);
    }
  }

  /** Deletes the images that no record has named for 30 days. */
  async function sweep() {
    for (const { userId } of await db.selectFrom('images').select('userId').distinct().execute()) {
      await db.transaction().execute((transaction) => sweepAccount(transaction, userId));
    }
  }

  return { put, get, sweep };
}
