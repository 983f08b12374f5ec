import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { nextStamp } from '../../../domain/sync/stamps.js';
import { createApp } from '../app.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/database.js';
import { createServices } from '../services/index.js';

export const WORKER = { login: 'Jasur Misolov', password: 'a long password' };

const START = Date.UTC(2027, 0, 6, 9);

export function temporaryFolder(test) {
  const folder = mkdtempSync(join(tmpdir(), 'backend-'));
  test.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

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
    const response = await send(`/api${path}`, {
      method,
      body: typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
      headers: { ...headers, ...(grant && { Authorization: `Bearer ${grant.accessToken}` }) },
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

/** The whole app in this process, with a clock that the test moves. In memory unless `env` has DATA_DIR. */
export async function openBackend(test, { env = {}, demo, time = START, clock = { time } } = {}) {
  const config = readConfig(env, { demo });
  const db = await openDatabase(env.DATA_DIR ? config.databaseFile : null);
  test.after(() => db.destroy());
  const logged = [];
  const services = await createServices({ db, config, now: () => clock.time });
  const log = { error: (entry) => logged.push(entry) };
  const app = createApp({ services, config, log });
  return { ...apiClient(app.request), app, db, services, clock, log, logged };
}

/** Two servers that share their storage and their clock, and nothing else. */
export async function openTwoServers(test, options) {
  const env = { DATA_DIR: temporaryFolder(test), ...options?.env };
  const first = await openBackend(test, { ...options, env });
  return [first, await openBackend(test, { ...options, env, clock: first.clock })];
}

export function assertRefused(reply, status, code, field) {
  assert.deepEqual([reply.status, reply.body.error?.code, reply.body.error?.field], [status, code, field]);
}
