import { useTranslation } from 'react-i18next';
import { doneEdits, stateEdits } from '../../../domain/path/edits.js';
import { STEP_KINDS } from '../../../domain/path/kinds.js';
import { PillButton } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';

/** The name of a step's main action, or null where its papers settle it. */
export function actionOf({ kind, state, doneBy, lapsedOn, application }, { patent }) {
  // No mark revives a lapsed paper: only a new one does, or a patent payment that is missing here.
  if (lapsedOn) return kind === 'patent' && patent.mayBePaid ? 'paid-elsewhere' : 'add-new';
  if (application?.state === 'waiting') return 'received';
  if (state !== 'done') return STEP_KINDS[kind].isApplication ? 'applied' : 'done';
  if (kind === 'registration' && doneBy === 'document') return 'add-new';
  return doneBy === 'worker' || (doneBy === 'holder' && kind !== 'patent') ? 'undo' : null;
}

export function StepAction({ name, step: { kind }, situation }) {
  const { t } = useTranslation();
  const go = useGo();
  const [saveEdits] = useSaveEdits();
  const addPaper = () => go('DocumentEdit', { type: STEP_KINDS[kind].paper, renew: true });
  const markDone = () => saveEdits(doneEdits(situation, kind, new Date().toISOString()));
  const buttons = {
    'paid-elsewhere': {
      icon: 'receipt',
      label: t('payment.elsewhere.title'),
      onPress: () => go('PaidElsewhere'),
    },
    'add-new': { icon: 'plus', label: t('path.actions.addNew'), onPress: addPaper },
    received: { icon: 'plus', label: t('path.actions.received'), onPress: addPaper },
    applied: { icon: 'check', label: t('path.actions.applied'), onPress: markDone },
    done: { icon: 'check', label: t('path.actions.done'), onPress: markDone },
    undo: {
      variant: 'outline',
      icon: 'undo',
      label: t('path.actions.undo'),
      onPress: () => saveEdits(stateEdits(situation, kind, 'todo')),
    },
  };
  return <PillButton testID={`step-${name}`} {...buttons[name]} />;
}
