import { printableImages } from '../../services/printing/printableImages';
import { useImages } from '../pages/useImages';

export function usePrintableImages() {
  const images = useImages();
  return (ids) => printableImages(images, ids);
}
