import crc32 from 'crc-32';
import { mapSlices } from './slices.js';

/** CRC-32, unsigned. */
export async function checksum(bytes) {
  let crc = 0;
  await mapSlices(bytes, (slice) => (crc = crc32.buf(slice, crc)));
  return crc >>> 0;
}
