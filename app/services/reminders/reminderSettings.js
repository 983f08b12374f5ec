export const REMINDER_SETTINGS_KEY = 'reminderSettings';
export const DEFAULT_REMINDER_SETTINGS = { reminderDays: [30, 7, 1], notificationsOn: true };

/** Up to 0.2.0 these were the phone's. They pass to the accounts that it held then, and to no later one. */
export async function inheritReminderSettings({ records, localValues }, { reminderDays, notificationsOn }) {
  if (!reminderDays || localValues.get(REMINDER_SETTINGS_KEY)) return;
  const wasHere = records.rows().length > 0;
  const settings = wasHere ? { reminderDays, notificationsOn } : DEFAULT_REMINDER_SETTINGS;
  // On a full phone they hold for this launch, and the account still opens.
  await localValues.set(REMINDER_SETTINGS_KEY, settings).catch(() => {});
}
