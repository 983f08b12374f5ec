/** A browser keeps no files for the app: an export goes straight to its downloads. */
export const clearTemporaryFilesWith = () => () => {};
