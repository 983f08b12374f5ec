import { useDeferredValue } from 'react';

/** For content below the fold: it is drawn once the top of the screen is showing, and yields to taps and keys. */
export function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
