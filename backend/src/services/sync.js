import { randomUUID } from 'node:crypto';
import { MAX_SYNC_BYTES, MAX_SYNC_CHANGES } from '../../../domain/sync/limits.js';
import { recordProblem } from '../../../domain/sync/records.js';
import { ownedRecords, toRow } from '../db/ownedRecords.js';
import { arrivesBeaten, lineageAfter, overwritesUnseen } from './lineage.js';
import { isErasure, isWorthKeeping } from './lostVersions.js';

/** Sign-up is open, so one account must not be able to fill the disk. */
const MAX_ACCOUNT_BYTES = 32 * 1024 * 1024;

const textOrNull = (value) => (typeof value === 'string' ? value : null);
const rejection = (record, problem) => ({
  kind: textOrNull(record?.kind),
  id: textOrNull(record?.id),
  ...problem,
});
const versionKey = ({ kind, id, stamp }) => `${kind} ${id} ${stamp}`;

function toRecord({ kind, id, body, stamp }) {
  return { kind, id, body: JSON.parse(body), stamp, baseStamp: null, deleted: body === null };
}

/** Where the device's pull starts, and the epoch that its next cursor belongs to. */
function resume(request, { syncEpoch, lastSequence }) {
  const cursor = request.cursor ?? 0;
  if (request.epoch && request.epoch !== syncEpoch) return { cursor: 0, epoch: syncEpoch };
  if (cursor <= lastSequence) return { cursor, epoch: syncEpoch };
  // The device has seen more than is here, so this is a restored backup. A new epoch asks for everything.
  return { cursor: 0, epoch: request.epoch ? randomUUID() : syncEpoch };
}

/** Keeps the later of each pushed record and the stored one, and names the versions that lost unseen. */
async function push(records, changes, { cursor, epoch, lastSequence, maxBytes }) {
  const overQuota = [];
  const losers = [];
  const erasedIds = [];
  let sequence = lastSequence;
  let freeBytes = changes.length > 0 ? maxBytes - (await records.totalBytes()) : 0;

  function noteConflict(loser, winner) {
    if (freeBytes <= 0 || !isWorthKeeping(loser, winner)) return;
    freeBytes -= toRow(loser).bytes;
    losers.push(loser);
  }

  for (const change of changes) {
    const stored = await records.find(change);
    if (stored?.stamp === change.stamp) continue;
    const lineage = lineageAfter(stored, change, epoch);
    if (stored?.stamp > change.stamp) {
      if (arrivesBeaten(stored, change)) noteConflict(change, toRecord(stored));
      // If the loser's device has pulled past the winner, the winner is queued for it again.
      await records.put({
        ...stored,
        lineage,
        sequence: stored.sequence <= cursor ? ++sequence : stored.sequence,
      });
      continue;
    }
    const row = toRow(change);
    const growth = row.bytes - (stored?.bytes ?? 0);
    if (growth > 0 && growth > freeBytes) {
      overQuota.push(rejection(change, { field: 'body', code: 'accountFull' }));
      continue;
    }
    freeBytes -= growth;
    if (stored && overwritesUnseen(stored, change, epoch)) noteConflict(toRecord(stored), change);
    if (isErasure(change)) erasedIds.push(change.id);
    await records.put({ ...row, lineage, sequence: ++sequence });
  }
  return { sequence, overQuota, losers, erasedIds };
}

/** One page after `cursor`. Versions that the device has just pushed are not sent back to it. */
async function pull(records, cursor, pushed) {
  const known = new Set(pushed.map(versionKey));
  const rows = await records.after(cursor, MAX_SYNC_CHANGES + known.size + 1);
  const page = { cursor, more: false, changes: [] };
  let bytes = 0;

  for (const row of rows) {
    if (!known.has(versionKey(row))) {
      bytes += row.bytes;
      if (page.changes.length === MAX_SYNC_CHANGES || bytes > MAX_SYNC_BYTES) return { ...page, more: true };
      page.changes.push(toRecord(row));
    }
    page.cursor = row.sequence;
  }
  return page;
}

function sortOut(changes) {
  const valid = [];
  const invalid = [];
  for (const change of changes) {
    const problem = recordProblem(change);
    if (problem) invalid.push(rejection(change, problem));
    else valid.push(change);
  }
  return { valid, invalid };
}

export function createSync({ db, key, lostVersions, maxBytes = MAX_ACCOUNT_BYTES }) {
  /** Stores a device's changes and gives it the next page of everyone else's, in one transaction. */
  function exchange(userId, request) {
    const { valid, invalid } = sortOut(request.changes);

    return db.transaction().execute(async (transaction) => {
      const records = ownedRecords(transaction, userId, key);
      // A request that only pulls costs no write to disk.
      const position = await (valid.length > 0 ? records.lockPosition() : records.position());
      const { lastSequence } = position;
      const { cursor, epoch } = resume(request, position);
      const { sequence, overQuota, losers, erasedIds } = await push(records, valid, {
        cursor,
        epoch,
        lastSequence,
        maxBytes,
      });
      if (sequence !== lastSequence) await records.savePosition({ lastSequence: sequence });
      if (epoch !== position.syncEpoch) await records.savePosition({ syncEpoch: epoch });
      if (losers.length > 0) await lostVersions.keep(transaction, userId, losers);
      if (erasedIds.length > 0) await lostVersions.forget(transaction, userId, erasedIds);
      return { ...(await pull(records, cursor, valid)), epoch, rejected: [...invalid, ...overQuota] };
    });
  }

  /** Makes every device pull from the start and push all that it holds. */
  const startNewEpoch = () => db.updateTable('users').set({ syncEpoch: randomUUID() }).execute();

  return { exchange, startNewEpoch };
}
