import { isPaymentFor } from '../../../domain/patent/index.js';

export const STATE_TONES = {
  paid: 'brand',
  entered: 'muted',
  pending: 'warning',
  unanswered: 'warning',
  failed: 'danger',
  cancelled: 'muted',
};

/** The state as the worker is told it: their own word is not the gateway's, and silence is not a refusal. */
export function stateOf({ state, enteredByWorker, unanswered }) {
  if (enteredByWorker) return 'entered';
  if (unanswered) return 'unanswered';
  return state === 'created' ? 'cancelled' : state;
}

/** Why a paid payment adds no months to the patent in use, or null. */
export function uncountedText(t, payment, patent, cover) {
  if (payment.state !== 'paid') return null;
  if (!patent || !isPaymentFor(patent, payment)) return t('payment.uncounted.otherPatent');
  if (payment.amongTypedMonths) return t('payment.uncounted.amongTyped');
  if (cover?.latePayments.includes(payment)) return t('payment.uncounted.late');
  return payment.isRepeat ? t('payment.uncounted.repeat') : null;
}

export function summaryOf(t, format, { months, amountMinor }) {
  const term = t('payment.monthCount', { count: months });
  return amountMinor ? `${term} · ${format.money(amountMinor)}` : term;
}

export const dateOf = (format, { paidOn, createdAt }) =>
  paidOn ? format.day(paidOn) : format.minute(createdAt);
