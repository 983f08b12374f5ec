import { isDay } from '../calendar/index.js';
import { doubtConflicts, doubtPoorReading } from './crossChecks.js';
import { readCitizenship, readIssuer, readSex } from './fields/codes.js';
import { readBirthDate, readExpiryDate } from './fields/dates.js';
import { readNames } from './fields/names.js';
import { readDocumentNumber, readPersonalNumber } from './fields/numbers.js';
import { toVerdict } from './readings.js';
import { readZone } from './zone.js';

// Calibrated for modules/text-reader on damaged photos: see docs/code/reader.md.
const DEFAULT_MIN_CONFIDENCE = 0.995;

/**
 * Parses a machine-readable zone into `{format, kind, issuer, fields}`, or null if the lines are not one.
 * Each field is `{value, state, reasons, doubtful, repair}`: see docs/code/reader.md.
 *
 * `confidences[line][character]` runs from 0 to 1. `today` (YYYY-MM-DD) settles the centuries.
 * No content of `lines` or `confidences` makes it throw.
 */
export function parseMrz(lines, { today, confidences, minConfidence = DEFAULT_MIN_CONFIDENCE } = {}) {
  if (!isDay(today)) throw new TypeError('parseMrz needs today as YYYY-MM-DD');
  const zone = readZone(lines, confidences);
  if (!zone) return null;

  const issuer = readIssuer(zone);
  const readings = {
    documentNumber: readDocumentNumber(zone, issuer),
    ...readNames(zone),
    citizenship: readCitizenship(zone),
    birthDate: readBirthDate(zone, today),
    sex: readSex(zone),
    expiryDate: readExpiryDate(zone, today),
    personalNumber: readPersonalNumber(zone, issuer),
  };
  doubtConflicts(readings, issuer);
  doubtPoorReading(readings, zone, minConfidence);

  const fields = Object.entries(readings).map(([name, reading]) => [name, toVerdict(reading)]);
  return { format: zone.layout.format, kind: zone.kind, issuer, fields: Object.fromEntries(fields) };
}
