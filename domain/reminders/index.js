export { LEAD_DAY_CHOICES, MAX_SCHEDULED, REMINDER_HOUR, planReminders } from './plan.js';
export { reconcileReminders } from './reconcile.js';
