import { useTranslation } from 'react-i18next';
import { daysBetween, isSoon } from '../../../domain/calendar/index.js';
import { Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/situation/useToday';

export const endsSoon = ({ expiryDate }, today) =>
  Boolean(expiryDate) && isSoon(daysBetween(today, expiryDate));

/** When a paper ends. `isQuiet` is for a replaced one, whose end is no cause for alarm. */
export function ExpiryLine({ summary: { type, document, expiryDate, endedBy, phase }, isQuiet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  function describe() {
    if (!expiryDate) return { text: document?.fields.term && t('documents.options.unlimited') };
    const day = format.day(expiryDate);
    const daysLeft = daysBetween(today, expiryDate);
    if (phase === 'ended' || (isQuiet && phase !== 'upcoming')) {
      const key = endedBy ? `endedBy.${endedBy}` : 'ended';
      return { text: t(`documents.expiry.${key}`, { day }), tone: isQuiet ? 'muted' : 'danger' };
    }
    const term = t(`documents.expiry.${type === 'patent' ? 'paidThrough' : 'validUntil'}`, { day });
    return isSoon(daysLeft)
      ? { text: `${term} (${format.daysLeft(daysLeft)})`, tone: 'warning' }
      : { text: term };
  }

  const { text, tone = 'muted' } = describe();
  return text ? (
    <Text variant="caption" tone={tone}>
      {text}
    </Text>
  ) : null;
}
