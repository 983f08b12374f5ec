import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { LOST_VERSION as KIND, lostVersionBody } from '../../../domain/sync/lostVersions.js';
import { nextStamp } from '../../../domain/sync/stamps.js';

const KEEP_MS = 30 * 24 * 60 * 60 * 1000;

/** The records that keep what `winner` has beaten. Two phones that settle one conflict don't make another. */
export const lostVersionsOf = (winner, losers, now) =>
  (winner.kind === KIND ? [] : losers).map((loser) => ({
    kind: KIND,
    id: randomUUID(),
    body: lostVersionBody(winner, loser, new Date(now).toISOString()),
    stamp: nextStamp({ now, after: null, deviceId: 'server' }),
  }));

/** Ends the life of lost versions: the records from which a worker can restore a beaten value. */
export function createLostVersions({ db, serverRecords, now }) {
  /** What the worker deletes for good must not live on as a lost version. */
  const forget = (transaction, userId, recordIds) =>
    serverRecords.changeWithin(transaction, userId, async ({ list, remove }) => {
      for (const { id, recordId } of await list(KIND))
        if (recordIds.includes(recordId)) await remove(KIND, id);
    });

  /** Deletes those that are 30 days old. */
  async function purge() {
    const cutoff = new Date(now() - KEEP_MS).toISOString();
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

  return { forget, purge };
}
