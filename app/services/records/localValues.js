import pLimit from 'p-limit';
import { createObservable } from '../../utils/observable.js';

/** Small values of one account that never leave this phone, such as a draft or a dismissed banner. */
export function createLocalValues(repository, initial) {
  const values = createObservable(initial);
  const enqueue = pLimit(1);
  const waiting = new Map();
  let isOpen = true;

  // Typing outruns the disk, so changes that pile up behind a write share one write of the latest.
  function store(key) {
    if (!waiting.has(key)) {
      const write = async () => {
        waiting.delete(key);
        if (isOpen) await repository.saveLocalValue(key, values.get()[key]);
      };
      waiting.set(key, enqueue(write));
    }
    return waiting.get(key);
  }

  return {
    subscribe: values.subscribe,
    get: (key) => values.get()[key],
    /** Shown at once, then stored. Null or undefined forgets the key. */
    async set(key, value) {
      if (!isOpen) return;
      values.set({ ...values.get(), [key]: value ?? undefined });
      await store(key);
    },
    close() {
      isOpen = false;
    },
  };
}
