import { array, boolean, number, object, string } from 'yup';
import { IMAGE_ID } from './index.js';

const pixels = number().required().integer().positive();

// See pictures.js.
const picture = {
  imageId: string().required().matches(IMAGE_ID),
  width: pixels,
  height: pixels,
  photoImageId: string().matches(IMAGE_ID),
  photoSize: object({ width: pixels, height: pixels }).default(undefined),
  corners: array(array(number().required().min(-1).max(2)).required().length(2)).length(4),
  isBlurred: boolean(),
  pdfImageId: string().matches(IMAGE_ID),
  fileKey: string().max(40),
};
export const PICTURE_KEYS = Object.keys(picture);

export const recordSchemas = {
  page: object({
    ...picture,
    documentId: string().required().max(160),
    // JSON reads 1e999 as infinity, and writes that as null.
    order: number().required().lessThan(Infinity).moreThan(-Infinity),
    trashedAt: string().nullable().max(40),
  }),
};
