import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { isSent, saveDocument, shows, tap, visible } from './support/documents.js';
import { comeOnline, openVault } from './support/vault.js';

const SYNC = '**/api/sync';
const sendsErasure = (reply) => reply.request().postData()?.includes('"fields":{}');

test('an address that another phone saves under an open editor is kept, and so is work on a deleted paper', async (t) => {
  const { openPhone } = await openVault(t, { records: [sampleRecord('registration')] });
  const [first, second] = [await openPhone(), await openPhone()];
  const isSynced = (phone) => isSent(phone, 'registration');
  for (const phone of [first, second]) await tap(phone, 'tab-Documents', 'document-registration');

  await visible(first, 'field-address').fill('Тверь, ул. Мира, 1');
  await saveDocument(second, { address: 'Казань, ул. Баумана, 2' });
  await isSynced(second);
  await comeOnline(first);
  await shows(first, 'document-changed-meanwhile', 'Казань');
  await saveDocument(first);
  await tap(first, 'tab-Home', 'home-unsettled-open');
  await shows(first, 'lost-version', /Тверь.*Казань/);
  await tap(first, 'lost-keep');
  await visible(first, 'conflicts-none').waitFor();
  await tap(first, 'header-back', 'tab-Documents');
  await isSynced(first);

  await first.route(SYNC, (route) => route.abort());
  await tap(first, 'document-registration');
  await saveDocument(first, { address: 'Тула, ул. Ленина, 3' });
  await tap(second, 'document-registration', 'document-delete', 'confirm-yes', 'documents-trash');
  await tap(second, 'trash-registration-1-erase');
  await Promise.all([second.waitForResponse(sendsErasure), tap(second, 'confirm-yes')]);
  await first.unroute(SYNC);
  await comeOnline(first);
  await tap(first, 'documents-rescued-open');
  await tap(first, 'trash-registration-1-restore', 'header-back', 'document-registration');
  assert.equal(await visible(first, 'field-address').inputValue(), 'Тула, ул. Ленина, 3');
});
