import { isDay, yearOf } from '../calendar/index.js';
import { findCaptions, isLegible } from './captions.js';
import { isRegistrationBack, readMigrationCard, readRegistration } from './fields/arrival.js';
import * as letters from './fields/letters.js';
import { readPatent, readVisa, readWorkPermit } from './fields/permits.js';
import { isPaymentSlip, isUnpaid, readPaymentSlip, readReceipt } from './fields/receipt.js';
import { kindOf } from './kinds.js';
import { boxAround, toSheet } from './sheet.js';

/**
 * @typedef {object} Suggestion
 * @property {string | number} value In the form that the vault stores.
 * @property {'compare'} state These papers have no check digits, so the worker always compares.
 * @property {import('./sheet.js').Box} box The strip that shows it, in fractions of the page.
 *
 * @typedef {object} Reading
 * @property {string | null} type A vault type, or `paymentSlip` for a slip that is still to be paid.
 * @property {'front' | 'back' | null} side
 * @property {Record<string, Suggestion>} fields Only those that were read.
 * @property {boolean} [isUnpaid] The receipt says that the payment was refused or is pending.
 * @property {Record<string, string>} [code] What a slip's QR code holds.
 */

const READERS = {
  patent: readPatent,
  workPermit: readWorkPermit,
  visa: readVisa,
  migrationCard: readMigrationCard,
  registration: readRegistration,
  insurance: letters.readInsurance,
  contract: letters.readContract,
  medicalCertificate: letters.readCertificate,
  examCertificate: letters.readExamCertificate,
  fingerprintCard: letters.readFingerprintCard,
  inn: letters.readInn,
  snils: letters.readSnils,
  translation: letters.readTranslation,
  receipt: readReceipt,
  paymentSlip: readPaymentSlip,
};

// A day further than this from today is a birth date or a misreading.
const MOST_YEARS = 14;
// Round a value, in heights of its capitals.
const MARGIN = 0.45;

function typeOf(sheet) {
  const kind = kindOf(sheet);
  return kind === 'receipt' && isPaymentSlip(sheet) ? 'paymentSlip' : kind;
}

function sideOf(type, sheet, { number }) {
  if (type === 'registration') return isRegistrationBack(sheet) ? 'back' : 'front';
  if (type !== 'patent' && type !== 'workPermit') return null;
  return number || findCaptions(sheet, 'дата рождения|гражданство|отчество').length > 0 ? 'front' : 'back';
}

/** @returns {Suggestion} The `value` that these words (`{box}`) show on a page of this size. */
export function suggestionOf({ value, words }, page) {
  const { x, y, width, height } = boxAround(words);
  const margin = MARGIN * Math.min(words[0].box.height, page.width / 25);
  const [left, top] = [Math.max(0, (x - margin) / page.width), Math.max(0, (y - margin) / page.height)];
  const box = {
    x: left,
    y: top,
    width: Math.min(1, (x + width + margin) / page.width) - left,
    height: Math.min(1, (y + height + margin) / page.height) - top,
  };
  return { value, state: 'compare', box };
}

/**
 * What a page's lines of text say. `page` is its size, and `type` overrules the kind that the text suggests.
 * @returns {Reading}
 */
export function interpretText(lines, page, { today, type: chosenType }) {
  const sheet = toSheet(lines);
  const type = chosenType ?? typeOf(sheet);
  const findings = READERS[type]?.(sheet) ?? {};
  const isLikely = ({ value }) => !isDay(value) || Math.abs(yearOf(value) - yearOf(today)) <= MOST_YEARS;
  const fields = Object.entries(findings)
    .filter(([, found]) => found && (found.isChecked || isLegible(found)) && isLikely(found))
    .map(([name, found]) => [name, suggestionOf(found, page)]);
  return {
    type,
    side: sideOf(type, sheet, findings),
    fields: Object.fromEntries(fields),
    ...(type === 'receipt' && isUnpaid(sheet) && { isUnpaid: true }),
  };
}
