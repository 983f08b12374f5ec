import { useAccount } from './useAccount';
import { useObserved } from './useObserved';

const NO_ACCOUNT = { state: 'synced', pendingCount: 0, firstSyncDone: false };
const syncNothing = async () => {};

/** `state` is `refused` when the backend has rejected a record, which stays on this phone. */
export function useSyncStatus() {
  const sync = useAccount()?.sync;
  const status = useObserved(sync, () => sync?.get() ?? NO_ACCOUNT);
  return { ...status, syncNow: sync?.syncNow ?? syncNothing };
}
