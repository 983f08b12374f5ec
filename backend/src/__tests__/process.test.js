import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { startServer } from '../../../tests/browser/support/server.js';
import { MAX_IMAGE_BYTES } from '../services/imageCheck.js';
import { pauseUpload } from './pauseUpload.js';
import { temporaryStorage } from './storage.js';
import { apiClient, photoOf, policy, temporaryFolder, WORKER } from './support.js';

async function launch(t, { env, ...options }) {
  const server = await startServer({ dataDir: env?.DATA_DIR, env: { WEB_DIR: '', ...env }, ...options });
  t.after(server.stop);
  return { ...apiClient((path, request) => fetch(server.url + path, request)), ...server };
}

test('every acknowledged write, and the session, survive kill -9 in mid-traffic', async (t) => {
  const env = await temporaryStorage(t);
  const server = await launch(t, { env });
  const grant = await server.signUp();
  const acknowledged = [];
  const pushes = Array.from({ length: 60 }, async (_, index) => {
    const record = policy(`policy-${index}`, `Insurer ${index}`);
    await server.sync(grant, { changes: [record] });
    if (acknowledged.push(record) === 20) await server.stop();
  });
  await Promise.allSettled(pushes);
  assert.ok(acknowledged.length >= 20);

  const { changes } = await (await launch(t, { env })).sync(grant);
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

test('two servers that start at once on empty storage migrate it once and share their secrets', async (t) => {
  const env = await temporaryStorage(t);
  const servers = await Promise.all([launch(t, { env }), launch(t, { env })]);
  const grant = await servers[0].signUp();
  const pushes = Array.from({ length: 30 }, (_, index) =>
    servers[index % 2].sync(grant, { changes: [policy(`policy-${index}`, 'A')] }),
  );
  await Promise.all(pushes);
  assert.equal((await servers[1].sync(grant)).changes.length, 30);
});

test('on SIGTERM a request under way is answered, and the server ends with its database closed', async (t) => {
  const env = await temporaryStorage(t);
  const server = await launch(t, { env });
  const { accessToken } = await server.signUp();
  const body = JSON.stringify({ changes: [policy('insurance-1', 'A')] });
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    'Content-Length': body.length,
    Expect: '100-continue',
  };
  const request = http.request(`${server.url}/api/sync`, { method: 'POST', headers });
  await once(request, 'continue');

  const exited = server.signal('SIGTERM');
  while (await server.get('/health').catch(() => null)) await setTimeout(10);
  server.signal('SIGTERM');
  const [response] = await once(request.end(body), 'response');
  assert.deepEqual([response.statusCode, await exited], [200, [0, null]]);
  assert.ok(!readdirSync(env.DATA_DIR).includes('server.sqlite-wal'));
});

test('a body over the limit is refused before it is sent', async (t) => {
  const server = await launch(t, { demo: true });
  const request = http.request(`${server.url}/api/auth/sign-up`, {
    method: 'POST',
    headers: { 'Content-Length': 1e9 },
  });
  t.after(() => request.destroy());
  request.on('error', () => {}).flushHeaders();
  assert.equal((await once(request, 'response'))[0].statusCode, 413);
});

test('uploads that stall hold no other up, and store nothing when they break off', async (t) => {
  const server = await launch(t, { demo: true });
  const grant = await server.signUp();
  const [id, bytes] = [randomUUID(), await photoOf(200)];
  const stalled = Array.from({ length: 9 }, () => pauseUpload(t, server, grant, { id, bytes }));
  await Promise.all(stalled.map(({ written }) => written));

  assert.equal((await server.upload(grant, randomUUID(), bytes)).status, 200);
  stalled.forEach(({ breakOff }) => breakOff());
  assert.equal((await server.get(`/images/${id}`, grant)).status, 404);
});

test('when paused uploads fill the memory for bodies, their account is refused and a slow neighbour is not', async (t) => {
  const server = await launch(t, { demo: true });
  const [grant, neighbour] = [await server.signUp(), await server.signUp({ ...WORKER, login: 'neighbour' })];
  const photo = await photoOf(200);
  const slow = pauseUpload(t, server, neighbour, { bytes: photo });
  const bytes = Buffer.concat([photo], MAX_IMAGE_BYTES);
  const paused = Array.from({ length: 7 }, () => pauseUpload(t, server, grant, { bytes }));

  const refusal = await Promise.race(paused.map(({ reply }) => reply));
  assert.deepEqual(refusal, { error: { code: 'busy', retryAfterSeconds: 5 } });
  slow.finish();
  assert.ok((await slow.reply).imageId);
});

test('with a certificate the server speaks HTTPS', async (t) => {
  const folder = temporaryFolder(t);
  const [TLS_CERT_FILE, TLS_KEY_FILE] = ['cert.pem', 'key.pem'].map((name) => join(folder, name));
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...selfSigned.split(' '), '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE], {
    stdio: 'pipe',
  });
  const { url } = await launch(t, { demo: true, env: { TLS_CERT_FILE, TLS_KEY_FILE } });
  const [response] = await once(
    https.get(`${url}/api/health`, { ca: readFileSync(TLS_CERT_FILE) }),
    'response',
  );
  assert.equal(response.resume().statusCode, 200);
});
