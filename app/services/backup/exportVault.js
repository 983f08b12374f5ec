import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import { DATA_FILE, exportedData } from '../../../domain/backup/format.js';
import { imagePaths } from '../../../domain/backup/imageNames.js';
import { isPdf } from '../../../domain/pages/index.js';
import { mapWithPauses, nextTask } from '../../utils/slices.js';
import { createZipWriter } from './zipWriter.js';

// entities, then the kind, then the record.
const RECORD_DEPTH = 3;
// By the first byte. Pages are JPEG, but a payment provider's receipt need not be.
const ENDINGS = { 0x89: 'png', 0x52: 'webp' };
const endingOf = (bytes) => (isPdf(bytes) ? 'pdf' : (ENDINGS[bytes[0]] ?? 'jpg'));

/** The text of `JSON.stringify(value, null, 2)`, in a piece for each value `depth` levels down. */
function* jsonPieces(value, depth, newLine = '\n') {
  const isOpened = depth > 0 && value && typeof value === 'object';
  const entries = isOpened ? Object.entries(value).filter(([, child]) => child !== undefined) : [];
  if (entries.length === 0) return yield JSON.stringify(value, null, 2).replaceAll('\n', newLine);
  const isList = Array.isArray(value);
  const [opening, closing] = isList ? '[]' : '{}';
  for (const [index, [key, child]] of entries.entries()) {
    yield `${index === 0 ? opening : ','}${newLine}  ${isList ? '' : `${JSON.stringify(key)}: `}`;
    yield* jsonPieces(child, depth - 1, `${newLine}  `);
  }
  yield newLine + closing;
}

/** Hands the account's ZIP to `write` piece by piece. Resolves to the number of images that were not here. */
export async function exportVault({ account: { records, images }, write, onProgress, ...about }) {
  const rows = records.rows().filter(({ body }) => body);
  const paths = [...imagePaths(rows, about.situation)];
  const zip = createZipWriter(write);
  const imageFiles = {};
  const missingImageIds = [];

  for (const [done, [id, path]] of paths.entries()) {
    onProgress({ done, total: paths.length });
    const bytes = await images.bytes(id);
    if (bytes) {
      imageFiles[id] = `${path}.${endingOf(bytes)}`;
      await zip.add(imageFiles[id], bytes);
    } else missingImageIds.push(id);
  }
  const data = exportedData({ ...about, rows, imageFiles, missingImageIds, exportedAt: records.now() });
  await nextTask();
  const pieces = await mapWithPauses(jsonPieces(data, RECORD_DEPTH), strToU8);
  await nextTask();
  await zip.add(DATA_FILE, concatBytes(...pieces, strToU8('\n')));
  zip.end();
  return missingImageIds.length;
}
