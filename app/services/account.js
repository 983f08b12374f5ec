import { urgentImageIds } from '../../domain/documents/atHand.js';
import { purgeEdits } from '../../domain/documents/trash.js';
import { imageIdsOf } from '../../domain/pages/index.js';
import { createAccountRepository } from '../database/accountRepository.js';
import { openImages } from './images/images.js';
import { SHEETS } from './intake/storageKeys.js';
import { createLocalValues } from './records/localValues.js';
import { createRecords } from './records/records.js';
import { createReplica } from './records/replica.js';
import { createSyncEngine } from './sync/syncEngine.js';
import { createSyncScheduler } from './sync/syncScheduler.js';

/** Loads one account's data into memory and ties its records, local values and sync together. */
export async function openAccount({
  database,
  user,
  owner = user.id,
  cipher,
  client,
  deviceId,
  isNew,
  onReferenceVersion,
  renderPicture,
  blobReading,
  now = Date.now,
}) {
  const repository = createAccountRepository(database, owner, { blobs: blobReading, cipher });
  const loaded = await repository.load();
  const replica = createReplica(repository, loaded);
  // An account made a moment ago has nothing to wait for.
  if (isNew) await replica.change(() => ({ progress: { firstSyncDone: true } }));

  const engine = createSyncEngine({ replica, client, now, onReferenceVersion, onCaughtUp: purgeTrash });
  const sync = createSyncScheduler({ replica, engine });
  const records = createRecords({ replica, deviceId, now, onEdit: sync.syncSoon });
  const localValues = createLocalValues(repository, loaded.localValues);
  const vault = () => ({ documents: records.list('document'), pages: records.list('page') });
  const urgentIds = () => urgentImageIds(vault());
  const images = openImages({
    repository: repository.images,
    index: loaded.imageIndex,
    replica,
    client,
    renderPicture,
    urgentIds,
    unconfirmedIds: () => (localValues.get(SHEETS) ?? []).flatMap(imageIdsOf),
  });

  // Only straight after a sync: a phone that is behind could erase what another has restored, and its own
  // clock may be wrong.
  async function purgeTrash() {
    const edits = purgeEdits(vault(), records.now());
    if (edits.length > 0) await records.saveAll(edits);
  }

  /** Saves that have begun are finished; nothing is written afterwards. */
  async function close() {
    sync.stop();
    images.stop();
    localValues.close();
    await replica.close();
  }

  return { owner, client, records, localValues, images, sync, close };
}
