import pLimit from 'p-limit';
import { codedError } from '../../utils/codedError';

const FREE_GUESSES = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 3_600_000;
const NOTE_WAIT_EVERY_MS = 5000;

const waitAfter = (failures) =>
  failures < FREE_GUESSES ? 0 : Math.min(FIRST_WAIT_MS * 2 ** (failures - FREE_GUESSES), LONGEST_WAIT_MS);

/**
 * Slows down guesses at one PIN or password. `store` is given `{failures, waitMs}`, and the next launch
 * hands them back as `stored`. That is the time left, counted down from `launchedAt` on the monotonic
 * clock, so neither a restart nor a changed date shortens it.
 */
export function createGuessLimit({ stored, store, launchedAt = performance.now() }) {
  const enqueue = pLimit(1);
  let { failures = 0, waitMs = 0 } = stored ?? {};
  let waitEndsAt = launchedAt + waitMs;

  const waitLeft = () => Math.max(0, waitEndsAt - performance.now());

  // A full disk must not keep a worker from their papers.
  const note = () =>
    store({ failures, waitMs }).then(
      () => true,
      () => false,
    );

  function setFailures(count) {
    failures = count;
    waitMs = waitAfter(count);
    waitEndsAt = performance.now() + waitMs;
    return note();
  }

  /** Stores how much of the delay has been served, for the next launch. */
  async function noteWait() {
    const left = Math.ceil(waitLeft() / NOTE_WAIT_EVERY_MS) * NOTE_WAIT_EVERY_MS;
    if (left >= waitMs) return;
    waitMs = left;
    await note();
  }

  /** Resolves to the answer of `isRight()`, or throws while a delay lasts. */
  const guess = (isRight) =>
    enqueue(async () => {
      if (waitLeft() > 0) {
        await noteWait();
        throw codedError('tooManyAttempts');
      }
      // Spent before it is checked, so that killing the app in between wins no free guess.
      const isCounted = await setFailures(failures + 1);
      // A restart forgets a guess that could not be stored, so such a launch has only one.
      if (!isCounted) await setFailures(Math.max(failures, FREE_GUESSES));
      if (!(await isRight())) return false;
      await setFailures(0);
      return true;
    });

  return { guess, waitLeft, noteWait };
}
