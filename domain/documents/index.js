export { currentDocument, documentEditions, nextDocumentId } from './editions.js';
export { DOCUMENT_SPECS, DOCUMENT_TYPES, MAX_TEXT_LENGTH } from './specs.js';
export { documentExpiry, documentStatus, documentSummary, readiness, requiredTypes } from './status.js';
export { documentFromValues, documentValues, isFilled, isNeeded, missingFields } from './values.js';
export { readValues } from './reading.js';
export { editorSchema, fieldWarning } from './validation.js';
