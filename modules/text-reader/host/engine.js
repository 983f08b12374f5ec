import { unzipSync } from 'fflate';
import { readZone, straightenPage } from '../index.js';
import { scanPage } from '../page/index.js';
import { readPaper, readPdfPage } from '../paper/index.js';
import { createPdfReader } from '../paper/pdf.js';
import { createQrReader } from '../paper/qr.js';
import { createOcr, readPrinted } from '../printed/index.js';

// A Worker gives a result's pixels away.
const copyOf = (pixels) => ({ ...pixels, data: pixels.data.slice() });

/** Corners cross to the app as `[x, y]` in fractions of the picture, whose size differs on the two sides. */
function flatten({ picture, corners: given }) {
  const { width, height } = picture;
  const { pixels, corners, isBlurred } = scanPage(
    picture,
    given?.map(([x, y]) => ({ x: x * width, y: y * height })),
  );
  const inside = (share) => Math.max(0, Math.min(1, share));
  return {
    page: pixels,
    corners: corners && corners.map(({ x, y }) => [x / width, y / height].map(inside)),
    isBlurred,
  };
}

/**
 * What the app can ask of a host. An argument's `picture` is pixels and its `file` bytes; a result's `page` is
 * pixels. A passport's three steps each keep what the next needs, so its photo crosses to the engine once.
 */
export function createEngine() {
  let photo, zone, passportPage, flatPage, tools, pdf;
  const rehearsals = {
    readZone,
    flatten: scanPage,
    readPrinted: (picture) => readPrinted(picture, tools.ocr),
  };
  return {
    /** Has the code of a step compiled. It keeps nothing, so it may come at any time. */
    rehearse: ({ step, picture }) => void rehearsals[step](picture),
    async loadAddOn({ name, file }) {
      const { core, qr, ...models } = unzipSync(file);
      if (name === 'pdf') pdf = await createPdfReader(core);
      else tools = { ocr: await createOcr({ core, models }), readQrCodes: await createQrReader(qr) };
    },

    readZone({ picture }) {
      photo = picture;
      zone = readZone(picture);
      const { lines, confidences, problem } = zone;
      return { lines, confidences: lines && confidences.map((line) => Array.from(line)), problem };
    },
    straightenPage() {
      const { pixels, toPage } = straightenPage(photo, zone);
      passportPage = copyOf(pixels);
      return { page: pixels, cells: zone.cells.map((line) => line.map((cell) => toPage(cell))) };
    },
    readPrinted: () => readPrinted(passportPage, tools.ocr, zone.lines),

    flatten(argument) {
      const result = flatten(argument);
      flatPage = result.page && copyOf(result.page);
      return result;
    },
    /** With no `picture`, reads the page that was flattened last. */
    readPaper: ({ picture = flatPage, ...options }) => readPaper(picture, tools, options),
    openPdf: ({ file }) => pdf.open(file),
    readPdfPage: ({ index, ...options }) => readPdfPage(pdf.page(index), tools, options),
  };
}
