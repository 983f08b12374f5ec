/** The payments that the gateway may still have news of. Records are sealed, so they cannot be searched. */
export function paymentWatches(db) {
  const instant = (time) => new Date(time).toISOString();
  return {
    add: (userId, id, time) =>
      db
        .insertInto('paymentWatches')
        .values({ userId, id, dueAt: instant(time) })
        .execute(),
    postpone: (id, time) =>
      db
        .updateTable('paymentWatches')
        .set({ dueAt: instant(time) })
        .where('id', '=', id)
        .execute(),
    remove: (id) => db.deleteFrom('paymentWatches').where('id', '=', id).execute(),
    due: (time, limit) =>
      db
        .selectFrom('paymentWatches')
        .select(['userId', 'id'])
        .where('dueAt', '<=', instant(time))
        .orderBy('dueAt')
        .limit(limit)
        .execute(),
  };
}
