import { number, object, string } from 'yup';
import { IMAGE_ID } from './index.js';

const pixels = number().required().integer().positive();

export const recordSchemas = {
  page: object({
    documentId: string().required().max(160),
    imageId: string().required().matches(IMAGE_ID),
    order: number().required(),
    width: pixels,
    height: pixels,
    trashedAt: string().nullable().max(40),
  }),
};
