import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { mayBePaidElsewhere } from './LapseNotice';

/** No mark revives a lapsed patent: only a payment that is missing here does, or a new patent. */
export function StepAction({ step: { kind, state, lapsed }, facts, mark }) {
  const { t } = useTranslation();
  const go = useGo();
  if (lapsed && kind === 'patent') {
    return mayBePaidElsewhere(facts) ? (
      <PillButton
        testID="step-paid-elsewhere"
        icon="receipt"
        label={t('payment.elsewhere.title')}
        onPress={() => go('PaidElsewhere')}
      />
    ) : (
      <PillButton
        testID="step-edit-document"
        icon="edit"
        label={t('path.actions.updateDocument')}
        onPress={() => go('DocumentEdit', { type: 'patent' })}
      />
    );
  }
  return state === 'done' ? (
    <PillButton
      testID="step-undo"
      variant="outline"
      icon="undo"
      label={t('path.actions.undo')}
      onPress={mark('todo')}
    />
  ) : (
    <PillButton testID="step-done" icon="check" label={t('path.actions.done')} onPress={mark('done')} />
  );
}
