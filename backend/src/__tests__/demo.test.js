import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysBetween } from '../../../domain/calendar/index.js';
import { patentCover } from '../../../domain/patent/index.js';
import { recordProblem } from '../../../domain/sync/records.js';
import { SAMPLE_ACCOUNT } from '../demo/routes.js';
import { sampleRecords } from '../demo/sampleWorker.js';
import { assertRefused, openBackend, policy } from './support.js';

test('without --demo there is no demo route and no sample account', async (t) => {
  const api = await openBackend(t, { env: { DEMO: '1' } });
  assert.equal((await api.get('/config')).body.demo, false);
  assertRefused(await api.post('/demo/session', {}), 404, 'notFound');
  assertRefused(await api.post('/auth/sign-in', SAMPLE_ACCOUNT), 401, 'wrongCredentials');
});

test('the demo has one sample worker, who comes back after being deleted', async (t) => {
  const api = await openBackend(t, { demo: true });
  const enter = () => api.succeed('/demo/session', {});
  const first = await enter();
  assert.equal((await api.get('/config')).body.demo, true);
  assert.deepEqual((await enter()).user, first.user);

  await api.succeed('/auth/delete-account', SAMPLE_ACCOUNT, first);
  const { changes } = await api.sync(await enter());
  assert.deepEqual(
    changes.map(({ body }) => body),
    sampleRecords('2027-01-06').map(({ body }) => body),
  );
});

for (const today of ['2027-01-06', '2027-04-22', '2028-02-29', '2029-12-31']) {
  test(`on ${today} the sample records are valid, and the patent is paid for about a week more`, () => {
    const records = sampleRecords(today);
    const { stamp } = policy('any', '');
    assert.deepEqual(records.map((record) => recordProblem({ ...record, stamp })).filter(Boolean), []);

    const cover = patentCover(records.find(({ id }) => id === 'patent-1').body);
    assert.equal(cover.monthsLeft, 10);
    assert.ok(Math.abs(daysBetween(today, cover.paidThrough) - 7) <= 2);
  });
}
