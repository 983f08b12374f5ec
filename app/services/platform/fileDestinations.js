import { Directory, File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { codedError } from '../../utils/codedError';
import { withSystemScreen, openOtherApp } from '../../utils/systemScreens';

/** Where a worker can have a file go. Only on iOS does the share sheet itself save and print. */
export const DESTINATIONS = Platform.OS === 'android' ? ['folder', 'printer', 'app'] : ['app'];

async function copyUnderFreeName(file, folder) {
  const name = file.name;
  for (let number = 2; ; number += 1) {
    try {
      return await file.copy(folder);
    } catch (error) {
      if (error.code !== 'ERR_DESTINATION_ALREADY_EXISTS') throw error;
      file.rename(name.replace(/\.\w+$/, ` (${number})$&`));
    }
  }
}

async function saveToFolder(uri) {
  const file = new File(uri);
  try {
    await copyUnderFreeName(file, await withSystemScreen(() => Directory.pickDirectoryAsync()));
    return file.name;
  } catch (cause) {
    if (cause.code === 'ERR_PICKER_CANCELLED') return null;
    throw codedError('notSavedToFolder', { cause });
  }
}

/**
 * Resolves to the name that the file went under, or null if the worker backed out of the folder picker.
 * The share sheet and the print dialog never tell how they ended.
 */
export async function sendFile(uri, destination, shareOptions) {
  if (destination === 'folder') return saveToFolder(uri);
  if (destination === 'printer') await openOtherApp(() => printAsync({ uri }));
  else await withSystemScreen(() => shareAsync(uri, shareOptions));
  return new File(uri).name;
}
