import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

const AT_ONCE = { inAll: 24, forAccount: 3 };
const SLOW_AFTER_MS = 300;

/** Resolves when `handling` has settled, or sooner if the request's body is slow to arrive. */
function untilDoneOrSlow(c, handling) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => c.env?.incoming.complete || resolve(), SLOW_AFTER_MS);
    const end = () => resolve(clearTimeout(timer));
    handling.then(end, end);
  });
}

/**
 * Lets a few uploads in at a time. The others wait unread, so their bodies stay in the network's buffers
 * instead of our memory. A slow one goes on but gives up its place, so that a weak signal holds no one up.
 */
export function uploadQueue() {
  const inAll = pLimit(AT_ONCE.inAll);
  const byAccount = new LRUCache({ max: 10_000, memoMethod: () => pLimit(AT_ONCE.forAccount) });

  return (c, next) =>
    new Promise((resolve) => {
      byAccount.memo(c.var.user.id)(inAll, () => {
        const handling = next();
        resolve(handling);
        return untilDoneOrSlow(c, handling);
      });
    });
}
