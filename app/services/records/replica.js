import pLimit from 'p-limit';
import { codedError } from '../../utils/codedError.js';
import { createObservable } from '../../utils/observable.js';

const NO_PROGRESS = { cursor: 0, epoch: null, clockOffset: 0, heardAt: 0, firstSyncDone: false };

export const rowKey = ({ kind, id }) => `${kind}/${id}`;

const withRows = (rows, changed) => new Map([...rows, ...changed.map((row) => [rowKey(row), row])]);

/** One account's rows and sync progress in memory. Memory changes only after the database has. */
export function createReplica(repository, loaded) {
  const { get, set, subscribe } = createObservable({
    rows: withRows([], loaded.rows),
    progress: { ...NO_PROGRESS, ...loaded.progress },
  });
  const enqueue = pLimit(1);
  let isOpen = true;

  /** `decide({rows, progress})` returns the rows and progress fields to store. Changes never interleave. */
  async function change(decide) {
    if (!isOpen) throw codedError('unauthorized');
    await enqueue(async () => {
      const before = get();
      const { rows = [], progress: patch } = await decide(before);
      if (rows.length === 0 && !patch) return;
      const progress = { ...before.progress, ...patch };
      await repository.saveRows(rows, patch && progress);
      set({ rows: rows.length > 0 ? withRows(before.rows, rows) : before.rows, progress });
    });
  }

  function close() {
    isOpen = false;
    return enqueue(() => {});
  }

  return { get, subscribe, change, close };
}
