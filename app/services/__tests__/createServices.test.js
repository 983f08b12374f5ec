import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { defaultReference } from '../../../domain/reference/index.js';
import { createServices } from '../createServices';
import { secrets } from '../platform/secrets';
import { newCheck } from '../session/secretChecks';
import { createScriptedBackend, PASSWORD } from './scriptedBackend';

const PASSPORT = { type: 'passport', fields: { number: 'FA0012345' }, expiryDate: '2034-05-19' };

let backend, services;

async function launch() {
  services?.stop();
  services = await createServices({ apiUrl: 'http://backend.test', adapter: backend.adapter });
}

const account = () => services.session.get().account;
const documentIds = () =>
  account()
    .records.list('document')
    .map(({ id }) => id);
const savePassport = () => account().records.save('document', 'passport-1', PASSPORT);
const sync = () => account().sync.syncNow();

async function signIn(login, password = PASSWORD) {
  await services.session.signIn({ login, password });
  await sync();
}

const signedOut = () =>
  new Promise((resolve) => services.session.subscribe(({ user }) => !user && setTimeout(resolve)));

beforeEach(async () => {
  backend = createScriptedBackend();
  await launch();
});

afterEach(() => {
  services.stop();
  jest.useRealTimers();
});

describe('accounts', () => {
  test('with an expired token and no signal, documents open and can be edited', async () => {
    await signIn('botir');
    await savePassport();
    backend.accessTokens.clear();
    backend.isOnline = false;
    await launch();

    expect(account().records.get('document', 'passport-1')).toEqual({ id: 'passport-1', ...PASSPORT });
    await account().records.save('document', 'insurance-1', { type: 'insurance', fields: {} });
    await sync();
    expect(account().sync.get().state).toBe('savedOnPhone');

    backend.isOnline = true;
    await sync();
    expect(backend.pushedBy('botir')).toContain('insurance-1');
    expect(account().sync.get().state).toBe('synced');
  });

  test("the next worker sees and uploads nothing of the first's, whose queue is kept", async () => {
    await signIn('botir');
    backend.isOnline = false;
    await savePassport();
    await account().localValues.set('draft', 'FA00');
    await services.session.signOut();

    backend.isOnline = true;
    await signIn('farid');
    expect(documentIds()).toEqual([]);
    expect(account().localValues.get('draft')).toBeUndefined();
    await services.session.signOut();

    await signIn('botir');
    expect(account().localValues.get('draft')).toBe('FA00');
    expect(backend.pushedBy('farid')).toEqual([]);
    expect(backend.pushedBy('botir')).toEqual(['passport-1']);
  });

  test("a sync under way never takes the next account's token, nor replaces it", async () => {
    await signIn('botir');
    await savePassport();
    backend.accessTokens.clear();
    let release;
    const held = new Promise((resolve) => (release = resolve));
    backend.beforeAnswer = ({ data }) => data?.changes?.length > 0 && held;
    const underWay = sync();

    await signIn('farid');
    release();
    await underWay;

    expect(backend.pushedBy('farid')).toEqual([]);
    await launch();
    expect(services.session.get().user.login).toBe('farid');
  });

  test('requests that meet an expired token share one refresh, whose tokens survive a relaunch', async () => {
    await signIn('botir');
    backend.accessTokens.clear();
    await Promise.all([account().client.get('/me'), account().client.get('/me'), sync()]);
    await launch();
    await account().client.get('/me');
    expect(backend.requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
  });

  test('a refused token leads to sign-in, where only the password opens the data offline', async () => {
    await signIn('botir');
    await savePassport();
    backend.accessTokens.clear();
    backend.refreshTokens.clear();
    await Promise.all([signedOut(), sync()]);

    backend.isOnline = false;
    await launch();
    expect(services.session.get()).toMatchObject({ user: null, tokenRefused: true, lastLogin: 'botir' });
    await expect(signIn('botir', 'another password')).rejects.toMatchObject({ code: 'wrongCredentials' });
    await expect(signIn('farid')).rejects.toMatchObject({ code: 'offline' });
    await signIn(' BOTIR ');
    expect(documentIds()).toEqual(['passport-1']);

    backend.isOnline = true;
    await sync();
    expect(backend.pushedBy('botir')).toEqual(['passport-1']);
  });

  test('an account opened offline stays open through a relaunch, until the signal returns', async () => {
    await signIn('botir');
    await services.session.signOut();
    backend.isOnline = false;
    await signIn('botir');
    await launch();
    await sync();
    await savePassport();
    expect(documentIds()).toEqual(['passport-1']);

    backend.isOnline = true;
    await Promise.all([signedOut(), sync()]);
    expect(services.session.get().tokenRefused).toBe(true);
  });

  test('offline guesses at a password must wait, also after a relaunch or a change of date', async () => {
    await signIn('botir');
    await services.session.signOut();
    backend.isOnline = false;
    for (let guess = 0; guess < 5; guess += 1) {
      await expect(signIn('botir', 'a guess')).rejects.toMatchObject({ code: 'wrongCredentials' });
    }
    await launch();
    const tomorrow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 86_400_000);
    await expect(signIn('botir')).rejects.toMatchObject({ code: 'tooManyAttempts' });
    tomorrow.mockRestore();

    const { now } = performance;
    performance.now = () => now() + 31_000;
    await signIn('botir').finally(() => (performance.now = now));
    expect(services.session.get().user.login).toBe('botir');
  });

  test("a stranger's guesses at the lock's password hold up its owner only while there is no signal", async () => {
    await signIn('botir');
    const prove = (password) => services.session.provePassword({ password });
    for (let guess = 0; guess < 5; guess += 1) {
      await expect(prove('a guess')).rejects.toMatchObject({ code: 'wrongCredentials' });
    }
    backend.isOnline = false;
    await expect(prove(PASSWORD)).rejects.toMatchObject({ code: 'tooManyAttempts' });
    backend.isOnline = true;
    await expect(prove('a guess')).rejects.toMatchObject({ code: 'wrongCredentials' });
    await expect(prove(PASSWORD)).resolves.toBeUndefined();
  });

  test("deleting an account wipes its data and its password check, and nobody else's", async () => {
    await signIn('farid');
    await savePassport();
    await signIn('botir');
    await savePassport();
    await expect(services.session.deleteAccount({ password: 'wrong' })).rejects.toMatchObject({
      code: 'wrongCredentials',
    });
    expect(documentIds()).toEqual(['passport-1']);

    await services.session.deleteAccount({ password: PASSWORD });
    expect(services.session.get()).toMatchObject({ user: null, lastLogin: null });
    expect(await SecureStore.getItemAsync('session')).toBeNull();
    backend.isOnline = false;
    await expect(signIn('botir')).rejects.toMatchObject({ code: 'offline' });
    await signIn('farid');
    expect(documentIds()).toEqual(['passport-1']);
    backend.isOnline = true;
    await signIn('botir');
    expect(documentIds()).toEqual([]);
  });

  test('an account that was deleted on another phone is wiped at the next contact', async () => {
    await signIn('botir');
    await savePassport();
    backend.accessTokens.clear();
    backend.deletedLogins.push('botir');
    await Promise.all([signedOut(), sync()]);

    expect(services.session.get()).toMatchObject({
      deletedElsewhere: true,
      tokenRefused: false,
      lastLogin: null,
    });
    backend.isOnline = false;
    await expect(signIn('botir')).rejects.toMatchObject({ code: 'offline' });
    backend.isOnline = true;
    await signIn('botir');
    expect(documentIds()).toEqual([]);
  });

  test('a signed-out copy is erased when its account is deleted, while another worker goes on', async () => {
    await signIn('botir');
    await savePassport();
    await signIn('farid');
    await savePassport();
    backend.deletedLogins.push('botir');
    await services.session.checkStanding();
    expect(documentIds()).toEqual(['passport-1']);

    await signIn('botir');
    expect(documentIds()).toEqual([]);
  });

  test.each([
    ['passwordChanged', false],
    ['current', true],
    ['unknown', true],
  ])('after the standing "%s", the old password opens the copy offline: %s', async (standing, opens) => {
    await signIn('botir');
    await services.session.signOut();
    backend.standing = standing;
    await services.session.checkStanding();
    backend.isOnline = false;
    await launch();
    await signIn('botir').catch(() => {});
    expect(Boolean(account())).toBe(opens);
  });

  test('a recovery code outlives relaunches until it is written down, and is forgotten once confirmed', async () => {
    await services.session.signUp({ login: 'botir', password: PASSWORD });
    backend.isOnline = false;
    await launch();
    expect(account().recoveryCode.get().code).toBe('AAAA-BBBB');
    await account().recoveryCode.confirm();

    backend.isOnline = true;
    await launch();
    await account().recoveryCode.sendConfirmation();
    expect(account().recoveryCode.get()).toMatchObject({ code: null, isOwed: false });
    expect(account().localValues.get('recoveryCode')).toBeUndefined();
  });

  test('a new code is owed when the written one was replaced, or the reply with a new one was lost', async () => {
    const failOn = (path, failure) =>
      (backend.beforeAnswer = ({ url }) => url === path && Promise.reject(failure));
    await services.session.signUp({ login: 'botir', password: PASSWORD });
    failOn('/auth/confirm-recovery-code', {
      response: { status: 409, data: { error: { code: 'recoveryCodeReplaced' } } },
    });
    await account().recoveryCode.confirm();
    await account().recoveryCode.sendConfirmation();
    expect(account().recoveryCode.get().isOwed).toBe(true);

    await signIn('farid');
    failOn('/auth/recovery-code', new Error('Network Error'));
    await expect(account().recoveryCode.replace({ password: PASSWORD })).rejects.toMatchObject({
      code: 'offline',
    });
    await launch();
    expect(account().recoveryCode.get().isOwed).toBe(true);
  });

  test('a worker who began with no signal gets their account by itself, and its code waits for a tap', async () => {
    backend.isOnline = false;
    await services.session.startLocally({ login: 'botir', password: PASSWORD });
    await savePassport();
    await services.session.signOut();
    await expect(
      services.session.startLocally({ login: 'Botir', password: 'another one' }),
    ).rejects.toMatchObject({ code: 'loginTaken' });
    await expect(signIn('botir', 'a guess')).rejects.toMatchObject({ code: 'wrongCredentials' });
    await signIn('botir');

    backend.isOnline = true;
    await sync();
    expect(backend.pushedBy('botir')).toEqual(['passport-1']);
    expect(account().recoveryCode.get()).toMatchObject({ code: 'AAAA-BBBB', isDeferred: true });
    await services.session.signOut();
    await signIn('botir');
    expect(documentIds()).toEqual(['passport-1']);
  });

  test("0.2.0's session and password check still open the account offline", async () => {
    const user = { id: 'id-botir', login: 'botir' };
    const checkName = `passwordCheck.${bytesToHex(sha256(Buffer.from('botir')))}`;
    await SecureStore.setItemAsync(checkName, JSON.stringify({ ...(await newCheck(PASSWORD)), user }));
    await SecureStore.setItemAsync('session', JSON.stringify({ user, tokens: { refreshToken: 'old' } }));
    // As a browser does.
    jest.spyOn(secrets, 'listNames').mockReturnValueOnce([checkName]);
    backend.isOnline = false;
    await launch();
    await savePassport();
    await services.session.signOut();
    await launch();
    await signIn('botir');
    expect(documentIds()).toEqual(['passport-1']);
    expect(await SecureStore.getItemAsync(checkName)).toBeNull();
  });

  test.each([
    ['every entry', undefined, null],
    ["only the store's key", ['storeKey'], 'botir'],
  ])('a Keystore fault that takes %s is told, and the store is pulled anew', async (_, keys, login) => {
    await signIn('botir');
    expect(services.settings.get().wasStoreLost).toBe(false);
    jest.requireMock('expo-secure-store').failKeystore(keys);
    await launch();
    await account()?.sync.syncNow();
    await launch();
    expect(services.settings.get().wasStoreLost).toBe(true);
    expect(new Directory(Paths.document, 'SQLite').list()).toHaveLength(1);
    expect(services.session.get().user?.login ?? null).toBe(login);

    await (login ? sync() : signIn('botir'));
    expect(account().sync.get()).toMatchObject({ state: 'synced', firstSyncDone: true });
  });

  test('start-up does not wait for a backend that never answers', async () => {
    await signIn('botir');
    await savePassport();
    backend.beforeAnswer = () => new Promise(() => {});
    await launch();
    expect(documentIds()).toEqual(['passport-1']);
  });

  test.each([
    ['timeout', () => Promise.reject(Object.assign(new Error('slow'), { code: 'ECONNABORTED' }))],
    ['offline', async () => ({ status: 200, headers: {}, data: '<html>Wi-Fi sign-in</html>' })],
    ['offline', () => Promise.reject({ response: { status: 401, data: 'Proxy sign-in' } })],
  ])("an answer that is not the backend's gives %s", async (code, adapter) => {
    backend.adapter = adapter;
    await launch();
    await expect(signIn('botir')).rejects.toMatchObject({ code });
  });
});

describe('records', () => {
  beforeEach(() => signIn('botir'));

  test('one invalid body saves nothing, and the error names the field', async () => {
    const edits = [
      { kind: 'document', id: 'passport-1', body: PASSPORT },
      { kind: 'user', id: 'profile', body: { entryDate: '2027-02-30' } },
    ];
    await expect(account().records.saveAll(edits)).rejects.toMatchObject({ field: 'body.entryDate' });
    expect(documentIds()).toEqual([]);
  });

  test('a list keeps its identity until one of its records changes', async () => {
    await savePassport();
    const { records } = account();
    const documents = records.list('document');
    await records.save('user', 'profile', { id: 'profile', status: 'patent' });
    await sync();
    expect(records.list('document')).toBe(documents);
    expect(backend.requests.at(-1).data.changes.at(-1).body).toEqual({ status: 'patent' });
    await records.remove('document', 'passport-1');
    expect(records.list('document')).toEqual([]);
  });

  test('edits go out together, and a failed sync is retried by itself with growing waits', async () => {
    jest.useFakeTimers();
    const start = Date.now();
    const attempts = [];
    backend.beforeAnswer = () => {
      if (attempts.push(Date.now() - start) < 3) throw new Error('Network Error');
    };
    await savePassport();
    await savePassport();
    await jest.advanceTimersByTimeAsync(40_000);
    expect(attempts).toEqual([500, 2500, 6500, 36_500]);
    expect(account().sync.get().state).toBe('synced');
  });
});

describe('what the phone keeps', () => {
  test('settings, server configuration and newer tables survive an offline relaunch', async () => {
    backend.reference = { ...defaultReference, version: defaultReference.version + 1 };
    await signIn('botir');
    await services.settings.update({ language: 'tg' });
    backend.isOnline = false;
    await launch();
    expect(services.settings.get()).toMatchObject({ language: 'tg' });
    expect(services.serverConfig.get().demo).toBe(true);
    expect(services.reference.get().version).toBe(defaultReference.version + 1);
  });

  test('reminder settings that 0.2.0 kept for the phone go to its workers, and not to a new one', async () => {
    const chosen = { reminderDays: [3], notificationsOn: false };
    await signIn('botir');
    await savePassport();
    await services.settings.update(chosen);
    await launch();
    expect(account().localValues.get('reminderSettings')).toEqual(chosen);
    await signIn('farid');
    expect(account().localValues.get('reminderSettings')).toEqual({
      reminderDays: [30, 7, 1],
      notificationsOn: true,
    });
  });

  test('malformed tables are not taken', async () => {
    backend.reference = { version: defaultReference.version + 1 };
    await signIn('botir');
    expect(services.reference.get()).toBe(defaultReference);
  });

  test('today rolls over at local midnight, and on return from the background', async () => {
    services.stop();
    jest.useFakeTimers({ now: new Date(2027, 0, 31, 23, 59, 50) });
    await launch();
    expect(services.today.get()).toBe('2027-01-31');
    jest.advanceTimersByTime(10_000);
    expect(services.today.get()).toBe('2027-02-01');

    jest.setSystemTime(new Date(2027, 1, 5, 8));
    AppState.addEventListener.mock.lastCall[1]('active');
    expect(services.today.get()).toBe('2027-02-05');
  });
});

test('installing the app again is no way past the PIN, though iOS keeps the keychain', async () => {
  await signIn('worker');
  await account().lock.setPin('2580');
  await AsyncStorage.clear();
  jest.requireMock('expo-sqlite').forgetDatabases();
  await launch();
  expect(services.session.get()).toMatchObject({ user: null, lastLogin: null });
});

test('a launch clears the cache but for a photo that waits to be filed, and deleting the account clears all', async () => {
  const paths = [
    'Camera/a.jpg',
    'ImageManipulator/a.jpg',
    'ImagePicker/a.jpg',
    'Print/a.pdf',
    'Export/a.zip',
    'Import/a.zip',
  ];
  const litter = () =>
    paths.forEach((path) => new File(Paths.cache, path).create({ intermediates: true, overwrite: true }));
  const left = () => paths.filter((path) => new File(Paths.cache, path).exists);
  await signIn('worker');
  litter();
  await launch();
  expect(left()).toEqual(['ImagePicker/a.jpg']);

  litter();
  await services.session.deleteAccount({ password: PASSWORD });
  expect(left()).toEqual([]);
});
