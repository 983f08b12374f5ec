import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { test } from 'node:test';
import { folderIn, hasSeaweed, startSeaweed, startStandIn } from './buckets.js';
import { temporaryStorage } from './storage.js';
import { admin, assertRefused, openBackend, openTwoServers, photoOf, WORKER } from './support.js';

const HOUR_MS = 3_600_000;
const ID = randomUUID();
const [PHOTO, OTHER_PHOTO] = await Promise.all([photoOf(), photoOf()]);

async function openWithBucket(t, bucketUrl, env) {
  const bucket = folderIn(bucketUrl);
  const [api, other] = await openTwoServers(t, { env: { ...bucket.env, ...env } });
  const grant = await api.signUp();
  const read = async (server) => (await server.services.images.get(grant.user.id, ID)).bytes;
  return { api, other, grant, bucket, read, objectCount: async () => (await bucket.keys()).length };
}

/** Runs `instead(send)` in place of each request to the bucket with this method. */
function intercept(t, method, instead) {
  const { fetch } = globalThis;
  const replacement = (request) =>
    request.method === method ? instead(() => fetch(request)) : fetch(request);
  return t.mock.method(globalThis, 'fetch', replacement).mock;
}

const breakDown = () => Promise.reject(new TypeError('fetch failed'));

const CHECKS = {
  async 'an image is stored encrypted, read through another server, and goes with its account'(t, url) {
    const { api, other, grant, bucket, read } = await openWithBucket(t, url);
    await api.services.imageStore.assertUsable();
    await api.upload(grant, ID, PHOTO);
    const [key, ...others] = await bucket.keys();
    const stored = Buffer.from(await (await bucket.send('GET', key)).arrayBuffer());
    assert.deepEqual(
      [others, stored.length > PHOTO.length, stored.includes(PHOTO.subarray(700, 732))],
      [[], true, false],
    );
    assert.deepEqual(await read(other), PHOTO);

    await other.succeed('/auth/delete-account', WORKER, grant);
    assert.deepEqual(await bucket.keys(), []);
    assert.deepEqual(await api.db.selectFrom('looseObjects').selectAll().execute(), []);
  },

  async 'racing uploads keep one object for an id, and stay within the quota'(t, url) {
    const { api, other, grant, read, objectCount } = await openWithBucket(t, url, { IMAGE_QUOTA_MB: '1' });
    const [first, second] = await Promise.all([
      api.upload(grant, ID, PHOTO),
      other.upload(grant, ID, OTHER_PHOTO),
    ]);
    assert.deepEqual([first.status, second.status].sort(), [200, 409]);
    assert.deepEqual([await read(api), await objectCount()], [first.status === 200 ? PHOTO : OTHER_PHOTO, 1]);

    const large = Buffer.concat([PHOTO, Buffer.alloc(600_000)]);
    const replies = await Promise.all(
      [api, other].map((server) => server.upload(grant, randomUUID(), large)),
    );
    assert.deepEqual([replies.map(({ status }) => status).sort(), await objectCount()], [[200, 413], 2]);
  },

  async 'an upload that dies after its object arrived leaves nothing once swept'(t, url) {
    const { api, other, grant, read, objectCount } = await openWithBucket(t, url);
    const fault = intercept(t, 'PUT', (send) => send().then(breakDown));
    assertRefused(await api.upload(grant, ID, PHOTO), 503, 'storageUnavailable');
    fault.restore();
    await api.upload(grant, ID, PHOTO);
    for (const [wait, objects] of [
      [0, 2],
      [HOUR_MS, 1],
    ]) {
      api.clock.time += wait;
      await other.services.imageStore.sweep();
      assert.equal(await objectCount(), objects);
    }
    assert.deepEqual(await read(api), PHOTO);
  },

  async 'an upload that the sweep overtakes is not acknowledged'(t, url) {
    const { api, other, grant, objectCount } = await openWithBucket(t, url);
    intercept(t, 'PUT', (send) =>
      send().finally(() => {
        api.clock.time += HOUR_MS;
        return other.services.imageStore.sweep();
      }),
    );
    assertRefused(await api.upload(grant, ID, PHOTO), 500, 'serverError');
    assert.deepEqual(
      [await api.db.selectFrom('images').select('id').execute(), await objectCount()],
      [[], 0],
    );
  },

  async 'an account that is deleted in mid-upload leaves no object'(t, url) {
    const { api, other, grant, objectCount } = await openWithBucket(t, url);
    intercept(t, 'PUT', (send) => other.succeed('/auth/delete-account', WORKER, grant).then(send));
    assertRefused(await api.upload(grant, ID, PHOTO), 401, 'unauthorized');
    assert.equal(await objectCount(), 0);
  },

  async 'an account is deleted while the bucket is down, and its objects follow'(t, url) {
    const { api, other, grant, objectCount } = await openWithBucket(t, url);
    await api.upload(grant, ID, PHOTO);
    const fault = intercept(t, 'DELETE', breakDown);
    await api.succeed('/auth/delete-account', WORKER, grant);
    await assert.rejects(api.services.imageStore.assertUsable(), /S3_URL cannot be used/);
    fault.restore();
    await other.services.imageStore.sweep();
    assert.equal(await objectCount(), 0);
  },

  async 'an unused image’s object goes after 30 days, and a lost one is mended by a new upload'(t, url) {
    const { api, grant, bucket, read, objectCount } = await openWithBucket(t, url);
    await api.upload(grant, ID, PHOTO);
    await bucket.send('DELETE', (await bucket.keys())[0]);
    assertRefused(await api.get(`/images/${ID}`, grant), 404, 'notFound');
    await api.upload(grant, ID, PHOTO);
    assert.deepEqual(await read(api), PHOTO);

    await api.services.images.sweep();
    api.clock.time += 30 * 24 * HOUR_MS;
    await api.services.images.sweep();
    await api.services.imageStore.sweep();
    assert.equal(await objectCount(), 0);
  },

  async 'images move to a new bucket, come back in a backup, and are restored without orphans'(t, url) {
    const [storage, bucket] = [await temporaryStorage(t), folderIn(url)];
    const env = { ...storage, ...bucket.env };
    const before = await openBackend(t, { env: storage });
    const grant = await before.signUp();
    await before.upload(grant, ID, PHOTO);
    const servers = await openTwoServers(t, { env });
    await Promise.all(servers.map(({ services }) => services.images.moveToBucket()));
    assert.equal((await bucket.keys()).length, 1);
    await assert.rejects(before.services.imageStore.assertUsable(), /Set S3_URL/);

    const file = join(storage.DATA_DIR, 'backup.sqlite');
    assert.match((await admin(env, 'backup', file)).stdout, /images: 1/);
    await servers[0].upload(grant, randomUUID(), OTHER_PHOTO);
    for (const { db } of [before, ...servers]) await db.destroy();
    assert.match((await admin(env, 'restore', file, '--replace')).stdout, /Restored/);

    const { services } = await openBackend(t, { env });
    assert.deepEqual((await services.images.get(grant.user.id, ID)).bytes, PHOTO);
    const [key, ...orphans] = await bucket.keys();
    assert.deepEqual(orphans, []);
    await bucket.send('DELETE', key);
    assert.match((await admin(env, 'backup', `${file}.2`)).stderr, /the bucket lacks/);
  },
};

async function runChecks(t, url) {
  for (const [name, check] of Object.entries(CHECKS)) await t.test(name, (subtest) => check(subtest, url));
}

test('images in a stand-in for S3', async (t) => runChecks(t, await startStandIn(t)));

test('images in SeaweedFS', { skip: !hasSeaweed && 'weed is not on PATH' }, async (t) => {
  const url = await startSeaweed(t);
  await runChecks(t, url);
  const { api } = await openWithBucket(t, url, { S3_SECRET_ACCESS_KEY: 'another' });
  await assert.rejects(api.services.imageStore.assertUsable(), /403 SignatureDoesNotMatch/);
});
