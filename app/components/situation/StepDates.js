import { useTranslation } from 'react-i18next';
import { STEP_KINDS } from '../../../domain/path/kinds.js';
import { useFormat } from '../../hooks/useFormat';
import { Stack, Text } from '../kit';

// Why a step has no date, by the day that its term would run from.
const WAITS_FOR = {
  permitIssue: 'needsPermit',
  permitExpiry: 'needsPermit',
  visaExpiry: 'needsVisa',
  patentIssue: 'needsPatent',
  patentLastDay: 'needsPatent',
  newPassport: 'ifNewPassport',
  contractEnd: 'ifContractEnds',
  medicalAnniversary: 'needsExamDay',
};

/** A duty that waits for a paper or an event is not yet something to do. */
export const isWaiting = ({ state, dueDate, rule }) =>
  state === 'todo' && !dueDate && rule?.term?.from in WAITS_FOR;

function undatedReason({ kind, rule }) {
  if (!rule?.term) return STEP_KINDS[kind].loss ? 'atOnce' : 'noTerm';
  return WAITS_FOR[rule.term.from] ?? 'needsEntry';
}

/** The day that counts comes first. Where a treaty gives a second day, it stands beside it. */
export function StepDates({ step, variant = 'body' }) {
  const { t } = useTranslation();
  const { day } = useFormat();
  const { state, dueDate, generalDate, treatyDate, isEstimate, lapsedOn, application } = step;
  if (state === 'done' || application) return null;
  if (!dueDate) return <Text tone="muted">{t(`path.dates.undated.${undatedReason(step)}`)}</Text>;
  if (lapsedOn === dueDate)
    return <Text variant={variant}>{t('path.dates.ended', { day: day(lapsedOn) })}</Text>;

  const treatyLeads = treatyDate < generalDate;
  const notes = [
    treatyLeads && t('path.dates.treatyLeads', { day: day(generalDate) }),
    !treatyLeads && treatyDate && t('path.dates.treaty', { day: day(treatyDate) }),
    isEstimate && t('path.dates.estimate'),
  ].filter(Boolean);
  return (
    <Stack gap={2}>
      <Text variant={variant}>
        {t(treatyLeads ? 'path.dates.fileBy' : 'path.dates.due', { day: day(dueDate) })}
      </Text>
      {notes.map((note) => (
        <Text key={note} variant="caption" tone="muted">
          {note}
        </Text>
      ))}
    </Stack>
  );
}
