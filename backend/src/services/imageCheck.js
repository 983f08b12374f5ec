import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../errors.js';

export const MAX_IMAGE_BYTES = 8 * 1024 * 1024;
const MAX_PIXELS = 16_000_000;
// The decoder keeps many rows at once, so a thin strip takes far more memory than its pixels suggest.
const MAX_SIDE = 20_000;

// Strangers' bytes reach these three decoders and no other.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });
sharp.cache(false);

// An interlaced or progressive image is decoded whole, at up to 8 bytes a pixel. The app's own are small.
const MAX_SMALL_PIXELS = 4_000_000;
const [inTurnOfSmall, inTurnOfLarge] = [pLimit(2), pLimit(1)];

const unreadable = () => new ApiError(415, 'unreadableImage');

/** The content type that the bytes prove by decoding to their end. What the client claims is ignored. */
export async function provenContentType(bytes) {
  if (bytes.length === 0) throw unreadable();
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const refuse = () => Promise.reject(unreadable());
  const { format, width, height } = await inTurnOfSmall(() => image.metadata()).catch(refuse);
  if (width * height > MAX_PIXELS || Math.max(width, height) > MAX_SIDE)
    throw new ApiError(413, 'tooManyPixels');
  const inTurn = width * height > MAX_SMALL_PIXELS ? inTurnOfLarge : inTurnOfSmall;
  await inTurn(() => image.resize(32, 32, { fit: 'fill' }).raw().toBuffer()).catch(refuse);
  return `image/${format}`;
}
