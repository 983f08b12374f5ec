// Apps up to 0.2.0 push whole records with a `baseStamp` and no lineage. This works one out for them.
import { editedVersion, hasHeard, lineageOf, stampedFields } from '../../../domain/sync/lineage.js';
import { stampDevice } from '../../../domain/sync/stamps.js';

/** After a restore, such an app sends what the server had already settled with itself as its base. */
export const isResent = ({ stamp, baseStamp }) => baseStamp === stamp;

function buildsOn(stored, { stamp, baseStamp }, epoch) {
  if (baseStamp === stored.stamp || stampDevice(stamp) === stampDevice(stored.stamp)) return true;
  // A base later than anything here was lost in a restore. It grew from the backup, not from a newer edit.
  return baseStamp > stored.stamp && stored.editedInEpoch !== epoch;
}

/** The pushed record as a version with a lineage. One that brings nothing new becomes `stored` itself. */
export function withLineage(change, stored, epoch) {
  if (!stored) return editedVersion(null, change);
  if (hasHeard(stored, change.stamp) || (isResent(change) && change.stamp < stored.stamp)) return stored;
  const version = editedVersion(stored, change);
  if (buildsOn(stored, change, epoch)) return version;
  // Its base is gone, so every field that differs from the stored one has to count as edited.
  const heard = [change.baseStamp].filter(Boolean);
  return { ...version, lineage: lineageOf(version.stamp, stampedFields(version), heard) };
}
