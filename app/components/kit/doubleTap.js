// Android's 300 ms between two taps, plus the time that the second finger stays down.
const WITHIN_MS = 400;
// Less than a control's height, so that a quick tap on the next row still counts.
const WITHIN_POINTS = 32;

let lastTap = null;

/**
 * Whether a press is the second half of a double tap, which would act on whatever the first half has put
 * under the finger. It goes by when the finger touched, since a slow phone handles the two far apart.
 */
export function isSecondTap(event, isRepeatable) {
  const { pageX: x, pageY: y, timestamp, timeStamp } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no point.
  if (!x && !y) return false;
  const tap = { x, y, time: timestamp ?? timeStamp, isRepeatable };
  const isSecond =
    lastTap !== null &&
    !(isRepeatable && lastTap.isRepeatable) &&
    Math.abs(tap.time - lastTap.time) < WITHIN_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < WITHIN_POINTS;
  if (!isSecond) lastTap = tap;
  return isSecond;
}
