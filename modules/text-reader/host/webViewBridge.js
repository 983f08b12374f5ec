// The app's side of webViewEntry.js.

// Small enough for any web view's bridge, and for the app to stay responsive between two.
const CHUNK_LENGTH = 256 * 1024;

/** The script that delivers a message. It ends in `true`, as iOS can't hand back a promise. */
export const scriptFor = (message) => `window.answerCall(${JSON.stringify(message)});true;`;

/** Sends a file, then calls the method that takes it. */
export async function callWithFile(link, method, base64) {
  for (let start = 0; start < base64.length; start += CHUNK_LENGTH) {
    await link.call('addChunk', base64.slice(start, start + CHUNK_LENGTH));
  }
  return link.call(method);
}
