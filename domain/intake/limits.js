const MIB = 1024 * 1024;

export const MAX_PHOTO_BYTES = 50 * MIB;
/** A PDF is kept as it is, and the server takes no larger file. */
export const MAX_PDF_BYTES = 8 * MIB;
export const MAX_PAGES_IN_FILE = 40;
export const MAX_FILES_AT_ONCE = 100;
