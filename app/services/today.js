import { dayAt } from '../../domain/calendar/index.js';
import { createObservable } from '../utils/observable';

// Looking again each minute also catches a changed clock or time zone.
const LONGEST_WAIT_MS = 60_000;

/** The phone's calendar day, which changes at local midnight. */
export function createToday() {
  const { get, set, subscribe } = createObservable(null);
  let timer;

  function refresh() {
    const now = new Date();
    const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
    clearTimeout(timer);
    timer = setTimeout(refresh, Math.min(midnight - now, LONGEST_WAIT_MS));
    set(dayAt(now, -now.getTimezoneOffset()));
  }

  refresh();
  return { get, subscribe, refresh, stop: () => clearTimeout(timer) };
}
