import { unzipSync } from 'fflate';
import { readZone, straightenPage } from '../index.js';
import { createOcr, readPrinted } from '../printed/index.js';

/** The steps of a scan, in order. Each keeps what the next needs, so a photo crosses to the engine once. */
export function createEngine() {
  let photo, zone, page, ocr;
  return {
    readZone(pixels) {
      photo = pixels;
      zone = readZone(pixels);
      const { lines, confidences, problem } = zone;
      return { lines, confidences: lines && confidences.map((line) => Array.from(line)), problem };
    },
    straightenPage() {
      const { pixels, toPage } = straightenPage(photo, zone);
      page = pixels;
      return { pixels, cells: zone.cells.map((line) => line.map((cell) => toPage(cell))) };
    },
    async loadAddOn(archive) {
      const { core, ...models } = unzipSync(archive);
      ocr = await createOcr({ core, models });
    },
    readPrinted: () => readPrinted(page, ocr),
  };
}
