import { moscowDay } from '../../../domain/calendar/index.js';
import { FACT_KINDS, factsFromRecords } from '../../../domain/facts.js';

/** What the rules read about a worker, as the server has it, on Moscow's day at `time`. */
export async function factsOf(records, tables, time) {
  const lists = {};
  for (const kind of FACT_KINDS) lists[kind] = await records.list(kind);
  return factsFromRecords((kind) => lists[kind], tables, moscowDay(time));
}

export const createFactReader =
  ({ serverRecords, reference, now }) =>
  async (userId) =>
    factsOf(serverRecords.read(userId), await reference.tables(), now());
