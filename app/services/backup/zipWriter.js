import { concatBytes } from '@noble/hashes/utils.js';
import { Deflate, Zip } from 'fflate';
import { checksum } from '../../utils/checksum.js';
import { mapSlices } from '../../utils/slices.js';

/** `add(name, bytes)` hands `write` the entry, and `end()` the table of contents. */
export function createZipWriter(write) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const flush = () => write(concatBytes(...chunks.splice(0)));
  return {
    async add(filename, bytes) {
      // Nothing is compressed: photos are already, and fflate's first slice would hold a phone for 0.1 s.
      // Still deflated (8), because some unpackers can't find the end of a streamed, stored entry.
      const entry = { filename, size: bytes.length, crc: await checksum(bytes), compression: 8 };
      zip.add(entry);
      const deflate = new Deflate({ level: 0 }, (chunk, isLast) => entry.ondata(null, chunk, isLast));
      await mapSlices(bytes, (slice, isLast) => deflate.push(slice, isLast));
      flush();
    },
    end() {
      zip.end();
      flush();
    },
  };
}
