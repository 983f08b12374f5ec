import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { boxAround } from '../../../domain/paperText/sheet.js';

const asWord = (corner) => ({ box: { ...corner, width: 0, height: 0 } });

/** Starts ZXing from its WebAssembly bytes. Gives a function from RGBA pixels to each QR code's `{bytes, box}`. */
export async function createQrReader(wasmBinary) {
  await prepareZXingModule({ overrides: { wasmBinary, locateFile: () => '' }, fireImmediately: true });
  return async (pixels) => {
    const codes = await readBarcodes(pixels, {
      formats: ['QRCode'],
      tryRotate: false,
      maxNumberOfSymbols: 3,
    });
    return codes.map(({ bytes, position }) => ({
      bytes,
      box: boxAround(Object.values(position).map(asWord)),
    }));
  };
}
