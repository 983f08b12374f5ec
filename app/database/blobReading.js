/** How to select a BLOB column, and how to turn what comes back into bytes. */
export const blobReading = { select: (column) => column, toBytes: (bytes) => bytes };
