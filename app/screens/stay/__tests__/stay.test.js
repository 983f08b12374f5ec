import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import i18next from 'i18next';
import { Modal } from 'react-native';
import { renderApp } from '../../../testing/renderApp';

const profile = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-04-01' };

function addTrip(entry, exit) {
  fireEvent.changeText(screen.getByTestId('trip-entryDate'), entry);
  fireEvent.changeText(screen.getByTestId('trip-exitDate'), exit);
  fireEvent.press(screen.getByTestId('trip-add'));
}

test('acceptance 5: trips of 85 days in the window leave 5, with the last permitted day', async () => {
  await renderApp({ profile, now: '2027-04-25T12:00:00' });
  fireEvent.press(screen.getByTestId('tab-More'));
  fireEvent.press(await screen.findByTestId('row-Stay'));
  await screen.findByText('Until 29 June 2027');

  addTrip('01.03.2027', '01.01.2027');
  await screen.findByText('The exit cannot be before the entry.');
  addTrip('01.01.2027', '01.03.2027');
  await screen.findByText('5 of 90 left in this window');
  expect(screen.getByText('Until 30 April 2027')).toBeTruthy();

  fireEvent.press(screen.getByTestId('trip-delete-2027-01-01'));
  fireEvent.press(await screen.findByTestId('confirm-yes'));
  expect(await screen.findByText('65 of 90 left in this window')).toBeTruthy();
});

async function moveEntryTo(day) {
  const done = { kind: 'step', id: 'medical', body: { state: 'done', forEntry: profile.entryDate } };
  const holder = { ...profile, holdsPermit: true, holdsPermitForEntry: profile.entryDate };
  const { services } = await renderApp({ profile: holder, records: [done], now: '2027-04-25T12:00:00' });
  fireEvent.press(screen.getByTestId('tab-More'));
  fireEvent.press(await screen.findByTestId('row-Stay'));
  fireEvent.press(await screen.findByTestId('trip-current'));
  fireEvent.changeText(await screen.findByTestId('profile-entryDate'), day);
  fireEvent.press(screen.getByTestId('profile-submit'));
  await screen.findByText('Did you leave Russia?');
  return services.session.get().account.records;
}

test('a later entry date keeps the trip before it', async () => {
  const records = await moveEntryTo('20.04.2027');
  fireEvent.changeText(screen.getByTestId('leaving-exitDate'), '21.04.2027');
  fireEvent.press(screen.getByTestId('leaving-save'));
  await screen.findByText('The new entry cannot be before the exit.');
  fireEvent.changeText(screen.getByTestId('leaving-exitDate'), '10.04.2027');
  fireEvent.press(screen.getByTestId('leaving-save'));

  await waitFor(() =>
    expect(records.list('trip')).toMatchObject([{ entryDate: '2027-04-01', exitDate: '2027-04-10' }]),
  );
  expect(records.get('user', 'profile')).toMatchObject({
    entryDate: '2027-04-20',
    holdsPermitForEntry: '2027-04-01',
  });
});

test('a corrected entry date makes no trip, and what was done stays done', async () => {
  const records = await moveEntryTo('02.04.2027');
  fireEvent.press(screen.getByTestId('leaving-mistake'));

  await waitFor(() => expect(records.get('step', 'medical').forEntry).toBe('2027-04-02'));
  expect(records.get('user', 'profile')).toMatchObject({
    entryDate: '2027-04-02',
    holdsPermitForEntry: '2027-04-02',
  });
  expect(records.list('trip')).toEqual([]);
});

test('a failed save is told inside the dialog, which covers the messages of the screen', async () => {
  await moveEntryTo('20.04.2027');
  const fullDisk = jest.spyOn(Database.prototype, 'prepare').mockImplementation(() => {
    throw new Error('database or disk is full');
  });
  fireEvent.press(screen.getByTestId('leaving-mistake'));
  await within(screen.UNSAFE_getByType(Modal)).findByText(i18next.t('common.errors.storageFull'));
  fullDisk.mockRestore();
});
