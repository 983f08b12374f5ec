import { dayAt } from '../../../domain/calendar/index.js';
import { FACT_KINDS, factsFromRecords } from '../../../domain/facts.js';
import { deriveSituation } from '../../../domain/situation/index.js';

/** A worker's situation on `today`, from the records that the server has. */
export async function situationOf(records, tables, today) {
  const lists = {};
  for (const kind of FACT_KINDS) lists[kind] = await records.list(kind);
  return deriveSituation(factsFromRecords((kind) => lists[kind], tables, today));
}

export const createSituationReader =
  ({ serverRecords, reference, now }) =>
  async (userId, utcOffsetMinutes) =>
    situationOf(serverRecords.read(userId), await reference.tables(), dayAt(now(), utcOffsetMinutes));
