import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { FoldingSection, PillButton, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { openOtherApp } from '../../utils/systemScreens';

const TIPS = ['battery', 'autostart', 'reopen'];

export function BatterySaverHelp() {
  const { t } = useTranslation();
  const [attempt] = useAttempt();
  if (Platform.OS !== 'android') return null;
  return (
    <FoldingSection title={t('reminders.batterySaver.title')} testID="settings-battery">
      {TIPS.map((tip) => (
        <Text key={tip}>{t(`reminders.batterySaver.${tip}`)}</Text>
      ))}
      <PillButton
        variant="outline"
        label={t('reminders.openPhoneSettings')}
        onPress={() => attempt(() => openOtherApp(() => Linking.openSettings()))}
      />
    </FoldingSection>
  );
}
