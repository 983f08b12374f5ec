import { useTranslation } from 'react-i18next';
import { PillButton } from '../kit';
import { useGo } from '../../hooks/useGo';

export function ShowDocumentsButton({ testID, variant = 'outline' }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <PillButton
      testID={testID}
      variant={variant}
      icon="eye"
      label={t('documents.show.open')}
      onPress={() => go('ShowDocuments')}
    />
  );
}
