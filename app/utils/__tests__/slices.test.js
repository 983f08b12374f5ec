import { crc32 } from 'node:zlib';
import { decodeBase64, encodeBase64 } from '../base64';
import { checksum } from '../checksum';
import { mapWithPauses, SLICE_LENGTH } from '../slices';

test.each([0, 1, 2, SLICE_LENGTH, SLICE_LENGTH + 1, 3 * SLICE_LENGTH - 1])(
  'the base64 and checksum of %i bytes are the same as Node’s',
  async (length) => {
    const bytes = Buffer.from(Array.from({ length }, (_, at) => (at * 7) % 257));
    expect(await encodeBase64(bytes)).toBe(bytes.toString('base64'));
    expect(bytes.equals(await decodeBase64(bytes.toString('base64')))).toBe(true);
    expect(await checksum(bytes)).toBe(crc32(bytes));
  },
);

test('a waiting tap gets its turn after a slow step, and quick steps run on', async () => {
  let time = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => time);
  const order = [];
  setTimeout(() => order.push('tap'), 0);
  await mapWithPauses([1, 40, 2], (ms) => {
    time += ms;
    order.push(ms);
  });
  clock.mockRestore();
  expect(order).toEqual([1, 40, 'tap', 2]);
});
