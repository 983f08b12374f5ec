// Each release's files, opened by today's code. The keys and passwords in sets/ guard only an invented worker.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { openExport } from '../../app/services/backup/importVault.js';
import { temporaryFolder } from '../../backend/src/__tests__/support.js';
import { recordSchemas } from '../../domain/sync/kinds.js';
import { bodyProblem } from '../../domain/sync/records.js';
import { ROOT } from '../../scripts/lib/run.js';
import { fileOf } from '../backup/phone.js';
import { contentsOf } from './contents.js';
import { openInstallation } from './installation.js';

const SETS = join(ROOT, 'tests/stored-data/sets');
const MIGRATED_VALUES = { 'documentDraft:passport': { 'passport-1': { number: 'FA77' } } };

const isWritable = ({ kind }) => kind in recordSchemas;
const assertHolds = async (phone, contents) =>
  assert.deepEqual(await contentsOf(phone, Object.keys(contents.records)), contents);

for (const version of readdirSync(SETS)) {
  const set = join(SETS, version);
  const { today, account, meaning, localValues, onServer, onPhone } = JSON.parse(
    readFileSync(join(set, 'expected.json'), 'utf8'),
  );
  const { login, password, refreshToken, recoveryCode } = account;

  /** A copy, later on the same day, so that nothing in it has run out. */
  async function openCopy(t) {
    const folder = temporaryFolder(t);
    cpSync(set, folder, { recursive: true });
    const site = await openInstallation({ folder, startAt: `${today}T15:00:00Z` });
    t.after(site.close);
    return site;
  }

  async function newPhone(site) {
    const phone = await site.openPhone(await site.post('/auth/sign-in', { login, password }), {
      deviceId: 'new',
    });
    await phone.syncAll();
    return phone;
  }

  test(`the device store of ${version} opens whole, means the same, and sends what was unsent`, async (t) => {
    const site = await openCopy(t);
    const grant = await site.post('/auth/refresh', { refreshToken });
    const phone = await site.openPhone(
      { ...grant, user: account.user },
      { deviceId: 'phone', file: 'device.sqlite' },
    );

    await assertHolds(phone, onPhone);
    assert.deepEqual(await site.meaningOf(phone, today), meaning);
    for (const [key, value] of Object.entries({ ...localValues, ...MIGRATED_VALUES }))
      assert.deepEqual(phone.localValues.get(key), value);
    // A record that today's schemas refuse could be read, but never edited again.
    for (const { kind, id, body } of phone.records.rows().filter((row) => row.body && isWritable(row)))
      assert.equal(bodyProblem(kind, body)?.field, undefined, `${kind}/${id}`);

    assert.equal(phone.sync.get().pendingCount, 2);
    await phone.syncAll();
    await assertHolds(await newPhone(site), onPhone);
  });

  test(`the server store of ${version} gives a new phone everything, and keeps its links and codes`, async (t) => {
    const site = await openCopy(t);
    const phone = await newPhone(site);
    await assertHolds(phone, onServer);
    assert.ok(phone.records.rows().some(({ id, body }) => id === 'registration-2' && !body));

    for (const { url } of onServer.records.share ?? [])
      assert.match(await (await site.app.request(url)).text(), /FA0012345/);
    const { user } = await site.post('/auth/recover', {
      login,
      recoveryCode,
      password: 'another long password',
    });
    assert.equal(user.id, account.user.id);
  });

  if (!existsSync(join(set, 'export.zip'))) continue;

  test(`the export of ${version} brings back all that a phone may write`, async (t) => {
    const site = await openCopy(t);
    // Never synced, so that all it gets comes from the file.
    const phone = await site.openPhone({ user: account.user }, { deviceId: 'new' });
    const file = fileOf(readFileSync(join(set, 'export.zip')));
    const opened = await openExport(file, { account: phone, userId: account.user.id });
    await opened.run({ bringBack: false, onProgress() {} });

    const kinds = Object.keys(onPhone.records).filter((kind) => isWritable({ kind }));
    const { records, images } = await contentsOf(phone, kinds);
    for (const kind of kinds) assert.deepEqual(records[kind], onPhone.records[kind]);
    for (const [id, digest] of Object.entries(images)) assert.equal(digest, onPhone.images[id]);
  });
}
