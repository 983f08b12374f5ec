import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { sampleBody, sampleRecord } from '../../../../domain/documents/__tests__/samples.js';
import { DOCUMENT_SPECS } from '../../../../domain/documents/index.js';
import { manualPaymentBody } from '../../../../domain/payments/elsewhere.js';
import english from '../../../../languages/en/screens/documents.json';
import { renderApp } from '../../../testing/renderApp';
import { textKeyOf } from '../../../components/papers/wording';

// Notes the label of each field as it is drawn.
const mockDrawn = [];
jest.mock('../../../components/kit/FieldFrame', () => {
  const actual = jest.requireActual('../../../components/kit/FieldFrame');
  const FieldFrame = (props) => mockDrawn.push(props.label) && actual.FieldFrame(props);
  return { ...actual, FieldFrame };
});

jest.setTimeout(120_000);

const profile = { status: 'visa', citizenship: 'IND', region: '77', entryDate: '2026-11-20' };
const press = async (testID) => userEvent.press(await screen.findByTestId(testID));
const editorCloses = () => waitFor(() => expect(screen.queryByTestId('document-editor')).toBeNull());

async function fill(values) {
  for (const [name, text] of Object.entries(values)) {
    await act(async () => fireEvent.changeText(screen.getByTestId(`field-${name}`), text));
    await act(async () => fireEvent(screen.getByTestId(`field-${name}`), 'blur'));
  }
}

async function openDocuments(records, worker = profile) {
  const { services } = await renderApp({ profile: worker, records, now: '2027-01-06T09:00:00Z' });
  await press('tab-Documents');
  const { account } = services.session.get();
  return { account, stored: () => account.records.list('document') };
}

test('every section, field and option has a text', () => {
  for (const { sections, fields } of Object.values(DOCUMENT_SPECS)) {
    sections.forEach(({ name }) => expect(english.sections).toHaveProperty(name));
    fields.forEach((field) => expect(english.fields).toHaveProperty(textKeyOf(field)));
    fields
      .flatMap(({ options = [] }) => options)
      .forEach((option) => expect(english.options).toHaveProperty(option));
  }
});

test('a keystroke draws its own field and no other', async () => {
  await openDocuments([sampleRecord('passport')]);
  await press('document-passport');
  const type = (text) => act(async () => fireEvent.changeText(screen.getByTestId('field-authority'), text));
  await type('M');
  mockDrawn.length = 0;
  await type('MI');
  await type('MIA');
  expect([...new Set(mockDrawn)]).toEqual([english.fields.authority]);
});

test('an ID card takes the passport’s place for an EAEU worker, and may have no expiry', async () => {
  await renderApp({
    profile: { status: 'eaeu', citizenship: 'KGZ', region: '77' },
    records: [sampleRecord('passport', { citizenship: 'KGZ', number: 'ID0000456', expiryDate: null })],
    now: '2027-01-06T09:00:00Z',
  });
  await press('tab-Documents');
  await press('document-passport');
  expect(screen.queryByTestId('field-term')).toBeNull();
  await press('field-kind-idCard');
  await press('field-term');
  await press('document-save');
  await editorCloses();
  expect(screen.getByTestId('document-passport')).toHaveTextContent(/National ID card.*Complete.*No expiry/);
  expect(screen.getByTestId('documents-ring')).toHaveTextContent('20%');
});

test('acceptance 3: a visa that ended yesterday is expired and readiness drops', async () => {
  await openDocuments([sampleRecord('passport'), sampleRecord('visa')]);
  expect(screen.getByTestId('documents-ring')).toHaveTextContent('28%');
  expect(within(screen.getByTestId('documents-others')).getByTestId('document-patent')).toHaveTextContent(
    /Патент/,
  );

  await press('document-visa');
  await fill({ expiryDate: '5.1.2027' });
  await press('document-save');
  await editorCloses();
  expect(screen.getByTestId('document-visa')).toHaveTextContent(/Expired.*5 January 2027/);
  expect(screen.getByTestId('documents-readiness')).toHaveTextContent(/14%.*To reach 28%, renew this:Visa/);
});

test('malformed blocks, unusual warns, and missing leaves the document partial', async () => {
  const { stored } = await openDocuments();
  await press('document-visa');
  await press('document-save');
  expect(await screen.findByText(english.edit.nothingTyped)).toBeOnTheScreen();

  await fill({ number: '№ 12-34', issueDate: '2.1.2027', expiryDate: '01/01/2027' });
  await press('document-save');
  expect(await screen.findByText('Not saved. Correct: Valid until')).toBeOnTheScreen();
  expect(screen.getByText(english.errors.before.issueDate)).toBeOnTheScreen();
  expect(screen.getByText(english.warnings.unusualFormat)).toBeOnTheScreen();
  expect(screen.getByTestId('section-dates')).toHaveTextContent(/2\/3/);
  expect(stored()).toEqual([]);

  await fill({ issueDate: '2.3.2026' });
  await waitFor(() => expect(screen.queryByText(english.errors.before.issueDate)).toBeNull());
  await fill({ expiryDate: '01/03/2027' });
  await press('document-save');
  await editorCloses();
  expect(stored()).toMatchObject([
    { id: 'visa-1', fields: { number: '1234' }, issueDate: '2026-03-02', expiryDate: '2027-03-01' },
  ]);
  expect(screen.getByTestId('document-visa')).toHaveTextContent(/Partly filled.*Valid from/);
});

test('a draft comes back, and only an agreed discard drops it', async () => {
  const { account } = await openDocuments([sampleRecord('visa')]);
  await act(() => account.localValues.set('documentDraft:visa', { 'visa-1': { number: '765' } }));
  await press('document-visa');
  expect(screen.getByTestId('field-number')).toHaveDisplayValue('765');
  expect(screen.getByText(english.edit.draftRestored)).toBeOnTheScreen();
  await fill({ series: '24' });

  await press('header-back');
  await press('confirm-no');
  expect(account.localValues.get('documentDraft:visa')['visa-1']).toEqual({ number: '765', series: '24' });
  await press('header-back');
  await press('confirm-yes');
  await editorCloses();
  await press('document-visa');
  expect(screen.getByTestId('field-number')).toHaveDisplayValue('1234567');
});

test('editing one paper leaves the draft of another of its type alone', async () => {
  const receipt = (id) => ({ kind: 'document', id, body: { type: 'receipt', fields: { title: id } } });
  const { account } = await openDocuments([receipt('a'), receipt('b')]);
  await act(() => account.localValues.set('documentDraft:receipt', { a: { amount: '8900' } }));
  await press('document-b');
  await fill({ amount: '100' });
  await press('document-save');
  await editorCloses();
  await press('document-a');
  expect(screen.getByTestId('field-amount')).toHaveDisplayValue('8900');
});

test("another phone's edit of a different field survives an open editor", async () => {
  const { account, stored } = await openDocuments([sampleRecord('visa')]);
  await press('document-visa');
  await fill({ series: '24' });
  await act(() =>
    account.records.save('document', 'visa-1', sampleBody('visa', { number: '7654321', later: 'kept' })),
  );
  await press('document-save');
  await editorCloses();
  expect(stored()[0].fields).toMatchObject({ series: '24', number: '7654321', later: 'kept' });
});

test('a failed save is shown and keeps what was typed', async () => {
  const { account } = await openDocuments();
  jest.spyOn(account.records, 'saveAll').mockRejectedValueOnce(new Error('disk full'));
  await press('document-visa');
  await fill({ number: '1234567' });
  await press('document-save');
  expect(await screen.findByText('That did not work. Try again.')).toBeOnTheScreen();
  expect(screen.getByTestId('field-number')).toHaveDisplayValue('1234567');
});

test('a new one keeps the old as history, and deleting it brings the old back', async () => {
  const { stored } = await openDocuments([sampleRecord('visa', { expiryDate: '2027-01-01' })]);
  await press('document-visa');
  await press('document-renew');
  expect(screen.getByTestId('field-number')).toHaveDisplayValue('');
  await fill({ number: '7654321', validFrom: '2.1.2027', expiryDate: '12.1.2027' });
  await press('document-save');
  await editorCloses();
  expect(
    stored()
      .map(({ id }) => id)
      .sort(),
  ).toEqual(['visa-1', 'visa-2']);
  expect(screen.getByTestId('document-visa')).toHaveTextContent(/Until.*in 6 days/);

  await press('document-visa');
  await press('document-earlier');
  expect(screen.getByTestId('earlier-visa-1')).toHaveTextContent(/1234567.*Replaced/);
  await press('document-delete');
  await press('confirm-no');
  expect(stored()).toHaveLength(2);
  await press('document-delete');
  await press('confirm-yes');
  await editorCloses();
  expect(screen.getByTestId('document-visa')).toHaveTextContent(/Expired/);
  expect(stored().find(({ id }) => id === 'visa-2')).toMatchObject({
    fields: { number: '7654321' },
    trashedAt: expect.any(String),
  });
});

test("a replaced document's pages can still be opened", async () => {
  const policy = (id) => ({ kind: 'document', id, body: { type: 'insurance', fields: { number: id } } });
  const page = {
    documentId: 'insurance-1',
    imageId: '00000000-0000-4000-8000-000000000002',
    order: 1,
    width: 30,
    height: 40,
  };
  await renderApp({
    profile: { status: 'patent', citizenship: 'UZB', region: '77' },
    records: [policy('insurance-1'), policy('insurance-2'), { kind: 'page', id: 'old-page', body: page }],
    now: '2027-01-06T09:00:00Z',
  });
  for (const testId of [
    'tab-Documents',
    'document-insurance',
    'document-earlier',
    'earlier-insurance-1',
    'page-1',
  ]) {
    await userEvent.press(await screen.findByTestId(testId));
  }
  expect(await screen.findByTestId('viewer-position')).toHaveTextContent(/1 of 1/);
});

test('raising the months on a patent with recorded payments shows the sum and asks first', async () => {
  const body = {
    patentDocumentId: 'patent-1',
    patentNumber: '77 2600123456',
    patentIssueDate: '2026-12-10',
    paidOn: '2027-01-05',
    months: 2,
    amongTypedMonths: false,
  };
  const { stored } = await openDocuments([
    sampleRecord('patent'),
    { kind: 'manualPayment', id: 'paid', body },
  ]);
  await press('document-patent');
  await fill({ monthsPaid: '5' });
  expect(
    screen.getByText(/5 typed here \+ 2 in recorded payments = 7, paid through 9 July 2027/),
  ).toBeOnTheScreen();
  await press('document-save');
  await press('confirm-no');
  expect(stored()[0].fields.monthsPaid).toBe(3);
  await press('document-save');
  await press('confirm-yes');
  await editorCloses();
  expect(stored()[0].fields.monthsPaid).toBe(5);
});

test('a series and number pasted into one field go to their own', async () => {
  await openDocuments();
  await press('document-patent');
  await fill({ number: '77 № 123456789' });
  expect(screen.getByTestId('field-series')).toHaveDisplayValue('77');
  expect(screen.getByTestId('field-number')).toHaveDisplayValue('123456789');
});

test('next year’s patent typed over the old one is not taken as paid without a question', async () => {
  const { stored } = await openDocuments([
    sampleRecord('patent', { issueDate: '2026-01-05', monthsPaid: 12 }),
  ]);
  await press('document-patent');
  await fill({ number: '2700000001', issueDate: '05.01.2027' });
  await press('document-save');
  expect(await screen.findByText('Is it really paid through 4 January 2028?')).toBeOnTheScreen();
  await press('confirm-no');
  expect(stored()[0].issueDate).toBe('2026-01-05');
  await fill({ monthsPaid: '1' });
  expect(screen.getByText(/Paid through 4 February 2027/)).toBeOnTheScreen();
});

test('a patent that was paid after it lapsed is not simply shown as paid', async () => {
  const patent = sampleRecord('patent', { issueDate: '2026-12-01', monthsPaid: 1 });
  const late = { paidOn: '2027-01-03', months: 1, amongTypedMonths: false };
  const body = manualPaymentBody({ ...patent.body, id: patent.id }, late);
  await openDocuments([patent, { kind: 'manualPayment', id: 'late', body }], {
    ...profile,
    status: 'patent',
  });
  expect(within(screen.getByTestId('documents-screen')).getByText('The patent may have ended')).toBeTruthy();
  await press('document-patent');
  expect(within(screen.getByTestId('document-editor')).getByText('The patent may have ended')).toBeTruthy();
});
