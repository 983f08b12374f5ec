import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { paperReader } from '../../../testing/paperReaderMock';
import { incomingShare } from '../../../testing/printingMock';
import { renderApp } from '../../../testing/renderApp';
import { codedError } from '../../../utils/codedError';

jest.mock('expo-camera', () => require('../../../testing/cameraMock'));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('../../../services/images/renderPicture', () => ({
  renderPicture: async (uri) => ({ bytes: Buffer.from(uri), width: 400, height: 300 }),
}));

const now = '2026-12-10T12:00';
const profile = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2026-05-20' };
const PDF = Buffer.from('%PDF-1.7');
const PAGE = { uri: `data:image/jpeg;base64,${btoa('page')}`, width: 300, height: 400 };
const box = { x: 0.1, y: 0.1, width: 0.5, height: 0.1 };
const POLICY = {
  type: 'insurance',
  fields: { number: { value: '12345', box }, expiryDate: { value: '2027-05-01', box } },
};

const press = async (testID) => userEvent.press(await screen.findByTestId(testID));
const launch = async (options) => (await renderApp({ now, ...options })).services.session.get().account;

async function openDoor() {
  const account = await launch({ profile });
  await press('tab-Documents');
  await press('documents-addPapers');
  return account;
}

beforeEach(() => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  File.prototype.bytes = async () => PDF;
});

test('a shot outlives the app being killed while it is read, and is saved only when confirmed', async () => {
  paperReader.flatten.mockResolvedValue({
    page: PAGE,
    corners: [
      [0.1, 0.1],
      [0.9, 0.1],
      [0.9, 0.9],
      [0.1, 0.9],
    ],
    isBlurred: false,
  });
  paperReader.read.mockReturnValueOnce(new Promise(() => {})).mockResolvedValue(POLICY);
  await openDoor();
  await press('intake-camera');
  await waitFor(() => expect(screen.getByTestId('capture-shutter')).toBeEnabled());
  await press('capture-shutter');
  await waitFor(() => expect(paperReader.read).toHaveBeenCalled());
  screen.unmount();

  const { records, images } = await launch();
  await act(images.syncNow);
  for (const testID of ['tab-Documents', 'documents-addPapers', 'value-row-insurer']) await press(testID);
  await userEvent.type(screen.getByTestId('value-input-insurer'), 'Пример');
  await press('value-done');
  expect([...records.list('document'), ...records.list('page')]).toEqual([]);

  await press('intake-confirm');
  await waitFor(() => expect(paperReader.isRunning).toBe(false));
  expect(records.list('document')).toMatchObject([
    { expiryDate: '2027-05-01', fields: { insurer: 'Пример', number: '12345' } },
  ]);
  const [{ imageId, photoImageId }] = records.list('page');
  expect([await images.dataUri(imageId), images.has(photoImageId)]).toEqual([PAGE.uri, true]);
  expect(paperReader.flatten).toHaveBeenCalledTimes(1);
});

test('PDFs shared from another app open the review, where a locked one is named', async () => {
  paperReader.openPdf
    .mockRejectedValueOnce(codedError('pdfLocked'))
    .mockResolvedValue({ pageCount: 2, readPage: async () => ({ page: PAGE, reading: POLICY }) });
  await launch({ profile });
  screen.unmount();
  for (const originalName of ['locked.pdf', 'policy.pdf'])
    incomingShare.push({
      shareType: 'file',
      contentUri: `file:///cache/${originalName}`,
      originalName,
      contentSize: PDF.length,
    });
  const { records, images } = await launch();

  await waitFor(() => expect(screen.getAllByTestId('sheet-page')).toHaveLength(2));
  await screen.findByTestId('item-insurance');
  expect(screen.getByTestId('pages-failure')).toHaveTextContent(/locked.pdf.*has a password/);
  expect(incomingShare).toEqual([]);
  await press('intake-confirm');
  await waitFor(() => expect(records.list('page')).toHaveLength(2));
  expect(Buffer.from(await images.bytes(records.list('page')[1].pdfImageId))).toEqual(PDF);
});

test('with no reader a photo is still filed by hand, and a discarded one leaves no image', async () => {
  paperReader.flatten.mockRejectedValue(codedError('readerFailed'));
  paperReader.read.mockRejectedValue(codedError('readerFailed'));
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///snils' }] });
  const { records, images } = await openDoor();
  await press('intake-gallery');
  await screen.findByTestId('item-retry');
  const discarded = screen.UNSAFE_getAllByProps({ thumbnail: true }).at(-1).props.imageId;
  for (const testID of [
    'intake-discard',
    'confirm-yes',
    'intake-gallery',
    'item-choose',
    'type-snils',
    'intake-confirm',
  ])
    await press(testID);

  await waitFor(() => expect(records.list('document')).toMatchObject([{ type: 'snils' }]));
  await waitFor(() => expect(images.has(discarded)).toBe(false));
});

test('photos chosen while Android killed the app are reviewed at the next launch', async () => {
  launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
  await openDoor();
  await press('intake-gallery');
  screen.unmount();

  getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo' }] });
  await launch();
  expect(await screen.findByTestId('item-unknown')).toBeTruthy();
});
