import { useMemo } from 'react';
import { planReminders } from '../../domain/reminders/index.js';
import { useFacts } from './useFacts';
import { useReminderSettings } from './reminders/useReminderSettings';

export function useReminderPlan() {
  const facts = useFacts();
  const [{ reminderDays }] = useReminderSettings();
  return useMemo(
    () => planReminders({ deadlines: facts.deadlines, leadDays: reminderDays, today: facts.today }),
    [facts, reminderDays],
  );
}
