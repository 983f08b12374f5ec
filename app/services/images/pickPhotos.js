import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { discardFile } from './discardFile';

async function launch(source) {
  // The system's gallery picker needs no permission.
  if (source === 'gallery')
    return launchImageLibraryAsync({ allowsMultipleSelection: true, orderedSelection: true });
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? launchCameraAsync() : null;
}

/** Photos from the `camera` or the `gallery`: none if the worker cancels, null if access is denied. */
export async function pickPhotos(source) {
  const result = await launch(source);
  if (!result) return null;
  return (result.assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName,
    byteCount: fileSize,
    release: () => discardFile(uri),
  }));
}
