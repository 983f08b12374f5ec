import { useTranslation } from 'react-i18next';
import { isSoon } from '../../../domain/calendar/index.js';
import { stepOf } from '../../../domain/path/index.js';
import { ConflictNotices } from '../../components/ConflictNotices';
import {
  Card,
  EmptyState,
  Icon,
  ListRow,
  Notice,
  PillButton,
  Row,
  Stack,
  Touchable,
} from '../../components/kit';
import { DeadlineList } from '../../components/situation/DeadlineList';
import { QuestionCard } from '../../components/situation/QuestionCard';
import { StayAnswer } from '../../components/situation/StayAnswer';
import { SyncBadge } from '../../components/SyncBadge';
import { useGo } from '../../hooks/useGo';
import { useSituation } from '../../hooks/situation/useSituation';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { Section } from '../../components/Section';
import { ReminderBanner } from '../../components/ReminderBanner';
import { ShowDocumentsButton } from '../../components/papers/ShowDocumentsButton';
import { NextCard } from './NextCard';
import { ReadinessPanel } from './ReadinessPanel';
import { Shortcuts } from './Shortcuts';

const NEAREST_COUNT = 3;

// Its own component, so that a change of sync state does not redraw the whole screen.
function LiveSyncBadge() {
  return <SyncBadge state={useSyncStatus().state} />;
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

function Abroad({ situation }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Card testID="home-abroad">
      <PillButton
        testID="home-back"
        variant={situation.next ? 'outline' : 'primary'}
        label={t('changes.names.back')}
        onPress={() => go('Change', { name: 'back' })}
      />
      {stepOf(situation, 'returnNotice') ? (
        <ListRow
          title={t('path.subjects.step.returnNotice')}
          onPress={() => go('PathStep', { kind: 'returnNotice' })}
        />
      ) : null}
    </Card>
  );
}

export default function HomeOverview() {
  const { t } = useTranslation();
  const go = useGo();
  const situation = useSituation();
  const { profile, next, deadlines, questions, stay, leftOn, readiness, reference } = situation;

  // Nothing is listed twice: the stay heads the screen, and the next thing follows it.
  const others = deadlines.filter(({ id, source }) => id !== next?.id && source !== 'stay');
  const overdue = others.filter(({ daysLeft }) => daysLeft < 0);
  const nearest = others.filter(({ daysLeft }) => daysLeft >= 0).slice(0, NEAREST_COUNT);

  // While the stay itself is unknown, finding it out comes before anything that can wait.
  const isUrgent = Boolean(next?.dueDate) && isSoon(next.daysLeft);
  const leading = !isUrgent && !leftOn && !(stay.standing && next) ? questions[0] : null;
  const further = questions.filter((question) => question !== leading);
  const header = (
    <>
      <Touchable testID="home-stay" onPress={() => go('Stay')}>
        <Row gap="$sm" minHeight={48}>
          <StayAnswer situation={situation} />
          <Icon name="chevronRight" tone="muted" size={20} />
        </Row>
      </Touchable>
      <LiveSyncBadge />
    </>
  );
  return (
    // A new answer starts the page from its top, where that answer stands.
    <Page key={`${next?.id} ${stay.lastPermittedDay} ${leftOn}`} testID="home" header={header}>
      {reference.needsNewerApp ? (
        <Notice testID="home-update" tone="warning" text={t('home.needsUpdate')} />
      ) : null}
      <ConflictNotices testID="home" />
      {leading ? <QuestionCard question={leading} situation={situation} /> : null}
      {leading || (leftOn && !next) ? null : <NextCard situation={situation} />}
      <Stack gap="$sm">
        <ShowDocumentsButton testID="home-show" />
        <PillButton
          testID="home-changes"
          variant="outline"
          icon="edit"
          label={t('changes.title')}
          onPress={() => go('Changes')}
        />
      </Stack>
      {leftOn ? <Abroad situation={situation} /> : null}
      {leading && next ? <NextCard situation={situation} /> : null}
      {overdue.length > 0 ? (
        <Section testID="home-overdue" title={t('home.overdue')} tone="danger">
          <DeadlineList deadlines={overdue} />
        </Section>
      ) : null}
      <Deferred>
        {further.length > 0 ? (
          <Section testID="home-questions" title={t('home.questionsTitle')}>
            {further.map((question) => (
              <QuestionCard key={question.id} {...{ question, situation }} />
            ))}
          </Section>
        ) : null}
        <ReadinessPanel readiness={readiness} hasOverdue={situation.overdue.length > 0} />
        <ReminderBanner />
        {situation.stays.length > 0 || nearest.length > 0 ? <Nearest deadlines={nearest} /> : null}
        <Section title={t('home.actions.title')}>
          <Shortcuts status={profile.status} />
        </Section>
      </Deferred>
    </Page>
  );
}
