import { limitedSize, pixelsInFrame, WHOLE_PICTURE } from '../../../domain/pages/geometry.js';

/** One canvas pass. The manipulator's web build would encode a full-size PNG and resize in JavaScript. */
export async function renderPicture(source, { maxSide, quality, rotate = 0, frame = WHOLE_PICTURE }) {
  const file = typeof source === 'string' ? await (await fetch(source)).blob() : new Blob([source]);
  // Unlike an <img>, this refuses a photo whose download was cut short.
  const image = await createImageBitmap(file);
  const area = pixelsInFrame(frame, image);
  const { width, height } = limitedSize(area, maxSide);
  const size = rotate % 180 === 0 ? { width, height } : { width: height, height: width };

  const canvas = Object.assign(document.createElement('canvas'), size);
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  // JPEG has no transparency, and black text on a clear PNG would vanish.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, size.width, size.height);
  pen.imageSmoothingQuality = 'high';
  pen.translate(size.width / 2, size.height / 2);
  pen.rotate((rotate * Math.PI) / 180);
  pen.drawImage(
    image,
    area.originX,
    area.originY,
    area.width,
    area.height,
    -width / 2,
    -height / 2,
    width,
    height,
  );
  image.close();

  const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
  // Its pixels would otherwise wait for the garbage collector, photo after photo.
  canvas.width = 0;
  return { bytes: new Uint8Array(await blob.arrayBuffer()), ...size };
}
