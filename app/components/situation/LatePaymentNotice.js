import { useTranslation } from 'react-i18next';
import { Notice } from '../kit';
import { WhomToCall } from './ContactRow';
import { useFormat } from '../../hooks/useFormat';

/** Money paid after a lapse does not bring the patent back. */
export function LatePaymentNotice({ situation: { profile, patent } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (profile.status !== 'patent' || patent?.standing !== 'paidLate') return null;
  const [late] = patent.latePayments;
  return (
    <Notice
      testID="payment-late"
      tone="danger"
      title={t('payment.late.title')}
      text={t('payment.late.text', { day: format.day(late.paidOn) })}
    >
      <WhomToCall trouble="stay" />
    </Notice>
  );
}
