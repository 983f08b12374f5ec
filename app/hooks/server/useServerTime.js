import { useEffect, useReducer } from 'react';
import { useAccount } from '../useAccount';

const TICK_MS = 5000;

/** The server's time in milliseconds, whatever the phone's clock says. It renders again every few seconds. */
export function useServerTime() {
  const records = useAccount()?.records;
  const [, tick] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return records ? Date.parse(records.now()) : Date.now();
}
