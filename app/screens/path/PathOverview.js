import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../../components/kit';
import { QuestionCard } from '../../components/situation/QuestionCard';
import { useSituation } from '../../hooks/situation/useSituation';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { Section } from '../../components/Section';
import { StepList } from './StepList';
import { StepTrack } from './StepTrack';

export default function PathOverview() {
  const { t } = useTranslation();
  const situation = useSituation();
  const { profile, steps, duties, next, questions } = situation;
  const nextKind = next?.source === 'step' ? next.subject : null;
  const question = questions.find(({ kind }) => kind === 'entryDate');
  const done = steps.filter(({ state }) => state === 'done').length;
  return (
    <Page
      testID="path"
      title={t('common.tabs.Path')}
      subtitle={t(`common.statuses.${profile.status}`)}
      header={
        <Stack gap="$xs" paddingTop="$sm">
          <StepTrack steps={steps} />
          <Text variant="caption" tone="muted">
            {t('path.progress', { done, total: steps.length })}
          </Text>
        </Stack>
      }
    >
      {question ? <QuestionCard {...{ question, situation }} /> : null}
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
