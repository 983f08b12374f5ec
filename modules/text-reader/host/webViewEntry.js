// What a phone's web view runs. Only text crosses its bridge, so files arrive as base64 chunks.
import { toByteArray } from 'base64-js';
import { createEngine } from './engine.js';
import { loadImage, pageOf, pixelsOf, rehearsalPixels } from './pictures.js';
import { answerCalls } from './protocol.js';

const engine = createEngine();
const chunks = [];
const takeFile = () => chunks.splice(0).join('');

window.answerCall = answerCalls(
  {
    addChunk: (base64) => void chunks.push(base64),
    rehearse: () => void engine.readZone(rehearsalPixels()),
    readZone: async () => engine.readZone(pixelsOf(await loadImage(`data:image/jpeg;base64,${takeFile()}`))),
    straightenPage: () => pageOf(engine.straightenPage()),
    loadAddOn: () => engine.loadAddOn(toByteArray(takeFile())),
    readPrinted: engine.readPrinted,
  },
  (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message)),
);
