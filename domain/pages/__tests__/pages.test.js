import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isConvex } from '../convex.js';
import { limitedSize, pixelsInFrame } from '../geometry.js';
import { turnedCorners, WHOLE_PHOTO_CORNERS, wholePhotoOf } from '../pictures.js';
import { slicesOf } from '../slices.js';
import { imageIdsOf, movePage, pagesOf } from '../index.js';

test('pages with the same order still move', () => {
  const pages = ['a', 'b', 'c'].map((id) => ({ id, documentId: 'visa-1', order: 1 }));
  const saved = movePage(pages, 'c', -1);
  const after = pages.map((page) => saved.find(({ id }) => id === page.id) ?? page);
  assert.deepEqual(
    pagesOf(after, 'visa-1').map(({ id }) => id),
    ['a', 'c', 'b'],
  );
  assert.deepEqual(movePage(pages, 'a', -1), []);
});

test('a record names its images by key, and only with well-formed ids', () => {
  const [a, b, c, d] = Array.from({ length: 4 }, () => randomUUID());
  assert.deepEqual(
    imageIdsOf({ imageId: a, receiptImageId: b, imageIds: [c, '../me', null], documentId: d }),
    [a, b, c],
  );
  assert.deepEqual(imageIdsOf(null), []);
});

test('pictures shrink but never grow', () => {
  assert.deepEqual(limitedSize({ width: 8000, height: 6000 }, 2000), { width: 2000, height: 1500 });
  assert.deepEqual(limitedSize({ width: 300, height: 400 }, 2000), { width: 300, height: 400 });
});

test('corners may be turned, but not crossed, dented or drawn together', () => {
  const [a, b, c, d] = WHOLE_PHOTO_CORNERS;
  assert.ok(isConvex(turnedCorners(WHOLE_PHOTO_CORNERS)));
  for (const corners of [
    [b, a, c, d],
    [[0.7, 0.7], b, c, d],
    [a, a, c, d],
  ])
    assert.ok(!isConvex(corners));
});

test('the whole photo comes back with its own size, and without the corners', () => {
  const cut = { imageId: 'cut', width: 3, height: 2, corners: WHOLE_PHOTO_CORNERS };
  const whole = wholePhotoOf({ ...cut, photoImageId: 'photo', photoSize: { width: 30, height: 40 } });
  assert.deepEqual(JSON.parse(JSON.stringify(whole)), { imageId: 'photo', width: 30, height: 40 });
});

test('a long screenshot is cut into overlapping pages at its full width, and one screen stays whole', () => {
  const size = { width: 1080, height: 12000 };
  const areas = slicesOf(limitedSize(size, 2000)).map((frame) => pixelsInFrame(frame, size));
  const ends = areas.map(({ originY, height }) => originY + height);
  assert.deepEqual([areas.length, areas[0].originY, ends.at(-1)], [7, 0, 12000]);
  assert.ok(areas.every((area) => limitedSize(area, 2000).width === 1080));
  assert.ok(areas.slice(1).every(({ originY }, index) => ends[index] - originY > 100));
  assert.equal(slicesOf({ width: 1080, height: 2640 }), null);
});
