import { useTranslation } from 'react-i18next';
import { daysBetween } from '../../../domain/calendar/index.js';
import { Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';

const SOON_DAYS = 30;

export const endsSoon = ({ expiryDate }, today) =>
  Boolean(expiryDate) && daysBetween(today, expiryDate) <= SOON_DAYS;

/** When a paper ends. `isQuiet` is for a replaced one, whose end is no cause for alarm. */
export function ExpiryLine({ summary: { type, document, expiryDate }, isQuiet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  function describe() {
    if (!expiryDate) return { text: document?.fields.term && t('documents.options.unlimited') };
    const day = format.day(expiryDate);
    const daysLeft = daysBetween(today, expiryDate);
    if (daysLeft < 0 || isQuiet)
      return { text: t('documents.expiry.ended', { day }), tone: isQuiet ? 'muted' : 'danger' };
    const term = t(`documents.expiry.${type === 'patent' ? 'paidThrough' : 'validUntil'}`, { day });
    return daysLeft > SOON_DAYS
      ? { text: term }
      : { text: `${term} (${format.daysLeft(daysLeft)})`, tone: 'warning' };
  }

  const { text, tone = 'muted' } = describe();
  return text ? (
    <Text variant="caption" tone={tone}>
      {text}
    </Text>
  ) : null;
}
