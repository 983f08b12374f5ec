// What a batch of receipts adds to the payments that are listed.
import { compareDays } from '../calendar/index.js';
import { addsMonths, isPaymentFor, MAX_PATENT_MONTHS, typedMonths } from '../patent/index.js';
import { manualPaymentBody, manualPaymentId } from '../payments/elsewhere.js';
import { fromWorker } from '../payments/index.js';
import { receiptOf } from '../payments/receipts.js';
import { listedTwin } from './repeats.js';

const sumOfMonths = (payments) => payments.reduce((sum, { months }) => sum + months, 0);

/** Of two copies of a receipt, the bank's PDF is the one to keep. */
const inOrderOfPayment = ({ payment: a }, { payment: b }) =>
  compareDays(a.paidOn, b.paidOn) || Boolean(b.receiptPdfImageId) - Boolean(a.receiptPdfImageId);

/** Gives each receipt a `fate`: `new`, a `repeat`, or `attached` to its `twin`, which had no receipt. */
function withoutRepeats(receipts, listed) {
  let seen = listed;
  return [...receipts].sort(inOrderOfPayment).map((receipt) => {
    const { payment, answers } = receipt;
    const { payment: twin, isCertain } = listedTwin(payment, seen) ?? {};
    const compared = { ...receipt, twin, question: twin && !isCertain ? 'isRepeat' : null };
    if (!twin || (!isCertain && answers.isRepeat === false)) {
      seen = [...seen, fromWorker(payment)];
      return { ...compared, fate: 'new', needsMonths: !receipt.isDivided };
    }
    // The server's record of a payment takes no picture, and the bank's own receipt is worth keeping.
    if (!twin.enteredByWorker) return { ...compared, keptBecause: 'paidInApp' };
    if (twin.receiptImageId) return { ...compared, fate: 'repeat' };
    seen = seen.map((each) => (each === twin ? { ...twin, ...receiptOf(payment) } : each));
    return { ...compared, fate: 'attached' };
  });
}

/** A patent is handed over once its first month is paid. The last payment up to that day may show more. */
function firstMonths({ issueDate }, payments) {
  const early = payments.filter(({ paidOn }) => paidOn <= issueDate);
  return Math.min(
    sumOfMonths(early.filter(({ paidOn }) => paidOn === early.at(-1).paidOn)) || 1,
    MAX_PATENT_MONTHS,
  );
}

/** The typed months take in the oldest receipts, and no more of them than they have room for. */
function countFor(saved, receipts, listed, areAmongTyped) {
  const typed =
    typedMonths(saved) ||
    firstMonths(
      saved,
      receipts.map(({ payment }) => payment),
    );
  const patent = { ...saved, fields: { ...saved.fields, monthsPaid: typed } };
  const payments = [...listed];
  let isAnswerUsed = false;

  const counted = receipts.map((receipt) => {
    const { paidOn, months } = receipt.payment;
    const own = payments.filter((payment) => isPaymentFor(patent, payment));
    const isFirstAdvance = paidOn <= patent.issueDate;
    const hasRoom = sumOfMonths(own.filter(({ amongTypedMonths }) => amongTypedMonths)) < typed;
    isAnswerUsed ||= hasRoom && !isFirstAdvance;
    const amongTypedMonths = isFirstAdvance || (hasRoom && areAmongTyped);
    if (!amongTypedMonths && typed + sumOfMonths(own.filter(addsMonths)) + months > MAX_PATENT_MONTHS)
      return { ...receipt, fate: undefined, keptBecause: 'overTwelve' };
    const body = manualPaymentBody(patent, { ...receipt.payment, amongTypedMonths }, payments);
    const record = { ...body, id: manualPaymentId(patent, paidOn, payments) };
    payments.push(fromWorker(record));
    return { ...receipt, record };
  });
  return { patent, payments, counted, isAnswerUsed, gainsTypedMonths: typedMonths(saved) === 0 };
}

/**
 * Settles the `receipts`: a new one gets the `record` of its payment. `counts` has, for each patent that they
 * pay for and the latest last, that `patent` and all `payments` as they will be.
 */
export function countReceipts(reviewed, listed, areAmongTyped) {
  const compared = withoutRepeats(
    reviewed.filter(({ keptBecause }) => !keptBecause),
    listed,
  );
  const countable = compared.filter(({ fate, payment }) => fate === 'new' && payment.months);
  const counts = [...new Set(countable.map(({ patent }) => patent))].map((patent) =>
    countFor(
      patent,
      countable.filter((receipt) => receipt.patent === patent),
      listed,
      areAmongTyped,
    ),
  );
  const settled = [...counts.flatMap(({ counted }) => counted), ...compared];
  return {
    counts,
    receipts: reviewed.map((receipt) => settled.find(({ id }) => id === receipt.id) ?? receipt),
  };
}
