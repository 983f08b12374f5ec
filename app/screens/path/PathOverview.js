import { useTranslation } from 'react-i18next';
import { buildPath, nextStep } from '../../../domain/path/index.js';
import { Stack, Text } from '../../components/kit';
import { useFacts } from '../../hooks/useFacts';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { LatePaymentNotice } from '../payment/LatePaymentNotice';
import { EntryDatePrompt } from './EntryDatePrompt';
import { Section } from './Section';
import { StepList } from './StepList';
import { StepTrack } from './StepTrack';

export default function PathOverview() {
  const { t } = useTranslation();
  const facts = useFacts();
  const { steps, duties } = buildPath(facts);
  const nextKind = nextStep(facts)?.kind;
  const done = steps.filter(({ state }) => state === 'done').length;
  return (
    <Page
      testID="path"
      title={t('common.tabs.Path')}
      subtitle={t(`common.statuses.${facts.profile.status}`)}
      header={
        <Stack gap="$xs" paddingTop="$sm">
          <StepTrack steps={steps} />
          <Text variant="caption" tone="muted">
            {t('path.progress', { done, total: steps.length })}
          </Text>
        </Stack>
      }
    >
      <LatePaymentNotice facts={facts} />
      {facts.profile.entryDate ? null : <EntryDatePrompt />}
      <StepList testID="path-steps" steps={steps} nextKind={nextKind} ordered />
      <Deferred>
        {duties.length > 0 ? (
          <Section testID="also-required" title={t('path.alsoRequired')}>
            <StepList steps={duties} nextKind={nextKind} />
          </Section>
        ) : null}
      </Deferred>
    </Page>
  );
}
