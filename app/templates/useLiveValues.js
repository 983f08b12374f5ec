import { useCallback, useSyncExternalStore } from 'react';

/** `read(typed)` of a react-hook-form `form`. The caller renders again only when that JSON result changes. */
export function useLiveValues({ subscribe, getValues }, read) {
  const follow = useCallback((callback) => subscribe({ formState: { values: true }, callback }), [subscribe]);
  return JSON.parse(useSyncExternalStore(follow, () => JSON.stringify(read(getValues()))));
}
