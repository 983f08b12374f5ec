import { currentDocument, nextDocumentId } from '../../domain/documents/index.js';
import { lastPageEdit } from '../services/images/lastPageEdit';
import { useAccount } from './useAccount';
import { useDrafts } from './useDrafts';
import { useLocalValue } from './useLocalValue';
import { useSituation } from './useSituation';

/** `draft` is what the passport's editor holds unsaved. `save` stores a confirmed passport with its page. */
export function useScanSaving() {
  const account = useAccount();
  const situation = useSituation();
  const [drafts, keepDraft] = useDrafts('documentDraft:passport');
  const [, setScannedAt] = useLocalValue('scannedAt:passport');
  // An unsaved correction of a replaced passport has nothing to do with this one.
  const draftId = [
    nextDocumentId(situation.documents, 'passport'),
    currentDocument(situation, 'passport')?.id,
  ].find((id) => drafts[id]);

  async function save(document, page) {
    const { images, records } = account;
    const updatedAt = new Date().toISOString();
    const edit = { kind: 'document', id: document.id, body: { ...document, updatedAt } };
    const saveWithPage = (image) => records.saveAll([edit, lastPageEdit(records, document.id, image)]);
    await (page ? images.addNamed(page.uri, null, saveWithPage) : records.saveAll([edit]));
    // The draft went into the passport, and an open editor starts afresh. Both hold at once, written or not.
    await Promise.allSettled([keepDraft(draftId, null), setScannedAt(updatedAt)]);
  }

  return { draft: drafts[draftId], save };
}
