import {
  pixelsOf,
  pixelsOfFile,
  rehearsalPixels,
  withJpegPage,
} from '../../../modules/text-reader/host/pictures.js';
import { keepAddOn } from './addOn.web';

// Pixels are handed over, not copied.
const buffersIn = ({ argument }) => (argument?.picture ? [argument.picture.data.buffer] : []);

function start({ receive, onLost }) {
  const starting = import('text-reader-build/workerScript').then(({ default: script }) => {
    const address = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
    const worker = Object.assign(new Worker(address), {
      onmessage: ({ data }) => receive(data),
      onerror: onLost,
    });
    return { worker, address };
  });
  starting.catch(onLost);
  const whenStarted = (action) => starting.then(action).catch(onLost);
  return {
    send: (message) => whenStarted(({ worker }) => worker.postMessage(message, buffersIn(message))),
    stop: () =>
      whenStarted(({ worker, address }) => {
        worker.terminate();
        URL.revokeObjectURL(address);
      }),
  };
}

/** In a browser the engine runs in a Worker. */
export const createEngineHost = () => ({
  Stage: () => null,
  start,
  prepare: async ({ canvas, uri }) =>
    canvas ? pixelsOf(canvas) : pixelsOfFile(await (await fetch(uri)).blob()),
  call: async (link, ...request) => withJpegPage(await link.call(...request)),
  rehearse: (link, step) => link.call('rehearse', { step, picture: rehearsalPixels() }),
  async loadAddOn(link, name) {
    const archive = await (await keepAddOn(name)).arrayBuffer();
    await link.call('loadAddOn', { name, file: new Uint8Array(archive) });
  },
});
