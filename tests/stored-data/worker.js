// What one invented worker has stored, written through the functions of the release that makes the set.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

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

async function startExam({ load, now }) {
  const { items } = await load('scripts/lib/examBank.js');
  const { startMock } = await load('domain/exam/mock.js');
  const mock = startMock({ id: randomUUID(), items, progress: new Map(), now: now() });
  const answered = (task, position) =>
    position < 3 ? { ...task, given: [task.item.answer].flat()[0] } : task;
  return { ...mock, tasks: mock.tasks.map(answered), position: 3 };
}

/** Documents of each type, a deleted one, pages, steps, a trip and the exam: all that 0.1.0 can hold. */
export async function storeBasics(site, phone) {
  const { records } = phone;
  const { COMPLETE_VALUES, sampleBody, sampleRecord } = await site.load(
    'domain/documents/__tests__/samples.js',
  );
  const { finishedRecords } = await site.load('domain/exam/mock.js');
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

async function storeVault({ load, now, openPhone }, phone, grant) {
  const { records } = phone;
  const { documentFromValues } = await load('domain/documents/index.js');
  const { eraseItem, trashDocument, trashPage } = await load('domain/documents/trash.js');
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

/** What 0.2.0 adds: other papers, the trash, a lost version, payments, a check, chat, paperwork and a share. */
export async function storeServices(site, phone, grant) {
  const { client, records } = phone;
  await storeVault(site, phone, grant);
  await storePayments(phone);
  const { QUESTIONS } = await site.load('domain/forms/questions.js');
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

/** What only the phone has: an unsent edit and photo, a draft, and a mock exam under way. */
export async function storeUnsent(site, phone) {
  const { sampleBody } = await site.load('domain/documents/__tests__/samples.js');
  await phone.records.save('document', 'insurance-1', sampleBody('insurance', { insurer: 'Не отправлено' }));
  await addPage(phone, 'insurance-1');
  const localValues = {
    'documentDraft:passport': { 'passport-1': { number: 'FA77' } },
    'exam.runningMock': await startExam(site),
  };
  for (const [key, value] of Object.entries(localValues)) await phone.localValues.set(key, value);
  return localValues;
}
