// ZIP files, one entry in memory at a time. fflate's own readers want the whole archive at once, or guess
// where an entry ends, so the table of contents is read here.
import { deflateSync, inflateSync, strFromU8, Zip, ZipPassThrough } from 'fflate';
import { codedError } from '../../utils/codedError.js';

const [STORED, DEFLATED] = [0, 8];
const SIGNATURES = { entry: 0x04034b50, listing: 0x02014b50, end: 0x06054b50, wideEndLink: 0x07064b50 };
const [ENTRY_HEAD, LISTING_HEAD, END, WIDE_END, WIDE_END_LINK] = [30, 46, 22, 56, 20];
const LONGEST_COMMENT = 0xffff;
const LONGEST_LISTING = 8 * 1024 * 1024;
// In ZIP64 this stands for "see the wide field".
const TOO_WIDE = 0xffffffff;

const damaged = () => codedError('exportDamaged');

function checksum(bytes) {
  const stream = Object.assign(new ZipPassThrough(''), { ondata() {} });
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

/** `add(name, bytes, level)` hands `write` the entry at once, and `end()` the table of contents. */
export function createZipWriter(write) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const flush = () => chunks.splice(0).forEach((chunk) => write(chunk));
  return {
    add(filename, bytes, level) {
      // Deflated even at level 0, because some unpackers can't find the end of a streamed, stored entry.
      const entry = { filename, size: bytes.length, crc: checksum(bytes), compression: DEFLATED };
      zip.add(entry);
      entry.ondata(null, deflateSync(bytes, { level }), true);
      flush();
    },
    end() {
      zip.end();
      flush();
    },
  };
}

function fieldsOf(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u32 = (at) => view.getUint32(at, true);
  return { bytes, u16: (at) => view.getUint16(at, true), u32, u64: (at) => u32(at) + u32(at + 4) * 2 ** 32 };
}

async function readPart(file, start, length) {
  if (start + length > file.size) throw damaged();
  return fieldsOf(await file.read(start, length));
}

async function readListing(file) {
  const length = Math.min(file.size, WIDE_END_LINK + END + LONGEST_COMMENT);
  const tail = await readPart(file, file.size - length, length);
  let end = length - END;
  while (end >= 0 && tail.u32(end) !== SIGNATURES.end) end -= 1;
  if (end < 0) {
    const beginsAsZip = file.size >= 4 && (await readPart(file, 0, 4)).u32(0) === SIGNATURES.entry;
    throw beginsAsZip ? damaged() : codedError('notAnExport');
  }
  let [size, start] = [tail.u32(end + 12), tail.u32(end + 16)];
  const link = end - WIDE_END_LINK;
  if (link >= 0 && tail.u32(link) === SIGNATURES.wideEndLink) {
    const wide = await readPart(file, tail.u64(link + 8), WIDE_END);
    [size, start] = [wide.u64(40), wide.u64(48)];
  }
  if (size > LONGEST_LISTING) throw codedError('exportTooLarge');
  return readPart(file, start, size);
}

/** The size, packed size and offset, each from ZIP64's extra field where it stands there. */
function widened(values, { u16, u64 }, extraStart) {
  if (!values.includes(TOO_WIDE)) return values;
  let at = extraStart;
  while (u16(at) !== 1) at += 4 + u16(at + 2);
  let taken = 0;
  return values.map((value) => (value === TOO_WIDE ? u64(at + 4 + 8 * taken++) : value));
}

function entriesIn(listing) {
  const { bytes, u16, u32 } = listing;
  const entries = [];
  for (let at = 0; at < bytes.length; at += LISTING_HEAD + u16(at + 28) + u16(at + 30) + u16(at + 32)) {
    if (u32(at) !== SIGNATURES.listing) throw damaged();
    const nameEnd = at + LISTING_HEAD + u16(at + 28);
    const [size, packedSize, offset] = widened([u32(at + 24), u32(at + 20), u32(at + 42)], listing, nameEnd);
    entries.push({
      // Only ASCII names matter to us, and a folder around them may be in any code page.
      path: strFromU8(bytes.subarray(at + LISTING_HEAD, nameEnd), true),
      isEncrypted: Boolean(u16(at + 8) & 1),
      method: u16(at + 10),
      crc: u32(at + 16),
      size,
      packedSize,
      offset,
    });
  }
  return entries;
}

function orDamaged(parse) {
  try {
    return parse();
  } catch {
    throw damaged();
  }
}

/** The entries of `file`, which is `{size, read(start, length)}`. */
export async function listZip(file) {
  const listing = await readListing(file);
  return orDamaged(() => entriesIn(listing));
}

/** An entry's bytes, proven by its checksum. It never unpacks more than `limit`, whatever it claims. */
export async function readEntry(file, { isEncrypted, method, crc, size, packedSize, offset }, limit) {
  if (isEncrypted || ![STORED, DEFLATED].includes(method)) throw codedError('exportRepacked');
  if (size > limit || packedSize > 2 * limit) throw codedError('exportTooLarge');
  const { u16 } = await readPart(file, offset, ENTRY_HEAD);
  const { bytes: packed } = await readPart(file, offset + ENTRY_HEAD + u16(26) + u16(28), packedSize);
  const bytes =
    method === STORED ? packed : orDamaged(() => inflateSync(packed, { out: new Uint8Array(size) }));
  if (checksum(bytes) !== crc) throw damaged();
  return bytes;
}
