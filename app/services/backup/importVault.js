import { planImport } from '../../../domain/backup/merge.js';
import { imageIdsOf } from '../../../domain/pages/index.js';
import { readExport } from './readExport.js';
import { readEntry } from './zip.js';

// The server takes no larger image.
const MAX_IMAGE_BYTES = 8 * 1024 * 1024;
const COSTS_ONE_IMAGE = ['exportDamaged', 'exportTooLarge', 'unreadableImage'];

/** Reads an export's records. Nothing is written before `run`, and `preview` tells what that would do. */
export async function openExport(file, { account: { records, images }, userId }) {
  const { data, imageEntries } = await readExport(file);
  const isAtHand = (id) => images.has(id) || imageEntries.has(id);
  const plan = (bringBack, hasImage) =>
    planImport(data, { own: records.rows(), userId, hasImage, bringBack, now: Date.parse(records.now()) });

  /** Also those that records here still wait for, as on a new phone with a poor signal. */
  function imagesToCopy(bringBack) {
    const rows = [...plan(bringBack, isAtHand).edits, ...records.rows()];
    const named = new Set(rows.flatMap(({ body }) => imageIdsOf(body)));
    return [...named].filter((id) => !images.has(id) && imageEntries.has(id));
  }

  async function copyImage(id) {
    try {
      await images.addAsIs(id, await readEntry(file, imageEntries.get(id), MAX_IMAGE_BYTES));
    } catch (error) {
      if (!COSTS_ONE_IMAGE.includes(error.code)) throw error;
    }
  }

  /** Images first, and then all records in one transaction: an import that fails changes no record. */
  async function run({ bringBack, onProgress }) {
    const ids = imagesToCopy(bringBack);
    try {
      for (const [done, id] of ids.entries()) {
        onProgress({ done, total: ids.length });
        await copyImage(id);
      }
      // Planned anew, since sync has gone on meanwhile.
      const { edits, summary } = plan(bringBack, images.has);
      await records.saveAll(edits);
      return { ...summary, images: ids.filter(images.has).length };
    } finally {
      images.release(ids);
    }
  }

  return {
    login: data.account.login,
    exportedAt: data.exportedAt,
    preview: (bringBack) => ({
      ...plan(bringBack, isAtHand).summary,
      images: imagesToCopy(bringBack).length,
    }),
    run,
  };
}
