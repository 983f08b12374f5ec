import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../config.js';
import { createPaymentGateway } from '../providers/payment.js';
import { createRegistersGateway } from '../providers/registers.js';
import { FAULTS, openGateway } from './localGateway.js';
import { assertRefused, openBackend } from './support.js';

const PAYMENT = { id: 'one', amountMinor: 1_000_000 };
const PAID = { state: 'paid', paidAt: '2026-11-03T12:00:00+03:00' };
const REASONS = {
  slow: 'timeout',
  stalledBody: 'timeout',
  serverError: 'refused',
  redirect: 'refused',
  hangsUp: 'unreachable',
};

function callsOn({ url }, timeoutMs = 30_000) {
  const payment = createPaymentGateway({ url, timeoutMs, token: 'secret' });
  const registers = createRegistersGateway({ url, timeoutMs, token: 'secret' });
  return {
    open: () => payment.open(PAYMENT),
    status: () => payment.status(PAYMENT),
    check: (kind = 'debts') => registers.check(kind, {}),
  };
}

for (const [name, fault] of Object.entries(FAULTS)) {
  test(`a gateway fault is never an answer: ${name}`, async (t) => {
    const gateway = await openGateway(t);
    gateway.orders.set(PAYMENT.id, { ...PAYMENT, ...PAID });
    gateway.fault = fault;
    const reason = REASONS[name] ?? 'strangeReply';
    for (const call of Object.values(callsOn(gateway, reason === 'timeout' ? 100 : undefined))) {
      await assert.rejects(call(), { reason });
    }
    assert.ok(gateway.requests.every(({ path }) => path !== '/moved'));
  });
}

test('a gateway that is down is unreachable', async (t) => {
  const gateway = await openGateway(t);
  gateway.stop();
  for (const call of Object.values(callsOn(gateway))) await assert.rejects(call(), { reason: 'unreachable' });
});

test('a well-formed reply that says the wrong thing is refused', async (t) => {
  const gateway = await openGateway(t);
  const { open, status, check } = callsOn(gateway);
  gateway.orders.set(PAYMENT.id, { ...PAYMENT, ...PAID });
  assert.equal((await status()).paidAt, '2026-11-03T09:00:00.000Z');
  assert.equal(gateway.requests[0].authorization, 'Bearer secret');

  for (const [call, override] of [
    [open, { id: 'another' }],
    [open, { paymentUrl: 'javascript:alert(1)' }],
    [open, { paymentUrl: 'http://pay.example/page' }],
    [status, { id: 'another' }],
    [status, { amountMinor: 100 }],
    [status, { amountMinor: null }],
    [status, { state: 'PAID' }],
    [status, { paidAt: 'yesterday' }],
    [status, { paidAt: '2026-13-45T12:00:00Z' }],
    [check, { kind: 'inn' }],
    [check, { outcome: 'ok' }],
    [check, { source: ' ' }],
    [() => check('inn'), { outcome: 'clear' }],
  ]) {
    gateway.override = override;
    await assert.rejects(call(), { reason: 'strangeReply' }, JSON.stringify(override));
  }
});

test('a gateway setting must be an encrypted or a nearby address', () => {
  const read = (PAYMENT_GATEWAY_URL) => readConfig({ PAYMENT_GATEWAY_URL }).paymentGateway;
  assert.equal(read(' https://pay.example/v1/ ').url, 'https://pay.example/v1');
  assert.equal(read('http://gateway:8080').url, 'http://gateway:8080');
  for (const url of [
    'pay.example',
    'http://pay.example',
    'https://a:b@pay.example',
    'https://pay.example?k=1',
  ]) {
    assert.throws(() => read(url), /PAYMENT_GATEWAY_URL must/);
  }
});

test("the default server gives no stand-in's answer", async (t) => {
  const api = await openBackend(t, { env: { DEMO: '1' } });
  const grant = await api.signUp();
  const { payment, registers } = (await api.get('/config')).body.providers;
  assert.deepEqual([payment, registers], [false, false]);

  const terms = { patentNumber: '77 1', region: '77', months: 1, amountMinor: 1, coversUntil: '2027-02-01' };
  const query = { region: '77', surname: 'МИСОЛОВ', birthDate: '1994-04-12' };
  assertRefused(await api.get('/payments/offer', grant), 409, 'notConfigured');
  assertRefused(await api.post('/payments', terms, grant), 409, 'notConfigured');
  assertRefused(await api.post('/checks', { kind: 'debts', query }, grant), 409, 'notConfigured');
  assertRefused(await api.get('/demo/answers'), 404, 'notFound');
  assertRefused(await api.post('/demo/pay/any', {}), 404, 'notFound');
  assert.deepEqual((await api.sync(grant)).changes, []);
});

test('the demo never calls a configured gateway', async (t) => {
  const gateway = await openGateway(t);
  const api = await openBackend(t, { demo: true, env: { PAYMENT_GATEWAY_URL: gateway.url } });
  const grant = await api.succeed('/demo/session', {});
  const { choices, ...offer } = (await api.get('/payments/offer', grant)).body;
  const { paymentUrl } = await api.succeed('/payments', { ...offer, ...choices[0] }, grant);
  assert.match(await (await api.app.request(paymentUrl)).text(), /No money is charged/);
  assert.deepEqual(gateway.requests, []);
});
