import { randomBytes, randomUUID } from 'node:crypto';
import { OperatorError } from '../errors.js';
import { createBucket } from './bucket.js';

// Far longer than an upload may take, so that one which timed out has ended before its object is deleted.
const UPLOAD_GRACE_MS = 60 * 60_000;
const DELETIONS_AT_ONCE = 16;
const NO_BYTES = Buffer.alloc(0);

const keysOf = (locations) => locations.map(({ objectKey }) => objectKey).filter(Boolean);

/**
 * Where an image's sealed bytes are: a location is `{sealed, objectKey}`, in the image's row or in the bucket.
 *
 * The database and the bucket share no transaction, so every object is named at all times either by an image
 * or by a row of `looseObjects`, and passes between them in one transaction. A loose object is still being
 * uploaded until `keptUntil`. Once that is null it can never be adopted, and only then is it deleted.
 */
export function createImageStore({ db, config, now }) {
  const bucket = config.bucket && createBucket(config.bucket);
  const instant = (offsetMs = 0) => new Date(now() + offsetMs).toISOString();
  const doom = () => db.updateTable('looseObjects').set({ keptUntil: null }).returning('objectKey');

  async function deleteObject(objectKey) {
    await bucket.remove(objectKey);
    await db.deleteFrom('looseObjects').where('objectKey', '=', objectKey).execute();
  }

  async function deleteObjects(locations) {
    const keys = keysOf(locations);
    while (keys.length > 0) await Promise.all(keys.splice(0, DELETIONS_AT_ONCE).map(deleteObject));
  }

  const leaveToSweep = () => {};

  /** Deletes released objects now if the bucket answers. The sweep takes the rest. */
  const deleteSoon = (locations) => deleteObjects(locations).catch(leaveToSweep);

  /** Stores the bytes and returns what `use(location)` does. They stay only if it commits an `adopt`. */
  async function offer(sealed, use) {
    if (!bucket) return use({ sealed, objectKey: null });
    const objectKey = `images/${randomUUID()}`;
    await db
      .insertInto('looseObjects')
      .values({ objectKey, keptUntil: instant(UPLOAD_GRACE_MS) })
      .execute();
    await bucket.put(objectKey, sealed);
    try {
      return await use({ sealed: NO_BYTES, objectKey });
    } finally {
      await doom().where('objectKey', '=', objectKey).execute().then(deleteObjects).catch(leaveToSweep);
    }
  }

  async function adopt(transaction, { objectKey }) {
    if (!objectKey) return;
    await transaction
      .deleteFrom('looseObjects')
      .where('objectKey', '=', objectKey)
      .where('keptUntil', 'is not', null)
      .returning('objectKey')
      .executeTakeFirstOrThrow();
  }

  /** Call in the transaction that deletes the images' rows. */
  async function release(transaction, locations) {
    for (const objectKey of keysOf(locations)) {
      await transaction.insertInto('looseObjects').values({ objectKey, keptUntil: null }).execute();
    }
  }

  /** Null if the bucket lacks the object. */
  const read = async ({ sealed, objectKey }) => (objectKey ? bucket.get(objectKey) : sealed);

  async function sweep() {
    if (!bucket) return;
    await doom().where('keptUntil', '<=', instant()).execute();
    await deleteObjects(
      await db.selectFrom('looseObjects').select('objectKey').where('keptUntil', 'is', null).execute(),
    );
  }

  async function assertBucketWorks() {
    const probe = randomBytes(16);
    try {
      const location = await offer(probe, async (offered) => {
        if (!(await read(offered))?.equals(probe)) throw new Error('it did not give back what was stored');
        return offered;
      });
      if (await read(location)) throw new Error('it did not delete an object');
    } catch (error) {
      throw new OperatorError(
        `The bucket in S3_URL cannot be used: ${error.cause?.message ?? error.message}`,
      );
    }
  }

  /** Refuses settings under which images could not be stored or read. */
  async function assertUsable() {
    if (bucket) return assertBucketWorks();
    const inBucket = db.selectFrom('images').select('objectKey').where('objectKey', 'is not', null).limit(1);
    if (await inBucket.executeTakeFirst())
      throw new OperatorError('Images are stored in a bucket. Set S3_URL and its keys.');
  }

  return { offer, adopt, release, deleteSoon, read, sweep, assertUsable };
}
