// The slip by which the advance is paid at any bank. It is no payment, and extends nothing.
import { earliestDay, yearOf } from '../calendar/index.js';
import { currentDocument, documentValues } from '../documents/index.js';
import { paidThrough, patentNumberOf } from '../patent/index.js';
import { knownRate } from './offer.js';
import { treasuryInForce } from './treasury.js';

/**
 * @typedef {object} Slip
 * @property {Object<string, string>} details What the bank needs, by the keys and in the order of its QR code.
 * @property {number} months
 * @property {number} amountMinor
 * @property {{year: number, monthlyKopecks: number, isOwn: ?boolean}} rate
 * @property {string} patentNumber
 * @property {string} coversUntil The paid-through day that its receipt will give.
 * @property {string} lastDay After it the patent has ended, or another year's rate applies.
 * @property {string} checkedOn When the Treasury's details were last checked.
 */

// GOST R 56042-2014, with UTF-8 as the character set.
const HEADER = 'ST00012';
const MAX_BANK_NAME = 45;
const NAME_PARTS = ['surname', 'givenNames', 'patronymic'];

const valuesOf = (type, situation) => documentValues(currentDocument(situation, type));

/** This year's rate from the table, or else the one that the worker gave for this year, or null. */
export function slipRate({ reference, patent, today }, slipDetails) {
  const published = knownRate(reference, patent.document.fields.region, today);
  if (published?.isCurrent) return published;
  return slipDetails?.ownRate?.year === yearOf(today) ? { ...slipDetails.ownRate, isOwn: true } : null;
}

/** The Gaps (documents/gaps.js) in what the vault knows of the payer. Some people have one name. */
export function payerGaps(situation) {
  const passport = valuesOf('passport', situation);
  const lacking = NAME_PARTS.filter((part) => !passport[`${part}Cyrillic`]);
  const hasNoName = !passport.givenNames && !passport.givenNamesCyrillic;
  const names = lacking.map((part) => ({
    type: 'passport',
    field: `${part}Cyrillic`,
    isRequired: part !== 'patronymic' && Boolean(passport[part] || (part === 'surname' && hasNoName)),
  }));
  return [
    ...(names.some(({ isRequired }) => isRequired) ? names : []),
    ...(valuesOf('inn', situation).number ? [] : [{ type: 'inn', field: 'number', isRequired: true }]),
  ];
}

/**
 * The Slip for a patent that can be paid for (see `payablePatent`), or null while something is unknown.
 * `slipDetails` is the record for the patent's region.
 */
export function slipFor(wantedMonths, situation, slipDetails) {
  const [treasury, rate] = [treasuryInForce(situation), slipRate(situation, slipDetails)];
  if (!treasury || !rate || !slipDetails?.oktmo || payerGaps(situation).length > 0) return null;
  const { document: patent, ...cover } = situation.patent;
  const months = Math.min(Math.max(Math.trunc(wantedMonths) || 1, 1), cover.monthsLeft);
  const amountMinor = rate.monthlyKopecks * months;
  const { details: payee, checkedOn } = treasury;
  const passport = valuesOf('passport', situation);
  const details = {
    Name: payee.Name,
    PersonalAcc: payee.PersonalAcc,
    BankName: payee.BankName,
    BIC: payee.BIC,
    CorrespAcc: payee.CorrespAcc,
    Sum: String(amountMinor),
    Purpose: payee.Purpose,
    PayeeINN: payee.PayeeINN,
    KPP: payee.KPP,
    PayerINN: valuesOf('inn', situation).number,
    DrawerStatus: payee.DrawerStatus,
    CBC: payee.CBC,
    OKTMO: slipDetails.oktmo,
    PaytReason: '0',
    TaxPeriod: '0',
    DocNo: '0',
    DocDate: '0',
    UIN: '0',
    LastName: passport.surnameCyrillic,
    FirstName: passport.givenNamesCyrillic,
    MiddleName: passport.patronymicCyrillic,
  };
  return {
    ...{ details, months, amountMinor, rate, checkedOn },
    patentNumber: patentNumberOf(patent),
    coversUntil: paidThrough(patent.issueDate, cover.monthsPaid + months),
    lastDay: earliestDay(cover.paidThrough, `${rate.year}-12-31`),
  };
}

/** The text of a Slip's QR code. A bar in a value would start another pair, and the last pair of a key wins. */
export function slipCode({ details }) {
  const BankName = details.BankName.split('//')[0].slice(0, MAX_BANK_NAME);
  const pairs = Object.entries({ ...details, BankName })
    .filter(([, value]) => value)
    .map(
      ([key, value]) =>
        `${key}=${String(value)
          .replace(/[|\s]+/g, ' ')
          .trim()}`,
    );
  return [HEADER, ...pairs].join('|');
}

/** The note of the last slip, for as long as no payment has followed it. */
export function slipAwaitingReceipt({ patent }, slipDetails) {
  const note = slipDetails?.lastSlip;
  const isSameCover =
    note?.patentDocumentId === patent?.document.id && note?.monthsPaid === patent?.monthsPaid;
  return note && isSameCover && patent.standing !== 'paidLate' ? note : null;
}

/** What is remembered of a Slip that was shown. The same slip shown again keeps its first day. */
export function noteOfSlip({ months, amountMinor }, situation, slipDetails) {
  const { patent, today } = situation;
  const awaited = slipAwaitingReceipt(situation, slipDetails);
  const madeOn = awaited?.amountMinor === amountMinor ? awaited.madeOn : today;
  return { patentDocumentId: patent.document.id, monthsPaid: patent.monthsPaid, months, amountMinor, madeOn };
}

/**
 * Holds the review of a receipt (intake/receipts.js), or null, against the `entered` payment for a slip's `note`.
 * Gives the `amountMinor` that its months cost, what the receipt is `shortBy`, and whether it `isBorneOut`.
 */
export function compareWithSlip(receipt, entered, note) {
  const amountMinor = (note.amountMinor / note.months) * entered.months;
  const { paidOn, amountMinor: paid } = receipt?.payment ?? {};
  const isOfThatDay = paidOn === entered.paidOn && paidOn >= note.madeOn;
  return {
    amountMinor,
    shortBy: paid < amountMinor ? amountMinor - paid : 0,
    isBorneOut: isOfThatDay && paid >= amountMinor && receipt.warnings.length === 0,
  };
}
