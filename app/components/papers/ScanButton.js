import { useTranslation } from 'react-i18next';
import { PillButton } from '../kit';
import { useGo } from '../../hooks/useGo';

export function ScanButton() {
  const { t } = useTranslation();
  const go = useGo();
  return <PillButton testID="document-scan" icon="scan" label={t('scan.open')} onPress={() => go('Scan')} />;
}
