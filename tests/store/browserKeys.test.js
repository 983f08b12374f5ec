import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { accountKeys } from '../../app/database/accountKeys.web.js';
import { createAccountRepository } from '../../app/database/accountRepository.js';
import { createCopyRepository } from '../../app/database/copyRepository.js';
import { createDatabase } from '../../app/database/database.js';
import { temporaryFolder } from '../../backend/src/__tests__/support.js';
import { ROOT } from '../../scripts/lib/run.js';
import { connectionTo } from '../sync/device.js';

const PLAIN_SIGNS = ['FA0012345', Buffer.from([0xff, 0xd8, 0xff, 0xdb, 0x00])];
const newCipher = () => accountKeys.cipherOf(accountKeys.create());

async function openReleasedStore(t, version) {
  const file = join(temporaryFolder(t), 'device.sqlite');
  copyFileSync(join(ROOT, 'tests/stored-data/sets', version, 'device.sqlite'), file);
  const sqlite = new Sqlite(file);
  const database = await createDatabase(connectionTo(sqlite));
  const { owner } = sqlite.prepare('SELECT owner FROM records').get();

  async function contents(cipher) {
    const { load, images } = createAccountRepository(database, owner, { cipher });
    const pictures = [];
    for (const [id, epoch] of await images.loadIndex())
      pictures.push([
        id,
        epoch,
        Buffer.from(await images.thumbnail(id)),
        Buffer.from(await images.bytes(id)),
      ]);
    return { ...(await load()), pictures };
  }

  return {
    contents,
    encrypt: (cipher) => createCopyRepository(database).add({ owner }, cipher),
    plainSigns: () => PLAIN_SIGNS.filter((sign) => readFileSync(file).includes(sign)),
  };
}

for (const version of ['0.1.0', '0.2.0']) {
  test(`the store of ${version} is encrypted whole, and only its key reads it`, async (t) => {
    const { contents, encrypt, plainSigns } = await openReleasedStore(t, version);
    const before = await contents();
    assert.deepEqual(plainSigns(), PLAIN_SIGNS);

    const cipher = await newCipher();
    await encrypt(cipher);
    assert.deepEqual(await contents(cipher), before);
    assert.deepEqual(plainSigns(), []);
    await assert.rejects(contents(await newCipher()));
  });
}

test('encryption that fails half way leaves the store as it was', async (t) => {
  const { contents, encrypt } = await openReleasedStore(t, '0.2.0');
  const before = await contents();
  const encryptBytes = () => Promise.reject(new Error('database or disk is full'));
  await assert.rejects(encrypt({ ...(await newCipher()), encryptBytes }), { code: 'storageFull' });
  assert.deepEqual(await contents(), before);
});

test('a wrapped key is opened by its secret alone', async () => {
  const key = accountKeys.create();
  const wrapped = await accountKeys.wrap(key, 'right', { isGuessable: true });
  assert.ok(!JSON.stringify(wrapped).includes(key));
  assert.deepEqual(
    [await accountKeys.unwrap(wrapped, 'right'), await accountKeys.unwrap(wrapped, 'wrong')],
    [key, null],
  );
});
