/**
 * One picture on its way into the vault. It also holds its Picture (pages/pictures.js), and stays on this phone.
 *
 * @typedef {object} Sheet
 * @property {string} id
 * @property {string} fileId Shared by the pages of one PDF or long screenshot.
 * @property {string} [name] The file's.
 * @property {'open'|'flatten'|'read'|'done'|'failed'} step At `open` it is a PDF, and has no picture.
 * @property {{type: string, id: string}} [target] The paper or payment form that it was added to. With none,
 *   it waits in "Add papers".
 * @property {object} [reading] See services/recognition/paperReader.js.
 * @property {string} [chosenType] The worker's word for what it is.
 * @property {string} [pageOf] The sheet whose paper the worker says it belongs to.
 * @property {boolean} [isApart] The worker says that it begins a paper of its own.
 * @property {string} [fromDocumentId] The saved receipt that it was taken from, to become a payment.
 * @property {object} [answers] What the worker `typed` about its paper, and their answers to its questions.
 */

/** The target's type for a receipt that is attached in the payment form. */
export const PAYMENT_FORM = 'payment';

export const isForPaper = ({ target }) => Boolean(target) && target.type !== PAYMENT_FORM;

export const isUnfinished = ({ step }) => step !== 'done' && step !== 'failed';

/** What the sheets that were read as `type` say, as `{name: {value, box, sheet}}`. The first to say it leads. */
export function suggestionsOf(sheets, type) {
  const read = sheets.filter(({ reading }) => reading?.type === type);
  const entriesOf = (sheet) =>
    Object.entries(sheet.reading.fields ?? {}).map(([name, { value, box }]) => [name, { value, box, sheet }]);
  // The front of a registration has the term that was asked for, and the back the one that was granted.
  const granted = read
    .filter(({ reading }) => type === 'registration' && reading.side === 'back')
    .flatMap(entriesOf)
    .filter(([name]) => name === 'expiryDate');
  return Object.fromEntries([...read.flatMap(entriesOf).reverse(), ...granted]);
}

export const valuesOf = (suggestions) =>
  Object.fromEntries(Object.entries(suggestions).map(([name, { value }]) => [name, value]));
