import { Children } from 'react';
import { useIsPainted } from '../components/kit';

/** For content below the fold: all but the first `after` children are drawn once the top of the screen is showing. */
export function Deferred({ after = 0, children }) {
  const isTopShowing = useIsPainted();
  return Children.toArray(children).slice(0, isTopShowing ? undefined : after);
}
