import { dequal } from 'dequal/lite';
import { DOCUMENT_TYPES } from '../../../domain/documents/index.js';
import { editedVersion, fieldStamp } from '../../../domain/sync/lineage.js';
import { LOST_VERSION, lostVersionBody, lostVersionId } from '../../../domain/sync/lostVersions.js';
import { isErasure } from '../../../domain/sync/merge.js';
import { nextStamp, stampDevice } from '../../../domain/sync/stamps.js';
import { mapWithPauses } from '../../utils/slices.js';
import { requeueRejected } from '../sync/syncEngine.js';
import { checkedEdit } from './checkedEdit.js';
import { rowKey } from './replica.js';

const NOT_PULLED_YET = nextStamp({ now: 0, after: null, deviceId: 'reply' });
const ROW_STATES = { synced: 'synced', dirty: 'savedOnPhone', rejected: 'refused' };

/** A newer app may add a type of paper. This one syncs and exports it, but has no way to show it. */
const isReadable = ({ kind, body }) =>
  Boolean(body) && (kind !== 'document' || DOCUMENT_TYPES.includes(body.type));

const isSameList = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

/** Reads are synchronous, and a list or record keeps its identity until its content changes. */
export function createRecords({ replica, deviceId, now, onEdit }) {
  const recordsByBody = new WeakMap();
  const listsByKind = new Map();

  function recordOf({ id, body }) {
    if (!recordsByBody.has(body)) recordsByBody.set(body, { ...body, id });
    return recordsByBody.get(body);
  }

  function list(kind) {
    const { rows } = replica.get();
    const cached = listsByKind.get(kind);
    if (cached?.rows === rows) return cached.records;
    const fresh = [...rows.values()]
      .filter((row) => row.kind === kind && isReadable(row))
      .sort((a, b) => (a.id < b.id ? -1 : 1))
      .map(recordOf);
    const records = cached && isSameList(cached.records, fresh) ? cached.records : fresh;
    listsByKind.set(kind, { rows, records });
    return records;
  }

  function get(kind, id) {
    const row = replica.get().rows.get(rowKey({ kind, id }));
    return row && isReadable(row) ? recordOf(row) : null;
  }

  /** The rows that one edit writes: none if it changes nothing, and a lost version if it beats a value unseen. */
  function editedRows(edit, previous, { clockOffset }) {
    const { kind, id } = edit;
    const { body, beaten } = checkedEdit(edit, previous?.body);
    if (dequal(body, previous?.body) && previous.state !== 'rejected') return [];

    const after = previous?.stamp ?? '';
    const isUnsent = Boolean(previous) && previous.state !== 'synced';
    const stamp =
      edit.stamp > after && !isUnsent ? edit.stamp : nextStamp({ now: now() + clockOffset, after, deviceId });
    const row = { ...editedVersion(previous, { kind, id, body, stamp }), baseStamp: null, state: 'dirty' };
    // What release 0.2.0 left unsent does not say which fields it changed, so it still travels whole.
    if (isUnsent && !previous.lineage) Object.assign(row, { lineage: null, baseStamp: previous.baseStamp });
    if (beaten.length === 0) return [row];

    const lost = lostVersionBody(row, { body: previous.body, fields: beaten }, serverNow());
    return [
      ...editedRows({ kind: LOST_VERSION, id: lostVersionId(row), body: lost }, null, { clockOffset }),
      row,
    ];
  }

  function withLostVersionsRemoved(edit) {
    if (edit.changes || !isErasure(edit)) return [edit];
    const lost = list(LOST_VERSION).filter(
      ({ recordKind, recordId }) => recordKind === edit.kind && recordId === edit.id,
    );
    return [edit, ...lost.map(({ id }) => ({ kind: LOST_VERSION, id, body: null }))];
  }

  /**
   * All or nothing: one invalid body saves none.
   * @param {import('./checkedEdit.js').Edit[]} edits
   */
  async function saveAll(edits) {
    await replica.change(async ({ rows, progress }) => {
      const written = new Map();
      await mapWithPauses(edits.flatMap(withLostVersionsRemoved), (edit) => {
        const previous = written.get(rowKey(edit)) ?? rows.get(rowKey(edit));
        for (const row of editedRows(edit, previous, progress)) written.set(rowKey(row), row);
      });
      return { rows: [...written.values()] };
    });
    onEdit();
  }

  /** Stores records that the server wrote and sent in a reply. The next version that is pulled replaces each. */
  const receive = (kind, records) =>
    replica.change(({ rows }) => ({
      rows: records.map(({ id, ...body }) => {
        const stamp = rows.get(rowKey({ kind, id }))?.stamp ?? NOT_PULLED_YET;
        return { kind, id, body, stamp, baseStamp: null, state: 'synced' };
      }),
    }));

  /** Never before the last sync: a flat battery can reset the clock, and the trash is purged by this time. */
  function serverNow() {
    const { clockOffset, heardAt } = replica.get().progress;
    return new Date(Math.max(now() + clockOffset, heardAt)).toISOString();
  }

  async function resendRefused() {
    await replica.change(requeueRejected);
    onEdit();
  }

  return {
    now: serverNow,
    stateOf: (kind, id) => ROW_STATES[replica.get().rows.get(rowKey({ kind, id }))?.state],
    wasWrittenHere: (kind, id, field) =>
      stampDevice(fieldStamp(replica.get().rows.get(rowKey({ kind, id })), field)) === deviceId,
    hasRefusal: (code) =>
      [...replica.get().rows.values()].some(({ state, refusal }) => state === 'rejected' && refusal === code),
    resendRefused,
    subscribe: replica.subscribe,
    /** Every `{kind, id, body, stamp}`, deletion markers included. */
    rows: () => [...replica.get().rows.values()],
    list,
    get,
    receive,
    saveAll,
    save: (kind, id, body) => saveAll([{ kind, id, body }]),
    update: (kind, id, changes) => saveAll([{ kind, id, changes }]),
    remove: (kind, id) => saveAll([{ kind, id, body: null }]),
  };
}
