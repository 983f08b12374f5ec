import { useMemo } from 'react';
import { listDeadlines } from '../../domain/deadlines/index.js';
import { planReminders } from '../../domain/reminders/index.js';
import { useFacts } from './useFacts';
import { useReminderSettings } from './reminders/useReminderSettings';

export function useReminderPlan() {
  const facts = useFacts();
  const [{ reminderDays }] = useReminderSettings();
  return useMemo(
    () => planReminders({ deadlines: listDeadlines(facts), leadDays: reminderDays, today: facts.today }),
    [facts, reminderDays],
  );
}
