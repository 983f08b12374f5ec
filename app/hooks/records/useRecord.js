import { useAccount } from '../useAccount';
import { useObserved } from '../useObserved';

/** `{id, ...body}`, or null. */
export function useRecord(kind, id) {
  const records = useAccount()?.records;
  return useObserved(records, () => records?.get(kind, id) ?? null);
}
