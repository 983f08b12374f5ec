import pLimit from 'p-limit';
import { useState } from 'react';
import { answerEdits } from '../../../domain/forms/index.js';
import { useRecordWriter } from '../records/useRecordWriter';

/**
 * Saves answers as they are typed. Each save holds what has changed since the last one that succeeded, so none is
 * lost when one fails, and no other phone's answer is overwritten unseen. `keep(more?)` resolves to whether they
 * are all on the disk.
 */
export function useKeeping(situation) {
  const writer = useRecordWriter();
  const [hasFailed, setFailed] = useState(false);
  // The fields go on showing the answers that the screen opened with.
  const [{ opened, changes, bases, inTurn }] = useState(() => ({
    opened: situation,
    changes: {},
    bases: new Map([...situation.drafts, situation.cv].filter(Boolean).map((record) => [record.id, record])),
    inTurn: pLimit(1),
  }));

  async function save() {
    const edits = answerEdits(changes, opened, new Date().toISOString());
    await writer.saveAll(edits.map((edit) => ({ ...edit, base: bases.get(edit.id) ?? null })));
    for (const { id, body } of edits) bases.set(id, body);
  }

  async function keep(more) {
    Object.assign(changes, more);
    const isKept = await inTurn(save).then(
      () => true,
      () => false,
    );
    setFailed(!isKept);
    return isKept;
  }

  return { keep, hasFailed };
}
