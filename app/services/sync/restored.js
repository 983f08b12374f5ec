// After a restore the phone sends its own records again. Those that the server wrote can't be sent, so
// they wait under a stamp that any pulled version replaces. What still has it after the pull was lost.
import { asPaidElsewhere } from '../../../domain/payments/index.js';
import { recordSchemas } from '../../../domain/sync/kinds.js';
import { nextStamp } from '../../../domain/sync/stamps.js';
import { rowKey } from '../records/replica.js';

const UNCONFIRMED = nextStamp({ now: 0, after: null, deviceId: 'restored' });

// Dated check results and lost versions are as true as before, and stay.
const DROPPED_WHEN_LOST = ['share', 'chatMessage'];

/** A row as it must stand once the server turns out to be restored. */
export function afterRestore(row) {
  if (!(row.kind in recordSchemas)) return { ...row, stamp: UNCONFIRMED };
  // A settled version names itself as its base, so that the server sees no conflict in it.
  return { ...row, baseStamp: row.state === 'synced' ? row.stamp : row.baseStamp, state: 'dirty' };
}

function inPlaceOfPayment(row, rows) {
  // The server will never ask the gateway about it, so it would block paying for good.
  if (row.body.state === 'pending') {
    return [{ ...row, body: { ...row.body, state: 'cancelled', unanswered: true, paymentUrl: null } }];
  }
  // Unless the server hears of these months, it offers them for sale again.
  const entered = asPaidElsewhere(row);
  if (!entered) return [];
  const removed = { ...row, body: null };
  return rows.has(rowKey(entered)) ? [removed] : [removed, { ...row, ...entered, state: 'dirty' }];
}

/** The changes that settle what the restore lost, once `rows` hold all that the server has. */
export function settleLost(rows) {
  const lost = [...rows.values()].filter(({ stamp, body }) => stamp === UNCONFIRMED && body);
  return lost.flatMap((row) => {
    if (row.kind === 'patentPayment') return inPlaceOfPayment(row, rows);
    return DROPPED_WHEN_LOST.includes(row.kind) ? [{ ...row, body: null }] : [];
  });
}
