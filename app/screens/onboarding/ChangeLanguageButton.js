import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/kit';

export function ChangeLanguageButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <PillButton
      testID="change-language"
      variant="ghost"
      icon="language"
      label={t('onboarding.changeLanguage')}
      onPress={onPress}
    />
  );
}
