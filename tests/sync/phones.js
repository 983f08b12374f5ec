import { openBackend } from '../../backend/src/__tests__/support.js';
import { createDevice } from './device.js';

/** One account on a backend in this process, with a phone for each clock skew. Every reading moves the clock. */
export async function openPhones(t, skews = [0, 0]) {
  const api = await openBackend(t);
  const grant = await api.signUp();
  // Past the routes, whose rate limit a property test would meet.
  const exchange = async (request) => ({
    ...(await api.services.sync.exchange(grant.user.id, JSON.parse(JSON.stringify(request)))),
    serverTime: api.clock.time,
  });
  const backend = { post: (url, data) => (url === '/sync' ? exchange(data) : api.succeed(url, data, grant)) };
  const open = (offsets) =>
    Promise.all(
      offsets.map((skew, index) =>
        createDevice({ backend, grant, deviceId: `phone${index}`, now: () => ++api.clock.time + skew }),
      ),
    );
  const phones = await open(skews);

  /** Until a round brings nothing new: tidying the trash after a sync can make a further edit. */
  async function syncAll() {
    const position = async () =>
      (await api.db.selectFrom('users').select('lastSequence').executeTakeFirst()).lastSequence;
    let before;
    do {
      before = await position();
      for (const phone of phones) await phone.syncOver();
    } while (before !== (await position()) || phones.some(({ sync }) => sync.get().state === 'saving'));
  }

  /** Gives the function that brings the server's records of this moment back. */
  async function backUp() {
    const rows = await api.db.selectFrom('records').selectAll().execute();
    return async () => {
      await api.db.deleteFrom('records').execute();
      if (rows.length > 0) await api.db.insertInto('records').values(rows).execute();
      await api.services.sync.startNewEpoch();
    };
  }

  /** An empty account and new phones, without the cost of another password hash. */
  async function startOver(newSkews) {
    await api.db.deleteFrom('records').execute();
    phones.splice(0, phones.length, ...(await open(newSkews)));
  }

  return { api, grant, phones, syncAll, backUp, startOver };
}
