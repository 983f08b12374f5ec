import { useTranslation } from 'react-i18next';
import { isUnfinished } from '../../../domain/intake/sheets.js';
import { Stack, Text } from '../kit';
import { ProgressBar } from '../ProgressBar';

/** How far the storing of files has got, and then the reading of their `sheets`. */
export function IntakeProgress({ sheets, storing }) {
  const { t } = useTranslation();
  const done = storing ? storing.number - 1 : sheets.filter((sheet) => !isUnfinished(sheet)).length;
  const total = storing?.total ?? sheets.length;
  if (done === total) return null;
  const label = t(storing ? 'intake.storing' : 'intake.progress', { number: done + 1, total });
  return (
    <Stack testID="intake-progress" gap="$xs">
      <Text role="status" variant="caption" tone="muted">
        {label}
      </Text>
      <ProgressBar {...{ done, total, label }} />
    </Stack>
  );
}
