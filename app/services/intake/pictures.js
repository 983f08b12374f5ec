import { toByteArray } from 'base64-js';
import { pictureOf, turnedCorners, wholePhotoOf } from '../../../domain/pages/pictures.js';
import { codedError } from '../../utils/codedError';

/** Makes one Picture from another. An image never changes, so each stores a new one. */
export function createPictures({ images, reader }) {
  const addPage = ({ uri, width, height }) =>
    images.addRendered({ bytes: toByteArray(uri.slice(uri.indexOf(',') + 1)), width, height });

  /** The paper cut out of its whole photo, by the given corners or by those that the reader finds. */
  async function flattened(picture, given) {
    const photo = wholePhotoOf(picture);
    const { imageId, width, height } = photo;
    const uri = await images.dataUri(imageId);
    const { page, corners, isBlurred } = await reader.flatten({ uri }, { corners: given });
    const origin = page && corners && { photoImageId: imageId, photoSize: { width, height }, corners };
    return { ...photo, ...(page && (await addPage(page))), ...origin, isBlurred };
  }

  async function cornersIn(picture) {
    const { corners } = await reader.flatten({ uri: await images.dataUri(wholePhotoOf(picture).imageId) });
    if (!corners) throw codedError('noCorners');
    return corners;
  }

  async function turned(picture) {
    const image = await images.add(await images.dataUri(picture.imageId), { rotate: 90 });
    return { ...pictureOf(picture), ...image, corners: picture.corners && turnedCorners(picture.corners) };
  }

  return { addPage, cornersIn, flattened, turned };
}
