import { codedError } from '../utils/codedError.js';

/** The server answers from its own copy of the records, so it is not asked while it lacks this phone's edits. */
export async function sendEdits({ sync }) {
  await sync.syncNow();
  if (sync.get().state === 'savedOnPhone') throw codedError('offline');
}
