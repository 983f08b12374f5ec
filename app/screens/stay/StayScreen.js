import { useTranslation } from 'react-i18next';
import { Card, FoldingSection, Stack, Text } from '../../components/kit';
import { DeadlineList } from '../../components/situation/DeadlineList';
import { LegalBasis } from '../../components/situation/LegalBasis';
import { QuestionCard } from '../../components/situation/QuestionCard';
import { useSituation } from '../../hooks/situation/useSituation';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { Section } from '../../components/Section';
import { LatePaymentNotice } from '../../components/situation/LatePaymentNotice';
import { LastDayCard } from './LastDayCard';
import { TripForm } from './TripForm';
import { TripList } from './TripList';

const EXTENSIONS = ['visaExtension', 'permitExtension', 'patentPayment', 'patentReissue', 'newContract'];

const isExtension = ({ subject, documentType }) =>
  EXTENSIONS.includes(subject) || documentType === 'registration';

function DayCounts({ stay: { usage, isOnPaper } }) {
  const { t } = useTranslation();
  const Frame = isOnPaper ? Stack : Card;
  const counts = usage
    .filter(({ kind }) => kind !== 'unbroken')
    .map(({ kind, days, window, daysUsed, daysLeft }) => (
      <Frame key={kind} gap="$xs" testID={`stay-${kind}`}>
        <Text variant="label">{t(`stay.used.${kind}`, { used: daysUsed, window })}</Text>
        {isOnPaper ? null : <Text>{t(`stay.left.${kind}`, { left: daysLeft, days })}</Text>}
      </Frame>
    ));
  if (!isOnPaper) return <Section title={t('stay.days')}>{counts}</Section>;
  return (
    <FoldingSection testID="stay-counts" title={t('stay.days')}>
      <Text tone="muted">{t('stay.notLimited')}</Text>
      {counts}
    </FoldingSection>
  );
}

export default function StayScreen() {
  const { t } = useTranslation();
  const situation = useSituation();
  const { stay, deadlines, questions, leftOn } = situation;
  const extensions = deadlines.filter(isExtension);
  const [question] = stay.standing || leftOn ? [] : questions;
  return (
    <Page>
      <LastDayCard situation={situation} />
      {question ? <QuestionCard {...{ question, situation }} /> : null}
      <LatePaymentNotice situation={situation} />
      <DayCounts stay={stay} />
      <Deferred after={1}>
        <Section title={t('stay.extensions')}>
          {extensions.length > 0 ? (
            <DeadlineList deadlines={extensions} />
          ) : (
            <Text tone="muted">{t('stay.noExtensions')}</Text>
          )}
        </Section>
        <Section title={t('stay.trips')}>
          <TripList situation={situation} />
        </Section>
        <Section title={t('stay.earlierTrip')}>
          <TripForm situation={situation} />
        </Section>
        <LegalBasis rule={stay.rule} />
      </Deferred>
    </Page>
  );
}
