import { useTranslation } from 'react-i18next';
import { DOCUMENT_SPECS } from '../../../domain/documents/index.js';
import { buildPath, stepRecord } from '../../../domain/path/index.js';
import { Card, EmptyState, ListRow, Notice, PillButton, Stack, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useFacts } from '../../hooks/useFacts';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { Page } from '../../templates/Page';
import { LatePaymentNotice } from '../payment/LatePaymentNotice';
import { ClinicList } from './ClinicList';
import { LapseNotice, mayBePaidElsewhere } from './LapseNotice';
import { PaperworkLinks } from './PaperworkLinks';
import { Section } from './Section';
import { OFFICE_NAMES_RU, russianBeside, STEP_SIGNS } from './signage';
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

function AboutStep({ step: { kind, documentType, checklist } }) {
  const { t, i18n } = useTranslation();
  const go = useGo();
  const { office } = STEP_SIGNS[kind];
  return (
    <Card>
      <Text>{t(`path.about.${kind}`)}</Text>
      {office ? (
        <ListRow
          icon="mapPin"
          title={t(`path.offices.${office}`)}
          subtitleLang="ru"
          subtitle={russianBeside(i18n, OFFICE_NAMES_RU[office])}
        />
      ) : null}
      {kind === 'exam' || kind === 'examCertificate' ? (
        <ListRow testID="step-prepare" icon="exam" title={t('exam.prepare')} onPress={() => go('Exam')} />
      ) : null}
      <PaperworkLinks {...{ kind, checklist }} />
      {kind === 'patent' ? (
        <ListRow
          testID="step-payment"
          icon="wallet"
          title={t('payment.title')}
          onPress={() => go('Payment')}
        />
      ) : null}
      {documentType ? (
        <ListRow
          testID="step-document"
          icon="documents"
          title={t('path.openDocument', { document: t(`documents.types.${documentType}`) })}
          subtitleLang="ru"
          subtitle={russianBeside(i18n, DOCUMENT_SPECS[documentType].nameRu)}
          onPress={() => go('DocumentEdit', { type: documentType })}
        />
      ) : null}
    </Card>
  );
}

function LegalBasis({ step: { legalBasis, treatyBasis, checkedOn, unconfirmed } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!legalBasis) return null;
  return (
    <Section testID="legal-basis" title={t('path.sections.basis')}>
      <Card>
        <Text lang="ru" userSelect="text">
          {legalBasis}
        </Text>
        {treatyBasis ? (
          <Text lang="ru" userSelect="text">
            {treatyBasis}
          </Text>
        ) : null}
        {unconfirmed ? <Notice tone="warning" text={t('path.basis.unconfirmed')} /> : null}
        <Text variant="caption" tone="muted">
          {t('path.basis.checked', { day: format.day(checkedOn) })}
        </Text>
      </Card>
    </Section>
  );
}

/** No mark revives a lapsed patent: only a payment that is missing here does, or a new patent. */
function MainAction({ step: { kind, state, lapsed }, facts, mark }) {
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
      footer={doneBy === 'document' ? null : <MainAction step={step} facts={facts} mark={mark} />}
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
      <LegalBasis step={step} />
    </Page>
  );
}
