// What a phone's web view runs. Only text crosses its bridge, so files arrive as base64 chunks.
import { toByteArray } from 'base64-js';
import { createEngine } from './engine.js';
import { pixelsOfFile, rehearsalPixels, withJpegPage } from './pictures.js';
import { answerCalls } from './protocol.js';

const engine = createEngine();
const uploads = new Map();

const acrossBridge =
  (method) =>
  async ({ upload, isPicture, ...options }) => {
    const file = toByteArray(uploads.get(upload) ?? '');
    uploads.delete(upload);
    const sent = isPicture ? { picture: await pixelsOfFile(new Blob([file])) } : { file };
    return withJpegPage(await method({ ...options, ...sent }));
  };

window.answerCall = answerCalls(
  {
    ...Object.fromEntries(Object.entries(engine).map(([name, method]) => [name, acrossBridge(method)])),
    addChunk: ({ upload, chunk }) => void uploads.set(upload, (uploads.get(upload) ?? '') + chunk),
    rehearse: ({ step }) => engine.rehearse({ step, picture: rehearsalPixels() }),
  },
  (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message)),
);
