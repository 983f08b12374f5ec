import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { codedError } from '../../utils/codedError';
import { discardFile } from '../images/discardFile';
import { withSystemScreen } from '../../utils/systemScreens';
import { sendFile } from '../platform/fileDestinations';
import { discardFolder, temporaryFolder } from '../platform/temporaryFiles';

function orStorageFull(write) {
  try {
    write();
  } catch (cause) {
    throw codedError('storageFull', { cause });
  }
}

/** Lets `fill(write)` write a ZIP into the cache, and sends it on. Resolves as `sendFile` does. */
export async function saveZip(name, fill, destination) {
  // The last export is left until now, because on Android the chosen app may read it long after sharing.
  discardFolder('Export');
  const file = new File(temporaryFolder('Export'), name);
  orStorageFull(() => file.create({ intermediates: true }));
  const handle = file.open();
  try {
    await fill((bytes) => orStorageFull(() => handle.writeBytes(bytes))).finally(() => handle.close());
  } catch (error) {
    discardFolder('Export');
    throw error;
  }
  return sendFile(file.uri, destination, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}

/**
 * iOS hands over a copy, which is ours to erase. Android hands over the worker's own file, and a handle on
 * that is no use: expo-file-system lets the garbage collector close it, and a cloud drive's can't seek.
 */
async function takeIntoCache(picked) {
  const folder = temporaryFolder('Import');
  folder.create({ idempotent: true });
  const file = new File(folder, `${uuid()}.zip`);
  await (Platform.OS === 'ios' ? picked.move(file) : picked.copy(file)).catch((error) => {
    discardFile(file.uri);
    throw error;
  });
  return file;
}

/** The chosen file as `{size, read(start, length), close()}`, or null if the worker cancels. */
export async function pickZip(onChosen) {
  // Of any type, since messengers relabel a ZIP, and the picker would grey it out.
  const { result: picked } = await withSystemScreen(() => File.pickFileAsync({ mimeTypes: ['*/*'] }));
  if (!picked) return null;
  onChosen();
  const file = await takeIntoCache(picked);
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: handle.size,
    async read(start, length) {
      handle.offset = start;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      discardFile(file.uri);
    },
  };
}
