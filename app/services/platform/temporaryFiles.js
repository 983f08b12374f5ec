import { Directory, Paths } from 'expo-file-system';

// The first four are named by the libraries that write there, alike on both systems.
const FOLDERS = ['ImagePicker', 'ImageManipulator', 'Camera', 'Print', 'Export', 'Import'];

export const temporaryFolder = (name) => new Directory(Paths.cache, name);

export function discardFolder(name) {
  try {
    temporaryFolder(name).delete();
  } catch {
    // It is not there, or the next launch tries again.
  }
}

/**
 * Photos, PDFs and ZIPs in the cache are not encrypted. They go when an account is closed or deleted, and
 * what a killed app left behind goes at launch.
 */
export function clearTemporaryFilesWith(session) {
  // A photo that was taken while Android had killed the app is about to be filed.
  const spared = session.get().account && 'ImagePicker';
  FOLDERS.filter((name) => name !== spared).forEach(discardFolder);
  return session.subscribe(({ account }) => account || FOLDERS.forEach(discardFolder));
}
