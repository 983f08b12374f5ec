import { stampDevice } from '../../../domain/sync/stamps.js';

const MAX_DEVICES = 16;

/**
 * What the server remembers of a record's past. `heard` holds the latest stamp from each device, whether it
 * won or lost. `epoch` is the one in which the stored version arrived, if it arrived as a new edit.
 */
const lineageOf = (row) => (row?.lineage ? JSON.parse(row.lineage) : { heard: row ? [row.stamp] : [] });

const isSameDevice = (a, b) => stampDevice(a) === stampDevice(b);

// After a restore, a device sends what the server had already settled with itself as its base.
const isResent = ({ stamp, baseStamp }) => baseStamp === stamp;

/** Whether this version, or a later one from its device, has been pushed before. */
const wasHeard = (stored, { stamp }) =>
  lineageOf(stored).heard.some((known) => isSameDevice(known, stamp) && known >= stamp);

/** Whether `change`, which is older than the stored version, is an edit that no one has seen. */
export const arrivesBeaten = (stored, change) => !isResent(change) && !wasHeard(stored, change);

/** Whether `change`, which is newer than the stored version, was made without seeing it. */
export function overwritesUnseen(stored, { stamp, baseStamp }, epoch) {
  if (baseStamp === stored.stamp || isSameDevice(stamp, stored.stamp)) return false;
  // A base later than anything here was lost in a restore. It grew from the backup, not from a newer edit.
  return baseStamp > stored.stamp ? lineageOf(stored).epoch === epoch : true;
}

/** The record's lineage, as stored, once `change` has been judged. */
export function lineageAfter(stored, change, epoch) {
  const before = lineageOf(stored);
  const others = before.heard.filter((known) => !isSameDevice(known, change.stamp));
  const heard = wasHeard(stored, change) ? before.heard : [...others, change.stamp].slice(-MAX_DEVICES);
  if (stored?.stamp >= change.stamp) return JSON.stringify({ ...before, heard });
  return JSON.stringify({ heard, epoch: isResent(change) ? undefined : epoch });
}
