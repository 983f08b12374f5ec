/** For the `catch` of a write that a full phone can do without. */
export function unlessStorageFull(error) {
  if (error.code !== 'storageFull') throw error;
}
