import { useReminderDelivery } from '../../hooks/reminders/useReminderDelivery';

function ReminderDelivery() {
  useReminderDelivery();
  return null;
}

export default { routes: [], BackgroundTask: ReminderDelivery };
