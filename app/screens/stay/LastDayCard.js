import { useTranslation } from 'react-i18next';
import { Card, Notice, PillButton, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';

const TONES = { caution: 'warning', overstay: 'danger', paperEnded: 'danger' };

export function LastDayCard({ stay, hasEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { lastPermittedDay, setBy, standing, isOnPaper, usage } = stay;
  const { days, window } = usage.find(({ kind }) => kind === setBy) ?? {};
  return (
    <Card testID="stay-last-day">
      <Text tone="muted">{t('path.subjects.stay.lastPermittedDay')}</Text>
      {lastPermittedDay ? (
        <Text variant="heading">{t('stay.until', { day: format.day(lastPermittedDay) })}</Text>
      ) : null}
      {setBy ? <Text>{t(`stay.because.${setBy}`, { days, window })}</Text> : null}
      {hasEntry || isOnPaper ? null : <Text tone="muted">{t('stay.ifEnteringToday')}</Text>}
      {standing === 'within' ? null : <Notice tone={TONES[standing]} text={t(`stay.standing.${standing}`)} />}
      {isOnPaper ? (
        <PillButton
          testID="stay-open-paper"
          variant="outline"
          label={t('path.openDocument', { document: t(`documents.types.${setBy}`) })}
          onPress={() => go('DocumentEdit', { type: setBy })}
        />
      ) : null}
    </Card>
  );
}
