import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { limitedSize, pixelsInFrame, WHOLE_PICTURE } from '../../../domain/pages/geometry.js';
import { discardFile } from './discardFile';
import { asDataUri } from './images';

/**
 * Decodes a picture upright and encodes its pixels alone as a JPEG, which leaves the location behind.
 * @param {string | Uint8Array} source Its URI or its bytes.
 */
export async function renderPicture(source, { maxSide, quality, rotate, frame = WHOLE_PICTURE }) {
  const context = ImageManipulator.manipulate(typeof source === 'string' ? source : await asDataUri(source));
  // A 48-megapixel bitmap is too large to leave to the garbage collector.
  const held = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const area = pixelsInFrame(frame, upright);
    if (frame !== WHOLE_PICTURE) context.crop(area);
    context.resize(limitedSize(area, maxSide));
    if (rotate) context.rotate(rotate);
    const image = await context.renderAsync();
    held.push(image);
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const bytes = await new File(saved.uri).bytes().finally(() => discardFile(saved.uri));
    return { bytes, width: saved.width, height: saved.height };
  } finally {
    held.forEach((shared) => shared.release());
  }
}
