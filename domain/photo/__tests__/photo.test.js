import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pixelsInFrame } from '../../pages/geometry.js';
import { judgeBackground } from '../background.js';
import { frameOf, isTooSmallToPrint, keptInside } from '../crop.js';

test('any drag and zoom gives a 3×4 crop inside the picture', () => {
  const side = fc.integer({ min: 200, max: 2400 });
  const anywhere = fc.double({ min: -3, max: 6, noNaN: true });
  const pictures = fc.record({ width: side, height: side });
  const crops = fc.record({ x: anywhere, y: anywhere, zoom: anywhere });
  const holds = fc.property(pictures, crops, (picture, crop) => {
    const { originX, originY, width, height } = pixelsInFrame(
      frameOf(keptInside(crop, picture), picture),
      picture,
    );
    assert.ok(originX >= 0 && originX + width <= picture.width);
    assert.ok(originY >= 0 && originY + height <= picture.height);
    assert.ok(Math.abs(width - height * 0.75) <= 2);
  });
  fc.assert(holds, { seed: 1, numRuns: 500 });
});

/** A dark head and shoulders in front of `wall(x, y)`. */
function portrait(wall) {
  const [width, height] = [48, 64];
  const colours = Array.from({ length: width * height }, (_, index) => {
    const [x, y] = [index % width, Math.floor(index / width)];
    const isWorker = Math.hypot((x - 24) / 17, (y - 27) / 22) < 1 || y > 50;
    return [...(isWorker ? [60, 40, 30] : wall(x, y)), 255];
  });
  return { width, height, data: Uint8Array.from(colours.flat()) };
}

test('the background is judged beside the head, whatever the worker wears', () => {
  const walls = [
    ['white', () => [250, 250, 250]],
    ['white', (x) => [200 + x / 2, 196 + x / 2, 185 + x / 2]],
    ['dark', () => [120, 120, 120]],
    ['coloured', () => [170, 200, 245]],
    ['uneven', (x) => (x < 24 ? [245, 245, 245] : [140, 140, 140])],
  ];
  for (const [verdict, wall] of walls) assert.equal(judgeBackground(portrait(wall)), verdict);
});

test('a crop is too small to print below 300 dots an inch, whether the picture is small or the zoom is deep', () => {
  const isTooSmall = (width, height, zoom) =>
    isTooSmallToPrint(frameOf({ x: 0.5, y: 0.5, zoom }, { width, height }), { width, height });
  assert.deepEqual([isTooSmall(354, 472, 1), isTooSmall(1200, 1600, 3)], [false, false]);
  assert.deepEqual([isTooSmall(300, 2000, 1), isTooSmall(1200, 1600, 4)], [true, true]);
});
