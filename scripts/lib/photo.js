import sharp from 'sharp';
import { readingSize } from '../../modules/text-reader/image/limits.js';

// One thread and no cache, as on a phone; this also keeps a 48-megapixel photo out of memory.
sharp.concurrency(1);
sharp.cache(false);

/** A file's or a buffer's image as the reader takes it: upright by its EXIF tag, in RGBA, shrunk by `scale`. */
export async function decodePhoto(source) {
  const image = sharp(source, { autoOrient: true, failOn: 'error' });
  const { autoOrient: upright, compression } = await image.metadata();
  if (compression === 'hevc')
    throw new Error('This is a HEIC photo, which cannot be opened here. Save it as a JPEG.');
  const { width, height } = readingSize(upright);
  const data = await image
    .resize(width, height, { fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { width, height, data, scale: width / upright.width };
}
