import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '../../utils/scheduling';

/**
 * False until the caller has been painted. The render that follows yields to taps and keys.
 * Not `useDeferredValue`, which does not wait again inside content that was itself deferred.
 */
export function useIsPainted() {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(true))), []);
  return isPainted;
}
