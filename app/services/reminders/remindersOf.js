import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJsonStorage } from '../platform/jsonStorage';
import { onForeground } from '../platform/onForeground';
import { createReminders } from './createReminders';

const bySession = new WeakMap();

/** The one reminder service of a session. */
export function remindersOf(session) {
  if (!bySession.has(session)) {
    const reminders = createReminders({ session, storage: createJsonStorage(AsyncStorage) });
    // The permission or the time zone may have changed while the app was away.
    onForeground(reminders.refresh);
    bySession.set(session, reminders);
  }
  return bySession.get(session);
}
