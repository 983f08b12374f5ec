import { codedError } from '../../utils/codedError.js';
import { PRINT_PATIENCE_MS, keepEngine } from './keepEngine.js';

/**
 * Reads passports on this device. `read(photo)` gives `{lines, confidences, problem}`, and two steps to
 * take in this order when there are lines: `straightenPage()` gives `{uri, width, height, cells}`, and
 * `readPrinted()` the lines printed on that page. modules/text-reader/standIn.js has the same `read`.
 */
export function createRecognizer(host) {
  const kept = keepEngine(host);
  let latestPhoto = null;
  let busyWithPrint = null;

  async function readWith(engine, photo) {
    // The engine holds one photo, so a step of an earlier scan would get the later one's page.
    async function step(...request) {
      if (photo !== latestPhoto) throw codedError('readerFailed');
      return engine.call(...request);
    }
    const picture = await engine.pictureOf(photo);
    latestPhoto = photo;
    return {
      ...(await engine.call('readZone', { picture })),
      straightenPage: () => step('straightenPage').then(({ page, cells }) => ({ ...page, cells })),
      async readPrinted() {
        await engine.load('printed');
        busyWithPrint = engine;
        return step('readPrinted', {}, PRINT_PATIENCE_MS).finally(() => (busyWithPrint = null));
      },
    };
  }

  // The print of the last photo can hold the engine for seconds, and nobody waits for it any more.
  const dropPrint = () => busyWithPrint?.close();

  return {
    read(photo) {
      dropPrint();
      return kept.run((engine) => readWith(engine, photo));
    },
    /** Starts the engine ahead of the first photo. If it can't start, `read` is what says so. */
    warmUp() {
      dropPrint();
      const engine = kept.open();
      engine
        .rehearse('readZone')
        .then(() => engine.load('printed'))
        .then(() => latestPhoto || engine.rehearse('readPrinted'))
        .catch(() => {});
    },
    close: kept.close,
  };
}
