import assert from 'node:assert/strict';
import { test } from 'node:test';
import { printZone } from '../../../../domain/passport/__tests__/zones.js';
import { readZone, straightenPage } from '../../index.js';
import { drawZone } from '../../mrz/__tests__/drawZone.js';
import { halve, toGrey, toHalfGrey } from '../grey.js';
import { distance } from '../vectors.js';

test('a turned page comes out upright, with its zone where toPage says', () => {
  for (const [format, degrees] of [
    ['TD3', 200],
    ['TD1', 75],
  ]) {
    const photo = drawZone(printZone(format), { degrees });
    const zone = readZone(photo);
    const { pixels, toPage } = straightenPage(photo, zone);
    const again = readZone(pixels);
    assert.deepEqual(again.lines, zone.lines);

    const [first, last] = [again.cells[1][0], again.cells[1].at(-1)];
    assert.ok(first.x < last.x && Math.abs(first.y - last.y) < 3 && first.y > pixels.height * 0.75);
    assert.ok(distance(toPage(zone.cells[0][12]), again.cells[0][12]) < 3);
  }
});

test('transparent pixels are paper', () => {
  const data = Uint8Array.of(0, 0, 0, 0, 0, 0, 0, 255);
  assert.deepEqual([...toGrey({ width: 2, height: 1, data }).data], [255, 0]);
});

test('halving while greying gives what halving afterwards does', () => {
  const data = Uint8Array.from({ length: 9 * 7 * 4 }, (_, at) => (at % 4 === 3 ? 255 : at * at * 31));
  const pixels = { width: 9, height: 7, data };
  const [direct, stepwise] = [toHalfGrey(pixels), halve(toGrey(pixels))];
  assert.deepEqual([direct.width, direct.height], [4, 3]);
  direct.data.forEach((light, at) => assert.ok(Math.abs(light - stepwise.data[at]) <= 1, `pixel ${at}`));
  assert.deepEqual([...toHalfGrey({ width: 2, height: 2, data: new Uint8Array(16) }).data], [255]);
});
