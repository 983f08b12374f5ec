import { useAccount } from '../useAccount';
import { useObserved } from '../useObserved';

const NO_PIN = { hasPin: false, isLocked: false };

/** `hasPin`, `isLocked`, and the open account's `lock`, if there is one. */
export function useLock() {
  const lock = useAccount()?.lock;
  return { ...useObserved(lock, () => lock?.get() ?? NO_PIN), lock };
}
