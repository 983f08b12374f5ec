import pLimit from 'p-limit';
import { rowsIn } from '../../../domain/backup/format.js';
import { checkedRow, planImport } from '../../../domain/backup/merge.js';
import { imageIdsOf } from '../../../domain/pages/index.js';
import { mapWithPauses, nextTask } from '../../utils/slices.js';
import { readExport } from './readExport.js';
import { readEntry } from './zipReader.js';

// The server takes no larger image.
const MAX_IMAGE_BYTES = 8 * 1024 * 1024;
// While one is unpacked, another is decoded and a third is stored.
const IMAGES_AT_ONCE = 3;
const COSTS_ONE_IMAGE = ['exportDamaged', 'exportTooLarge', 'unreadableImage'];

/** Reads an export's records. Nothing is written before `run`, and `preview` tells what that would do. */
export async function openExport(file, { account: { records, images }, userId }) {
  const { data, imageEntries } = await readExport(file);
  await nextTask();
  const source = { id: data.account.id, isForeign: data.account.id !== userId };
  const now = () => Date.parse(records.now());
  const fileRows = await mapWithPauses(rowsIn(data), (row) => checkedRow(row, source, now()));
  const isAtHand = (id) => images.has(id) || imageEntries.has(id);
  const plan = (bringBack, hasImage) =>
    planImport(fileRows, source, { own: records.rows(), hasImage, bringBack, now: now() });

  /** Also those that records here still wait for, as on a new phone with a poor signal. */
  function imagesToCopy({ edits }) {
    const rows = [...edits, ...records.rows()];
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

  /** After a failure no further image is begun, and those under way are waited for. */
  async function copyImages(ids, onProgress) {
    let [done, failure] = [0, null];
    await pLimit(IMAGES_AT_ONCE).map(ids, async (id) => {
      if (failure) return;
      await copyImage(id).catch((error) => (failure ??= error));
      onProgress({ done: (done += 1), total: ids.length });
    });
    if (failure) throw failure;
  }

  /** Images first, and then all records in one transaction: an import that fails changes no record. */
  async function run({ bringBack, onProgress }) {
    const ids = imagesToCopy(plan(bringBack, isAtHand));
    try {
      await copyImages(ids, onProgress);
      await nextTask();
      // Planned anew, since sync has gone on meanwhile.
      const { edits, summary } = plan(bringBack, images.has);
      await nextTask();
      await records.saveAll(edits);
      return { ...summary, images: ids.filter(images.has).length };
    } finally {
      images.release(ids);
    }
  }

  return {
    login: data.account.login,
    exportedAt: data.exportedAt,
    preview(bringBack) {
      const planned = plan(bringBack, isAtHand);
      return { ...planned.summary, images: imagesToCopy(planned).length };
    },
    run,
  };
}
