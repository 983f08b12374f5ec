import { openDatabaseAsync } from 'expo-sqlite';
import { codedError } from '../utils/codedError';

// A reloaded page's worker lets go of the files a moment after the page itself has gone.
const LOCK_WAIT_MS = 2000;

/** Whether this tab has got the lock, which it then keeps until it closes. */
function requestLock(name, options) {
  return new Promise((resolve, reject) => {
    const keep = (lock) => (lock ? new Promise(() => resolve(true)) : resolve(false));
    navigator.locks.request(name, options, keep).catch(reject);
  });
}

// A free lock is taken with no time limit, which a slow phone's own start-up could outlast.
const holdLock = async (name) =>
  (await requestLock(name, { ifAvailable: true })) ||
  requestLock(name, { signal: AbortSignal.timeout(LOCK_WAIT_MS) });

let isLockHeld = false;

/** The browser gives the store's files to one tab at a time. */
export async function openConnection(name) {
  try {
    if (navigator.locks && !isLockHeld) await holdLock(name);
    isLockHeld = true;
    return await openDatabaseAsync(name);
  } catch (cause) {
    // Outside https and localhost the browser has no file store at all, and closing a tab will not help.
    throw codedError(window.isSecureContext ? 'storeLocked' : 'storeUnavailable', { cause });
  }
}
