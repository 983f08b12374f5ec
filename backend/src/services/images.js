import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { IMAGE_ID, imageIdsOf, isPdf } from '../../../domain/pages/index.js';
import { ownedImages } from '../db/ownedImages.js';
import { ownedRecords } from '../db/ownedRecords.js';
import { seal, unseal } from '../db/sealing.js';
import { ApiError, unlessAccountIsGone } from '../errors.js';
import { provenContentType } from './imageCheck.js';

// A phone that was offline can still bring back a record that names an image which others dropped.
const KEEP_UNUSED_MS = 30 * 24 * 60 * 60 * 1000;
// Tiny images count as this much, which bounds their number too.
const SMALLEST_CHARGE = 32 * 1024;

// Storing or fetching an image takes several times its size in memory. The app's own are small.
const MAX_SMALL_BYTES = 2 * 1024 * 1024;
const [inTurnOfSmall, inTurnOfLarge] = [pLimit(16), pLimit(1)];

/** It yields first, since a connection that was broken off frees its image only as the event loop turns. */
const inTurn = (size, work) =>
  (size > MAX_SMALL_BYTES ? inTurnOfLarge : inTurnOfSmall)(() => setImmediate().then(work));

const placeOf = (userId, id) => `image ${userId} ${id}`;
const chargeFor = (images) => images.reduce((sum, { bytes }) => sum + Math.max(bytes, SMALLEST_CHARGE), 0);

/** Deleted pages free their room before their images go, but only up to as much again. */
const fitsQuota = (images, quota) =>
  chargeFor(images.filter(({ unusedSince }) => !unusedSince)) <= quota && chargeFor(images) <= 2 * quota;

export function createImages({ db, key, imageStore, serverRecords, config, now }) {
  const whileLocked = (userId, work) =>
    serverRecords.change(userId, (_, transaction) => work(ownedImages(transaction, userId), transaction));

  async function open(userId, id, row) {
    const sealed = row && (await imageStore.read(row));
    return sealed && unseal(key, sealed, placeOf(userId, id));
  }

  /** False if another request has stored this id since `before` was read. */
  const insert = (userId, before, image) =>
    whileLocked(userId, async (images, transaction) => {
      if ((await images.find(image.id))?.objectKey !== before?.objectKey) return false;
      // A row whose object is missing, as after restoring the database alone, is mended by a new upload.
      if (before) await imageStore.release(transaction, await images.remove(image.id));
      if (!fitsQuota([...(await images.list()), image], config.imageQuotaBytes))
        throw new ApiError(413, 'quotaExceeded');
      await imageStore.adopt(transaction, image);
      await images.insert(image);
      return true;
    });

  async function store(userId, { id, contentType, bytes }) {
    const before = await ownedImages(db, userId).find(id);
    const stored = await open(userId, id, before);
    if (stored?.equals(bytes)) return;
    if (stored) throw new ApiError(409, 'imageExists');

    const isInserted = await imageStore.offer(seal(key, bytes, placeOf(userId, id)), (location) =>
      insert(userId, before, { id, contentType, bytes: bytes.length, ...location }),
    );
    if (!isInserted) await store(userId, { id, contentType, bytes });
  }

  /** An id holds one image for good: the same bytes again are accepted, and others are not. */
  async function put(userId, id, bytes) {
    // A PDF is only kept for its owner. The server never opens it.
    const contentType = isPdf(bytes) ? 'application/pdf' : await provenContentType(bytes);
    await inTurn(bytes.length, () => store(userId, { id, contentType, bytes }));
  }

  async function find(userId, id) {
    const size = IMAGE_ID.test(id) && (await ownedImages(db, userId).sizeOf(id));
    if (!size) return null;
    return inTurn(size, async () => {
      const row = await ownedImages(db, userId).find(id);
      const bytes = await open(userId, id, row);
      return bytes ? { contentType: row.contentType, bytes } : null;
    });
  }

  async function get(userId, id) {
    const image = await find(userId, id);
    if (!image) throw new ApiError(404, 'notFound');
    return image;
  }

  /** Deletes an account's images in one transaction with `alongside(transaction)`. */
  async function removeAll(userId, alongside) {
    const removed = await whileLocked(userId, async (images, transaction) => {
      const rows = await images.removeAll();
      await imageStore.release(transaction, rows);
      await alongside(transaction);
      return rows;
    });
    await imageStore.deleteSoon(removed);
  }

  async function sweepAccount(_, transaction, userId) {
    const images = ownedImages(transaction, userId);
    const bodies = await ownedRecords(transaction, userId, key).bodies();
    const named = new Set(bodies.flatMap(imageIdsOf));
    for (const { id, unusedSince } of await images.list()) {
      if (named.has(id)) {
        if (unusedSince) await images.update(id, { unusedSince: null });
      } else if (!unusedSince) await images.update(id, { unusedSince: new Date(now()).toISOString() });
      else if (now() - Date.parse(unusedSince) >= KEEP_UNUSED_MS)
        await imageStore.release(transaction, await images.remove(id));
    }
  }

  /** Deletes the images that no record has named for 30 days. */
  async function sweep() {
    const owners = await db.selectFrom('images').select('userId').distinct().execute();
    await serverRecords.changeEach(owners, sweepAccount);
  }

  async function moveOne({ userId, id }) {
    const row = await ownedImages(db, userId).find(id);
    if (row?.objectKey !== null) return;
    await imageStore.offer(row.sealed, (location) =>
      whileLocked(userId, async (images, transaction) => {
        if (!(await images.find(id))?.sealed.equals(row.sealed)) return false;
        await imageStore.adopt(transaction, location);
        await images.update(id, location);
        return true;
      }).catch(unlessAccountIsGone),
    );
  }

  /** Moves the images that were stored before there was a bucket. */
  async function moveToBucket() {
    if (!config.bucket) return;
    const held = await db
      .selectFrom('images')
      .select(['userId', 'id'])
      .where('objectKey', 'is', null)
      .execute();
    for (const image of held) await moveOne(image);
  }

  return { put, find, get, removeAll, sweep, moveToBucket };
}
