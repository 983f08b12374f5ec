import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { nextStamp } from '../../../domain/sync/stamps.js';
import { createApp } from '../app.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/database.js';
import { createLog } from '../log.js';
import { createServices } from '../services/index.js';
import { temporaryDatabase, temporaryStorage } from './storage.js';

export { temporaryFolder } from './storage.js';

export const WORKER = { login: 'Jasur Misolov', password: 'a long password' };

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));
const START = Date.UTC(2027, 0, 6, 9);

/** An insurance policy as a device would push it, edited at millisecond `time`. */
export const policy = (id, insurer, time = 1) => ({
  kind: 'document',
  id,
  body: { type: 'insurance', fields: { insurer } },
  stamp: nextStamp({ now: time, after: null, deviceId: 'phone' }),
  baseStamp: null,
  deleted: false,
});

/** A JPEG of noise, unlike any other. */
export const photoOf = (side = 64) =>
  sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } })
    .jpeg()
    .toBuffer();

/** Calls on the API through `send`, which is shaped like fetch. */
export function apiClient(send) {
  async function call(method, path, { body, grant, headers }) {
    const payload = typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body);
    const length = payload && { 'Content-Length': Buffer.byteLength(payload) };
    const response = await send(`/api${path}`, {
      method,
      body: payload,
      headers: { ...length, ...headers, ...(grant && { Authorization: `Bearer ${grant.accessToken}` }) },
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }
  const get = (path, grant) => call('GET', path, { grant });
  const post = (path, body, grant, headers) => call('POST', path, { body, grant, headers });

  async function succeed(...request) {
    const { status, body } = await post(...request);
    assert.equal(status, 200, JSON.stringify(body));
    return body;
  }

  return {
    get,
    post,
    succeed,
    upload: (grant, id, body) => call('PUT', `/images/${id}`, { body, grant }),
    signUp: (worker = WORKER) => succeed('/auth/sign-up', worker),
    sync: (grant, request) => succeed('/sync', { cursor: 0, epoch: null, changes: [], ...request }, grant),
  };
}

/**
 * The whole app in this process, with a clock that the test moves. Its storage is its own, in memory or
 * on PostgreSQL, unless `env` names one.
 */
export async function openBackend(
  test,
  { env = {}, demo, time = START, clock = { time }, db: sharedDb } = {},
) {
  const { database, dataDir } = env.DATA_DIR ? readConfig(env) : { database: await temporaryDatabase(test) };
  const config = { ...readConfig(env, { demo }), dataDir };
  const db = sharedDb ?? (await openDatabase(database));
  test.after(() => db.destroy());
  const logged = [];
  const log = createLog({ write: (line) => logged.push(JSON.parse(line)) });
  const services = await createServices({ db, config, log, now: () => clock.time });
  const app = createApp({ services, config, log });
  return { ...apiClient(app.request), app, db, services, clock, log, logged };
}

/**
 * Two servers that share their storage and their clock, and nothing else. On SQLite they also share the
 * connection: in one process, a wait for the other's lock would block the thread that holds it.
 */
export async function openTwoServers(test, options) {
  const env = { ...(await temporaryStorage(test)), ...options?.env };
  const first = await openBackend(test, { ...options, env });
  const db = env.DATABASE_URL ? undefined : first.db;
  return [first, await openBackend(test, { ...options, env, db, clock: first.clock })];
}

/** Runs an operator's command with these settings alone, and gives its output whether or not it fails. */
export const admin = (env, ...words) =>
  promisify(execFile)(process.execPath, [CLI, ...words], { env: { ...env, INIT_CWD: env.DATA_DIR } }).then(
    (output) => ({ ...output, code: 0 }),
    (failure) => failure,
  );

export function assertRefused(reply, status, code, field) {
  assert.deepEqual([reply.status, reply.body.error?.code, reply.body.error?.field], [status, code, field]);
}
