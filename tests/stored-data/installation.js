// A server and a phone on the files of one folder, run by the code of any checkout.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import Sqlite from 'better-sqlite3';
import sharp from 'sharp';
import { connectionTo } from '../sync/device.js';

const QUIET = { info() {}, warn() {}, error: (entry) => assert.fail(JSON.stringify(entry)) };

async function renderPicture(source, { maxSide }) {
  const bytes = typeof source === 'string' ? Buffer.from(source.split(',')[1], 'base64') : source;
  const { data, info } = await sharp(bytes)
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, width: info.width, height: info.height };
}

/** With `demo`, the providers are stand-ins, yet the data is kept in `folder`. */
export async function openInstallation({ checkout, folder, startAt, demo = false }) {
  const load = (path) => import(pathToFileURL(join(checkout, path)));
  let time = Date.parse(startAt);
  const now = () => (time += 1);

  const config = { ...(await load('backend/src/config.js')).readConfig({ DATA_DIR: folder }), demo };
  const db = await (await load('backend/src/db/database.js')).openDatabase(config.databaseFile);
  const { createServices } = await load('backend/src/services/index.js');
  const services = await createServices({ db, config, log: QUIET, now });
  const app = (await load('backend/src/app.js')).createApp({ services, config, log: QUIET });
  const closers = [() => db.destroy()];

  function clientFor(accessToken) {
    async function send(method, path, body) {
      const headers = {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(body && { 'Content-Length': Buffer.byteLength(body) }),
      };
      const response = await app.request(`/api${path}`, { method, body, headers });
      if (!response.ok) assert.fail(`${method} ${path}: ${response.status} ${await response.text()}`);
      return response;
    }
    return {
      send,
      get: async (path) => (await send('GET', path)).json(),
      post: async (path, body) => (await send('POST', path, JSON.stringify(body))).json(),
      getBytes: async (path) => new Uint8Array(await (await send('GET', path)).arrayBuffer()),
      putBytes: (path, bytes) => send('PUT', path, bytes),
    };
  }

  /** The app's own store and sync. Without a `file`, it is a new phone. */
  async function openPhone({ user, accessToken }, { deviceId, file }) {
    const sqlite = new Sqlite(file ? join(folder, file) : ':memory:');
    const database = await (await load('app/database/database.js')).createDatabase(connectionTo(sqlite));
    const client = clientFor(accessToken);
    const { openAccount } = await load('app/services/account.js');
    const parts = { database, user, client, deviceId, now, renderPicture, onReferenceVersion() {} };
    const account = await openAccount(parts);
    closers.unshift(() => account.close().then(() => sqlite.close()));
    return {
      ...account,
      user,
      async syncAll() {
        await account.sync.syncNow();
        await account.images.syncNow();
        assert.equal(account.sync.get().state, 'synced');
      },
    };
  }

  /** What the rules make of a phone's records. */
  async function situationOn({ records }, today) {
    const { defaultReference } = await load('domain/reference/index.js');
    return (await load('app/services/situation.js')).situationOf(records, defaultReference, today);
  }

  async function meaningOf(phone, today) {
    const situation = await situationOn(phone, today);
    const { paperSummary } = await load('domain/documents/index.js');
    const papers = situation.documents.map((document) => paperSummary(document, situation));
    return Object.fromEntries(
      papers.map(({ document, status, expiryDate }) => [document.id, [status, expiryDate]]),
    );
  }

  async function close() {
    for (const closeOne of closers) await closeOne();
  }

  return { load, now, app, post: clientFor().post, openPhone, situationOn, meaningOf, close };
}
