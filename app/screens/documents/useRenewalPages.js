import { pagesOf } from '../../../domain/pages/index.js';
import { useOwnPages } from '../../hooks/sync/useOwnPages';
import { useAttempt } from '../../hooks/useAttempt';
import { useTrash } from '../../hooks/documents/useTrash';

/** The pages of a renewal are stored at once, but no list shows them until the renewal itself is saved. */
export function useRenewalPages({ id, replaced }) {
  const pages = pagesOf(useOwnPages(), replaced && id);
  const { trashPages } = useTrash();
  const [attempt] = useAttempt();
  const areUnsaved = pages.length > 0;
  return { areUnsaved, discard: () => areUnsaved && attempt(() => trashPages(pages)) };
}
