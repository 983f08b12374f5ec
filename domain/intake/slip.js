import { PAYEE_KEYS } from '../payments/records.js';
import { isOtherPayee } from '../payments/treasury.js';
import { fieldsOf } from './fields.js';
import { warningsOf } from './receipts.js';
import { reviewFields } from './rows.js';
import { suggestionsOf, valuesOf } from './sheets.js';

/** A group of sheets as an unpaid slip: its `rows` and `warnings`, and the `slip` for the payment screen. */
export function reviewSlip(group, known) {
  const { today } = known;
  const { sheets, answers } = group;
  const suggestions = suggestionsOf(sheets, 'paymentSlip');
  const { rows, values } = reviewFields(fieldsOf('paymentSlip'), {
    suggestions,
    typed: answers.typed,
    today,
  });
  const read = { ...valuesOf(suggestions), ...values };
  const code = sheets.find(({ reading }) => reading?.code)?.reading.code ?? {};
  const filled = (entries) => Object.fromEntries(entries.filter(([, value]) => value));
  const slip = {
    ...filled(Object.entries({ ...values, kbk: read.kbk })),
    payee: filled(PAYEE_KEYS.map((key) => [key, code[key.toLowerCase()]])),
    imageId: sheets[0].imageId,
    scannedOn: today,
  };
  const warnings = warningsOf(read, known);
  const isForPatent = answers.isForPatent ?? warnings.length === 0;
  // Its other details are still of use, since no payee is ever taken from a code.
  if (isOtherPayee(slip.payee, known)) warnings.push('otherPayee');
  return { ...group, rows, read, warnings, slip, keptBecause: isForPatent ? null : 'notForPatent' };
}
