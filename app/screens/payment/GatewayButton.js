import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { openOtherApp } from '../../utils/systemScreens';
import { useServerAction } from '../../hooks/server/useServerAction';
import { reservePage } from './gatewayPage';

/** Confirms one `choice` of the server's offer, and opens its payment page. */
export function GatewayButton({ offer: { patentNumber, region }, choice, onOutdated }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const post = useServerAction('patentPayment');
  const [attempt, busy] = useAttempt();
  const isStarting = useRef(false);
  const label = t('payment.pay', { amount: format.money(choice.amountMinor) });

  async function start() {
    const page = openOtherApp(reservePage);
    try {
      const { id, paymentUrl } = await post('/payments', { patentNumber, region, ...choice });
      page.show(paymentUrl);
      go('PaymentDetails', { id, ...page.params });
    } catch (error) {
      page.abandon();
      if (error.status === 409) onOutdated();
      throw error;
    }
  }

  async function pay() {
    if (isStarting.current) return;
    isStarting.current = true;
    await attempt(start);
    isStarting.current = false;
  }

  return <PillButton testID="payment-confirm" icon="wallet" label={label} busy={busy} onPress={pay} />;
}
