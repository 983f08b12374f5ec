import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';

/**
 * Numbers the grants, so that a token can show whether this database ever knew its account, although a
 * deleted account leaves no row. Each process counts in a series of its own, so a restored backup never
 * catches up with a number that was issued after it.
 */
export function createGrantCount(db) {
  let last = null;

  const reached = (query, { series, issued }) =>
    query.where('series', '=', series).where('issued', '>=', issued);

  // Finds nothing if the database has gone back in time under this process.
  const continueSeries = () =>
    reached(db.updateTable('grantCounts'), last)
      .set({ issued: sql`issued + 1` })
      .returningAll()
      .executeTakeFirst();

  const startSeries = () =>
    db
      .insertInto('grantCounts')
      .values({ series: randomUUID(), issued: 1 })
      .returningAll()
      .executeTakeFirstOrThrow();

  async function next() {
    const serial = (last && (await continueSeries())) ?? (await startSeries());
    if (serial.series !== last?.series || serial.issued > last.issued) last = serial;
    return serial;
  }

  const hasIssued = async (serial) =>
    Boolean(
      serial && (await reached(db.selectFrom('grantCounts').select('series'), serial).executeTakeFirst()),
    );

  return { next, hasIssued };
}
