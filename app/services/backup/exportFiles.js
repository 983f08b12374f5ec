import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { codedError } from '../../utils/codedError';
import { asErrand } from '../platform/errands';
import { discardExports, exportFolder } from './exportFolder';

function orStorageFull(write) {
  try {
    write();
  } catch (cause) {
    throw codedError('storageFull', { cause });
  }
}

/** Lets `fill(write)` write a ZIP into the cache, and opens the share sheet, which also offers saving. */
export async function saveZip(name, fill) {
  discardExports();
  const file = new File(exportFolder(), name);
  orStorageFull(() => file.create({ intermediates: true }));
  const handle = file.open();
  try {
    await fill((bytes) => orStorageFull(() => handle.writeBytes(bytes))).finally(() => handle.close());
  } catch (error) {
    discardExports();
    throw error;
  }
  await asErrand(() => shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }));
}

/** The chosen file as `{size, read(start, length), close()}`, or null if the worker cancels. */
export async function pickZip() {
  // Of any type, since messengers relabel a ZIP, and the picker would grey it out.
  const { result: file } = await asErrand(() => File.pickFileAsync({ mimeTypes: '*/*' }));
  if (!file) return null;
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: handle.size,
    async read(start, length) {
      handle.offset = start;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      // iOS hands over a copy, and Android the worker's own file.
      if (Platform.OS === 'ios') file.delete();
    },
  };
}
