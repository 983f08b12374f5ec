/** The local value that holds the sheets which are being added: see domain/intake/sheets.js. */
export const SHEETS = 'sheets';

/** The local value that holds the target of an open gallery. */
export const PICKING_FOR = 'pickingPhotosFor';
