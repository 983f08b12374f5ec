import { screen, userEvent, within } from '@testing-library/react-native';
import { sampleRecord } from '../../../../domain/documents/__tests__/samples.js';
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
  expect((await inside('check-registrationEndsFirst')).getByText(/Ask your host/)).toBeTruthy();
  await press('check-registrationEndsFirst-open');
  expect(await screen.findByTestId('field-address')).toBeTruthy();
});
