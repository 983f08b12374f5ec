import { useTranslation } from 'react-i18next';
import { PillButton, Text } from '../kit';
import { useAttempt } from '../../hooks/useAttempt';

/** The button that makes a PDF. A `blocker` disables it, and says why. */
export function ExportFooter({ blocker, onExport }) {
  const { t } = useTranslation();
  const [attempt, busy] = useAttempt();
  return (
    <>
      {blocker ? (
        <Text testID="export-blocker" variant="caption" tone="warning" textAlign="center">
          {blocker}
        </Text>
      ) : null}
      <PillButton
        testID="export-pdf"
        icon="printer"
        label={t('forms.export')}
        disabled={Boolean(blocker)}
        busy={busy}
        onPress={() => attempt(onExport)}
      />
    </>
  );
}
