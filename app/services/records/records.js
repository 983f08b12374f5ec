import { PAPER_TYPES } from '../../../domain/documents/index.js';
import { nextStamp } from '../../../domain/sync/stamps.js';
import { requeueRejected } from '../sync/syncEngine.js';
import { checkedEdit } from './checkedEdit.js';
import { rowKey } from './replica.js';

const ROW_STATES = { synced: 'synced', dirty: 'savedOnPhone', rejected: 'refused' };

/** A newer app may add a type of paper. This one syncs and exports it, but has no way to show it. */
const isReadable = ({ kind, body }) =>
  Boolean(body) && (kind !== 'document' || PAPER_TYPES.includes(body.type));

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

  function editedRow(edit, { rows, progress }) {
    const previous = rows.get(rowKey(edit));
    const after = previous?.stamp ?? '';
    return {
      ...edit,
      stamp:
        edit.stamp > after ? edit.stamp : nextStamp({ now: now() + progress.clockOffset, after, deviceId }),
      baseStamp: (previous?.state === 'synced' ? previous.stamp : previous?.baseStamp) ?? null,
      state: 'dirty',
    };
  }

  /** All or nothing: one invalid body saves none. A null body deletes. An import passes each `stamp`. */
  async function saveAll(edits) {
    const checked = edits.map((edit) => ({ ...checkedEdit(edit), stamp: edit.stamp }));
    await replica.change((state) => ({ rows: checked.map((edit) => editedRow(edit, state)) }));
    onEdit();
  }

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
    hasRefusal: (code) =>
      [...replica.get().rows.values()].some(({ state, refusal }) => state === 'rejected' && refusal === code),
    resendRefused,
    subscribe: replica.subscribe,
    /** Every `{kind, id, body, stamp}`, deletion markers included. */
    rows: () => [...replica.get().rows.values()],
    list,
    get,
    saveAll,
    save: (kind, id, body) => saveAll([{ kind, id, body }]),
    remove: (kind, id) => saveAll([{ kind, id, body: null }]),
  };
}
