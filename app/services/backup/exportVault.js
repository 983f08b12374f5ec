import { strToU8 } from 'fflate';
import { DATA_FILE, exportedData } from '../../../domain/backup/format.js';
import { imagePaths } from '../../../domain/backup/imageNames.js';
import { isPdf } from '../../../domain/pages/index.js';
import { createZipWriter } from './zipWriter.js';

// By the first byte. Pages are JPEG, but a payment provider's receipt need not be.
const ENDINGS = { 0x89: 'png', 0x52: 'webp' };
const endingOf = (bytes) => (isPdf(bytes) ? 'pdf' : (ENDINGS[bytes[0]] ?? 'jpg'));

/** Hands the account's ZIP to `write` piece by piece. Resolves to the number of images that were not here. */
export async function exportVault({ account: { records, images }, write, onProgress, ...about }) {
  const rows = records.rows().filter(({ body }) => body);
  const paths = [...imagePaths(rows, about.facts)];
  const zip = createZipWriter(write);
  const imageFiles = {};
  const missingImageIds = [];

  for (const [done, [id, path]] of paths.entries()) {
    onProgress({ done, total: paths.length });
    const bytes = await images.bytes(id);
    if (bytes) {
      imageFiles[id] = `${path}.${endingOf(bytes)}`;
      await zip.add(imageFiles[id], bytes, 0);
    } else missingImageIds.push(id);
  }
  const data = exportedData({ ...about, rows, imageFiles, missingImageIds, exportedAt: records.now() });
  await zip.add(DATA_FILE, strToU8(`${JSON.stringify(data, null, 2)}\n`), 6);
  zip.end();
  return missingImageIds.length;
}
