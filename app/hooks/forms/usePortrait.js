import decodeJpeg from 'jpeg-js/lib/decoder';
import { judgeBackground } from '../../../domain/photo/background.js';
import { isTooSmallToPrint } from '../../../domain/photo/crop.js';
import { PHOTO_ID } from '../../../domain/photo/records.js';
import { asDataUri } from '../../services/images/images';
import { renderPicture } from '../../services/images/renderPicture';
import { codedError } from '../../utils/codedError';
import { useAccount } from '../useAccount';
import { useImageState } from '../pages/useImageState';
import { useRecord } from '../records/useRecord';

const FOR_CROPPING = { maxSide: 2400, quality: 0.92 };
// 40 mm at 600 dots an inch.
const FOR_PRINTING = { maxSide: 945, quality: 0.92 };
const FOR_JUDGING = { maxSide: 64, quality: 0.92 };

/** Reads a camera's or the gallery's photo into an upright `{uri, width, height}` that is held in memory. */
async function openPicture(photo) {
  try {
    const { bytes, width, height } = await renderPicture(photo.uri, FOR_CROPPING);
    return { uri: await asDataUri(bytes), width, height };
  } catch (cause) {
    throw codedError('unreadableImage', { cause });
  } finally {
    photo.release();
  }
}

/** The worker's one 3×4 photo. `isHere` is false while it is still on its way from another phone. */
export function usePortrait() {
  const account = useAccount();
  const photo = useRecord('photo', PHOTO_ID);
  const state = useImageState(photo?.imageId);

  async function save(picture, frame) {
    // Phones have no canvas to read pixels from, so a tiny JPEG is decoded here on every platform.
    const { bytes } = await renderPicture(picture.uri, { ...FOR_JUDGING, frame });
    const background = judgeBackground(decodeJpeg(bytes, { useTArray: true }));
    await account.images.addNamed(picture.uri, { ...FOR_PRINTING, frame }, ({ imageId }) =>
      account.records.save('photo', PHOTO_ID, {
        imageId,
        background,
        isTooSmall: isTooSmallToPrint(frame, picture),
      }),
    );
  }

  return {
    photo,
    isHere: Boolean(photo) && state !== 'missing',
    dataUri: () => account.images.dataUri(photo.imageId),
    openPicture,
    save,
    remove: () => account.records.remove('photo', PHOTO_ID),
  };
}
