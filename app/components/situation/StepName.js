import { useTranslation } from 'react-i18next';
import { STEP_KINDS } from '../../../domain/path/kinds.js';
import { Stack, Text } from '../kit';

/** A step's name in the worker's language, over the name that officials use. */
export function StepName({ kind, variant = 'label' }) {
  const { t } = useTranslation();
  const name = t(`path.subjects.step.${kind}`);
  const { nameRu } = STEP_KINDS[kind];
  return (
    <Stack flexShrink={1}>
      <Text variant={variant}>{name}</Text>
      {nameRu === name ? null : (
        <Text variant="caption" tone="muted" lang="ru">
          {nameRu}
        </Text>
      )}
    </Stack>
  );
}
