const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Periodic work. One server runs each turn, but a slow turn can overlap the next: keep jobs idempotent. */
export const JOBS = [
  { name: 'unusedImages', everyMs: 6 * HOUR_MS, run: ({ images }) => images.sweep() },
  { name: 'lostVersions', everyMs: HOUR_MS, run: ({ lostVersions }) => lostVersions.purge() },
  { name: 'expiredShares', everyMs: HOUR_MS, run: ({ shares }) => shares.sweep() },
];
