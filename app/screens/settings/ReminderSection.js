import { useTranslation } from 'react-i18next';
import { LEAD_DAY_CHOICES, REMINDER_HOUR } from '../../../domain/reminders/index.js';
import { Card, CheckRow, Notice, Stack, Text } from '../../components/kit';
import { NotificationHelp } from '../../components/NotificationHelp';
import { useReminderSettings } from '../../hooks/reminders/useReminderSettings';
import { useAttempt } from '../../hooks/useAttempt';
import { useNotifications } from '../../hooks/reminders/useNotifications';

export function ReminderSection() {
  const { t } = useTranslation();
  const [{ reminderDays }, updateSettings] = useReminderSettings();
  const { notificationsOn, worksWhenClosed, obstacle, turnOn, turnOff } = useNotifications();
  const [attempt] = useAttempt();

  function chooseLeadTime(days, chosen) {
    const others = reminderDays.filter((other) => other !== days);
    attempt(() => updateSettings({ reminderDays: chosen ? [...others, days] : others }));
  }

  return (
    <Card>
      <Text variant="subheading">{t('settings.reminders.title')}</Text>
      <CheckRow
        label={t('settings.reminders.notifications')}
        hint={t('settings.reminders.notificationsHint', { time: `${REMINDER_HOUR}:00` })}
        value={notificationsOn}
        onChange={(on) => attempt(on ? turnOn : turnOff)}
        testID="settings-notifications"
      />
      {notificationsOn && <NotificationHelp testID="settings-allow" />}
      {!worksWhenClosed && !obstacle && (
        <Text variant="caption" tone="muted">
          {t('reminders.states.whileOpen')}
        </Text>
      )}
      <Text variant="label" marginTop="$sm">
        {t('settings.reminders.leadTimes')}
      </Text>
      <Stack>
        {LEAD_DAY_CHOICES.map((days) => (
          <CheckRow
            key={days}
            label={t('settings.reminders.daysBefore', { count: days })}
            value={reminderDays.includes(days)}
            onChange={(chosen) => chooseLeadTime(days, chosen)}
            testID={`settings-lead-${days}`}
          />
        ))}
      </Stack>
      {reminderDays.length === 0 && <Notice tone="warning" text={t('settings.reminders.noLeadTimes')} />}
    </Card>
  );
}
