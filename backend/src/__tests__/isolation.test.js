import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openBackend, photoOf, policy, WORKER } from './support.js';

const INTRUDER = { login: 'Second Worker', password: 'another long password' };
const SECRET = 'Private insurer';
const PATENT = {
  type: 'patent',
  issueDate: '2027-01-01',
  fields: { number: '1', region: '77', monthsPaid: 1 },
};
const DEBTOR = { region: '77', surname: 'МИСОЛОВ', birthDate: '1994-04-12' };
const IMAGE_ID = randomUUID();
const [PHOTO, OTHER_PHOTO] = await Promise.all([photoOf(), photoOf()]);

/** Gives the first account one of everything. Returns what a second would need to ask for it. */
async function furnish(api) {
  const grant = await api.signUp();
  await api.sync(grant, { changes: [policy('insurance-1', SECRET), policy('insurance-2', SECRET)] });
  await api.upload(grant, IMAGE_ID, PHOTO);
  const share = await api.succeed('/shares', { documentIds: ['insurance-1', 'insurance-2'], days: 1 }, grant);
  await api.sync(grant, { changes: [{ ...policy('patent-1', ''), body: PATENT }] });
  const { choices, ...offer } = (await api.get('/payments/offer', grant)).body;
  const terms = { ...offer, ...choices[0] };
  const payment = await api.succeed('/payments', terms, grant);
  await api.succeed('/checks', { kind: 'debts', query: { ...DEBTOR, surname: SECRET } }, grant);
  return { grant, terms, payment, share };
}

/**
 * Every API route, with the second account's try at the first's data: `{status, params, body}`, or a function
 * of what `furnish` returned. The walk fails for a route that is missing here.
 */
const TRIES = {
  'GET /api/health': { status: 200 },
  'GET /api/ready': { status: 200 },
  'GET /api/config': { status: 200 },
  'GET /api/reference': { status: 200 },
  'GET /api/me': { status: 200 },
  'POST /api/auth/sign-up': { status: 409, body: { ...INTRUDER, login: WORKER.login } },
  'POST /api/auth/sign-in': { status: 401, body: { ...INTRUDER, login: WORKER.login } },
  'POST /api/auth/recover': { status: 401, body: { ...WORKER, recoveryCode: 'AAAA-AAAA-AAAA-AAAA' } },
  'POST /api/auth/refresh': ({ grant }) => ({ status: 401, body: { refreshToken: grant.user.id } }),
  'POST /api/auth/standing': ({ grant }) => ({ status: 200, body: { standingToken: grant.user.id } }),
  'POST /api/auth/password': { status: 403, body: { ...WORKER, newPassword: INTRUDER.password } },
  'POST /api/auth/confirm-recovery-code': ({ grant }) => ({
    status: 409,
    body: { recoveryCode: grant.recoveryCode },
  }),
  'POST /api/auth/sign-out': { status: 200 },
  'POST /api/auth/sign-out-others': { status: 403, body: WORKER },
  'POST /api/auth/recovery-code': { status: 403, body: WORKER },
  'POST /api/auth/delete-account': { status: 403, body: WORKER },
  'POST /api/sync': { status: 200, body: { changes: [policy('insurance-1', 'Overwritten', 9)] } },
  'GET /api/images/:id': { status: 404, params: { id: IMAGE_ID } },
  'PUT /api/images/:id': { status: 200, params: { id: IMAGE_ID }, body: OTHER_PHOTO },
  'POST /api/assistant/messages': { status: 200, body: { text: 'When does my insurance end?' } },
  'POST /api/shares': { status: 404, body: { documentIds: ['insurance-2'], days: 1 } },
  'POST /api/shares/:id/revoke': ({ share }) => ({ status: 404, params: { id: share.id } }),
  'GET /api/payments/offer': { status: 409 },
  'POST /api/payments': ({ terms }) => ({ status: 409, body: terms }),
  'GET /api/payments/:id': ({ payment }) => ({ status: 404, params: { id: payment.id } }),
  'POST /api/payments/:id/cancel': ({ payment }) => ({ status: 404, params: { id: payment.id } }),
  'POST /api/checks': { status: 200, body: { kind: 'debts', query: DEBTOR } },
  'GET /api/demo/pay/:id': { status: 404, params: { id: randomUUID() } },
  'POST /api/demo/pay/:id': { status: 404, params: { id: randomUUID() } },
  'GET /api/demo/answers': { status: 200 },
  'PUT /api/demo/answers': { status: 400 },
  'POST /api/demo/session': { status: 200 },
};

// Middleware and the answer to unknown addresses are listed under the method ALL.
const routesOf = (app) =>
  new Set(
    app.routes
      .filter(({ method, path }) => method !== 'ALL' && path.startsWith('/api/'))
      .map(({ method, path }) => `${method} ${path}`),
  );

async function rowsOwnedBy(db, userId) {
  const rows = { users: await db.selectFrom('users').selectAll().where('id', '=', userId).execute() };
  for (const { name, columns } of await db.withoutPlugins().introspection.getTables()) {
    if (!columns.some((column) => column.name === 'user_id')) continue;
    const owned = await db.selectFrom(name).selectAll().where('userId', '=', userId).execute();
    rows[name] = owned.map((row) => JSON.stringify(row)).sort();
  }
  return rows;
}

async function everyRow(db) {
  const tables = await db.withoutPlugins().introspection.getTables();
  const rows = await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()));
  return Object.fromEntries(tables.map(({ name }, index) => [name, rows[index]]));
}

test('a deleted account leaves no row in any table', async (t) => {
  const api = await openBackend(t, { demo: true });
  const { grant } = await furnish(api);
  await api.post('/auth/sign-in', { ...WORKER, password: 'a mistyped password' });
  await api.succeed('/auth/delete-account', WORKER, grant);

  // What stays is the installation's own, and the attempts that were counted by address.
  const { secrets, grant_counts, attempts, ...others } = await everyRow(api.db);
  assert.deepEqual(attempts.map(({ kind }) => kind).sort(), ['address', 'signUp']);
  assert.deepEqual(Object.values(others).flat(), []);
});

test('a second account gets nothing of the first from any route, and changes nothing of it', async (t) => {
  const api = await openBackend(t, { demo: true });
  assert.deepEqual([...routesOf(api.app)].sort(), Object.keys(TRIES).sort());

  const first = await furnish(api);
  const { id: userId } = first.grant.user;
  const before = await rowsOwnedBy(api.db, userId);
  await api.signUp(INTRUDER);

  for (const [route, entry] of Object.entries(TRIES)) {
    const { status, params, body = {} } = typeof entry === 'function' ? entry(first) : entry;
    const [method, pattern] = route.split(' ');
    const { accessToken } = await api.succeed('/auth/sign-in', INTRUDER);
    const path = pattern.replace(/:(\w+)(\{.*?\})?/g, (_, name) => params[name]);
    const payload = Buffer.isBuffer(body) ? body : JSON.stringify({ userId, ...body });
    const response = await api.app.request(`${path}?userId=${userId}`, {
      method,
      body: method === 'GET' ? undefined : payload,
      headers: { Authorization: `Bearer ${accessToken}` },
    });

    const reply = Buffer.from(await response.arrayBuffer());
    assert.equal(response.status, status, `${route}: ${reply}`);
    for (const owned of [SECRET, PHOTO, userId, WORKER.login]) assert.ok(!reply.includes(owned), route);
    assert.deepEqual(await rowsOwnedBy(api.db, userId), before, route);
  }
});
