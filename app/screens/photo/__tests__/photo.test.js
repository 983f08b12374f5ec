import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { encode } from 'jpeg-js';
import { PROFILE } from '../../../../domain/forms/__tests__/worker.js';
import { pressAndShare, pressEach } from '../../../testing/insuredWorker';
import { sharedPdfs } from '../../../testing/printingMock';
import { cachedFile } from '../../../testing/cachedFile';
import { renderApp } from '../../../testing/renderApp';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const GREY_JPEG = encode({ width: 48, height: 64, data: Buffer.alloc(48 * 64 * 4, 110) }).data.toString(
  'base64',
);

test('with the camera denied, a gallery photo is cropped to 3×4, judged and shared as a sheet', async () => {
  const size = { width: 1600, height: 1200 };
  const image = {
    ...size,
    release() {},
    saveAsync: async () => ({ ...size, uri: cachedFile(Buffer.from(GREY_JPEG, 'base64')) }),
  };
  const crop = jest.fn();
  ImageManipulator.manipulate.mockReturnValue({
    crop,
    resize() {},
    release() {},
    renderAsync: async () => image,
  });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///portrait.jpg' }] });

  await renderApp({ profile: PROFILE });
  await pressEach('tab-More', 'row-Photo', 'photo-new');
  await screen.findByTestId('capture-denied');
  await pressEach('capture-gallery');
  fireEvent(await screen.findByTestId('photo-stage'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 300 } },
  });
  expect(screen.getByTestId('photo-crop')).toHaveStyle({ width: 225, height: 300 });
  await pressEach('photo-save');

  await screen.findByTestId('background-dark');
  expect(crop).toHaveBeenLastCalledWith({ originX: 350, originY: 0, width: 900, height: 1200 });
  await pressAndShare('export-pdf');
  await waitFor(() => expect(sharedPdfs).toHaveLength(1));
  expect(sharedPdfs[0]).toMatchObject({ width: 283, height: 425, html: expect.stringContaining(GREY_JPEG) });
});
