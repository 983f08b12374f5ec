import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPaperReader } from '../../app/services/recognition/paperReader.js';
import { answerCalls } from '../../modules/text-reader/host/protocol.js';

/** An engine that names each page after its photo, and answers a reading with the picture that it was sent. */
const host = {
  start({ receive }) {
    const engine = {
      flatten: ({ picture }) => ({ page: { uri: `${picture} page` } }),
      readPaper: ({ picture }) => picture,
    };
    return { send: answerCalls(engine, (message) => setImmediate(receive, message)), stop() {} };
  },
  prepare: async ({ uri }) => uri,
  call: (link, ...request) => link.call(...request),
  rehearse: async () => {},
  loadAddOn: async () => {},
};

test('a page is sent for reading unless the running engine flattened it last', async (t) => {
  const reader = createPaperReader(host);
  t.after(reader.close);
  const [first, second] = await Promise.all(['first', 'second'].map((uri) => reader.flatten({ uri })));
  assert.equal(await reader.read(first.page, {}), 'first page');
  assert.equal(await reader.read(second.page, {}), undefined);

  reader.close();
  reader.warmUp();
  assert.equal(await reader.read(second.page, {}), 'second page');
});
