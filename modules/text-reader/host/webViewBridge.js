// The app's side of webViewEntry.js.

// Small enough for any web view's bridge, and for the app to stay responsive between two.
const CHUNK_LENGTH = 256 * 1024;
// Each file has a number, since an add-on and a photo can be on their way at once.
let uploads = 0;

/** The script that delivers a message. It ends in `true`, as iOS can't hand back a promise. */
export const scriptFor = (message) => `window.answerCall(${JSON.stringify(message)});true;`;

/** Calls a method, sending ahead the `picture` or `file` in its argument, which is base64. */
export async function callWebView(link, method, { picture, file, ...options } = {}, limitMs) {
  const base64 = picture ?? file ?? '';
  const upload = (uploads += 1);
  for (let start = 0; start < base64.length; start += CHUNK_LENGTH) {
    await link.call('addChunk', { upload, chunk: base64.slice(start, start + CHUNK_LENGTH) });
  }
  return link.call(method, { ...options, upload, isPicture: picture !== undefined }, limitMs);
}
