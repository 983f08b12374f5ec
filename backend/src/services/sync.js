import { randomUUID } from 'node:crypto';
import { believedVersion, correctedStamp, restamped } from '../../../domain/sync/futureStamps.js';
import { MAX_SYNC_BYTES, MAX_SYNC_CHANGES } from '../../../domain/sync/limits.js';
import { hasHeard, heardBy, lineageOf, stampedFields } from '../../../domain/sync/lineage.js';
import { isErasure, mergeVersions } from '../../../domain/sync/merge.js';
import { recordProblem } from '../../../domain/sync/records.js';
import { nextStamp } from '../../../domain/sync/stamps.js';
import { ownedRecords, toRow } from '../db/ownedRecords.js';
import { lostVersionsOf } from './lostVersions.js';
import { isResent, withLineage } from './wholeRecords.js';

/** Sign-up is open, so one account must not be able to fill the disk. */
const MAX_ACCOUNT_BYTES = 32 * 1024 * 1024;

const textOrNull = (value) => (typeof value === 'string' ? value : null);
const rejection = (record, problem) => ({
  kind: textOrNull(record?.kind),
  id: textOrNull(record?.id),
  ...problem,
});
const versionKey = ({ kind, id, stamp }) => `${kind} ${id} ${stamp}`;

function toVersion({ kind, id, body, stamp, lineage: json }, now) {
  const { epoch: editedInEpoch, ...lineage } = JSON.parse(json ?? '{}');
  const version = { kind, id, body: JSON.parse(body), stamp, lineage: json ? lineage : null, editedInEpoch };
  return believedVersion(version, now);
}

function toRecord(row, now) {
  const { kind, id, body, stamp, lineage } = toVersion(row, now);
  // Most records are written once, and their stamp tells their whole past.
  const hasPast = lineage?.heard.length > 1 || Object.keys(lineage?.fieldStamps ?? {}).length > 0;
  return { kind, id, body, stamp, baseStamp: null, deleted: body === null, ...(hasPast && { lineage }) };
}

/** Where the device's pull starts, and the epoch that its next cursor belongs to. */
function resume(request, { syncEpoch, lastSequence }) {
  const cursor = request.cursor ?? 0;
  if (request.epoch && request.epoch !== syncEpoch) return { cursor: 0, epoch: syncEpoch };
  if (cursor <= lastSequence) return { cursor, epoch: syncEpoch };
  // The device has seen more than is here, so this is a restored backup. A new epoch asks for everything.
  return { cursor: 0, epoch: request.epoch ? randomUUID() : syncEpoch };
}

/** The version that stands once `change` has met `stored`, and the values that were beaten unseen. */
function judge(stored, change, { epoch, now }) {
  const version = { ...change, body: change.deleted ? null : change.body };
  const pushed = version.lineage ? version : withLineage(version, stored, epoch);
  if (stored && hasHeard(stored, pushed.stamp)) return { merged: stored, losers: [] };
  if (!stored || hasHeard(pushed, stored.stamp)) {
    const lineage = lineageOf(pushed.stamp, stampedFields(pushed), [stored, pushed].flatMap(heardBy));
    return { merged: { ...pushed, lineage }, losers: [] };
  }
  // A restored server has forgotten its own merges, so in each epoch it is another device.
  const after = stored.stamp > pushed.stamp ? stored.stamp : pushed.stamp;
  const stamp = nextStamp({ now: 0, after, deviceId: `merge-${epoch.slice(0, 8)}` });
  return mergeVersions(stored, pushed, { stamp, now: new Date(now).toISOString() });
}

/** Merges each pushed record with the stored one, and keeps what lost. */
async function push(records, changes, { cursor, epoch, lastSequence, maxBytes, now }) {
  const refused = [];
  const erasedIds = [];
  let sequence = lastSequence;
  let freeBytes = changes.length > 0 ? maxBytes - (await records.totalBytes()) : 0;

  for (const change of changes) {
    const storedRow = await records.find(change);
    const stored = storedRow && toVersion(storedRow, now);
    if (stored?.stamp === change.stamp) continue;
    // A device corrects its own stamps, so that a repeated push is known for one. Apps up to 0.2.0 can't.
    const present = correctedStamp(change, stored, now);
    if (present && change.lineage) {
      refused.push(rejection(change, { field: 'stamp', code: 'stampAhead', stamp: present }));
      continue;
    }
    const { merged, losers } = judge(stored, present ? restamped(change, present) : change, {
      epoch,
      now,
    });
    if (merged === stored) {
      // If the device has pulled past the version that stands, that is queued for it again.
      if (storedRow.sequence <= cursor) await records.put({ ...storedRow, sequence: ++sequence });
      continue;
    }
    // Lost versions come first, so that a phone never drops an image that one of them names.
    const rows = [
      ...lostVersionsOf(merged, losers, now),
      { ...merged, lineage: { ...merged.lineage, epoch: isResent(change) ? undefined : epoch } },
    ].map(toRow);
    const growth = rows.reduce((sum, { bytes }) => sum + bytes, 0) - (storedRow?.bytes ?? 0);
    const makesRoom = change.deleted && stored?.body;
    if (growth > 0 && growth > freeBytes && !makesRoom) {
      refused.push(rejection(change, { field: 'body', code: 'accountFull' }));
      continue;
    }
    freeBytes -= growth;
    // Later apps remove an erased record's lost versions themselves, and only those that they have shown.
    if (!change.lineage && isErasure(merged)) erasedIds.push(change.id);
    for (const row of rows) await records.put({ ...row, sequence: ++sequence });
  }
  return { sequence, refused, erasedIds };
}

/** One page after `cursor`. Versions that the device has just pushed are not sent back to it. */
async function pull(records, cursor, pushed, now) {
  const known = new Set(pushed.map(versionKey));
  const rows = await records.after(cursor, MAX_SYNC_CHANGES + known.size + 1);
  const page = { cursor, more: false, changes: [] };
  let bytes = 0;

  for (const row of rows) {
    if (!known.has(versionKey(row))) {
      bytes += row.bytes;
      if (page.changes.length === MAX_SYNC_CHANGES || bytes > MAX_SYNC_BYTES) return { ...page, more: true };
      page.changes.push(toRecord(row, now));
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

export function createSync({ db, key, lostVersions, now = Date.now, maxBytes = MAX_ACCOUNT_BYTES }) {
  /** Stores a device's changes and gives it the next page of everyone else's, in one transaction. */
  function exchange(userId, request) {
    const { valid, invalid } = sortOut(request.changes);

    return db.transaction().execute(async (transaction) => {
      const records = ownedRecords(transaction, userId, key);
      // A request that only pulls costs no write to disk.
      const position = await (valid.length > 0 ? records.lockPosition() : records.position());
      const { lastSequence } = position;
      const { cursor, epoch } = resume(request, position);
      const { sequence, refused, erasedIds } = await push(records, valid, {
        cursor,
        epoch,
        lastSequence,
        maxBytes,
        now: now(),
      });
      if (sequence !== lastSequence) await records.savePosition({ lastSequence: sequence });
      if (epoch !== position.syncEpoch) await records.savePosition({ syncEpoch: epoch });
      if (erasedIds.length > 0) await lostVersions.forget(transaction, userId, erasedIds);
      return { ...(await pull(records, cursor, valid, now())), epoch, rejected: [...invalid, ...refused] };
    });
  }

  /** Makes every device pull from the start and push all that it holds. */
  const startNewEpoch = () => db.updateTable('users').set({ syncEpoch: randomUUID() }).execute();

  return { exchange, startNewEpoch };
}
