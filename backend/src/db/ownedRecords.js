import { unauthorized } from '../errors.js';

/** One account's records. Every query on the records table is here, and every one names the owner. */
export function ownedRecords(db, userId) {
  const owned = () => db.selectFrom('records').where('userId', '=', userId);
  const updateOwner = () => db.updateTable('users').where('id', '=', userId);
  const POSITION = ['syncEpoch', 'lastSequence'];

  return {
    position: () =>
      db.selectFrom('users').select(POSITION).where('id', '=', userId).executeTakeFirstOrThrow(unauthorized),

    /** Writing the owner's row first makes the account's transactions commit in the order of their numbers. */
    lockPosition: () =>
      updateOwner()
        .set((row) => ({ lastSequence: row.ref('lastSequence') }))
        .returning(POSITION)
        .executeTakeFirstOrThrow(unauthorized),

    savePosition: (position) => updateOwner().set(position).execute(),

    find: ({ kind, id }) =>
      owned().selectAll().where('kind', '=', kind).where('id', '=', id).executeTakeFirst(),

    after: (sequence, limit) =>
      owned().selectAll().where('sequence', '>', sequence).orderBy('sequence').limit(limit).execute(),

    async bodies() {
      const rows = await owned().select('body').where('body', 'is not', null).execute();
      return rows.map(({ body }) => JSON.parse(body));
    },

    async totalBytes() {
      const { total } = await owned()
        .select(({ fn }) => fn.sum('bytes').as('total'))
        .executeTakeFirst();
      return Number(total);
    },

    put: ({ kind, id, body, bytes, stamp, sequence }) =>
      db
        .insertInto('records')
        .values({ userId, kind, id, body, bytes, stamp, sequence })
        .onConflict((conflict) =>
          conflict.columns(['userId', 'kind', 'id']).doUpdateSet({ body, bytes, stamp, sequence }),
        )
        .execute(),
  };
}
