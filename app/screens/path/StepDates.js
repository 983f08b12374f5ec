import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { undatedReason } from './urgency';

/** The day that counts comes first. Where a treaty gives a second day, it stands beside it. */
export function StepDates({ step, variant = 'body' }) {
  const { t } = useTranslation();
  const { day } = useFormat();
  const { state, dueDate, treatyDate, fileBy, isEstimate, estimateReason, lapsed } = step;
  if (state === 'done') return null;
  if (lapsed) return <Text variant={variant}>{t('path.dates.ended', { day: day(fileBy) })}</Text>;
  if (!fileBy) return <Text tone="muted">{t(`path.dates.undated.${undatedReason(step)}`)}</Text>;

  const treatyLeads = fileBy !== dueDate;
  const notes = [
    treatyLeads && t('path.dates.treatyLeads', { day: day(dueDate) }),
    !treatyLeads && treatyDate && t('path.dates.treaty', { day: day(treatyDate) }),
    isEstimate && t(`path.dates.estimate.${estimateReason}`),
  ].filter(Boolean);
  return (
    <Stack gap={2}>
      <Text variant={variant}>
        {t(treatyLeads ? 'path.dates.fileBy' : 'path.dates.due', { day: day(fileBy) })}
      </Text>
      {notes.map((note) => (
        <Text key={note} variant="caption" tone="muted">
          {note}
        </Text>
      ))}
    </Stack>
  );
}
