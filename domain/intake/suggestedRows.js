import { readValues } from '../documents/reading.js';
import { DOCUMENT_SPECS } from '../documents/specs.js';
import { moneyText } from './money.js';
import { reviewFields } from './rows.js';
import { suggestionsOf } from './sheets.js';

/** A receipt that is a plain paper has its day and its sum under other names. */
const asPlainReceipt = ({ paidOn, amountMinor }) => ({
  ...(paidOn && { issueDate: paidOn }),
  ...(amountMinor && { amount: { ...amountMinor, value: moneyText(amountMinor.value) } }),
});

/**
 * The Rows in which a paper's own sheets add to or differ from what stands `inForm`, and those still empty.
 * What a new paper's form only `guessed` from the profile gives way to what was read.
 */
export function suggestedRows(type, sheets, { inForm, guessed = {}, typed, today }) {
  const read = suggestionsOf(sheets, type);
  const suggestions = type === 'receipt' ? asPlainReceipt(read) : read;
  const givesWay = ([name, value]) => suggestions[name] && value === guessed[name];
  const saved = Object.fromEntries(
    Object.entries(readValues(type, inForm)).filter((entry) => !givesWay(entry)),
  );
  const { rows } = reviewFields(DOCUMENT_SPECS[type].fields, { suggestions, typed, saved, today });
  return rows.filter(({ state, offer }) => state !== 'kept' || offer);
}
