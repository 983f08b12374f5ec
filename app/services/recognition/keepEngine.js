import { openLink } from '../../../modules/text-reader/host/protocol.js';
import { codedError } from '../../utils/codedError.js';

// For one step on a slow phone. Only a host that hangs or was killed unannounced takes this long.
const PATIENCE_MS = 30_000;
/** Print is far slower to read, and nobody has to wait for it. */
export const PRINT_PATIENCE_MS = 120_000;

function startEngine(host) {
  const link = openLink(host.start, PATIENCE_MS);
  const addOns = {};
  return {
    ready: link.ready,
    close: link.close,
    isClosed: link.isClosed,
    call: (...request) => host.call(link, ...request),
    rehearse: (step) => link.ready.then(() => host.rehearse(link, step)),
    /** Loads the `printed` or `pdf` add-on once. A download that failed is tried again. */
    load: (name) =>
      (addOns[name] ??= host.loadAddOn(link, name).catch((error) => {
        delete addOns[name];
        throw error;
      })),
    pictureOf: (photo) =>
      host.prepare(photo).catch((cause) => {
        throw codedError('unreadableImage', { cause });
      }),
  };
}

/** Keeps one engine running on a `host` (see engineHost.js and its web twin), from its first use until `close`. */
export function keepEngine(host) {
  let engine = null;
  let isClosed = false;

  function live() {
    if (isClosed) throw codedError('readerFailed');
    if (!engine || engine.isClosed()) engine = startEngine(host);
    return engine;
  }

  return {
    open() {
      isClosed = false;
      return live();
    },
    async run(work) {
      const first = live();
      try {
        return await work(first);
      } catch (error) {
        // The system kills a web view when memory is short, as it is just after a photo. A new one may live.
        if (!first.isClosed()) throw error;
        return work(live());
      }
    },
    close() {
      isClosed = true;
      engine?.close();
    },
  };
}
