import pLimit from 'p-limit';
import { createObservable } from '../utils/observable';

const KEY = 'settings';
const DEFAULTS = {
  language: null,
  disclaimerAcceptedAt: null,
  disclaimerAcceptedBy: null,
  wasStoreLost: false,
};

/** This phone's settings, whichever account is open. */
export async function createSettings(storage) {
  let stored = { ...DEFAULTS, ...(await storage.read(KEY)) };
  const { get, set, subscribe } = createObservable(stored);
  const enqueue = pLimit(1);

  /** Shows the change at once, and takes it back if it can't be stored. */
  function update(patch) {
    const next = { ...get(), ...patch };
    set(next);
    return enqueue(async () => {
      try {
        await storage.write(KEY, next);
        stored = next;
      } finally {
        if (get() === next) set(stored);
      }
    });
  }

  /** The disclaimer is accepted before there is an account, and stands only for the first that opens. */
  async function claimDisclaimer(owner) {
    // A full phone must still open the account.
    if (!get().disclaimerAcceptedBy) await update({ disclaimerAcceptedBy: owner }).catch(() => {});
  }

  return { get, subscribe, update, claimDisclaimer };
}
