import AsyncStorage from '@react-native-async-storage/async-storage';
import { blobReading } from '../database/blobReading';
import { createDatabase } from '../database/database';
import { openConnection } from '../database/openConnection';
import { openAccount } from './account';
import { createBackendClient } from './api/backendClient';
import { renderPicture } from './images/renderPicture';
import { createLock } from './lock/createLock';
import { createJsonStorage } from './platform/jsonStorage';
import { onForeground } from './platform/onForeground';
import { onOnline } from './platform/onOnline';
import { randomHex } from '../utils/randomHex';
import { secrets } from './platform/secrets';
import { clearTemporaryFilesWith } from './platform/temporaryFiles';
import { createReference } from './reference';
import { inheritReminderSettings } from './reminders/reminderSettings';
import { remindersOf } from './reminders/remindersOf';
import { createServerConfig } from './serverConfig';
import { createSession, forgetSession } from './session/session';
import { createSettings } from './settings';
import { createToday } from './today';

const DATABASE_NAME = 'work-permit-assistant.db';

async function loadDeviceId(storage, keychain) {
  const stored = await storage.read('deviceId');
  if (stored) return stored;
  await forgetSession(keychain);
  const deviceId = randomHex(8);
  await storage.write('deviceId', deviceId);
  return deviceId;
}

/** Builds every service from what is on the phone. `adapter` replaces axios's transport in tests. */
export async function createServices({ apiUrl, adapter }) {
  const storage = createJsonStorage(AsyncStorage);
  const keychain = createJsonStorage(secrets);
  const backend = createBackendClient({ apiUrl, adapter });
  const [database, deviceId, settings, reference, serverConfig] = await Promise.all([
    openConnection(DATABASE_NAME, secrets).then(createDatabase),
    loadDeviceId(storage, keychain),
    createSettings(storage),
    createReference({ storage, backend }),
    createServerConfig({ storage, backend }),
  ]);
  const session = await createSession({
    backend,
    secrets: keychain,
    async openAccount({ isRestored, ...entry }) {
      const onReferenceVersion = reference.refreshTo;
      const account = await openAccount({
        ...entry,
        database,
        deviceId,
        renderPicture,
        blobReading,
        onReferenceVersion,
      });
      await inheritReminderSettings(account, settings.get());
      return { ...account, lock: createLock({ localValues: account.localValues, isRestored }) };
    },
  });
  // Before any screen, since the first sync may find the account deleted, and its reminders must go too.
  remindersOf(session);
  const today = createToday();

  function catchUp() {
    today.refresh();
    serverConfig.refresh();
    session.get().account?.sync.syncNow();
    session.get().account?.images.syncNow();
  }

  const unsubscribers = [onForeground(catchUp), onOnline(catchUp), clearTemporaryFilesWith(session)];
  serverConfig.refresh();

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    today.stop();
    session.get().account?.sync.stop();
    session.get().account?.images.stop();
  }

  return { settings, reference, serverConfig, session, today, stop };
}
