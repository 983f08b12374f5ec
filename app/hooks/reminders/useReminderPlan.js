import { useMemo } from 'react';
import { planReminders } from '../../../domain/reminders/index.js';
import { useSituation } from '../situation/useSituation';
import { useReminderSettings } from './useReminderSettings';

export function useReminderPlan() {
  const situation = useSituation();
  const [{ reminderDays }] = useReminderSettings();
  return useMemo(
    () => planReminders({ deadlines: situation.deadlines, leadDays: reminderDays, today: situation.today }),
    [situation, reminderDays],
  );
}
