import { asDataUri } from '../images/images';
import { renderPicture } from '../images/renderPicture';

// What is left of the printer's limit after the fonts and the text.
const ROOM_IN_CHARACTERS = 12_000_000;
const SMALLER_AND_SMALLER = [
  { maxSide: 1700, quality: 0.7 },
  { maxSide: 1400, quality: 0.6 },
  { maxSide: 1100, quality: 0.5 },
  { maxSide: 800, quality: 0.5 },
];

async function fitted(original, room) {
  let uri = original;
  for (const size of SMALLER_AND_SMALLER) {
    if (uri.length <= room) break;
    uri = await asDataUri((await renderPicture(original, size)).bytes);
  }
  return uri;
}

/** Maps each id to a data URI, or to null if the image is not here. Only one above its share of a PDF is shrunk. */
export async function printableImages(images, ids) {
  const uris = new Map();
  for (const id of ids) {
    const uri = await images.dataUri(id);
    uris.set(id, uri && (await fitted(uri, ROOM_IN_CHARACTERS / ids.length)));
  }
  return uris;
}
