import { useTranslation } from 'react-i18next';
import { EXAM_BLUEPRINT, TOPICS } from '../../../../domain/exam/blueprint.js';
import { matchingItems, PRACTICE_MODES, scopeScore } from '../../../../domain/exam/practice.js';
import { Card, FoldingSection, ListRow, Text } from '../../../components/kit';
import { useFacts } from '../../../hooks/useFacts';
import { useGo } from '../../../hooks/useGo';
import { Deferred } from '../../../templates/Deferred';
import { Page } from '../../../templates/Page';
import { useStudy } from '../useStudy';
import { ExamDate } from './ExamDate';
import { MockCard } from './MockCard';
import { ReadinessEstimate } from './ReadinessEstimate';

const LANGUAGE_SKILLS = ['listening', 'reading', 'writing', 'grammar'];
const ICONS = {
  language: 'language',
  history: 'building',
  law: 'shield',
  due: 'clock',
  new: 'plus',
  mistakes: 'undo',
  flagged: 'flag',
};

export function ExamScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const { profile } = useFacts();
  const study = useStudy();

  const scopeRow = (scope) => (
    <ListRow
      key={scope}
      testID={`practice-${scope}`}
      icon={ICONS[scope]}
      title={t(`exam.parts.${scope}`)}
      subtitle={t('exam.score', scopeScore(study, scope))}
      onPress={() => go('ExamPractice', { scope })}
    />
  );
  const modeRow = (mode) => (
    <ListRow
      key={mode}
      testID={`practice-${mode}`}
      icon={ICONS[mode]}
      title={t(`exam.modes.${mode}`)}
      subtitle={t('exam.taskCount', { tasks: matchingItems(study, { mode }).length })}
      onPress={() => go('ExamPractice', { mode })}
    />
  );
  return (
    <Page title={t('common.tabs.Exam')} subtitle={t('exam.format', EXAM_BLUEPRINT)}>
      <ReadinessEstimate study={study} />
      <MockCard study={study} />
      <Text variant="subheading">{t('exam.practice')}</Text>
      <Deferred>
        <Card>{TOPICS.map(scopeRow)}</Card>
        <FoldingSection testID="by-task-type" title={t('exam.byTaskType')}>
          {LANGUAGE_SKILLS.map(scopeRow)}
        </FoldingSection>
        <Card>{PRACTICE_MODES.map(modeRow)}</Card>
        <Card>
          <ListRow
            testID="exam-lessons"
            icon="exam"
            title={t('exam.lessons')}
            onPress={() => go('ExamLessons')}
          />
          <ListRow
            testID="exam-history"
            icon="calendar"
            title={t('exam.results')}
            onPress={() => go('ExamHistory')}
          />
          {profile.status === 'patent' ? (
            <ListRow
              testID="exam-step"
              icon="path"
              title={t('exam.openStep')}
              onPress={() => go('PathStep', { kind: 'exam' })}
            />
          ) : null}
        </Card>
        <Card>
          <ExamDate examDate={study.examDate} />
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
      </Deferred>
    </Page>
  );
}
