import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { cameraShowing } from './support/camera.js';
import { openSite } from './support/index.js';
import { openPaperwork } from './support/paperwork.js';

const DPI = 600;

/** A drawn worker in front of a `wall`, with a black badge on the left of the picture. */
const portrait = (wall) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960">
      <rect width="1280" height="960" fill="${wall}"/>
      <ellipse cx="640" cy="960" rx="380" ry="280" fill="#7a8ca5"/>
      <ellipse cx="640" cy="430" rx="165" ry="225" fill="#c99a72"/>
      <rect x="480" y="740" width="80" height="60"/>
    </svg>`),
  )
    .jpeg()
    .toBuffer();

/** The `[start, length]` in millimetres of each stretch of ink along one row or column of a page. */
function inkAlong({ data, width, height, mmPerPixel }, { x, y }) {
  const at = (mm) => Math.round(mm / mmPerPixel);
  const line =
    y === undefined
      ? Array.from({ length: height }, (_, row) => data[row * width + at(x)])
      : [...data.subarray(at(y) * width, (at(y) + 1) * width)];
  const runs = line.map((grey) => (grey < 245 ? '#' : ' ')).join('');
  return [...runs.matchAll(/#+/g)].map((run) => [run.index * mmPerPixel, run[0].length * mmPerPixel]);
}

function assertLengths(runs, wanted) {
  const lengths = runs.map(([, length]) => length).filter((length) => length > 20);
  assert.equal(lengths.length, wanted.length, String(lengths));
  lengths.forEach((length, index) => assert.ok(Math.abs(length - wanted[index]) <= 0.3, String(lengths)));
}

test('a front camera shot becomes four unmirrored 30×40 mm copies, and goes on the patent application', async (t) => {
  const site = await openSite(t, { browserArgs: cameraShowing(t, await portrait('#d0d0d0')) });
  const { page, shown, press, exportPdf } = await openPaperwork(site);
  await press('tab-Path', 'step-patent', 'step-photo', 'photo-new', 'capture-shutter', 'photo-save');
  await shown('background-white').waitFor();
  await site.shot(page, 'photo');

  const sheet = await exportPdf('photo-sheet');
  assert.deepEqual([sheet.widthMm, sheet.heightMm, sheet.pageCount], [100, 150, 1]);
  assert.match(sheet.text, /0 10 20 30 40 50 .*масштаб 100 %/);
  const pixels = await sheet.pixels(1, DPI);
  for (const y of [30, 80]) assertLengths(inkAlong(pixels, { y }), [30, 30]);
  for (const x of [20, 62]) assertLengths(inkAlong(pixels, { x }), [40, 40]);
  assertLengths(inkAlong(pixels, { y: 120 }), [50]);
  assert.equal(inkAlong(pixels, { y: 11.5 }).length, 4, 'a cut mark stands over each upright edge');
  const greyAt = (x, y) =>
    pixels.data[Math.round(y / pixels.mmPerPixel) * pixels.width + Math.round(x / pixels.mmPerPixel)];
  assert.ok(greyAt(22, 50.5) < 40 && greyAt(36, 50.5) > 100, 'the badge is still on the left');

  await press('header-back', 'step-form');
  await shown('form-photo').getByText('It will be printed').waitFor();
  const form = await (await exportPdf('form-photo')).pixels(1, DPI);
  assertLengths(inkAlong(form, { y: 50 }).slice(0, 1), [30]);
  assertLengths(inkAlong(form, { x: 35 }).slice(0, 1), [40]);

  await press('form-photo', 'photo-new');
  async function choose(file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('capture-gallery')]);
    await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: file });
  }
  await choose(Buffer.from('not a picture'));
  await page.getByText('cannot be read as a photo').waitFor();
  await choose(await portrait('#6fa8e8'));
  await press('photo-zoomIn');
  const { x, y } = await shown('drag-area').boundingBox();
  const picture = shown('photo-crop').locator('img');
  const before = await picture.boundingBox();
  await page.mouse.move(x + 100, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 100, { steps: 4 });
  await page.mouse.up();
  assert.ok((await picture.boundingBox()).x > before.x, 'the picture follows the finger');
  await press('photo-save');
  await shown('background-coloured').waitFor();
});
