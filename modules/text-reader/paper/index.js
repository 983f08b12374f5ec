import { interpretText, suggestionOf } from '../../../domain/paperText/index.js';
import { parsePaymentCode, valuesOfCode } from '../../../domain/paperText/paymentCode.js';
import { parseMrz } from '../../../domain/passport/index.js';
import { stripOf } from '../../../domain/scan/strips.js';
import { readZone } from '../mrz/index.js';
import { scanPage } from '../page/index.js';
import { readText } from './text.js';

/** @typedef {import('../../../domain/paperText/index.js').Reading} Reading */

// Only a bank adds a time or an operation's number. Without them a receipt may be a slip that nobody has paid.
const mayBeSlip = ({ type, fields }) =>
  [null, 'receipt', 'paymentSlip'].includes(type) && !fields.paidAt && !fields.operationId;

async function readSlip(page, readQrCodes) {
  for (const { bytes, box } of await readQrCodes(page)) {
    const code = parsePaymentCode(bytes);
    if (!code) continue;
    const values = Object.entries(valuesOfCode(code)).filter(([, value]) => value);
    const fields = values.map(([name, value]) => [name, suggestionOf({ value, words: [{ box }] }, page)]);
    return { type: 'paymentSlip', side: null, fields: Object.fromEntries(fields), code };
  }
  return null;
}

/** A passport is only named, for the passport scan to read. A visa's zone leads over its print. */
function readZoned(page, lines, { today }) {
  const zone = readZone(page);
  const parsed = parseMrz(zone.lines, { today, confidences: zone.confidences });
  if (['passport', 'idCard'].includes(parsed?.kind)) return { type: 'passport', side: null, fields: {} };
  if (parsed?.kind !== 'visa') return null;

  const reading = interpretText(lines, page, { today, type: 'visa' });
  function take(name, verdict, pattern) {
    const [value] = pattern.exec(verdict.value ?? '') ?? [];
    if (!value || verdict.state === 'failed') return;
    reading.fields[name] = suggestionOf({ value, words: [stripOf(verdict, zone.cells)] }, page);
  }
  take('series', parsed.fields.documentNumber, /^\d\d(?=\d{7}$)/);
  take('number', parsed.fields.documentNumber, /\d{7}$/);
  take('expiryDate', parsed.fields.expiryDate, /^\d{4}-\d\d-\d\d$/);
  return reading;
}

/**
 * What an upright page is and says. `tools` are `{ocr, readQrCodes}`, and `options` `{today, type}`, where a
 * `type` is the kind that the worker says it is.
 * @returns {Promise<Reading>}
 */
export async function readPaper(page, tools, options, lines = readText(page, tools.ocr)) {
  const reading = interpretText(lines, page, options);
  const slip = !options.type && mayBeSlip(reading) && (await readSlip(page, tools.readQrCodes));
  return slip || ([null, 'visa'].includes(reading.type) && readZoned(page, lines, options)) || reading;
}

/**
 * `{page, reading}` for a PDF's page. Its text layer is used if that tells what it is; a scan is treated as
 * a photo. `reading` is null if it needs `tools` and has none.
 */
export async function readPdfPage({ pixels, lines }, tools, options) {
  const fromText = interpretText(lines, pixels, options);
  const isText = Object.keys(fromText.fields).length > 0;
  if (isText && !mayBeSlip(fromText)) return { page: pixels, reading: fromText };
  const page = (lines.length === 0 && scanPage(pixels).pixels) || pixels;
  return { page, reading: tools ? await readPaper(page, tools, options, isText ? lines : undefined) : null };
}
