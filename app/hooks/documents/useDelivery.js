import { useAccount } from '../useAccount';
import { useObserved } from '../useObserved';

const WORST_FIRST = ['refused', 'savedOnPhone', 'missing', 'synced'];
const worstOf = (states) => WORST_FIRST.find((state) => states.includes(state));

/** The least safe state among a document's record, its pages and their images; undefined if it has none. */
export function useDelivery(documentId, pages) {
  const { records, images } = useAccount() ?? {};
  const ofRecords = useObserved(records, () =>
    worstOf([
      records?.stateOf('document', documentId),
      ...pages.map(({ id }) => records?.stateOf('page', id)),
    ]),
  );
  const ofImages = useObserved(images, () =>
    worstOf(pages.map(({ imageId }) => images?.get().states.get(imageId))),
  );
  return worstOf([ofRecords, ofImages]);
}
