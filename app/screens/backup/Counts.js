import { useTranslation } from 'react-i18next';
import { Row, Stack, Text } from '../../components/kit';
import { ProgressBar } from '../../components/ProgressBar';

/** A line for each of `counts`, named by `backup.counts.<key>`. */
export function Counts({ counts }) {
  const { t } = useTranslation();
  return Object.entries(counts).map(([name, count]) => (
    <Row key={name} accessible testID={`count-${name}`} gap="$md">
      <Text flex={1}>{t(`backup.counts.${name}`)}</Text>
      <Text variant="label">{String(count)}</Text>
    </Row>
  ));
}

export function PhotoProgress({ progress }) {
  const { t } = useTranslation();
  if (!progress) return null;
  const label = t('backup.progress', progress);
  return (
    <Stack gap="$xs">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <ProgressBar {...progress} label={label} />
    </Stack>
  );
}
