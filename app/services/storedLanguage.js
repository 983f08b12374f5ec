import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJsonStorage } from './platform/jsonStorage';
import { createSettings } from './settings';

/** Needs no database, so that even a failure to open one is told in the worker's language. */
export async function readStoredLanguage() {
  const settings = await createSettings(createJsonStorage(AsyncStorage));
  return settings.get().language;
}
