import { readFileSync } from 'node:fs';
import moment from 'moment';
import { scanPage } from '../../modules/text-reader/page/index.js';
import { readPaper, readPdfPage } from '../../modules/text-reader/paper/index.js';
import { createPdfReader } from '../../modules/text-reader/paper/pdf.js';
import { createQrReader } from '../../modules/text-reader/paper/qr.js';
import { loadOcrAssets, loadPdfCore, loadQrCore } from '../../modules/text-reader/printed/assets.js';
import { createOcr } from '../../modules/text-reader/printed/index.js';
import { decodePhoto } from './photo.js';

const MOST_PAGES = 10;
const REFUSALS = {
  pdfLocked: 'This PDF is locked with a password.',
  pdfDamaged: 'This PDF is damaged.',
};

const tools = { ocr: await createOcr(loadOcrAssets()), readQrCodes: await createQrReader(loadQrCore()) };
const pdf = await createPdfReader(loadPdfCore());

/** The first paper in a PDF. A later page adds to it if it is the same paper's other side. */
async function scanPdf(bytes, options) {
  const readings = [];
  const pageCount = Math.min(MOST_PAGES, pdf.open(bytes));
  while (readings.length < pageCount)
    readings.push((await readPdfPage(pdf.page(readings.length), tools, options)).reading);
  const { type, side, fields } = readings.find((reading) => reading.type) ?? readings[0];
  const otherSide = readings.find((reading) => reading.type === type && reading.side !== side);
  return { type, corners: null, fields: { ...otherSide?.fields, ...fields } };
}

async function scanPicture(bytes, options) {
  const photo = await decodePhoto(bytes);
  const { pixels, corners } = scanPage(photo);
  const { type, fields } = await readPaper(pixels ?? photo, tools, options);
  return {
    type,
    corners: corners && corners.map(({ x, y }) => [x, y].map((value) => Math.round(value / photo.scale))),
    fields,
  };
}

/** What the app would make of a file or a buffer: `{type, corners, fields, ms}`. Throws if it is no image or PDF. */
export async function scanPaper(source, { today = moment().format('YYYY-MM-DD') } = {}) {
  const start = performance.now();
  const bytes = Buffer.isBuffer(source) ? source : readFileSync(source);
  const scan = bytes.subarray(0, 1024).includes('%PDF-') ? scanPdf : scanPicture;
  const { type, ...rest } = await scan(bytes, { today }).catch((error) => {
    throw new Error(REFUSALS[error.message] ?? error.message, { cause: error });
  });
  // The vault keeps no slips: their fields go to the payment screen.
  return { type: type === 'paymentSlip' ? null : type, ...rest, ms: Math.round(performance.now() - start) };
}
