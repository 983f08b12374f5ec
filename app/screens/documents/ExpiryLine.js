import { useTranslation } from 'react-i18next';
import { daysBetween } from '../../../domain/calendar/index.js';
import { Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';

const SOON_DAYS = 30;

export function ExpiryLine({ type, expiryDate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  if (!expiryDate) return null;

  const day = format.day(expiryDate);
  const daysLeft = daysBetween(today, expiryDate);
  if (daysLeft < 0) {
    return (
      <Text variant="caption" tone="danger">
        {t('documents.expiry.ended', { day })}
      </Text>
    );
  }
  const term = t(`documents.expiry.${type === 'patent' ? 'paidThrough' : 'validUntil'}`, { day });
  const isSoon = daysLeft <= SOON_DAYS;
  return (
    <Text variant="caption" tone={isSoon ? 'warning' : 'muted'}>
      {isSoon ? `${term} (${format.daysLeft(daysLeft)})` : term}
    </Text>
  );
}
