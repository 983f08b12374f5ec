import { addDays } from '../calendar/index.js';

/** Someone who has not opened the app for a week is left in peace. */
const DAYS_AHEAD = 7;
export const STUDY_HOURS = [7, 13, 20];

/** The days to remind on: up to the exam, and only as many as deadline reminders have left `room` for. */
export function studyReminderDays({ examDate, today, isTodaySpent, room }) {
  return Array.from({ length: DAYS_AHEAD }, (_, index) => addDays(today, index + Number(isTodaySpent)))
    .filter((day) => !examDate || day < examDate)
    .slice(0, Math.max(0, room));
}
