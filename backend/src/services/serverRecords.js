import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { nextStamp } from '../../../domain/sync/stamps.js';
import { ownedRecords, toRow } from '../db/ownedRecords.js';
import { unlessAccountIsGone } from '../errors.js';

const toEntity = (row) => (row?.body ? { ...JSON.parse(row.body), id: row.id } : null);

const readerOf = (records) => ({
  get: async (kind, id) => toEntity(await records.find({ kind, id })),
  list: async (kind) => (await records.ofKind(kind)).map(toEntity),
});

/** The server's own access to an account's records, as `{id, ...body}`. What it saves reaches devices by sync. */
export function createServerRecords({ db, key, now }) {
  const read = (userId) => readerOf(ownedRecords(db, userId, key));

  async function changeWithin(transaction, userId, work) {
    const records = ownedRecords(transaction, userId, key);
    let { lastSequence } = await records.lockPosition();

    async function save(kind, id, body) {
      const stored = await records.find({ kind, id });
      const stamp = nextStamp({ now: now(), after: stored?.stamp ?? null, deviceId: 'server' });
      const row = toRow({ kind, id, body, stamp });
      await records.put({ ...row, sequence: ++lastSequence });
      await records.savePosition({ lastSequence });
    }

    /** Takes over a removed record's id, or a kind that keeps only its latest would pile up deletion markers. */
    async function add(kind, body) {
      const id = (await records.anyDeleted(kind))?.id ?? randomUUID();
      await save(kind, id, body);
      return { id, ...body };
    }

    const remove = (kind, id) => save(kind, id, null);
    return work({ ...readerOf(records), add, save, remove }, transaction);
  }

  /**
   * Runs `work({get, list, add, save, remove}, transaction)` while holding the account's lock, which also holds
   * across servers. It must not wait for the network, or use the database outside `transaction`.
   */
  const change = (userId, work) =>
    db.transaction().execute((transaction) => changeWithin(transaction, userId, work));

  /** For jobs: `change` for each `{userId}` in turn, passing over accounts that were deleted meanwhile. */
  async function changeEach(owners, work) {
    for (const { userId } of owners) {
      await change(userId, (records, transaction) => work(records, transaction, userId)).catch(
        unlessAccountIsGone,
      );
      // SQLite answers without yielding, so a long job would otherwise keep requests waiting.
      await setImmediate();
    }
  }

  return { read, change, changeWithin, changeEach };
}
