import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { temporaryFolder } from './storage.js';

const KEYS = { accessKeyId: 'tests', secretAccessKey: randomUUID() };
const client = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1', retries: 0 });

export const hasSeaweed = spawnSync('weed', ['version']).status === 0;

async function listening(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/** As much of S3 as the server uses, with no check of signatures. Returns the bucket's address. */
export async function startStandIn(test) {
  const objects = new Map();
  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://bucket');
    const key = pathname.replace('/bucket/', '');
    if (searchParams.has('prefix')) {
      const listed = [...objects.keys()].filter((known) => known.startsWith(searchParams.get('prefix')));
      return response.end(listed.map((known) => `<Key>${known}</Key>`).join(''));
    }
    if (request.method === 'PUT') objects.set(key, await buffer(request));
    if (request.method === 'DELETE') objects.delete(key);
    if (request.method !== 'GET') return response.end();
    return response.writeHead(objects.has(key) ? 200 : 404).end(objects.get(key) ?? '<Code>NoSuchKey</Code>');
  });
  test.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(await listening(server)).address().port}/bucket`;
}

async function freePorts(count) {
  const servers = await Promise.all(Array.from({ length: count }, () => listening(createServer())));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** SeaweedFS on loopback, with its telemetry off. Returns a bucket's address. */
export async function startSeaweed(test) {
  let weed;
  test.after(() => weed.kill('SIGKILL') && once(weed, 'exit'));
  const folder = temporaryFolder(test);
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'tests', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));

  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await freePorts(portFlags.length);
  const flags = [
    ...[
      'ip=127.0.0.1',
      'ip.bind=127.0.0.1',
      'master.telemetry=false',
      's3',
      's3.port.iceberg=0',
      's3.iam=false',
    ],
    ...['dir=.', 's3.config=s3.json', 'filer.localSocket=filer.sock', 's3.localSocket=s3.sock'],
    ...['master.peers=none', 'master.volumeSizeLimitMB=64', 'volume.max=32', 'volume.minFreeSpace=100MiB'],
    ...portFlags.map((flag, index) => `${flag}=${ports[index]}`),
  ];
  weed = spawn('weed', ['server', ...flags.map((flag) => `-${flag}`)], { cwd: folder, stdio: 'ignore' });

  const url = `http://127.0.0.1:${ports[0]}/bucket`;
  const put = (address, body) =>
    client.fetch(address, { method: 'PUT', body }).then(
      ({ ok }) => ok,
      () => false,
    );
  for (const [address, body] of [[url], [`${url}/ready`, 'ready']]) {
    for (let tries = 0; !(await put(address, body)); tries += 1) {
      assert.ok(weed.exitCode === null && tries < 600, 'SeaweedFS did not start');
      await setTimeout(200);
    }
  }
  return url;
}

/** A fresh folder in the bucket: its settings, and the way to look at it from outside. */
export function folderIn(bucketUrl) {
  const prefix = randomUUID();
  async function keys() {
    const listing = await (await client.fetch(`${bucketUrl}?list-type=2&prefix=${prefix}`)).text();
    return [...listing.matchAll(/<Key>(.*?)<\/Key>/g)].map(([, key]) => key);
  }
  return {
    env: {
      S3_URL: `${bucketUrl}/${prefix}`,
      S3_ACCESS_KEY_ID: KEYS.accessKeyId,
      S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
    },
    keys,
    send: (method, key) => client.fetch(`${bucketUrl}/${key}`, { method }),
  };
}
