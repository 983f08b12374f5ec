import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SCHEDULED } from '../../../domain/reminders/index.js';
import { useStudyReminders } from '../exam/useStudyReminders';
import { useReminderSettings } from './useReminderSettings';
import { useGo } from '../useGo';
import { useReminderPlan } from './useReminderPlan';
import { useReminderText } from './useReminderText';
import { useReminders } from './useReminders';
import { useSession } from '../account/useSession';
import { useToday } from '../situation/useToday';

/**
 * Hands the plan to the system at launch and after each change, and follows taps.
 * Unmounting cancels nothing, since Android unmounts the whole app when it is closed.
 */
export function useReminderDelivery() {
  const { t } = useTranslation();
  const reminders = useReminders();
  const accountId = useSession().user?.id;
  const [{ notificationsOn }] = useReminderSettings();
  const today = useToday();
  const { upcoming, passed } = useReminderPlan();
  const describe = useReminderText();
  const go = useGo();

  const ofDeadlines = [...passed, ...upcoming].map(({ id, day, deadline, daysBefore }) => ({
    id,
    day,
    dueDate: deadline.dueDate,
    ...describe(deadline, Math.min(daysBefore, deadline.daysLeft)),
  }));
  const ofStudy = useStudyReminders(MAX_SCHEDULED - upcoming.length);

  // Compared as text, so that an edit which moves no reminder costs no call to the system.
  const planJson = JSON.stringify({
    today,
    channelName: t('reminders.channel'),
    reminders: notificationsOn ? [...ofDeadlines, ...ofStudy] : [],
  });

  useEffect(() => {
    reminders.setPlan(JSON.parse(planJson));
  }, [reminders, accountId, planJson]);

  useEffect(() => reminders.onTap((route) => go(...route)), [reminders, go]);
}
