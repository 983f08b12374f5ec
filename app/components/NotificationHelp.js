import { useTranslation } from 'react-i18next';
import { PillButton, Stack, Text } from './kit';
import { useAttempt } from '../hooks/useAttempt';
import { useNotifications } from '../hooks/reminders/useNotifications';

const REMEDY_LABELS = {
  ask: 'reminders.allow',
  off: 'reminders.turnOn',
  blocked: 'reminders.openPhoneSettings',
  failed: 'common.retry',
};

/** Says why notifications won't come, with a button where the app can do something about it. */
export function NotificationHelp({ testID }) {
  const { t } = useTranslation();
  const { obstacle, turnOn } = useNotifications();
  const [attempt, busy] = useAttempt();
  if (!obstacle) return null;

  return (
    <Stack gap="$sm">
      <Text tone="muted">{t(`reminders.states.${obstacle}`)}</Text>
      {obstacle in REMEDY_LABELS && (
        <PillButton
          variant="outline"
          label={t(REMEDY_LABELS[obstacle])}
          busy={busy}
          onPress={() => attempt(turnOn)}
          testID={testID}
        />
      )}
    </Stack>
  );
}
