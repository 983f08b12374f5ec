import { useTranslation } from 'react-i18next';
import { isUnfinished } from '../../../domain/intake/sheets.js';
import { Stack, Text } from '../kit';
import { ProgressBar } from '../ProgressBar';

/** How far the reading of `sheets` has got, counting the files that are still to be stored. */
export function IntakeProgress({ sheets, storing }) {
  const { t } = useTranslation();
  const done = sheets.filter((sheet) => !isUnfinished(sheet)).length;
  const total = sheets.length + (storing ? storing.total - storing.number + 1 : 0);
  if (done === total) return null;
  const label = t('intake.progress', { number: done + 1, total });
  return (
    <Stack testID="intake-progress" gap="$xs">
      <Text role="status" variant="caption" tone="muted">
        {label}
      </Text>
      <ProgressBar {...{ done, total, label }} />
    </Stack>
  );
}
