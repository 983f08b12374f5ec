import { imageIdsOf } from '../../../domain/pages/index.js';
import { createObservable } from '../../utils/observable.js';
import { isUnreachable } from '../api/backendClient.js';
import { createSyncScheduler } from '../sync/syncScheduler.js';

/**
 * Keeps the stored images in step with the records. Images never change: an edit makes a new one. So the
 * queue needs no table of its own. What is stored and unsent goes up, what records name but the phone lacks
 * comes down through `keep`, and what no record names is dropped, unless it is among `unconfirmedIds()`.
 */
export function createImageTransfers({ store, replica, client, keep, urgentIds, unconfirmedIds }) {
  // Stored a moment ago, with the record that names them still on its way.
  const awaitingRecord = new Set();
  // The backend's reason, by image. Forgotten at each launch, when they are offered again.
  const refusals = new Map();
  // The phone that took these has not sent them, and a lost one never will.
  const notOnServer = new Set();
  const uploads = new Map();
  let isStopped = false;
  let isOutOfSpace = false;

  // A server restored from a backup has a new epoch, and is sent every image again.
  const currentEpoch = () => String(replica.get().progress.epoch ?? '');

  function stateOf(id) {
    if (!store.get().has(id)) return 'missing';
    if (store.get().get(id) === currentEpoch()) return 'synced';
    return refusals.has(id) ? 'refused' : 'savedOnPhone';
  }

  function describe() {
    const ids = [...replica.get().rows.values()].flatMap(({ body }) => imageIdsOf(body));
    ids.forEach((id) => awaitingRecord.delete(id));
    return { states: new Map(ids.map((id) => [id, stateOf(id)])), refusals, notOnServer, isOutOfSpace };
  }

  const status = createObservable(describe());
  const publish = () => status.set(describe());
  const idsIn = (state) => [...status.get().states].filter(([, its]) => its === state).map(([id]) => id);

  async function uploadNow(id) {
    const epoch = currentEpoch();
    const bytes = await store.bytes(id);
    try {
      await client.putBytes(`/images/${id}`, bytes);
    } catch (error) {
      if (isUnreachable(error) || ![400, 409, 413, 415].includes(error.status)) throw error;
      refusals.set(id, error.code);
      return publish();
    }
    await store.markSent(id, epoch);
  }

  /** A share and the queue may want the same image, and it goes up once. */
  async function upload(id) {
    if (stateOf(id) !== 'savedOnPhone') return;
    if (!uploads.has(id))
      uploads.set(
        id,
        uploadNow(id).finally(() => uploads.delete(id)),
      );
    await uploads.get(id);
  }

  async function download(id) {
    const epoch = currentEpoch();
    const bytes = await client.getBytes(`/images/${id}`).catch((error) => {
      if (error.code === 'notFound' && !notOnServer.has(id)) {
        notOnServer.add(id);
        publish();
      }
      throw error;
    });
    notOnServer.delete(id);
    isOutOfSpace = false;
    await keep(id, bytes, epoch).catch((error) => {
      isOutOfSpace = error.code === 'storageFull';
      publish();
      throw error;
    });
  }

  async function dropIfUnused(id) {
    const isUsed = status.get().states.has(id) || awaitingRecord.has(id) || unconfirmedIds().includes(id);
    if (!isUsed) await store.remove(id);
  }

  /** On a weak signal a new phone must not spend its first hour on a contract or on the trash. */
  function missingByUrgency() {
    const missing = idsIn('missing');
    return [...new Set([...urgentIds().filter((id) => missing.includes(id)), ...missing])];
  }

  async function run() {
    const jobs = [
      ...[...store.get().keys()].map((id) => () => dropIfUnused(id)),
      ...idsIn('savedOnPhone').map((id) => () => upload(id)),
      ...missingByUrgency().map((id) => () => download(id)),
    ];
    let failure;
    for (const job of jobs) {
      if (isStopped) return;
      try {
        await job();
      } catch (error) {
        if (['offline', 'timeout', 'unauthorized', 'noAccount', 'storageFull'].includes(error.code))
          throw error;
        // One image, perhaps still on its way from another phone, must not hold up the rest.
        failure = error;
      }
    }
    if (failure) throw failure;
  }

  function stop() {
    isStopped = true;
    store.close();
  }

  // A scheduler of their own, so that a slow photo never delays a record.
  const scheduler = createSyncScheduler({ replica, engine: { run, stop } });
  store.subscribe(publish);
  replica.subscribe(() => {
    publish();
    scheduler.syncSoon();
  });

  /** Gives back the space of any of these held images that no record came to name. */
  function release(ids) {
    ids.forEach((id) => awaitingRecord.delete(id));
    scheduler.syncSoon();
  }

  return {
    get: status.get,
    subscribe: status.subscribe,
    start: scheduler.start,
    stop: scheduler.stop,
    syncNow: scheduler.syncNow,
    upload,
    /** Keeps a new image from being dropped until a record names it or it is released. */
    hold: (id) => awaitingRecord.add(id),
    release,
  };
}
