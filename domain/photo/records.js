import { boolean, object, string } from 'yup';
import { IMAGE_ID } from '../pages/index.js';

export const PHOTO_ID = 'photo';

export const recordSchemas = {
  photo: object({
    imageId: string().required().matches(IMAGE_ID),
    background: string().required().oneOf(['white', 'dark', 'coloured', 'uneven']),
    isTooSmall: boolean(),
  }),
};
