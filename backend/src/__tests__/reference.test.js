import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { defaultReference } from '../../../domain/reference/index.js';
import { createReference } from '../services/reference.js';
import { temporaryStorage } from './storage.js';
import { admin, openBackend, temporaryFolder } from './support.js';

function withRate(tables, kopecks) {
  const edited = structuredClone(tables);
  edited.regions[0].monthlyKopecks[2031] = kopecks;
  return edited;
}

async function runningServer(t) {
  const env = await temporaryStorage(t);
  const folder = env.DATA_DIR;
  const api = await openBackend(t, { env });
  function importFile(content) {
    writeFileSync(join(folder, 'edited.json'), content);
    return admin(env, 'reference', 'import', 'edited.json');
  }
  return { ...api, env, folder, importFile, served: async () => (await api.get('/reference')).body };
}

test('an exported file, edited and saved with a byte order mark, is served without a restart', async (t) => {
  const { env, folder, importFile, served, sync, signUp } = await runningServer(t);
  assert.deepEqual(await served(), defaultReference);
  assert.equal((await admin(env, 'reference', 'export', 'tables.json')).code, 0);
  const edited = withRate(JSON.parse(readFileSync(join(folder, 'tables.json'))), 1_234_500);

  assert.equal((await importFile(`\ufeff${JSON.stringify(edited)}`)).code, 0);
  assert.deepEqual(await served(), { ...edited, version: 1001 });
  assert.equal((await sync(await signUp())).referenceVersion, 1001);

  const asUtf16 = Buffer.from(`\ufeff${JSON.stringify(edited)}`, 'utf16le');
  assert.match((await importFile(asUtf16)).stderr, /is not JSON in UTF-8/);
  assert.match((await importFile(JSON.stringify(edited))).stdout, /same as version 1001/);
});

test('a bad file is refused with the place of the fault, and changes nothing', async (t) => {
  const { importFile, served } = await runningServer(t);
  const inRoubles = await importFile(JSON.stringify(withRate(defaultReference, 9000)));
  const cutShort = await importFile('{"version": 1,');
  assert.deepEqual([inRoubles.code, cutShort.code], [1, 1]);
  assert.match(inRoubles.stderr, /regions\[0\]\.monthlyKopecks/);
  assert.match(cutShort.stderr, /is not JSON/);
  assert.deepEqual(await served(), defaultReference);
});

test('the command neither makes a database of its own nor overwrites a file', async (t) => {
  const empty = temporaryFolder(t);
  assert.match((await admin({ DATA_DIR: empty }, 'reference', 'reset')).stderr, /There is no database/);
  assert.deepEqual(readdirSync(empty), []);

  const { env, folder } = await runningServer(t);
  writeFileSync(join(folder, 'mine.json'), 'edits');
  assert.equal((await admin(env, 'reference', 'export', 'mine.json')).code, 1);
  assert.equal(readFileSync(join(folder, 'mine.json'), 'utf8'), 'edits');
});

test('the operator’s tables outlast a release until they are reset, and no version is used twice', async (t) => {
  const { db, services } = await openBackend(t);
  await services.reference.publish(withRate(defaultReference, 500_000));
  assert.equal(await services.reference.hidesNewerBundle(), false);

  const bundled = { ...defaultReference, version: defaultReference.version + 1 };
  const upgraded = createReference({ db, now: Date.now, bundled });
  assert.deepEqual([await upgraded.version(), await upgraded.hidesNewerBundle()], [1001, true]);
  await upgraded.reset();
  assert.deepEqual([await upgraded.version(), await upgraded.tables()], [bundled.version, bundled]);
  await upgraded.publish(withRate(bundled, 600_000));
  assert.ok((await upgraded.version()) > 1001);
});
