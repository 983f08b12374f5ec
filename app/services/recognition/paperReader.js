import { codedError } from '../../utils/codedError.js';
import { PRINT_PATIENCE_MS, keepEngine } from './keepEngine.js';

/**
 * @typedef {import('../../../domain/paperText/index.js').Reading} Reading
 * @typedef {{uri: string, width: number, height: number}} Page A JPEG, as a data URI.
 * @typedef {[number, number][]} Corners In fractions of the photo, clockwise from the upright paper's top left.
 * @typedef {{today: string, type?: string}} ReadOptions With a `type`, only that kind's fields are looked for.
 */

const UNREAD = { type: null, side: null, fields: {} };

/**
 * Reads any paper on this device, one call at a time. A call fails with the code `unreadableImage`,
 * `pdfLocked`, `pdfDamaged` or `readerFailed`.
 */
export function createPaperReader(host) {
  const kept = keepEngine(host);
  let lastCall = Promise.resolve();
  let waiting = 0;
  let opened = {};
  let flattened = {};

  function inTurn(work) {
    waiting += 1;
    const call = lastCall.then(() => kept.run(work)).finally(() => (waiting -= 1));
    lastCall = call.then(
      () => {},
      () => {},
    );
    return call.catch((cause) => {
      throw codedError(/unreadableImage|pdfLocked|pdfDamaged/.exec(cause.message)?.[0] ?? 'readerFailed', {
        cause,
      });
    });
  }

  /** The engine holds one PDF, and a new engine none. Gives the number of pages. */
  async function holdPdf(engine, file) {
    if (opened.engine !== engine || opened.file !== file) {
      opened = {};
      await engine.load('pdf');
      opened = { engine, file, pageCount: await engine.call('openPdf', { file }) };
    }
    return opened.pageCount;
  }

  async function readPdfPage(engine, file, options) {
    await holdPdf(engine, file);
    const read = () => engine.call('readPdfPage', options, PRINT_PATIENCE_MS);
    const { page, reading } = await read();
    return reading ? { page, reading } : engine.load('printed').then(read, () => ({ page, reading: UNREAD }));
  }

  async function prepareWhileIdle(engine) {
    const callBefore = lastCall;
    // A real photo is a better rehearsal, and the next step of its reading must not wait behind one.
    const rehearse = (step) => waiting === 0 && lastCall === callBefore && engine.rehearse(step);
    await engine.ready;
    await rehearse('flatten');
    for (const name of ['printed', 'pdf']) if (waiting === 0) await engine.load(name);
    // Code is compiled fully only once it has run again.
    for (const step of ['flatten', 'readPrinted']) await rehearse(step);
  }

  return {
    /**
     * A scanner's page of a photo, inside the given corners or those that it finds. It needs no add-on.
     * @returns {Promise<{page: Page | null, corners: Corners | null, isBlurred: boolean}>} No page means
     * that the picture is best left as it is.
     */
    flatten: (photo, { corners } = {}) =>
      inTurn(async (engine) => {
        flattened = {};
        const found = await engine.call('flatten', { picture: await engine.pictureOf(photo), corners });
        flattened = { engine, uri: found.page?.uri };
        return found;
      }),

    /** @type {(page: {uri: string}, options: ReadOptions) => Promise<Reading>} */
    read: (page, { today, type }) =>
      inTurn(async (engine) => {
        const isHeld = flattened.engine === engine && flattened.uri === page.uri;
        const [picture] = await Promise.all([
          isHeld ? undefined : engine.pictureOf(page),
          engine.load('printed'),
        ]);
        return engine.call('readPaper', { picture, today, type }, PRINT_PATIENCE_MS);
      }),

    openPdf: async (bytes) => ({
      pageCount: await inTurn((engine) => holdPdf(engine, bytes)),
      /** @type {(index: number, options: ReadOptions) => Promise<{page: Page, reading: Reading}>} */
      readPage: (index, { today, type }) =>
        inTurn((engine) => readPdfPage(engine, bytes, { index, today, type })),
    }),

    /** Starts the engine, also after `close`, and uses the time until the first call to load what it will need. */
    warmUp: () => void prepareWhileIdle(kept.open()).catch(() => {}),
    close() {
      [opened, flattened] = [{}, {}];
      kept.close();
    },
  };
}
