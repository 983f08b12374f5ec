import { useTranslation } from 'react-i18next';
import { buildPath, stepRecord } from '../../../domain/path/index.js';
import { EmptyState, PillButton, Stack, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useFacts } from '../../hooks/useFacts';
import { useGo } from '../../hooks/useGo';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { Page } from '../../templates/Page';
import { LatePaymentNotice } from '../payment/LatePaymentNotice';
import { AboutStep } from './AboutStep';
import { ClinicList } from './ClinicList';
import { LapseNotice } from './LapseNotice';
import { LegalBasis } from './LegalBasis';
import { STEP_SIGNS } from './signage';
import { StepAction } from './StepAction';
import { StepBadges } from './StepBadges';
import { StepChecklist } from './StepChecklist';
import { StepDates } from './StepDates';
import { StepName } from './StepName';

/** An old reminder or link can name a step that a change of status took away. */
function NotOnPath() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Page>
      <EmptyState icon="path" text={t('path.notOnPath.text')}>
        <PillButton label={t('path.notOnPath.action')} onPress={() => go('Path')} />
      </EmptyState>
    </Page>
  );
}

export default function StepDetails({ route }) {
  const { t } = useTranslation();
  const facts = useFacts();
  const { save } = useRecordWriter();
  const [attempt] = useAttempt();
  const { steps, duties } = buildPath(facts);
  const step = [...steps, ...duties].find(({ kind }) => kind === route.params?.kind);
  if (!step) return <NotOnPath />;

  const { kind, state, doneBy } = step;
  // A ticked paper keeps a step in progress by itself.
  const hasTicks = step.checklist.some(({ ticked }) => ticked);
  const record = (change) =>
    attempt(() => save('step', kind, stepRecord(facts, kind, change, new Date().toISOString())));
  const mark = (newState) => () => record({ state: newState });
  return (
    <Page
      testID="step-details"
      header={
        <Stack testID="step-summary" gap="$sm">
          <StepName kind={kind} variant="heading" />
          <StepDates step={step} variant="label" />
          <StepBadges step={step} />
          {state === 'done' && doneBy ? <Text tone="muted">{t(`path.doneBy.${doneBy}`)}</Text> : null}
        </Stack>
      }
      footer={doneBy === 'document' ? null : <StepAction step={step} facts={facts} mark={mark} />}
    >
      {step.lapsed ? <LapseNotice step={step} facts={facts} /> : null}
      {kind === 'patent' && !step.lapsed ? <LatePaymentNotice facts={facts} /> : null}
      <AboutStep step={step} />
      {state === 'todo' ? (
        <PillButton
          testID="step-start"
          variant="outline"
          icon="clock"
          label={t('path.actions.start')}
          onPress={mark('inProgress')}
        />
      ) : null}
      {state === 'inProgress' && !hasTicks ? (
        <PillButton
          testID="step-stop"
          variant="ghost"
          icon="undo"
          label={t('path.actions.notStarted')}
          onPress={mark('todo')}
        />
      ) : null}
      {state === 'done' || step.lapsed ? null : (
        <StepChecklist checklist={step.checklist} onChange={(checked) => record({ checked })} />
      )}
      {STEP_SIGNS[kind].office === 'clinic' ? (
        <ClinicList reference={facts.reference} region={facts.profile.region} />
      ) : null}
      <LegalBasis {...step} />
    </Page>
  );
}
