import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EXAM_LEVEL, FIRST_LEVEL, TOPICS } from '../../../../domain/exam/blueprint.js';
import { suitedLevel } from '../../../../domain/exam/levels.js';
import { matchingItems, PRACTICE_MODES, scoreOn } from '../../../../domain/exam/practice.js';
import { Card, ChoiceField, FoldingSection, ListRow, Text } from '../../../components/kit';
import { useGo } from '../../../hooks/useGo';
import { ICONS } from './icons';

const LANGUAGE_SKILLS = ['listening', 'reading', 'writing', 'grammar'];

/** Practice of the worker's own choosing: by topic at either level, or by what became of a task. */
export function PracticeMenu({ study, forecast }) {
  const { t } = useTranslation();
  const go = useGo();
  const [chosenLevel, setLevel] = useState(null);
  const level = chosenLevel ?? suitedLevel(study, forecast, 'language');

  const scopeRow = (scope) => (
    <ListRow
      key={scope}
      testID={`practice-${scope}`}
      icon={ICONS[scope]}
      title={t(`exam.parts.${scope}`)}
      subtitle={t('exam.score', scoreOn(study, matchingItems(study, { scope, level })))}
      onPress={() => go('ExamPractice', { scope, level })}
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
    <>
      <Text variant="subheading">{t('exam.practice')}</Text>
      <Card>
        <ChoiceField
          testID="level"
          label={t('exam.level')}
          options={[FIRST_LEVEL, EXAM_LEVEL].map((value) => ({ value, label: t(`exam.levels.${value}`) }))}
          value={level}
          onChange={setLevel}
        />
        {TOPICS.map(scopeRow)}
      </Card>
      <FoldingSection testID="by-task-type" title={t('exam.byTaskType')}>
        {LANGUAGE_SKILLS.map(scopeRow)}
      </FoldingSection>
      <Card>{PRACTICE_MODES.map(modeRow)}</Card>
    </>
  );
}
