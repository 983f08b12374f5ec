import { optional, required } from '../documents/fieldSpecs.js';
import { DOCUMENT_SPECS } from '../documents/specs.js';
import { OKTMO } from '../payments/records.js';

const amount = (field) => field('amountMinor', 'money', 'Сумма', { textKey: 'amount' });

const PAYMENT_FIELDS = {
  receipt: [required('paidOn', 'date', 'Дата платежа', { past: true }), amount(required)],
  paymentSlip: [
    required('oktmo', 'digits', 'ОКТМО', { usual: OKTMO }),
    optional('payerInn', 'digits', 'ИНН плательщика', { check: 'personalInn', textKey: 'inn' }),
    amount(optional),
  ],
};

/** The fields that a review can show for a type of paper. */
export const fieldsOf = (type) => PAYMENT_FIELDS[type] ?? DOCUMENT_SPECS[type].fields;
