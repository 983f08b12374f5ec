/**
 * @typedef {object} Entry What a blank takes from one filled row of its form.
 * @property {string} rowId The row that is named when the text does not fit.
 * @property {(row: Row, rows: Object<string, Row>) => string} read Called only for a row that has a value.
 */

/** @returns {Entry} */
export const entry = (rowId, read = ({ text }) => text) => ({ rowId, read });

export const markIf = (rowId, option) => entry(rowId, ({ value }) => (value === option ? 'X' : ''));

/** The day, month and year. A paper with no expiry leaves them empty. */
export const dateEntries = (rowId) =>
  [2, 1, 0].map((at) => entry(rowId, ({ field, value }) => field.input === 'date' && value.split('-')[at]));

/** The series and the number of a code. `series` matches its start, if it has one. */
export const codeEntries = (rowId, series) => [
  entry(rowId, ({ text }) => series.exec(text)?.[0]),
  entry(rowId, ({ text }) => text.replace(series, '').replaceAll(' ', '')),
];

// Tajik, Kazakh and Indian passports have a number alone, which may begin with a letter.
export const passportEntries = () => codeEntries('passport.number', /^[A-Z]{2}(?=\d{7}$)/);
