import { array, boolean, number, object, string } from 'yup';
import { IMAGE_ID } from './index.js';

const pixels = number().required().integer().positive();

export const recordSchemas = {
  page: object({
    documentId: string().required().max(160),
    imageId: string().required().matches(IMAGE_ID),
    // JSON reads 1e999 as infinity, and writes that as null.
    order: number().required().lessThan(Infinity).moreThan(-Infinity),
    width: pixels,
    height: pixels,
    photoImageId: string().matches(IMAGE_ID),
    photoSize: object({ width: pixels, height: pixels }).default(undefined),
    corners: array(array(number().required().min(0).max(1)).required().length(2)).length(4),
    isBlurred: boolean(),
    pdfImageId: string().matches(IMAGE_ID),
    trashedAt: string().nullable().max(40),
  }),
};
