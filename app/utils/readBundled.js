import {
  cacheDirectory,
  copyAsync,
  deleteAsync,
  downloadAsync,
  readAsStringAsync,
} from 'expo-file-system/legacy';
import { Image } from 'react-native';
import { v4 as uuid } from 'uuid';

/**
 * A bundled file as base64, on a phone. Such a file is a Metro address, an Android resource or an iOS
 * path, and a web view can open a data URI on all.
 */
export async function readBundled(file) {
  const { uri } = Image.resolveAssetSource(file);
  const copy = `${cacheDirectory}bundled-${uuid()}`;
  await (uri.startsWith('http') ? downloadAsync(uri, copy) : copyAsync({ from: uri, to: copy }));
  const base64 = await readAsStringAsync(copy, { encoding: 'base64' });
  await deleteAsync(copy);
  return base64;
}
