import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { BackHandler } from 'react-native';
import { nextStamp } from '../../../../domain/sync/stamps.js';
import { addDays, dayAt } from '../../../../domain/calendar/index.js';
import { renderApp } from '../../../testing/renderApp';
import { formValuesOf, profileBody } from '../../../components/profile/profileValues';

const GRANT = { accessToken: 'access', refreshToken: 'refresh', user: { id: 'u1', login: 'botir' } };
const RECOVERY_CODE = 'ABCD-EFGH-JKMN-PQRS';

const refusal = (status, code) => new AxiosError(code, '', {}, {}, { status, data: { error: { code } } });
const rejectWith = (error) => jest.fn().mockRejectedValue(error);
const pulling = (changes) => () => ({
  cursor: 1,
  epoch: 'e',
  more: false,
  changes,
  rejected: [],
  serverTime: Date.now(),
});

/** Answers by path. Anything else has no signal. */
const answering = (routes) => async (config) => {
  if (!routes[config.url]) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  return { status: 200, config, data: await routes[config.url](JSON.parse(config.data ?? 'null')) };
};

const press = async (testID) => userEvent.press(await screen.findByTestId(testID));
const fill = async (testID, text) => userEvent.paste(await screen.findByTestId(testID), text);
const savedProfile = (services) => services.session.get().account.records.get('user', 'profile');

async function choose(testID, value) {
  await press(testID);
  await fill('select-search', value);
  await press(`option-${value}`);
}

async function submitAccount(password = 'long enough') {
  await fill('auth-login', 'botir');
  await fill('auth-password', password);
  await press('auth-submit');
}

async function renderProfileStage() {
  const { services } = await renderApp();
  await act(() => services.session.adopt(GRANT, { isNew: true }));
  return services;
}

test('a new worker goes from the language picker to Home, and the profile holds every answer', async () => {
  const adapter = answering({ '/auth/sign-up': () => ({ ...GRANT, recoveryCode: RECOVERY_CODE }) });
  const { services } = await renderApp({ language: null, adapter });
  const entryDate = addDays(dayAt(Date.now()), -200);

  await press('language-uz');
  await screen.findByText('Boshlashdan oldin');
  await press('change-language');
  await press('language-en');
  await screen.findByText('The authorities alone decide');
  await press('disclaimer-accept');
  await submitAccount();

  await screen.findByText(RECOVERY_CODE);
  expect(screen.getByTestId('recovery-continue')).toBeDisabled();
  await press('recovery-kept');
  await press('recovery-continue');

  await press('profile-status-patent');
  await choose('profile-citizenship', 'UZB');
  await choose('profile-region', '77');
  await fill('profile-entryDate', entryDate);
  await press('profile-holdsPermit');
  await press('profile-submit');
  await press('catch-up-registration-true');
  await press('catch-up-submit');

  await screen.findByTestId('tab-Home');
  expect(savedProfile(services)).toEqual({
    id: 'profile',
    language: 'en',
    status: 'patent',
    citizenship: 'UZB',
    region: '77',
    entryDate,
    holdsPermit: true,
    holdsPermitForEntry: entryDate,
    isCatchingUp: null,
    disclaimerAcceptedAt: services.settings.get().disclaimerAcceptedAt,
  });
});

test.each([
  ['another worker accepted it today', { disclaimerAcceptedBy: 'u0' }],
  ['it was accepted months ago', { disclaimerAcceptedAt: '2024-07-16T09:00:00.000Z' }],
])('a new worker accepts the disclaimer for themselves when %s', async (_, earlier) => {
  const { services } = await renderApp();
  await act(() => services.settings.update(earlier));
  const arrivedAt = Date.now();
  await act(() => services.session.adopt(GRANT, { isNew: true }));
  await press('disclaimer-accept');
  await press('profile-status-patent');
  await choose('profile-citizenship', 'UZB');
  await choose('profile-region', '77');
  await press('profile-submit');
  await waitFor(() =>
    expect(Date.parse(savedProfile(services)?.disclaimerAcceptedAt)).toBeGreaterThanOrEqual(arrivedAt),
  );
});

test('sign-up explains a short password, a slow server and a taken login, and keeps what was typed', async () => {
  const signUp = rejectWith(refusal(409, 'loginTaken'));
  signUp.mockRejectedValueOnce(new AxiosError('timeout', AxiosError.ECONNABORTED));
  await renderApp({ adapter: answering({ '/auth/sign-up': signUp }) });

  await submitAccount('short');
  await screen.findByText('Too short.');
  expect(signUp).not.toHaveBeenCalled();

  await submitAccount();
  await screen.findByTestId('auth-start-locally');
  await press('auth-submit');
  await screen.findByText('This login is taken. If it is yours, sign in.');
  expect(signUp).toHaveBeenLastCalledWith({ login: 'botir', password: 'long enough', willConfirmCode: true });
});

test('a wrong password leads to recovery, which does not reuse the wrong guess', async () => {
  const wrong = rejectWith(refusal(401, 'wrongCredentials'));
  await renderApp({ adapter: answering({ '/auth/sign-in': wrong, '/auth/recover': wrong }) });

  await press('auth-mode-signIn');
  await submitAccount();
  await screen.findByText('The login or password is wrong.');
  await press('auth-mode-recover');
  expect(screen.getByTestId('auth-password')).toHaveDisplayValue('');

  await fill('auth-recoveryCode', RECOVERY_CODE);
  await submitAccount();
  await screen.findByText('The login or recovery code is wrong.');
});

test('after sign-in no profile can be typed until the one on the server has arrived', async () => {
  const routes = { '/auth/sign-in': () => GRANT };
  const { services } = await renderApp({ adapter: answering(routes) });
  await press('auth-mode-signIn');
  await submitAccount();

  await screen.findByText('Loading your data');
  await screen.findByText('No connection. Check the internet and try again.');
  expect(screen.queryByTestId('profile-submit')).toBeNull();

  const body = { status: 'visa', citizenship: 'IND', region: '78' };
  const stamp = nextStamp({ now: Date.UTC(2025, 0), after: null, deviceId: 'other' });
  const retry = screen.getByTestId('first-sync-retry');
  routes['/sync'] = pulling([{ kind: 'user', id: 'profile', body, stamp, deleted: false }]);
  await userEvent.press(retry);

  await screen.findByTestId('tab-Home');
  expect(savedProfile(services)).toMatchObject(body);
});

test.each([true, false])('the sample worker is offered only in demo mode (demo: %s)', async (demo) => {
  const { services } = await renderApp({ adapter: answering({ '/config': () => ({ demo }) }) });
  await act(() => services.serverConfig.refresh());
  await screen.findByTestId('auth-submit');
  expect(screen.queryAllByTestId('auth-demo')).toHaveLength(demo ? 1 : 0);
});

test('missing answers and a bad entry date block the profile; an unusual status only warns', async () => {
  const services = await renderProfileStage();
  await press('profile-submit');
  expect(await screen.findAllByText('Choose one.')).toHaveLength(3);

  await press('profile-status-eaeu');
  expect(screen.queryByTestId('profile-holdsPermit')).toBeNull();
  await choose('profile-citizenship', 'TJK');
  await choose('profile-region', '77');
  expect(screen.getByTestId('profile-status-warning')).toHaveTextContent(/Tajikistan.*patent/i);

  for (const [typed, message] of [
    ['07.01.2099', /has not come yet/],
    ['30.02.2026', /Enter a real date/],
  ]) {
    await fill('profile-entryDate', typed);
    await press('profile-submit');
    await screen.findByText(message);
    expect(savedProfile(services)).toBeFalsy();
  }

  await userEvent.clear(screen.getByTestId('profile-entryDate'));
  await press('profile-submit');
  await screen.findByTestId('tab-Home');
  expect(savedProfile(services)).toMatchObject({ status: 'eaeu', citizenship: 'TJK', entryDate: null });
});

test('"I already have my patent" shows ticked only while it counts, and can be ticked again after a new entry', () => {
  const saved = (profile, changes) =>
    profileBody({ profile, values: { ...formValuesOf(profile), ...changes }, settings: {} });
  const answerIn = (profile) => [formValuesOf(profile).holdsPermit, profile.holdsPermitForEntry];
  const holder = saved(null, { status: 'patent', entryDate: '2024-03-01', holdsPermit: true });
  expect(answerIn(saved(holder, { entryDate: '2024-02-20' }))).toEqual([true, '2024-02-20']);
  expect(answerIn(saved(holder, { status: 'eaeu' }))).toEqual([false, null]);
  expect(answerIn({ ...holder, entryDate: null })).toEqual([false, '2024-03-01']);

  const back = saved(holder, { entryDate: '2025-01-03' });
  expect(answerIn(saved(back, { region: '78' }))).toEqual([false, '2024-03-01']);
  expect(answerIn(saved(back, { holdsPermit: true }))).toEqual([true, '2025-01-03']);
});

test("Android's Back steps through the stages, and leaves the app only from the first", async () => {
  const handlers = [];
  const listening = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  const back = () => act(async () => handlers.some((handler) => handler()));
  await renderApp();
  await press('auth-mode-signIn');
  await press('auth-mode-recover');
  for (const sight of ['auth-mode-recover', 'disclaimer-accept', 'language-en']) {
    await back();
    expect(screen.getByTestId(sight)).toBeTruthy();
  }
  expect(handlers).toEqual([]);

  await press('language-en');
  await press('change-language');
  await back();
  expect(screen.getByTestId('auth-submit')).toBeTruthy();
  listening.mockRestore();
});
