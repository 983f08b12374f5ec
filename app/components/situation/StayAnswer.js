import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Stack, Text } from '../kit';

const TONES = { caution: 'warning', over: 'danger' };

function wordsFor({ stay, leftOn, today }, t, { day }) {
  const { standing, lastPermittedDay, dueDate, firstEntryDay, isOpenEnded, isOnPaper, setBy, rule, caution } =
    stay;
  const reason = setBy && t(`stay.because.${setBy}`, { days: rule?.days, window: rule?.window });
  if (leftOn) {
    const lead = t('stay.abroad.title', { day: day(leftOn) });
    if (firstEntryDay) {
      return [lead, t('stay.abroad.cannotEnter'), t('stay.abroad.firstDay', { day: day(firstEntryDay) })];
    }
    if (!(lastPermittedDay >= today)) return [lead];
    return [
      lead,
      t('stay.abroad.mayStay', { day: day(lastPermittedDay) }),
      isOnPaper ? reason : t('stay.ifEnteringToday'),
    ];
  }
  if (!standing) return [t('stay.unknownLead'), t('stay.unknown')];
  if (standing === 'over') return [t('stay.ended'), day(lastPermittedDay), reason];
  if (isOpenEnded) return [t('stay.mayStay'), t('stay.openEnded')];
  if (!caution) return [t('stay.mayStay'), t('stay.until', { day: day(lastPermittedDay) }), reason];
  const doubt = t(`stay.caution.${caution}`, { day: day(lastPermittedDay) });
  return [t('stay.inDoubt'), t('stay.atMost', { day: day(dueDate) }), doubt];
}

/** Until when the worker may stay, and why. */
export function StayAnswer({ situation }) {
  const { t } = useTranslation();
  const [lead, answer, reason] = wordsFor(situation, t, useFormat());
  return (
    <Stack flexShrink={1} flexGrow={1}>
      <Text variant={situation.leftOn ? 'label' : 'body'}>{lead}</Text>
      {answer ? (
        <Text variant={situation.leftOn ? 'subheading' : 'heading'} tone={TONES[situation.stay.standing]}>
          {answer}
        </Text>
      ) : null}
      {reason ? (
        <Text variant="caption" tone="muted">
          {reason}
        </Text>
      ) : null}
    </Stack>
  );
}
