import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { sampleRecord } from '../../../../domain/documents/__tests__/samples.js';
import english from '../../../../languages/en/screens/common.json';
import { intakeOf } from '../../../services/intake/intakeOf';
import { cachedFile } from '../../../testing/cachedFile';
import { renderApp } from '../../../testing/renderApp';
import { serverWriting } from '../../../testing/serverWriting';

jest.mock('expo-camera', () => require('../../../testing/cameraMock'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const profile = { status: 'visa', citizenship: 'IND', region: '77', entryDate: '2026-11-20' };

/** A stand-in manipulator whose "JPEG" is the text of its size, such as `2000x1500`. */
function manipulate(uri) {
  const source = uri.startsWith('data:') ? atob(uri.split(',')[1]) : uri;
  let [width, height] = source.match(/\d+/g)?.map(Number) ?? [];
  const saveAsync = async () => ({ uri: cachedFile(Buffer.from(`${width}x${height}`)), width, height });
  return {
    resize: (size) => ({ width, height } = size),
    rotate: () => ([width, height] = [height, width]),
    renderAsync: async () =>
      width ? { width, height, saveAsync, release() {} } : Promise.reject(new Error('Undecodable')),
    release() {},
  };
}

async function openPassport() {
  ImageManipulator.manipulate.mockImplementation(manipulate);
  const { services } = await renderApp({ profile });
  const press = async (testId) => userEvent.press(await screen.findByTestId(testId));
  await press('tab-Documents');
  await press('document-passport');
  return { press, account: services.session.get().account };
}

test('a large photo is shrunk, stored and rotated, and bad files beside it are named', async () => {
  const { press, account } = await openPassport();
  picker.launchImageLibraryAsync.mockResolvedValue({
    assets: [
      { uri: 'file:///broken', fileName: 'broken.heic' },
      { uri: 'file:///9x9', fileName: 'vast.png', fileSize: 60 * 1024 * 1024 },
      { uri: 'file:///8000x6000' },
    ],
  });
  const storedPage = () => account.records.list('page')[0];
  const storedText = async () => String.fromCharCode(...(await account.images.bytes(storedPage().imageId)));

  await press('pages-gallery');
  await screen.findByTestId('page-1-savedOnPhone');
  expect(screen.getAllByTestId('pages-failure')).toHaveLength(2);
  expect(screen.getByText(/over 50 MB/)).toBeTruthy();
  expect(await storedText()).toBe('2000x1500');
  expect(await account.images.thumbnailUri(storedPage().imageId)).toContain(btoa('240x180'));

  await press('page-1');
  await press('viewer-rotate');
  await waitFor(() => expect(storedPage()).toMatchObject({ width: 1500, height: 2000 }));
  expect(await storedText()).toBe('1500x2000');
});

test('a denied camera leads to the gallery, and both denied to the settings', async () => {
  const { press } = await openPassport();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  picker.launchImageLibraryAsync.mockRejectedValue(new Error('Restricted'));
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await press('pages-camera');
  await screen.findByText(/Choose a photo from the gallery/);
  await press('capture-gallery');
  await screen.findByText(/The camera and the gallery are not available/);
  await press('capture-settings');
  expect(openSettings).toHaveBeenCalled();
});

test('a photo chosen while Android killed the app is filed under its document at the next launch', async () => {
  const { press } = await openPassport();
  picker.launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
  await press('pages-gallery');
  screen.unmount();

  picker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'file:///4000x3000' }] });
  const { services } = await renderApp();
  await screen.findByText(/photos that you chose before the app closed/);
  expect(services.session.get().account.records.list('page')).toMatchObject([
    { documentId: 'passport-1', width: 2000, height: 1500 },
  ]);
});

test('a new paper whose editor is left before its first photo is read keeps that photo', async () => {
  const { press, account } = await openPassport();
  let hand;
  picker.launchImageLibraryAsync.mockReturnValue(new Promise((resolve) => (hand = resolve)));
  for (const testId of ['header-back', 'documents-add', 'add-receipt', 'pages-gallery', 'header-back'])
    await press(testId);
  await act(async () => hand({ assets: [{ uri: 'file:///400x300' }] }));

  await waitFor(() => expect(account.records.list('page')).toHaveLength(1));
  const [{ documentId }] = account.records.list('page');
  expect(await screen.findByTestId(`document-${documentId}`)).toHaveTextContent(/Receipt/);
});

test('a renewal that is only photographed comes back after a restart, and is not left unasked', async () => {
  const { press, account } = await openPassport();
  await act(() => account.records.saveAll([sampleRecord('passport')]));
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///400x300' }] });
  await press('document-renew');
  await press('pages-gallery');
  await screen.findByTestId('page-1');
  screen.unmount();

  const { records } = (await renderApp()).services.session.get().account;
  await press('tab-Documents');
  await press('document-passport');
  await screen.findByTestId('page-1');
  await press('document-keepOld');
  await press('confirm-yes');
  await screen.findByTestId('document-renew');
  expect(records.list('page')).toMatchObject([{ documentId: 'passport-2', trashedAt: expect.any(String) }]);
});

test('a paper that is only photographed counts as begun, and can be printed and shown', async () => {
  const { press } = await openPassport();
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///400x300' }] });
  await press('pages-gallery');
  await screen.findByTestId('page-1');
  await press('header-back');
  expect(screen.getByTestId('document-passport')).toHaveTextContent(/Partly filled/);
  for (const testId of ['documents-pdf', 'pdf-passport-1']) await press(testId);
  expect(screen.getByTestId('pdf-make')).toBeEnabled();
  await press('header-back');
  await press('documents-show');
  expect(await screen.findByTestId('shown-page')).toBeTruthy();
});

test('the account does not read as synced while a photo is only on this phone', async () => {
  ImageManipulator.manipulate.mockImplementation(manipulate);
  const server = serverWriting({});
  let takesPhotos = false;
  const adapter = async (request) => {
    if (!request.url.startsWith('/images/')) return server.adapter(request);
    if (takesPhotos) return { status: 200, data: {} };
    throw new Error('Too weak a signal');
  };
  const { account } = (await renderApp({ profile, adapter })).services.session.get();
  await act(async () => {
    await intakeOf(account).add([{ uri: 'file:///400x300', release() {} }], {
      type: 'passport',
      id: 'passport-1',
    });
    await account.sync.syncNow();
  });
  expect(screen.getByTestId('sync-badge')).toHaveTextContent(english.sync.savedOnPhone);
  takesPhotos = true;
  await act(account.images.syncNow);
  expect(screen.getByTestId('sync-badge')).toHaveTextContent(english.sync.synced);
});

test('a long document opens with six pages, and shows the rest on request', async () => {
  const { press, account } = await openPassport();
  const body = {
    documentId: 'passport-1',
    imageId: '00000000-0000-4000-8000-000000000002',
    width: 3,
    height: 4,
  };
  const pages = Array.from({ length: 8 }, (_, order) => ({
    kind: 'page',
    id: `p${order}`,
    body: { ...body, order },
  }));
  await act(() => account.records.saveAll(pages));
  expect(screen.queryByTestId('page-7')).toBeNull();
  await press('pages-all');
  expect(screen.getByTestId('page-8')).toBeTruthy();
});
