// A stamp orders edits across devices by plain string comparison: time, then a counter, then the device.
// Example: 001799227247000-0000-3f2a
const TIME_DIGITS = 15;
const COUNTER_DIGITS = 4;
const COUNTER_START = TIME_DIGITS + 1;
const DEVICE_START = COUNTER_START + COUNTER_DIGITS + 1;
const LAST_COUNTER = 10 ** COUNTER_DIGITS - 1;

// The leading zero leaves room above every accepted stamp, so that a later one can always be made.
export const STAMP_PATTERN = /^0\d{14}-\d{4}-[\w.:-]{1,64}$/;

export const stampTime = (stamp) => Number(stamp.slice(0, TIME_DIGITS));
export const stampDevice = (stamp) => stamp.slice(DEVICE_START);
const stampCounter = (stamp) => Number(stamp.slice(COUNTER_START, DEVICE_START - 1));

const padded = (number, digits) => String(number).padStart(digits, '0');
const writeStamp = (time, counter, deviceId) =>
  `${padded(time, TIME_DIGITS)}-${padded(counter, COUNTER_DIGITS)}-${deviceId}`;

/** A stamp at `now` (milliseconds), or just past `after` when the clock is behind that stamp. */
export function nextStamp({ now, after, deviceId }) {
  const time = Math.max(0, Math.floor(now));
  if (!after || time > stampTime(after)) return writeStamp(time, 0, deviceId);
  return stampCounter(after) < LAST_COUNTER
    ? writeStamp(stampTime(after), stampCounter(after) + 1, deviceId)
    : writeStamp(stampTime(after) + 1, 0, deviceId);
}
