import { useTranslation } from 'react-i18next';
import { checklistEdits, stateEdits } from '../../../domain/path/edits.js';
import { stepOf } from '../../../domain/path/index.js';
import { STEP_KINDS } from '../../../domain/path/kinds.js';
import { EmptyState, PillButton, Stack } from '../../components/kit';
import { LegalBasis } from '../../components/situation/LegalBasis';
import { QuestionCard } from '../../components/situation/QuestionCard';
import { StepDates } from '../../components/situation/StepDates';
import { StepName } from '../../components/situation/StepName';
import { useGo } from '../../hooks/useGo';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';
import { useSituation } from '../../hooks/situation/useSituation';
import { Page } from '../../templates/Page';
import { LatePaymentNotice } from '../../components/situation/LatePaymentNotice';
import { AboutStep } from './AboutStep';
import { LapseNotice } from '../../components/situation/LapseNotice';
import { PlaceList } from './PlaceList';
import { actionOf, StepAction } from './StepAction';
import { StepBadges } from './StepBadges';
import { StepChecklist } from './StepChecklist';
import { StepProgress } from './StepProgress';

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

function StartButton({ step: { kind, state, isOpen, mark }, situation }) {
  const { t } = useTranslation();
  const [saveEdits] = useSaveEdits();
  const setState = (next) => () => saveEdits(stateEdits(situation, kind, next));
  if (!isOpen || state === 'overdue') return null;
  if (mark?.state === 'inProgress') {
    return (
      <PillButton
        testID="step-stop"
        variant="ghost"
        icon="undo"
        label={t('path.actions.notStarted')}
        onPress={setState('todo')}
      />
    );
  }
  // A ticked paper keeps a step in progress by itself, and an application is either filed or not.
  if (state !== 'todo' || STEP_KINDS[kind].isApplication) return null;
  return (
    <PillButton
      testID="step-start"
      variant="outline"
      icon="clock"
      label={t('path.actions.start')}
      onPress={setState('inProgress')}
    />
  );
}

export default function StepDetails({ route }) {
  const situation = useSituation();
  const [saveEdits] = useSaveEdits();
  const step = stepOf(situation, route.params?.kind);
  if (!step) return <NotOnPath />;

  const { kind, state, lapsedOn, application } = step;
  const isAbout = (question) => (question.kind === 'examDay' ? 'repeatMedical' : question.subject) === kind;
  const question = situation.questions.find(isAbout);
  const action = state === 'unknown' ? null : actionOf(step, situation);
  const hasLapsed = Boolean(lapsedOn) && state === 'overdue';
  const isPatent = kind === 'patent';
  return (
    <Page
      testID="step-details"
      header={
        <Stack testID="step-summary" gap="$sm">
          <StepName kind={kind} variant="heading" />
          <StepDates step={step} variant="label" />
          <StepBadges step={step} />
        </Stack>
      }
      footer={action && <StepAction name={action} {...{ step, situation }} />}
    >
      {isPatent && hasLapsed ? <LatePaymentNotice situation={situation} /> : null}
      {hasLapsed && !(isPatent && situation.patent.standing === 'paidLate') ? (
        <LapseNotice mayBePaid={isPatent && situation.patent.mayBePaid} />
      ) : null}
      <StepProgress {...{ step, situation }} />
      {question ? <QuestionCard {...{ question, situation }} /> : null}
      <AboutStep {...{ step, situation }} />
      <StartButton {...{ step, situation }} />
      {state === 'done' || application || (isPatent && hasLapsed) ? null : (
        <StepChecklist
          checklist={step.checklist}
          onChange={(ids) => saveEdits(checklistEdits(situation, kind, ids))}
        />
      )}
      <PlaceList {...{ kind, situation }} />
      <LegalBasis {...step} />
    </Page>
  );
}
