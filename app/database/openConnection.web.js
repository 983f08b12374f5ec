import { openDatabaseAsync } from 'expo-sqlite';
import { codedError } from '../utils/codedError';

// A reloaded page's worker lets go of the files a moment after the page itself has gone.
const LOCK_WAIT_MS = 2000;

/** Resolves once this tab holds the lock, which it keeps until it closes. */
function holdLock(name) {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => new Promise(() => resolve()))
      .catch(reject);
  });
}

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
