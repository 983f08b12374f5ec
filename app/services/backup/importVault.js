import { strFromU8 } from 'fflate';
import { DATA_FILE, dataProblem } from '../../../domain/backup/format.js';
import { planImport } from '../../../domain/backup/merge.js';
import { imageIdsOf } from '../../../domain/pages/index.js';
import { codedError } from '../../utils/codedError.js';
import { listZip, readEntry } from './zip.js';

const MIB = 1024 * 1024;
const MAX_FILE_BYTES = 2048 * MIB;
const MAX_DATA_BYTES = 32 * MIB;
// The server takes no larger image.
const MAX_IMAGE_BYTES = 8 * MIB;
const ID_IN_NAME = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const COSTS_ONE_IMAGE = ['exportDamaged', 'exportTooLarge', 'unreadableImage'];

/** By the file's name alone, so that folders may be added or moved. macOS adds a `._` twin to each file. */
const namedEntries = (entries) =>
  entries
    .map((entry) => ({ ...entry, name: entry.path.split(/[/\\]/).pop().toLowerCase() }))
    .filter(({ name }) => !name.startsWith('._'));

function parseData(bytes) {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw codedError('exportDamaged');
  }
}

async function readExport(file) {
  if (file.size > MAX_FILE_BYTES) throw codedError('exportTooLarge');
  const entries = namedEntries(await listZip(file));
  const dataEntries = entries.filter(({ name }) => name === DATA_FILE);
  if (dataEntries.length !== 1) throw codedError('notAnExport');
  const data = parseData(await readEntry(file, dataEntries[0], MAX_DATA_BYTES));
  const problem = dataProblem(data);
  if (problem) throw codedError(problem);
  return { data, imageEntries: new Map(entries.map((entry) => [ID_IN_NAME.exec(entry.name)?.[0], entry])) };
}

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
