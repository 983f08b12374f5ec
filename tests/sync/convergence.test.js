import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { eraseItem, restoreItem, trashDocument } from '../../domain/documents/trash.js';
import { fieldsOf, withChanges } from '../../domain/sync/fields.js';
import { LINKS } from './device.js';
import { openPhones } from './phones.js';

const YEAR_MS = 365 * 86_400_000;
const RUNS = Number(process.env.SYNC_RUNS ?? 40);

const RECORDS = [
  { kind: 'document', id: 'insurance-1', changesOf: (fields) => ({ type: 'insurance', fields }) },
  { kind: 'formDraft', id: 'shared', changesOf: (values) => ({ template: 'shared', values }) },
];
const NAMES = ['insurer', 'number', 'series'];

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));
const action = fc.record({
  phone: fc.nat(2),
  what: weighted({
    save: 8,
    clear: 1,
    openForm: 2,
    saveForm: 2,
    saveDuringSync: 2,
    sync: 9,
    relaunch: 1,
    trash: 1,
    restore: 1,
    erase: 1,
    backUp: 1,
    restoreServer: 1,
  }),
  record: fc.nat(RECORDS.length - 1),
  names: fc.subarray(NAMES, { minLength: 1 }),
  link: weighted({ good: 3, down: 1, dropsReply: 2, repeats: 1 }),
});
const skew = fc.constantFrom(0, -60_000, 60_000, -YEAR_MS, YEAR_MS);

const valuesIn = (kind, body, isWanted = () => true) =>
  [...fieldsOf(kind, body)].filter(([field]) => isWanted(field)).map(([, value]) => value);
const lostValues = (versions) =>
  versions.flatMap(({ recordKind, body, lostFields }) =>
    valuesIn(recordKind, body, (field) => lostFields.includes(field)),
  );

/** Plays the actions. Every value is written once, and is owed to the worker until someone replaces it in sight. */
async function play(actions, { api, phones, backUp }) {
  const serverTime = () => new Date(api.clock.time).toISOString();
  const owed = new Set();
  const forms = new Map();
  let restoreServer = await backUp();

  for (const [step, { phone: number, what, record, names, link }] of actions.entries()) {
    const phone = phones[number];
    const { kind, id, changesOf } = RECORDS[record];
    const shown = () => phone.records.get(kind, id);
    const isPaper = kind === 'document' && shown();
    const forgive = (values) => values.forEach((value) => owed.delete(value));

    function write(valueOf, base) {
      const changes = changesOf(Object.fromEntries(names.map((name) => [name, valueOf(name)])));
      const seen = base === undefined ? shown() : base;
      forgive(valuesIn(kind, seen, (field) => names.includes(field.split('.')[1])));
      for (const value of names.map(valueOf).filter(Boolean)) owed.add(value);
      const edit = base === undefined ? { changes } : { base, body: withChanges(base, changes) };
      return phone.records.saveAll([{ kind, id, ...edit }]);
    }
    const save = (base) => write((name) => `${name} ${step}`, base);

    function erase() {
      const lost = phone.records.list('lostVersion').filter(({ recordId }) => recordId === id);
      forgive([...valuesIn(kind, shown()), ...(isPaper ? lostValues(lost) : [])]);
      if (!isPaper) return shown() && phone.records.remove(kind, id);
      return phone.records.saveAll(eraseItem({ kind, record: { trashedAt: serverTime(), ...shown() } }, []));
    }

    let saving;
    await {
      save,
      erase,
      restoreServer,
      clear: () => write(() => undefined),
      openForm: () => forms.set(`${number} ${id}`, shown()),
      saveForm: () => save(forms.get(`${number} ${id}`)),
      sync: () => phone.syncOver(LINKS[link]),
      saveDuringSync: () => phone.syncOver((send) => (saving ??= save()).then(() => LINKS[link](send))),
      relaunch: () => phone.relaunch(),
      trash: () => isPaper && phone.records.saveAll(trashDocument(shown(), serverTime(), [])),
      restore: () => isPaper && phone.records.saveAll(restoreItem({ kind, record: shown() })),
      backUp: async () => void (restoreServer = await backUp()),
    }[what]();
  }
  return owed;
}

test('three phones that edit fields at random agree in the end, and lose no value unseen', async (t) => {
  const account = await openPhones(t);
  const { phones } = account;
  const contentsOf = ({ records }) =>
    Object.fromEntries(records.rows().map(({ kind, id, body }) => [`${kind}/${id}`, body]));

  const losesNothing = fc.asyncProperty(
    fc.tuple(skew, skew, skew),
    fc.array(action, { maxLength: 40, size: 'max' }),
    async (skews, actions) => {
      await account.startOver(skews);
      const owed = await play(actions, account);
      await account.syncAll();

      for (const phone of phones) {
        assert.deepEqual(phone.sync.get(), { state: 'synced', pendingCount: 0, firstSyncDone: true });
        await phone.relaunch();
        assert.deepEqual(contentsOf(phone), contentsOf(phones[0]));
      }
      const { records } = phones[0];
      const kept = [
        ...RECORDS.flatMap(({ kind, id }) => valuesIn(kind, records.get(kind, id))),
        ...lostValues(records.list('lostVersion')),
      ];
      assert.deepEqual(
        [...owed].filter((value) => !kept.includes(value)),
        [],
      );
    },
  );
  await fc.assert(losesNothing, { seed: 20270106, numRuns: RUNS });
});

test('phones that each edit a field of their own keep every last value, with no conflict', async (t) => {
  const account = await openPhones(t);
  const isSave = ({ what }) => ['save', 'saveDuringSync'].includes(what);
  const isHarmless = ({ what }) => ['sync', 'relaunch', 'backUp', 'restoreServer'].includes(what);

  const keepsAll = fc.asyncProperty(
    fc.tuple(skew, skew, skew),
    fc.array(action, { maxLength: 40, size: 'max' }),
    async (skews, drawn) => {
      const actions = drawn
        .filter((each) => isSave(each) || isHarmless(each))
        .map((each) => ({ ...each, record: 0, names: [NAMES[each.phone]] }));
      await account.startOver(skews);
      await play(actions, account);
      await account.syncAll();

      const saved = actions.flatMap((each, step) =>
        isSave(each) ? [[each.names[0], `${each.names[0]} ${step}`]] : [],
      );
      const { records } = account.phones[0];
      assert.deepEqual(records.get('document', RECORDS[0].id)?.fields ?? {}, Object.fromEntries(saved));
      assert.deepEqual(records.list('lostVersion'), []);
    },
  );
  await fc.assert(keepsAll, { seed: 20270109, numRuns: RUNS });
});
