import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { sampleBody, sampleRecord } from '../../../../domain/documents/__tests__/samples.js';
import { renderApp } from '../../../testing/renderApp';

const profile = { status: 'visa', citizenship: 'IND', region: '77', entryDate: '2026-11-20' };
const press = async (testID) => userEvent.press(await screen.findByTestId(testID));

async function openWallet(records) {
  const { services } = await renderApp({ profile, records, now: '2027-01-06T09:00:00Z' });
  await press('tab-Documents');
  return services.session.get().account;
}

test('a card says that its renewal was begun and not saved, and opens that renewal', async () => {
  const { localValues } = await openWallet([sampleRecord('visa')]);
  expect(await screen.findByTestId('document-visa-state')).toHaveTextContent('CompleteUntil 31 October 2027');
  expect(screen.queryByTestId('document-visa-unsaved')).toBeNull();

  await act(() => localValues.set('documentDraft:visa', { 'visa-2': { number: '765' } }));
  expect(screen.getByTestId('document-visa-unsaved')).toHaveTextContent('The new one is not saved yet');
  await press('document-visa');
  expect(await screen.findByTestId('field-number')).toHaveDisplayValue('765');
  expect(screen.getByTestId('spot-number')).toHaveAccessibleName('At the top of the visa sticker.');
});

test('a deleted paper shows at its place and in search, and is restored from there', async () => {
  const trashedAt = '2027-01-05T09:00:00Z';
  await openWallet([{ kind: 'document', id: 'visa-1', body: { ...sampleBody('visa'), trashedAt } }]);
  expect(await screen.findByTestId('trashed-visa-1')).toHaveTextContent(/In the trash.*1234567/);

  await userEvent.paste(screen.getByTestId('documents-search'), '1234567');
  await screen.findByTestId('documents-found');
  await press('trashed-visa-1-restore');
  await waitFor(() => expect(screen.getByTestId('document-visa')).toHaveTextContent(/1234567.*Complete/));
  expect(screen.queryByTestId('trashed-visa-1')).toBeNull();
});
