import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, Modal, Share } from 'react-native';
import { sampleRecord } from '../../../../domain/documents/__tests__/samples.js';
import { withSystemScreen } from '../../../utils/systemScreens';
import { passText } from '../../../utils/passText';
import { pressEach } from '../../../testing/insuredWorker';
import { renderApp } from '../../../testing/renderApp';
import { maskedLogin } from '../maskedLogin';

const profile = { status: 'visa', citizenship: 'IND', region: '77', entryDate: '2026-11-20' };
const listeners = new Set();
const become = (state) => act(async () => [...listeners].forEach((listener) => listener(state)));
const typePin = (pin) => pressEach(...[...pin].map((digit) => `pin-${digit}`));
const isLocked = () => Boolean(screen.queryByTestId('lock-screen'));

async function unlock() {
  await typePin('2580');
  await waitFor(() => expect(isLocked()).toBe(false));
}

async function openWithPin() {
  listeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const { services } = await renderApp({ profile, now: '2027-01-06T09:00:00Z' });
  const { account } = services.session.get();
  await act(() => account.lock.setPin('2580'));
  return account;
}

test('the app switcher sees a cover, and the background locks screens and dialogs, which keep all but a password', async () => {
  await openWithPin();
  await pressEach('tab-More', 'row-Settings', 'settings-recovery');
  await userEvent.type(await screen.findByTestId('new-code-password'), 'half');

  await become('inactive');
  expect(screen.getByTestId('privacy-cover')).toBeTruthy();
  await become('active');
  expect(isLocked()).toBe(false);

  const onBack = jest.spyOn(BackHandler, 'addEventListener');
  await become('background');
  await become('active');
  // These queries see what a screen reader sees.
  expect(screen.queryByTestId('settings-pin')).toBeNull();
  expect(screen.queryByTestId('new-code-password', { includeHiddenElements: true })).toBeNull();
  expect(onBack.mock.lastCall[1]()).toBe(true);

  await typePin('1111');
  await screen.findByText('Wrong PIN. Try again.');
  await unlock();
  expect(screen.getByTestId('new-code-password').props.value).toBe('');
});

test('the lock shows little of the login, forgets a typed password, and signs out to an empty form', async () => {
  await openWithPin();
  await become('background');
  await become('active');
  expect(screen.getByTestId('lock-screen')).toHaveTextContent(/wo•••/);
  expect(screen.getByTestId('lock-screen')).not.toHaveTextContent(/worker/);

  await pressEach('pin-forgot');
  await userEvent.paste(screen.getByTestId('pin-reset-password'), 'correct horse 42');
  await become('background');
  await become('active');
  expect(screen.getByTestId('pin-reset-password')).toHaveDisplayValue('');

  await pressEach('lock-sign-out', 'confirm-yes');
  expect(await screen.findByTestId('auth-login')).toHaveDisplayValue('');
});

test.each([
  ['+7 (900) 123-45-67', '•••67'],
  ['botir@example.com', 'bo•••'],
  ['Али', 'А•••'],
])('the login %s is shown as %s', (login, shown) => expect(maskedLogin(login)).toBe(shown));

test.each([
  ['a minute', 60_000, false],
  ['ten minutes', 600_000, true],
  ['a clock set back', -60_000, true],
])('a trip to the camera that ends after %s', async (_, elapsed, locks) => {
  await openWithPin();
  await withSystemScreen(async () => {
    await become('background');
    jest.setSystemTime(Date.now() + elapsed);
  });
  await become('active');
  expect(isLocked()).toBe(locks);
});

test('sending a link takes no PIN, though Android answers before it leaves, but the next absence does', async () => {
  await openWithPin();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await passText('https://example.test/s/token');
  await become('background');
  await become('active');
  expect(isLocked()).toBe(false);
  await become('background');
  expect(isLocked()).toBe(true);
});

test('a dialog beneath the share sheet is emptied by the lock, and closes only after the sheet', async () => {
  const { records, lock } = await openWithPin();
  let closeSheet;
  jest.spyOn(Share, 'share').mockReturnValue(new Promise((resolve) => (closeSheet = resolve)));
  await act(() => records.saveAll([sampleRecord('passport')]));
  await pressEach('tab-More', 'row-Checks', 'check-official-inn', 'check-copy-birthDate');
  await act(async () => lock.lockNow());
  expect(screen.queryByTestId('check-official', { includeHiddenElements: true })).toBeNull();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
  await act(async () => closeSheet());
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test('changing or removing the PIN takes the current one, and a new one is typed twice', async () => {
  await openWithPin();
  await pressEach('tab-More', 'row-Settings', 'settings-pin');
  await screen.findByText('Enter your current PIN');
  expect(screen.queryByTestId('pin-off')).toBeNull();
  await typePin('2580');
  await screen.findByText('Choose a new PIN');
  await typePin('1234');
  await screen.findByText('Enter it again');
  await typePin('1235');
  await screen.findByText(/The two PINs differ/);
  await pressEach('pin-off');
  await screen.findByText(/Anyone holding the phone/);
  await become('background');
  expect(isLocked()).toBe(false);
});
