import jsQR from 'jsqr';
import sharp from 'sharp';

/** The QR code in what `sharp(...image)` opens: its text as `data`, and its bytes as `binaryData`. */
export async function decodeQr(...image) {
  const png = await sharp(...image)
    .png()
    .toBuffer();
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height);
}
