import { ApiError } from '../errors.js';

const MINUTE_MS = 60_000;

// A hostel or a mobile carrier puts many workers behind one address, so the limits by address are wide.
// A guesser is stopped at their own address long before the login is closed to its owner elsewhere.
export const LIMITS = {
  loginAtAddress: { attempts: 10, windowMs: 15 * MINUTE_MS },
  login: { attempts: 50, windowMs: 60 * MINUTE_MS },
  address: { attempts: 200, windowMs: 15 * MINUTE_MS },
  signUp: { attempts: 200, windowMs: 60 * MINUTE_MS },
};

/** Counts attempts in fixed windows, in memory. */
export function createThrottle({ now }) {
  const windows = new Map();
  let nextSweep = 0;

  function sweep() {
    if (now() < nextSweep) return;
    nextSweep = now() + MINUTE_MS;
    for (const [key, { endsAt }] of windows) if (endsAt <= now()) windows.delete(key);
  }

  function currentWindow([limit, subject]) {
    const key = `${limit} ${subject}`;
    const known = windows.get(key);
    if (known?.endsAt > now()) return known;
    return { key, left: LIMITS[limit].attempts, endsAt: now() + LIMITS[limit].windowMs };
  }

  /** Spends one attempt of each `{limit: subject}`, or of none. Returns a function that gives them back. */
  function spend(subjects) {
    sweep();
    const current = Object.entries(subjects).map(currentWindow);
    const ends = current.filter(({ left }) => left === 0).map(({ endsAt }) => endsAt);
    if (ends.length > 0) {
      const retryAfterSeconds = Math.ceil((Math.max(...ends) - now()) / 1000);
      throw new ApiError(429, 'tooManyAttempts', { retryAfterSeconds });
    }
    for (const window of current) {
      window.left -= 1;
      windows.set(window.key, window);
    }
    return () => current.forEach((window) => (window.left += 1));
  }

  return { spend };
}
