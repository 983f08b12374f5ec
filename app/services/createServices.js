import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountKeys } from '../database/accountKeys';
import { blobReading } from '../database/blobReading';
import { createCopyRepository } from '../database/copyRepository';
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
import { createAccountCopies } from './session/accountCopies';
import { forgetSession } from './session/openSession';
import { createRecoveryCode } from './session/recoveryCode';
import { createSession } from './session/session';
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
export async function createServices({ apiUrl, adapter, networkWaitsFor }) {
  const storage = createJsonStorage(AsyncStorage);
  const keychain = createJsonStorage(secrets);
  const backend = createBackendClient({ apiUrl, adapter, networkWaitsFor });
  const loadingSettings = createSettings(storage);
  const noteLoss = async () => (await loadingSettings).update({ wasStoreLost: true });
  const [database, phoneId, settings, reference, serverConfig] = await Promise.all([
    openConnection(DATABASE_NAME, secrets, noteLoss).then(createDatabase),
    loadDeviceId(storage, keychain),
    loadingSettings,
    createReference({ storage, backend }),
    createServerConfig({ storage, backend }),
  ]);

  async function openUnlocked({ unlocked, isRestored, deviceId = phoneId, ...entry }) {
    const account = await openAccount({
      ...entry,
      owner: unlocked.owner,
      cipher: await accountKeys.cipherOf(unlocked.key),
      database,
      deviceId,
      renderPicture,
      blobReading,
      onReferenceVersion: reference.refreshTo,
    });
    await inheritReminderSettings(account, settings.get());
    await settings.claimDisclaimer(account.owner);
    const recoveryCode = createRecoveryCode(account);
    // A sync that gets through is the first news that the signal is back.
    account.sync.subscribe(({ state }) => state === 'synced' && recoveryCode.sendConfirmation());
    const lock = createLock({ localValues: account.localValues, isRestored });
    return { ...account, unlocked, recoveryCode, lock };
  }

  const repository = createCopyRepository(database, blobReading);
  const session = await createSession({
    backend,
    secrets: { ...keychain, listNames: secrets.listNames },
    copies: await createAccountCopies({ repository, keys: accountKeys }),
    openAccount: openUnlocked,
    onCopyLost: noteLoss,
    onErased: (user) => remindersOf(session).forget(user.id),
  });
  // Before any screen, since the first sync may find the account deleted, and its reminders must go too.
  remindersOf(session);
  const today = createToday();

  function catchUp() {
    today.refresh();
    serverConfig.refresh();
    session.get().account?.sync.syncNow();
    session.get().account?.images.syncNow();
    session.get().account?.recoveryCode.sendConfirmation();
    session.checkStanding();
  }

  const unsubscribers = [onForeground(catchUp), onOnline(catchUp), clearTemporaryFilesWith(session)];
  serverConfig.refresh();
  session.checkStanding();

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    today.stop();
    session.get().account?.sync.stop();
    session.get().account?.images.stop();
  }

  return { settings, reference, serverConfig, session, today, stop };
}
