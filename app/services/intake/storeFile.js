import 'react-native-get-random-values';
import { v4 as uuid } from 'uuid';
import { MAX_PAGES_IN_FILE, MAX_PDF_BYTES, MAX_PHOTO_BYTES } from '../../../domain/intake/limits.js';
import { isPdf } from '../../../domain/pages/index.js';
import { slicesOf } from '../../../domain/pages/slices.js';
import { checksum } from '../../utils/checksum';
import { codedError } from '../../utils/codedError';

/** SHA-256 would take seconds on a phone, and this only has to tell a worker's own files apart. */
const fileKeyOf = async (bytes) => `${bytes.length}-${await checksum(bytes)}`;

async function storePdf(images, bytes, onSheet) {
  if (bytes.length > MAX_PDF_BYTES) throw codedError('pdfTooLarge');
  const pdfImageId = uuid();
  await images.addAsIs(pdfImageId, bytes);
  await onSheet({ pdfImageId, fileKey: await fileKeyOf(bytes), step: 'open' });
}

async function storePicture(images, uri, onSheet, onPhoto) {
  const store = async (rendered, step) =>
    onSheet({ ...(await images.addRendered(rendered)), fileKey: await fileKeyOf(rendered.bytes), step });
  const whole = await images.render(uri);
  const slices = slicesOf(whole);
  if (!slices) {
    await onPhoto(whole.bytes);
    return store(whole, 'flatten');
  }
  if (slices.length > MAX_PAGES_IN_FILE) throw codedError('tooManyPages');
  for (const frame of slices) await store(await images.render(uri, { frame }), 'read');
}

/**
 * Puts a picked file into the store, and hands `onSheet` each sheet that it makes. Its bytes say what it is.
 * `onPhoto` gets the JPEG of one that will be flattened, before it is stored.
 */
export async function storeFile(images, file, { onSheet, onPhoto }) {
  if (file.byteCount > MAX_PHOTO_BYTES) throw codedError('imageTooLarge');
  const fileId = uuid();
  const withIds = (sheet) => onSheet({ id: uuid(), fileId, name: file.name, ...sheet });
  const bytes = await file.bytes?.();
  return bytes && isPdf(bytes)
    ? storePdf(images, bytes, withIds)
    : storePicture(images, file.uri, withIds, onPhoto);
}
