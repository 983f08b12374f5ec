import { Children, useDeferredValue } from 'react';

/**
 * For content below the fold: all but the first `after` children are drawn once the top of the screen is
 * showing, and that work yields to taps and keys.
 */
export function Deferred({ after = 0, children }) {
  const isTopShowing = useDeferredValue(true, false);
  return Children.toArray(children).slice(0, isTopShowing ? undefined : after);
}
