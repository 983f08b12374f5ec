import { useImages } from './useImages';
import { useObserved } from '../useObserved';

/** `synced`, `savedOnPhone`, `refused`, or `missing` until the image has been downloaded. */
export function useImageState(imageId) {
  const images = useImages();
  return useObserved(images, () => images?.get().states.get(imageId));
}
