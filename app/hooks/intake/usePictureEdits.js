import { wholePhotoOf } from '../../../domain/pages/pictures.js';
import { useImages } from '../pages/useImages';
import { useIntake } from './useIntake';

/** What can be done to a page's or a sheet's Picture. `save` gets the one that takes its place. */
export function usePictureEdits(picture, save) {
  const intake = useIntake();
  const images = useImages();
  const keep = (next) => save(next).finally(() => images.release([next.imageId]));
  return {
    turn: async () => keep(await intake.pictures.turned(picture)),
    cutOut: async (corners) => keep(await intake.pictures.cutOut(picture, corners)),
    restorePhoto: () => keep(wholePhotoOf(picture)),
    findCorners: () => intake.pictures.cornersIn(picture),
  };
}
