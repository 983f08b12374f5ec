import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { answerCalls, openLink } from '../protocol.js';
import { callWebView } from '../webViewBridge.js';

const PATIENCE_MS = 1000;

/** A link to a host that loads when the test says so. */
function linkTo(methods) {
  const host = { stops: 0 };
  const link = openLink(({ receive, onLost }) => {
    let answer;
    Object.assign(host, { lose: onLost, load: () => (answer = answerCalls(methods, receive)) });
    return { send: (message) => setImmediate().then(() => answer(message)), stop: () => (host.stops += 1) };
  }, PATIENCE_MS);
  return { link, host };
}

const never = () => new Promise(() => {});

test('calls wait for the host to be ready, and each gets its own answer or error', async () => {
  const { link, host } = linkTo({ double: (number) => number * 2, fail: () => assert.fail('no zone') });
  const answers = Promise.all([link.call('double', 2), link.call('double', 5)]);
  await setImmediate();
  host.load();
  assert.deepEqual(await answers, [4, 10]);
  await assert.rejects(link.call('fail'), /no zone/);
  assert.equal(await link.call('double', 1), 2);
});

test('a host that never loads, or never answers, is stopped when patience runs out', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  for (const loads of [false, true]) {
    const { link, host } = linkTo({ never });
    if (loads) host.load();
    const refused = assert.rejects(link.call('never'), /did not answer/);
    await setImmediate();
    t.mock.timers.tick(PATIENCE_MS);
    await refused;
    assert.deepEqual([link.isClosed(), host.stops], [true, 1]);
  }
});

test('a lost host fails the call under way and every later one', async () => {
  const { link, host } = linkTo({ never });
  host.load();
  const refused = assert.rejects(link.call('never'), /was lost/);
  await setImmediate();
  host.lose();
  await refused;
  await assert.rejects(link.call('never'), /was lost/);
  link.close();
  assert.equal(host.stops, 1);
});

test('a large file arrives whole, in several chunks', async () => {
  const chunks = [];
  const { link, host } = linkTo({ addChunk: ({ chunk }) => chunks.push(chunk), take: () => chunks.join('') });
  host.load();
  const file = Array.from({ length: 200_000 }, (_, index) => index.toString(36)).join('');
  assert.equal(await callWebView(link, 'take', { file }), file);
  assert.ok(chunks.length > 1);
});
