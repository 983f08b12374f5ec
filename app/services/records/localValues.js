import { createObservable } from '../../utils/observable.js';

/** Small values of one account that never leave this phone, such as a draft or a dismissed banner. */
export function createLocalValues(repository, initial) {
  const values = createObservable(initial);
  let isOpen = true;

  return {
    subscribe: values.subscribe,
    get: (key) => values.get()[key],
    /** Shown at once, then stored. Null or undefined forgets the key. */
    async set(key, value) {
      if (!isOpen) return;
      const kept = value ?? undefined;
      values.set({ ...values.get(), [key]: kept });
      await repository.saveLocalValue(key, kept);
    },
    close() {
      isOpen = false;
    },
  };
}
