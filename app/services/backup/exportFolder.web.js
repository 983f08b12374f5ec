// A browser's export goes straight to its downloads.
export function discardExports() {}
