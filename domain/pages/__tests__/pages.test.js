import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dragCorner, limitedSize, pixelsInFrame, WHOLE_PICTURE } from '../geometry.js';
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

test('a corner dragged too far leaves a frame inside the picture', () => {
  const frame = dragCorner(WHOLE_PICTURE, ['left', 'top'], { x: 5, y: -5 });
  assert.deepEqual(pixelsInFrame(frame, { width: 1000, height: 500 }), {
    originX: 900,
    originY: 0,
    width: 100,
    height: 500,
  });
});
