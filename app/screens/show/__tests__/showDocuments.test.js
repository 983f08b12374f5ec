import { act, screen, userEvent, within } from '@testing-library/react-native';
import { paperWith, recordOf, sampleRecord } from '../../../../domain/documents/__tests__/samples.js';
import { renderApp } from '../../../testing/renderApp';

jest.setTimeout(120_000);

const profile = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2026-11-20' };
const open = (records, language) => renderApp({ profile, records, language, now: '2027-01-06T09:00:00Z' });
const press = async (testID) => userEvent.press(await screen.findByTestId(testID));
const inside = async (testID) => within(await screen.findByTestId(testID));

test('a worker who reads Hindi shows papers in Russian, offline, from Home', async () => {
  const page = {
    documentId: 'patent-1',
    imageId: '00000000-0000-4000-8000-000000000002',
    order: 0,
    width: 300,
    height: 200,
  };
  await open(
    [
      sampleRecord('passport', { surnameCyrillic: 'НАМУНАЕВ' }),
      sampleRecord('patent'),
      sampleRecord('insurance', { expiryDate: '2027-01-05' }),
      { kind: 'page', id: 'page-1', body: page },
    ],
    'hi',
  );
  await press('home-show');
  const shown = await inside('show-screen');
  for (const text of [
    'НАМУНАЕВ / NAMUNAEV',
    'Узбекистан',
    'Мужской',
    '20.05.1990',
    /не заменяют оригиналы/,
  ]) {
    expect(shown.getByText(text)).toBeTruthy();
  }
  expect(shown.queryByText('Срок действия истёк')).toBeNull();

  await press('show-patent');
  expect(shown.getByText('09.03.2027')).toBeTruthy();
  expect(shown.getAllByTestId('shown-page')).toHaveLength(1);

  await press('show-insurance');
  expect(shown.getByText('Срок действия истёк')).toBeTruthy();
});

test('an empty vault says what to add', async () => {
  await open([]);
  await press('tab-Documents');
  await press('documents-show');
  expect((await inside('show-empty')).getByText(/Add your passport/)).toBeTruthy();
});

test('a cross-check says what to do and opens the paper', async () => {
  await open([sampleRecord('patent'), sampleRecord('registration', { expiryDate: '2027-02-01' })]);
  await press('tab-Documents');
  await press('check-registrationEndsFirst');
  expect((await inside('finding-registrationEndsFirst')).getByText(/Ask your host/)).toBeTruthy();
  expect(await screen.findByTestId('field-address')).toBeTruthy();
});

test('all the receipts of this patent and no other stand beside it, private papers stay out, and Back takes the PIN', async () => {
  const payment = (day) => ({
    kind: 'manualPayment',
    id: `payment-${day}`,
    body: {
      patentDocumentId: 'patent-1',
      patentNumber: '77 2600123456',
      patentIssueDate: '2026-12-10',
      paidOn: `2027-01-0${day}`,
      months: 1,
      amongTypedMonths: false,
      receiptImageId: `00000000-0000-4000-8000-00000000000${day}`,
    },
  });
  const { services } = await open([
    sampleRecord('patent'),
    ...[1, 2, 3, 4].map(payment),
    {
      ...sampleRecord('patent', { number: '2500000001', issueDate: '2025-12-01', monthsPaid: 12 }),
      id: 'patent-2',
    },
    {
      ...payment(5),
      body: { ...payment(5).body, patentDocumentId: 'patent-2', patentIssueDate: '2025-12-01' },
    },
    recordOf(paperWith('receipt', 'lastYear', { issueDate: '2026-10-28', paidFor: 'patent' })),
    recordOf(paperWith('receipt', 'bank', { issueDate: '2026-12-09', paidFor: 'patent' })),
    recordOf(paperWith('receipt', 'private', { issueDate: '2027-01-05', title: 'Clinic' })),
    recordOf(paperWith('medicalCertificate', 'clinic', {})),
  ]);
  await act(() => services.session.get().account.lock.setPin('2580'));
  await press('home-show');
  await press('show-receipts');
  const shown = await inside('shown-receipts');
  expect(shown.getAllByText(/Оплата от/).map(({ props }) => props.children)).toEqual(
    [4, 3, 2, 1].map((day) => `Оплата от 0${day}.01.2027 за 1 мес.`),
  );
  expect(shown.getByTestId('shown-receipt')).toBeTruthy();
  expect(shown.queryAllByText('Clinic')).toEqual([]);
  expect(screen.queryByTestId('show-medicalCertificate')).toBeNull();

  await userEvent.press(shown.getAllByTestId('shown-page')[0]);
  await press('shown-viewer-close');
  expect(screen.queryByTestId('lock-screen')).toBeNull();
  await press('header-back');
  expect(screen.getByTestId('lock-screen')).toBeTruthy();
  expect(screen.queryByTestId('tab-Home')).toBeNull();
});
