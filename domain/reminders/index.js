export { LEAD_DAY_CHOICES, REMINDER_HOUR, planReminders } from './plan.js';
export { reconcileReminders } from './reconcile.js';
