// Between picture files and the engine's pixels. Plain canvases only: old web views lack OffscreenCanvas.
import { readingSize } from '../image/limits.js';

const PAGE_QUALITY = 0.9;
const REHEARSAL_LINES = [
  'P<UTOREHEARSAL<<JACKDAWS<QUIZ<VEX<<<<<<<<<<<',
  'AB12345671UTO8009178F3504262<<<<<<<<<<<<<<04',
];

function newPen({ width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  // Black text on a clear PNG would otherwise be black on black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  return pen;
}

function pixelsOn(canvas) {
  const { width, height, data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return { width, height, data };
}

function pixelsUnder(pen) {
  const pixels = pixelsOn(pen.canvas);
  // Safari counts a canvas against the page's memory until it is emptied.
  pen.canvas.width = 0;
  return pixels;
}

/** A bitmap or a canvas, shrunk to what the engine takes. */
export function pixelsOf(picture) {
  const size = readingSize(picture);
  if (picture.getContext && size.width === picture.width) return pixelsOn(picture);
  const pen = newPen(size);
  pen.imageSmoothingQuality = 'medium';
  pen.drawImage(picture, 0, 0, size.width, size.height);
  return pixelsUnder(pen);
}

/** A picture file, upright by its EXIF tag. Unlike an image element's, a bitmap's memory can be given back at once. */
export async function pixelsOfFile(blob) {
  const bitmap = await createImageBitmap(blob).catch(() => {
    throw new Error('unreadableImage');
  });
  const pixels = pixelsOf(bitmap);
  bitmap.close();
  return pixels;
}

function toJpeg({ width, height, data }) {
  const pen = newPen({ width, height });
  pen.putImageData(new ImageData(new Uint8ClampedArray(data.buffer), width, height), 0, 0);
  const uri = pen.canvas.toDataURL('image/jpeg', PAGE_QUALITY);
  pen.canvas.width = 0;
  return { uri, width, height };
}

/** One of the engine's results, with the pixels of its `page` as a JPEG. */
export const withJpegPage = (result) => (result?.page ? { ...result, page: toJpeg(result.page) } : result);

/** Something like a passport on a table. Reading it while the worker aims has the engine compiled before the shutter. */
export function rehearsalPixels() {
  const pen = newPen({ width: 900, height: 640 });
  pen.setTransform(1, 0.02, -0.02, 1, 0, -20);
  Object.assign(pen, { lineWidth: 60, strokeStyle: 'grey' }).strokeRect(0, 10, 910, 640);
  pen.fillStyle = 'black';
  pen.fillRect(80, 150, 150, 360);
  pen.font = '30px monospace';
  pen.fillText('HOME 17.09.2020', 300, 200);
  REHEARSAL_LINES.forEach((line, index) => pen.fillText(line, 50, 530 + index * 46));
  return pixelsUnder(pen);
}
