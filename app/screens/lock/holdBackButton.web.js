// The browser's Back changes only what lies unseen under the lock.
export function holdBackButton() {}
