import { MAX_PHOTO_BYTES } from '../../../domain/intake/limits.js';

const FIRST_CHUNK = 12;
const FLAGS = 20;
const HAS_EXIF = 0x08;
const EXIF_MARK = 'Exif\0\0';
const MAX_SEGMENT_BYTES = 65_000;

const textAt = (bytes, start, length) => String.fromCharCode(...bytes.subarray(start, start + length));

function exifOf(bytes) {
  const view = new DataView(bytes.buffer);
  let at = FIRST_CHUNK;
  const length = () => view.getUint32(at + 4, true);
  while (textAt(bytes, at, 4) !== 'EXIF') at += 8 + length() + (length() % 2);
  const exif = bytes.subarray(at + 8, at + 8 + Math.min(length(), MAX_SEGMENT_BYTES));
  return textAt(exif, 0, EXIF_MARK.length) === EXIF_MARK ? exif.subarray(EXIF_MARK.length) : exif;
}

async function asJpegWithExif(bytes) {
  const exif = exifOf(bytes);
  // So that a browser which does obey the tag will not turn the picture twice.
  bytes[FLAGS] &= ~HAS_EXIF;
  const image = await createImageBitmap(new Blob([bytes]));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width,
    height: image.height,
  });
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, image.width, image.height);
  pen.drawImage(image, 0, 0);
  image.close();
  const jpeg = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.95));
  const length = 2 + EXIF_MARK.length + exif.length;
  return new Blob([
    jpeg.slice(0, 2),
    Uint8Array.of(0xff, 0xe1, length >> 8, length),
    EXIF_MARK,
    exif,
    jpeg.slice(2),
  ]);
}

/** Chromium obeys the orientation tag of a JPEG but not of a WebP, so a tagged WebP becomes a tagged JPEG. */
export async function withWebpTurn(file) {
  try {
    const head = new Uint8Array(await file.slice(0, FLAGS + 1).arrayBuffer());
    const isTagged = textAt(head, 8, 8) === 'WEBPVP8X' && head[FLAGS] & HAS_EXIF;
    if (!isTagged || file.size > MAX_PHOTO_BYTES) return file;
    return await asJpegWithExif(new Uint8Array(await file.arrayBuffer()));
  } catch {
    // A damaged file is refused by name where it is stored.
    return file;
  }
}
