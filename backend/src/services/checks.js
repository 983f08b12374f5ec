import { nextCheckTime, resultsOf, standingBadNews } from '../../../domain/checks/index.js';
import { ApiError } from '../errors.js';

const KIND = 'checkResult';
const KEPT_OF_EACH_KIND = 5;

export function createChecks({ provider, serverRecords, log, now }) {
  /** The result is an error until the register says otherwise, so a crash leaves nothing reassuring. */
  function takeTurn(userId, { kind, query }) {
    return serverRecords.change(userId, async ({ list, add, remove }) => {
      const earlier = resultsOf(await list(KIND), kind);
      const waitMs = nextCheckTime(earlier[0]) - now();
      if (waitMs > 0)
        throw new ApiError(429, 'checkTooSoon', { retryAfterSeconds: Math.ceil(waitMs / 1000) });
      const badNews = standingBadNews(earlier);
      const dropped = earlier.slice(KEPT_OF_EACH_KIND - 1).filter((old) => old !== badNews);
      for (const { id } of dropped) await remove(KIND, id);
      const checkedAt = new Date(now()).toISOString();
      return add(KIND, { kind, query, checkedAt, outcome: 'error', source: null, detail: '' });
    });
  }

  async function run(userId, request) {
    if (!provider) throw new ApiError(409, 'notConfigured');
    const { id, ...unanswered } = await takeTurn(userId, request);
    const answer = await provider.check(request.kind, request.query).catch((error) => {
      log.error({ err: error }, 'Registers gateway failed');
    });
    const result = { ...unanswered, ...answer };
    if (answer) await serverRecords.change(userId, ({ save }) => save(KIND, id, result));
    return { id, ...result };
  }

  return { run };
}
