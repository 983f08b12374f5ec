import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askAssistant } from '../../app/services/askAssistant.js';
import { LINKS } from './device.js';
import { openPhones } from './phones.js';

test('a question and its answer show when the signal drops after the reply, and once when it returns', async (t) => {
  const [phone] = (await openPhones(t)).phones;
  const roles = () =>
    phone.records
      .list('chatMessage')
      .map(({ role }) => role)
      .sort();
  let isAnswered = false;
  await phone.syncOver((send, request) => {
    if (isAnswered) return LINKS.down();
    isAnswered = 'text' in request;
    return send();
  });

  await askAssistant(phone, { text: 'How do I pay for my patent?', language: 'en' });
  await phone.relaunch();
  assert.deepEqual(roles(), ['assistant', 'user']);
  await phone.syncOver();
  assert.deepEqual(roles(), ['assistant', 'user']);
});
