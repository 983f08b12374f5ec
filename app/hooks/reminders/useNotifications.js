import { useObserved } from '../useObserved';
import { useReminders } from './useReminders';
import { useReminderSettings } from './useReminderSettings';

function obstacleOf({ permission, failed }, notificationsOn, worksWhenClosed) {
  if (permission === 'unsupported') return 'unsupported';
  if (!notificationsOn) return 'off';
  if (permission === 'blocked') return worksWhenClosed ? 'blocked' : 'blockedInBrowser';
  if (permission === 'ask') return 'ask';
  return failed ? 'failed' : null;
}

/** `obstacle` is why notifications don't reach the worker, or null. `turnOn` does what it can about it. */
export function useNotifications() {
  const reminders = useReminders();
  const [{ notificationsOn }, updateSettings] = useReminderSettings();
  const state = useObserved(reminders);

  return {
    notificationsOn,
    worksWhenClosed: reminders.worksWhenClosed,
    obstacle: obstacleOf(state, notificationsOn, reminders.worksWhenClosed),
    scheduled: state.scheduled.filter(({ dueDate }) => dueDate),
    // Side by side, because a browser shows its prompt only straight after a tap.
    turnOn: () => Promise.all([reminders.askPermission(), updateSettings({ notificationsOn: true })]),
    turnOff: () => updateSettings({ notificationsOn: false }),
  };
}
