import { useTranslation } from 'react-i18next';
import { yearOf } from '../../../domain/calendar/index.js';
import { knownRate } from '../../../domain/payments/offer.js';
import { Card, Notice, PillButton, Spinner, Stack, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useServerAnswer } from '../../hooks/useServerAnswer';
import { errorText } from '../../i18n/errorText';
import { OfferForm } from './OfferForm';

const CANNOT_PAY_HERE = ['notConfigured', 'noRate'];

function RateLine({ rate, today }) {
  const { t } = useTranslation();
  const format = useFormat();
  const known = rate && t('payment.rate', { year: rate.year, amount: format.money(rate.monthlyKopecks) });
  const missing = !rate?.isCurrent && t('payment.rateMissing', { year: yearOf(today) });
  return (
    <Text testID="payment-rate" tone={missing ? 'warning' : 'text'}>
      {[missing, known].filter(Boolean).join(' ')}
    </Text>
  );
}

function Obstacle({ code, onRetry }) {
  const { t } = useTranslation();
  if (CANNOT_PAY_HERE.includes(code))
    return <Notice testID={`payment-${code}`} text={t('payment.notHere')} />;
  const text = code === 'offline' ? t('payment.offline') : errorText(t, code);
  return (
    <Notice testID="payment-unavailable" tone="warning" text={text}>
      <PillButton testID="payment-retry" variant="outline" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}

/** The server's offer, or why there is none. No amount to pay is ever worked out on the phone. */
export function PayHere({ patent, cover, facts: { reference, today } }) {
  const { t } = useTranslation();
  const subject = JSON.stringify([patent, cover.monthsPaid, reference.version, today]);
  const { answer: offer, error, askAgain } = useServerAnswer('/payments/offer', subject);
  return (
    <Card gap={12}>
      <Text variant="subheading">{t('payment.payHere')}</Text>
      <RateLine rate={offer?.rate ?? knownRate(reference, patent.fields.region, today)} today={today} />
      {offer ? <OfferForm offer={offer} onOutdated={askAgain} /> : null}
      {error ? <Obstacle code={error.code} onRetry={askAgain} /> : null}
      {offer || error ? null : (
        <Stack height={48}>
          <Spinner />
        </Stack>
      )}
      <Text variant="caption" tone="muted">
        {t('payment.stateBudget')}
      </Text>
    </Card>
  );
}
