import { useTranslation } from 'react-i18next';
import { Text } from '../../components/kit';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { AccountSection } from './AccountSection';
import { BatterySaverHelp } from './BatterySaverHelp';
import { LanguageSection } from './LanguageSection';
import { ProfileSection } from './ProfileSection';
import { ReminderSection } from './ReminderSection';
import { ScheduledList } from './ScheduledList';
import { VaultSection } from './VaultSection';

export default function SettingsScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Page>
      <LanguageSection />
      <ProfileSection startOpen={route.params?.section === 'profile'} />
      <ReminderSection />
      <Deferred>
        <ScheduledList />
        <BatterySaverHelp />
        <VaultSection />
        <AccountSection firstDialog={route.params?.dialog} />
        <Text variant="caption" tone="muted">
          {t('common.privateService')}
        </Text>
      </Deferred>
    </Page>
  );
}
