import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../../components/kit';
import { STEP_SIGNS } from './signage';

/** A step's name in the worker's language, over the name that officials use. */
export function StepName({ kind, variant = 'label' }) {
  const { t } = useTranslation();
  const name = t(`path.subjects.step.${kind}`);
  const { nameRu } = STEP_SIGNS[kind];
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
