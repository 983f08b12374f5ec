const SOON_DAYS = 7;

export function urgencyTone(daysLeft) {
  if (daysLeft < 0) return 'danger';
  return daysLeft <= SOON_DAYS ? 'warning' : 'muted';
}

export const STATE_TONES = { todo: 'muted', inProgress: 'brand', done: 'brand', overdue: 'danger' };
