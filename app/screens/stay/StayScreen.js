import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { staySummary } from '../../../domain/stay/summary.js';
import { Card, Text } from '../../components/kit';
import { useFacts } from '../../hooks/useFacts';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { DeadlineList } from '../home/DeadlineList';
import { LegalBasis } from '../path/LegalBasis';
import { Section } from '../path/Section';
import { LatePaymentNotice } from '../payment/LatePaymentNotice';
import { LastDayCard } from './LastDayCard';
import { TripForm } from './TripForm';
import { TripList } from './TripList';

export default function StayScreen() {
  const { t } = useTranslation();
  const facts = useFacts();
  const stay = useMemo(() => staySummary(facts), [facts]);
  const counts = stay.usage.filter(({ kind }) => kind !== 'unbroken');
  return (
    <Page>
      {stay.setBy === 'patent' ? <LatePaymentNotice facts={facts} /> : null}
      <LastDayCard stay={stay} hasEntry={Boolean(facts.profile.entryDate)} />
      <Section title={t('stay.days')}>
        {stay.isOnPaper ? <Text tone="muted">{t('stay.notLimited')}</Text> : null}
        {counts.map(({ kind, days, window, daysUsed, daysLeft }) => (
          <Card key={kind} gap="$xs" testID={`stay-${kind}`}>
            <Text variant="label">{t(`stay.used.${kind}`, { used: daysUsed, window })}</Text>
            {/* A new year's fresh days would read as time left after a visa or patent ends. */}
            {stay.isOnPaper && kind === 'calendarYear' ? null : (
              <Text>{t(`stay.left.${kind}`, { left: daysLeft, days })}</Text>
            )}
          </Card>
        ))}
      </Section>
      <Deferred after={1}>
        <Section title={t('stay.extensions')}>
          {stay.extensions.length > 0 ? (
            <DeadlineList deadlines={stay.extensions} />
          ) : (
            <Text tone="muted">{t('stay.noExtensions')}</Text>
          )}
        </Section>
        <Section title={t('stay.trips')}>
          <TripList facts={facts} />
        </Section>
        <Section title={t('stay.earlierTrip')}>
          <TripForm facts={facts} />
        </Section>
        <LegalBasis {...stay.rule} />
      </Deferred>
    </Page>
  );
}
