import { setImmediate, setTimeout } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

const SHARE_OF_THREAD = 0.2;
const BURST_MS = 300;

/**
 * One thread serves everyone. Work under one name is done one piece at a time, and after a burst, which
 * ordinary use never passes, it waits so as to take only its share of that thread.
 */
export function createPacing() {
  const queues = new LRUCache({ max: 10_000, memoMethod: () => ({ inTurn: pLimit(1), paidOffAt: 0 }) });

  function run(name, work) {
    const queue = queues.memo(name);
    return queue.inTurn(async () => {
      const waitMs = queue.paidOffAt - BURST_MS / SHARE_OF_THREAD - performance.now();
      // SQLite answers without yielding, so a long queue would otherwise run through unbroken.
      await (waitMs > 0 ? setTimeout(waitMs) : setImmediate());

      const [startedAt, before] = [performance.now(), performance.eventLoopUtilization()];
      try {
        return await work();
      } finally {
        const { active } = performance.eventLoopUtilization(before);
        queue.paidOffAt = Math.max(queue.paidOffAt, startedAt) + active / SHARE_OF_THREAD;
      }
    });
  }

  return { run };
}
