import { fireEvent, screen } from '@testing-library/react-native';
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
