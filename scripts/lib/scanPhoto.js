import moment from 'moment';
import { parseMrz } from '../../domain/passport/index.js';
import { withPrintedZone } from '../../domain/passport/printed/index.js';
import { readZone, straightenPage } from '../../modules/text-reader/index.js';
import { decodePhoto } from './photo.js';

let printReader;

/** The add-on is loaded once, and only if a page's print is read. */
async function loadPrintReader() {
  const { createOcr, readPrinted } = await import('../../modules/text-reader/printed/index.js');
  const { loadOcrAssets } = await import('../../modules/text-reader/printed/assets.js');
  const ocr = await createOcr(loadOcrAssets());
  return (pixels, zone) => readPrinted(straightenPage(pixels, zone).pixels, ocr, zone.lines);
}

/** As in the app, the zone's fields stand if the print cannot be read. */
async function addPrint(parsed, pixels, zone, today) {
  try {
    const readPrint = await (printReader ??= loadPrintReader());
    return withPrintedZone(parsed, await readPrint(pixels, zone), { today });
  } catch (error) {
    console.error(`The printed zone was not read: ${error.message}`);
    return parsed;
  }
}

/** What the app would make of a photo: `{mrz, mrzMs, fields, problem}`. Throws if it is no image. */
export async function scanPhoto(source, { mrzOnly = false, today = moment().format('YYYY-MM-DD') } = {}) {
  const start = performance.now();
  const pixels = await decodePhoto(source);
  const zone = readZone(pixels);
  let parsed = parseMrz(zone.lines, { today, confidences: zone.confidences });
  const mrzMs = Math.round(performance.now() - start);
  if (parsed && !mrzOnly) parsed = await addPrint(parsed, pixels, zone, today);
  return { mrz: zone.lines, mrzMs, fields: parsed?.fields ?? {}, problem: zone.problem };
}
