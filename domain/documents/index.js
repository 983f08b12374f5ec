export { currentDocument, documentEditions, nextDocumentId } from './editions.js';
export { DOCUMENT_SPECS, DOCUMENT_TYPES } from './specs.js';
export {
  documentExpiry,
  documentStatus,
  documentSummary,
  needsPassportInstead,
  readiness,
  requiredTypes,
} from './status.js';
export { documentFromValues, documentValues, isNeeded, missingFields, startingValues } from './values.js';
export { readValue, readValues } from './reading.js';
export { editorSchema, fieldWarning } from './validation.js';
