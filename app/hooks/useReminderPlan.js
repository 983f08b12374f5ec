import { useMemo } from 'react';
import { listDeadlines } from '../../domain/deadlines/index.js';
import { planReminders } from '../../domain/reminders/index.js';
import { useFacts } from './useFacts';
import { useSettings } from './useSettings';

export function useReminderPlan() {
  const facts = useFacts();
  const [{ reminderDays }] = useSettings();
  return useMemo(
    () => planReminders({ deadlines: listDeadlines(facts), leadDays: reminderDays, today: facts.today }),
    [facts, reminderDays],
  );
}
