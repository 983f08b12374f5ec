import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openGateway } from '../../backend/src/__tests__/localGateway.js';
import { openBackend } from '../../backend/src/__tests__/support.js';
import { markRestored } from '../../backend/src/admin/backup.js';
import { allPayments } from '../../domain/payments/index.js';
import { createDevice } from './device.js';

const NOW = '2026-11-03T09:00:00.000Z';
const PATENT = {
  type: 'patent',
  issueDate: '2026-09-10',
  fields: { series: '77', number: '2600000001', region: '77', monthsPaid: 2 },
};

async function openPayer(t) {
  const gateway = await openGateway(t);
  const api = await openBackend(t, { env: { PAYMENT_GATEWAY_URL: gateway.url }, time: Date.parse(NOW) });
  const grant = await api.signUp();
  const backend = { post: (url, data) => api.succeed(url, data, grant) };
  const phones = [];
  for (const deviceId of ['first', 'second']) phones.push(await createDevice({ backend, grant, deviceId }));
  const syncAll = async () => {
    for (const phone of [...phones, ...phones]) await phone.syncOver();
  };
  await phones[0].records.save('document', 'patent-1', PATENT);
  await syncAll();

  async function nextMonth() {
    const { choices, ...offer } = (await api.get('/payments/offer', grant)).body;
    return { ...offer, ...choices[0] };
  }

  async function pay(state) {
    const { id } = await api.succeed('/payments', await nextMonth(), grant);
    Object.assign(gateway.orders.get(id), { state, paidAt: NOW });
    await api.get(`/payments/${id}`, grant);
    await syncAll();
  }

  /** Gives the function that brings the records of this moment back. */
  async function backUp() {
    const rows = await api.db.selectFrom('records').selectAll().execute();
    return async () => {
      for (const table of ['records', 'shares']) await api.db.deleteFrom(table).execute();
      await api.db.insertInto('records').values(rows).execute();
      await markRestored(api.services);
      await syncAll();
    };
  }

  const statesOnPhones = () =>
    phones.map(({ records }) =>
      allPayments(records.list('patentPayment'), records.list('manualPayment')).map(
        ({ state, unanswered, enteredByWorker }) =>
          unanswered ? 'unanswered' : enteredByWorker ? 'entered' : state,
      ),
    );
  return { backend, phones, nextMonth, pay, backUp, statesOnPhones };
}

test('a month that was paid after the backup is not offered again, and never counts twice', async (t) => {
  const { pay, backUp, nextMonth, statesOnPhones } = await openPayer(t);
  await pay('paid');
  const restoreEarlier = await backUp();
  await pay('paid');
  const restoreLater = await backUp();

  await restoreEarlier();
  assert.equal((await nextMonth()).coversUntil, '2027-02-09');
  assert.deepEqual(statesOnPhones(), Array(2).fill(['paid', 'entered']));

  await restoreLater();
  assert.equal((await nextMonth()).coversUntil, '2027-02-09');
  assert.deepEqual(statesOnPhones(), Array(2).fill(['paid', 'paid']));
});

test('a pending payment and a link that a restore loses do not stay open on the phone', async (t) => {
  const { backend, phones, pay, backUp, statesOnPhones } = await openPayer(t);
  const restore = await backUp();
  await backend.post('/shares', { documentIds: ['patent-1'], days: 7 });
  await pay('pending');
  assert.equal(phones[0].records.list('share').length, 1);

  await restore();
  await phones[0].relaunch();
  assert.deepEqual(statesOnPhones(), Array(2).fill(['unanswered']));
  assert.deepEqual(phones[0].records.list('share'), []);
});
