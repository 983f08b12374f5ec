import { useAccount } from '../useAccount';
import { useRecords } from '../records/useRecords';

/** The pages that were added on this phone. Another phone's unsaved renewal is not this one's to take up or discard. */
export function useOwnPages() {
  const records = useAccount()?.records;
  return useRecords('page').filter(({ id }) => records.wasWrittenHere('page', id, 'documentId'));
}
