import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, openBackend, WORKER } from './support.js';

const [BARE, FULL] = ['9000001122', '+7 900 000-11-22'];

async function openAccounts(t) {
  const api = await openBackend(t);
  const idOf = async (route, login) => (await api.succeed(`/auth/${route}`, { ...WORKER, login })).user.id;
  /** An account under the key that release 0.2.0 gave it. */
  async function filedUnder(loginKey) {
    const id = await idOf('sign-up', 'anyone');
    await api.db.updateTable('users').set({ loginKey }).where('id', '=', id).execute();
    return id;
  }
  return { ...api, idOf, filedUnder };
}

test('a Russian mobile number is one login with or without its country code', async (t) => {
  const { idOf } = await openAccounts(t);
  assert.equal(await idOf('sign-up', '+7\uFE0D 900 000-11-22'), await idOf('sign-in', BARE));
});

test('an earlier account under the bare number opens by either spelling, and keeps both taken', async (t) => {
  const { idOf, filedUnder, post } = await openAccounts(t);
  const id = await filedUnder(BARE);
  assert.deepEqual([await idOf('sign-in', BARE), await idOf('sign-in', FULL)], [id, id]);
  assertRefused(await post('/auth/sign-up', { ...WORKER, login: FULL }), 409, 'loginTaken', 'login');
});

test('two earlier accounts for one number each keep their own spelling', async (t) => {
  const { idOf, filedUnder } = await openAccounts(t);
  const ids = [await filedUnder(BARE), await filedUnder(`7${BARE}`)];
  assert.deepEqual([await idOf('sign-in', BARE), await idOf('sign-in', FULL)], ids);
});
