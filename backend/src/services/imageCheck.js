import sharp from 'sharp';
import { ApiError } from '../errors.js';

export const MAX_IMAGE_BYTES = 8 * 1024 * 1024;
const MAX_PIXELS = 16_000_000;

// Strangers' bytes reach these three decoders and no other.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });
sharp.cache(false);

const unreadable = () => new ApiError(415, 'unreadableImage');

/** The content type that the bytes prove by decoding to their end. What the client claims is ignored. */
export async function provenContentType(bytes) {
  if (bytes.length === 0) throw unreadable();
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const refuse = () => Promise.reject(unreadable());
  const { format, width, height } = await image.metadata().catch(refuse);
  if (width * height > MAX_PIXELS) throw new ApiError(413, 'tooManyPixels');
  await image.resize(32, 32, { fit: 'fill' }).raw().toBuffer().catch(refuse);
  return `image/${format}`;
}
