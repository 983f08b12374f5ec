import { useTranslation } from 'react-i18next';
import { currentDocument } from '../../../domain/documents/index.js';
import { latePayment } from '../../../domain/payments/index.js';
import { Notice } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';

/** Money paid after a lapse moves the paid-through day, but may not bring the patent back. */
export function LatePaymentNotice({ facts: { profile, documents, payments } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const patent = currentDocument(documents, 'patent');
  const late = profile.status === 'patent' && patent?.issueDate && latePayment(patent, payments);
  if (!late) return null;
  return (
    <Notice
      testID="payment-late"
      tone="danger"
      title={t('payment.late.title')}
      text={t('payment.late.text', { day: format.day(late.paidOn) })}
    />
  );
}
