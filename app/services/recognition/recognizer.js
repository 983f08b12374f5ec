import { openLink } from '../../../modules/text-reader/host/protocol.js';
import { codedError } from '../../utils/codedError.js';

// For one step on a slow phone. Only a host that hangs or was killed unannounced takes this long.
const PATIENCE_MS = 30_000;
// The print is far slower to read, and nobody has to wait for it.
const PRINT_PATIENCE_MS = 120_000;

/**
 * Text recognition on this device. `read(photo)` gives `{lines, confidences, problem}`, and two steps to
 * take in this order when there are lines: `straightenPage()` gives `{uri, width, height, cells}`, and
 * `readPrinted()` the lines printed on that page. modules/text-reader/standIn.js has the same `read`.
 *
 * `host` is where the engine runs: see engineHost.js and its web twin.
 */
export function createRecognizer(host) {
  let link = null;
  let isReadingPrint = false;
  let isClosed = false;

  function liveLink() {
    if (isClosed) throw codedError('readerFailed');
    // The print of the last photo can hold the engine for seconds, and nobody waits for it any more.
    if (isReadingPrint) link.close();
    isReadingPrint = false;
    if (!link || link.isClosed()) link = openLink(host.start, PATIENCE_MS);
    return link;
  }

  async function readPrinted(its) {
    if (its !== link) throw codedError('readerFailed');
    isReadingPrint = true;
    try {
      await host.loadAddOn(its);
      return await its.call('readPrinted', undefined, PRINT_PATIENCE_MS);
    } finally {
      if (its === link) isReadingPrint = false;
    }
  }

  async function readWith(its, photo) {
    const picture = await host.prepare(photo).catch((cause) => {
      throw codedError('unreadableImage', { cause });
    });
    const zone = await host.readZone(its, picture);
    return { ...zone, straightenPage: () => host.straightenPage(its), readPrinted: () => readPrinted(its) };
  }

  async function read(photo) {
    const first = liveLink();
    try {
      return await readWith(first, photo);
    } catch (error) {
      // The system kills a web view when memory is short, as it is just after a photo. A new one may live.
      if (!first.isClosed()) throw error;
      return readWith(liveLink(), photo);
    }
  }

  return {
    read,
    /** Starts the engine ahead of the first photo. If it can't start, `read` is what says so. */
    warmUp() {
      isClosed = false;
      host.rehearse(liveLink()).catch(() => {});
    },
    close() {
      isClosed = true;
      link?.close();
    },
  };
}
