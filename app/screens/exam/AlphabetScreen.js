import { useTranslation } from 'react-i18next';
import { isLessonDone, readingOf } from '../../../domain/exam/cards.js';
import { withoutStress } from '../../../domain/exam/marking.js';
import { FoldingSection, PillButton, Row, Stack, Text } from '../../components/kit';
import { ALPHABET } from '../../data/exam';
import { useExamTexts } from '../../hooks/exam/useExamTexts';
import { useStudy } from '../../hooks/exam/useStudy';
import { useGo } from '../../hooks/useGo';
import { Page } from '../../templates/Page';
import { ListenButton } from './task/ListenButton';
import { RussianText } from './task/RussianText';
import { WithExamTexts } from './WithExamTexts';

function Letter({ entry }) {
  const { t, i18n } = useTranslation();
  const { course } = useExamTexts();
  const { letter, sound, word, wordSound } = entry;
  return (
    <Stack gap="$sm" borderTopWidth={1} borderColor="$line" paddingTop={12}>
      <Row gap={12}>
        <Text variant="title" level={2} lang="ru" flexShrink={0} minWidth={56}>
          {`${letter.toUpperCase()} ${letter}`}
        </Text>
        <Text variant={sound ? 'large' : 'body'} tone="link" flex={1}>
          {sound ? `= ${readingOf(entry, i18n.language)}` : t(`exam.alphabet.${letter}`)}
        </Text>
        {sound ? <ListenButton testID={sound} sound={sound} text={letter} /> : null}
      </Row>
      <Row gap={12}>
        <Stack flex={1}>
          <RussianText variant="large" translation={course[withoutStress(word)]}>
            {word}
          </RussianText>
        </Stack>
        <ListenButton testID={wordSound} sound={wordSound} text={word} />
      </Row>
    </Stack>
  );
}

export function AlphabetScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const study = useStudy();
  const next = ALPHABET.find((lesson) => !isLessonDone(study, lesson));
  return (
    <WithExamTexts>
      <Page testID="alphabet">
        {ALPHABET.map((lesson, index) => (
          <FoldingSection
            key={lesson.id}
            testID={`alphabet-${lesson.id}`}
            title={`${index + 1}. ${t(`exam.alphabet.${lesson.id}`)}`}
            badge={isLessonDone(study, lesson) && { label: t('common.done'), tone: 'brand' }}
            startOpen={lesson === next}
          >
            {lesson.letters.map((entry) => (
              <Letter key={entry.letter} entry={entry} />
            ))}
            <PillButton
              testID={`practise-${lesson.id}`}
              label={t('exam.practise')}
              onPress={() => go('ExamPractice', { step: 'alphabet', unit: lesson.id })}
            />
          </FoldingSection>
        ))}
      </Page>
    </WithExamTexts>
  );
}
