import { isSoon } from '../../../domain/calendar/index.js';

export function urgencyTone(daysLeft) {
  if (daysLeft < 0) return 'danger';
  return isSoon(daysLeft) ? 'warning' : 'muted';
}
