import { useState } from 'react';
import { answerEdits } from '../../../domain/forms/index.js';
import { useRecordWriter } from '../../hooks/useRecordWriter';

/**
 * Saves answers as they are typed. Every save repeats all the changes made on this screen, so none is lost
 * when two saves overlap or one fails. `keep(more?)` resolves to whether they are all on the disk.
 */
export function useKeeping(facts) {
  const writer = useRecordWriter();
  const [changes] = useState({});
  const [hasFailed, setFailed] = useState(false);

  async function keep(more) {
    const edits = answerEdits(Object.assign(changes, more), facts, new Date().toISOString());
    const isKept = await writer.saveAll(edits).then(
      () => true,
      () => false,
    );
    setFailed(!isKept);
    return isKept;
  }

  return { keep, hasFailed };
}
