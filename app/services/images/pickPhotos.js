import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { discardFile } from './discardFile';

async function launch(source, single) {
  // The system's gallery picker needs no permission.
  if (source === 'gallery')
    return launchImageLibraryAsync({ allowsMultipleSelection: !single, orderedSelection: true });
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? launchCameraAsync() : null;
}

/** Photos from the `camera` or the `gallery`: none if the worker cancels, null if access is denied. */
export async function pickPhotos(source, { single } = {}) {
  const result = await launch(source, single);
  if (!result) return null;
  return (result.assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName,
    byteCount: fileSize,
    release: () => discardFile(uri),
  }));
}
