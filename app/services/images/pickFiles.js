import { File } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import { withSystemScreen } from '../../utils/systemScreens';
import { discardFile } from './discardFile';

/**
 * @typedef {object} PickedFile
 * @property {string} uri
 * @property {string} [name]
 * @property {number} [byteCount]
 * @property {() => Promise<Uint8Array>} [bytes] Absent where it can only be a photo.
 * @property {() => void} release Erases the plain copy that was made for the app.
 */

const photosIn = (result) =>
  (result?.assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName,
    byteCount: fileSize,
    release: () => discardFile(uri),
  }));

const PICKERS = {
  // The system's pickers need no permission.
  gallery: async (single) =>
    photosIn(await launchImageLibraryAsync({ allowsMultipleSelection: !single, orderedSelection: true })),
  async files() {
    // Of any type, since messengers relabel a PDF, and the picker would grey it out.
    const { result } = await File.pickFileAsync({ multipleFiles: true, mimeTypes: ['*/*'] });
    return (result ?? []).map((file) => ({
      uri: file.uri,
      name: file.name,
      byteCount: file.size,
      bytes: () => file.bytes(),
      // iOS hands over a copy, and Android the worker's own file.
      release: () => Platform.OS === 'ios' && file.exists && file.delete(),
    }));
  },
};

/** The PickedFiles from the `gallery` or from `files`: none if the worker cancels. */
export const pickFiles = (source, { single } = {}) => withSystemScreen(() => PICKERS[source](single));

/** What the gallery returned after Android had killed the app behind it. */
export const photosLeftWaiting = async () => photosIn(await getPendingResultAsync());

const isFile = ({ shareType }) => shareType !== 'text' && shareType !== 'url';

/** Hands `take` the files that another app has shared with this one, if any, and then erases their copies. */
export async function takeSharedFiles(take) {
  // Resolving a shared link would fetch it.
  if (!getSharedPayloads().some(isFile)) return;
  try {
    const payloads = await getResolvedSharedPayloadsAsync();
    await take(
      payloads.filter(isFile).map(({ contentUri: uri, originalName, contentSize }) => ({
        uri,
        name: originalName,
        byteCount: contentSize,
        bytes: () => new File(uri).bytes(),
        release() {},
      })),
    );
  } finally {
    clearSharedPayloads();
  }
}
