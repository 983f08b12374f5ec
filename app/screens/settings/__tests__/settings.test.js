import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { mornings, pendingTimes, pressEach, renderInsuredWorker } from '../../../testing/insuredWorker';

const PASSWORD = 'correct horse 42';

async function openSettings(options) {
  const { services } = await renderInsuredWorker(options);
  await pressEach('tab-More', 'row-Settings');
  await waitFor(() => expect(pendingTimes()).toHaveLength(2));
  return () => services.session.get().account.records.get('user', 'profile');
}

/** A backend that answers account deletion and nothing else. */
async function deletionOnly(config) {
  if (!config.url.endsWith('/auth/delete-account'))
    throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  if (JSON.parse(config.data).password === PASSWORD) return { status: 200, data: {}, headers: {}, config };
  const response = { status: 403, data: { error: { code: 'wrongCredentials' } }, headers: {}, config };
  throw new AxiosError('Forbidden', 'ERR_BAD_REQUEST', config, null, response);
}

test('lead times and the notifications box change what is scheduled and listed', async () => {
  await openSettings();
  await pressEach('settings-scheduled', 'settings-lead-3', 'settings-lead-1');
  await waitFor(() => expect(pendingTimes()).toEqual(mornings('2027-01-06', '2027-01-10')));
  expect(await screen.findByText('10 January 2027, 9:00')).toBeTruthy();

  await pressEach('settings-notifications');
  expect(await screen.findByText(/Nothing is scheduled/)).toBeTruthy();
  expect(pendingTimes()).toEqual([]);

  await pressEach('header-back', 'tab-Home', 'reminder-banner-allow');
  await waitFor(() => expect(pendingTimes()).toHaveLength(2));
});

test('the language is saved in the profile and rewords the reminders', async () => {
  const profile = await openSettings();
  await pressEach('settings-language', 'settings-language-choice-ru', 'settings-scheduled');

  expect(await screen.findByText('Когда напоминать')).toBeTruthy();
  await waitFor(() => expect(screen.getAllByTestId('scheduled-reminder')[0]).toHaveTextContent(/страхов/i));
  expect(profile()).toMatchObject({ language: 'ru', status: 'patent' });
});

test('a new status and entry date are saved, and bring their reminders', async () => {
  const profile = await openSettings();
  await pressEach('settings-profile', 'profile-status-visa');
  fireEvent.changeText(screen.getByTestId('profile-entryDate'), '05.01.2027');
  await pressEach('profile-submit');

  await waitFor(() =>
    expect(profile()).toMatchObject({ status: 'visa', entryDate: '2027-01-05', region: '77' }),
  );
  await waitFor(() => expect(pendingTimes().length).toBeGreaterThan(2));
});

test('sign-out warns of unsynced edits and cancels every reminder', async () => {
  await openSettings();
  await pressEach('settings-sign-out');
  expect(await screen.findByText(/saved only on this phone/)).toBeTruthy();

  await pressEach('confirm-yes');
  await screen.findByTestId('auth-login');
  await waitFor(() => expect(pendingTimes()).toEqual([]));
});

test('deletion needs the right password, and then leaves no reminder behind', async () => {
  await openSettings({ adapter: deletionOnly });
  await pressEach('settings-delete', 'deletion-submit');
  await screen.findByText('Enter your password.');

  fireEvent.changeText(screen.getByTestId('deletion-password'), 'a wrong guess');
  await pressEach('deletion-submit');
  await screen.findByText('The password is wrong.');
  expect(pendingTimes()).toHaveLength(2);

  fireEvent.changeText(screen.getByTestId('deletion-password'), PASSWORD);
  await pressEach('deletion-submit');
  await screen.findByTestId('auth-login');
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toContain('reminders'));
  expect(pendingTimes()).toEqual([]);
});

test("Home's empty state leads straight to the entry date", async () => {
  await renderInsuredWorker();
  await pressEach('question-entryDate-answer');
  expect(await screen.findByTestId('profile-entryDate')).toBeVisible();
});
