import { useAccount } from '../useAccount';
import { useObserved } from '../useObserved';

const NO_RECORDS = [];

export function useRecords(kind) {
  const records = useAccount()?.records;
  return useObserved(records, () => records?.list(kind) ?? NO_RECORDS);
}
