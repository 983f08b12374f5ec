import { useTranslation } from 'react-i18next';
import { isAnswered, rightAnswers } from '../../../../domain/exam/marking.js';
import { Icon, Row, Stack, Text, useAnnouncement } from '../../../components/kit';
import { CLIP_LINES } from '../../../data/exam';
import { useExamTexts } from '../../../hooks/exam/useExamTexts';

export function verdictKey({ given, right }) {
  if (right) return 'exam.right';
  return isAnswered(given) ? 'exam.wrong' : 'exam.noAnswer';
}

export function Feedback({ item, given, right }) {
  const { t } = useTranslation();
  const texts = useExamTexts();
  const tone = right ? 'brand' : 'danger';
  const verdict = t(verdictKey({ given, right }));
  const correction = right ? '' : t('exam.rightAnswer', { answer: rightAnswers(item)[0] });
  useAnnouncement(`${verdict}. ${correction}`);
  return (
    <Stack testID="feedback" role="alert" gap="$xs">
      <Row gap="$xs">
        <Icon name={right ? 'check' : 'close'} tone={tone} />
        <Text variant="label" tone={tone}>
          {verdict}
        </Text>
      </Row>
      {correction ? <Text variant="label">{correction}</Text> : null}
      <Text>{item.isRetired ? t('exam.retired') : texts?.items[item.id]?.explanation}</Text>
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
  const lines = CLIP_LINES[clip];
  if (!lines) return null;
  return (
    <Stack testID="transcript" gap="$xs">
      <Text variant="label">{t('exam.transcript')}</Text>
      {lines.map(({ text }, index) => (
        <Text key={index} lang="ru">
          {lines.length > 1 ? `— ${text}` : text}
        </Text>
      ))}
    </Stack>
  );
}
