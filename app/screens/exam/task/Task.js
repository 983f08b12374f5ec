import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, PillButton, Stack, Text } from '../../../components/kit';
import { CLIP_FILES } from '../../../data/exam';
import { useExamTexts } from '../../../hooks/exam/useExamTexts';
import { ClipPlayer } from './ClipPlayer';
import { instructionOf, RUSSIAN_INSTRUCTIONS } from './instructions';
import { Options } from './Options';
import { TypedAnswer } from './TypedAnswer';

/** One item, in Russian. `examRules` (the clip's play limit) marks a mock, which offers no translation. */
export function Task({ item, given, isMarked, onAnswer, examRules }) {
  const { t, i18n } = useTranslation();
  const [isTranslated, setTranslated] = useState(false);
  const instruction = instructionOf(item);
  const texts = useExamTexts();
  const translation = isTranslated ? texts?.items[item.id] : undefined;
  const trueFalse = { true: t('exam.true'), false: t('exam.false') };
  return (
    <Stack testID={`task-${item.id}`} gap={12}>
      <Card>
        <Text variant="caption" tone="muted" lang="ru">
          {RUSSIAN_INSTRUCTIONS[instruction]}
        </Text>
        {isTranslated ? (
          <Text variant="caption" tone="link">
            {t(`exam.instructions.${instruction}`)}
          </Text>
        ) : null}
        {CLIP_FILES[item.clip] ? <ClipPlayer clip={item.clip} {...examRules} /> : null}
        {item.passage ? (
          <Text lang="ru" variant="large" backgroundColor="$page" borderRadius="$input" padding={12}>
            {item.passage}
          </Text>
        ) : null}
        <Text testID="task-prompt" variant="subheading" lang="ru">
          {item.prompt}
        </Text>
        {translation?.prompt ? (
          <Text testID="task-translation" tone="link">
            {translation.prompt}
          </Text>
        ) : null}
      </Card>
      {item.kind === 'typed' ? (
        <TypedAnswer {...{ given, isMarked, onAnswer }} />
      ) : (
        <Options
          {...{ item, given, isMarked, onAnswer }}
          translations={isTranslated ? { ...trueFalse, ...translation?.options } : undefined}
        />
      )}
      {examRules || isTranslated || i18n.language === 'ru' ? null : (
        <PillButton
          testID="translate"
          variant="ghost"
          icon="language"
          label={t('exam.translate')}
          onPress={() => setTranslated(true)}
        />
      )}
    </Stack>
  );
}
