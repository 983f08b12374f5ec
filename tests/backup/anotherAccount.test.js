import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { currentDocument } from '../../domain/documents/index.js';
import { eraseItem, trashDocument } from '../../domain/documents/trash.js';
import { pagesOf } from '../../domain/pages/index.js';
import { conflictsOf } from '../../domain/sync/conflicts.js';
import { openPhone } from './phone.js';

async function phoneWith(...records) {
  const phone = await openPhone();
  await phone.records.saveAll(records);
  return phone;
}

/** Imports twice, and checks that the preview told the truth and that the repeat adds nothing. */
async function imported(phone, zip) {
  const preview = (await phone.open(zip)).preview(false);
  assert.deepEqual(await phone.importZip(zip), preview);
  const contents = await phone.contents();
  await phone.importZip(zip);
  assert.deepEqual(await phone.contents(), contents);
  return preview;
}

async function deleteOn({ records }, id, isForGood) {
  const pages = records.list('page');
  await records.saveAll(trashDocument(records.get('document', id), records.now(), pages));
  if (isForGood)
    await records.saveAll(eraseItem({ kind: 'document', record: records.get('document', id) }, pages));
}

for (const number of ['ANOTHER', 'SAME']) {
  test(`a valid policy from the file takes the place of an expired one with ${number.toLowerCase()} number`, async () => {
    const old = await phoneWith(
      sampleRecord('insurance', { number, issueDate: '2026-12-01', expiryDate: '2027-11-30' }),
    );
    const fresh = await phoneWith(
      sampleRecord('insurance', { number: 'SAME', issueDate: '2025-12-01', expiryDate: '2026-11-30' }),
    );
    assert.equal((await imported(fresh, await old.exportZip())).documents, 1);
    assert.equal(currentDocument(fresh.situation(), 'insurance').expiryDate, '2027-11-30');
    assert.equal(fresh.records.list('document').length, 2);
  });
}

for (const isForGood of [false, true]) {
  test(`a paper arrives although another of its type was ${isForGood ? 'erased' : 'trashed'} here`, async () => {
    const old = await phoneWith(sampleRecord('registration'));
    await old.addPage('registration-1');
    const fresh = await phoneWith({
      kind: 'document',
      id: 'registration-1',
      body: { type: 'registration', fields: {} },
    });
    await deleteOn(fresh, 'registration-1', isForGood);

    const { documents, pages, deletedHere } = await imported(fresh, await old.exportZip());
    assert.deepEqual([documents, pages, deletedHere], [1, 1, 0]);
    const { id } = currentDocument(fresh.situation(), 'registration');
    assert.equal(pagesOf(fresh.records.list('page'), id).length, 1);
  });
}

test('an imported paper that was then erased comes back only when asked for', async () => {
  const [old, fresh] = [await phoneWith(sampleRecord('registration')), await openPhone()];
  await old.addPage('registration-1');
  const zip = await old.exportZip();
  await fresh.importZip(zip);
  await deleteOn(fresh, 'registration-1', true);
  const { documents, deletedHere } = await imported(fresh, zip);
  assert.deepEqual([documents, deletedHere], [0, 2]);
});

test('where both accounts filled in one record, blanks are filled and a disagreement is kept', async () => {
  const draft = (values) => ({ kind: 'formDraft', id: 'shared', body: { template: 'shared', values } });
  const old = await phoneWith(
    sampleRecord('passport', { birthPlace: 'Xiva' }),
    draft({ phone: '+79000001122' }),
  );
  const fresh = await phoneWith(
    sampleRecord('passport', { birthPlace: 'Urganch' }),
    draft({ trade: 'Повар' }),
  );
  const { conflicts, newerHere } = await imported(fresh, await old.exportZip());
  assert.deepEqual([conflicts, newerHere], [1, 0]);

  const { records } = fresh;
  assert.deepEqual(records.get('formDraft', 'shared').values, { phone: '+79000001122', trade: 'Повар' });
  const [{ differences }] = conflictsOf(records.list('lostVersion'), records.get, records.now());
  assert.deepEqual(differences, [{ field: 'fields.birthPlace', lost: 'Xiva', kept: 'Urganch' }]);
});

test('the preview names only the server’s kinds that the file holds, and counts the trash apart', async () => {
  const old = await phoneWith(sampleRecord('visa'));
  await old.receiveFromServer('chatMessage', 'one', { role: 'user', text: 'Salom' });
  await deleteOn(old, 'visa-1', false);
  const { serverOnlyKinds, inTrash, others } = await imported(await openPhone(), await old.exportZip());
  assert.deepEqual([serverOnlyKinds, inTrash, others], [['chatMessage'], 1, 0]);
});
