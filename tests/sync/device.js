import Sqlite from 'better-sqlite3';
import { createDatabase } from '../../app/database/database.js';
import { openAccount } from '../../app/services/account.js';

/** A better-sqlite3 database in the shape of an expo-sqlite connection. */
export function connectionTo(sqlite) {
  return {
    execAsync: async (statements) => sqlite.exec(statements),
    runAsync: async (statement, values) => sqlite.prepare(statement).run(values),
    getAllAsync: async (statement, values) => sqlite.prepare(statement).all(values),
  };
}

/** Ways in which the network treats a request. `send` delivers it to the backend. */
export const LINKS = {
  good: (send) => send(),
  down: () => Promise.reject(new Error('no signal')),
  dropsReply: (send) => send().then(LINKS.down),
  repeats: (send) => send().then(send),
};

/** The app's own store and sync engine, with a clock and a network that the test controls. */
export async function createDevice({ backend, grant, deviceId, now = Date.now, renderPicture }) {
  const database = await createDatabase(connectionTo(new Sqlite(':memory:')));
  let link = LINKS.good;
  const client = { post: (url, data) => link(() => backend.post(url, data, grant.accessToken), data) };
  const open = () =>
    openAccount({
      database,
      user: grant.user,
      client,
      deviceId,
      now,
      renderPicture,
      onReferenceVersion() {},
    });

  const device = {
    ...(await open()),
    async syncOver(nextLink = LINKS.good) {
      link = nextLink;
      await device.sync.syncNow();
    },
    async relaunch() {
      await device.close();
      Object.assign(device, await open());
    },
  };
  return device;
}
