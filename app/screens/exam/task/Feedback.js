import { useTranslation } from 'react-i18next';
import { isAnswered, rightAnswers } from '../../../../domain/exam/marking.js';
import { Stack, Text } from '../../../components/kit';
import { CLIP_LINES } from '../../../data/exam';

export function verdictKey({ given, right }) {
  if (right) return 'exam.right';
  return isAnswered(given) ? 'exam.wrong' : 'exam.noAnswer';
}

export function Feedback({ item, given, right }) {
  const { t, i18n } = useTranslation();
  return (
    <Stack testID="feedback" role="status" gap="$xs">
      <Text variant="label" tone={right ? 'brand' : 'danger'}>
        {t(verdictKey({ given, right }))}
      </Text>
      {right ? null : <Text variant="label">{t('exam.rightAnswer', { answer: rightAnswers(item)[0] })}</Text>}
      <Text>{item.explanation?.[i18n.language] ?? t('exam.retired')}</Text>
      {item.article ? (
        <Text variant="caption" tone="muted">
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
        <Text key={index}>{lines.length > 1 ? `— ${text}` : text}</Text>
      ))}
    </Stack>
  );
}
