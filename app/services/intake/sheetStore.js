import { editsForFirstPage } from '../../../domain/documents/opening.js';
import { isForPaper } from '../../../domain/intake/sheets.js';
import { imageIdsOf } from '../../../domain/pages/index.js';
import { pictureOf } from '../../../domain/pages/pictures.js';
import { lastPageEdit } from '../images/lastPageEdit';
import { SHEETS } from './storageKeys';

const NO_SHEETS = [];

/**
 * The sheets, kept on this phone so that a restart loses none. One that is added to a paper is that paper's
 * page from the start, under the same id, and the page follows its picture.
 */
export function createSheetStore({ localValues, records, images }) {
  const list = () => localValues.get(SHEETS) ?? NO_SHEETS;
  const find = (id) => list().find((sheet) => sheet.id === id);

  /** The images of `touched` are dropped unless a sheet or a record still names them. */
  const write = (sheets, touched) =>
    localValues
      .set(SHEETS, sheets.length > 0 ? sheets : null)
      .finally(() => images.release(touched.flatMap(imageIdsOf)));

  async function savePage(sheet) {
    const { target, id } = sheet;
    const edits = [
      ...editsForFirstPage(records.list('document'), target, records.now()),
      { ...lastPageEdit(records, target.id, pictureOf(sheet)), id },
    ];
    await records.saveAll(edits).finally(() => images.release(imageIdsOf(sheet)));
  }

  /** Adds a sheet at the end, or a PDF's next page before what is left of that PDF. */
  async function add(sheet, pdf) {
    if (isForPaper(sheet) && sheet.imageId) await savePage(sheet);
    const advanced = (its) => [sheet, { ...its, pagesOpened: (its.pagesOpened ?? 0) + 1 }];
    await write(
      pdf ? list().flatMap((its) => (its.id === pdf.id ? advanced(its) : its)) : [...list(), sheet],
      [sheet],
    );
  }

  const change = (ids, changes) =>
    write(
      list().map((sheet) => (ids.includes(sheet.id) ? { ...sheet, ...changes } : sheet)),
      [changes],
    );

  const remove = (ids) =>
    write(
      list().filter(({ id }) => !ids.includes(id)),
      [],
    );

  /** Whether the worker has deleted, turned or cut the sheet since it was as given. */
  function isOutdated(sheet) {
    const now = find(sheet.id);
    const page = isForPaper(sheet) && sheet.imageId ? records.get('page', sheet.id) : now;
    return !now || !page || Boolean(page.trashedAt) || page.imageId !== sheet.imageId;
  }

  /** Gives a sheet another picture, which is then to be read. */
  async function redraw(sheet, picture) {
    try {
      if (isForPaper(sheet)) await records.update('page', sheet.id, picture);
      await change([sheet.id], { ...picture, step: 'read' });
    } finally {
      images.release(imageIdsOf(picture));
    }
  }

  return { subscribe: localValues.subscribe, list, find, add, change, remove, isOutdated, redraw };
}
