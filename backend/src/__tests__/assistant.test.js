import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FAULTS, openGateway } from './localGateway.js';
import { assertRefused, openBackend, openTwoServers, policy } from './support.js';

const record = (kind, id, body) => ({ ...policy(id, ''), kind, body });
const RECORDS = [
  record('user', 'profile', {
    status: 'patent',
    citizenship: 'UZB',
    region: '77',
    entryDate: '2027-01-03',
    language: 'en',
  }),
  record('document', 'passport-1', {
    type: 'passport',
    fields: { surname: 'NAMUNAEV', number: 'FA0012345' },
  }),
];
const completion = (content, more) => ({ choices: [{ message: { content }, ...more }] });

async function withWorker(api) {
  const grant = await api.signUp();
  await api.sync(grant, { changes: RECORDS });
  const history = async () =>
    (await api.sync(grant)).changes.filter(({ kind, body }) => kind === 'chatMessage' && body);
  return {
    ...api,
    grant,
    history,
    ask: (text, language) => api.post('/assistant/messages', { text, language }, grant),
  };
}

async function withModel(t) {
  const gateway = await openGateway(t);
  const env = {
    ASSISTANT_MODEL_URL: `${gateway.url}/v1`,
    ASSISTANT_MODEL_NAME: 'small',
    ASSISTANT_MODEL_TIMEOUT_MS: '1000',
  };
  return { gateway, ...(await withWorker(await openBackend(t, { env }))) };
}

test("with no model, the guide answers in the worker's language, with their own date", async (t) => {
  const { ask, history } = await withWorker(await openBackend(t));
  const { body } = await ask('when is my registration due?');
  assert.match(body.text, /within 7 working days/);
  assert.deepEqual(body.dates, [{ source: 'step', subject: 'registration', dueDate: '2027-01-17' }]);
  assert.equal((await ask('when is my registration due?', 'tg')).body.title, 'Бақайдгирӣ');
  assert.deepEqual(
    (await history()).map(({ body }) => body.role),
    ['user', 'assistant', 'user', 'assistant'],
  );
});

test("last year's rate is given as last year's, and an unknown subject as unknown", async (t) => {
  const { ask } = await withWorker(await openBackend(t));
  const { rate } = (await ask('How much does the patent cost?')).body;
  assert.deepEqual([rate.region, rate.year, rate.isCurrent], ['77', 2026, false]);
  const { body } = await ask('Who won the football?');
  assert.deepEqual([body.title, body.dates], ["I don't know the answer to that", []]);
});

test('a question has 1 to 2,000 characters', async (t) => {
  const { ask } = await withWorker(await openBackend(t));
  assert.equal((await ask('क'.repeat(2000))).status, 200);
  assertRefused(await ask('a'.repeat(2001)), 400, 'invalidField', 'text');
  assertRefused(await ask(' \n'), 400, 'invalidField', 'text');
});

test('30 questions a Moscow day, across servers', async (t) => {
  const [first, second] = await openTwoServers(t);
  const { grant } = await withWorker(first);
  const ask = (server) => server.post('/assistant/messages', { text: 'visa' }, grant);
  for (let count = 0; count < 15; count += 1) await ask(first);
  const replies = await Promise.all(Array.from({ length: 20 }, () => ask(second)));
  assert.equal(replies.filter(({ status }) => status === 200).length, 15);
  assertRefused(await ask(first), 429, 'dailyLimit');

  first.clock.time = Date.parse('2027-01-07T00:00:00+03:00');
  const renewed = await first.succeed('/auth/refresh', { refreshToken: grant.refreshToken });
  await first.succeed('/assistant/messages', { text: 'visa' }, renewed);
});

test('a model gets the articles and dates, no name or number, and does not choose the chips', async (t) => {
  const { gateway, ask } = await withModel(t);
  gateway.override = {
    ...completion('<think>Let me see.</think> Your host files it. '),
    chips: ['elsewhere'],
  };
  const { body } = await ask('I am Namunaev, passport FA0012345. When is registration?');
  assert.deepEqual(
    [body.text, body.chips],
    ['Your deadline is 17.01.2027.\n\nYour host files it.', ['path', 'forms']],
  );

  const [{ path, body: sent }] = gateway.requests;
  assert.deepEqual([path, sent.model, sent.temperature], ['/v1/chat/completions', 'small', undefined]);
  assert.match(sent.messages[0].content, /registration: 2027-01-17[^]*within 7 working days/);
  assert.doesNotMatch(JSON.stringify(sent), /namunaev|0012345|misolov/i);
});

test('a model is not asked about a subject that the guide lacks', async (t) => {
  const { gateway, ask } = await withModel(t);
  gateway.override = completion('Yes, you may.');
  const { body } = await ask('May I drive a car on my Uzbek licence?');
  assert.deepEqual([body.title, gateway.requests], ["I don't know the answer to that", []]);
});

test('a model that is slow, refusing, limited, cut short or down is "unavailable", and the guide still answers', async (t) => {
  const { gateway, ask, history, succeed, grant } = await withModel(t);
  const assertUnavailable = async () => assertRefused(await ask('visa'), 503, 'assistantUnavailable');
  for (gateway.override of [
    completion(' '),
    completion(null),
    completion('<think>The visa may'),
    completion('', { finish_reason: 'content_filter' }),
    completion('You may', { finish_reason: 'length' }),
  ]) {
    await assertUnavailable();
  }
  gateway.override = completion('Fine.');
  for (gateway.fault of Object.values(FAULTS)) await assertUnavailable();
  for (const status of [400, 401, 429]) {
    gateway.fault = (response) => response.writeHead(status, { 'Retry-After': '20' }).end('{"error":{}}');
    await assertUnavailable();
  }
  gateway.stop();
  await assertUnavailable();
  assert.deepEqual(await history(), []);
  assert.equal(
    (await succeed('/assistant/messages', { text: 'visa', isForGuide: true }, grant)).title,
    'The work visa',
  );
});

test("today is the day on the worker's phone", async (t) => {
  const { app, clock, succeed, grant } = await withWorker(await openBackend(t));
  clock.time = Date.parse('2027-01-17T20:00:00+03:00');
  const { accessToken } = await succeed('/auth/refresh', { refreshToken: grant.refreshToken });
  async function answerAt(offset) {
    const headers = { Authorization: `Bearer ${accessToken}`, 'Utc-Offset': offset };
    const reply = await app.request('/api/assistant/messages', {
      method: 'POST',
      headers,
      body: '{"text":"registration"}',
    });
    return (await reply.json()).text;
  }
  assert.match(await answerAt('600'), /^Your deadline was 17.01.2027/);
  for (const offset of ['180', 'nonsense', '999'])
    assert.match(await answerAt(offset), /^Your deadline is 17.01.2027/);
});
