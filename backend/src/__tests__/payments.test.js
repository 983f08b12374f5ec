import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { createScheduler } from '../jobs/scheduler.js';
import { FAULTS, openGateway } from './localGateway.js';
import { assertRefused, openBackend, openTwoServers, policy, WORKER } from './support.js';

const HOUR_MS = 3_600_000;
const RATE = 1_000_000;
const PAID_AT = '2026-11-03T09:00:00.000Z';
const RECEIPT = await sharp({ create: { width: 60, height: 80, channels: 3, background: 'white' } })
  .png()
  .toBuffer();

const patent = ({ issueDate = '2026-09-10', ...fields } = {}, time = 1) => ({
  ...policy('patent-1', '', time),
  body: {
    type: 'patent',
    issueDate,
    fields: { series: '77', number: '2600000001', region: '77', monthsPaid: 2, ...fields },
  },
});

async function openPayer(t, { time = Date.parse(PAID_AT), document = patent() } = {}) {
  const gateway = await openGateway(t);
  const api = await openBackend(t, { env: { PAYMENT_GATEWAY_URL: gateway.url }, time });
  let grant = await api.signUp();
  await api.sync(grant, { changes: [document] });
  const get = (path) => api.get(path, grant);

  async function terms(months) {
    const { patentNumber, region, choices } = (await get('/payments/offer')).body;
    return { patentNumber, region, ...choices[months - 1] };
  }

  async function wait(ms) {
    api.clock.time += ms;
    await createScheduler({ ...api, log: { error: ({ err }) => assert.fail(err) } }).runDue();
    grant = await api.succeed('/auth/sign-in', WORKER);
  }

  return {
    api,
    gateway,
    get,
    terms,
    wait,
    userId: grant.user.id,
    post: (path, body = {}) => api.post(path, body, grant),
    push: (...changes) => api.sync(grant, { changes }),
    start: async (months) => api.succeed('/payments', await terms(months), grant),
    status: async ({ id }) => (await get(`/payments/${id}`)).body,
    stored: () => api.services.serverRecords.read(grant.user.id).list('patentPayment'),
    charge: ({ id }, receipt = RECEIPT) =>
      Object.assign(gateway.orders.get(id), {
        state: 'paid',
        paidAt: PAID_AT,
        receipt: receipt?.toString('base64'),
      }),
  };
}

test('acceptance 6: two months cost twice the rate, and are paid only on the word of the gateway', async (t) => {
  const { api, userId, gateway, start, status, charge, terms } = await openPayer(t);
  const payment = await start(2);
  assert.deepEqual([payment.amountMinor, payment.coversUntil], [2 * RATE, '2027-01-09']);
  assert.equal(gateway.orders.get(payment.id).amountMinor, 2 * RATE);
  assert.equal((await status(payment)).state, 'pending');
  assert.equal((await terms(1)).coversUntil, '2026-12-09');

  charge(payment);
  const [paid] = await Promise.all([status(payment), status(payment), status(payment)]);
  assert.deepEqual([paid.state, paid.paidAt, paid.paymentUrl], ['paid', PAID_AT, null]);
  assert.equal((await api.services.images.get(userId, paid.receiptImageId)).contentType, 'image/jpeg');
  assert.equal((await terms(1)).coversUntil, '2027-02-09');

  gateway.override = { state: 'failed' };
  assert.equal((await status(payment)).state, 'paid');
});

test('acceptance 7: a failed payment has no receipt, extends nothing and can be tried again', async (t) => {
  const { gateway, start, status } = await openPayer(t);
  const first = await start(1);
  gateway.orders.get(first.id).state = 'failed';
  const { state, receiptImageId } = await status(first);
  assert.deepEqual([state, receiptImageId], ['failed', undefined]);
  const second = await start(1);
  assert.notEqual(second.id, first.id);
  assert.equal(second.coversUntil, first.coversUntil);
});

test('twenty simultaneous confirms make one payment, and a retry after it is paid makes none', async (t) => {
  const { gateway, post, terms, stored, charge, status } = await openPayer(t);
  const seen = await terms(1);
  const replies = await Promise.all(Array.from({ length: 20 }, () => post('/payments', seen)));
  assert.deepEqual(replies.map(({ body }) => body.state ?? body.error.code).sort(), [
    ...Array(19).fill('paymentPending'),
    'pending',
  ]);
  assert.equal(gateway.requests.length, 1);
  assertRefused(await post('/payments', await terms(2)), 409, 'paymentPending');

  const [payment] = await stored();
  charge(payment);
  await status(payment);
  assertRefused(await post('/payments', seen), 409, 'offerChanged');
  assert.equal((await stored()).length, 1);
});

test('confirms that reach two servers at once make one payment', async (t) => {
  const gateway = await openGateway(t);
  const servers = await openTwoServers(t, {
    env: { PAYMENT_GATEWAY_URL: gateway.url },
    time: Date.parse(PAID_AT),
  });
  const grant = await servers[0].signUp();
  await servers[0].sync(grant, { changes: [patent()] });
  const { choices, ...offer } = (await servers[1].get('/payments/offer', grant)).body;
  const replies = await Promise.all(
    choices.map((choice, index) => servers[index % 2].post('/payments', { ...offer, ...choice }, grant)),
  );
  assert.deepEqual([replies.filter(({ status }) => status === 200).length, gateway.orders.size], [1, 1]);
});

test('a confirm is refused when anything that the worker saw has changed', async (t) => {
  const { api, gateway, post, push, terms } = await openPayer(t);
  const seen = await terms(1);
  assertRefused(await post('/payments', { ...seen, amountMinor: 100 }), 409, 'offerChanged');
  assertRefused(await post('/payments', { ...seen, months: 1.5 }), 400, 'invalidField', 'months');
  await push(patent({ number: '2600000002' }, 2));
  assertRefused(await post('/payments', seen), 409, 'offerChanged');

  const beforeNewRate = await terms(1);
  const tables = structuredClone(await api.services.reference.tables());
  tables.regions.find(({ code }) => code === '77').monthlyKopecks[2026] += 100;
  await api.services.reference.publish(tables);
  assertRefused(await post('/payments', beforeNewRate), 409, 'offerChanged');
  assert.deepEqual(gateway.requests, []);
});

test('a lost reply from the gateway is retried as the same order', async (t) => {
  const { gateway, post, terms, start, stored } = await openPayer(t);
  gateway.fault = FAULTS.hangsUp;
  assertRefused(await post('/payments', await terms(1)), 502, 'paymentNotOpened');
  gateway.fault = null;
  const { id } = await start(1);
  assert.deepEqual([[...gateway.orders.keys()], (await stored()).length], [[id], 1]);
});

test('a server that stalls after the gateway made its order never hands out a second page', async (t) => {
  const { gateway, post, terms, start, stored, wait } = await openPayer(t);
  const seen = await terms(1);
  const held = new Promise((resolve) => {
    gateway.fault = (response, reply) => resolve(() => response.end(JSON.stringify(reply)));
  });
  const stalled = post('/payments', seen);
  const release = await held;
  gateway.fault = null;
  assertRefused(await post('/payments', seen), 409, 'paymentPending');

  await wait(60_000);
  const { id } = await start(2);
  release();
  assertRefused(await stalled, 502, 'paymentNotOpened');
  assert.deepEqual(
    (await stored()).filter(({ paymentUrl }) => paymentUrl).map((payment) => payment.id),
    [id],
  );
});

test('a payment is pending for 24 hours, and a later "paid" is honoured with no phone asking', async (t) => {
  const { api, gateway, start, stored, charge, wait } = await openPayer(t);
  const payment = await start(1);
  gateway.fault = FAULTS.serverError;
  await wait(23 * HOUR_MS);
  assert.equal((await stored())[0].state, 'pending');
  await wait(4 * HOUR_MS);
  const [ranOut] = await stored();
  assert.deepEqual([ranOut.state, ranOut.unanswered], ['cancelled', true]);

  gateway.fault = null;
  charge(payment);
  await wait(72 * HOUR_MS);
  const [paid] = await stored();
  assert.deepEqual([paid.state, paid.unanswered, paid.receiptImageId], ['paid', false, payment.id]);
  assert.deepEqual(await api.db.selectFrom('paymentWatches').selectAll().execute(), []);
});

test('a payment that ran out unanswered is asked about before another is taken', async (t) => {
  const { start, post, terms, charge, wait } = await openPayer(t);
  const payment = await start(1);
  await wait(25 * HOUR_MS);
  const seen = await terms(1);
  charge(payment);
  assertRefused(await post('/payments', seen), 409, 'offerChanged');
});

test('an unreadable receipt does not hide the payment, and a later one is kept', async (t) => {
  const { start, status, stored, charge, wait } = await openPayer(t);
  const payment = await start(1);
  charge(payment, Buffer.from('not an image'));
  const { state, receiptImageId } = await status(payment);
  assert.deepEqual([state, receiptImageId], ['paid', null]);
  charge(payment);
  await wait(HOUR_MS);
  assert.equal((await stored())[0].receiptImageId, payment.id);
});

test('only the gateway cancels a payment, and only its owner can ask', async (t) => {
  const { api, gateway, start, post, charge } = await openPayer(t);
  const first = await start(1);
  const stranger = await api.signUp({ ...WORKER, login: 'Another Worker' });
  assertRefused(await api.get(`/payments/${first.id}`, stranger), 404, 'notFound');
  assertRefused(await api.post(`/payments/${first.id}/cancel`, {}, stranger), 404, 'notFound');

  gateway.fault = FAULTS.empty;
  assertRefused(await post(`/payments/${first.id}/cancel`), 409, 'paymentNotCancelled');
  gateway.fault = null;
  assert.equal((await post(`/payments/${first.id}/cancel`)).body.state, 'cancelled');

  const second = await start(1);
  charge(second);
  assert.equal((await post(`/payments/${second.id}/cancel`)).body.state, 'paid');
});

test('months recorded as paid elsewhere count toward the twelve', async (t) => {
  const { get, post, push, terms, start, charge, status } = await openPayer(t);
  const tenMonths = await terms(10);
  const body = {
    patentDocumentId: 'patent-1',
    patentNumber: '77 2600000001',
    patentIssueDate: '2026-09-10',
    paidOn: '2026-11-01',
    months: 9,
    amongTypedMonths: false,
  };
  await push({ ...policy('elsewhere', ''), kind: 'manualPayment', body });
  assertRefused(await post('/payments', tenMonths), 409, 'offerChanged');

  const last = await start(1);
  assert.equal(last.coversUntil, '2027-09-09');
  charge(last);
  await status(last);
  assertRefused(await get('/payments/offer'), 409, 'patentFullyPaid');
});

test("real money is never taken at another year's rate", async (t) => {
  const document = patent({ issueDate: '2039-12-10' });
  const { gateway, get, post } = await openPayer(t, { time: Date.UTC(2040, 0, 6), document });
  const terms = {
    patentNumber: '77 2600000001',
    region: '77',
    months: 1,
    amountMinor: RATE,
    coversUntil: '2040-03-09',
  };
  assertRefused(await get('/payments/offer'), 409, 'noRate');
  assertRefused(await post('/payments', terms), 409, 'noRate');
  assert.deepEqual(gateway.requests, []);
});

test('the twenty-first payment of a day is refused, with the wait', async (t) => {
  const { start, post, terms } = await openPayer(t);
  for (let count = 0; count < 20; count += 1) await post(`/payments/${(await start(1)).id}/cancel`);
  const { body } = await post('/payments', await terms(1));
  assert.deepEqual(body.error, { code: 'tooManyAttempts', retryAfterSeconds: (24 * HOUR_MS) / 1000 });
});

test('an account that is deleted while the gateway is asked does not fail the follow-up', async (t) => {
  const { api, gateway, start, post } = await openPayer(t);
  await start(1);
  gateway.fault = (response, reply) =>
    post('/auth/delete-account', WORKER).then(() => response.end(JSON.stringify(reply)));
  api.clock.time += 60_000;
  await assert.doesNotReject(api.services.payments.followUp());
});
