const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Periodic work. One server runs each turn, but a slow turn can overlap the next: keep jobs idempotent. */
export const JOBS = [
  { name: 'unusedImages', everyMs: 6 * HOUR_MS, run: ({ images }) => images.sweep() },
  { name: 'imagesToBucket', everyMs: 6 * HOUR_MS, run: ({ images }) => images.moveToBucket() },
  { name: 'looseObjects', everyMs: 10 * MINUTE_MS, run: ({ imageStore }) => imageStore.sweep() },
  { name: 'endedAttempts', everyMs: 10 * MINUTE_MS, run: ({ throttle }) => throttle.sweep() },
  { name: 'expiredSessions', everyMs: 24 * HOUR_MS, run: ({ sessions }) => sessions.sweep() },
  { name: 'lostVersions', everyMs: HOUR_MS, run: ({ lostVersions }) => lostVersions.purge() },
  { name: 'expiredShares', everyMs: HOUR_MS, run: ({ shares }) => shares.sweep() },
  { name: 'unsettledPayments', everyMs: MINUTE_MS / 2, run: ({ payments }) => payments.followUp() },
];
