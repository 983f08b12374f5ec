import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EXAM_BLUEPRINT } from '../../../../domain/exam/blueprint.js';
import { forecastExam } from '../../../../domain/exam/forecast.js';
import { Card, FoldingSection, ListRow, Notice, Text } from '../../../components/kit';
import { useStudy } from '../../../hooks/exam/useStudy';
import { useGo } from '../../../hooks/useGo';
import { useSituation } from '../../../hooks/situation/useSituation';
import { Deferred } from '../../../templates/Deferred';
import { Page } from '../../../templates/Page';
import { preloadExamTexts } from '../WithExamTexts';
import { BasicsMenu } from './BasicsMenu';
import { ExamDate } from './ExamDate';
import { ForecastCard } from './ForecastCard';
import { MockCard } from './MockCard';
import { PracticeMenu } from './PracticeMenu';
import { StudyReminder } from './StudyReminder';
import { TodayCard } from './TodayCard';
import { UnseenResult } from './UnseenResult';

function TextsPreloader() {
  const { language } = useTranslation().i18n;
  useEffect(() => void preloadExamTexts(language), [language]);
  return null;
}

const Overview = memo(function Overview({ study }) {
  const { t } = useTranslation();
  const go = useGo();
  const { status } = useSituation().profile;
  const forecast = useMemo(() => forecastExam(study), [study]);
  return (
    <Page title={t('common.tabs.Exam')} subtitle={t('exam.format', EXAM_BLUEPRINT)}>
      {status === 'eaeu' ? <Notice testID="exam-not-needed" tone="brand" text={t('exam.notNeeded')} /> : null}
      <UnseenResult />
      {status === 'eaeu' ? null : <TodayCard {...{ study, forecast }} />}
      <ForecastCard forecast={forecast} />
      <Deferred>
        <MockCard study={study} />
        <PracticeMenu {...{ study, forecast }} />
        <BasicsMenu study={study} />
        <Card>
          <ListRow
            testID="exam-history"
            icon="calendar"
            title={t('exam.results')}
            onPress={() => go('ExamHistory')}
          />
          {status === 'patent' ? (
            <ListRow
              testID="exam-step"
              icon="path"
              title={t('exam.openStep')}
              onPress={() => go('PathStep', { kind: 'exam' })}
            />
          ) : null}
        </Card>
        <Card>
          <ExamDate />
          <StudyReminder />
        </Card>
        <FoldingSection title={t('exam.toPass')}>
          {EXAM_BLUEPRINT.parts.map((part) => (
            <ListRow
              key={part.name}
              title={t(`exam.parts.${part.name}`)}
              subtitle={t('exam.passMark', part)}
            />
          ))}
        </FoldingSection>
        <Text
          variant="caption"
          tone="muted"
        >{`${t('exam.unofficial')} ${t('exam.source', EXAM_BLUEPRINT)}`}</Text>
        <TextsPreloader />
      </Deferred>
    </Page>
  );
});

/** Under a round the overview is out of sight, and is not worked out again after each answer. */
export function ExamScreen() {
  const study = useStudy();
  const [shown, setShown] = useState(study);
  if (useIsFocused() && shown !== study) setShown(study);
  return <Overview study={shown} />;
}
