import { v4 as uuid } from 'uuid';
import { MAX_PAGES_IN_FILE } from '../../../domain/intake/limits.js';
import { codedError } from '../../utils/codedError';

/** What is done for a sheet at each of its steps. Any of them can be cut short and run again. */
export function createSteps({ images, sheets, pictures, reader, today }) {
  async function flatten(sheet) {
    const picture = await pictures.flattened(sheet);
    if (sheets.isOutdated(sheet)) images.release([picture.imageId]);
    else await sheets.redraw(sheet, picture);
  }

  async function read(sheet) {
    // A passport is read by its own scan, which has check digits to go by.
    if (sheet.target?.type === 'passport') return sheets.remove([sheet.id]);
    const reading = await reader.read(
      { uri: await images.dataUri(sheet.imageId) },
      { today: today(), type: sheet.chosenType },
    );
    if (!sheets.isOutdated(sheet)) await sheets.change([sheet.id], { reading, step: 'done' });
  }

  async function open(file) {
    const { pagesOpened = 0, ...shared } = file;
    const pdf = await reader.openPdf(await images.bytes(file.pdfImageId));
    if (pdf.pageCount > MAX_PAGES_IN_FILE) throw codedError('tooManyPages');
    for (let index = pagesOpened; index < pdf.pageCount; index += 1) {
      const { page, reading } = await pdf.readPage(index, { today: today() });
      if (sheets.isOutdated(file)) return;
      const picture = { ...(await pictures.addPage(page)), fileKey: `${file.fileKey}-${index}` };
      await sheets.add({ ...shared, ...picture, id: uuid(), reading, step: 'done' }, file);
    }
    await sheets.remove([file.id]);
  }

  return { flatten, read, open };
}
