import { useTranslation } from 'react-i18next';
import { Text } from '../kit';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/situation/useToday';

export function PayByLine({ day, variant }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasCome = day <= useToday();
  return (
    <Text variant={variant} tone={hasCome ? 'warning' : 'text'}>
      {hasCome ? t('payment.payNow') : t('payment.payBy', { day: format.day(day) })}
    </Text>
  );
}
