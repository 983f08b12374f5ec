// Writes sets/<this version>/. Run it once for each release.
import assert from 'node:assert/strict';
import {
  appendFileSync,
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { exportVault } from '../../app/services/backup/exportVault.js';
import { ROOT } from '../../scripts/lib/run.js';
import { contentsOf } from './contents.js';
import { openInstallation } from './installation.js';
import { storeBasics, storeEventsAndSlips, storeServices, storeUnsent } from './worker.js';

const TODAY = '2027-01-06';
const CREDENTIALS = { login: 'Botir Namunaev', password: 'a stored password' };

const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const target = join(ROOT, 'tests/stored-data/sets', version);
assert.ok(!existsSync(target), `${target} exists, and a release's set never changes.`);

const folder = mkdtempSync(join(tmpdir(), 'stored-data-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

function kindsOnPhone() {
  const sqlite = new Sqlite(join(folder, 'device.sqlite'), { readonly: true });
  const kinds = sqlite.prepare('SELECT DISTINCT kind FROM records').pluck().all();
  sqlite.close();
  return kinds;
}

async function writeExport(site, phone) {
  await exportVault({
    account: phone,
    user: { id: phone.user.id, login: phone.user.login },
    situation: await site.situationOn(phone, TODAY),
    reminderDays: [30, 7, 1],
    write: (bytes) => appendFileSync(join(folder, 'export.zip'), bytes),
    onProgress() {},
  });
}

const site = await openInstallation({ folder, startAt: `${TODAY}T09:00:00Z`, demo: true });
const grant = await site.post('/auth/sign-up', CREDENTIALS);
const phone = await site.openPhone(grant, { deviceId: 'phone', file: 'device.sqlite' });
await storeBasics(site, phone);
await storeServices(site, phone, grant);
await storeEventsAndSlips(site, phone);
const onServer = await contentsOf(phone, kindsOnPhone());
const localValues = await storeUnsent(site, phone);
await writeExport(site, phone);

const expected = {
  today: TODAY,
  account: {
    ...CREDENTIALS,
    user: grant.user,
    refreshToken: grant.refreshToken,
    recoveryCode: grant.recoveryCode,
  },
  meaning: await site.meaningOf(phone, TODAY),
  localValues,
  onServer,
  onPhone: await contentsOf(phone, kindsOnPhone()),
};
await site.close();
writeFileSync(join(folder, 'expected.json'), `${JSON.stringify(expected)}\n`);
cpSync(folder, target, { recursive: true });
console.log(`Wrote ${target}`);
