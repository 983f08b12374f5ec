import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { startServer } from '../../../tests/browser/support/server.js';
import { readConfig } from '../config.js';
import { apiClient, policy, temporaryFolder } from './support.js';

async function launch(t, options) {
  const server = await startServer(options);
  t.after(server.stop);
  return { ...apiClient((path, request) => fetch(server.url + path, request)), killHard: server.stop };
}

test('every acknowledged write, and the session, survive kill -9 in mid-traffic', async (t) => {
  const dataDir = temporaryFolder(t);
  const server = await launch(t, { dataDir });
  const grant = await server.signUp();
  const acknowledged = [];
  const pushes = Array.from({ length: 60 }, async (_, index) => {
    const record = policy(`policy-${index}`, `Insurer ${index}`);
    await server.sync(grant, { changes: [record] });
    if (acknowledged.push(record) === 20) await server.killHard();
  });
  await Promise.allSettled(pushes);
  assert.ok(acknowledged.length >= 20);

  const { changes } = await (await launch(t, { dataDir })).sync(grant);
  for (const record of acknowledged)
    assert.deepEqual(
      changes.find(({ id }) => id === record.id),
      record,
    );
});

test('--demo writes nothing to the data folder', async (t) => {
  const dataDir = temporaryFolder(t);
  const server = await launch(t, { dataDir, demo: true });
  await server.succeed('/demo/session', {});
  assert.deepEqual(readdirSync(dataDir), []);
});

test('the server stays on loopback unless told otherwise, and refuses a bad setting by name', () => {
  assert.equal(readConfig({}).host, '127.0.0.1');
  for (const [name, value] of [
    ['PORT', '80a'],
    ['PORT', '70000'],
    ['PROXY_COUNT', 'yes'],
    ['TOKEN_SECRET', 'short'],
  ]) {
    assert.throws(() => readConfig({ [name]: value }), new RegExp(name));
  }
});
