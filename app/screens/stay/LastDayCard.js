import { useTranslation } from 'react-i18next';
import { STAY_PAPER_OF_STATUS } from '../../../domain/path/kinds.js';
import { Card, Notice, PillButton, Text } from '../../components/kit';
import { WhomToCall } from '../../components/situation/ContactRow';
import { StayAnswer } from '../../components/situation/StayAnswer';
import { useGo } from '../../hooks/useGo';

const TONES = { caution: 'warning', over: 'danger' };

export function LastDayCard({ situation }) {
  const { t } = useTranslation();
  const go = useGo();
  const { stay, visaFree, profile } = situation;
  const { standing, isOnPaper, firstEntryDay, setBy, rule } = stay;
  const type = STAY_PAPER_OF_STATUS[profile.status];
  const concern = firstEntryDay && visaFree.caution ? 'caution' : standing;
  return (
    <Card testID="stay-last-day">
      <StayAnswer situation={situation} />
      {firstEntryDay ? (
        <Text>{t(`stay.because.${setBy}`, { days: rule.days, window: rule.window })}</Text>
      ) : null}
      {concern in TONES ? <Notice tone={TONES[concern]} text={t(`stay.standing.${concern}`)} /> : null}
      {concern in TONES ? <WhomToCall trouble="stay" /> : null}
      {isOnPaper || standing === 'over' ? (
        <PillButton
          testID="stay-open-paper"
          variant="outline"
          label={t('path.openDocument', { document: t(`documents.types.${type}`) })}
          onPress={() => go('DocumentEdit', { type })}
        />
      ) : null}
    </Card>
  );
}
