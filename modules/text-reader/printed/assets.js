import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);
const bytesOf = (file) => readFileSync(resolve(file));

// Node only. Other hosts are handed the same bytes.

export const loadQrCore = () => bytesOf('zxing-wasm/reader/zxing_reader.wasm');
export const loadPdfCore = () => bytesOf('@hyzyla/pdfium/pdfium.wasm');

/** What `createOcr` takes. */
export function loadOcrAssets() {
  return {
    core: bytesOf('tesseract.js-core/tesseract-core-simd-lstm.wasm'),
    models: { eng: bytesOf('./models/eng.traineddata'), rus: bytesOf('./models/rus.traineddata') },
  };
}
