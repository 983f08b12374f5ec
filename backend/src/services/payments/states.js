export const KIND = 'patentPayment';

export const isOpen = ({ state }) => state === 'created' || state === 'pending';
export const isComplete = ({ state, receiptImageId }) => state === 'paid' && Boolean(receiptImageId);

export async function savePayment(records, { id, ...body }) {
  await records.save(KIND, id, body);
  return { id, ...body };
}

/**
 * What changes in a payment after the gateway's `answer`, which is null when there was none. Null when
 * nothing does. "Paid" is final, and overrules any other state however late it comes.
 */
export function changesAfter(payment, answer, time) {
  if (isComplete(payment)) return null;
  if (answer?.state === 'paid') {
    const { paidAt, receiptImageId } = answer;
    if (payment.state === 'paid') return receiptImageId && { receiptImageId };
    return { state: 'paid', paidAt, receiptImageId, paymentUrl: null, unanswered: false };
  }
  if (answer && answer.state !== 'pending' && (isOpen(payment) || payment.unanswered)) {
    return { state: answer.state, paymentUrl: null, unanswered: false };
  }
  if (!isOpen(payment) || time < Date.parse(payment.expiresAt)) return null;
  // Only a payment whose page was handed out can have taken money.
  return { state: 'cancelled', paymentUrl: null, unanswered: payment.state === 'pending' };
}
