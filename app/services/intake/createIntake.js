import pLimit from 'p-limit';
import { MAX_FILES_AT_ONCE } from '../../../domain/intake/limits.js';
import { isForPaper, isUnfinished } from '../../../domain/intake/sheets.js';
import { createObservable } from '../../utils/observable';
import { asDataUri } from '../images/images';
import { createPictures } from './pictures';
import { createSheetStore } from './sheetStore';
import { createSteps } from './steps';
import { storeFile } from './storeFile';

/**
 * Takes in one account's photos and PDFs. A file is stored at once. Its sheets are then flattened and read one
 * at a time, which keeps memory flat, and whichever screen is open.
 *
 * `status` has `storing`, the `{number, total, targetId}` of the file being stored, and `refusals`, each the
 * `{name, code, targetId}` of a file that was not taken.
 */
export function createIntake({ account, reader, today }) {
  const { images } = account;
  const sheets = createSheetStore(account);
  const pictures = createPictures({ images, reader });
  const steps = createSteps({ images, sheets, pictures, reader, today });
  const status = createObservable({ storing: null, refusals: [] });
  const inTurn = pLimit(1);
  let readerUsers = 0;
  let isStarted = false;
  let isWorking = false;

  const report = (changes) => status.set({ ...status.get(), ...changes });
  const refuse = ({ name }, code, target) =>
    report({ refusals: [...status.get().refusals, { name, code, targetId: target?.id }] });
  const forgetRefusals = (targetId) =>
    report({ refusals: status.get().refusals.filter((each) => each.targetId !== targetId) });

  /** The reader takes much memory, so it runs only until each caller has called what this gives. */
  function holdReader() {
    readerUsers += 1;
    if (readerUsers === 1) reader.warmUp();
    return () => {
      readerUsers -= 1;
      if (readerUsers === 0) reader.close();
    };
  }

  async function advance(sheet) {
    if (sheets.isOutdated(sheet)) return sheets.remove([sheet.id]);
    try {
      await steps[sheet.step](sheet);
    } catch ({ code }) {
      if (!isStarted || sheets.isOutdated(sheet)) return;
      if (sheet.step === 'open') refuse(sheet, code, sheet.target);
      // A picture that can't be read is still a picture.
      if (sheet.step === 'open' || isForPaper(sheet)) await sheets.remove([sheet.id]);
      else await sheets.change([sheet.id], { step: 'failed' });
    }
  }

  function nextSheet() {
    // Decoding a camera's photo beside the reader would double the memory, so a batch is first stored whole.
    if (status.get().storing?.number > 1) return null;
    // Someone at the camera is waiting to see their last shot.
    const last = sheets.list().at(-1);
    return last?.step === 'flatten' ? last : sheets.list().find(isUnfinished);
  }

  /** A paper's own sheet stays only for as long as it has something to suggest. */
  async function dropSpent() {
    const isSpent = (sheet) =>
      isForPaper(sheet) &&
      !isUnfinished(sheet) &&
      (sheets.isOutdated(sheet) || sheet.reading.type !== sheet.target.type);
    const ids = sheets
      .list()
      .filter(isSpent)
      .map(({ id }) => id);
    if (ids.length > 0) await sheets.remove(ids).catch(() => {});
  }

  async function work() {
    if (isWorking || !nextSheet()) return;
    isWorking = true;
    const release = holdReader();
    // A sheet's change holds in memory even if the disk is full, and saving is what says so.
    while (isStarted && nextSheet()) await advance(nextSheet()).catch(() => {});
    release();
    isWorking = false;
    dropSpent();
  }

  async function storeAll(files, target) {
    forgetRefusals(target?.id);
    const taken = files.slice(0, MAX_FILES_AT_ONCE);
    if (taken.length < files.length) refuse({}, 'tooManyFiles', target);
    const release = holdReader();
    const onSheet = (sheet) => sheets.add({ ...sheet, target });
    const onPhoto = async (bytes) =>
      isWorking || taken.length > 1 || steps.startFlattening(await asDataUri(bytes));
    for (const [index, file] of taken.entries()) {
      report({ storing: { number: index + 1, total: taken.length, targetId: target?.id } });
      await storeFile(images, file, { onSheet, onPhoto }).catch(({ code }) => refuse(file, code, target));
    }
    files.forEach((file) => file.release());
    report({ storing: null });
    work();
    release();
  }

  /** Takes up whatever was left unfinished. Gives the way to stop. */
  function start() {
    isStarted = true;
    const unsubscribe = sheets.subscribe(work);
    dropSpent();
    work();
    return () => {
      isStarted = false;
      unsubscribe();
      reader.close();
    };
  }

  /** Each file is stored by itself, so a bad one costs only that file. */
  const add = (files, target) => inTurn(() => storeAll(files, target));

  return { sheets, pictures, status, add, forgetRefusals, holdReader, start };
}
