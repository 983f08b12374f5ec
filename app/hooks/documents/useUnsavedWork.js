import { pagesOf } from '../../../domain/pages/index.js';
import { useOwnPages } from '../sync/useOwnPages';
import { useAccount } from '../useAccount';
import { useObserved } from '../useObserved';

/** What this phone began on a paper and did not save: its `renewal`, `changes` to it, or null. */
export function useUnsavedWork({ type, id }, renewalId) {
  const values = useAccount()?.localValues;
  const pages = useOwnPages();
  // Only the verdict is followed, so typing in an editor does not redraw the list beneath it.
  const typed = useObserved(values, () => {
    const drafts = values?.get(`documentDraft:${type}`) ?? {};
    return (drafts[renewalId] && 'renewal') || (drafts[id] && 'changes') || null;
  });
  return pagesOf(pages, renewalId).length > 0 ? 'renewal' : typed;
}
