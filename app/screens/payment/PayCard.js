import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { paidThrough } from '../../../domain/patent/index.js';
import { knownRate } from '../../../domain/payments/offer.js';
import { slipRate } from '../../../domain/payments/slip.js';
import { Card, Notice, PillButton, Spinner, Stack, Text } from '../../components/kit';
import { useSlipDetails } from '../../hooks/payment/useSlipDetails';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { useServerAnswer } from '../../hooks/server/useServerAnswer';
import { useServerConfig } from '../../hooks/server/useServerConfig';
import { errorText } from '../../i18n/errorText';
import { Figure } from './Figure';
import { GatewayButton } from './GatewayButton';
import { MonthsField } from './MonthsField';
import { RateLine } from './RateLine';

const ONLY_AT_A_BANK = ['notConfigured', 'noRate'];

/** Stands where the gateway's button will be, while the server has made no offer. */
function NoOffer({ error, onRetry }) {
  const { t } = useTranslation();
  const hasGateway = useServerConfig().providers?.payment !== false;
  if (!hasGateway || ONLY_AT_A_BANK.includes(error?.code)) return null;
  if (!error) {
    return (
      <Stack height={48}>
        <Spinner />
      </Stack>
    );
  }
  const text = error.code === 'offline' ? t('payment.offline') : errorText(t, error.code);
  return (
    <Notice testID="payment-unavailable" tone="warning" text={text}>
      <PillButton testID="payment-retry" variant="outline" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}

/** The months, and the ways to pay for them. What the gateway charges is never worked out on the phone. */
export function PayCard({ situation, firstMonths }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { reference, today, patent: cover } = situation;
  const { document: patent, monthsPaid, monthsLeft } = cover;
  const subject = JSON.stringify([patent, monthsPaid, reference.version, today]);
  const { answer: offer, error, askAgain } = useServerAnswer('/payments/offer', subject);
  const bankRate = slipRate(situation, useSlipDetails());
  const [wantedMonths, setMonths] = useState(firstMonths);

  const months = Math.min(wantedMonths, monthsLeft);
  const choice = offer?.choices[months - 1];
  const { amountMinor, coversUntil } = choice ?? {
    amountMinor: bankRate && bankRate.monthlyKopecks * months,
    coversUntil: paidThrough(patent.issueDate, monthsPaid + months),
  };
  return (
    <Card testID="payment-ways" gap={12}>
      {offer && !offer.rate.isCurrent ? (
        <Notice
          testID="payment-old-rate"
          tone="warning"
          text={t('payment.demoRate', { year: offer.rate.year })}
        />
      ) : null}
      <MonthsField value={months} max={monthsLeft} onChange={setMonths} />
      <Figure testID="payment-covers" label={t('payment.willCover')} value={format.day(coversUntil)} />
      {amountMinor ? (
        <Figure
          testID="payment-amount"
          variant="subheading"
          label={t('payment.amount')}
          value={format.money(amountMinor)}
        />
      ) : null}
      {choice ? <GatewayButton {...{ offer, choice }} onOutdated={askAgain} /> : null}
      {offer ? null : <NoOffer error={error} onRetry={askAgain} />}
      <PillButton
        testID="payment-slip"
        variant={choice ? 'outline' : 'primary'}
        icon="qrCode"
        label={t('payment.slip.title')}
        onPress={() => go('BankSlip', { months })}
      />
      <RateLine
        rate={offer?.rate ?? bankRate ?? knownRate(reference, patent.fields.region, today)}
        today={today}
      />
      <Text variant="caption" tone="muted">
        {t('payment.stateBudget')}
      </Text>
    </Card>
  );
}
