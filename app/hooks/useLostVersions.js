import { lostVersionsOf } from '../../domain/documents/lostVersions.js';
import { useAccount } from './useAccount';
import { useLocalValue } from './useLocalValue';
import { useRecords } from './useRecords';

/** A document's versions that lost a sync conflict. `isNew` holds until the worker has dealt with one here. */
export function useLostVersions(document) {
  const now = useAccount()?.records.now();
  const all = useRecords('lostVersion');
  const [seenIds = [], setSeenIds] = useLocalValue('seenLostVersions');
  const stillKept = (id) => all.some((version) => version.id === id);
  return {
    versions: lostVersionsOf(all, document, now).map((version) => ({
      ...version,
      isNew: !seenIds.includes(version.id),
    })),
    // If the disk is full, the worker is merely asked again.
    markSeen: (id) => setSeenIds([...seenIds.filter(stillKept), id]).catch(() => {}),
  };
}
