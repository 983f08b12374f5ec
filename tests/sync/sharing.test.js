import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createShare } from '../../app/services/sharing/shares.js';
import { sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { trashPage } from '../../domain/documents/trash.js';
import { createDevice } from './device.js';

/** A phone with a photographed passport and contract, none of it sent. `calls` is what the server has taken. */
async function unsentPhone({ rejected = [] } = {}) {
  const calls = [];
  const reply = { changes: [], rejected, cursor: 1, epoch: 'first', serverTime: Date.now(), more: false };
  const phone = await createDevice({
    backend: { post: async () => reply },
    grant: { user: { id: randomUUID() } },
    deviceId: 'phone',
    renderPicture: async () => ({ bytes: new Uint8Array(1), width: 3, height: 4 }),
  });
  phone.client.putBytes = async (url) => calls.push(url);
  for (const type of ['contract', 'passport']) {
    const documentId = `${type}-1`;
    await phone.images.addNamed('photo', null, (image) =>
      phone.records.saveAll([
        sampleRecord(type),
        { kind: 'page', id: type, body: { documentId, order: 1, ...image } },
      ]),
    );
  }
  const client = { post: async (url) => calls.push(url) };
  return {
    phone,
    calls,
    share: () => createShare({ ...phone, client }, { documentIds: ['passport-1'], days: 1 }),
  };
}

test('a share waits for its own pages alone, and the queue does not send them again', async () => {
  const { phone, calls, share } = await unsentPhone();
  const upload = (id) => `/images/${phone.records.get('page', id).imageId}`;
  await share();
  await phone.images.syncNow();
  assert.deepEqual(calls, [upload('passport'), '/shares', upload('contract')]);
});

test('an edit that the server refused is not shared as its older copy', async () => {
  const rejected = [{ kind: 'document', id: 'passport-1', code: 'accountFull' }];
  const { calls, share } = await unsentPhone({ rejected });
  await assert.rejects(share(), { code: 'notOnServer' });
  assert.ok(!calls.includes('/shares'));
});

test('nor is a page that the server has refused to put in the trash', async () => {
  const { phone, share } = await unsentPhone({
    rejected: [{ kind: 'page', id: 'passport', code: 'accountFull' }],
  });
  await phone.records.saveAll(trashPage(phone.records.get('page', 'passport'), phone.records.now()));
  await assert.rejects(share(), { code: 'notOnServer' });
});
