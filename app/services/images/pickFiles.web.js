import { chooseFiles } from '../platform/chooseFiles.web';
import { withWebpTurn } from './webpTurn.web';

async function pickedFileOf(file) {
  const uri = URL.createObjectURL(await withWebpTurn(file));
  return {
    uri,
    name: file.name,
    byteCount: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}

/** The picker's web build drops a whole selection over one file of an unknown type. This keeps the rest. */
export async function pickFiles(source, { single } = {}) {
  const accept = source === 'gallery' ? 'image/*' : 'image/*,application/pdf';
  const picked = [];
  for (const file of await chooseFiles({ accept, multiple: !single })) picked.push(await pickedFileOf(file));
  return picked;
}

// A browser that discards the tab keeps no picker's result, and other apps share nothing with a tab.
export const photosLeftWaiting = async () => [];
export async function takeSharedFiles() {}
