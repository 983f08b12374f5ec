import { chooseFiles } from '../platform/chooseFiles.web';

const DOWNLOAD_START_MS = 60_000;

/** Lets `fill(write)` write a ZIP, and downloads it. Blobs lie outside the page's memory, on disk if need be. */
export async function saveZip(name, fill) {
  const parts = [];
  await fill((bytes) => parts.push(new Blob([bytes])));
  const href = URL.createObjectURL(new Blob(parts, { type: 'application/zip' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return name;
}

export async function pickZip(onChosen) {
  const [file] = await chooseFiles({ accept: '.zip,application/zip' });
  if (!file) return null;
  onChosen();
  const read = async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer());
  return { size: file.size, read, close() {} };
}
