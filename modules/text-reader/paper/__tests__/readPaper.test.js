import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scanPaper } from '../../../../scripts/lib/scanPaper.js';
import { generatePaper } from '../../test-pages/papers/index.js';

const PAPERS = {
  'the characters in the boxes of a registration': { layout: 'registrationFront', seed: 10_086, width: 2000 },
  'a migration card, with the purpose that is underlined': {
    layout: 'migrationCard',
    seed: 10_084,
    worker: { purpose: 'private' },
  },
  "a visa's zone and print": { layout: 'visa', seed: 10_062 },
  'a screenshot whose rows of noughts are no boxes': { layout: 'receiptScreenshot', seed: 20_078 },
  'a dark screenshot': { layout: 'receiptScreenshot', seed: 10_018 },
};

for (const [name, options] of Object.entries(PAPERS)) {
  test(`every field is read: ${name}`, async () => {
    const { buffer, truth } = await generatePaper({ blur: 0.6, ...options });
    const { type, fields } = await scanPaper(buffer, { today: '2027-01-06' });
    assert.equal(type, truth.type);
    for (const [field, value] of Object.entries(truth.fields)) {
      assert.equal(String(fields[field]?.value).toUpperCase(), String(value).toUpperCase(), field);
    }
  });
}
