import { addMonths, isDay } from '../../calendar/index.js';
import { doubt, hasDoubt, startReading, withhold } from '../readings.js';
import { verifyCheckDigit } from '../repairs.js';
import { textOf } from '../zone.js';

const UNKNOWN_PART = /^(\d\d|<<|XX)*(<<|XX)(\d\d|<<|XX)*$/;
const FURTHEST_EXPIRY_MONTHS = 50 * 12;
// Passports run for ten years, a few with months carried over from the one before.
const USUAL_VALIDITY_MONTHS = 11 * 12;

/** The zone gives no century: YYMMDD is the last such day that is not after `latest`. */
function toDay(text, latest) {
  const century = Number(latest.slice(0, 2));
  const day = [century, century - 1]
    .map((prefix) => `${prefix}${text.slice(0, 2)}-${text.slice(2, 4)}-${text.slice(4)}`)
    .find((candidate) => candidate <= latest);
  return /^\d{6}$/.test(text) && isDay(day) ? day : null;
}

function readDate(zone, cells, [checkCell], latest) {
  const toValue = (text) => toDay(text, latest);
  const [y1, y2, m1, m2, d1, d2] = cells;
  const valueCells = [null, null, y1, y2, null, m1, m2, null, d1, d2];
  const reading = startReading(toValue(textOf(cells)), [...cells, checkCell], valueCells);
  if (reading.value === null && !hasDoubt(reading, 'unreadable')) {
    if (UNKNOWN_PART.test(textOf(cells))) withhold(reading, 'notStated');
    else withhold(reading, 'impossibleDate', cells);
  }
  return verifyCheckDigit(reading, zone, { cells, checkCell, toValue });
}

export function readBirthDate(zone, today) {
  return readDate(zone, zone.parts.birth, zone.parts.birthCheck, today);
}

export function readExpiryDate(zone, today) {
  const { expiry, expiryCheck } = zone.parts;
  const reading = readDate(zone, expiry, expiryCheck, addMonths(today, FURTHEST_EXPIRY_MONTHS));
  if (reading.value && reading.value > addMonths(today, USUAL_VALIDITY_MONTHS)) {
    doubt(reading, 'unusual', expiry.slice(0, 2));
  }
  return reading;
}
