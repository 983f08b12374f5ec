import { useTranslation } from 'react-i18next';
import { isLessonDone, wordCards } from '../../../../domain/exam/cards.js';
import { scoreOn } from '../../../../domain/exam/practice.js';
import { Card, FoldingSection, ListRow, Text } from '../../../components/kit';
import { ALPHABET, DECK, DRILLS } from '../../../data/exam';
import { useGo } from '../../../hooks/useGo';
import { ICONS } from './icons';

export function BasicsMenu({ study }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <>
      <Text variant="subheading">{t('exam.basics')}</Text>
      <Card>
        <ListRow
          testID="exam-alphabet"
          icon={ICONS.alphabet}
          title={t('exam.parts.alphabet')}
          subtitle={`${ALPHABET.filter((lesson) => isLessonDone(study, lesson)).length} / ${ALPHABET.length}`}
          onPress={() => go('ExamAlphabet')}
        />
        <ListRow
          testID="practice-words"
          icon={ICONS.words}
          title={t('exam.parts.words')}
          subtitle={t('exam.score', scoreOn(study, wordCards(DECK, {})))}
          onPress={() => go('ExamPractice', { step: 'words' })}
        />
        <ListRow
          testID="exam-lessons"
          icon="exam"
          title={t('exam.lessons')}
          onPress={() => go('ExamLessons')}
        />
      </Card>
      <FoldingSection testID="exam-drills" title={t('exam.parts.drills')}>
        {DRILLS.map(({ id }) => (
          <ListRow
            key={id}
            testID={`drill-${id}`}
            title={t(`exam.drills.${id}`)}
            onPress={() => go('ExamPractice', { step: 'drills', unit: id })}
          />
        ))}
      </FoldingSection>
    </>
  );
}
