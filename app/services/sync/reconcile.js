import { restamped } from '../../../domain/sync/futureStamps.js';
import { rowKey } from '../records/replica.js';
import { afterRestore } from './restored.js';

function afterPush(row, sent, rejection) {
  if (rejection?.code === 'stampAhead') return restamped(row, rejection.stamp);
  if (row.stamp === sent.stamp) {
    // The reason is kept in memory only: a rejected row is offered again at each launch.
    return rejection ? { ...row, state: 'rejected', refusal: rejection.code } : { ...row, state: 'synced' };
  }
  // Edited again while on its way: still dirty, but now built on a version that the server knows.
  return rejection ? row : { ...row, baseStamp: sent.stamp };
}

/** An unsent edit is never dropped for a pulled version: the server merges the two when it is pushed. */
function acceptsPulled(row, pulled) {
  return !row || row.state === 'synced' || row.stamp === pulled.stamp;
}

function rowFromPulled({ kind, id, body, stamp, deleted, lineage: given }) {
  const lineage = { heard: [stamp], fieldStamps: {}, ...given };
  return { kind, id, body: deleted ? null : body, stamp, baseStamp: null, lineage, state: 'synced' };
}

/** The rows that change when `reply` answers a push of `sent`. */
export function reconcileRows({ rows, sent, reply, isServerRestored }) {
  const changed = new Map();
  const current = (record) => changed.get(rowKey(record)) ?? rows.get(rowKey(record));
  const put = (row) => changed.set(rowKey(row), row);

  if (isServerRestored) for (const row of rows.values()) put(afterRestore(row));

  const rejected = new Map(reply.rejected.map((rejection) => [rowKey(rejection), rejection]));
  for (const record of sent) put(afterPush(current(record), record, rejected.get(rowKey(record))));

  for (const pulled of reply.changes) {
    const row = current(pulled);
    const isKnown = row?.state === 'synced' && row.stamp === pulled.stamp;
    if (!isKnown && acceptsPulled(row, pulled)) put(rowFromPulled(pulled));
  }
  return [...changed.values()];
}
