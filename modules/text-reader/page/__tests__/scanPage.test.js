import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCanvas } from '@napi-rs/canvas';
import { decodePhoto } from '../../../../scripts/lib/photo.js';
import { readingSize } from '../../image/limits.js';
import { distance } from '../../image/vectors.js';
import { generatePaper } from '../../test-pages/papers/index.js';
import { createRandom } from '../../test-pages/random.js';
import { scanPage } from '../index.js';
import { evenLight } from '../light.js';

async function scanPaper(options) {
  const { buffer, truth } = await generatePaper({
    seed: 10_001,
    layout: 'migrationCard',
    width: 1200,
    blur: 0.5,
    ...options,
  });
  return { ...scanPage(await decodePhoto(buffer)), truth };
}

test('a paper held any way round comes out upright, in its own proportions', async () => {
  for (const rotation of [8, 95, 187, 250]) {
    const { pixels, corners, isBlurred, truth } = await scanPaper({ seed: 10_000 + rotation, rotation });
    truth.corners.forEach(([x, y], at) =>
      assert.ok(distance(corners[at], { x, y }) < 10, `${rotation} degrees`),
    );
    assert.ok(Math.abs(pixels.width / pixels.height - 125 / 88) < 0.06, `${rotation} degrees`);
    assert.equal(isBlurred, false);
  }
});

test('a blurred photo is warned of', async () => {
  for (const blur of [3, 6]) assert.equal((await scanPaper({ blur })).isBlurred, true, `${blur} pixels`);
});

test('grain does not hide that small print has run together', async () => {
  const options = { seed: 10_109, layout: 'examCertificate', quality: 'poor', blur: 1.3 };
  assert.equal((await scanPaper(options)).isBlurred, true);
});

test('a screenshot is left as it is, and a close-up is not cut down to its QR code or portrait', async () => {
  const screenshot = await scanPaper({ layout: 'receiptScreenshot' });
  const withCode = scanPage((await scanPaper({ layout: 'patentBack' })).pixels);
  const withPortrait = scanPage((await scanPaper({ layout: 'patentFront' })).pixels);
  for (const { pixels, corners } of [screenshot, withCode, withPortrait])
    assert.ok(pixels === null && corners === null);
});

test('a long screenshot is read at a legible width', () => {
  assert.deepEqual(readingSize({ width: 1080, height: 12_000 }), { width: 900, height: 10_000 });
  assert.deepEqual(readingSize({ width: 8000, height: 6000 }), { width: 2000, height: 1500 });
});

test('a shadow is lifted, while a stamp in it keeps its colour and a portrait its shade', () => {
  const pen = createCanvas(800, 600).getContext('2d');
  const fill = (fillStyle, ...box) => Object.assign(pen, { fillStyle }).fillRect(...box);
  fill('#ddd', 0, 0, 800, 600);
  fill('#33c', 550, 250, 100, 100);
  fill('#555', 60, 150, 170, 230);
  fill('#0008', 400, 0, 400, 600);
  const { data } = evenLight(pen.getImageData(0, 0, 800, 600));
  const [lit, shaded, stamp, portrait] = [300, 730, 600, 140].map((x) => [
    ...data.subarray((300 * 800 + x) * 4).subarray(0, 3),
  ]);
  assert.ok(lit[0] > 230 && Math.abs(lit[0] - shaded[0]) < 6);
  assert.ok(stamp[2] > 200 && stamp[0] < 70);
  assert.ok(portrait[0] < 100);
});

test('the smallest and thinnest pictures have no corners', () => {
  const random = createRandom(1);
  for (const [width, height] of [
    [1, 1],
    [2000, 1],
    [1, 2000],
    [3, 3],
    [500, 6],
  ]) {
    const data = new Uint8Array(width * height * 4).map(() => random.integer(0, 255));
    assert.equal(scanPage({ width, height, data }).corners, null);
  }
});
