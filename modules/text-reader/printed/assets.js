import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);
const bytesOf = (file) => readFileSync(resolve(file));

/** Node only: what `createOcr` takes. Other hosts are handed the same bytes. */
export function loadOcrAssets() {
  return {
    core: bytesOf('tesseract.js-core/tesseract-core-simd-lstm.wasm'),
    models: { eng: bytesOf('./models/eng.traineddata'), rus: bytesOf('./models/rus.traineddata') },
  };
}
