// What one invented worker has stored, written through the functions of the release that makes the set.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { COMPLETE_VALUES, sampleBody, sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { documentFromValues } from '../../domain/documents/index.js';
import { eraseItem, trashDocument, trashPage } from '../../domain/documents/trash.js';
import { eventEdit } from '../../domain/events/index.js';
import { progressAfter } from '../../domain/exam/progress.js';
import { finishedRecords, startMock } from '../../domain/exam/mock.js';
import { QUESTIONS } from '../../domain/forms/questions.js';
import { items } from '../../scripts/lib/examBank.js';

const ENTRY = '2026-11-20';
const OTHER_PAPERS = {
  translation: { holderName: 'НАМУНАЕВ БОТИР', issueDate: '2026-11-25' },
  medicalCertificate: { title: 'Флюорография', issueDate: '2026-11-27', expiryDate: '2027-11-26' },
  fingerprintCard: { issueDate: '2026-11-28' },
  examCertificate: { number: '0001', issueDate: '2026-11-30', term: 'unlimited' },
  inn: { number: '500100732259' },
  snils: { number: '11223344595' },
  receipt: { issueDate: '2026-12-01', amount: '8900' },
  other: { title: 'Пропуск «Стройка»' },
};

let pictureCount = 0;

async function addImage({ images }) {
  pictureCount += 1;
  const background = { r: pictureCount * 20, g: 200, b: 180 };
  const jpeg = await sharp({ create: { width: 30, height: 40, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return images.add(`data:image/jpeg;base64,${jpeg.toString('base64')}`);
}

async function addPage(phone, documentId, order = 0) {
  const id = randomUUID();
  await phone.records.save('page', id, { documentId, order, ...(await addImage(phone)) });
  return phone.records.get('page', id);
}

async function startExam({ now }) {
  const mock = startMock({ id: randomUUID(), items, progress: new Map(), now: now() });
  const answered = (task, position) =>
    position < 3 ? { ...task, given: [task.item.answer].flat()[0] } : task;
  return { ...mock, tasks: mock.tasks.map(answered), position: 3 };
}

/** Documents of each type, a deleted one, pages, steps, a trip and the exam. */
export async function storeBasics(site, phone) {
  const { records } = phone;
  const profile = { language: 'uz', status: 'patent', citizenship: 'UZB', region: '77', entryDate: ENTRY };
  const done = { state: 'done', doneAt: '2026-11-23T10:00:00.000Z', doneOn: '2026-11-23', forEntry: ENTRY };
  await records.saveAll([
    { kind: 'user', id: 'profile', body: profile },
    ...Object.keys(COMPLETE_VALUES).map((type) => sampleRecord(type)),
    { kind: 'document', id: 'registration-2', body: sampleBody('registration', { address: 'Тверь' }) },
    { kind: 'document', id: 'visa-2', body: sampleBody('visa', { expiryDate: '2026-12-31' }) },
    { kind: 'step', id: 'registration', body: done },
    { kind: 'step', id: 'medical', body: { state: 'inProgress', checked: ['passport'], forEntry: ENTRY } },
    { kind: 'trip', id: randomUUID(), body: { entryDate: '2026-03-01', exitDate: '2026-04-15' } },
    { kind: 'examPlan', id: 'plan', body: { examDate: '2027-02-01' } },
    ...finishedRecords(await startExam(site), new Map(), site.now()),
  ]);
  await addPage(phone, 'passport-1');
  await addPage(phone, 'passport-1', 1);
  await phone.syncAll();
  await records.remove('document', 'registration-2');
  await phone.syncAll();
}

async function storeVault({ now, openPhone }, phone, grant) {
  const { records } = phone;
  const instant = new Date(now()).toISOString();
  for (const [type, values] of Object.entries(OTHER_PAPERS))
    await records.save('document', randomUUID(), documentFromValues(type, values));

  await records.saveAll(trashPage(await addPage(phone, 'migrationCard-1'), instant));
  await addPage(phone, 'visa-2');
  for (const id of ['visa-2', 'workPermit-1'])
    await records.saveAll(trashDocument(records.get('document', id), instant, records.list('page')));
  await records.saveAll(eraseItem({ kind: 'document', record: records.get('document', 'workPermit-1') }, []));
  await phone.syncAll();

  // Two phones edit one document, and the server keeps the version that lost.
  const other = await openPhone(grant, { deviceId: 'tablet' });
  await other.syncAll();
  for (const [editor, trade] of [
    [other, 'Маляр'],
    [phone, 'Штукатур'],
  ]) {
    const { id, ...contract } = editor.records.get('document', 'contract-1');
    await editor.records.save('document', id, { ...contract, fields: { ...contract.fields, trade } });
    await editor.syncAll();
  }
}

async function storePayments(phone) {
  const { client, records } = phone;
  const { choices, ...offer } = await client.get('/payments/offer');
  const { id } = await client.post('/payments', { ...offer, ...choices[1] });
  await client.send('POST', `/demo/pay/${id}`);
  await client.get(`/payments/${id}`);
  const { patentDocumentId, patentNumber, patentIssueDate } = offer;
  await records.save('manualPayment', randomUUID(), {
    ...{ patentDocumentId, patentNumber, patentIssueDate },
    paidOn: '2027-01-05',
    months: 1,
    amongTypedMonths: false,
    receiptImageId: (await addImage(phone)).imageId,
  });
}

/** Other papers, the trash, a lost version, payments, a check, chat, paperwork and a share. */
export async function storeServices(site, phone, grant) {
  const { client, records } = phone;
  await storeVault(site, phone, grant);
  await storePayments(phone);
  function answersIn(record) {
    const asked = Object.values(QUESTIONS).filter(({ input, home }) => input === 'text' && home === record);
    return Object.fromEntries(asked.map(({ name }) => [name, `Ответ ${name}`]));
  }
  for (const template of ['shared', 'arrival', 'patent']) {
    await records.save('formDraft', template, { template, values: answersIn(template) });
  }
  const experience = [{ trade: 'Повар', employer: 'Чайхана', period: '2021 – 2024' }];
  const updatedAt = new Date(site.now()).toISOString();
  await records.save('cv', 'cv', { fields: { ...answersIn('cv'), experience }, updatedAt });
  await records.save('photo', 'photo', { imageId: (await addImage(phone)).imageId, background: 'white' });
  await phone.syncAll();

  await client.post('/checks', {
    kind: 'debts',
    query: { region: '77', surname: 'НАМУНАЕВ', birthDate: '1990-05-20' },
  });
  await client.post('/assistant/messages', { text: 'Когда заканчивается моя регистрация?' });
  await client.post('/shares', { documentIds: ['passport-1'], days: 30 });
  await phone.syncAll();
}

/** Events, a flattened page with its whole photo, bank slips, a helped answer and the study plan. */
export async function storeEventsAndSlips({ now }, phone) {
  const { records } = phone;
  const { id, ...page } = await addPage(phone, 'patent-1');
  const corners = [0.1, 0.9].flatMap((y) => [y, 1 - y].map((x) => [x, y]));
  const photo = { photoImageId: (await addImage(phone)).imageId, photoSize: { width: 30, height: 40 } };
  const slip = { oktmo: '45000000', amountMinor: 890_000, scannedOn: '2027-01-05' };
  await records.saveAll([
    eventEdit(['moved', '2027-01-04'], { type: 'moved', day: '2027-01-04', toHotel: false }),
    eventEdit(['lost', 'insurance'], { type: 'lost', day: '2027-01-03', subject: 'insurance' }),
    { kind: 'page', id, body: { ...page, ...photo, corners } },
    { kind: 'paymentSlip', id: 'slip', body: { ...slip, imageId: (await addImage(phone)).imageId } },
    { kind: 'slipDetails', id: '77', body: { ownRate: { year: 2027, monthlyKopecks: 890_000 } } },
    {
      kind: 'examProgress',
      id: items.at(-1).id,
      body: progressAfter(null, { right: true, helped: true }, now()),
    },
    { kind: 'examPlan', id: 'plan', body: { examDate: '2027-02-01', readsCyrillic: true, reminderHour: 20 } },
  ]);
  await phone.syncAll();
}

/** What only the phone has: an unsent edit and photo, a draft, and a mock exam under way. */
export async function storeUnsent(site, phone) {
  await phone.records.save('document', 'insurance-1', sampleBody('insurance', { insurer: 'Не отправлено' }));
  await addPage(phone, 'insurance-1');
  const localValues = {
    'documentDraft:passport': { 'passport-1': { number: 'FA77' } },
    'exam.runningMock': await startExam(site),
  };
  for (const [key, value] of Object.entries(localValues)) await phone.localValues.set(key, value);
  return localValues;
}
