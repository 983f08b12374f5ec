import { File, Paths } from 'expo-file-system';

/** Removes a picker's or the manipulator's copy from the cache, and never a file of the worker's own. */
export function discardFile(uri) {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch {
    // The system empties the cache in its own time.
  }
}
