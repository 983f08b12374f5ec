import { v4 as uuid } from 'uuid';
import { nextOrder, pagesOf } from '../../domain/pages/index.js';
import { useAccount } from './useAccount';
import { useLocalValue } from './useLocalValue';

/** `draft` is what the passport's editor holds unsaved. `save` stores a confirmed passport with its page. */
export function useScanSaving() {
  const account = useAccount();
  const [draft, setDraft] = useLocalValue('documentDraft:passport');
  const [, setScannedAt] = useLocalValue('scannedAt:passport');

  async function pageRecord(documentId, { uri }) {
    const image = await account.images.add(uri);
    const order = nextOrder(pagesOf(account.records.list('page'), documentId));
    return { kind: 'page', id: uuid(), body: { documentId, order, ...image } };
  }

  async function save(document, page) {
    const updatedAt = new Date().toISOString();
    const pages = page ? [await pageRecord(document.id, page)] : [];
    await account.records
      .saveAll([{ kind: 'document', id: document.id, body: { ...document, updatedAt } }, ...pages])
      .finally(() => account.images.release(pages.map(({ body }) => body.imageId)));
    // The draft went into the passport, and an open editor starts afresh. Both hold at once, written or not.
    await Promise.allSettled([setDraft(null), setScannedAt(updatedAt)]);
  }

  return { draft: draft?.typed, save };
}
