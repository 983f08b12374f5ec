import { concatBytes } from '@noble/hashes/utils.js';
import { Deflate, Zip } from 'fflate';
import { checksum } from '../../utils/checksum.js';
import { mapSlices } from '../../utils/slices.js';

/** `add(name, bytes, level)` hands `write` the entry, and `end()` the table of contents. */
export function createZipWriter(write) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const flush = () => write(concatBytes(...chunks.splice(0)));
  return {
    async add(filename, bytes, level) {
      // Deflated (8) even at level 0, because some unpackers can't find the end of a streamed, stored entry.
      const entry = { filename, size: bytes.length, crc: await checksum(bytes), compression: 8 };
      zip.add(entry);
      const deflate = new Deflate({ level }, (chunk, isLast) => entry.ondata(null, chunk, isLast));
      await mapSlices(bytes, (slice, isLast) => deflate.push(slice, isLast));
      flush();
    },
    end() {
      zip.end();
      flush();
    },
  };
}
