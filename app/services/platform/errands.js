const ERRAND_MS = 2 * 60 * 1000;

let endsAt = 0;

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

export const errandEndsAt = () => endsAt;
