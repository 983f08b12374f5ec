// What a browser's Worker runs. Pictures are decoded and encoded by the page, and cross as pixels.
import { createEngine } from './engine.js';
import { answerCalls } from './protocol.js';

const answer = answerCalls(createEngine(), (message) =>
  self.postMessage(message, message.result?.page ? [message.result.page.data.buffer] : []),
);
self.onmessage = ({ data }) => answer(data);
