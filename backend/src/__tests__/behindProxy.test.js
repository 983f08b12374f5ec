import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { test } from 'node:test';
import { startServer } from '../../../tests/browser/support/server.js';
import { apiClient, photoOf, policy, temporaryFolder } from './support.js';

/** A reverse proxy on loopback. Like nginx by default, it gives the server its own address as `Host`. */
async function startProxy(t) {
  const proxy = { paths: [], target: null };
  const listener = createServer((incoming, outgoing) => {
    const { method, url: path, socket } = incoming;
    const { hostname, port, host } = new URL(proxy.target);
    const headers = { ...incoming.headers, host, 'x-forwarded-for': socket.remoteAddress };
    proxy.paths.push(path);
    const passed = request({ hostname, port, method, path, headers }, (reply) =>
      reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
    );
    incoming.pipe(passed.on('error', () => outgoing.destroy()));
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => listener.close().closeAllConnections());
  return Object.assign(proxy, { url: `http://127.0.0.1:${listener.address().port}` });
}

test('a share link, its image and its preview open through the proxy at PUBLIC_URL, until it is revoked', async (t) => {
  const proxy = await startProxy(t);
  const env = { PUBLIC_URL: proxy.url, PROXY_COUNT: '1', WEB_DIR: '' };
  const server = await startServer({ dataDir: temporaryFolder(t), env });
  t.after(server.stop);
  proxy.target = server.url;

  const api = apiClient((path, init) => fetch(proxy.url + path, init));
  const grant = await api.signUp();
  const [imageId, photo] = [randomUUID(), await photoOf()];
  await api.upload(grant, imageId, photo);
  const body = { documentId: 'insurance-1', imageId, order: 1, width: 64, height: 64 };
  await api.sync(grant, {
    changes: [policy('insurance-1', 'Образец'), { ...policy('page'), kind: 'page', body }],
  });
  const { id, url, token } = await api.succeed('/shares', { documentIds: ['insurance-1'], days: 1 }, grant);

  proxy.paths.length = 0;
  const reply = await fetch(url, { redirect: 'error' });
  const page = await reply.text();
  assert.deepEqual([reply.status, reply.headers.get('cache-control')], [200, 'no-store']);
  assert.match(page, /Образец/);
  assert.ok(!page.includes(new URL(server.url).host));
  const imageUrl = new URL(/<img src="(.+?)"/.exec(page)[1], url);
  assert.deepEqual(Buffer.from(await (await fetch(imageUrl)).arrayBuffer()), photo);
  const preview = await (await fetch(/og:image" content="(.+?)"/.exec(page)[1])).blob();
  assert.equal(preview.type, 'image/png');
  assert.deepEqual(proxy.paths, [`/s/${token}`, `/s/${token}/${imageId}`, '/s/preview.png']);

  await api.succeed(`/shares/${id}/revoke`, {}, grant);
  for (const address of [url, imageUrl])
    assert.match(await (await fetch(address)).text(), /No longer available/);
});
