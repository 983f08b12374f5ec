import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { asErrand } from '../platform/errands';
import { discardFile } from './discardFile';

async function launch(source, single) {
  // The system's gallery picker needs no permission.
  if (source === 'gallery')
    return launchImageLibraryAsync({ allowsMultipleSelection: !single, orderedSelection: true });
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? launchCameraAsync() : null;
}

const photosIn = (result) =>
  (result?.assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName,
    byteCount: fileSize,
    release: () => discardFile(uri),
  }));

/** Photos from the `camera` or the `gallery`: none if the worker cancels, null if access is denied. */
export async function pickPhotos(source, { single } = {}) {
  const result = await asErrand(() => launch(source, single));
  return result && photosIn(result);
}

/** What a picker returned after Android had killed the app behind it. */
export const photosLeftWaiting = async () => photosIn(await getPendingResultAsync());
