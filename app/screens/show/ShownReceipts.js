import { receiptImageIdsOf } from '../../../domain/payments/receipts.js';
import { COPY_WORDS } from '../../../domain/russian/copies.js';
import { Stack, Text } from '../../components/kit';
import { formatMoney } from '../../i18n/formats';
import { ShownDocument } from './ShownDocument';
import { ShownPages } from './ShownPages';

// Older receipts are thumbnails until tapped, so that a year of them fits in a cheap phone's memory.
const SHOWN_LARGE = 2;
// A payment does not record its image's size. The image is fitted inside this shape.
const RECEIPT_SHAPE = { width: 3, height: 4 };

function PaymentReceipt({ payment, isSmall, onOpen }) {
  const pages = receiptImageIdsOf(payment).map((imageId) => ({ imageId, ...RECEIPT_SHAPE }));
  return (
    <Stack testID="shown-payment" gap="$sm">
      <Text variant="heading">{COPY_WORDS.payment(payment)}</Text>
      <Text variant="large">
        {payment.enteredByWorker ? COPY_WORDS.enteredByWorker : formatMoney(payment.amountMinor)}
      </Text>
      <ShownPages {...{ pages, isSmall, onOpen }} />
    </Stack>
  );
}

export function ShownReceipts({ receipts, situation, onOpen }) {
  return (
    <Stack testID="shown-receipts" gap="$lg">
      {receipts.map(({ payment, document }, index) =>
        payment ? (
          <PaymentReceipt key={payment.id} {...{ payment, onOpen }} isSmall={index >= SHOWN_LARGE} />
        ) : (
          <ShownDocument
            key={document.id}
            {...{ document, situation, onOpen }}
            isSmall={index >= SHOWN_LARGE}
          />
        ),
      )}
    </Stack>
  );
}
