// A server and a phone on the files of one folder.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import sharp from 'sharp';
import { createDatabase } from '../../app/database/database.js';
import { openAccount } from '../../app/services/account.js';
import { situationOf } from '../../app/services/situation.js';
import { createApp } from '../../backend/src/app.js';
import { readConfig } from '../../backend/src/config.js';
import { openDatabase } from '../../backend/src/db/database.js';
import { createServices } from '../../backend/src/services/index.js';
import { paperSummary } from '../../domain/documents/index.js';
import { defaultReference } from '../../domain/reference/index.js';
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
export async function openInstallation({ folder, startAt, demo = false }) {
  let time = Date.parse(startAt);
  const now = () => (time += 1);

  const config = { ...readConfig({ DATA_DIR: folder }), demo };
  const db = await openDatabase(config.databaseFile);
  const services = await createServices({ db, config, log: QUIET, now });
  const app = createApp({ services, config, log: QUIET });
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
    const database = await createDatabase(connectionTo(sqlite));
    const client = clientFor(accessToken);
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
    return situationOf(records, defaultReference, today);
  }

  async function meaningOf(phone, today) {
    const situation = await situationOn(phone, today);
    const papers = situation.documents.map((document) => paperSummary(document, situation));
    return Object.fromEntries(
      papers.map(({ document, status, expiryDate }) => [document.id, [status, expiryDate]]),
    );
  }

  async function close() {
    for (const closeOne of closers) await closeOne();
  }

  return { now, app, post: clientFor().post, openPhone, situationOn, meaningOf, close };
}
