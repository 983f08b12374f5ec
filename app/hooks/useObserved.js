import { useSyncExternalStore } from 'react';

const subscribeToNothing = () => () => {};

/** Follows a service that has `subscribe`. `read` must give the same value until that value changes. */
export const useObserved = (source, read = source.get) =>
  useSyncExternalStore(source?.subscribe ?? subscribeToNothing, read);
