const RETURN_WITHOUT_PIN_MS = 2 * 60 * 1000;
const HANDOVER_MS = 5000;

let endsAt = 0;
let handoverEndsAt = 0;

/**
 * Runs a trip to a system screen: the camera, a picker, the share sheet. The app goes to the background
 * for it, and the worker who is back within two minutes is not asked for the PIN.
 */
export async function withSystemScreen(trip) {
  endsAt = Date.now() + RETURN_WITHOUT_PIN_MS;
  try {
    return await trip();
  } finally {
    endsAt = 0;
  }
}

/** The same for a call that returns before the app has left, such as opening a link. */
export function openOtherApp(leave) {
  handoverEndsAt = Date.now() + HANDOVER_MS;
  return leave();
}

/** For the moment when the app goes to the background: the time to be back by, or null if no system screen is open. */
export function returnDeadline() {
  const now = Date.now();
  const isHandover = now < handoverEndsAt;
  handoverEndsAt = 0;
  if (now < endsAt) return endsAt;
  return isHandover ? now + RETURN_WITHOUT_PIN_MS : null;
}
