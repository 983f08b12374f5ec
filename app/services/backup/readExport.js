import { DATA_FILE, dataProblem } from '../../../domain/backup/format.js';
import { codedError } from '../../utils/codedError.js';
import { mapSlices, nextTask } from '../../utils/slices.js';
import { listZip, readEntry } from './zipReader.js';

const MIB = 1024 * 1024;
const MAX_FILE_BYTES = 2048 * MIB;
export const MAX_DATA_BYTES = 32 * MIB;
const ID_IN_NAME = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

const fileName = (path) => path.split(/[/\\]/).pop().toLowerCase();

/** By the file's name alone, so that folders may be added or moved. macOS adds a `._` twin to each file. */
const namedEntries = (entries) =>
  entries
    .map((entry) => ({ entry, name: fileName(entry.filename) }))
    .filter(({ name }) => !name.startsWith('._'));

async function parse(bytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    const texts = await mapSlices(bytes, (slice, isLast) => decoder.decode(slice, { stream: !isLast }));
    await nextTask();
    return JSON.parse(texts.join(''));
  } catch {
    throw codedError('exportDamaged');
  }
}

/** The content of a data.json. */
export async function readData(bytes) {
  const data = await parse(bytes);
  const problem = dataProblem(data);
  if (problem) throw codedError(problem.code, problem);
  return data;
}

/** The `data` of an export's ZIP, and its `imageEntries` by id. */
export async function readExport(file) {
  if (file.size > MAX_FILE_BYTES) throw codedError('exportTooLarge');
  const entries = namedEntries(await listZip(file));
  const dataEntries = entries.filter(({ name }) => name === DATA_FILE);
  if (dataEntries.length !== 1) throw codedError('notAnExport');
  const data = await readData(await readEntry(file, dataEntries[0].entry, MAX_DATA_BYTES));
  const idsByName = new Map(Object.entries(data.imageFiles ?? {}).map(([id, path]) => [fileName(path), id]));
  // Format 1 had no list of files, and put each image's id into its name.
  const idOf = (name) => idsByName.get(name) ?? ID_IN_NAME.exec(name)?.[0];
  return { data, imageEntries: new Map(entries.map(({ name, entry }) => [idOf(name), entry])) };
}
