import { useCallback, useState } from 'react';
import { useAccount } from '../useAccount';

/**
 * The drafts under `key` by record id, as they stood at mount, and `keep(id, typed)`, which drops one when
 * given null. Keeping renders nothing.
 */
export function useDrafts(key) {
  const values = useAccount()?.localValues;
  const [found] = useState(() => values?.get(key) ?? {});

  const keep = useCallback(
    async (id, typed) => {
      const { [id]: before, ...others } = values?.get(key) ?? {};
      if (!typed && !before) return;
      const drafts = typed ? { ...others, [id]: typed } : others;
      // A draft is only a safety net. If the disk is full, saving is what says so.
      await values?.set(key, Object.keys(drafts).length > 0 ? drafts : null).catch(() => {});
    },
    [values, key],
  );
  return [found, keep];
}
