import { useImages } from './useImages';
import { useObserved } from '../useObserved';

export function useImageTransfers() {
  const images = useImages();
  const status = useObserved(images, () => images?.get());
  const states = [...(status?.states ?? [])];
  const count = (wanted) => states.filter(([, state]) => state === wanted).length;
  return {
    total: states.length,
    missing: count('missing'),
    notOnServer: states.filter(([id, state]) => state === 'missing' && status.notOnServer.has(id)).length,
    unsent: count('savedOnPhone'),
    isHere: (id) => Boolean(images?.has(id)),
    isOutOfSpace: Boolean(status?.isOutOfSpace),
    isOverQuota: states.some(([id]) => status.refusals.get(id) === 'quotaExceeded'),
  };
}
