import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { isWaiting, STATE_TONES, urgencyTone } from './urgency';

/** A step's state and the days left. A count of overdue days already says the state. */
export function StepBadges({ step }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (isWaiting(step)) return null;

  const { state, fileBy, daysLeft } = step;
  const isCounting = state !== 'done' && Boolean(fileBy);
  return (
    <Row gap="$xs" flexWrap="wrap">
      {isCounting && daysLeft < 0 ? null : (
        <Badge label={t(`path.states.${state}`)} tone={STATE_TONES[state]} />
      )}
      {isCounting ? <Badge label={format.daysLeft(daysLeft)} tone={urgencyTone(daysLeft)} /> : null}
    </Row>
  );
}
