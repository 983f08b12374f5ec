import { otherPapers } from '../../../domain/documents/index.js';
import { latestReceipts } from '../../../domain/payments/index.js';
import { COPY_WORDS } from '../../../domain/russian/copies.js';
import { Stack, Text } from '../../components/kit';
import { formatMoney } from '../../i18n/formats';
import { ShownDocument } from './ShownDocument';
import { ShownPages } from './ShownPages';

const LATEST = 3;
// A payment does not record its image's size. The image is fitted inside this shape.
const RECEIPT_SHAPE = { width: 3, height: 4 };

/** The latest payments that have a receipt, and the latest papers marked as patent receipts, newest first. */
export function receiptsToShow(facts) {
  const payments = latestReceipts(facts, LATEST).map((payment) => ({ payment, day: payment.paidOn }));
  const papers = otherPapers(facts, 'receipt')
    .filter(({ fields }) => fields.paidFor === 'patent')
    .slice(0, LATEST)
    .map((document) => ({ document, day: document.issueDate ?? '' }));
  return [...payments, ...papers].sort((a, b) => b.day.localeCompare(a.day));
}

function PaymentReceipt({ payment, onOpen }) {
  return (
    <Stack testID="shown-payment" gap="$sm">
      <Text variant="heading">{COPY_WORDS.payment(payment)}</Text>
      <Text variant="large">
        {payment.enteredByWorker ? COPY_WORDS.enteredByWorker : formatMoney(payment.amountMinor)}
      </Text>
      <ShownPages pages={[{ imageId: payment.receiptImageId, ...RECEIPT_SHAPE }]} onOpen={onOpen} />
    </Stack>
  );
}

export function ShownReceipts({ receipts, facts, onOpen }) {
  return (
    <Stack testID="shown-receipts" gap="$lg">
      {receipts.map(({ payment, document }) =>
        payment ? (
          <PaymentReceipt key={payment.id} {...{ payment, onOpen }} />
        ) : (
          <ShownDocument key={document.id} {...{ document, facts, onOpen }} />
        ),
      )}
    </Stack>
  );
}
