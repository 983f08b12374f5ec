import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScheduler } from '../jobs/scheduler.js';
import { openBackend, openTwoServers } from './support.js';

test('of two servers, one takes each turn of a job', async (t) => {
  const servers = await openTwoServers(t);
  const run = t.mock.fn();
  const jobs = [{ name: 'count', everyMs: 1000, run }];
  const schedulers = servers.map((server) => createScheduler({ ...server, jobs }));

  for (const [wait, turns] of [
    [0, 1],
    [999, 1],
    [1, 2],
  ]) {
    servers[0].clock.time += wait;
    await Promise.all(schedulers.map(({ runDue }) => runDue()));
    assert.equal(run.mock.callCount(), turns);
  }
});

test('a job that fails is logged and stops no other', async (t) => {
  const api = await openBackend(t);
  const run = t.mock.fn();
  const jobs = [
    { name: 'broken', everyMs: 1000, run: () => Promise.reject(new Error('Broken')) },
    { name: 'sound', everyMs: 1000, run },
  ];
  await createScheduler({ ...api, jobs }).runDue();
  assert.deepEqual([api.logged.map(({ job }) => job), run.mock.callCount()], [['broken'], 1]);
});

test('every registered job runs', async (t) => {
  const api = await openBackend(t);
  await createScheduler(api).runDue();
  assert.deepEqual(api.logged, []);
});
