import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { isErased } from '../../../domain/documents/trash.js';
import { nextStamp } from '../../../domain/sync/stamps.js';

const KIND = 'lostVersion';
const KEEP_MS = 30 * 24 * 60 * 60 * 1000;
export const MAX_LOST_VERSIONS = { perRecord: 5, perAccount: 50 };

const contentOf = (body) => ({ ...body, updatedAt: undefined });

export const isErasure = ({ kind, deleted, body }) => kind === 'document' && !deleted && isErased(body);

/** A document's beaten version is kept unless it is a deletion, was deleted for good, or repeats the winner. */
export const isWorthKeeping = (loser, winner) =>
  loser.kind === 'document' &&
  !loser.deleted &&
  ![loser, winner].some(isErasure) &&
  (winner.deleted || !isDeepStrictEqual(contentOf(loser.body), contentOf(winner.body)));

/** Versions that lost a sync conflict, kept as records that the worker can restore from. */
export function createLostVersions({ db, serverRecords, now }) {
  const instant = (offsetMs = 0) => new Date(now() + offsetMs).toISOString();

  const keep = (transaction, userId, losers) =>
    serverRecords.changeWithin(transaction, userId, async ({ list, save, remove }) => {
      let kept = (await list(KIND)).sort((a, b) => a.lostAt.localeCompare(b.lostAt));

      async function makeRoom(rivals, limit) {
        if (rivals.length < limit) return;
        await remove(KIND, rivals[0].id);
        kept = kept.filter((version) => version !== rivals[0]);
      }

      for (const { kind: recordKind, id: recordId, body } of losers) {
        const ofRecord = kept.filter((version) => version.recordId === recordId);
        await makeRoom(ofRecord, MAX_LOST_VERSIONS.perRecord);
        await makeRoom(kept, MAX_LOST_VERSIONS.perAccount);
        const [id, version] = [randomUUID(), { recordKind, recordId, body, lostAt: instant() }];
        await save(KIND, id, version);
        kept.push({ ...version, id });
      }
    });

  /** What the worker deletes for good must not live on as a lost version. */
  const forget = (transaction, userId, recordIds) =>
    serverRecords.changeWithin(transaction, userId, async ({ list, remove }) => {
      for (const { id, recordId } of await list(KIND))
        if (recordIds.includes(recordId)) await remove(KIND, id);
    });

  /** Deletes those that are 30 days old. */
  async function purge() {
    const cutoff = instant(-KEEP_MS);
    const owners = await db
      .selectFrom('records')
      .select('userId')
      .distinct()
      .where('kind', '=', sql.lit(KIND))
      .where('body', 'is not', null)
      .where('stamp', '<=', nextStamp({ now: Date.parse(cutoff), after: null, deviceId: 'server' }))
      .execute();
    await serverRecords.changeEach(owners, async ({ list, remove }) => {
      for (const { id, lostAt } of await list(KIND)) if (lostAt <= cutoff) await remove(KIND, id);
    });
  }

  return { keep, forget, purge };
}
