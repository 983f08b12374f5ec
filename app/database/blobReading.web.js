import { hexToBytes } from '@noble/hashes/utils.js';

// A BLOB leaves the browser's SQLite worker as a view of its whole memory, and all of that is copied with it.
export const blobReading = { select: (column) => `hex(${column})`, toBytes: hexToBytes };
