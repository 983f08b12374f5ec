import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { confident, misread, printZone } from '../../../../domain/passport/__tests__/zones.js';
import { discardFile } from '../../../services/images/discardFile';
import { renderApp } from '../../../testing/renderApp';
import { engine } from './fakeWebView';

jest.mock('react-native-webview', () => require('./fakeWebView'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('../../../services/images/discardFile');
// A "JPEG" is the start of its address and the size asked for.
jest.mock('../../../services/images/renderPicture', () => ({
  async renderPicture(uri, { maxSide }) {
    if (uri.includes('broken')) throw new Error('Undecodable');
    return { bytes: Buffer.from(`${uri.slice(0, 22)} at ${maxSide}`), width: 400, height: 300 };
  },
}));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function CameraView({ ref, onCameraReady, ...rest }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///cache/shot.jpg' }) }));
    useEffect(() => void onCameraReady(), [onCameraReady]);
    return <View testID="camera" {...rest} />;
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});

const profile = { status: 'patent', citizenship: 'UZB', region: '77' };
const press = async (testID) => userEvent.press(await screen.findByTestId(testID));
const reads = (lines) =>
  (engine.methods.readZone = () => ({ lines, confidences: confident(lines), problem: null }));
const webView = () => screen.getByTestId('text-reader', { includeHiddenElements: true });
const closed = (testID) => waitFor(() => expect(screen.queryByTestId(testID)).toBeNull());

async function shoot() {
  await waitFor(() => expect(screen.getByTestId('capture-shutter')).toBeEnabled());
  await press('capture-shutter');
}

async function openApp(records) {
  const { services } = await renderApp({ profile, records, now: '2027-01-06T12:00' });
  return services.session.get().account;
}

beforeEach(() => {
  engine.reset();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a shot goes through the web view, and only confirming saves the passport and its page', async () => {
  const { records } = await openApp();
  expect(engine.started).toBe(0);
  await press('quick-scan');
  await press('capture-torch');
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  await shoot();

  await screen.findByTestId('scan-print-read');
  expect(engine.photos).toEqual(['file:///cache/shot.jpg at 2000']);
  expect(discardFile).toHaveBeenCalledWith('file:///cache/shot.jpg');
  expect(screen.queryByTestId('camera')).toBeNull();
  expect(screen.getByTestId('scan-value-number')).toHaveTextContent('AB9526865');
  expect(screen.getByTestId('scan-state-issueDate')).toHaveTextContent('Compare');
  expect(records.list('document')).toEqual([]);

  await press('scan-confirm');
  await closed('scan-review');
  expect(records.get('document', 'passport-1')).toMatchObject({
    issueDate: '2025-12-20',
    expiryDate: '2035-12-20',
  });
  expect(records.list('page')).toMatchObject([{ documentId: 'passport-1' }]);
  expect(engine.alive).toBe(0);
});

test('a red number is refused until its repair is taken, and a failed print blocks nothing', async () => {
  const { records } = await openApp();
  reads(misread(printZone('TD3'), 1, 2, 'O'));
  engine.methods.loadAddOn = () => Promise.reject(new Error('No WebAssembly'));
  await press('quick-scan');
  await shoot();

  await screen.findByTestId('scan-print-failed');
  expect(screen.getByTestId('scan-state-number')).toHaveTextContent('Check failed');
  expect(screen.getByTestId('scan-doubtful')).toHaveTextContent('O');
  await press('scan-confirm');
  expect(screen.getByTestId('scan-refusal')).toHaveTextContent(/Series and number/);
  expect(records.list('document')).toEqual([]);

  await press('scan-offer-number');
  await press('scan-confirm');
  await closed('scan-review');
  expect(records.get('document', 'passport-1').fields.number).toBe('FA0012345');
});

test('a late suggestion leaves typed text alone, and cancelling asks first and leaves nothing', async () => {
  const { records, images } = await openApp();
  let finishLoading;
  engine.methods.loadAddOn = () => new Promise((resolve) => (finishLoading = resolve));
  await press('quick-scan');
  await shoot();
  await press('scan-edit-issueDate');
  await userEvent.type(screen.getByTestId('scan-input-issueDate'), '21.12.2025');
  await act(async () => finishLoading());

  await screen.findByTestId('scan-offer-issueDate');
  expect(screen.getByTestId('scan-input-issueDate')).toHaveDisplayValue('21.12.2025');
  await press('header-back');
  await press('confirm-yes');
  await closed('scan-review');
  expect([records.list('document'), records.list('page'), images.get().states.size]).toEqual([[], [], 0]);
});

test('a killed web view is replaced and the same photo read again; a second kill gives an error', async () => {
  await openApp();
  await press('quick-scan');
  engine.methods.readZone = () => new Promise(() => {});
  const killWhenRead = async (count, event) => {
    await waitFor(() => expect(engine.photos).toHaveLength(count));
    if (count === 3) engine.methods = {};
    fireEvent(webView(), event);
  };

  await shoot();
  await killWhenRead(1, 'renderProcessGone');
  await killWhenRead(2, 'contentProcessDidTerminate');
  await screen.findByTestId('scan-problem-readerFailed');

  await shoot();
  await killWhenRead(3, 'renderProcessGone');
  await screen.findByTestId('scan-review');
});

test('each poor photo gets its own hint, and the camera stays open', async () => {
  await openApp();
  await press('quick-scan');
  for (const problem of ['blurred', 'dark', 'glare', 'cutOff', 'noZone']) {
    engine.methods.readZone = () => ({ lines: null, problem });
    await shoot();
    expect(await screen.findByTestId(`scan-problem-${problem}`)).not.toHaveTextContent(/scan\./);
  }
  expect(screen.getByText(/For an ID card, photograph the back/)).toBeTruthy();
  reads(printZone('MRV-A'));
  await shoot();
  await screen.findByTestId('scan-problem-visa');
  expect(screen.queryByTestId('scan-sample')).toBeNull();
});

test('a denied camera leads to the gallery, and both denied to the settings and to typing', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openApp();
  await press('quick-scan');
  await screen.findByText(/Choose a photo from the gallery/);

  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///broken.heic' }] });
  await press('capture-gallery');
  await screen.findByTestId('scan-problem-unreadableImage');
  launchImageLibraryAsync.mockRejectedValue(new Error('Restricted'));
  await press('capture-gallery');
  await screen.findByText('The camera and the gallery are not available.');
  await press('capture-settings');
  expect(openSettings).toHaveBeenCalled();

  await press('scan-type');
  await screen.findByTestId('document-editor');
  expect(screen.queryByTestId('scan-camera', { includeHiddenElements: true })).toBeNull();
});

test("an editor's unsaved text goes into the scan, and cannot overwrite what was confirmed", async () => {
  const { records, localValues } = await openApp();
  await press('tab-Documents');
  await press('document-passport');
  await userEvent.type(await screen.findByTestId('field-number'), 'ZZ1');
  await userEvent.type(screen.getByTestId('field-authority'), 'Consulate');
  await press('document-scan');
  await shoot();
  await screen.findByTestId('scan-print-read');
  await press('scan-confirm');
  await closed('scan-review');

  expect(screen.getByTestId('field-number')).toHaveDisplayValue('AB9526865');
  expect(localValues.get('documentDraft:passport')).toBeUndefined();
  await press('document-save');
  await closed('document-editor');
  expect(records.get('document', 'passport-1').fields).toMatchObject({
    number: 'AB9526865',
    authority: 'Consulate',
  });
});

test('a rescan that differs asks whether the passport is new, and keeps the old one', async () => {
  const body = { type: 'passport', fields: { number: 'AA7654321' }, expiryDate: '2027-02-01' };
  const { records } = await openApp([{ kind: 'document', id: 'passport-1', body }]);
  await press('quick-scan');
  await shoot();
  expect(await screen.findByTestId('scan-difference-number')).toHaveTextContent(/AA7654321.*AB9526865/);
  await press('scan-confirm');
  expect(screen.getByTestId('scan-refusal')).toHaveTextContent(/which document is this/);

  await press('scan-edition-new');
  await press('scan-confirm');
  await closed('scan-review');
  expect(records.list('document').map(({ fields }) => fields.number)).toEqual(['AA7654321', 'AB9526865']);
  expect(records.list('page')).toMatchObject([{ documentId: 'passport-2' }]);
});

test('a failed save is shown, and the confirmation stays to try again', async () => {
  const { records } = await openApp();
  jest.spyOn(records, 'saveAll').mockRejectedValueOnce(new Error('Disk full'));
  await press('quick-scan');
  await shoot();
  await press('scan-confirm');
  await screen.findByText('That did not work. Try again.');
  await press('scan-confirm');
  await closed('scan-review');
  expect(records.list('page')).toHaveLength(1);
});
