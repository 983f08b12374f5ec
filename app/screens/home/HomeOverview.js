import { useTranslation } from 'react-i18next';
import { listDeadlines } from '../../../domain/deadlines/index.js';
import { readiness } from '../../../domain/documents/index.js';
import { nextStep, urgencyOf } from '../../../domain/path/index.js';
import { Card, EmptyState, Stack } from '../../components/kit';
import { SyncBadge } from '../../components/SyncBadge';
import { useFacts } from '../../hooks/useFacts';
import { useFormat } from '../../hooks/useFormat';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { EntryDatePrompt } from '../path/EntryDatePrompt';
import { Section } from '../path/Section';
import { LatePaymentNotice } from '../payment/LatePaymentNotice';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { ShowDocumentsButton } from '../show/ShowDocumentsButton';
import { DeadlineList } from './DeadlineList';
import { MissingFacts } from './MissingFacts';
import { NextStepPanel } from './NextStepPanel';
import { ReadinessPanel } from './ReadinessPanel';
import { Shortcuts } from './Shortcuts';

const NEAREST_COUNT = 3;
const DISTANT_STEP_DAYS = 30;

function isAbout(step, { source, subject, documentType }) {
  if (!step) return false;
  return step.lapsed ? documentType === step.documentType : source === 'step' && subject === step.kind;
}

// Its own component, so that a change of sync state does not redraw the whole screen.
function LiveSyncBadge() {
  return <SyncBadge state={useSyncStatus().state} />;
}

function Overdue({ deadlines }) {
  const { t } = useTranslation();
  if (deadlines.length === 0) return null;
  return (
    <Section testID="home-overdue" title={t('home.overdue')} tone="danger">
      <DeadlineList deadlines={deadlines} />
    </Section>
  );
}

function Nearest({ deadlines }) {
  const { t } = useTranslation();
  return (
    <Section testID="home-deadlines" title={t('home.deadlines.title')}>
      {deadlines.length > 0 ? (
        <DeadlineList deadlines={deadlines} />
      ) : (
        <Card>
          <EmptyState icon="calendar" text={t('home.deadlines.empty')} />
        </Card>
      )}
    </Section>
  );
}

export default function HomeOverview() {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = useFacts();
  const { status, entryDate } = facts.profile;
  const step = nextStep(facts);
  const deadlines = listDeadlines(facts);
  const overdue = deadlines.filter(({ daysLeft }) => daysLeft < 0);
  const nearest = deadlines.filter(({ daysLeft }) => daysLeft >= 0).slice(0, NEAREST_COUNT);

  // Whatever is overdue comes first, and an overdue next step is not listed a second time.
  const stepIsOverdue = step?.state === 'overdue';
  const otherOverdue = <Overdue deadlines={overdue.filter((deadline) => !isAbout(step, deadline))} />;

  // A small phone shows one card at a time, and a calm step months away must not hide today's payment.
  const daysToStep = step ? urgencyOf(step) : Infinity;
  const isDeadlineSooner = deadlines.some(
    ({ source, daysLeft }) => source !== 'step' && daysLeft >= 0 && daysLeft <= daysToStep,
  );
  const isStepDistant = daysToStep > DISTANT_STEP_DAYS;
  const nearestList = entryDate || nearest.length > 0 ? <Nearest deadlines={nearest} /> : null;
  const missingFacts = entryDate ? <MissingFacts facts={facts} /> : <EntryDatePrompt />;
  return (
    <Page
      testID="home"
      title={t('home.greeting')}
      subtitle={`${format.day(facts.today)} · ${t(`common.statuses.${status}`)}`}
      header={
        <Stack gap={12}>
          <LiveSyncBadge />
          <ShowDocumentsButton testID="home-show" />
        </Stack>
      }
    >
      <LatePaymentNotice facts={facts} />
      {stepIsOverdue ? null : otherOverdue}
      {isStepDistant ? missingFacts : null}
      {isDeadlineSooner ? nearestList : null}
      {entryDate || stepIsOverdue ? <NextStepPanel step={step} /> : null}
      {stepIsOverdue ? otherOverdue : null}
      {isStepDistant ? null : missingFacts}
      <ReadinessPanel readiness={readiness(facts)} hasOverdue={overdue.length > 0} />
      <Deferred>
        <ReminderBanner />
        {isDeadlineSooner ? null : nearestList}
        <Section title={t('home.actions.title')}>
          <Shortcuts status={status} />
        </Section>
      </Deferred>
    </Page>
  );
}
