import { useAccount } from '../useAccount';
import { useObserved } from '../useObserved';

const NO_ACCOUNT = { state: 'synced', firstSyncDone: false };
const syncNothing = async () => {};

const countOf = (images, wanted) =>
  [...(images?.get().states.values() ?? [])].filter((state) => state === wanted).length;

/**
 * How much of the account the backend holds. It is `synced` only once the images are there too, and `refused`
 * when the backend has rejected a record or an image, which stays on this phone.
 */
export function useSyncStatus() {
  const { sync, images } = useAccount() ?? {};
  const ofRecords = useObserved(sync, () => sync?.get() ?? NO_ACCOUNT);
  const unsent = useObserved(images, () => countOf(images, 'savedOnPhone'));
  const refused = useObserved(images, () => countOf(images, 'refused'));
  const ofImages = (refused > 0 && 'refused') || (unsent > 0 && 'savedOnPhone') || 'synced';

  return {
    state: ofRecords.state === 'synced' ? ofImages : ofRecords.state,
    firstSyncDone: ofRecords.firstSyncDone,
    syncNow: sync?.syncNow ?? syncNothing,
  };
}
