import { useReminderDelivery } from '../../hooks/useReminderDelivery';

function ReminderCompanion() {
  useReminderDelivery();
  return null;
}

export default { routes: [], Companion: ReminderCompanion };
