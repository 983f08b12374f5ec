import { chooseFiles } from '../platform/chooseFiles.web';

function photoOf(file) {
  const uri = URL.createObjectURL(file);
  return { uri, name: file.name, byteCount: file.size, release: () => URL.revokeObjectURL(uri) };
}

/** The picker's web build drops a whole selection over one file of an unknown type. This keeps the rest. */
export async function pickPhotos(source, { single } = {}) {
  const options = source === 'camera' ? { capture: 'environment' } : { multiple: !single };
  return (await chooseFiles({ accept: 'image/*', ...options })).map(photoOf);
}

// A browser that discards the tab keeps no picker's result.
export const photosLeftWaiting = async () => [];
