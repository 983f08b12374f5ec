import { useCallback } from 'react';
import { useAccount } from '../useAccount';
import { useObserved } from '../useObserved';

/** A JSON value kept for this account on this phone only; undefined until set. */
export function useLocalValue(key) {
  const values = useAccount()?.localValues;
  const value = useObserved(values, () => values?.get(key));
  const setValue = useCallback(async (next) => values?.set(key, next), [values, key]);
  return [value, setValue];
}
