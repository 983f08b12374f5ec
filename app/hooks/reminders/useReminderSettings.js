import { DEFAULT_REMINDER_SETTINGS, REMINDER_SETTINGS_KEY } from '../../services/reminders/reminderSettings';
import { useLocalValue } from '../records/useLocalValue';

/** The open account's `{reminderDays, notificationsOn}` on this phone, and a function that changes some of them. */
export function useReminderSettings() {
  const [settings = DEFAULT_REMINDER_SETTINGS, store] = useLocalValue(REMINDER_SETTINGS_KEY);
  return [settings, (patch) => store({ ...settings, ...patch })];
}
