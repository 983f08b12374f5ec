import { loadImage, pageOf, pixelsOf, rehearsalPixels } from '../../../modules/text-reader/host/pictures.js';
import { keepAddOn } from './addOn.web';

// Pixels are handed over, not copied.
const buffersIn = ({ argument }) => (argument?.data ? [argument.data.buffer] : []);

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
  prepare: async (photo) => pixelsOf(photo.canvas ?? (await loadImage(photo.uri))),
  // The drawing waits for the Worker, so that it does not hold up the camera's screen.
  rehearse: (link) => link.ready.then(() => link.call('readZone', rehearsalPixels())),
  readZone: (link, pixels) => link.call('readZone', pixels),
  straightenPage: async (link) => pageOf(await link.call('straightenPage')),
  async loadAddOn(link) {
    const archive = await (await keepAddOn()).arrayBuffer();
    await link.call('loadAddOn', new Uint8Array(archive));
  },
});
