import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/kit';
import { useUnconfirmedCount } from '../../hooks/intake/useUnconfirmedCount';
import { useGo } from '../../hooks/useGo';

export function AddPapersButton() {
  const { t } = useTranslation();
  const go = useGo();
  const number = useUnconfirmedCount();
  return (
    <PillButton
      testID="documents-addPapers"
      variant="outline"
      icon={number > 0 ? 'clock' : 'camera'}
      label={number > 0 ? t('intake.resume', { number }) : t('intake.title')}
      onPress={() => go('AddPapers')}
    />
  );
}
