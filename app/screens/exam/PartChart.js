import { useTranslation } from 'react-i18next';
import { Row, Stack, Text } from '../../components/kit';

const HEIGHT = 44;

/** One part's scores, oldest first, against a line at its pass mark. */
export function PartChart({ part, scores }) {
  const { t } = useTranslation();
  const heightOf = (score) => Math.max(2, (HEIGHT * score) / part.tasks);
  return (
    <Stack gap="$xs">
      <Text variant="label">{t(`exam.parts.${part.name}`)}</Text>
      <Row
        accessible
        role="img"
        aria-label={`${scores.join(', ')}. ${t('exam.passMark', part)}`}
        position="relative"
        gap={6}
        alignItems="flex-end"
      >
        {scores.map((score, index) => (
          <Stack key={index} flex={1} maxWidth={32}>
            <Text variant="figure" tone="muted" textAlign="center">
              {score}
            </Text>
            <Stack height={HEIGHT} justifyContent="flex-end" backgroundColor="$line">
              <Stack
                height={heightOf(score)}
                backgroundColor={score >= part.passMark ? '$accent' : '$danger'}
              />
            </Stack>
          </Stack>
        ))}
        <Stack
          position="absolute"
          left={0}
          right={0}
          bottom={heightOf(part.passMark)}
          height={1}
          backgroundColor="$text"
        />
      </Row>
    </Stack>
  );
}
