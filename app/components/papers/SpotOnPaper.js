import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../kit';
import { sideWith } from './drawings';
import { PaperDrawing } from './PaperDrawing';

/** Shows where on a paper to look for a value. A screen reader says it in words. */
export function SpotOnPaper({ look, place, testID }) {
  const { t } = useTranslation();
  return (
    <Stack
      testID={testID}
      accessible
      role="img"
      aria-label={t(`documents.places.${place}`)}
      alignItems="center"
    >
      {sideWith(look.drawing, place).isBack ? (
        <Text variant="figure" tone="muted">
          {t('documents.backSide')}
        </Text>
      ) : null}
      <PaperDrawing look={look} place={place} width={68} />
    </Stack>
  );
}
