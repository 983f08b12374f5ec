import { File, Paths } from 'expo-file-system';
import { v4 as uuid } from 'uuid';

/** Writes a file as the image manipulator does, and gives its URI. */
export function cachedFile(bytes) {
  const file = new File(Paths.cache, `${uuid()}.jpg`);
  file.create();
  file.write(new Uint8Array(bytes));
  return file.uri;
}
