import 'react-native-get-random-values';
import { v4 as uuid } from 'uuid';
import { editsForFirstPage } from '../../../domain/documents/opening.js';
import { nextOrder, pagesOf } from '../../../domain/pages/index.js';
import { codedError } from '../../utils/codedError';

const MAX_PHOTO_BYTES = 50 * 1024 * 1024;

/** The local value that holds the `{type, id}` of the paper whose camera or gallery is open. */
export const PICKING_FOR = 'pickingPhotosFor';

/** The edit that puts a stored image after a document's other pages. */
export function lastPageEdit(records, documentId, image) {
  const order = nextOrder(pagesOf(records.list('page'), documentId));
  return { kind: 'page', id: uuid(), body: { documentId, order, ...image } };
}

/** Stores a picked photo as a paper's last page, and lets go of the picker's copy. */
export async function addPage({ images, records }, paper, { uri, byteCount, release }) {
  const savePage = (image) =>
    records.saveAll([
      ...editsForFirstPage(records.list('document'), paper, records.now()),
      lastPageEdit(records, paper.id, image),
    ]);

  try {
    if (byteCount > MAX_PHOTO_BYTES) throw codedError('imageTooLarge');
    await images.addNamed(uri, null, savePage);
  } finally {
    release();
  }
}
