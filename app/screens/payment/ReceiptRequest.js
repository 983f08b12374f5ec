import { useTranslation } from 'react-i18next';
import { slipAwaitingReceipt } from '../../../domain/payments/slip.js';
import { slipDetailsEdit } from '../../../domain/payments/slipDetails.js';
import { Notice, PillButton } from '../../components/kit';
import { useSlipDetails } from '../../hooks/payment/useSlipDetails';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';

/** Asks for the receipt of the last slip, until a payment follows or the worker says that there was none. */
export function ReceiptRequest({ situation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const [saveEdits] = useSaveEdits();
  const slip = slipAwaitingReceipt(situation, useSlipDetails());
  if (!slip) return null;
  return (
    <Notice
      testID="receipt-request"
      tone="warning"
      title={t('payment.slip.didYouPay', {
        amount: format.money(slip.amountMinor),
        day: format.day(slip.madeOn),
      })}
      text={t('payment.slip.notAPayment')}
    >
      <PillButton
        testID="receipt-request-add"
        icon="receipt"
        label={t('payment.slip.addReceipt')}
        onPress={() => go('PaidElsewhere', { isForSlip: true })}
      />
      <PillButton
        testID="receipt-request-unpaid"
        variant="ghost"
        label={t('payment.slip.notPaid')}
        onPress={() => saveEdits([slipDetailsEdit(situation, { lastSlip: null })])}
      />
    </Notice>
  );
}
