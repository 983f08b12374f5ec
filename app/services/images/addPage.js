import 'react-native-get-random-values';
import { v4 as uuid } from 'uuid';
import { nextOrder, pagesOf } from '../../../domain/pages/index.js';
import { codedError } from '../../utils/codedError';

const MAX_PHOTO_BYTES = 50 * 1024 * 1024;

/** The local value that names the document whose camera or gallery is open. */
export const PICKING_FOR = 'pickingPhotosFor';

/** Stores a picked photo as a document's last page, and lets go of the picker's copy. */
export async function addPage({ images, records }, documentId, { uri, byteCount, release }) {
  let image;
  try {
    if (byteCount > MAX_PHOTO_BYTES) throw codedError('imageTooLarge');
    image = await images.add(uri);
    const order = nextOrder(pagesOf(records.list('page'), documentId));
    await records.save('page', uuid(), { documentId, order, ...image });
  } finally {
    if (image) images.release([image.imageId]);
    release();
  }
}
