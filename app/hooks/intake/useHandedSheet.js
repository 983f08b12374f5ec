import { useEffect, useRef } from 'react';
import { wholePhotoOf } from '../../../domain/pages/pictures.js';
import { useAttempt } from '../useAttempt';
import { useImages } from '../pages/useImages';
import { useIntake } from './useIntake';

/** Hands `onPhoto` the photo of a sheet from "Add papers", if one is named. Gives the way to drop that sheet. */
export function useHandedSheet(sheetId, onPhoto) {
  const store = useIntake()?.sheets;
  const images = useImages();
  const [attempt] = useAttempt();
  const hand = useRef(onPhoto);
  useEffect(() => {
    const sheet = store?.find(sheetId);
    if (sheet)
      attempt(async () =>
        hand.current({ uri: await images.dataUri(wholePhotoOf(sheet).imageId), release() {} }),
      );
  }, [store, images, sheetId, attempt]);
  return () => sheetId && attempt(() => store.remove([sheetId]));
}
