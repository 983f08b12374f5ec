import { pictureOf, turnedCorners, wholePhotoOf } from '../../../domain/pages/pictures.js';
import { decodeBase64 } from '../../utils/base64';
import { codedError } from '../../utils/codedError';

/** Makes one Picture from another. An image never changes, so each stores a new one. */
export function createPictures({ images, reader }) {
  const addPage = async ({ uri, width, height }) =>
    images.addRendered({ bytes: await decodeBase64(uri.slice(uri.indexOf(',') + 1)), width, height });

  const photoOf = async (picture) => ({ uri: await images.dataUri(wholePhotoOf(picture).imageId) });

  /** The picture with what the reader's `flatten` made of its whole photo. */
  async function flattened(picture, { page, corners, isBlurred }) {
    const photo = wholePhotoOf(picture);
    const { imageId, width, height } = photo;
    const origin = page && corners && { photoImageId: imageId, photoSize: { width, height }, corners };
    return { ...photo, ...(page && (await addPage(page))), ...origin, isBlurred };
  }

  const cutOut = async (picture, corners) =>
    flattened(picture, await reader.flatten(await photoOf(picture), { corners }));

  async function cornersIn(picture) {
    const { corners } = await reader.flatten(await photoOf(picture));
    if (!corners) throw codedError('noCorners');
    return corners;
  }

  async function turned(picture) {
    const image = await images.add(await images.dataUri(picture.imageId), { rotate: 90 });
    return { ...pictureOf(picture), ...image, corners: picture.corners && turnedCorners(picture.corners) };
  }

  return { addPage, cornersIn, cutOut, flattened, turned };
}
