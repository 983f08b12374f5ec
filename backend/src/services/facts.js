import { moscowDay } from '../../../domain/calendar/index.js';
import { FACT_KINDS, factsFromRecords } from '../../../domain/facts.js';

/** `readFacts(userId)` gives what the rules read about a worker, as the server has it, on Moscow's day. */
export const createFactReader =
  ({ serverRecords, reference, now }) =>
  async (userId) => {
    const lists = {};
    for (const kind of FACT_KINDS) lists[kind] = await serverRecords.read(userId).list(kind);
    return factsFromRecords((kind) => lists[kind], await reference.tables(), moscowDay(now()));
  };
