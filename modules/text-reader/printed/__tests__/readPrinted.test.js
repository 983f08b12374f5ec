import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scanPhoto } from '../../../../scripts/lib/scanPhoto.js';
import { generatePage } from '../../test-pages/index.js';
import { loadOcrAssets } from '../assets.js';
import { createOcr, readPrinted } from '../index.js';

const today = '2027-01-06';

async function scanPage(options) {
  const { jpeg, truth } = await generatePage({ blur: 0.7, ...options });
  return { printed: truth.fields, ...(await scanPhoto(jpeg, { today })) };
}

test('a Kyrgyz passport gives every suggestion, and the print contradicts nothing', async () => {
  const { printed, fields } = await scanPage({ seed: 10_007, country: 'KGZ', kind: 'passport' });
  const suggested = ['issueDate', 'birthPlace', 'authority', 'patronymic', 'surnameCyrillic', 'givenNamesCyrillic', 'patronymicCyrillic'];
  for (const name of suggested) {
    assert.deepEqual([name, fields[name]?.value, fields[name]?.state], [name, printed[name], 'compare']);
  }
  assert.deepEqual(Object.values(fields).filter((field) => field.printed), []);
});

test('the back of an ID card gives its issue date', async () => {
  const { printed, fields } = await scanPage({ seed: 10_001, kind: 'idCard', rotation: 95 });
  assert.equal(fields.issueDate.value, printed.issueDate);
});

test('a print that differs from the zone lowers the field, which the zone cannot confirm by itself', async () => {
  const { fields } = await scanPage({
    seed: 10_002,
    country: 'UZB',
    holder: { documentNumber: 'FA3712395' },
    misprint: { documentNumber: 'FA3712695' },
  });
  const { value, state, printed } = fields.documentNumber;
  assert.deepEqual([value, state, printed.value], ['FA3712395', 'compare', 'FA3712695']);
});

test('a blank or black page has no lines, and a damaged model is refused', async () => {
  const assets = loadOcrAssets();
  const ocr = await createOcr(assets);
  for (const shade of [0, 255]) {
    const page = { width: 600, height: 400, data: new Uint8ClampedArray(600 * 400 * 4).fill(shade) };
    assert.deepEqual(readPrinted(page, ocr), []);
  }
  await assert.rejects(createOcr({ ...assets, models: { eng: new Uint8Array(100) } }), /not a Tesseract model/);
});
