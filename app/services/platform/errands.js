const ERRAND_MS = 2 * 60 * 1000;
const HANDOVER_MS = 5000;

let endsAt = 0;
let handoverEndsAt = 0;

/**
 * Runs a trip to a system screen: the camera, a picker, the share sheet. The app goes to the background
 * for it, and the worker who is back within two minutes is not asked for the PIN.
 */
export async function asErrand(trip) {
  endsAt = Date.now() + ERRAND_MS;
  try {
    return await trip();
  } finally {
    endsAt = 0;
  }
}

/** The same for a call that returns before the app has left, such as opening a link. */
export function handOver(leave) {
  handoverEndsAt = Date.now() + HANDOVER_MS;
  return leave();
}

/** For the moment when the app goes to the background: the time to be back by, or null if it is on no errand. */
export function startErrand() {
  const now = Date.now();
  const isHandover = now < handoverEndsAt;
  handoverEndsAt = 0;
  if (now < endsAt) return endsAt;
  return isHandover ? now + ERRAND_MS : null;
}
