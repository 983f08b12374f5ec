import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/kit';
import { useGo } from '../../hooks/useGo';

/** `isFirst` makes it the main way on, for a passport that is not saved yet. */
export function ScanButton({ isFirst }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <PillButton
      testID="document-scan"
      variant={isFirst ? 'primary' : 'outline'}
      icon="scan"
      label={t('scan.open')}
      onPress={() => go('Scan')}
    />
  );
}
