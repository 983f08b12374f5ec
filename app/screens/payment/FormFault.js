import { useTranslation } from 'react-i18next';
import { Text } from '../../components/kit';

/** Stands above a form's button, since the faulty field may be out of sight. */
export function FormFault() {
  const { t } = useTranslation();
  return (
    <Text role="alert" variant="caption" tone="danger" textAlign="center">
      {t('common.errors.invalidField')}
    </Text>
  );
}
