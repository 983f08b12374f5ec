import { codedError } from '../../utils/codedError';
import { createObservable } from '../../utils/observable';
import { createSerialQueue } from '../../utils/serialQueue';
import { errandEndsAt } from '../platform/errands';
import { newCheck, passesCheck, waitAfter } from '../session/secretChecks';

const KEY = 'pin';
// No number of rounds would protect four digits, and a password's would hold Hermes for seconds at each unlock.
const ROUNDS = 100;
const NOTE_WAIT_EVERY_MS = 5000;

/**
 * One account's PIN on this phone. An account that was restored at launch starts locked, and one that a
 * password has just opened does not.
 *
 * What is stored of a delay is the time left, counted down on the monotonic clock. So neither a restart
 * nor a changed date shortens it.
 */
export function createLock({ localValues, isRestored }) {
  const stored = () => localValues.get(KEY);
  const hasPin = Boolean(stored());
  const state = createObservable({ hasPin, isLocked: hasPin && Boolean(isRestored) });
  const enqueue = createSerialQueue();
  let waitEndsAt = performance.now() + (stored()?.waitMs ?? 0);
  let errand = null;

  // On a full disk the count lives on in memory: that must not keep a worker from their papers.
  const note = (patch) => localValues.set(KEY, { ...stored(), ...patch }).catch(() => {});

  function countFailures(failures) {
    waitEndsAt = performance.now() + waitAfter(failures);
    return note({ failures, waitMs: waitAfter(failures) });
  }

  const waitLeft = () => Math.max(0, waitEndsAt - performance.now());

  /** Stores how much of the delay has been served, for the next launch. */
  function noteWait() {
    const waitMs = Math.ceil(waitLeft() / NOTE_WAIT_EVERY_MS) * NOTE_WAIT_EVERY_MS;
    if (waitMs < stored()?.waitMs) note({ waitMs });
  }

  const prove = (pin) =>
    enqueue(async () => {
      if (waitLeft() > 0) throw codedError('tooManyAttempts');
      // Spent before it is checked, so that killing the app in between wins no free guess.
      await countFailures(stored().failures + 1);
      if (!(await passesCheck(pin, stored().check))) throw codedError('wrongPin');
      await countFailures(0);
    });

  /** Sets the PIN, or removes it with null. */
  async function setPin(pin) {
    const before = stored();
    const next = pin && { check: await newCheck(pin, ROUNDS), failures: 0, waitMs: 0 };
    await localValues.set(KEY, next).catch(async (error) => {
      await localValues.set(KEY, before).catch(() => {});
      throw error;
    });
    waitEndsAt = 0;
    state.set({ hasPin: Boolean(pin), isLocked: false });
  }

  function lockNow() {
    if (state.get().hasPin) state.set({ hasPin: true, isLocked: true });
  }

  function onBackground() {
    errand = Date.now() < errandEndsAt() ? { leftAt: Date.now(), endsAt: errandEndsAt() } : null;
    if (!errand) lockNow();
  }

  function onForeground() {
    if (errand && (Date.now() > errand.endsAt || Date.now() < errand.leftAt)) lockNow();
    errand = null;
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    waitLeft,
    noteWait,
    prove,
    setPin,
    lockNow,
    unlock: () => state.set({ ...state.get(), isLocked: false }),
    onBackground,
    onForeground,
  };
}
