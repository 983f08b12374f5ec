import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRecognizer } from '../../app/services/recognition/recognizer.js';
import { createEngine } from '../../modules/text-reader/host/engine.js';
import { answerCalls } from '../../modules/text-reader/host/protocol.js';
import { drawZone } from '../../modules/text-reader/mrz/__tests__/drawZone.js';
import { printZone } from '../../domain/passport/__tests__/zones.js';

const pageIn = (paper) => drawZone(printZone('TD3'), { paper });
const colourOf = ({ data, width }) => [...data.slice((width * 400 + 400) * 4).slice(0, 3)];

/** The real engine in this thread. Its rehearsal comes when the test says so. */
function openRecognizer(t) {
  let rehearse;
  const recognizer = createRecognizer({
    start({ receive }) {
      const answer = answerCalls(createEngine(), (message) => setImmediate(receive, message));
      return { send: answer, stop() {} };
    },
    prepare: async (photo) => photo,
    call: (link, ...request) => link.call(...request),
    rehearse: (link) =>
      (rehearse = () => link.call('rehearse', { step: 'readZone', picture: pageIn('#fff') })),
    loadAddOn: async () => {},
  });
  t.after(recognizer.close);
  recognizer.warmUp();
  return { recognizer, rehearse: () => rehearse() };
}

test("a warm-up that comes after the photo does not replace the worker's page", async (t) => {
  const { recognizer, rehearse } = openRecognizer(t);
  const zone = await recognizer.read(pageIn('#fcc'));
  await rehearse();
  assert.deepEqual(colourOf(await zone.straightenPage()), [255, 204, 204]);
});

test("an earlier scan never gets a later photo's page", async (t) => {
  const { recognizer } = openRecognizer(t);
  const [earlier, later] = await Promise.all(['#fcc', '#ccf'].map((paper) => recognizer.read(pageIn(paper))));
  await assert.rejects(earlier.straightenPage(), { code: 'readerFailed' });
  assert.deepEqual(colourOf(await later.straightenPage()), [204, 204, 255]);
});
