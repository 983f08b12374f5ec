import { v4 as uuid } from 'uuid';
import { MAX_PAGES_IN_FILE } from '../../../domain/intake/limits.js';
import { isUnfinished } from '../../../domain/intake/sheets.js';
import { codedError } from '../../utils/codedError';
import { withHeadStart } from './headStart';

// A passport is read by its own scan, which has check digits to go by.
const isForPassport = ({ target }) => target?.type === 'passport';

/** What is done for a sheet at each of its steps. Any of them can be cut short and run again. */
export function createSteps({ images, sheets, pictures, reader, today }) {
  const readAs = (uri, type) => reader.read({ uri }, { today: today(), type });
  const flattening = withHeadStart((uri) => reader.flatten({ uri }));
  const recognising = withHeadStart(readAs);

  async function flatten(sheet) {
    const uri = await images.dataUri(sheet.imageId);
    const found = await flattening.take(uri);
    const isNextToRead = sheets.list().filter(isUnfinished).length === 1 && !isForPassport(sheet);
    if (isNextToRead) recognising.start(found.page?.uri ?? uri);
    const picture = await pictures.flattened(sheet, found);
    if (sheets.isOutdated(sheet)) images.release([picture.imageId]);
    else await sheets.redraw(sheet, picture);
  }

  async function read(sheet) {
    if (isForPassport(sheet)) return sheets.remove([sheet.id]);
    const uri = await images.dataUri(sheet.imageId);
    const reading = await (sheet.chosenType ? readAs(uri, sheet.chosenType) : recognising.take(uri));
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

  return { flatten, read, open, startFlattening: flattening.start };
}
