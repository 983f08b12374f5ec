import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { sampleBody, sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { currentDocument, editionsOf } from '../../domain/documents/index.js';
import { eraseItem, trashDocument } from '../../domain/documents/trash.js';
import { pagesOf } from '../../domain/pages/index.js';
import { manualPaymentBody } from '../../domain/payments/elsewhere.js';
import { recordSchemas } from '../../domain/sync/kinds.js';
import { openPhone } from './phone.js';

const profile = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2026-11-20' };

async function furnishedPhone() {
  const phone = await openPhone();
  await phone.records.saveAll([
    { kind: 'user', id: 'profile', body: profile },
    sampleRecord('passport', { birthPlace: 'Ҷӯраев Өмүрбек Gʻulom किरण' }),
    sampleRecord('patent'),
    { kind: 'step', id: 'registration', body: { state: 'inProgress' } },
    { kind: 'trip', id: 'first', body: { entryDate: '2026-03-01', exitDate: '2026-04-01' } },
  ]);
  await phone.addPage('passport-1');
  await phone.addPage('patent-1');
  return phone;
}

async function payTwoMonths(phone, id = 'payment-1', state = 'paid') {
  await phone.receiveFromServer('patentPayment', id, {
    state,
    months: 2,
    paidAt: '2027-01-05T22:00:00.000Z',
    patentDocumentId: 'patent-1',
    patentNumber: '77 2600123456',
    patentIssueDate: '2026-12-10',
    receiptImageId: await phone.addImage(),
  });
}

function monthsPaid(phone) {
  return phone.situation().patent.monthsPaid;
}

test('export, wipe and import gives an equal vault, and a repeat changes nothing', async () => {
  const old = await furnishedPhone();
  await old.records.saveAll([sampleRecord('insurance')]);
  await old.records.saveAll(trashDocument(old.records.get('document', 'insurance-1'), old.records.now(), []));
  const zip = await old.exportZip();
  for (const wiped of [await openPhone(old.user), await openPhone()]) {
    await wiped.importZip(zip);
    assert.deepEqual(await wiped.contents(), await old.contents());
    const { documents, pages, others } = await wiped.importZip(zip);
    assert.deepEqual([documents, pages, others], [0, 0, 0]);
    assert.deepEqual(await wiped.contents(), await old.contents());
  }
});

test('every kind of record that a device writes comes back from an export, with its images', async () => {
  const old = await furnishedPhone();
  const [imageId, receiptImageId] = [await old.addImage(), await old.addImage()];
  const payment = { paidOn: '2027-01-05', months: 1, amongTypedMonths: false, receiptImageId };
  const finishedAt = '2027-01-05T10:00:00.000Z';
  const records = [
    ['formDraft', 'shared', { template: 'shared', values: { phone: '+79990000000' } }],
    ['cv', 'cv', { fields: { trades: 'Повар', experience: [{ trade: 'Пекарь' }] } }],
    ['photo', 'photo', { imageId, background: 'white' }],
    ['manualPayment', 'paid', manualPaymentBody(old.records.get('document', 'patent-1'), payment)],
    ['lostVersion', 'lost', { recordKind: 'examPlan', recordId: 'plan', body: {}, lostAt: finishedAt }],
    ['event', 'moved', { type: 'moved', day: '2027-01-05' }],
    ['paymentSlip', 'slip', { oktmo: '45000000', scannedOn: '2027-01-05' }],
    ['slipDetails', '77', { oktmo: '45000000', ownRate: { year: 2027, monthlyKopecks: 1_100_000 } }],
    ['examPlan', 'plan', { examDate: '2027-02-01' }],
    ['examProgress', 'item', { flagged: true }],
    ['examAttempt', 'round', { mode: 'practice', score: 1, total: 2, startedAt: finishedAt, finishedAt }],
  ];
  await old.records.saveAll(records.map(([kind, id, body]) => ({ kind, id, body })));
  assert.deepEqual(new Set(old.records.rows().map(({ kind }) => kind)), new Set(Object.keys(recordSchemas)));

  for (const wiped of [await openPhone(old.user), await openPhone()]) {
    await wiped.importZip(await old.exportZip());
    assert.deepEqual(await wiped.contents(), await old.contents());
    for (const id of [imageId, receiptImageId])
      assert.deepEqual(await wiped.images.bytes(id), await old.images.bytes(id));
  }
});

test('a type of paper from a newer app is not listed or purged, and is still exported', async () => {
  const phone = await furnishedPhone();
  const body = { type: 'drivingLicence', fields: { number: '1' }, trashedAt: '2026-01-01T00:00:00.000Z' };
  await phone.receiveFromServer('document', 'licence-1', body);
  assert.deepEqual(
    phone.records.list('document').map(({ id }) => id),
    ['passport-1', 'patent-1'],
  );
  const { entities } = JSON.parse(strFromU8(unzipSync(await phone.exportZip())['data.json']));
  assert.deepEqual(entities.Document.find(({ id }) => id === 'licence-1').fields, body.fields);
});

test('the ZIP holds the data model’s names and the original pages, and names those that were not here', async () => {
  const phone = await furnishedPhone();
  const [page] = pagesOf(phone.records.list('page'), 'passport-1');
  const elsewhere = '00000000-0000-4000-8000-000000000009';
  await phone.records.save('page', 'late', { ...page, order: 9, imageId: elsewhere });
  const files = unzipSync(await phone.exportZip());
  const { formatVersion, imageFiles, missingImageIds, entities } = JSON.parse(strFromU8(files['data.json']));

  assert.deepEqual([formatVersion, missingImageIds], [2, [elsewhere]]);
  assert.deepEqual(Buffer.from(files[imageFiles[page.imageId]]), await phone.images.bytes(page.imageId));
  const { id, userId, status, imageIds, expiryDate } = entities.Document[0];
  assert.deepEqual(
    [id, userId, status, imageIds, expiryDate],
    ['passport-1', phone.user.id, 'complete', [page.imageId, elsewhere], '2034-05-19'],
  );
  assert.deepEqual([entities.User[0].id, entities.User[0].authSubject], [phone.user.id, 'worker']);
  assert.deepEqual([entities.Step[0].kind, entities.Step[0].order], ['registration', 1]);
  assert.ok(entities.Deadline.some(({ source }) => source === 'patentPayment'));
});

test('folders and receipts are named by kind and day, and two receipts of one day both come back', async () => {
  const phone = await openPhone();
  const inn = { type: 'inn', fields: {}, issueDate: '2026-12-01' };
  await phone.records.save('document', '0b9f6c1e-52d4-4d0a-9a57-3f1f6f0c2a11', inn);
  await phone.records.save('document', 'patent-1', sampleBody('patent'));
  for (const id of ['patent-1', '0b9f6c1e-52d4-4d0a-9a57-3f1f6f0c2a11', 'migrationCard-1'])
    await phone.addPage(id);
  const patent = { patentDocumentId: 'patent-1', patentNumber: '', patentIssueDate: '2026-12-10' };
  for (const id of ['first', 'second']) {
    const { imageId } = await phone.addPage(id);
    const payment = { paidOn: '2027-01-05', months: 1, amongTypedMonths: false, receiptImageId: imageId };
    await phone.records.save('manualPayment', id, { ...patent, ...payment });
    await phone.records.remove('page', pagesOf(phone.records.list('page'), id)[0].id);
  }
  const zip = await phone.exportZip();
  assert.deepEqual(Object.keys(unzipSync(zip)).sort(), [
    'data.json',
    'pages/inn-2026-12-01/inn-2026-12-01-page-01.jpg',
    'pages/migration-card-undated/migration-card-undated-page-01.jpg',
    'pages/patent-2026-12-10/patent-2026-12-10-page-01.jpg',
    'receipts/patent-receipt-2027-01-05.jpg',
    'receipts/patent-receipt-2027-01-05_2.jpg',
  ]);
  assert.equal((await (await openPhone(phone.user)).importZip(zip)).images, 5);
});

test('a newer edit on either side wins, and what was deleted since comes back only when asked for', async () => {
  const phone = await furnishedPhone();
  const [first, other] = [await phone.exportZip(), await openPhone(phone.user)];
  await other.importZip(first);
  await other.records.save('document', 'patent-1', sampleBody('patent', { trade: 'Повар' }));
  const { records } = phone;
  await records.save('user', 'profile', { ...profile, entryDate: null });
  await records.remove('trip', 'first');
  const passport = { ...records.get('document', 'passport-1'), trashedAt: records.now() };
  await records.saveAll(eraseItem({ kind: 'document', record: passport }, records.list('page')));

  const zip = await other.exportZip();
  const { newerHere, deletedHere } = await phone.importZip(zip);
  assert.deepEqual([newerHere, deletedHere], [1, 3]);
  assert.equal(records.get('document', 'patent-1').fields.trade, 'Повар');
  assert.equal(records.get('user', 'profile').entryDate, null);
  assert.equal(currentDocument(phone.situation(), 'passport'), null);

  await phone.importZip(zip, true);
  assert.equal(currentDocument(phone.situation(), 'passport').fields.number, 'FA0012345');
  assert.deepEqual([records.list('page').length, records.list('trip').length], [2, 1]);
});

test('paid months reach a new account as entered by the worker, and never count twice', async () => {
  const old = await furnishedPhone();
  await payTwoMonths(old);
  await payTwoMonths(old, 'payment-2', 'pending');
  const [zip, fresh] = [await old.exportZip(), await openPhone()];
  const { paidMonths, serverOnly } = await fresh.importZip(zip);
  await fresh.importZip(zip);
  assert.deepEqual([paidMonths, serverOnly, monthsPaid(fresh)], [2, 1, 5]);
  assert.deepEqual(fresh.records.list('patentPayment'), []);
  const [{ paidOn, receiptImageId }] = fresh.records.list('manualPayment');
  assert.equal(paidOn, '2027-01-06');
  assert.deepEqual(await fresh.images.bytes(receiptImageId), await old.images.bytes(receiptImageId));

  await old.importZip(await fresh.exportZip());
  assert.equal(monthsPaid(old), 5);

  // The account's own payments come from the server, not from a file.
  const sameAccount = await openPhone(old.user);
  assert.equal((await sameAccount.importZip(zip)).serverOnly, 2);
  assert.deepEqual(sameAccount.situation().payments, []);
});

test('a new account that was already filled in keeps its papers, and gains what it lacked', async () => {
  const old = await furnishedPhone();
  await payTwoMonths(old);
  const [zip, fresh] = [await old.exportZip(), await openPhone()];
  await fresh.records.saveAll([
    { kind: 'user', id: 'profile', body: { status: 'patent', region: '50', entryDate: null } },
    sampleRecord('passport', { number: 'FB7777777' }),
    sampleRecord('patent', { monthsPaid: 5, series: null }),
  ]);

  for (let round = 0; round < 2; round += 1) {
    await fresh.importZip(zip);
    const passports = editionsOf(fresh.situation(), { type: 'passport' });
    assert.deepEqual(
      passports.map(({ id, fields }) => [fields.number, pagesOf(fresh.records.list('page'), id).length]),
      [
        ['FB7777777', 0],
        ['FA0012345', 1],
      ],
    );
    assert.equal(fresh.records.get('document', 'patent-1').fields.series, '77');
    assert.equal(monthsPaid(fresh), 5);
    assert.deepEqual(fresh.situation().profile, { ...profile, id: 'profile', region: '50' });
  }
});

test('payments for an earlier patent do not extend another one that has its id', async () => {
  const old = await furnishedPhone();
  await payTwoMonths(old);
  const fresh = await openPhone();
  await fresh.records.saveAll([
    sampleRecord('patent', { number: '2700999999', issueDate: '2027-01-02', monthsPaid: 1 }),
  ]);
  await fresh.importZip(await old.exportZip());
  assert.equal(monthsPaid(fresh), 1);
});

test('a payment that the worker entered again in the new account is left out, and that is said', async () => {
  const old = await furnishedPhone();
  await payTwoMonths(old);
  const fresh = await openPhone();
  const patent = sampleRecord('patent');
  const body = manualPaymentBody(
    { ...patent.body, id: patent.id },
    { paidOn: '2027-01-04', months: 2, amongTypedMonths: false },
  );
  await fresh.records.saveAll([patent, { kind: 'manualPayment', id: 'again', body }]);
  const { twinPayments } = await fresh.importZip(await old.exportZip());
  assert.deepEqual([twinPayments, monthsPaid(fresh)], [1, 5]);
});
