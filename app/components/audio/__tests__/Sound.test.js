import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { copyAsync } from 'expo-file-system/legacy';
import { Image } from 'react-native';
import { Sound } from '../Sound';

jest.unmock('../../../utils/readBundled');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-file-system/legacy', () => ({
  cacheDirectory: 'file:///cache/',
  copyAsync: jest.fn(),
  deleteAsync: jest.fn(),
  readAsStringAsync: async () => 'SUQz',
}));

beforeEach(() => jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'assets_exam_audio_clip' }));

test('hands the bundled clip to a web view at the chosen speed, and reports its end', async () => {
  const onStop = jest.fn();
  render(<Sound file={1} rate={0.75} onStop={onStop} />);
  const view = await screen.findByTestId('sound', { includeHiddenElements: true });
  expect(copyAsync).toHaveBeenCalledWith(expect.objectContaining({ from: 'assets_exam_audio_clip' }));
  expect(view.props.source.html).toMatch(/base64,SUQz[^]*playbackRate = 0\.75/);
  expect(view.props.mediaPlaybackRequiresUserAction).toBe(false);
  fireEvent(view, 'message', { nativeEvent: { data: 'ended' } });
  expect(onStop.mock.calls).toEqual([['ended']]);
});

test('reports a clip that cannot be read', async () => {
  copyAsync.mockRejectedValueOnce(new Error('no such resource'));
  const onStop = jest.fn();
  render(<Sound file={1} rate={1} onStop={onStop} />);
  await waitFor(() => expect(onStop.mock.calls).toEqual([['failed']]));
});
