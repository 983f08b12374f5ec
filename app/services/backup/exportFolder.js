import { Directory, Paths } from 'expo-file-system';

export const exportFolder = () => new Directory(Paths.cache, 'Export');

/** Not done straight after sharing: on Android the chosen app may read the file later. */
export function discardExports() {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}
