import { useTranslation } from 'react-i18next';
import { yearOf } from '../../../domain/calendar/index.js';
import { Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';

/** The monthly rate with its year and its author, and whether this year's is missing. */
export function RateLine({ rate, today }) {
  const { t } = useTranslation();
  const format = useFormat();
  const known =
    rate &&
    t(rate.isOwn ? 'payment.ownRate' : 'payment.rate', {
      year: rate.year,
      amount: format.money(rate.monthlyKopecks),
    });
  const missing = rate?.year !== yearOf(today) && t('payment.rateMissing', { year: yearOf(today) });
  return (
    <Text testID="payment-rate" variant="caption" tone={missing ? 'warning' : 'muted'}>
      {[missing, known].filter(Boolean).join(' ')}
    </Text>
  );
}
