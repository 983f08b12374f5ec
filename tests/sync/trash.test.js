import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { trashDocument, trashItems } from '../../domain/documents/trash.js';
import { createDevice } from './device.js';

test('what is deleted offline, after the phone’s clock was reset, still gets its 30 days', async () => {
  const serverTime = Date.UTC(2027, 0, 6, 9, 30);
  let phoneTime = serverTime;
  const backend = {
    post: async () => ({ changes: [], rejected: [], cursor: 1, epoch: 'first', serverTime }),
  };
  const phone = await createDevice({
    backend,
    grant: { user: { id: 'worker' } },
    deviceId: 'phone',
    now: () => phoneTime,
  });
  await phone.records.saveAll([sampleRecord('passport')]);
  await phone.syncOver();

  phoneTime = Date.UTC(2020, 0, 1);
  await phone.relaunch();
  const { records } = phone;
  await records.saveAll(trashDocument(records.get('document', 'passport-1'), records.now(), []));
  await phone.syncOver();
  const items = trashItems({ documents: records.list('document'), pages: [] }, records.now());
  assert.deepEqual(
    items.map(({ record, daysLeft }) => [record.fields.number, daysLeft]),
    [['FA0012345', 30]],
  );
});
