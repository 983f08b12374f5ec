import { clamp } from './geometry.js';
import { PICTURE_KEYS } from './records.js';

/**
 * What a page, or a sheet that will become one, holds of its images.
 *
 * @typedef {object} Picture
 * @property {string} imageId What is shown, shared and printed.
 * @property {number} width
 * @property {number} height
 * @property {string} [photoImageId] The whole photo, if the picture was cut out of one.
 * @property {{width: number, height: number}} [photoSize]
 * @property {number[][]} [corners] Four `[x, y]` in fractions of that photo, clockwise from the paper's top left.
 * @property {boolean} [isBlurred]
 * @property {string} [pdfImageId] The PDF that it is a page of.
 * @property {string} [fileKey] The same whenever the same file is added.
 */

export const WHOLE_PHOTO_CORNERS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

/** Every key is present, so that laying it over an older picture leaves nothing of that one. */
export const pictureOf = (page) => Object.fromEntries(PICTURE_KEYS.map((key) => [key, page[key]]));

/** The picture as it was before the paper was cut out. */
export function wholePhotoOf({ photoImageId, photoSize, corners, ...page }) {
  return pictureOf(photoImageId ? { ...page, ...photoSize, imageId: photoImageId } : page);
}

/** The corners of the same paper after a quarter turn clockwise. */
export const turnedCorners = (corners) => [corners[3], ...corners.slice(0, 3)];

/** The reader may place a corner that is cut off beyond the photo's edge, where no finger could reach it. */
export const cornersToDrag = (corners) =>
  corners?.map((corner) => corner.map((fraction) => clamp(fraction, 0, 1))) ?? WHOLE_PHOTO_CORNERS;
