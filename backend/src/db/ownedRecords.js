import { RECORD_ID_PATTERN } from '../../../domain/sync/records.js';
import { unauthorized } from '../errors.js';
import { seal, unseal } from './sealing.js';

// An upper bound for a record's kind, id and stamp as JSON.
const ENVELOPE_BYTES = 384;

/** A version of a record, in the shape that `put` takes. */
export function toRow({ kind, id, stamp, ...version }) {
  const [body, lineage] = [version.body, version.lineage].map((part) => (part ? JSON.stringify(part) : null));
  const bytes = ENVELOPE_BYTES + Buffer.byteLength(body ?? '') + Buffer.byteLength(lineage ?? '');
  return { kind, id, stamp, body, lineage, bytes };
}

/** One account's records. Every query on the records table is here, and every one names the owner. */
export function ownedRecords(db, userId, key) {
  const owned = () => db.selectFrom('records').where('userId', '=', userId);
  const updateOwner = () => db.updateTable('users').where('id', '=', userId);
  const POSITION = ['syncEpoch', 'lastSequence'];

  const placeOf = ({ kind, id }) => `record ${userId} ${kind} ${id}`;
  const sealedBody = (row) => row.body && seal(key, Buffer.from(row.body), placeOf(row)).toString('base64');
  const opened = (row) =>
    row?.body ? { ...row, body: unseal(key, Buffer.from(row.body, 'base64'), placeOf(row)).toString() } : row;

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

    // An id from an address can hold a NUL, which PostgreSQL would refuse even to look for.
    find: async ({ kind, id }) =>
      RECORD_ID_PATTERN.test(id)
        ? opened(await owned().selectAll().where('kind', '=', kind).where('id', '=', id).executeTakeFirst())
        : undefined,

    after: (sequence, limit) =>
      owned()
        .selectAll()
        .where('sequence', '>', sequence)
        .orderBy('sequence')
        .limit(limit)
        .execute()
        .then((rows) => rows.map(opened)),

    ofKind: (kind) =>
      owned()
        .selectAll()
        .where('kind', '=', kind)
        .where('body', 'is not', null)
        .execute()
        .then((rows) => rows.map(opened)),

    anyDeleted: (kind) =>
      owned().select('id').where('kind', '=', kind).where('body', 'is', null).limit(1).executeTakeFirst(),

    async bodies() {
      const rows = await owned().selectAll().where('body', 'is not', null).execute();
      return rows.map((row) => JSON.parse(opened(row).body));
    },

    async lastSequenceApartFrom(kind) {
      const latest = owned()
        .select('sequence')
        .where('kind', '!=', kind)
        .orderBy('sequence', 'desc')
        .limit(1);
      return (await latest.executeTakeFirst())?.sequence;
    },

    async totalBytes() {
      const { total } = await owned()
        .select(({ fn }) => fn.sum('bytes').as('total'))
        .executeTakeFirst();
      return Number(total);
    },

    put({ kind, id, body: json, bytes, stamp, sequence, lineage = null }) {
      const body = sealedBody({ kind, id, body: json });
      return db
        .insertInto('records')
        .values({ userId, kind, id, body, bytes, stamp, sequence, lineage })
        .onConflict((conflict) =>
          conflict.columns(['userId', 'kind', 'id']).doUpdateSet({ body, bytes, stamp, sequence, lineage }),
        )
        .execute();
    },
  };
}
