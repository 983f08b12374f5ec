import { useCallback, useState } from 'react';
import { useAccount } from './useAccount';

/** A local value as it stood at mount, and its setter. Unlike `useLocalValue`, writing renders nothing. */
export function useDraft(key) {
  const values = useAccount()?.localValues;
  const [found] = useState(() => values?.get(key));
  const keep = useCallback(async (next) => values?.set(key, next), [values, key]);
  return [found, keep];
}
