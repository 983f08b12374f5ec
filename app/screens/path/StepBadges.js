import { useTranslation } from 'react-i18next';
import { STEP_KINDS } from '../../../domain/path/kinds.js';
import { Badge, Row } from '../../components/kit';
import { isWaiting } from '../../components/situation/StepDates';
import { urgencyTone } from '../../components/situation/urgency';
import { useFormat } from '../../hooks/useFormat';

const TONES = { inProgress: 'brand', done: 'brand', waiting: 'brand', overdue: 'danger', refused: 'danger' };

/** A step's state and the days left. A count of overdue days already says the state. */
export function StepBadges({ step }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, state, dueDate, daysLeft, isOpen, application } = step;
  if (isWaiting(step) || (STEP_KINDS[kind].isNotice && state === 'todo')) return null;

  const shown = application?.state ?? state;
  const isCounting = isOpen && dueDate && (daysLeft >= 0 || state === 'overdue');
  return (
    <Row gap="$xs" flexWrap="wrap">
      {state === 'overdue' ? null : <Badge label={t(`path.states.${shown}`)} tone={TONES[shown]} />}
      {isCounting ? <Badge label={format.daysLeft(daysLeft)} tone={urgencyTone(daysLeft)} /> : null}
    </Row>
  );
}
