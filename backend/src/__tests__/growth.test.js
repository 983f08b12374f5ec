import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHECK_EVERY_MS } from '../../../domain/checks/index.js';
import { openBackend, policy } from './support.js';

const HOUR_MS = 3_600_000;
const QUERY = { birthDate: '1994-04-12', passportNumber: 'FA0000001', passportIssueDate: '2020-01-10' };
const SHARE = { documentIds: ['insurance-1'], days: 1, utcOffsetMinutes: 180 };

const USES = {
  checkResult: {
    times: 8,
    everyMs: CHECK_EVERY_MS,
    use: ({ checks }, userId) => checks.run(userId, { kind: 'controlledPersons', query: QUERY }),
  },
  chatMessage: {
    times: 101,
    everyMs: HOUR_MS,
    use: ({ assistant }, userId) => assistant.ask(userId, { text: 'patent', language: 'en' }),
  },
  share: {
    times: 35,
    everyMs: 24 * HOUR_MS,
    use: ({ shares }, userId) => shares.create(userId, SHARE, 'https://permits.example'),
  },
};

for (const [kind, { times, everyMs, use }] of Object.entries(USES)) {
  test(`${kind} rows, deletion markers included, stop growing`, async (t) => {
    const { services, clock, db, signUp, sync } = await openBackend(t, { demo: true });
    const grant = await signUp();
    await sync(grant, { changes: [policy('insurance-1', 'Sample')] });
    let latest;
    async function rowsAfter(count) {
      for (let done = 0; done < count; done += 1) {
        clock.time += everyMs;
        latest = await use(services, grant.user.id);
      }
      return (await db.selectFrom('records').select('id').where('kind', '=', kind).execute()).length;
    }
    assert.equal(await rowsAfter(times), await rowsAfter(5));
    // The assistant's reply also carries its question, which is a record of its own.
    const { question, ...record } = latest;
    assert.deepEqual(await services.serverRecords.read(grant.user.id).get(kind, latest.id), record);
  });
}
