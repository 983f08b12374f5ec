// The Treasury's bank details. They come from the reference table alone, never from a scanned code.
import { appliesOn, compareDays } from '../calendar/index.js';

// The bank is known by its BIC, since its name has many spellings.
const COMPARED_KEYS = ['Name', 'PayeeINN', 'KPP', 'BIC', 'CorrespAcc', 'PersonalAcc'];

/** The row in force today, or null. */
export const treasuryInForce = ({ reference, today }) =>
  reference.treasury.filter((row) => appliesOn(row, today)).sort((a, b) => compareDays(b.from, a.from))[0] ??
  null;

export const isPatentKbk = (kbk, reference) => reference.treasury.some(({ details }) => details.CBC === kbk);

const bare = (text) => text.toLowerCase().replace(/[^a-zа-яё\d]/g, '');

/** Whether the `payee` of a scanned slip differs from the Treasury's in anything that it states. */
export function isOtherPayee(payee, known) {
  const details = treasuryInForce(known)?.details;
  return COMPARED_KEYS.some((key) => details && payee?.[key] && bare(payee[key]) !== bare(details[key]));
}
