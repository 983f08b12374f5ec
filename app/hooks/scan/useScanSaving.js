import 'react-native-get-random-values';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { filingEdits } from '../../../domain/scan/index.js';
import { lastPageEdit } from '../../services/images/lastPageEdit';
import { useAccount } from '../useAccount';
import { useDrafts } from '../documents/useDrafts';
import { useLocalValue } from '../records/useLocalValue';
import { useRecords } from '../records/useRecords';
import { useSituation } from '../situation/useSituation';

/** Gives the `vault` and the editor's `drafts` that a scan is reviewed against. `save` stores a review with its page. */
export function useScanSaving() {
  const account = useAccount();
  const [freshId] = useState(() => uuid());
  const vault = { ...useSituation(), pages: useRecords('page'), freshId };
  const [drafts, keepDraft] = useDrafts('documentDraft:passport');
  const [, setScannedAt] = useLocalValue('scannedAt:passport');

  async function save(review, page) {
    const { images, records } = account;
    const { id, renewalId } = review.filing;
    const now = new Date().toISOString();
    const edits = filingEdits(review, vault, now);
    const saveWithPage = (image) => records.saveAll([...edits, lastPageEdit(records, id, image)]);
    await (page ? images.addNamed(page.uri, null, saveWithPage) : records.saveAll(edits));
    // The draft went into the passport or on with its renewal, and an open editor starts afresh.
    // All of it holds at once, written or not.
    await Promise.allSettled([
      keepDraft(id, null),
      renewalId && keepDraft(renewalId, drafts[id]),
      setScannedAt(now),
    ]);
  }

  return { vault, drafts, save };
}
