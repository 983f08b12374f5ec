import { jsonBytes, MAX_SYNC_BYTES, MAX_SYNC_CHANGES } from '../../../domain/sync/limits.js';
import { reconcileRows } from './reconcile.js';
import { settleLost } from './restored.js';

// Room for the cursor, the epoch and the commas between records.
const ENVELOPE_BYTES = 1024;
const HOUR_MS = 60 * 60 * 1000;

const rowsIn = (state, rows) => [...rows.values()].filter((row) => row.state === state);

/** The change that puts every rejected row back in the queue. */
export const requeueRejected = ({ rows }) => ({
  rows: rowsIn('rejected', rows).map((row) => ({ ...row, state: 'dirty' })),
});

function nextBatch(rows) {
  const batch = [];
  let bytes = ENVELOPE_BYTES;
  // Deletions go first, or another phone would take the pages of an erased paper for new work.
  const dirty = rowsIn('dirty', rows).sort((a, b) => Boolean(a.body) - Boolean(b.body));
  for (const { kind, id, body, stamp, baseStamp, lineage } of dirty.slice(0, MAX_SYNC_CHANGES)) {
    const record = { kind, id, body, stamp, baseStamp, lineage, deleted: body === null };
    bytes += jsonBytes(record);
    if (bytes > MAX_SYNC_BYTES) break;
    batch.push(record);
  }
  return batch;
}

/** The offset stands while it explains the server's time, so a slow reply can't disturb a good one. */
function correctedOffset(offset, { sentAt, receivedAt, serverTime }) {
  const isPlausible = sentAt + offset <= serverTime && serverTime <= receivedAt + offset;
  return isPlausible ? offset : serverTime - Math.round((sentAt + receivedAt) / 2);
}

/** Pushes dirty rows and pulls pages until neither side has more. */
export function createSyncEngine({ replica, client, now, onReferenceVersion, onCaughtUp }) {
  let isStopped = false;
  let hasRetriedRejected = false;

  async function exchange() {
    const { rows, progress } = replica.get();
    const sent = nextBatch(rows);
    const sentAt = now();
    const reply = await client.post('/sync', {
      cursor: progress.cursor,
      epoch: progress.epoch,
      changes: sent,
    });
    const next = {
      cursor: reply.cursor,
      epoch: reply.epoch,
      clockOffset: correctedOffset(progress.clockOffset, {
        sentAt,
        receivedAt: now(),
        serverTime: reply.serverTime,
      }),
      // In whole hours, so that an idle sync rarely has anything to store.
      heardAt: reply.serverTime - (reply.serverTime % HOUR_MS),
      firstSyncDone: progress.firstSyncDone || !reply.more,
    };
    const hasMoved = Object.keys(next).some((key) => next[key] !== progress[key]);
    const isServerRestored = progress.epoch !== null && progress.epoch !== reply.epoch;
    await replica.change((latest) => ({
      rows: reconcileRows({ rows: latest.rows, sent, reply, isServerRestored }),
      progress: hasMoved ? next : null,
    }));
    if (!reply.more) await replica.change((latest) => ({ rows: settleLost(latest.rows) }));
    return reply;
  }

  // Once a launch, since an updated backend may accept what it rejected before.
  async function retryRejected() {
    await replica.change(requeueRejected);
    hasRetriedRejected = true;
  }

  async function run() {
    if (!hasRetriedRejected) await retryRejected();
    while (!isStopped) {
      const reply = await exchange();
      if (reply.more || rowsIn('dirty', replica.get().rows).length > 0) continue;
      await onCaughtUp();
      await onReferenceVersion(reply.referenceVersion);
      return;
    }
  }

  function stop() {
    isStopped = true;
  }

  return { run, stop };
}
