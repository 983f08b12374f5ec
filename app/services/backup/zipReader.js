// ZIP files, one entry in memory at a time. zip.js reads the table of contents, and fflate unpacks in slices.
// zip.js stays at 2.7: its latest release has an import() that Metro leaves in and Hermes can't compile.
import { ZipReader } from '@zip.js/zip.js/lib/zip-no-worker-inflate.js';
import { Inflate, strFromU8 } from 'fflate';
import { checksum } from '../../utils/checksum.js';
import { codedError } from '../../utils/codedError.js';
import { createPause, mapSlices, SLICE_LENGTH } from '../../utils/slices.js';

const [STORED, DEFLATED] = [0, 8];
const ENTRY_SIGNATURE = 'PK\x03\x04';
// It ends with the lengths of the name and the extra field, which lie between it and the content.
const ENTRY_HEAD = 30;
const LONGEST_LISTING = 8 * 1024 * 1024;
const UNPACKED_SLICE_LENGTH = 4 * SLICE_LENGTH;

const damaged = () => codedError('exportDamaged');

async function readPart(file, start, length, limit = length) {
  if (length > limit) throw codedError('exportTooLarge');
  if (start < 0 || start + length > file.size) throw damaged();
  return file.read(start, length);
}

/** The entries of `file`, which is `{size, read(start, length)}`. */
export async function listZip(file) {
  const readUint8Array = (start, length) => readPart(file, start, length, LONGEST_LISTING);
  try {
    return await new ZipReader({ size: file.size, readUint8Array }).getEntries({ onprogress: createPause() });
  } catch (error) {
    if (error.code) throw error;
    const beginning = await file.read(0, Math.min(file.size, ENTRY_SIGNATURE.length));
    throw strFromU8(beginning, true) === ENTRY_SIGNATURE ? damaged() : codedError('notAnExport');
  }
}

async function inflated(packed, size) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflate = new Inflate((chunk) => {
    // This throws at the first byte past the size that was claimed.
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  const sliceLength = Math.ceil(UNPACKED_SLICE_LENGTH * Math.min(1, packed.length / size));
  try {
    await mapSlices(packed, (slice, isLast) => inflate.push(slice, isLast), sliceLength);
  } catch {
    throw damaged();
  }
  return bytes;
}

/** An entry's bytes, proven by its checksum. One that is larger than `limit` is refused, whatever it claims. */
export async function readEntry(file, entry, limit) {
  const { encrypted, compressionMethod, signature, uncompressedSize, compressedSize, offset } = entry;
  if (encrypted || ![STORED, DEFLATED].includes(compressionMethod)) throw codedError('exportRepacked');
  if (uncompressedSize > limit) throw codedError('exportTooLarge');
  const lengths = new DataView((await readPart(file, offset, ENTRY_HEAD)).slice(-4).buffer);
  const start = offset + ENTRY_HEAD + lengths.getUint16(0, true) + lengths.getUint16(2, true);
  const packed = await readPart(file, start, compressedSize, 2 * limit);
  const bytes = compressionMethod === STORED ? packed : await inflated(packed, uncompressedSize);
  if ((await checksum(bytes)) !== signature) throw damaged();
  return bytes;
}
