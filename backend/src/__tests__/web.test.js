import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync, gunzipSync } from 'node:zlib';
import { openBackend, temporaryFolder } from './support.js';

const PAGE = '<!doctype html><title>App</title>';
const BUNDLE = `/_expo/index-${'0123456789abcdef'.repeat(2)}.js`;
const SCRIPT = 'console.log(1);\n'.repeat(200);

async function openWeb(t, env) {
  const folder = temporaryFolder(t);
  const root = join(folder, 'web');
  mkdirSync(join(root, '_expo'), { recursive: true });
  writeFileSync(join(root, 'index.html'), PAGE);
  writeFileSync(join(root, BUNDLE), SCRIPT);
  writeFileSync(join(root, `${BUNDLE}.br`), brotliCompressSync(SCRIPT));
  writeFileSync(join(folder, 'outside.txt'), 'outside');
  const { app } = await openBackend(t, { env: { WEB_DIR: root, ...env } });
  return (path, headers) => app.request(path, { headers });
}

test('every screen’s address gets the page, to be revalidated', async (t) => {
  const get = await openWeb(t);
  for (const path of ['/', '/path/registration', '/documents/a.b']) {
    const response = await get(path, { Accept: 'text/html' });
    assert.deepEqual([await response.text(), response.headers.get('Cache-Control')], [PAGE, 'no-cache']);
    const again = await get(path, { Accept: 'text/html', 'If-None-Match': response.headers.get('ETag') });
    assert.equal(again.status, 304);
  }
});

test('a fingerprinted file is compressed and cached for good', async (t) => {
  const response = await (await openWeb(t))(BUNDLE, { 'Accept-Encoding': 'gzip' });
  assert.match(response.headers.get('Cache-Control'), /immutable/);
  assert.equal(gunzipSync(await response.arrayBuffer()).toString(), SCRIPT);
});

test('a copy that the build compressed is sent as it is', async (t) => {
  const response = await (await openWeb(t))(BUNDLE, { 'Accept-Encoding': 'gzip, deflate, br' });
  assert.deepEqual(
    ['Content-Encoding', 'Vary'].map((name) => response.headers.get(name)),
    ['br', 'Accept-Encoding'],
  );
  assert.deepEqual(Buffer.from(await response.arrayBuffer()), brotliCompressSync(SCRIPT));
});

test('missing files, unknown API routes and files outside the folder are an uncached 404', async (t) => {
  const get = await openWeb(t);
  for (const path of [BUNDLE.replace('index', 'gone'), '/api/nothing', '/..%2foutside.txt', '/robots.txt']) {
    const response = await get(path);
    assert.equal(response.status, 404, path);
    assert.match(response.headers.get('Cache-Control'), /^no-(cache|store)$/);
  }
});

test('the page is isolated, runs only its own scripts, and reaches only us and the crash reporter', async (t) => {
  const { headers } = await (
    await openWeb(t, { EXPO_PUBLIC_SENTRY_DSN: 'https://key@crashes.example/1' })
  )('/');
  const policy = headers.get('Content-Security-Policy').split('; ');
  assert.ok(policy.includes("script-src 'self' 'wasm-unsafe-eval'"));
  assert.ok(policy.includes("connect-src 'self' blob: data: https://crashes.example"));
  assert.equal(headers.get('Cross-Origin-Opener-Policy'), 'same-origin');
  assert.equal(headers.get('Cross-Origin-Embedder-Policy'), 'credentialless');
});

test('API replies are never stored by a cache', async (t) => {
  const get = await openWeb(t);
  for (const path of ['/api/health', '/api/me'])
    assert.equal((await get(path)).headers.get('Cache-Control'), 'no-store');
});
