import { addDays } from '../calendar/index.js';

/** iOS keeps this many local notifications and drops the rest without a word. */
export const MAX_SCHEDULED = 64;
export const REMINDER_HOUR = 9;
export const LEAD_DAY_CHOICES = [30, 14, 7, 3, 1];

const compareText = (a, b) => Number(a > b) - Number(a < b);
const byDueDate = (a, b) => compareText(a.dueDate, b.dueDate) || compareText(a.id, b.id);
const soonestFirst = (a, b) => compareText(a.day, b.day) || byDueDate(a.deadline, b.deadline);

function remindersOf(deadline, leadDays) {
  return [...new Set(leadDays)].map((daysBefore) => ({
    // A moved deadline gets new ids, so its reminders are never mistaken for ones already shown.
    id: `${deadline.id}/${deadline.dueDate}/${daysBefore}`,
    day: addDays(deadline.dueDate, -daysBefore),
    daysBefore,
    deadline,
  }));
}

/**
 * The one plan behind notifications and the in-app banner.
 * `upcoming` holds the reminders from today on, soonest first, as many as a phone keeps.
 * `passed` holds each deadline's latest reminder if that was before today, in case the phone never showed it.
 * `pressing` holds the deadlines whose first reminder day has come, and those due today or overdue.
 */
export function planReminders({ deadlines, leadDays, today }) {
  const horizon = addDays(today, Math.max(0, ...leadDays));
  return {
    upcoming: deadlines
      .flatMap((deadline) => remindersOf(deadline, leadDays))
      .filter((reminder) => reminder.day >= today)
      .sort(soonestFirst)
      .slice(0, MAX_SCHEDULED),
    passed: deadlines
      .flatMap((deadline) =>
        remindersOf(deadline, leadDays)
          .filter(({ day }) => day <= today)
          .sort(soonestFirst)
          .slice(-1),
      )
      .filter(({ day }) => day < today),
    pressing: deadlines.filter((deadline) => deadline.dueDate <= horizon).sort(byDueDate),
  };
}
