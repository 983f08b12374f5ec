import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, PillButton } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { useHandOver } from '../../hooks/useHandOver';
import { useServerAction } from '../../hooks/useServerAction';
import { Figure } from './Figure';
import { MonthsField } from './MonthsField';
import { reservePage } from './gatewayPage';

export function OfferForm({ offer: { patentNumber, region, rate, choices }, onOutdated }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const handOver = useHandOver();
  const post = useServerAction('patentPayment');
  const [attempt, busy] = useAttempt();
  const [months, setMonths] = useState(1);
  const isStarting = useRef(false);
  const choice = choices[Math.min(months, choices.length) - 1];
  const label = t('payment.pay', { amount: format.money(choice.amountMinor) });

  async function start() {
    const page = handOver(reservePage);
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

  return (
    <>
      {rate.isCurrent ? null : (
        <Notice testID="payment-old-rate" tone="warning" text={t('payment.demoRate', { year: rate.year })} />
      )}
      <MonthsField value={choice.months} max={choices.length} onChange={setMonths} />
      <Figure testID="payment-covers" label={t('payment.willCover')} value={format.day(choice.coversUntil)} />
      <Figure
        testID="payment-amount"
        variant="subheading"
        label={t('payment.amount')}
        value={format.money(choice.amountMinor)}
      />
      <PillButton testID="payment-confirm" icon="wallet" label={label} busy={busy} onPress={pay} />
    </>
  );
}
