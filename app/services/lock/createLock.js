import { codedError } from '../../utils/codedError';
import { createObservable } from '../../utils/observable';
import { returnDeadline } from '../../utils/systemScreens';
import { createGuessLimit } from '../session/guessLimit';
import { newCheck, passesCheck } from '../session/secretChecks';

const KEY = 'pin';
// No number of rounds would protect four digits, and a password's would hold Hermes for seconds at each unlock.
const ROUNDS = 100;

/**
 * One account's PIN on this phone. An account that was restored at launch starts locked, and one that a
 * password has just opened does not.
 */
export function createLock({ localValues, isRestored }) {
  const stored = () => localValues.get(KEY);
  const hasPin = Boolean(stored());
  const state = createObservable({ hasPin, isLocked: hasPin && Boolean(isRestored) });
  // A wait that is noted while the PIN is being removed must not bring back a PIN that nothing opens.
  const store = async (spent) => stored() && localValues.set(KEY, { ...stored(), ...spent });
  let limit = createGuessLimit({ stored: stored(), store });
  let absence = null;

  async function prove(pin) {
    if (!(await limit.guess(() => passesCheck(pin, stored().check)))) throw codedError('wrongPin');
  }

  /** Sets the PIN, or removes it with null. */
  async function setPin(pin) {
    const before = stored();
    const next = pin && { check: await newCheck(pin, ROUNDS), failures: 0, waitMs: 0 };
    await localValues.set(KEY, next).catch(async (error) => {
      await localValues.set(KEY, before).catch(() => {});
      throw error;
    });
    limit = createGuessLimit({ store });
    state.set({ hasPin: Boolean(pin), isLocked: false });
  }

  function lockNow() {
    if (state.get().hasPin) state.set({ hasPin: true, isLocked: true });
  }

  function onBackground() {
    const endsAt = returnDeadline();
    absence = endsAt && { leftAt: Date.now(), endsAt };
    if (!absence) lockNow();
  }

  function onForeground() {
    if (absence && (Date.now() > absence.endsAt || Date.now() < absence.leftAt)) lockNow();
    absence = null;
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    waitLeft: () => limit.waitLeft(),
    noteWait: () => limit.noteWait(),
    prove,
    setPin,
    lockNow,
    unlock: () => state.set({ ...state.get(), isLocked: false }),
    onBackground,
    onForeground,
  };
}
