import { EXAM_BLUEPRINT } from './blueprint.js';

export const MOCK_SECONDS = EXAM_BLUEPRINT.minutes * 60;

/**
 * A mock's own clock after a look at the phone's. Its `time` follows the phone's, so it runs while the app is
 * closed, but never backwards: `setBack` is by how much the phone's clock has been put back.
 */
export function clockAt(clock, now) {
  const time = Math.max(clock?.time ?? now, now + (clock?.setBack ?? 0));
  return { time, setBack: time - now };
}

export const secondsLeft = (mock, time) =>
  Math.min(MOCK_SECONDS, Math.max(0, Math.ceil((Date.parse(mock.endsAt) - time) / 1000)));

export const ranOutOfTime = ({ startedAt, finishedAt }) =>
  Date.parse(finishedAt) - Date.parse(startedAt) >= MOCK_SECONDS * 1000;
