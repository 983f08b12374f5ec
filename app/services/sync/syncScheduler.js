import { createObservable } from '../../utils/observable.js';

const AFTER_EDIT_MS = 500;
const IDLE_MS = 30_000;
const FIRST_RETRY_MS = 2000;

function describe({ rows, progress }, hasFailed) {
  const pending = [...rows.values()].filter(({ state }) => state !== 'synced');
  const { firstSyncDone } = progress;
  const isBusy = !firstSyncDone || pending.some(({ state }) => state === 'dirty');
  const busyState = hasFailed ? 'savedOnPhone' : 'saving';
  const restingState = pending.length > 0 ? 'refused' : 'synced';
  return { state: isBusy ? busyState : restingState, pendingCount: pending.length, firstSyncDone };
}

/** Decides when the engine runs, one run at a time, and tells screens how things stand. */
export function createSyncScheduler({ replica, engine }) {
  const status = createObservable(describe(replica.get(), false));
  let isStarted = false;
  let failures = 0;
  let timer;
  let running = null;
  let isWantedAgain = false;

  function publish() {
    const next = describe(replica.get(), failures > 0);
    if (Object.keys(next).some((key) => next[key] !== status.get()[key])) status.set(next);
  }

  function runAfter(delay) {
    clearTimeout(timer);
    if (isStarted) timer = setTimeout(syncNow, delay);
  }

  async function runWhileWanted() {
    do {
      isWantedAgain = false;
      try {
        await engine.run();
        failures = 0;
      } catch {
        failures += 1;
      }
      publish();
    } while (isWantedAgain);
    running = null;
    runAfter(failures > 0 ? Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), IDLE_MS) : IDLE_MS);
  }

  /** Never rejects: the outcome is in the status. A call during a run gets a fresh run after it. */
  function syncNow() {
    isWantedAgain = true;
    running ??= runWhileWanted();
    return running;
  }

  replica.subscribe(publish);

  return {
    get: status.get,
    subscribe: status.subscribe,
    syncNow,
    syncSoon: () => runAfter(AFTER_EDIT_MS),
    start() {
      isStarted = true;
      syncNow();
    },
    stop() {
      isStarted = false;
      clearTimeout(timer);
      engine.stop();
    },
  };
}
