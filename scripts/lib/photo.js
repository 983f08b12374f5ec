import sharp from 'sharp';
import { MAX_SIDE } from '../../modules/text-reader/image/limits.js';

// One thread and no cache, as on a phone; this also keeps a 48-megapixel photo out of memory.
sharp.concurrency(1);
sharp.cache(false);

/** A file's or a buffer's image as the reader takes it: upright by its EXIF tag, shrunk, in RGBA. */
export async function decodePhoto(source) {
  const { data, info } = await sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}
