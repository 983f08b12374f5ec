import { useAttempt } from '../useAttempt';
import { useRecordWriter } from './useRecordWriter';

/** `[save, busy]`. `save(edits, successText)` tells the worker how it went, and resolves to whether it did. */
export function useSaveEdits() {
  const { saveAll } = useRecordWriter();
  const [attempt, busy] = useAttempt();
  return [(edits, successText) => attempt(() => saveAll(edits), successText), busy];
}
