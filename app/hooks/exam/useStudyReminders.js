import { useTranslation } from 'react-i18next';
import { studyReminderDays } from '../../../domain/exam/studyReminders.js';
import { useRecords } from '../records/useRecords';
import { useToday } from '../situation/useToday';
import { useExamPlan } from './useExamPlan';

/** The daily reminders to study, in the `room` that deadline reminders have left. */
export function useStudyReminders(room) {
  const { t } = useTranslation();
  const [plan] = useExamPlan();
  const attempts = useRecords('examAttempt');
  const today = useToday();
  if (!plan.reminderHour) return [];

  const hour = plan.reminderHour;
  const dayStart = new Date().setHours(0, 0, 0, 0);
  const isTodaySpent =
    new Date().getHours() >= hour || attempts.some(({ finishedAt }) => Date.parse(finishedAt) >= dayStart);
  return studyReminderDays({ examDate: plan.examDate, today, isTodaySpent, room }).map((day) => ({
    id: `study/${day}/${hour}`,
    day,
    hour,
    title: t('exam.prepare'),
    body: t('exam.reminder.body'),
    route: ['Exam'],
  }));
}
