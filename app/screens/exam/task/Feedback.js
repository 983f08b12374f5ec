import { useTranslation } from 'react-i18next';
import { isAnswered, rightAnswers } from '../../../../domain/exam/marking.js';
import { Icon, Row, Stack, Text } from '../../../components/kit';
import { CLIP_LINES } from '../../../data/exam';
import { useExamTexts } from '../../../hooks/exam/useExamTexts';
import { RussianText } from './RussianText';

export function verdictKey({ given, right }) {
  if (right) return 'exam.right';
  return isAnswered(given) ? 'exam.wrong' : 'exam.noAnswer';
}

export const lookOf = (isGood) =>
  isGood ? { tone: 'brand', icon: 'check' } : { tone: 'danger', icon: 'close' };

export function Verdict({ given, right }) {
  const { t } = useTranslation();
  const { tone, icon } = lookOf(right);
  return (
    <Row gap="$xs">
      <Icon name={icon} tone={tone} />
      <Text testID="verdict" role="alert" variant="label" tone={tone}>
        {t(verdictKey({ given, right }))}
      </Text>
    </Row>
  );
}

/** The right answer and why. An item that `isRetired` has left the bank, and its explanation with it. */
export function Feedback({ item, right, isRetired }) {
  const { t } = useTranslation();
  const { items } = useExamTexts();
  return (
    <Stack testID="feedback" gap="$xs">
      {right ? null : <Text variant="label">{t('exam.rightAnswer', { answer: rightAnswers(item)[0] })}</Text>}
      <Text>{isRetired ? t('exam.retired') : items[item.id].explanation}</Text>
      {item.article ? (
        <Text variant="caption" tone="muted" lang="ru">
          {item.article}
        </Text>
      ) : null}
    </Stack>
  );
}

export function Transcript({ clip }) {
  const { t } = useTranslation();
  const { clips } = useExamTexts();
  const lines = CLIP_LINES[clip];
  if (!lines) return null;
  return (
    <Stack testID="transcript" gap="$sm">
      <Text variant="label">{t('exam.transcript')}</Text>
      {lines.map(({ text }, index) => (
        <RussianText key={index} translation={clips[clip]?.[index]}>
          {lines.length > 1 ? `— ${text}` : text}
        </RussianText>
      ))}
    </Stack>
  );
}
