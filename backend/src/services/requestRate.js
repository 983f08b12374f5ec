import { unlessStorageFault } from '../db/faults.js';
import { tooManyAttempts } from '../errors.js';

const MINUTE_MS = 60_000;
const STEPS = 30;

/**
 * The limit on requests a minute. A write for every request would cost more than most requests do, so each
 * server adds to the shared count in steps of a thirtieth of the limit. Ordinary use never reaches one.
 */
export function createRequestRate({ throttle, config, now }) {
  const step = Math.ceil(config.requestsPerMinute / STEPS);
  const tallies = new Map();
  let forgetAt = 0;

  function tallyOf(subject) {
    if (now() >= forgetAt) {
      forgetAt = now() + MINUTE_MS;
      for (const [known, { refusedUntil }] of tallies) if (refusedUntil <= now()) tallies.delete(known);
    }
    if (!tallies.has(subject)) tallies.set(subject, { requests: 0, refusedUntil: 0 });
    return tallies.get(subject);
  }

  async function count(subject) {
    const tally = tallyOf(subject);
    if (tally.refusedUntil > now()) throw tooManyAttempts(tally.refusedUntil - now());
    if (++tally.requests % step !== 0) return;
    try {
      await throttle.spend({ requests: subject }, step);
    } catch (error) {
      if (error.status === 429) tally.refusedUntil = now() + error.details.retryAfterSeconds * 1000;
      unlessStorageFault(error);
    }
  }

  return { count };
}
