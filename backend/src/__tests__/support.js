import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nextStamp } from '../../../domain/sync/stamps.js';
import { createApp } from '../app.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/database.js';
import { createServices } from '../services/index.js';

export const WORKER = { login: 'Jasur Misolov', password: 'a long password' };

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

/** Calls on the API through `send`, which is shaped like fetch. */
export function apiClient(send) {
  async function call(method, path, { body, grant, headers }) {
    const response = await send(`/api${path}`, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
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
    signUp: (worker = WORKER) => succeed('/auth/sign-up', worker),
    sync: (grant, request) => succeed('/sync', { cursor: 0, epoch: null, changes: [], ...request }, grant),
  };
}

/** The whole app in this process, with a clock that the test moves. In memory unless `env` has DATA_DIR. */
export async function openBackend(test, { env = {}, demo, time = Date.UTC(2027, 0, 6, 9) } = {}) {
  const config = readConfig(env, { demo });
  const db = await openDatabase(env.DATA_DIR ? config.databaseFile : null);
  test.after(() => db.destroy());
  const clock = { time };
  const logged = [];
  const services = await createServices({ db, config, now: () => clock.time });
  const app = createApp({ services, config, log: { error: (entry) => logged.push(entry) } });
  return { ...apiClient(app.request), app, db, services, clock, logged };
}

export function assertRefused(reply, status, code, field) {
  assert.deepEqual([reply.status, reply.body.error?.code, reply.body.error?.field], [status, code, field]);
}
